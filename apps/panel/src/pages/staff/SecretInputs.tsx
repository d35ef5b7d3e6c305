import type { Account } from '@garson/contract';
import { signsInByPin } from '@garson/domain';
import { Checkbox } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { accountsText } from '../../text/accounts';
import { SecretInput } from '../../ui/SecretInput';
import type { AccountForm } from './account-form';

const text = accountsText.staff;

export function SecretInputs({
  form,
  account,
}: {
  form: UseFormReturnType<AccountForm>;
  account: Account | undefined;
}): ReactElement {
  return (
    <>
      <SecretInput
        label={account ? text.newPassword : text.password}
        description={account ? text.newPasswordHint : accountsText.passwordRule}
        {...form.getInputProps('password')}
      />
      <SecretInput
        label={account?.hasPin ? text.newPin : text.pin}
        description={signsInByPin(form.values.role) ? accountsText.pinOfStaff : accountsText.pinOfManager}
        inputMode="numeric"
        disabled={form.values.removePin}
        {...form.getInputProps('pin')}
      />
      {account?.hasPin && (
        <Checkbox label={text.removePin} {...form.getInputProps('removePin', { type: 'checkbox' })} />
      )}
    </>
  );
}
