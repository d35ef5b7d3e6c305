import type { Visit, VisitLine } from '@garson/contract';
import { detailOf } from '@garson/domain';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Ban from 'lucide-react-native/icons/ban';
import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useOfflineReason } from '../../../data/useOfflineReason';
import { billText } from '../../../text/bill';
import { tableText } from '../../../text/table';
import { Row, Sheet } from '../../../ui';
import { ItemFacts } from '../../order-entry/ItemFacts';
import { useMenu } from '../../order-entry/useMenu';
import { awaitsServing, openLines } from '../lineState';
import type { Repeat } from '../useRepeat';
import { useTableCommand } from '../useTableCommand';
import type { TableSheet } from './tableSheet';

const text = tableText.line;

interface Props {
  visit: Visit;
  line: VisitLine;
  onRepeat: Repeat;
  onSheet: (sheet: TableSheet | null) => void;
}

export function LineSheet({ visit, line, onRepeat, onSheet }: Props): ReactElement {
  const offline = useOfflineReason();
  const serve = useTableCommand('orders.markServed');
  const item = useMenu().menu?.items.find(({ id }) => id === line.itemId);
  const open = openLines(visit).includes(line);

  const markServed = (): void => {
    onSheet(null);
    void serve.run({ visitId: visit.id, orderLineIds: [line.orderLineId] });
  };
  const again = (): void => {
    onSheet(null);
    onRepeat([{ ...line, qty: 1 }]);
  };

  return (
    <Sheet title={`${line.qty}× ${line.name}`} subtitle={detailOf(line)} onClose={() => onSheet(null)}>
      {item && <ItemFacts item={item} />}
      {awaitsServing(line) && (
        <Row icon={ConciergeBell} title={text.served} disabledReason={offline} onPress={markServed} />
      )}
      <Row icon={Plus} title={text.again} onPress={again} />
      {open && (
        <Row
          icon={ArrowRightLeft}
          title={text.move}
          disabledReason={offline}
          onPress={() => onSheet({ name: 'moveLines', lineId: line.id })}
        />
      )}
      {open && (
        <Row
          icon={Ban}
          tone="danger"
          title={billText.void.title}
          disabledReason={offline}
          onPress={() => onSheet({ name: 'void', lineId: line.id })}
        />
      )}
    </Sheet>
  );
}
