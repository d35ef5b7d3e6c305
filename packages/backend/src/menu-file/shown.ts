import type { Menu, MenuFileItem, MenuItem } from '@garson/contract';
import { ALLERGEN_NAMES, ALLERGENS, formatAmount } from '@garson/domain';
import type { Field } from './columns';
import { NONE } from './values';

/** A menu item in the terms of a file: names in place of ids, and undefined for what was never entered. */
export function asFileItem(item: MenuItem, menu: Pick<Menu, 'categories' | 'stations'>): MenuFileItem {
  return {
    category: menu.categories.find(({ id }) => id === item.categoryId)?.name ?? '',
    name: item.name,
    price: item.price,
    vatRate: item.vatRate,
    station: menu.stations.find(({ id }) => id === item.stationId)?.name ?? null,
    description: item.description,
    ingredients: item.ingredients ?? undefined,
    allergens: item.allergens ?? undefined,
    calories: item.calories ?? undefined,
    alcohol: item.alcohol,
    pork: item.pork ?? undefined,
  };
}

/** A field as a preview or an export words it; empty if it was not entered. */
export function fieldText(item: Partial<MenuFileItem>, field: Field): string {
  const value = item[field];
  if (value === undefined) return '';
  if (value === null) return NONE;
  if (typeof value === 'boolean') return value ? 'Evet' : 'Hayır';
  if (Array.isArray(value)) {
    const names = ALLERGENS.filter((allergen) => value.includes(allergen)).map((allergen) => ALLERGEN_NAMES[allergen]);
    return names.join(', ') || NONE;
  }
  return field === 'price' && item.price !== undefined ? formatAmount(item.price) : String(value);
}
