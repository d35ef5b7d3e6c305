import type { MenuItem } from '@garson/contract';
import {
  formatAmount,
  groupBy,
  type Kurus,
  type PriceChange,
  priceChanges,
  priceRuleName,
  Refusal,
} from '@garson/domain';
import { audit } from '../core/audit';
import type { Run } from '../core/context';
import { anyOf } from '../db/any-of';
import { findItems } from '../menu/menu';
import { itemUpdates, writeItems } from './bulk-items';

/** The audit trail keeps every old price, without one price rise filling pages of it. */
const ITEMS_PER_ENTRY = 20;

const fromTo = (name: string, from: Kurus, to: Kurus): string => `${name} ${formatAmount(from)} → ${formatAmount(to)}`;

function describe({ item, price, options }: PriceChange<MenuItem>): string {
  const deltas = options.map(({ option, priceDelta }) => fromTo(option.name, option.priceDelta, priceDelta));
  return fromTo(item.name, item.price, price) + (deltas.length > 0 ? ` (${deltas.join(', ')})` : '');
}

export const changePrices: Run<'menu.changePrices'> = async (context, { rule, items: shown }) => {
  const { db, branch } = context;
  const shownPrices = new Map(shown.map(({ itemId, shownPrice }) => [itemId, shownPrice]));
  const items = await findItems(context, [...shownPrices.keys()]);
  // This also stops two people, or two tabs, from putting the same rise on twice.
  const stale = items.find(({ id, price }) => shownPrices.get(id) !== price);
  if (stale) {
    throw new Refusal(
      'priceChanged',
      `${stale.name} için fiyat bu arada ${formatAmount(stale.price)} oldu. Hiçbir fiyat değiştirilmedi; listeye yeniden bakın.`,
    );
  }
  const changes = priceChanges(items, rule);
  const problem = changes.find((change) => change.problem)?.problem;
  if (problem) throw new Refusal('invalidInput', problem);

  const prices = changes.map(({ item, price }) => ({ id: item.id, price }));
  await writeItems(db, itemUpdates(db, branch.id, prices));
  const options = changes.flatMap((change) => change.options);
  for (const [priceDelta, same] of groupBy(options, (change) => change.priceDelta)) {
    const ids = same.map(({ option }) => option.id);
    await db.updateTable('options').set({ priceDelta }).where('id', 'in', anyOf(ids)).execute();
  }
  for (let start = 0; start < changes.length; start += ITEMS_PER_ENTRY) {
    const detail = changes
      .slice(start, start + ITEMS_PER_ENTRY)
      .map(describe)
      .join('\n');
    await audit(context, { action: 'priceChanged', detail, reason: `Toplu değişiklik: ${priceRuleName(rule)}` });
  }
  return { changedCount: changes.length };
};
