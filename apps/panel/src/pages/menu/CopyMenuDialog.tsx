import { Checkbox, NativeSelect, Stack, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { useRead } from '../../data/useRead';
import { useSession } from '../../session/useSession';
import { menuText } from '../../text/menu';
import { menuFileText } from '../../text/menu-file';
import { FormDialog } from '../../ui/FormDialog';
import { Waiting } from '../../ui/Waiting';
import { choicesOf } from './choices';

const text = menuText.copy;

/** Copies into `branchId`, from another of the signed-in person's branches. */
export function CopyMenuDialog({ branchId, onClose }: { branchId: string; onClose(): void }): ReactElement {
  const { branches } = useSession();
  const sources = branches.filter(({ id }) => id !== branchId);
  const [input, setInput] = useState({ branchId, fromBranchId: sources[0]?.id ?? '', overwrite: false });
  const preview = useRead('menu.previewCopy', input);
  const copy = useCommand('menu.copy');

  function save(): void {
    copy.mutate(input, {
      onSuccess({ addedCount, changedCount }) {
        notifications.show({ color: 'green', message: menuFileText.imported(addedCount, changedCount) });
        onClose();
      },
    });
  }

  const { data } = preview;
  return (
    <FormDialog title={text.title} submitLabel={text.apply} commands={[copy]} onSubmit={save} onClose={onClose}>
      <NativeSelect
        label={text.from}
        data={choicesOf(sources)}
        value={input.fromBranchId}
        onChange={(event) => setInput({ ...input, fromBranchId: event.currentTarget.value })}
      />
      <Checkbox
        label={text.overwrite}
        description={text.overwriteHint}
        checked={input.overwrite}
        onChange={(event) => setInput({ ...input, overwrite: event.currentTarget.checked })}
      />
      <Waiting query={preview} />
      {data && (
        <Stack gap={4} role="status">
          <Text fz={18} fw={600}>
            {menuFileText.counts(data.addedCount, data.changedCount, data.keptCount)}
          </Text>
          <Text c="dimmed">{text.keptNote(branches.find(({ id }) => id === branchId)?.name ?? '')}</Text>
          {(['newCategories', 'newStations'] as const)
            .filter((list) => data[list].length > 0)
            .map((list) => (
              <Text key={list}>
                <b>{menuFileText[list]}:</b> {data[list].join(', ')}
              </Text>
            ))}
        </Stack>
      )}
    </FormDialog>
  );
}
