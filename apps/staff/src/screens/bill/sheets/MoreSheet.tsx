import Ban from 'lucide-react-native/icons/ban';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { billText as text } from '../../../text/bill';
import { Row, Sheet } from '../../../ui';
import type { BillSheet, BillSheetProps } from './billSheet';

export function MoreSheet({
  bill,
  onSheet,
  onClose,
}: BillSheetProps & { onSheet: (sheet: BillSheet) => void }): ReactElement {
  return (
    <Sheet title={text.moreTitle} subtitle={bill.tableLabel} onClose={onClose}>
      <Row icon={Merge} title={text.merge.title} onPress={() => onSheet({ name: 'merge' })} />
      <Row icon={Ban} title={text.void.title} onPress={() => onSheet({ name: 'void' })} />
      <Row
        icon={HandCoins}
        title={text.writeOff.title}
        disabledReason={bill.remaining === 0 ? text.nothingDue : undefined}
        onPress={() => onSheet({ name: 'writeOff' })}
      />
    </Sheet>
  );
}
