import { type Kurus, MINUTE_MS } from '@garson/domain';
import writeExcelFile, { type Cell, type Row } from 'write-excel-file/node';

export interface Column<Record> {
  title: string;
  /** In characters. */
  width: number;
  cell(record: Record): Cell;
}

export interface Sheet {
  sheet: string;
  data: Row[];
  columns: { width: number }[];
  stickyRowsCount: number;
}

/** Typed and formatted as text, so that a name such as `=1+1` stays one even after someone edits the cell. */
export function textCell(value: string | null): Cell {
  return value ? { type: String, value, format: '@' } : null;
}

export function moneyCell(amount: Kurus | null): Cell {
  return amount === null ? null : { type: Number, value: amount / 100, format: '#,##0.00' };
}

export function dateCell(date: string): Cell {
  return { type: Date, value: new Date(date), format: 'dd.mm.yyyy' };
}

/** Excel has no time zones, so the cell holds the restaurant's wall clock. */
export function timeCell(at: number | null, utcOffsetMinutes: number): Cell {
  if (at === null) return null;
  return { type: Date, value: new Date(at + utcOffsetMinutes * MINUTE_MS), format: 'dd.mm.yyyy hh:mm' };
}

export function sheetOf<Record>(name: string, records: readonly Record[], columns: Column<Record>[]): Sheet {
  const header = columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold', backgroundColor: '#EDEAFA' }));
  return {
    sheet: name,
    data: [header, ...records.map((record) => columns.map((column) => column.cell(record)))],
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  };
}

/** The workbook, as base64. */
export async function writeWorkbook(sheets: Sheet[]): Promise<string> {
  return (await writeExcelFile(sheets).toBuffer()).toString('base64');
}
