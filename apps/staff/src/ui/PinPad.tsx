import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Field } from './Field';
import { KeyGrid } from './KeyGrid';
import { Stack } from './Stack';
import { size } from './tokens';

interface Props {
  label: string;
  value: string;
  onChange: (pin: string) => void;
  /** Enter on a hardware keyboard. */
  onSubmit: () => void;
  error?: string;
}

/** A hidden PIN over large keys. The field is a real one with no soft keyboard, so a hardware one types into it. */
export function PinPad({ label, value, onChange, onSubmit, error }: Props): ReactElement {
  const input = useRef<TextInput>(null);
  // A wrong PIN empties the field while the focus is on the button that sent it.
  useEffect(() => {
    if (value === '') input.current?.focus();
  }, [value]);
  return (
    <Stack gap="sm">
      <Field
        ref={input}
        label={label}
        value={value}
        error={error}
        secureTextEntry
        inputMode="none"
        autoComplete="one-time-code"
        autoFocus
        submitBehavior="submit"
        onChangeText={(typed) => onChange(typed.replace(/\D/g, ''))}
        onSubmitEditing={() => onSubmit()}
        style={styles.pin}
      />
      <KeyGrid
        digitsOnly
        onKey={(key) => {
          onChange(key === 'erase' ? value.slice(0, -1) : value + key);
          input.current?.focus();
        }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ pin: { minHeight: size.row, fontSize: 32, letterSpacing: 8, textAlign: 'center' } });
