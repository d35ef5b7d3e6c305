import type { MenuFileItem } from '@garson/contract';
import { LIMITS } from '@garson/domain';
import { columnTitle, type Field } from './columns';
import { type Cell, cellText } from './table';
import {
  BadValue,
  readAllergens,
  readCalories,
  readPrice,
  readStation,
  readText,
  readVatRate,
  readYesNo,
} from './values';

/** An item as a file gives it. Whatever the file leaves empty is undefined, and stays as it is in the menu. */
export type FileItem = Omit<MenuFileItem, 'category'> & { category: string | undefined };

/** Reads one row, or says everything that is wrong with it. */
export function readItemRow(cellOf: (field: Field) => Cell): FileItem | string[] {
  const problems: string[] = [];

  function read<Value>(field: Field, parse: (cell: Cell) => Value): Value | undefined {
    const cell = cellOf(field);
    const isRequired = field === 'name' || field === 'price';
    if ((isRequired ? /^$/ : /^[-–—]?$/).test(cellText(cell))) {
      if (isRequired) problems.push(`${columnTitle(field)}: Boş ya da formülü hatalı.`);
      return undefined;
    }
    try {
      return parse(cell);
    } catch (error) {
      if (!(error instanceof BadValue)) throw error;
      problems.push(`${columnTitle(field)}: ${error.message}`);
      return undefined;
    }
  }

  const name = read('name', (cell) => readText(cell, LIMITS.nameLength));
  const price = read('price', readPrice);
  const details = {
    category: read('category', (cell) => readText(cell, LIMITS.nameLength)),
    vatRate: read('vatRate', readVatRate),
    station: read('station', readStation),
    description: read('description', (cell) => readText(cell, LIMITS.descriptionLength)),
    ingredients: read('ingredients', (cell) => readText(cell, LIMITS.descriptionLength)),
    allergens: read('allergens', readAllergens),
    calories: read('calories', (cell) => readCalories(cell, LIMITS.calories)),
    alcohol: read('alcohol', readYesNo),
    pork: read('pork', readYesNo),
  };
  return name === undefined || price === undefined || problems.length > 0 ? problems : { name, price, ...details };
}
