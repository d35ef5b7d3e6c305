/** What commands announce, inside their transaction and after saving, to features that they should not know about. */
export type ServiceEvent =
  | { type: 'orderSent'; orderId: string }
  | { type: 'courseFired'; ticketIds: string[] }
  | { type: 'linesVoided'; lines: { orderLineId: string; qty: number }[]; reason: string }
  /** These order lines now go to another table, because their party moved or they did. */
  | { type: 'linesMoved'; orderLineIds: string[]; fromLabel: string; toLabel: string }
  | { type: 'cashTaken'; billId: string }
  | { type: 'shiftClosed'; shiftId: string };
