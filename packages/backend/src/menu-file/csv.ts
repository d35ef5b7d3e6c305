import { Refusal } from '@garson/domain';
import chardet from 'chardet';
import { CsvError, parse } from 'csv-parse/sync';
import { findHeader, HEADER_SEARCH_ROWS } from './columns';
import { MAX_ROWS, type Table } from './table';

const DELIMITERS = [';', ',', '\t', '|'];

/** chardet takes a short Turkish file for Latin-1, but Turkish Excel has only the one legacy code page. */
function decode(bytes: Uint8Array): string {
  const encoding = chardet.detect(bytes) ?? '';
  // It also takes binary files for UTF-32, which TextDecoder does not have.
  return new TextDecoder(/^UTF-(8|16)/.test(encoding) ? encoding : 'windows-1254').decode(bytes);
}

function split(text: string, delimiter: string, rowLimit: number): string[][] {
  return parse(text, {
    delimiter,
    to: rowLimit,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: delimiter !== '\t',
    relax_column_count: true,
    relax_quotes: true,
  });
}

/** Counting separators would be fooled by a title or by decimal commas; the right one is the one that yields a header. */
export function readCsv(bytes: Uint8Array): Table[] {
  const text = decode(bytes);
  const top = text.split(/\r\n|\n|\r/, HEADER_SEARCH_ROWS).join('\n');
  const delimiter = DELIMITERS.find((candidate) => findHeader(split(top.replaceAll('"', ''), candidate, -1)));
  if (delimiter === undefined) return [];
  try {
    return [{ name: null, rows: split(text, delimiter, MAX_ROWS + 1) }];
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal(
      'unreadableFile',
      `Dosya okunamadı: ${Number(error.records) + 1}. satırda açılan tırnak işareti (") kapanmıyor.`,
    );
  }
}
