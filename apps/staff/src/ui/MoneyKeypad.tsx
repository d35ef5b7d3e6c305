import { formatAmount, type Kurus } from '@garson/domain';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Chip } from './Chip';
import { Field } from './Field';
import { fonts } from './fonts';
import { KeyGrid } from './KeyGrid';
import { type KeypadKey, pressKey } from './keypadText';
import { Stack } from './Stack';
import { Text } from './Text';
import { size, space } from './tokens';

interface Props {
  label: string;
  /** As typed. The form parses it. */
  value: string;
  onChange: (text: string) => void;
  /** Enter on a hardware keyboard. */
  onSubmit?: () => void;
  /** Amounts that one tap fills in, such as the banknotes that cover a bill. */
  shortcuts?: readonly Kurus[];
  unit?: string;
  error?: string;
  hint?: string;
}

const withoutZeroKurus = (amount: Kurus): string => formatAmount(amount).replace(/,00$/, '');

/** An amount's field over large keys. The field is a real one with no soft keyboard, so a hardware one types into it. */
export function MoneyKeypad(props: Props): ReactElement {
  const { label, value, onChange, onSubmit, shortcuts = [], unit = '₺', error, hint } = props;
  const input = useRef<TextInput>(null);
  const [typed, setTyped] = useState<string | null>(null);
  // A default or a shortcut is replaced by the first key, not added to.
  const suggested = value !== typed;

  const type = (text: string): void => {
    setTyped(text);
    onChange(text);
  };
  const press = (key: KeypadKey): void => {
    type(pressKey(suggested ? '' : value, key));
    input.current?.focus();
  };

  return (
    <Stack gap="sm">
      <Field
        ref={input}
        label={label}
        value={value}
        error={error}
        hint={hint}
        inputMode="none"
        autoComplete="off"
        autoFocus
        selectTextOnFocus={suggested}
        submitBehavior="submit"
        onChangeText={type}
        onSubmitEditing={() => onSubmit?.()}
        style={styles.amount}
        trailing={
          <Text variant="heading" tone="pencil" style={styles.unit}>
            {unit}
          </Text>
        }
      />
      {shortcuts.length > 0 && (
        <Stack row wrap gap="sm">
          {shortcuts.map((amount) => (
            <Chip
              key={amount}
              label={withoutZeroKurus(amount)}
              onPress={() => {
                setTyped(null);
                onChange(withoutZeroKurus(amount).replace('₺', ''));
                input.current?.focus();
              }}
              style={styles.shortcut}
            />
          ))}
        </Stack>
      )}
      <KeyGrid onKey={press} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  amount: { ...fonts.semibold, minHeight: size.row, fontSize: 32, textAlign: 'right', fontVariant: ['tabular-nums'] },
  unit: { paddingRight: space.md },
  shortcut: { flexGrow: 1, paddingHorizontal: space.sm },
});
