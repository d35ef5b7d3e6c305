import { type Allergen, type Kurus, kurus } from '@garson/domain';

export const STATIONS = ['Izgara', 'Soğuk', 'Bar'] as const;

export interface Choices {
  name: string;
  min: number;
  max: number;
  options: { name: string; priceDelta: Kurus }[];
}

export interface Dish {
  name: string;
  price: Kurus;
  description: string;
  allergens: Allergen[];
  calories: number;
  optionGroups: Choices[];
  /** Bottled drinks come from the waiter's own fridge, and skip the kitchen. */
  bottled?: true;
}

/** Where in a meal a category is ordered. */
export type Serving = 'starter' | 'main' | 'dessert' | 'drink' | 'hotDrink' | 'alcohol';

export interface Section {
  name: string;
  serving: Serving;
  station: (typeof STATIONS)[number];
  /** The favourites come first: the demo's guests order those most. */
  dishes: Dish[];
}

/** Options whose prices may depend on the dish's own, in lira. */
type ChoicesFor = (priceLira: number) => Choices;

export function dish(
  name: string,
  priceLira: number,
  description: string,
  allergens: Allergen[],
  calories: number,
  ...choices: ChoicesFor[]
): Dish {
  const optionGroups = choices.map((choicesFor) => choicesFor(priceLira));
  return { name, price: kurus(priceLira * 100), description, allergens, calories, optionGroups };
}

export function bottled(drink: Dish): Dish {
  return { ...drink, bottled: true };
}

function choices(name: string, min: number, max: number, deltasLira: Record<string, number>): Choices {
  const options = Object.entries(deltasLira).map(([option, lira]) => ({ name: option, priceDelta: kurus(lira * 100) }));
  return { name, min, max, options };
}

export function oneOf(name: string, deltasLira: Record<string, number>): ChoicesFor {
  return () => choices(name, 1, 1, deltasLira);
}

export function maybeOneOf(name: string, deltasLira: Record<string, number>): ChoicesFor {
  return () => choices(name, 0, 1, deltasLira);
}

export function someOf(name: string, min: number, max: number, deltasLira: Record<string, number>): ChoicesFor {
  return () => choices(name, min, max, deltasLira);
}

function roundedShare(priceLira: number, share: number): number {
  return Math.round((priceLira * share) / 10) * 10;
}

export function portions(priceLira: number): Choices {
  return choices('Porsiyon', 0, 1, {
    'Yarım porsiyon': -roundedShare(priceLira, 0.35),
    '1,5 porsiyon': roundedShare(priceLira, 0.45),
  });
}

export function halfPortion(priceLira: number): Choices {
  return choices('Porsiyon', 0, 1, { 'Yarım porsiyon': -roundedShare(priceLira, 0.35) });
}
