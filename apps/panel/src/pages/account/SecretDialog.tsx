import { passwordProblem, pinProblem } from '@garson/domain';
import { isNotEmpty, matchesField, useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import type { ReactElement } from 'react';
import { useCommand } from '../../data/useCommand';
import { accountsText } from '../../text/accounts';
import { FormDialog } from '../../ui/FormDialog';
import { SecretInput } from '../../ui/SecretInput';

const text = accountsText.own;

const SECRETS = {
  password: {
    label: text.newPassword,
    rule: accountsText.passwordRule,
    problem: passwordProblem,
    done: text.passwordChanged,
    inputMode: 'text',
  },
  pin: {
    label: text.newPin,
    rule: accountsText.pinOfManager,
    problem: pinProblem,
    done: text.pinChanged,
    inputMode: 'numeric',
  },
} as const;

interface Props {
  secret: keyof typeof SECRETS;
  title: string;
  onClose(): void;
}

export function SecretDialog({ secret, title, onClose }: Props): ReactElement {
  const { label, rule, problem, done, inputMode } = SECRETS[secret];
  const changePassword = useCommand('account.changePassword');
  const changePin = useCommand('account.changePin');
  const form = useForm({
    initialValues: { currentPassword: '', chosen: '', again: '' },
    validate: {
      currentPassword: isNotEmpty(text.currentMissing),
      chosen: problem,
      again: matchesField('chosen', text.differs),
    },
  });

  function onSuccess(): void {
    notifications.show({ message: done });
    onClose();
  }
  const save = form.onSubmit(({ currentPassword, chosen }) =>
    secret === 'pin'
      ? changePin.mutate({ currentPassword, newPin: chosen }, { onSuccess })
      : changePassword.mutate({ currentPassword, newPassword: chosen }, { onSuccess }),
  );

  return (
    <FormDialog
      title={title}
      isDirty={form.isDirty()}
      commands={[changePassword, changePin]}
      onSubmit={save}
      onClose={onClose}
    >
      <SecretInput
        data-autofocus
        label={text.current}
        autoComplete="current-password"
        {...form.getInputProps('currentPassword')}
      />
      <SecretInput label={label} description={rule} inputMode={inputMode} {...form.getInputProps('chosen')} />
      <SecretInput label={text.again(label)} inputMode={inputMode} {...form.getInputProps('again')} />
    </FormDialog>
  );
}
