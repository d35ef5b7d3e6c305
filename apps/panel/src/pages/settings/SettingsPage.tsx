import { newUuid } from '@garson/client';
import type { Api, Branch } from '@garson/contract';
import { Refusal } from '@garson/domain';
import { Button, Checkbox, Loader, Stack, TagsInput, Text, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { settingsText as text } from '../../text/settings';
import { shellText } from '../../text/shell';

function Problem({ error }: { error: Error }): ReactElement {
  return (
    <Text role="alert" c="var(--mantine-color-error)">
      {error instanceof Refusal ? error.message : text.noAnswer}
    </Text>
  );
}

function SettingsForm({ api, branch }: { api: Api; branch: Branch }): ReactElement {
  const { mealCardBrands, quickNotes, holdLaterCourses } = branch;
  const form = useForm({ initialValues: { mealCardBrands, quickNotes, holdLaterCourses } });
  // Saving the same values twice does no harm, so every try has an id of its own.
  const save = useMutation({
    mutationFn: () => api.call('branches.update', { clientId: newUuid(), branchId: branch.id, ...form.values }),
  });
  return (
    <>
      <TagsInput
        size="md"
        label={text.mealCardBrands}
        description={text.listHint}
        {...form.getInputProps('mealCardBrands')}
      />
      <TagsInput size="md" label={text.quickNotes} description={text.listHint} {...form.getInputProps('quickNotes')} />
      <Checkbox
        size="md"
        label={text.holdLaterCourses}
        {...form.getInputProps('holdLaterCourses', { type: 'checkbox' })}
      />
      <Button
        size="md"
        loading={save.isPending}
        onClick={() => save.mutate(undefined, { onSuccess: () => form.resetDirty() })}
      >
        {text.save}
      </Button>
      {save.error && <Problem error={save.error} />}
      {save.isSuccess && !form.isDirty() && <Text role="status">{text.saved}</Text>}
    </>
  );
}

export function SettingsPage({ api, branchId }: { api: Api; branchId: string }): ReactElement {
  const { data, error } = useQuery({
    queryKey: ['settings', branchId],
    queryFn: () => api.call('session.get', {}),
    gcTime: 0,
  });
  const branch = data?.branches.find(({ id }) => id === branchId);
  return (
    <Stack maw={640}>
      <Title order={1}>{text.title}</Title>
      {branch && <SettingsForm api={api} branch={branch} />}
      {!branch && (error ? <Problem error={error} /> : <Loader role="status" aria-label={shellText.loading} />)}
    </Stack>
  );
}
