import type { Visit } from '@garson/contract';
import type { ReactElement } from 'react';
import type { Spot } from '../../../cart/place';
import { VoidSheet } from '../../../till/VoidSheet';
import { unvoidedLines } from '../lineState';
import type { Repeat } from '../useRepeat';
import { GuestCountSheet } from './GuestCountSheet';
import { HandOverSheet } from './HandOverSheet';
import { LineSheet } from './LineSheet';
import { MoreSheet } from './MoreSheet';
import { MoveLinesSheet } from './MoveLinesSheet';
import { MoveSheet } from './MoveSheet';
import type { TableSheet } from './tableSheet';
import { WhichBillSheet } from './WhichBillSheet';

interface Props {
  sheet: TableSheet;
  spot: Spot;
  visit: Visit | undefined;
  onRepeat: Repeat;
  onSheet: (sheet: TableSheet | null) => void;
}

export function TableSheets({ sheet, spot, visit, onRepeat, onSheet }: Props): ReactElement | null {
  const onClose = (): void => onSheet(null);
  if (sheet.name === 'more') return <MoreSheet spot={spot} onSheet={onSheet} />;
  if (sheet.name === 'guestCount') return <GuestCountSheet spot={spot} onClose={onClose} />;
  if (!visit) return null;
  switch (sheet.name) {
    case 'handOver':
      return <HandOverSheet visit={visit} onClose={onClose} />;
    case 'move':
    case 'join':
      return visit.tableId ? (
        <MoveSheet kind={sheet.name} visit={visit} tableId={visit.tableId} onClose={onClose} />
      ) : null;
    case 'moveLines':
      return <MoveLinesSheet visit={visit} firstLineId={sheet.lineId} onClose={onClose} />;
    case 'whichBill':
      return <WhichBillSheet visit={visit} screen={sheet.screen} onClose={onClose} />;
    case 'void': {
      const line = unvoidedLines(visit).find(({ id }) => id === sheet.lineId);
      return line ? <VoidSheet billId={line.billId} offered={[line]} onDone={onClose} onClose={onClose} /> : null;
    }
    case 'line': {
      const line = unvoidedLines(visit).find(({ id }) => id === sheet.lineId);
      return line ? <LineSheet visit={visit} line={line} onRepeat={onRepeat} onSheet={onSheet} /> : null;
    }
  }
}
