import type { Visit, VisitLine } from '@garson/contract';
import { KITCHEN_STATUS_NAMES } from '@garson/domain';
import { tableText } from '../../text/table';
import type { StateTone } from '../../ui';

const KITCHEN_TONES = { new: 'free', preparing: 'occupied', ready: 'ready' } as const;

export function stateOfLine(line: VisitLine): { label: string; tone: StateTone } {
  if (line.voidKind) return { label: tableText.line.voided[line.voidKind], tone: 'danger' };
  if (line.held) return { label: tableText.line.held, tone: 'waiting' };
  if (!line.tracked) return { label: tableText.line.sent, tone: 'free' };
  if (line.served) return { label: tableText.line.served, tone: 'free' };
  return { label: KITCHEN_STATUS_NAMES[line.kitchenStatus], tone: KITCHEN_TONES[line.kitchenStatus] };
}

export function awaitsServing(line: VisitLine): boolean {
  return !line.voidKind && !line.held && !line.served && line.kitchenStatus === 'ready';
}

export function unvoidedLines(visit: Visit): VisitLine[] {
  return visit.orders.flatMap((order) => order.lines).filter((line) => !line.voidKind);
}

/** Those that can still be moved or voided: what is on a paid bill stays there. */
export function openLines(visit: Visit): VisitLine[] {
  const open = new Set(visit.bills.filter(({ status }) => status === 'open').map(({ id }) => id));
  return unvoidedLines(visit).filter(({ billId }) => open.has(billId));
}
