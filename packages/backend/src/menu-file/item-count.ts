import { LIMITS, Refusal } from '@garson/domain';
import type { Header } from './columns';
import type { Cell } from './table';

export function tooManyItems(): Refusal {
  return new Refusal(
    'tooLarge',
    `Bir dosyada en çok ${LIMITS.menuFileItems} ürün olabilir. Dosyayı bölüp yeniden deneyin.`,
  );
}

/**
 * Takes rows as they are read, and refuses at the first item too many, before the slower work on each row begins.
 * It counts only rows that are plainly items, so it never refuses a file that the full reading would take.
 */
export function itemCounter({ columns }: Header): (cells: readonly Cell[]) => void {
  const [nameColumn = 0] = columns.get('name') ?? [];
  const [priceColumn = 0] = columns.get('price') ?? [];
  let count = 0;
  return (cells) => {
    const isPriced = /^\D{0,4}\d/.test(String(cells[priceColumn] ?? ''));
    const isItem = isPriced && cells[nameColumn] && !/toplam|total|sum/i.test(cells.join());
    if (isItem && ++count > LIMITS.menuFileItems) throw tooManyItems();
  };
}
