import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { accountsText } from '../text/accounts';

/** A password or PIN, hidden as it is typed, with a button that shows it. */
export function SecretInput(props: PasswordInputProps): ReactElement {
  return (
    <PasswordInput
      size="md"
      autoComplete="new-password"
      visibilityToggleButtonProps={{ 'aria-label': accountsText.reveal }}
      {...props}
    />
  );
}
