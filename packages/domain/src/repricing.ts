import { formatAmount } from './amount-text';
import { LIMITS } from './limits';
import { type Kurus, kurus } from './money';
import { type GroupDraft, optionsProblem } from './option-groups';

/** What new prices may be made a multiple of, in kuruş. */
export const PRICE_STEPS = [1, 50, 1_00, 5_00, 10_00] as const;
export const ROUNDINGS = ['nearest', 'up', 'down'] as const;
export const PRICE_CHANGE_PCT = { min: -90, max: 500 } as const;

export interface PriceRule {
  /** Negative for a cut. Counts to two decimals. */
  percent: number;
  step: (typeof PRICE_STEPS)[number];
  rounding: (typeof ROUNDINGS)[number];
  /** Whether what options add or take off changes too. */
  withOptions: boolean;
}

const ROUND = { nearest: Math.round, up: Math.ceil, down: Math.floor };

/**
 * An amount under the rule. A negative one, such as what a half portion takes off, changes as its size would.
 * Where rounding would turn a rise into a cut, a cut into a rise or a price into nothing, the amount stays.
 */
export function repriced(amount: Kurus, { percent, step, rounding }: PriceRule): Kurus {
  const size = Math.abs(amount);
  // Both sides of the division are exact integers, so 10% on ₺200,00 is not a hair above ₺220,00 to be rounded up.
  const next = ROUND[rounding]((size * (10_000 + Math.round(percent * 100))) / (10_000 * step)) * step;
  return next > 0 && Math.sign(next - size) === Math.sign(percent) ? kurus(Math.sign(amount) * next) : amount;
}

interface Priced {
  name: string;
  price: Kurus;
  optionGroups: readonly GroupDraft[];
}

export interface PriceChange<Item extends Priced> {
  item: Item;
  price: Kurus;
  /** Only those that change. */
  options: { option: Item['optionGroups'][number]['options'][number]; priceDelta: Kurus }[];
  /** Why the item cannot take its new prices, or null. */
  problem: string | null;
}

/** What the rule does to each item that it changes. The panel previews with this, and the server applies it. */
export function priceChanges<Item extends Priced>(items: readonly Item[], rule: PriceRule): PriceChange<Item>[] {
  const newDelta = (delta: Kurus): Kurus => (rule.withOptions ? repriced(delta, rule) : delta);
  return items.flatMap((item) => {
    const price = repriced(item.price, rule);
    const options = item.optionGroups
      .flatMap((group) => group.options.map((option) => ({ option, priceDelta: newDelta(option.priceDelta) })))
      .filter(({ option, priceDelta }) => priceDelta !== option.priceDelta);
    if (price === item.price && options.length === 0) return [];

    const groups = item.optionGroups.map((group) => ({
      ...group,
      options: group.options.map(({ name, priceDelta }) => ({ name, priceDelta: newDelta(priceDelta) })),
    }));
    const problem = [price, ...options.map(({ priceDelta }) => Math.abs(priceDelta))].some((to) => to > LIMITS.price)
      ? `Fiyat en çok ${formatAmount(kurus(LIMITS.price))} olabilir.`
      : optionsProblem(price, groups);
    return [{ item, price, options, problem: problem && `${item.name}: ${problem}` }];
  });
}

/** `%12,5 zam`, or `%10 indirim`. */
export function priceRuleName({ percent }: Pick<PriceRule, 'percent'>): string {
  return `%${String(Math.abs(percent)).replace('.', ',')} ${percent > 0 ? 'zam' : 'indirim'}`;
}
