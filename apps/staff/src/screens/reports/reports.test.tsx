import { openRestaurant } from '@garson/backend/testing';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { SessionContext } from '../../session/useSession';
import { DayBar } from './DayBar';
import { DayDetails } from './DayDetails';
import { DaySlip } from './DaySlip';

test("a manager reads the day's takings, and who voided what", async () => {
  const r = await openRestaurant();
  const { billId } = await r.order('T1', 'Çiğ köfte', 'Çay');
  const { lines } = await r.kasiyer.call('bills.get', { billId });
  const tea = [{ lineId: lines.find(({ name }) => name === 'Çay').id, qty: 1 }];
  await r.garson.call('bills.void', { billId, lines: tea, kind: 'wasted', reason: 'Döküldü', approval: r.approval });
  const { shiftId } = await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 500_00 });
  await r.kasiyer.call('bills.pay', { billId, method: 'card', amount: 50_00 });
  await r.kasiyer.call('bills.pay', { billId, method: 'cash', amount: 100_00 });
  await r.kasiyer.call('shifts.close', { shiftId, countedCash: 560_00 });
  const report = await r.mudur.call('reports.daily', { branchId: r.branchId });
  await r.close();

  render(
    <SessionContext value={{ profile: r.mudur.signedIn, branchId: r.branchId }}>
      <DaySlip report={report} />
      <DayDetails report={report} />
    </SessionContext>,
  );

  for (const figure of ['Net ciro: ₺120,00', 'Kredi kartı: ₺50,00', 'Nakit: ₺70,00', '20:00: ₺120,00, 1 adisyon']) {
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
  }
  for (const words of ['Kasa açığı', '−₺10,00', 'Neden: Döküldü', 'İsteyen: Ali · Onaylayan: Murat']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test('any day up to today can be picked, across the turn of the year', () => {
  function Picker() {
    const [date, setDate] = useState('2027-01-08');
    return <DayBar date={date} today="2027-01-08" disabled={false} onChange={setDate} />;
  }
  const button = (name) => screen.getByRole('button', { name });
  render(<Picker />);
  expect(button('Sonraki gün')).toBeDisabled();

  fireEvent.press(button('Gün seç: 8 Ocak 2027 Cuma'));
  expect(screen.getByRole('radio', { name: '9 Ocak 2027 Cumartesi' })).toBeDisabled();
  fireEvent.press(button('Önceki ay'));
  fireEvent.press(screen.getByRole('radio', { name: '31 Aralık 2026 Perşembe' }));
  fireEvent.press(button('Sonraki gün'));
  expect(button('Gün seç: 1 Ocak 2027 Cuma')).toBeOnTheScreen();
});
