import { kurus } from '@garson/domain';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { MoneyKeypad } from './MoneyKeypad';

function Keypad({ initial }) {
  const [value, setValue] = useState(initial);
  return <MoneyKeypad label="Tutar" value={value} onChange={setValue} shortcuts={[kurus(20_000)]} />;
}

function press(...names) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

const amount = () => screen.getByLabelText('Tutar');

test('the first key replaces the suggested amount, and later ones add to it', () => {
  render(<Keypad initial="1.234,50" />);
  press('5', '0');
  expect(amount()).toHaveDisplayValue('50');
  press('₺200');
  expect(amount()).toHaveDisplayValue('200');
  press('7');
  expect(amount()).toHaveDisplayValue('7');
});

test('keys that could not lead to an amount are ignored', () => {
  render(<Keypad initial="" />);
  press('0', '0', 'Virgül', 'Virgül', '2', '5', '9');
  expect(amount()).toHaveDisplayValue('0,25');
  press('Sil');
  expect(amount()).toHaveDisplayValue('0,2');
});
