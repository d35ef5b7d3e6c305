import type { FloorTable, Visit } from '@garson/contract';
import { unitsOf } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../../data/useCommand';
import { tableText } from '../../../text/table';
import { useUnits } from '../../../till/useUnits';
import { Button, Sheet, useToast } from '../../../ui';
import { openLines } from '../lineState';
import { TablePicker } from './TablePicker';

const text = tableText.moveLines;

interface Props {
  visit: Visit;
  /** Starts with one unit of it chosen. */
  firstLineId: string | undefined;
  onClose: () => void;
}

export function MoveLinesSheet({ visit, firstLineId, onClose }: Props): ReactElement {
  const command = useCommand('tables.moveLines');
  const toast = useToast();
  const { lines, picker } = useUnits(openLines(visit), firstLineId);
  const [choosingTable, setChoosingTable] = useState(false);

  const move = async (to: FloorTable): Promise<void> => {
    if (!(await command.run({ visitId: visit.id, toTableId: to.id, lines }))) return;
    onClose();
    toast({ message: text.done(unitsOf(lines), to.label) });
  };

  if (choosingTable) {
    return (
      <TablePicker
        text={text}
        offers={({ id }) => id !== visit.tableId}
        command={command}
        onConfirm={(table) => void move(table)}
        onClose={() => setChoosingTable(false)}
      />
    );
  }
  return (
    <Sheet
      title={text.title}
      subtitle={text.hint}
      onClose={onClose}
      footer={<Button large label={text.next} disabled={lines.length === 0} onPress={() => setChoosingTable(true)} />}
    >
      {picker}
    </Sheet>
  );
}
