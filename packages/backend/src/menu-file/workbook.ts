import { Refusal } from '@garson/domain';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { MAX_ROWS, type Table } from './table';

const MAX_UNPACKED_BYTES = 20 * 1024 * 1024;
const MAX_PARTS = 1000;
const MAX_CELLS = 2_000_000;
/** Deflate expands about a thousandfold at most, so one step cannot overshoot the limit by much. */
const STEP_BYTES = 4 * 1024;

const tooLarge = (): Refusal =>
  new Refusal(
    'tooLarge',
    'Bu Excel dosyasının içeriği bir menü için çok büyük. Yalnızca menüyü yeni bir dosyaya kopyalayıp yeniden deneyin.',
  );

/** Counts the bytes as they come out, since the sizes that an archive declares can be false. Pictures stay packed. */
function unpack(bytes: Uint8Array): Map<string, Buffer> {
  const parts = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const archive = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const chunks: Uint8Array[] = [];
    parts.set(file.name, chunks);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
      if (unpacked > MAX_UNPACKED_BYTES || parts.size > MAX_PARTS) throw tooLarge();
      chunks.push(chunk);
    };
    file.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
  }
  return new Map([...parts].map(([name, chunks]) => [name, Buffer.concat(chunks)]));
}

const ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["']/g;

/** The parser fills the whole rectangle in, so one stray value in a far corner would cost gigabytes. */
function cellsSpannedBy(xml: Buffer): number {
  let rows = 0;
  let columns = 0;
  for (const [, letters = '', row] of xml.toString('latin1').matchAll(ADDRESS)) {
    const column = [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
    rows = Math.max(rows, Number(row));
    columns = Math.max(columns, column);
  }
  if (rows > MAX_ROWS) throw tooLarge();
  return rows * columns;
}

/** Formatting whole rows or columns makes Excel save cells and rows that hold nothing. */
function withoutEmptyCells(xml: Buffer): Buffer {
  const text = xml.toString('latin1').replace(/<(?:c|row)\s[^<>]*\/>/g, '');
  return Buffer.from(text.replace(/<row\s[^<>]*><\/row>/g, ''), 'latin1');
}

export async function readWorkbook(bytes: Uint8Array): Promise<Table[]> {
  try {
    const parts = [...unpack(bytes)].map(([name, xml]) => [name, withoutEmptyCells(xml)] as const);
    if (parts.reduce((cells, [, xml]) => cells + cellsSpannedBy(xml), 0) > MAX_CELLS) throw tooLarge();
    // The parser gets only what was measured, not the original archive.
    const sheets = await readExcelFile(new Blob([zipSync(Object.fromEntries(parts), { level: 0 })]));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'unreadableFile',
      'Dosya açılamadı; bozuk olabilir. Excel’de “Farklı Kaydet” ile .xlsx ya da .csv olarak kaydedip yeniden deneyin.',
    );
  }
}
