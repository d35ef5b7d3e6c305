import type { BillLine } from '@garson/contract';
import { detailOf } from '@garson/domain';
import Ban from 'lucide-react-native/icons/ban';
import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { billText as text } from '../../../text/bill';
import { Row, Sheet } from '../../../ui';
import type { BillSheet } from './billSheet';

export function LineSheet({
  line,
  onSheet,
}: {
  line: BillLine;
  onSheet: (sheet: BillSheet | null) => void;
}): ReactElement {
  const { id: lineId, complimentary } = line;
  return (
    <Sheet title={`${line.qty}× ${line.name}`} subtitle={detailOf(line)} onClose={() => onSheet(null)}>
      <Row
        icon={Gift}
        title={complimentary ? text.complimentary.undo : text.complimentary.title}
        onPress={() => onSheet({ name: complimentary ? 'chargeAgain' : 'complimentary', lineId })}
      />
      <Row icon={Ban} tone="danger" title={text.void.title} onPress={() => onSheet({ name: 'void', lineId })} />
    </Sheet>
  );
}
