import type { Bill, BillLine } from '@garson/contract';
import type { ReactElement } from 'react';
import { VoidSheet } from '../../../till/VoidSheet';
import type { BillSheet } from './billSheet';
import { ComplimentarySheet } from './ComplimentarySheet';
import { DiscountSheet } from './DiscountSheet';
import { LineSheet } from './LineSheet';
import { MergeSheet } from './MergeSheet';
import { MoneyBackSheet } from './MoneyBackSheet';
import { MoreSheet } from './MoreSheet';
import { ReopenSheet } from './ReopenSheet';
import { SplitSheet } from './SplitSheet';
import { WriteOffSheet } from './WriteOffSheet';

interface Props {
  sheet: BillSheet;
  bill: Bill;
  onSheet: (sheet: BillSheet | null) => void;
  onDone: (bill: Bill) => void;
}

export function BillSheets({ sheet, bill, onSheet, onDone }: Props): ReactElement | null {
  const props = { bill, onDone, onClose: () => onSheet(null) };
  const standing = (lineId?: string): BillLine[] =>
    bill.lines.filter(({ id, voidKind }) => !voidKind && id === (lineId ?? id));

  switch (sheet.name) {
    case 'discount':
      return <DiscountSheet {...props} />;
    case 'split':
      return <SplitSheet {...props} offered={standing()} />;
    case 'merge':
      return <MergeSheet {...props} />;
    case 'writeOff':
      return <WriteOffSheet {...props} />;
    case 'reopen':
      return <ReopenSheet {...props} />;
    case 'more':
      return <MoreSheet {...props} onSheet={onSheet} />;
    case 'void':
      return <VoidSheet billId={bill.id} offered={standing(sheet.lineId)} onDone={onDone} onClose={props.onClose} />;
    case 'complimentary':
    case 'chargeAgain': {
      const giving = sheet.name === 'complimentary';
      const offered = standing(sheet.lineId).filter(({ complimentary }) => complimentary !== giving);
      return <ComplimentarySheet {...props} giving={giving} offered={offered} />;
    }
    case 'moneyBack':
      return <MoneyBackSheet {...props} kind={sheet.kind} payment={sheet.payment} />;
    case 'line': {
      const [line] = standing(sheet.lineId);
      return line ? <LineSheet line={line} onSheet={onSheet} /> : null;
    }
  }
}
