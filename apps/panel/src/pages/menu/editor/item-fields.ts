import type { Input, Menu, MenuItem } from '@garson/contract';
import {
  type Allergen,
  defaultVatRate,
  formatNumber,
  groupProblem,
  type Kurus,
  LIMITS,
  optionsProblem,
  usualStationIn,
  ZERO,
} from '@garson/domain';
import { randomId } from '@mantine/hooks';
import { menuText as text } from '../../../text/menu';
import type { MenuGroup } from '../choices';
import { parsePrice } from '../typed-price';

/** "Not entered" is an answer of its own, and never stands for "no". */
type Answer = 'unknown' | 'no' | 'yes';

/** A new group or option has a made-up id, which the server replaces. */
export interface GroupFields {
  id: string;
  name: string;
  min: string;
  max: string;
  options: { id: string; name: string; priceDelta: string }[];
}

/** An item as it is typed. */
export interface ItemFields {
  name: string;
  price: string;
  categoryId: string;
  /** Empty for an item that skips the kitchen. */
  stationId: string;
  vatRate: string;
  course: string;
  description: string;
  /** A new picture as base64, null for none, or undefined to keep the one that it has. */
  photo: string | null | undefined;
  optionGroups: GroupFields[];
  hasAllergens: Answer;
  allergens: Allergen[];
  pork: Answer;
  alcohol: boolean;
  ingredients: string;
  calories: string;
}

export function blankOption(): GroupFields['options'][number] {
  return { id: randomId(), name: '', priceDelta: '' };
}

export function blankGroup(): GroupFields {
  return { id: randomId(), name: '', min: '0', max: '1', options: [blankOption(), blankOption()] };
}

export function groupFields({ id, name, min, max, options }: MenuGroup): GroupFields {
  return {
    id,
    name,
    min: String(min),
    max: String(max),
    options: options.map((option) => ({
      ...option,
      priceDelta: option.priceDelta === 0 ? '' : formatNumber(option.priceDelta),
    })),
  };
}

export function blankFields(menu: Menu, categoryId = menu.categories[0]?.id ?? ''): ItemFields {
  return {
    name: '',
    price: '',
    categoryId,
    stationId: usualStationIn(menu)(categoryId) ?? '',
    vatRate: String(defaultVatRate(false)),
    course: '1',
    description: '',
    photo: undefined,
    optionGroups: [],
    hasAllergens: 'unknown',
    allergens: [],
    pork: 'unknown',
    alcohol: false,
    ingredients: '',
    calories: '',
  };
}

function answerOf(value: boolean | null): Answer {
  if (value === null) return 'unknown';
  return value ? 'yes' : 'no';
}

export function fieldsOf(item: MenuItem): ItemFields {
  return {
    name: item.name,
    price: formatNumber(item.price),
    categoryId: item.categoryId,
    stationId: item.stationId ?? '',
    vatRate: String(item.vatRate),
    course: String(item.course ?? 1),
    description: item.description,
    photo: undefined,
    optionGroups: item.optionGroups.map(groupFields),
    hasAllergens: answerOf(item.allergens && item.allergens.length > 0),
    allergens: item.allergens ?? [],
    pork: answerOf(item.pork),
    alcohol: item.alcohol,
    ingredients: item.ingredients ?? '',
    calories: String(item.calories ?? ''),
  };
}

export type ItemInput = Omit<Input<'items.create'>, 'clientId'>;

/** Reads typed values, and notes what is wrong with each under its field's path. */
class Reader {
  readonly errors: Record<string, string> = {};

  name(path: string, typed: string): string {
    if (typed.trim() === '') this.errors[path] = text.item.nameMissing;
    return typed.trim();
  }

  price(path: string, typed: string, options?: { signed: boolean }): Kurus {
    const parsed = parsePrice(typed, options);
    if (!parsed.ok) this.errors[path] = parsed.message;
    return parsed.ok ? parsed.amount : ZERO;
  }

  count(path: string, typed: string, max: number): number {
    if (!/^\d+$/.test(typed.trim()) || Number(typed) > max) this.errors[path] = text.item.wholeNumber(max);
    return Number(typed);
  }

  group(path: string, { id, name, min, max, options }: GroupFields): MenuGroup {
    const errorCount = Object.keys(this.errors).length;
    const group = {
      id,
      name: this.name(`${path}.name`, name),
      min: this.count(`${path}.min`, min, LIMITS.optionsPerLine),
      max: this.count(`${path}.max`, max, LIMITS.optionsPerLine),
      options: options.flatMap((option, index) => {
        const at = `${path}.options.${index}`;
        if ((option.name + option.priceDelta).trim() === '') return [];
        const priceDelta = this.price(`${at}.priceDelta`, option.priceDelta.trim() || '0', { signed: true });
        return [{ id: option.id, name: this.name(`${at}.name`, option.name), priceDelta }];
      }),
    };
    const problem = Object.keys(this.errors).length === errorCount && groupProblem(group);
    if (problem) this.errors[path] = problem;
    return group;
  }
}

/** What to send, which is fit to send only if there are no errors. */
export function readFields(fields: ItemFields): { input: ItemInput; errors: Record<string, string> } {
  const read = new Reader();
  const { categoryId, description, photo, alcohol, ingredients, hasAllergens, allergens } = fields;
  const input = {
    name: read.name('name', fields.name),
    price: read.price('price', fields.price),
    categoryId,
    stationId: fields.stationId || null,
    vatRate: read.count('vatRate', fields.vatRate, 100),
    course: fields.course === '1' ? null : Number(fields.course),
    description,
    photo,
    optionGroups: fields.optionGroups.map((group, index) => read.group(`optionGroups.${index}`, group)),
    allergens: { unknown: null, no: [], yes: allergens }[hasAllergens],
    pork: { unknown: null, no: false, yes: true }[fields.pork],
    alcohol,
    ingredients,
    calories: fields.calories.trim() === '' ? null : read.count('calories', fields.calories, LIMITS.calories),
  };
  const { errors } = read;
  const problem = Object.keys(errors).length === 0 && optionsProblem(input.price, input.optionGroups);
  if (problem) errors.optionGroups = problem;
  if (hasAllergens === 'yes' && allergens.length === 0) errors.allergens = text.declarations.allergensMissing;
  return { input, errors };
}

/** Only what was edited is sent, so that a save does not undo what somebody else changed meanwhile. */
export function changedIn(input: ItemInput, before: ItemInput): Partial<ItemInput> {
  const old = new Map(Object.entries(before).map(([key, value]) => [key, JSON.stringify(value)]));
  return Object.fromEntries(Object.entries(input).filter(([key, value]) => JSON.stringify(value) !== old.get(key)));
}
