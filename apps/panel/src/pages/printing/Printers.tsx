import type { PrintAgent, Printer } from '@garson/contract';
import { cannotPrint, PRINTER_ADVICE, PRINTER_CONDITION_NAMES, printerCondition } from '@garson/domain';
import { ActionIcon, Alert, Button, Group, Text } from '@mantine/core';
import { Pencil, Plus, Trash2 } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { Sheet } from '../../ledger/Ledger';
import { printingText } from '../../text/printing';
import { FormDialog } from './FormDialog';
import { PrinterDialog } from './PrinterDialog';
import classes from './printing.module.css';
import { StateWord } from './StateWord';
import { type Scope, useBranchLive, useCommand } from './server';

const text = printingText.printers;

interface Props {
  scope: Scope;
  agents: PrintAgent[];
  printers: Printer[];
  now: number;
  onQueued(jobId: string): void;
}

function dutiesOf(printer: Printer, stations: { id: string; name: string }[]): string {
  const duties = stations.filter(({ id }) => printer.stationIds.includes(id)).map(({ name }) => name);
  if (printer.printsBills) duties.push(text.bills);
  if (printer.opensDrawer) duties.push(text.drawer);
  return [duties.join(', ') || text.idle, printer.address].filter(Boolean).join(' · ');
}

export function Printers({ scope, agents, printers, now, onQueued }: Props): ReactElement {
  const stations = useBranchLive(scope, 'menu.get').data?.stations;
  const test = useCommand(scope, 'printers.test');
  const remove = useCommand(scope, 'printers.remove');
  const [editing, setEditing] = useState<{ printer?: Printer }>();
  const [removing, setRemoving] = useState<Printer>();
  const stopRemoving = (): void => {
    remove.reset();
    setRemoving(undefined);
  };

  return (
    <Sheet title={text.title}>
      {printers.map((printer) => {
        const { id: printerId, name } = printer;
        const condition = printerCondition(printer, now);
        return (
          <div key={printerId} className={classes.row}>
            <div className={classes.words}>
              <Text fw={600}>{name}</Text>
              <Text fz={13} c="dimmed">
                {dutiesOf(printer, stations ?? [])}
              </Text>
              <StateWord
                isBad={cannotPrint(condition)}
                word={PRINTER_CONDITION_NAMES[condition]}
                detail={PRINTER_ADVICE[condition]}
              />
            </div>
            <Group gap={8}>
              <Button
                variant="default"
                aria-label={printingText.of(text.test, name)}
                disabled={test.isPending}
                onClick={() => test.mutate({ printerId }, { onSuccess: ({ jobId }) => onQueued(jobId) })}
              >
                {text.test}
              </Button>
              <ActionIcon
                variant="default"
                size={44}
                aria-label={printingText.of(text.edit, name)}
                onClick={() => setEditing({ printer })}
              >
                <Pencil size={20} />
              </ActionIcon>
              <ActionIcon
                variant="default"
                size={44}
                aria-label={printingText.of(text.remove, name)}
                onClick={() => setRemoving(printer)}
              >
                <Trash2 size={20} />
              </ActionIcon>
            </Group>
          </div>
        );
      })}
      <div className={classes.row}>
        {printers.length === 0 && <Text className={classes.words}>{text.none}</Text>}
        <Button
          variant={agents.length > 0 ? 'filled' : 'default'}
          leftSection={<Plus size={20} />}
          onClick={() => setEditing({})}
        >
          {text.add}
        </Button>
      </div>
      {test.error && <Alert color="red">{test.error.message}</Alert>}
      {editing && stations && (
        <PrinterDialog
          scope={scope}
          printer={editing.printer}
          agents={agents}
          stations={stations}
          onClose={() => setEditing(undefined)}
        />
      )}
      {removing && (
        <FormDialog
          danger
          title={text.remove}
          submitLabel={text.remove}
          pending={remove.isPending}
          error={remove.error}
          onSubmit={() => remove.mutate({ printerId: removing.id }, { onSuccess: stopRemoving })}
          onClose={stopRemoving}
        >
          <Text>{text.removeWarning(removing.name)}</Text>
        </FormDialog>
      )}
    </Sheet>
  );
}
