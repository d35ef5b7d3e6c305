import type { FloorTable, Visit } from '@garson/contract';
import { detailOf, unitsOf } from '@garson/domain';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../../data/useCommand';
import { tableText } from '../../../text/table';
import { Button, Row, Sheet, Stepper, useToast } from '../../../ui';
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
  const [units, setUnits] = useState<Record<string, number>>(firstLineId ? { [firstLineId]: 1 } : {});
  const [choosingTable, setChoosingTable] = useState(false);
  const movable = openLines(visit);
  const lines = movable.map(({ id }) => ({ lineId: id, qty: units[id] ?? 0 })).filter(({ qty }) => qty > 0);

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
      {movable.map((line) => (
        <Row
          key={line.id}
          title={`${line.qty}× ${line.name}`}
          subtitle={detailOf(line)}
          trailing={
            <Stepper
              label={line.name}
              value={units[line.id] ?? 0}
              min={0}
              max={line.qty}
              onChange={(qty) => setUnits({ ...units, [line.id]: qty })}
            />
          }
        />
      ))}
    </Sheet>
  );
}
