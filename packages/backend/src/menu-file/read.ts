import type { RowRemark } from '@garson/contract';
import { LIMITS, Refusal } from '@garson/domain';
import { findHeader } from './columns';
import { readCsv } from './csv';
import { itemCounter, tooManyItems } from './item-count';
import { type FileItem, readItemRow } from './item-row';
import { readLayout } from './layout';
import { cellText, type Table } from './table';
import { readWorkbook } from './workbook';

export type PlacedItem = FileItem & { sheet: string | null; row: number };

export interface MenuFile {
  items: PlacedItem[];
  /** Rows that could not be read. While there is one, nothing is imported. */
  problems: RowRemark[];
  /** Totals, footnotes and headings with nothing under them. */
  skippedRows: RowRemark[];
  ignoredColumns: string[];
  ignoredSheets: string[];
}

async function readTables(bytes: Uint8Array): Promise<Table[]> {
  if (bytes.length > LIMITS.menuFileBytes) {
    throw new Refusal('tooLarge', `Dosya en çok ${LIMITS.menuFileBytes / 1024 / 1024} MB olabilir.`);
  }
  const magic = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (magic === 'd0cf11e0') {
    throw new Refusal(
      'unreadableFile',
      'Bu dosya eski Excel biçiminde (.xls) ya da parola korumalı. Parolasız bir .xlsx olarak kaydedip yeniden deneyin.',
    );
  }
  return magic === '504b0304' ? readWorkbook(bytes) : readCsv(bytes);
}

/** Reads an .xlsx or .csv menu, told apart by content. A fault of the whole file is a refusal; a row's is a problem. */
export async function readMenuFile(bytes: Uint8Array): Promise<MenuFile> {
  const tables = (await readTables(bytes)).map((table) => ({ table, header: findHeader(table.rows) }));
  const lists = tables.flatMap(({ table, header }) => (header ? [{ table, header }] : []));
  if (lists.length === 0) {
    throw new Refusal(
      'unreadableFile',
      'Başlık satırı bulunamadı. Dosya .xlsx ya da .csv olmalı ve listenin üstünde “Ürün adı” ile “Fiyat” başlıkları bulunmalı.',
    );
  }

  const file: MenuFile = {
    items: [],
    problems: [],
    skippedRows: [],
    ignoredColumns: [],
    ignoredSheets: tables.flatMap(({ table, header }) => (!header && table.rows.length > 0 ? (table.name ?? []) : [])),
  };
  for (const { table, header } of lists) {
    table.rows.forEach(itemCounter(header));
    // A workbook with several lists keeps a category on each sheet, unless its rows say otherwise.
    const sheet = lists.length > 1 ? table.name : null;
    for (const line of readLayout(table, header, sheet)) {
      const place = { sheet, row: line.row };
      if (line.kind === 'note') file.skippedRows.push({ ...place, message: line.text.slice(0, LIMITS.nameLength) });
      else if (line.kind === 'problem') file.problems.push({ ...place, message: line.message });
      else {
        const item = readItemRow(line.cellOf);
        if (Array.isArray(item)) file.problems.push({ ...place, message: item.join(' ') });
        else file.items.push({ ...place, ...item });
      }
      if (file.items.length + file.problems.length > LIMITS.menuFileItems) throw tooManyItems();
    }

    const used = [...header.columns.values()].flat();
    const unused = (table.rows[header.rowIndex] ?? []).filter((_, column) => !used.includes(column)).map(cellText);
    file.ignoredColumns = [...new Set([...file.ignoredColumns, ...unused.filter(Boolean)])];
  }
  if (file.items.length + file.problems.length === 0) {
    throw new Refusal('unreadableFile', 'Dosyada başlık satırının altında hiç ürün yok.');
  }
  return file;
}
