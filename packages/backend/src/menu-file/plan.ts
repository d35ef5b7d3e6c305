import type { Menu, MenuFileItem, MenuImportPlan, MenuImportPreview, MenuItem, RowRemark } from '@garson/contract';
import { foldText, groupBy, optionsProblem, usualStationIn } from '@garson/domain';
import { columnTitle, FIELDS } from './columns';
import type { MenuFile, PlacedItem } from './read';
import { asFileItem, fieldText } from './shown';
import { cellText } from './table';

/** Where new items go when the file names no category. */
const DEFAULT_CATEGORY = 'Genel';

type Existing = MenuFileItem & Pick<MenuItem, 'optionGroups'> & { itemId: string };

const keyOf = ({ category, name }: { category: string | undefined; name: string }): string =>
  `${foldText(category ?? DEFAULT_CATEGORY)}\n${foldText(name)}`;

/** Hands out the first spelling seen of each name, so that ÇORBALAR and Corbalar join the menu's own Çorbalar. */
function spellings(known: readonly { name: string }[]): { of(name: string): string; added: string[] } {
  const byKey = new Map(known.map(({ name }) => [foldText(name), name]));
  const added: string[] = [];
  function of(name: string): string {
    const spelling = byKey.get(foldText(name));
    if (spelling !== undefined) return spelling;
    byKey.set(foldText(name), name);
    added.push(name);
    return name;
  }
  return { of, added };
}

/**
 * Pairs each row with the item that it means: the one of that name in that category or, where the category is missing
 * or new to it, the menu's only item of that name. So a bare price list updates prices, and a row can move an item.
 */
function pairRows(
  rows: PlacedItem[],
  existing: Existing[],
): { pairs: Map<PlacedItem, Existing>; problems: RowRemark[] } {
  const byKey = groupBy(existing, keyOf);
  const byName = groupBy(existing, ({ name }) => foldText(name));
  const rowsByName = groupBy(rows, ({ name }) => foldText(name));
  const pairs = new Map<PlacedItem, Existing>();
  const problems: RowRemark[] = [];

  for (const [key, twins] of groupBy(rows, keyOf)) {
    for (const [index, entry] of twins.entries()) {
      const { sheet, row, name, category } = entry;
      const namesakes = byName.get(foldText(name)) ?? [];
      const isAlone = namesakes.length === 1 && rowsByName.get(foldText(name))?.length === 1;
      const match = byKey.get(key)?.[index] ?? (isAlone ? namesakes[0] : undefined);
      if (match) pairs.set(entry, match);
      else if (index > 0) {
        const message = `“${name}” ${twins[0].row}. satırda da var. Birini silin ya da adını değiştirin.`;
        problems.push({ sheet, row, message });
      } else if (category === undefined && namesakes.length > 0) {
        problems.push({ sheet, row, message: `“${name}” adında birden çok ürün var. Kategorisini de yazın.` });
      }
    }
  }
  return { pairs, problems };
}

/** The name of a category's usual station. */
function usualStations(menu: Menu): (category: string) => string | null {
  const usualIn = usualStationIn(menu);
  const categoryIds = new Map(menu.categories.map(({ id, name }) => [name, id]));
  const stationNames = new Map<string | null, string>(menu.stations.map(({ id, name }) => [id, name]));
  return (category) => stationNames.get(usualIn(categoryIds.get(category))) ?? null;
}

/** What importing the file would do to the menu. Items that the file leaves out are never touched. */
export function planImport(file: MenuFile, menu: Menu, menuVersion: number): MenuImportPreview {
  const existing = menu.items.map(
    (item): Existing => ({ ...asFileItem(item, menu), itemId: item.id, optionGroups: item.optionGroups }),
  );
  const { pairs, problems: menuProblems } = pairRows(file.items, existing);
  const usualStation = usualStations(menu);
  const categories = spellings(menu.categories);
  const stations = spellings(menu.stations);
  const plan: MenuImportPlan = { menuVersion, added: [], changed: [] };
  const changes: MenuImportPreview['changes'] = [];

  for (const entry of file.items) {
    const { sheet, row, ...given } = entry;
    const current = pairs.get(entry);
    const category = categories.of(given.category ?? current?.category ?? DEFAULT_CATEGORY);
    const item = { ...given, category, station: given.station && stations.of(given.station) };
    if (!current) {
      plan.added.push({ ...item, station: item.station === undefined ? usualStation(category) : item.station });
      continue;
    }

    const fields = FIELDS.filter((field) => {
      // A list typed in capitals, or without Turkish letters, must not respell the menu.
      if (field === 'name' || item[field] === undefined) return false;
      return comparable(field, fieldText(item, field)) !== comparable(field, fieldText(current, field));
    });
    if (fields.length === 0) continue;
    const problem = fields.includes('price') && optionsProblem(item.price, current.optionGroups);
    if (problem) menuProblems.push({ sheet, row, message: `${current.name}: ${problem}` });
    plan.changed.push({ itemId: current.itemId, ...Object.fromEntries(fields.map((field) => [field, item[field]])) });
    changes.push({
      category: current.category,
      name: current.name,
      fields: fields.map((field) => ({
        title: columnTitle(field),
        from: fieldText(current, field),
        to: fieldText(item, field),
      })),
    });
  }

  const problems = [...groupBy([...file.problems, ...menuProblems], ({ sheet }) => sheet).values()].flatMap((remarks) =>
    remarks.sort((a, b) => a.row - b.row),
  );
  return {
    plan: problems.length > 0 ? null : plan,
    problems,
    additions: plan.added.map(({ category, name, price, station }) => ({
      category,
      name,
      price,
      station: station ?? null,
    })),
    changes,
    unchangedCount: pairs.size - changes.length,
    newCategories: categories.added,
    newStations: stations.added,
    skippedRows: file.skippedRows,
    ignoredColumns: file.ignoredColumns,
    ignoredSheets: file.ignoredSheets,
  };
}

/** Reading a cell tidies its spaces, and categories and stations are matched by their folded names. */
function comparable(field: string, text: string): string {
  return field === 'category' || field === 'station' ? foldText(text) : cellText(text);
}
