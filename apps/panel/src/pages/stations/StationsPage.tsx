import type { ManagedStation } from '@garson/contract';
import { Button, Text } from '@mantine/core';
import { Pencil, Plus, Trash2 } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { useLive } from '../../data/useLive';
import { Sheet } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { stationsText as text } from '../../text/premises';
import { Page } from '../../ui/Page';
import { Problem } from '../../ui/Problem';
import { MoveActions, Row, RowAction } from '../../ui/Row';
import { Waiting } from '../../ui/Waiting';
import { RemoveStationDialog, StationDialog } from './StationDialogs';

type Task = { kind: 'edit'; station?: ManagedStation } | { kind: 'remove'; station: ManagedStation };

function Summary({ station: { itemCount, hasScreen, printerNames } }: { station: ManagedStation }): ReactElement {
  const outlets = [...(hasScreen ? [text.screen] : []), ...printerNames.map(text.printer)];
  return (
    <>
      {[text.itemCount(itemCount), ...outlets].join(' · ')}
      {outlets.length === 0 && (
        <Text inherit c="red" fw={600}>
          {text.unreachable}
        </Text>
      )}
    </>
  );
}

export function StationsPage(): ReactElement {
  const branchId = useSession().branch.id;
  const query = useLive('stations.list', { branchId });
  const reorder = useCommand('stations.reorder');
  const [task, setTask] = useState<Task>();
  const close = (): void => setTask(undefined);
  const stations = query.data?.stations ?? [];

  const add = (
    <Button leftSection={<Plus size={20} />} onClick={() => setTask({ kind: 'edit' })}>
      {text.add}
    </Button>
  );
  return (
    <Page title={text.title} intro={text.intro} actions={add}>
      <Waiting query={query} />
      <Problem error={reorder.error} />
      {query.data && (
        <Sheet title={text.list}>
          {stations.length === 0 && <Row detail={text.none} />}
          {stations.map((station) => (
            <Row key={station.id} title={station.name} detail={<Summary station={station} />}>
              <MoveActions
                ids={stations.map(({ id }) => id)}
                id={station.id}
                of={station.name}
                onReorder={(stationIds) => reorder.mutate({ branchId, stationIds })}
              />
              <RowAction
                icon={Pencil}
                label={text.edit}
                of={station.name}
                onClick={() => setTask({ kind: 'edit', station })}
              />
              <RowAction
                icon={Trash2}
                label={text.remove}
                of={station.name}
                onClick={() => setTask({ kind: 'remove', station })}
              />
            </Row>
          ))}
        </Sheet>
      )}
      {task?.kind === 'edit' && <StationDialog station={task.station} onClose={close} />}
      {task?.kind === 'remove' && <RemoveStationDialog station={task.station} stations={stations} onClose={close} />}
    </Page>
  );
}
