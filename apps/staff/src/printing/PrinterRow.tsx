import { cannotPrint, PRINTER_ADVICE, PRINTER_CONDITION_NAMES, type PrinterCondition } from '@garson/domain';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { useOnline } from '../data/useOnline';
import { printingText as text } from '../text/printing';
import { Badge, Row, type StateTone } from '../ui';
import type { KnownPrinter } from './usePrinters';

function toneOf(condition: PrinterCondition): StateTone {
  if (cannotPrint(condition)) return 'danger';
  if (condition === 'preview') return 'free';
  return condition === 'paperLow' ? 'waiting' : 'ready';
}

export function PrinterRow({ printer, onPress }: { printer: KnownPrinter; onPress?: () => void }): ReactElement {
  const online = useOnline();
  const { name, condition } = printer;
  const badge = online
    ? { label: PRINTER_CONDITION_NAMES[condition], tone: toneOf(condition) }
    : { label: text.stateUnknown, tone: 'free' as const };
  return (
    <Row
      icon={Printer}
      title={name}
      subtitle={online ? PRINTER_ADVICE[condition] : undefined}
      trailing={<Badge {...badge} />}
      onPress={onPress}
    />
  );
}
