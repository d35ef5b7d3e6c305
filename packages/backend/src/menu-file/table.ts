import { oneLine } from '@garson/contract';

/** A spreadsheet cell. CSV files hold only text; an empty cell is `null`. */
export type Cell = string | number | boolean | Date | null;

/** One worksheet, or a whole CSV file (which has no name). `rows[0]` is the row that Excel numbers 1. */
export interface Table {
  name: string | null;
  rows: Cell[][];
}

const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;

/** What the cell says, on one line and without the stray characters that pasting leaves behind. */
export function cellText(cell: Cell | undefined): string {
  if (cell === null || cell === undefined) return '';
  const text = cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell);
  return oneLine(text.replace(INVISIBLE, '')).replace(/\s+/g, ' ');
}

/** Room for the most items allowed, with the headings and empty rows that people put between them. */
export const MAX_ROWS = 50_000;
