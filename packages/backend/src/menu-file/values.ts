import {
  ALLERGEN_NAMES,
  ALLERGENS,
  type Allergen,
  foldText,
  formatAmount,
  type Kurus,
  kurus,
  LIMITS,
  parseAmount,
} from '@garson/domain';
import { type Cell, cellText } from './table';

/** One cell could not be read. The message names the value and the fix. */
export class BadValue extends Error {}

/** What an export writes for "no station" and "no allergens". An empty cell means "not entered" instead. */
export const NONE = 'Yok';
const NONE_WORDS = ['yok', 'none', 'icermez'];
const YES_WORDS = ['evet', 'e', 'var', 'icerir', 'x', '1', 'yes', 'y', 'true', 'dogru'];
const NO_WORDS = [...NONE_WORDS, 'hayir', 'h', '0', 'no', 'n', 'false', 'yanlis'];

const quoted = (cell: Cell): string => `“${cellText(cell).slice(0, 40)}”`;

/** An answer as it is compared. People end even one word with a full stop. */
const wordOf = (cell: Cell): string => foldText(cellText(cell).replace(/\.$/, ''));

export function readText(cell: Cell, maxLength: number): string {
  const text = cellText(cell);
  if (text.length > maxLength) throw new BadValue(`En çok ${maxLength} karakter olabilir; burada ${text.length} var.`);
  if (text.includes('\ufffd')) throw new BadValue(`${quoted(cell)} bozuk harf içeriyor. Yeniden yazın.`);
  return text;
}

/** The same figure as English-language Excel groups it: `1,234.50`. With its decimals, it can mean nothing else. */
const ENGLISH_GROUPING = /(?<![\d.,])\d{1,3}(?:,\d{3})+\.\d{1,2}(?![\d.,])/;

function readPriceText(cell: Cell): number {
  const text = cellText(cell)
    .replace(ENGLISH_GROUPING, (figure) => figure.replaceAll(',', ''))
    .replace(/(?<=^\D*\d{1,3}) (?=\d{3}(?!\d))/, '.')
    .replace(/[.,]-/, '');
  const parsed = parseAmount(text);
  if (!parsed.ok) throw new BadValue(parsed.message);
  return parsed.amount;
}

function readPriceNumber(lira: number): number {
  if (lira < 0) throw new BadValue('Tutar eksi olamaz.');
  const amount = Math.round(lira * 100);
  // English-language Excel stores a typed 1.250 as one and a quarter, so a third decimal is never rounded away.
  if (Math.abs(lira * 100 - amount) > 1e-4) {
    throw new BadValue(`${String(lira).replace('.', ',')} kuruştan küçük basamak içeriyor. İki basamağa yuvarlayın.`);
  }
  return amount;
}

export function readPrice(cell: Cell): Kurus {
  if (cell instanceof Date) throw new BadValue('Excel bu hücreyi tarihe çevirmiş. Fiyatı virgülle yazın: 12,50');
  const amount = typeof cell === 'number' ? readPriceNumber(cell) : readPriceText(cell);
  if (amount > LIMITS.price) throw new BadValue(`En çok ${formatAmount(kurus(LIMITS.price))} olabilir.`);
  return kurus(amount);
}

function numberIn(text: string): number {
  return /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : Number.NaN;
}

export function readVatRate(cell: Cell): number {
  const figure = numberIn(cellText(cell).replace(/\s*%\s*/, ''));
  // Excel stores a cell shown as %10 as 0,1.
  const rate = figure < 1 ? Math.round(figure * 1e6) / 1e4 : figure;
  if (!Number.isInteger(rate) || rate > 100) throw new BadValue(`${quoted(cell)} bir oran değil. Şöyle yazın: 10`);
  return rate;
}

export function readCalories(cell: Cell, max: number): number {
  const text = cellText(cell).replace(/\s*(kcal|kkal|kalori|cal)$/i, '');
  const calories = numberIn(typeof cell === 'number' ? text : text.replace(/(?<=^\d{1,2})[., ](?=\d{3}\b)/, ''));
  if (!(calories <= max)) throw new BadValue(`${quoted(cell)} okunamadı. 0 ile ${max} arasında bir sayı yazın.`);
  return Math.round(calories);
}

export function readYesNo(cell: Cell): boolean {
  const word = wordOf(cell);
  if (YES_WORDS.includes(word)) return true;
  if (NO_WORDS.includes(word)) return false;
  throw new BadValue(`${quoted(cell)} anlaşılamadı. Evet ya da Hayır yazın.`);
}

export function readStation(cell: Cell): string | null {
  const name = readText(cell, LIMITS.nameLength);
  return NONE_WORDS.includes(wordOf(name)) ? null : name;
}

const OTHER_ALLERGEN_WORDS: Partial<Record<Allergen, string[]>> = {
  gluten: ['bugday', 'wheat'],
  crustaceans: ['kabuklu deniz urunleri', 'karides'],
  eggs: ['egg'],
  peanuts: ['yerfistigi', 'peanut'],
  soy: ['soya fasulyesi'],
  milk: ['sut urunleri', 'laktoz', 'dairy'],
  nuts: ['sert kabuklu meyveler', 'kuruyemis', 'ceviz', 'findik', 'badem', 'antep fistigi', 'tree nuts'],
  sesame: ['tahin'],
  sulphites: ['sulfitler', 'kukurt dioksit', 'sulfites'],
  molluscs: ['midye', 'kalamar'],
};

const ALLERGEN_BY_WORD: ReadonlyMap<string, Allergen> = new Map(
  ALLERGENS.flatMap((allergen) =>
    [allergen, foldText(ALLERGEN_NAMES[allergen]), ...(OTHER_ALLERGEN_WORDS[allergen] ?? [])].map(
      (word) => [word, allergen] as const,
    ),
  ),
);

export function readAllergens(cell: Cell): Allergen[] {
  if (NONE_WORDS.includes(wordOf(cell))) return [];
  const named = cellText(cell)
    .split(/[,;/|]| (?:ve|and) /i)
    .filter((word) => word.trim() !== '')
    .map((word) => {
      const allergen = ALLERGEN_BY_WORD.get(wordOf(word).replace(/ icerir$/, ''));
      if (allergen) return allergen;
      throw new BadValue(`${quoted(word)} tanınmadı. Şunlardan yazın: ${Object.values(ALLERGEN_NAMES).join(', ')}.`);
    });
  return ALLERGENS.filter((allergen) => named.includes(allergen));
}
