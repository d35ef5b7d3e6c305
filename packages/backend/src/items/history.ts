import { formatAmount, type GroupDraft, type Kurus } from '@garson/domain';
import type { AuditEntry } from '../core/audit';

interface Sold {
  name: string;
  price: Kurus;
  vatRate: number;
  optionGroups: readonly GroupDraft[];
}

/** `Yarım −₺150,00, Bir buçuk ₺200,00`. Options that cost nothing are left out. */
export function optionPrices(groups: readonly GroupDraft[]): string {
  const priced = groups.flatMap(({ options }) => options).filter(({ priceDelta }) => priceDelta !== 0);
  return priced.map(({ name, priceDelta }) => `${name} ${formatAmount(priceDelta)}`).join(', ') || 'fiyat farkı yok';
}

function change(label: string, from: string, to: string): string[] {
  return from === to ? [] : [`${label}${from} → ${to}`];
}

/** An edit as the audit trail words it, with the old and new value of whatever shows on a bill. */
export function itemChange(before: Sold, after: Sold): AuditEntry {
  const prices = [
    ...change('', formatAmount(before.price), formatAmount(after.price)),
    ...change('seçenekler ', optionPrices(before.optionGroups), optionPrices(after.optionGroups)),
  ];
  const changes = [
    ...prices,
    ...change('KDV ', `%${before.vatRate}`, `%${after.vatRate}`),
    ...change('adı ', before.name, after.name),
  ];
  const detail = changes.length > 0 ? `${before.name}: ${changes.join('; ')}` : `${before.name} değiştirildi`;
  return prices.length > 0
    ? { action: 'priceChanged', amount: after.price, detail }
    : { action: 'menuChanged', detail };
}
