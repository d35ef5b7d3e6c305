import type { Account } from '@garson/contract';
import { can, LIMITS, ROLE_NAMES, rolesManagedBy } from '@garson/domain';
import { Checkbox, Group, NativeSelect, NumberInput, SimpleGrid, Switch, Text, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import type { ReactElement } from 'react';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { accountsText } from '../../text/accounts';
import { FormDialog } from '../../ui/FormDialog';
import {
  type AccountForm,
  changesTo,
  formOf,
  hasDiscountLimit,
  newAccount,
  rulesFor,
  suggestUsername,
} from './account-form';
import { SecretInputs } from './SecretInputs';

const text = accountsText.staff;

interface Props {
  /** Left out for a new one. */
  account: Account | undefined;
  branches: readonly { id: string; name: string }[];
  onClose(): void;
}

export function AccountDialog({ account, branches, onClose }: Props): ReactElement {
  const { user, branch } = useSession();
  const create = useCommand('users.create');
  const update = useCommand('users.update');
  const form = useForm<AccountForm>({ initialValues: formOf(account, branch.id), validate: rulesFor(account) });
  form.watch('name', ({ previousValue, value }) => {
    if (!account && form.values.username === suggestUsername(previousValue))
      form.setFieldValue('username', suggestUsername(value));
  });

  function save(values: AccountForm): void {
    const onSuccess = (): void => {
      notifications.show({ message: (account ? text.saved : text.added)(values.name) });
      onClose();
    };
    if (account) update.mutate(changesTo(account, values), { onSuccess });
    else create.mutate(newAccount(values), { onSuccess });
  }

  const { role } = form.values;
  const choices = branches.filter(({ id }) => can(user.role, 'own') || user.branchIds.includes(id));
  return (
    <FormDialog
      large
      title={account?.name ?? text.add}
      isDirty={form.isDirty()}
      commands={[create, update]}
      onSubmit={form.onSubmit(save, (errors) => form.getInputNode(Object.keys(errors)[0] ?? '')?.focus())}
      onClose={onClose}
    >
      {account && (
        <Switch
          label={text.active}
          description={text.activeHint}
          {...form.getInputProps('active', { type: 'checkbox' })}
        />
      )}
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          data-autofocus={account ? undefined : true}
          label={text.name}
          maxLength={LIMITS.nameLength}
          autoComplete="off"
          {...form.getInputProps('name')}
        />
        <TextInput label={text.username} autoComplete="off" autoCapitalize="none" {...form.getInputProps('username')} />
      </SimpleGrid>
      <NativeSelect
        label={text.role}
        description={text.roles[role]}
        data={rolesManagedBy(user.role).map((value) => ({ value, label: ROLE_NAMES[value] }))}
        {...form.getInputProps('role')}
      />
      {hasDiscountLimit(role) && (
        <NumberInput
          label={text.discountLimit}
          description={text.discountLimitHint}
          leftSection="%"
          hideControls
          allowDecimal={false}
          allowNegative={false}
          {...form.getInputProps('discountLimitPct')}
        />
      )}
      {(choices.length > 1 || account?.branchIds.length === 0) && (
        <Checkbox.Group label={text.branches} {...form.getInputProps('branchIds')}>
          <Group gap={24} py={8}>
            {choices.map(({ id, name }) => (
              <Checkbox key={id} value={id} label={name} />
            ))}
          </Group>
        </Checkbox.Group>
      )}
      {account?.id === user.id ? (
        <Text c="dimmed">{text.ownSecrets}</Text>
      ) : (
        <SecretInputs form={form} account={account} />
      )}
    </FormDialog>
  );
}
