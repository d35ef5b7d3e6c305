import type { Menu, MenuFileItem } from '@garson/contract';
import { groupBy, kurus } from '@garson/domain';
import { type Column, moneyCell, sheetOf, textCell, writeWorkbook } from '../excel/write';
import { columnTitle, FIELDS, type Field } from './columns';
import { asFileItem, fieldText } from './shown';

const WIDTHS: Partial<Record<Field, number>> = {
  category: 22,
  name: 34,
  description: 48,
  ingredients: 40,
  allergens: 28,
};

function columnFor(field: Field): Column<MenuFileItem> {
  return {
    title: columnTitle(field),
    width: WIDTHS[field] ?? 13,
    cell(item) {
      if (field === 'price') return moneyCell(item.price);
      const value = item[field];
      return typeof value === 'number' ? value : textCell(fieldText(item, field));
    },
  };
}

function writeItems(items: MenuFileItem[]): Promise<string> {
  return writeWorkbook([sheetOf('Menü', items, FIELDS.map(columnFor))]);
}

export function writeMenu(menu: Menu): Promise<string> {
  const byCategory = groupBy(menu.items, ({ categoryId }) => categoryId);
  const inOrder = menu.categories.flatMap(({ id }) => byCategory.get(id) ?? []);
  return writeItems(inOrder.map((item) => asFileItem(item, menu)));
}

export function writeTemplate(): Promise<string> {
  return writeItems([
    {
      category: 'Çorbalar',
      name: 'Mercimek çorbası',
      price: kurus(140_00),
      vatRate: 10,
      station: 'Mutfak',
      description: 'Limon ve kızarmış ekmekle',
      ingredients: 'Kırmızı mercimek, soğan, havuç, un, tereyağı',
      allergens: ['gluten', 'milk'],
      calories: 210,
      alcohol: false,
      pork: false,
    },
    { category: 'Kebaplar', name: 'Adana kebap', price: kurus(480_00) },
    { category: 'İçecekler', name: 'Su', price: kurus(22_50), station: null, allergens: [] },
  ]);
}
