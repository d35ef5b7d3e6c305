import { Refusal } from '@garson/domain';
import chardet from 'chardet';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { findHeader, HEADER_SEARCH_ROWS, type Header } from './columns';
import { itemCounter, tooManyItems } from './item-count';
import { MAX_ROWS, type Table } from './table';

const DELIMITERS = [';', ',', '\t', '|'];
const LINE_BREAK = /\r\n|\n|\r/;
/** As much of a file as its encoding and its header are looked for in. Going through megabytes takes seconds. */
const SAMPLE_LENGTH = 16 * 1024;
const MAX_LINE_LENGTH = 64 * 1024;

/** What chardet gives UTF-8 when nothing speaks for it. */
const ASCII_CONFIDENCE = 10;

/** chardet ranks Latin-1 first for a file with few Turkish letters, but Turkish Excel has only one legacy code page. */
function decode(bytes: Uint8Array): string {
  // Up to the first byte beyond ASCII, all encodings agree.
  const start = Math.max(
    bytes.findIndex((byte) => byte > 0x7f),
    0,
  );
  const guesses = chardet.analyse(bytes.subarray(start, start + SAMPLE_LENGTH));
  const unicode = guesses.find(({ name, confidence }) => /^UTF-(8|16)/.test(name) && confidence > ASCII_CONFIDENCE);
  return new TextDecoder(unicode?.name ?? 'windows-1254').decode(bytes);
}

function split(text: string, delimiter: string, onRow?: (row: string[]) => void): string[][] {
  const options: Options = {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
    on_record(row) {
      onRow?.(row);
      return row;
    },
  };
  return parse(text, options);
}

/** Counting separators would be fooled by a title or by decimal commas; the right one is the one that yields a header. */
function findLayout(text: string): { delimiter: string; header: Header } | undefined {
  const top = text.slice(0, SAMPLE_LENGTH).split(LINE_BREAK, HEADER_SEARCH_ROWS).join('\n').replaceAll('"', '');
  for (const delimiter of DELIMITERS) {
    const header = findHeader(split(top, delimiter));
    if (header) return { delimiter, header };
  }
  return undefined;
}

/** Where a whole column was formatted, Excel follows the list with up to a million rows of bare separators. */
function withoutEmptyEnd(text: string, delimiter: string): string {
  let end = text.length;
  while (end > 0 && `${delimiter} \r\n`.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end) + text.slice(end).split(LINE_BREAK, 1).join('');
}

function assertListSized(text: string): void {
  const lines = text.split(LINE_BREAK, MAX_ROWS + 1);
  if (lines.length > MAX_ROWS) throw tooManyItems();
  const long = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (long >= 0) throw new Refusal('tooLarge', `Dosyanın ${long + 1}. satırı bir ürün için çok uzun.`);
}

export function readCsv(bytes: Uint8Array): Table[] {
  const whole = decode(bytes);
  const layout = findLayout(whole);
  if (!layout) return [];
  const text = withoutEmptyEnd(whole, layout.delimiter);
  assertListSized(text);
  try {
    return [{ name: null, rows: split(text, layout.delimiter, itemCounter(layout.header)) }];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal(
      'unreadableFile',
      `Dosya okunamadı: ${Number(error.records) + 1}. satırda açılan tırnak işareti (") kapanmıyor.`,
    );
  }
}
