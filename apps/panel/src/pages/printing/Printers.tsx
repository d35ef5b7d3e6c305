import type { PrintAgent, Printer } from '@garson/contract';
import { cannotPrint, PRINTER_ADVICE, PRINTER_CONDITION_NAMES, printerCondition } from '@garson/domain';
import { Button } from '@mantine/core';
import { Pencil, Plus, Trash2 } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../data/useCommand';
import { useLive } from '../../data/useLive';
import { Sheet } from '../../ledger/Ledger';
import { useSession } from '../../session/useSession';
import { commonText } from '../../text/common';
import { printingText } from '../../text/printing';
import { ConfirmDialog } from '../../ui/ConfirmDialog';
import { Problem } from '../../ui/Problem';
import { Row, RowAction } from '../../ui/Row';
import { PrinterDialog } from './PrinterDialog';
import { StateWord } from './StateWord';

const text = printingText.printers;

interface Props {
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

export function Printers({ agents, printers, now, onQueued }: Props): ReactElement {
  const { branch } = useSession();
  const stations = useLive('menu.get', { branchId: branch.id }).data?.stations;
  const test = useCommand('printers.test');
  const [editing, setEditing] = useState<{ printer?: Printer }>();
  const [removing, setRemoving] = useState<Printer>();

  return (
    <Sheet title={text.title}>
      {printers.map((printer) => {
        const { id: printerId, name } = printer;
        const condition = printerCondition(printer, now);
        return (
          <Row
            key={printerId}
            title={name}
            detail={
              <>
                {dutiesOf(printer, stations ?? [])}
                <StateWord
                  isBad={cannotPrint(condition)}
                  word={PRINTER_CONDITION_NAMES[condition]}
                  detail={PRINTER_ADVICE[condition]}
                />
              </>
            }
          >
            <Button
              variant="default"
              aria-label={commonText.of(text.test, name)}
              disabled={test.isPending}
              onClick={() => test.mutate({ printerId }, { onSuccess: ({ jobId }) => onQueued(jobId) })}
            >
              {text.test}
            </Button>
            <RowAction icon={Pencil} label={text.edit} of={name} onClick={() => setEditing({ printer })} />
            <RowAction icon={Trash2} label={text.remove} of={name} onClick={() => setRemoving(printer)} />
          </Row>
        );
      })}
      <Row detail={printers.length === 0 && text.none}>
        <Button
          variant={agents.length > 0 ? 'filled' : 'default'}
          leftSection={<Plus size={20} />}
          onClick={() => setEditing({})}
        >
          {text.add}
        </Button>
      </Row>
      <Problem error={test.error} />
      {editing && stations && (
        <PrinterDialog
          printer={editing.printer}
          agents={agents}
          stations={stations}
          onClose={() => setEditing(undefined)}
        />
      )}
      {removing && (
        <ConfirmDialog
          title={text.remove}
          warning={text.removeWarning(removing.name)}
          command="printers.remove"
          input={{ printerId: removing.id }}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Sheet>
  );
}
