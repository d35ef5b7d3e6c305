import { formatAmount } from './amount-text';
import { groupBy } from './group-by';
import { type Kurus, sum } from './money';
import { Refusal } from './refusal';

/** The fourteen allergens that a Turkish menu must declare. */
export const ALLERGENS = [
  'gluten',
  'crustaceans',
  'eggs',
  'fish',
  'peanuts',
  'soy',
  'milk',
  'nuts',
  'celery',
  'mustard',
  'sesame',
  'sulphites',
  'lupin',
  'molluscs',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const ALLERGEN_NAMES: Record<Allergen, string> = {
  gluten: 'Gluten',
  crustaceans: 'Kabuklular',
  eggs: 'Yumurta',
  fish: 'Balık',
  peanuts: 'Yer fıstığı',
  soy: 'Soya',
  milk: 'Süt',
  nuts: 'Sert kabuklu yemişler',
  celery: 'Kereviz',
  mustard: 'Hardal',
  sesame: 'Susam',
  sulphites: 'Sülfit',
  lupin: 'Acı bakla',
  molluscs: 'Yumuşakçalar',
};

/** The KDV percentage that an item starts with. */
export function defaultVatRate(alcohol: boolean): number {
  return alcohol ? 20 : 10;
}

interface Routed {
  categoryId: string;
  stationId: string | null;
}

function commonestStation(items: readonly Routed[]): string | null | undefined {
  return [...groupBy(items, ({ stationId }) => stationId)].sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
}

/** A new item with no station would never reach the kitchen, so it takes its category's usual one, or the menu's. */
export function usualStationIn(menu: {
  items: readonly Routed[];
  stations: readonly { id: string }[];
}): (categoryId: string | undefined) => string | null {
  const byCategory = new Map<string | undefined, string | null | undefined>();
  for (const [id, items] of groupBy(menu.items, ({ categoryId }) => categoryId))
    byCategory.set(id, commonestStation(items));
  const overall = commonestStation(menu.items.filter(({ stationId }) => stationId)) ?? menu.stations[0]?.id;
  return (categoryId) => (byCategory.has(categoryId) ? byCategory.get(categoryId) : overall) ?? null;
}

export interface Option {
  id: string;
  name: string;
  priceDelta: Kurus;
}

export interface OptionGroup {
  name: string;
  min: number;
  max: number;
  options: readonly Option[];
}

export interface SellableItem {
  name: string;
  price: Kurus;
  soldOut: boolean;
  optionGroups: readonly OptionGroup[];
}

/** Why this many choices do not suit the group, or null if they do. */
export function choiceProblem(group: OptionGroup, optionIds: readonly string[]): string | null {
  const count = group.options.filter(({ id }) => optionIds.includes(id)).length;
  if (count < group.min) return `“${group.name}” için en az ${group.min} seçim yapın.`;
  if (count > group.max) return `“${group.name}” için en çok ${group.max} seçim yapılabilir.`;
  return null;
}

export function chosenOptions(item: SellableItem, optionIds: readonly string[]): Option[] {
  return item.optionGroups.flatMap((group) => group.options.filter(({ id }) => optionIds.includes(id)));
}

/** The price of one unit, options included. */
export function unitPriceOf(item: SellableItem, options: readonly Option[]): Kurus {
  return sum([item.price, ...options.map((option) => option.priceDelta)]);
}

export interface Choice {
  optionIds?: readonly string[] | undefined;
  /** The unit price, options included, that the person saw when choosing. */
  shownPrice?: number | undefined;
}

/** Prices one line of an order, or refuses it by name. */
export function priceLine(
  item: SellableItem,
  { optionIds = [], shownPrice }: Choice,
  lineIndex: number,
): { options: Option[]; unitPrice: Kurus } {
  if (item.soldOut) throw new Refusal('soldOut', `${item.name} tükendi.`, lineIndex);

  const invalid = (problem: string): Refusal => new Refusal('invalidOptions', `${item.name}: ${problem}`, lineIndex);
  if (new Set(optionIds).size < optionIds.length) throw invalid('aynı seçenek iki kez seçilemez.');
  const options = chosenOptions(item, optionIds);
  if (options.length < optionIds.length) throw invalid('seçeneklerden biri artık menüde yok.');
  for (const group of item.optionGroups) {
    const problem = choiceProblem(group, optionIds);
    if (problem) throw invalid(problem);
  }

  const unitPrice = unitPriceOf(item, options);
  if (unitPrice < 0) throw invalid('bu seçeneklerle fiyat sıfırın altına düşüyor.');
  if (shownPrice !== undefined && shownPrice !== unitPrice) {
    throw new Refusal('priceChanged', `${item.name} için fiyat değişti: şimdi ${formatAmount(unitPrice)}.`, lineIndex);
  }
  return { options, unitPrice };
}

/** A row of a menu file as its owner would find it in Excel: `12. satır`, or `Tatlılar, 12. satır`. */
export function rowLabel({ sheet, row }: { sheet: string | null; row: number }): string {
  return `${sheet === null ? '' : `${sheet}, `}${row}. satır`;
}
