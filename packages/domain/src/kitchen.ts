export const KITCHEN_STATUSES = ['new', 'preparing', 'ready'] as const;
export type KitchenStatus = (typeof KITCHEN_STATUSES)[number];

export const KITCHEN_STATUS_NAMES: Record<KitchenStatus, string> = {
  new: 'Yeni',
  preparing: 'Hazırlanıyor',
  ready: 'Hazır',
};

export const MINUTE_MS = 60_000;

/** Where a tap on a line leads. A ready line goes back a step, so that a slip of the hand can be mended. */
export function statusAfterTap(status: KitchenStatus): KitchenStatus {
  return status === 'preparing' ? 'ready' : 'preparing';
}

export type TicketAge = 'green' | 'amber' | 'red';

export function ticketAge(elapsedMs: number): TicketAge {
  const seconds = Math.floor(elapsedMs / 1000);
  if (seconds < 10 * 60) return 'green';
  return seconds <= 20 * 60 ? 'amber' : 'red';
}

export function wholeMinutes(elapsedMs: number): number {
  return Math.max(0, Math.floor(elapsedMs / MINUTE_MS));
}

/** How long an order waited on a device, when that is long enough for the kitchen to be told; otherwise null. */
export function lateByMinutes(takenAt: number, arrivedAt: number): number | null {
  return arrivedAt - takenAt > 2 * MINUTE_MS ? wholeMinutes(arrivedAt - takenAt) : null;
}

/** "7 Adana": what is still to cook across the fired cards, largest first. */
export function cookingTotals(
  tickets: readonly {
    firedAt: number | null;
    lines: readonly { name: string; qty: number; kitchenStatus: KitchenStatus }[];
  }[],
): { name: string; qty: number }[] {
  const totals = new Map<string, number>();
  for (const line of tickets.flatMap((ticket) => (ticket.firedAt === null ? [] : ticket.lines))) {
    if (line.kitchenStatus !== 'ready' && line.qty > 0) totals.set(line.name, (totals.get(line.name) ?? 0) + line.qty);
  }
  return [...totals].map(([name, qty]) => ({ name, qty })).sort((a, b) => b.qty - a.qty);
}
