import { foldText, Refusal, toUpper } from '@garson/domain';
import { columnTitle, type Field, type Header } from './columns';
import { type Cell, cellText, type Table } from './table';

/** What one row under the header turns out to be. */
export type Line = { row: number } & (
  | { kind: 'item'; cellOf: (field: Field) => Cell }
  | { kind: 'note'; text: string }
  | { kind: 'problem'; message: string }
);

interface Row {
  row: number;
  cells: Cell[];
  /** The text of the row's only filled cell, if it has just one and that can name a category. */
  heading: string | undefined;
}

const TOTAL = /^((genel|ara|grand) )?(toplam|total|subtotal|sum) ?:?$/;
const FOOTNOTE = /^[*#]|[.!]$|\b(kdv|fiyat|not:|note:|kaynak:|source:)/;

/** A plural, or a word set off by a colon or the like. */
const LIKE_A_CATEGORY = /(l[ae]r[iu]?|s|[:*=_–—-])$/;

/** Rules drawn with dashes, and a row of units under the header. */
const DECORATION = /^(?:[^\p{L}\p{N}]|TL|kcal)*$/u;

const signature = (cells: Cell[]): string => cells.map(cellText).join('|').replace(/\|+$/, '');
const isCapitals = (text: string): boolean => text === toUpper(text);

function columnsOf(table: Table, header: Header): Map<Field, number> {
  const titles = table.rows[header.rowIndex] ?? [];
  const columns = new Map<Field, number>();
  for (const [field, [index, rival]] of header.columns) {
    if (index !== undefined) columns.set(field, index);
    if (index === undefined || rival === undefined) continue;
    throw new Refusal(
      'unreadableFile',
      `${header.rowIndex + 1}. satırda “${columnTitle(field)}” için iki sütun var: “${cellText(titles[index])}” ve “${cellText(titles[rival])}”. Birini silin; yan yana listeleri alt alta koyun.`,
    );
  }
  return columns;
}

function filledRows(table: Table, header: Header, columns: Map<Field, number>): Row[] {
  const headerSignature = signature(table.rows[header.rowIndex] ?? []);
  const lastUsed = Math.max(...columns.values());
  const lastHeadingColumn = Math.max(columns.get('name') ?? 0, columns.get('category') ?? 0);
  const rows = table.rows.flatMap((cells, index): (Row & { text: string })[] => {
    // Remarks to the right of the list do not make a row.
    const texts = cells.slice(0, lastUsed + 1).map(cellText);
    if (DECORATION.test(texts.join(''))) return [];
    const [only = '', ...others] = texts.filter(Boolean);
    const column = texts.indexOf(only);
    const isHeading =
      others.length === 0 && column <= lastHeadingColumn && column !== columns.get('price') && /\p{L}/u.test(only);
    return [{ row: index + 1, cells, text: signature(cells), heading: isHeading ? only : undefined }];
  });

  const below = rows.filter(({ row }) => row > header.rowIndex + 1);
  const body = below.filter(({ text }) => text !== headerSignature);
  // Where every section repeats the header under its heading, the line above the first header is a heading too.
  const isSectioned = below.some(({ text }, index) => text === headerSignature && below[index - 1]?.heading);
  const above = rows.findLast(({ row }) => row <= header.rowIndex);
  return isSectioned && above?.heading ? [above, ...body] : body;
}

/**
 * A name with no price is either a category heading or an item whose price was forgotten. It counts as a heading only
 * in a list that opens with one, and, if the headings are in capitals, only when it is too. A list's only
 * heading must also read like one.
 */
function headingTest(rows: Row[], columns: Map<Field, number>): (row: Row) => boolean {
  const nameColumn = columns.get('name') ?? 0;
  const categoryColumn = columns.get('category');
  const hasCategoryColumn = categoryColumn !== undefined && rows.some(({ cells }) => cellText(cells[categoryColumn]));
  const [opening] = rows;
  const headings = rows.flatMap(({ heading }) => heading ?? []);
  const isConvincing =
    headings.length > 1 || headings.some((only) => isCapitals(only) || LIKE_A_CATEGORY.test(foldText(only)));
  const namesCanHead = !hasCategoryColumn && isConvincing && opening?.heading === cellText(opening?.cells[nameColumn]);
  const inCapitals = isCapitals(opening?.heading ?? '') && headings.filter(isCapitals).length * 2 >= headings.length;

  return ({ cells, heading }) => {
    if (heading === undefined) return false;
    return cellText(cells[nameColumn]) === '' || (namesCanHead && (!inCapitals || isCapitals(heading)));
  };
}

/** In a comma-separated file, an unquoted `120,50` spills into the next column and would be read as 120. */
function spillsOver(cells: Cell[], titles: Cell[], priceColumn: number): boolean {
  const afterPrice = cellText(cells[priceColumn + 1]);
  const extra = cells.slice(titles.length);
  return extra.some((cell) => cellText(cell) !== '') || (extra.length > 0 && /^\d{1,3}(\D|$)/.test(afterPrice));
}

/** Tells items from headings, totals and footnotes, and gives each item the category that it stands under. */
export function readLayout(table: Table, header: Header, firstCategory: string | null): Line[] {
  const columns = columnsOf(table, header);
  const rows = filledRows(table, header, columns);
  const isHeading = headingTest(rows, columns);
  const titles = table.rows[header.rowIndex] ?? [];
  let current: Cell = firstCategory;

  return rows.flatMap((entry, index): Line[] => {
    const { row, cells, heading } = entry;
    const own = (field: Field): Cell => cells[columns.get(field) ?? -1] ?? null;
    const firstText = cells.map(cellText).find(Boolean) ?? '';

    const isFullyNamed = cellText(own('category')) !== '' && cellText(own('name')) !== '';
    if (!isFullyNamed && TOTAL.test(foldText(firstText))) return [{ row, kind: 'note', text: firstText }];
    if (heading !== undefined) {
      const next = rows[index + 1];
      const leadsItems = next !== undefined && !isHeading(next);
      if (FOOTNOTE.test(foldText(heading)) && (!leadsItems || !isHeading(entry))) {
        return [{ row, kind: 'note', text: heading }];
      }
      if (isHeading(entry)) {
        if (!leadsItems) return [{ row, kind: 'note', text: heading }];
        current = heading.replace(/^[\s*=#_–—-]+|[\s*=#_:–—-]+$/g, '');
        return [];
      }
    }
    if (spillsOver(cells, titles, columns.get('price') ?? 0)) {
      const message = 'Satırda başlıktan fazla sütun var. Virgül içeren ad ve fiyatları tırnak içine alın: "120,50"';
      return [{ row, kind: 'problem', message }];
    }

    // A merged category cell holds its text in the top row only.
    if (cellText(own('category')) !== '') current = own('category');
    const category = current;
    return [{ row, kind: 'item', cellOf: (field) => (field === 'category' ? category : own(field)) }];
  });
}
