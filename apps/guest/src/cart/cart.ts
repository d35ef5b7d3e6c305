import type { Api } from '@garson/contract';
import { type ChosenLine, GUEST_LIMITS, lineKey, MINUTE_MS, mergeLines, optionIdsOf, Refusal } from '@garson/domain';
import type { Shelf } from './shelf';

/** Longer than any meal. A guest who is back next week starts afresh. */
const KEPT_MS = 6 * 60 * MINUTE_MS;
/** One list for all tables, so that a party which has moved still sees its orders from the new table's code. */
const SENT_KEY = 'garson.guest.1.sent';

interface Draft {
  /** The order's, from the first item on: however often the cart is sent, it makes one order. */
  clientId: string;
  lines: ChosenLine[];
  /** Sent, with no answer yet. The order may exist, so the lines cannot change until that is known. */
  unanswered: boolean;
  at: number;
}

export interface CartState {
  lines: readonly ChosenLine[];
  unanswered: boolean;
  /** What this browser has sent, oldest first. */
  sent: readonly Draft[];
}

interface Options {
  api: Pick<Api, 'call'>;
  tableToken: string;
  shelf: Shelf;
  now(): number;
  newId(): string;
}

/** Whatever its price has become since. */
function isSameDish(one: ChosenLine, other: ChosenLine): boolean {
  return lineKey({ ...one, unitPrice: other.unitPrice }) === lineKey(other);
}

/** One table's cart in this browser. Every change starts from the shelf, which other tabs write to as well. */
export class Cart {
  private readonly options: Options;
  private readonly draftKey: string;
  private readonly listeners = new Set<() => void>();
  private state: CartState = { lines: [], unanswered: false, sent: [] };

  constructor(options: Options) {
    this.options = options;
    this.draftKey = `garson.guest.1.cart.${options.tableToken}`;
    this.reread();
  }

  snapshot = (): CartState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  reread(): void {
    const { lines, unanswered } = this.draft();
    this.state = { lines, unanswered, sent: this.read(SENT_KEY) };
    for (const listener of this.listeners) listener();
  }

  add(...added: readonly ChosenLine[]): void {
    this.change((lines) => [...lines, ...added]);
  }

  /** The lines of an order that was sent, except those in the cart already: asking twice doubles nothing. */
  putBack(clientId: string): void {
    const sent = this.read(SENT_KEY).find((draft) => draft.clientId === clientId)?.lines ?? [];
    this.change((lines) => [...lines, ...sent.filter((line) => !lines.some((kept) => isSameDish(kept, line)))]);
  }

  /** A quantity of 0 removes the line. */
  replace(old: ChosenLine, next: ChosenLine): void {
    this.change((lines) => lines.map((line) => (lineKey(line) === lineKey(old) ? next : line)));
  }

  /** Rejects with what to tell the guest, and keeps the lines. */
  async send(): Promise<void> {
    const { api, tableToken, now } = this.options;
    const before = this.draft();
    const draft = { ...before, unanswered: true, at: now() };
    const { clientId } = draft;
    if (draft.lines.length === 0) return this.reread();
    this.write(this.draftKey, [draft]);
    this.write(SENT_KEY, [...this.sentBut(clientId), draft].slice(-GUEST_LIMITS.followedOrders));

    const lines = draft.lines.map((line) => {
      const { itemId, qty, note, unitPrice } = line;
      return { itemId, qty, note, optionIds: optionIdsOf(line), shownPrice: unitPrice };
    });
    try {
      await api.call('guest.order', { tableToken, clientId, lines });
    } catch (error) {
      if (error instanceof Refusal && this.draft().clientId === clientId) this.refuse(before, error);
      throw error;
    }
    this.arrived(clientId);
  }

  /** The server has the order of this `clientId`. If that is the cart's, the cart is done with. */
  arrived(clientId: string): void {
    if (this.draft().clientId === clientId) this.write(this.draftKey, []);
  }

  /** A final refusal is remembered under its `clientId`. "Too many" says nothing of an earlier, unanswered try. */
  private refuse(before: Draft, refusal: Refusal): void {
    const reopened = { ...before, clientId: this.options.newId(), unanswered: false };
    this.write(this.draftKey, [refusal.isFinal ? reopened : before]);
  }

  private change(edit: (lines: ChosenLine[]) => ChosenLine[]): void {
    const draft = this.draft();
    const lines = draft.unanswered ? draft.lines : mergeLines(edit(draft.lines), GUEST_LIMITS.qtyPerLine);
    this.write(this.draftKey, [{ ...draft, lines, at: this.options.now() }]);
  }

  private draft(): Draft {
    const { newId, now } = this.options;
    return this.read(this.draftKey)[0] ?? { clientId: newId(), lines: [], unanswered: false, at: now() };
  }

  private sentBut(clientId: string): Draft[] {
    return this.read(SENT_KEY).filter((draft) => draft.clientId !== clientId);
  }

  private read(key: string): Draft[] {
    const drafts: Draft[] = JSON.parse(this.options.shelf.get(key) ?? '[]');
    return drafts.filter(({ at }) => this.options.now() - at < KEPT_MS);
  }

  private write(key: string, drafts: readonly Draft[]): void {
    this.options.shelf.set(key, JSON.stringify(drafts));
    this.reread();
  }
}
