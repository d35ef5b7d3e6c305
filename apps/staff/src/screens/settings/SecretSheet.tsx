import { passwordProblem, pinProblem } from '@garson/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useCommand } from '../../data/useCommand';
import { commonText } from '../../text/common';
import { settingsText } from '../../text/settings';
import { CommandSheet } from '../../till/CommandSheet';
import { useToast } from '../../ui';
import { FormField } from '../../ui/FormField';

export type Secret = 'password' | 'pin';

export function SecretSheet({ secret, onClose }: { secret: Secret; onClose: () => void }): ReactElement {
  const text = settingsText[secret];
  const isPin = secret === 'pin';
  const changePassword = useCommand('account.changePassword');
  const changePin = useCommand('account.changePin');
  const toast = useToast();
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { currentPassword: '', chosen: '', again: '' },
  });

  const submit = handleSubmit(async ({ currentPassword, chosen }) => {
    const done = isPin
      ? await changePin.run({ currentPassword, newPin: chosen })
      : await changePassword.run({ currentPassword, newPassword: chosen });
    if (!done) return;
    toast({ message: text.changed });
    onClose();
  });

  // A shared tablet must not offer to remember one person's secrets for the next.
  const field = { control, secret: true, autoComplete: 'off' } as const;
  const inputMode = isPin ? 'numeric' : 'text';
  return (
    <CommandSheet
      padded
      title={text.title}
      command={isPin ? changePin : changePassword}
      confirm={{ label: commonText.save, onPress: submit }}
      onClose={onClose}
    >
      <FormField
        {...field}
        name="currentPassword"
        rules={{ required: settingsText.currentMissing }}
        label={settingsText.current}
        autoFocus
        onNext={() => setFocus('chosen')}
      />
      <FormField
        {...field}
        name="chosen"
        rules={{ validate: isPin ? pinProblem : passwordProblem }}
        label={text.chosen}
        hint={text.rule}
        inputMode={inputMode}
        onNext={() => setFocus('again')}
      />
      <FormField
        {...field}
        name="again"
        rules={{ validate: (again, { chosen }) => again === chosen || settingsText.differs }}
        label={settingsText.again(text.chosen)}
        inputMode={inputMode}
        onSubmitEditing={() => submit()}
      />
    </CommandSheet>
  );
}
