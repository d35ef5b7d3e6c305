import { Button, Stack, Text } from '@mantine/core';
import { Plus } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { useLive } from '../../data/useLive';
import { useSession } from '../../session/useSession';
import { tablesText as text } from '../../text/premises';
import { Problem } from '../../ui/Problem';
import { Waiting } from '../../ui/Waiting';
import { AddTablesDialog } from './AddTablesDialog';
import { AreaSheet } from './AreaSheet';
import type { Area, Table } from './area';
import { TableDialog } from './TableDialog';

type Task = { kind: 'add'; area?: Area } | { kind: 'edit'; area: Area; table: Table };

/** The branch's areas and tables, for the Masalar page and the guide. */
export function Layout(): ReactElement {
  const branchId = useSession().branch.id;
  const floor = useLive('floor.list', { branchId });
  const reorder = useCommand('areas.reorder');
  const [task, setTask] = useState<Task>();
  if (!floor.data) return <Waiting query={floor} />;

  const { areas } = floor.data;
  const close = (): void => setTask(undefined);
  return (
    <Stack>
      <Problem error={reorder.error} />
      {areas.length === 0 && <Text>{text.none}</Text>}
      <Button
        mr="auto"
        variant={areas.length > 0 ? 'default' : 'filled'}
        leftSection={<Plus size={20} />}
        onClick={() => setTask({ kind: 'add' })}
      >
        {text.addArea}
      </Button>
      {areas.map((area) => (
        <AreaSheet
          key={area.id}
          area={area}
          areaIds={areas.map(({ id }) => id)}
          onReorder={(areaIds) => reorder.mutate({ branchId, areaIds })}
          onAdd={() => setTask({ kind: 'add', area })}
          onEdit={(table) => setTask({ kind: 'edit', area, table })}
        />
      ))}
      {task?.kind === 'add' && <AddTablesDialog area={task.area} areas={areas} onClose={close} />}
      {task?.kind === 'edit' && <TableDialog area={task.area} table={task.table} areas={areas} onClose={close} />}
    </Stack>
  );
}
