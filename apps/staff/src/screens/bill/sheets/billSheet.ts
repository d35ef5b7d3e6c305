import type { Bill, Payment } from '@garson/contract';

/** What is open on top of a bill. */
export type BillSheet =
  | { name: 'discount' | 'split' | 'merge' | 'writeOff' | 'reopen' | 'more' }
  | { name: 'line'; lineId: string }
  | { name: 'complimentary' | 'chargeAgain' | 'void'; lineId?: string }
  | { name: 'moneyBack'; kind: 'reversal' | 'refund'; payment: Payment };

export interface BillSheetProps {
  bill: Bill;
  /** With the bill to show next, as the command left it. */
  onDone: (bill: Bill) => void;
  onClose: () => void;
}
