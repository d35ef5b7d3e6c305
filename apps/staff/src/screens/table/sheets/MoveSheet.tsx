import type { FloorTable, Visit } from '@garson/contract';
import type { ReactElement } from 'react';
import { useCommand } from '../../../data/useCommand';
import { useStack } from '../../../navigation/useStack';
import { tableText } from '../../../text/table';
import { useToast } from '../../../ui';
import { TablePicker } from './TablePicker';

interface Props {
  kind: 'move' | 'join';
  visit: Visit;
  tableId: string;
  onClose: () => void;
}

/** Takes a whole party to a free table, or to another party's. The screen follows it there. */
export function MoveSheet({ kind, visit, tableId, onClose }: Props): ReactElement {
  const command = useCommand(`tables.${kind}`);
  const stack = useStack();
  const toast = useToast();
  const text = tableText[kind];

  const go = async (to: FloorTable): Promise<void> => {
    if (!(await command.run({ tableId, toTableId: to.id, visitId: visit.id }))) return;
    stack.replaceParams({ tableId: to.id });
    toast({ message: text.done(visit.label, to.label) });
  };

  return (
    <TablePicker
      text={text}
      offers={(table) => table.id !== tableId && (table.state === 'free') === (kind === 'move')}
      command={command}
      onConfirm={(table) => void go(table)}
      onClose={onClose}
    />
  );
}
