import { Button, Checkbox, Stack, TagsInput, Text } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactElement } from 'react';
import { useCommand } from '../../data/useCommand';
import { useSession } from '../../session/useSession';
import { settingsText as text } from '../../text/settings';
import { Page } from '../../ui/Page';
import { Problem } from '../../ui/Problem';

export function SettingsPage(): ReactElement {
  const { branch } = useSession();
  const { mealCardBrands, quickNotes, holdLaterCourses } = branch;
  const form = useForm({ initialValues: { mealCardBrands, quickNotes, holdLaterCourses } });
  const save = useCommand('branches.update');
  return (
    <Page title={text.title}>
      <Stack maw={640}>
        <TagsInput
          size="md"
          label={text.mealCardBrands}
          description={text.listHint}
          {...form.getInputProps('mealCardBrands')}
        />
        <TagsInput
          size="md"
          label={text.quickNotes}
          description={text.listHint}
          {...form.getInputProps('quickNotes')}
        />
        <Checkbox
          size="md"
          label={text.holdLaterCourses}
          {...form.getInputProps('holdLaterCourses', { type: 'checkbox' })}
        />
        <Button
          size="md"
          loading={save.isPending}
          onClick={() => save.mutate({ branchId: branch.id, ...form.values }, { onSuccess: () => form.resetDirty() })}
        >
          {text.save}
        </Button>
        <Problem error={save.error} />
        {save.isSuccess && !form.isDirty() && <Text role="status">{text.saved}</Text>}
      </Stack>
    </Page>
  );
}
