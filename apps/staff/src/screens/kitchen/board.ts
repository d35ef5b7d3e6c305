import type { Ticket, TicketLine } from '@garson/contract';
import type { KitchenStatus } from '@garson/domain';

/** A cook's change of status, drawn before the server has confirmed it. */
export interface StatusTap {
  ticket: Ticket;
  lineIds: readonly string[];
  status: KitchenStatus;
}

export function linesToCook({ lines }: Ticket): TicketLine[] {
  return lines.filter(({ qty, kitchenStatus }) => qty > 0 && kitchenStatus !== 'ready');
}

export function isFinished(ticket: Ticket): boolean {
  return linesToCook(ticket).length === 0 && ticket.lines.every(({ voidedQty }) => voidedQty === 0);
}

export function afterTap(ticket: Ticket, { lineIds, status }: StatusTap): Ticket {
  const lines = ticket.lines.map((line) => (lineIds.includes(line.id) ? { ...line, kitchenStatus: status } : line));
  return { ...ticket, lines };
}

const ageOf = ({ firedAt }: Ticket): number => firedAt ?? Number.MAX_SAFE_INTEGER;

/** The server's cards with the taps laid over them. A tapped card keeps its place, though fired or dropped since. */
export function boardOf(tickets: readonly Ticket[], taps: readonly StatusTap[]): Ticket[] {
  const board = new Map(tickets.map((ticket) => [ticket.id, ticket]));
  for (const tap of taps) {
    const { id, firedAt } = tap.ticket;
    board.set(id, { ...afterTap(board.get(id) ?? tap.ticket, tap), firedAt });
  }
  return [...board.values()].sort((a, b) => ageOf(a) - ageOf(b) || (a.id < b.id ? -1 : 1));
}
