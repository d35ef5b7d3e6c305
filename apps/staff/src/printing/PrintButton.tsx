import { billPrinters, cannotPrint, PRINTER_CONDITION_NAMES } from '@garson/domain';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../data/useCommand';
import { useOnline } from '../data/useOnline';
import { useSession } from '../session/useSession';
import { printingText as text } from '../text/printing';
import { IconButton, Sheet, useToast } from '../ui';
import { PrinterRow } from './PrinterRow';
import { type KnownPrinter, usePrinters } from './usePrinters';

interface Props {
  label: string;
  pending: boolean;
  enqueue: (printerId: string) => Promise<unknown>;
}

/** For a screen's header. It asks which printer only where there are several, and is absent where there is none. */
function PrintButton({ label, pending, enqueue }: Props): ReactElement | null {
  const online = useOnline();
  const toast = useToast();
  const [choosing, setChoosing] = useState(false);
  const choices = billPrinters(usePrinters().printers ?? []);
  const [first] = choices;
  if (!first) return null;

  async function print({ id, name, condition }: KnownPrinter): Promise<void> {
    setChoosing(false);
    try {
      await enqueue(id);
      if (cannotPrint(condition)) toast({ message: text.heldUp(PRINTER_CONDITION_NAMES[condition]), tone: 'danger' });
      else toast({ message: condition === 'preview' ? text.previewed : text.sentTo(name) });
    } catch (error) {
      if (error instanceof Error) toast({ message: error.message, tone: 'danger' });
    }
  }

  return (
    <>
      <IconButton
        icon={Printer}
        label={label}
        disabled={!online || pending}
        onPress={() => (choices.length > 1 ? setChoosing(true) : print(first))}
      />
      {choosing && (
        <Sheet title={text.choosePrinter} onClose={() => setChoosing(false)}>
          {choices.map((printer) => (
            <PrinterRow key={printer.id} printer={printer} onPress={() => print(printer)} />
          ))}
        </Sheet>
      )}
    </>
  );
}

export function PrintBillButton({ billId }: { billId: string }): ReactElement {
  const { runOrThrow, pending } = useCommand('printJobs.enqueue');
  return (
    <PrintButton label={text.printBill} pending={pending} enqueue={(printerId) => runOrThrow({ billId, printerId })} />
  );
}

export function PrintDayButton({ date }: { date: string }): ReactElement {
  const branchId = useSession().branch.id;
  const { runOrThrow, pending } = useCommand('printJobs.enqueueDay');
  const enqueue = (printerId: string): Promise<unknown> => runOrThrow({ branchId, date, printerId });
  return <PrintButton label={text.printDay} pending={pending} enqueue={enqueue} />;
}
