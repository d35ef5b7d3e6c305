import { unitsOf } from './cart-line';
import { type KitchenStatus, MINUTE_MS } from './kitchen';
import { Refusal } from './refusal';
import type { RequestType } from './service';

/** Anyone with a photo of a table's code can order, and all guests may share one address, so these are per table. */
export const GUEST_LIMITS = {
  qtyPerLine: 20,
  unitsPerOrder: 60,
  pendingOrders: 8,
  windowMs: 10 * MINUTE_MS,
  ordersPerWindow: 20,
  requestsPerWindow: 12,
  /** An order that nobody has answered by then is rejected. */
  answerWithinMs: 15 * MINUTE_MS,
  /** How many of its own orders one browser can follow. */
  followedOrders: 30,
} as const;

export const REQUEST_NAMES: Record<RequestType, string> = { waiter: 'Garson', water: 'Su', bill: 'Hesap' };

/** The reasons that staff choose from. */
export const STAFF_REJECT_REASONS = [
  'soldOut',
  'kitchenClosed',
  'duplicate',
  'withdrawn',
  'nobodyThere',
  'inPerson',
] as const;

export type RejectReason = (typeof STAFF_REJECT_REASONS)[number] | 'expired' | 'tableClosed';

/** Worded for both sides: the guest reads the one that the waiter chose. */
export const REJECT_REASON_NAMES: Record<RejectReason, string> = {
  soldOut: 'Ürün tükendi',
  kitchenClosed: 'Mutfak kapandı',
  duplicate: 'Aynı sipariş zaten alındı',
  withdrawn: 'Siparişten vazgeçildi',
  nobodyThere: 'Masada kimse yok',
  inPerson: 'Sipariş masada alınacak',
  expired: 'Zamanında yanıtlanamadı',
  tableClosed: 'Masanın hesabı kapandı',
};

export const GUEST_STAGES = ['pending', 'accepted', 'preparing', 'ready', 'rejected', 'cancelled'] as const;
export type GuestStage = (typeof GUEST_STAGES)[number];

/** How far an approved order is, from its lines on kitchen screens. Of any other line nobody reports anything. */
export function stageOfSentOrder(tracked: readonly KitchenStatus[]): GuestStage {
  if (tracked.every((status) => status === 'new')) return 'accepted';
  return tracked.every((status) => status === 'ready') ? 'ready' : 'preparing';
}

/** Refuses more than a table could mean to order at once. */
export function assertGuestQuantities(lines: readonly { qty: number }[]): void {
  const { qtyPerLine, unitsPerOrder } = GUEST_LIMITS;
  const tooMany = (what: string, lineIndex?: number): Refusal =>
    new Refusal('tooManyUnits', `${what} isteyebilirsiniz. Fazlası için garsonu çağırın.`, lineIndex);

  const lineIndex = lines.findIndex(({ qty }) => qty > qtyPerLine);
  if (lineIndex >= 0) throw tooMany(`Bir üründen en çok ${qtyPerLine} adet`, lineIndex);
  if (unitsOf(lines) > unitsPerOrder) throw tooMany(`Bir siparişte en çok ${unitsPerOrder} ürün`);
}

/** Alcohol stays on the guest's menu, but is ordered from a waiter unless the branch allows it by QR. */
export function waiterOnlyRefusal(
  item: { name: string; alcohol: boolean },
  branch: { qrAlcohol: boolean },
  lineIndex?: number,
): Refusal | null {
  if (!item.alcohol || branch.qrAlcohol) return null;
  return new Refusal('waiterOnly', `${item.name} yalnızca garsondan istenebilir.`, lineIndex);
}
