/** What is open on top of a table. */
export type TableSheet =
  | { name: 'more' }
  | { name: 'guestCount' }
  | { name: 'handOver' | 'move' | 'join' }
  | { name: 'line' | 'void'; lineId: string }
  | { name: 'moveLines'; lineId?: string }
  | { name: 'whichBill'; screen: 'Bill' | 'Payment' };
