import { foldText } from '@garson/domain';
import { type Cell, cellText } from './table';

interface Column {
  /** The heading that our own export and template use. */
  title: string;
  /** Folded headings that can mean nothing else. */
  names: string[];
  /** Folded headings that count only when no column has one of `names`. */
  looseNames?: string[];
}

const COLUMNS = {
  category: {
    title: 'Kategori',
    names: ['kategori', 'kategorisi', 'kategoriler', 'katagori', 'category', 'categories'],
    looseNames: [
      'grup',
      'grubu',
      'bolum',
      'bolumu',
      'tur',
      'turu',
      'ana kategori',
      'ana grup',
      'group',
      'section',
      'type',
    ],
  },
  name: {
    title: 'Ürün adı',
    names: ['ad', 'adi', 'isim', 'ismi', 'name', 'stok adi', 'malzeme adi'],
    looseNames: [
      'urun',
      'urunler',
      'yemek',
      'yemekler',
      'menu',
      'baslik',
      'cinsi',
      'item',
      'items',
      'product',
      'dish',
      'title',
    ],
  },
  price: {
    title: 'Fiyat (TL)',
    names: ['fiyat', 'fiyati', 'fiyatlar', 'fiyatlari', 'price', 'prices'],
    looseNames: ['tutar', 'tutari', 'ucret', 'ucreti', 'bedel', 'tl', 'amount'],
  },
  vatRate: {
    title: 'KDV (%)',
    names: ['kdv', 'kdv orani', 'vergi', 'vergi orani', 'vat', 'vat rate', 'tax', 'tax rate'],
  },
  station: {
    title: 'İstasyon',
    names: ['istasyon', 'istasyonu', 'mutfak istasyonu', 'hazirlik yeri', 'station', 'kitchen station'],
    looseNames: ['mutfak', 'kitchen'],
  },
  description: {
    title: 'Açıklama',
    names: ['aciklama', 'aciklamasi', 'description'],
    looseNames: ['detay', 'details', 'desc'],
  },
  ingredients: { title: 'İçindekiler', names: ['icindekiler', 'malzemeler', 'icerik', 'icerigi', 'ingredients'] },
  allergens: { title: 'Alerjenler', names: ['alerjen', 'alerjenler', 'alerjen bilgisi', 'allergen', 'allergens'] },
  calories: { title: 'Kalori (kcal)', names: ['kalori', 'kalorisi', 'enerji', 'kcal', 'calorie', 'calories'] },
  alcohol: { title: 'Alkol', names: ['alkol', 'alkollu', 'alkol icerir', 'alcohol', 'alcoholic'] },
  pork: { title: 'Domuz', names: ['domuz', 'domuz eti', 'domuz icerir', 'pork'] },
} satisfies Record<string, Column>;

export type Field = keyof typeof COLUMNS;

const isField = (key: string): key is Field => key in COLUMNS;
export const FIELDS = Object.keys(COLUMNS).filter(isField);

export function columnTitle(field: Field): string {
  return COLUMNS[field].title;
}

/**
 * Words that qualify a heading without changing its meaning. "Alış", "eski", "hariç" and foreign currencies are
 * absent on purpose: such a column is not the selling price.
 */
const FILLER =
  /\b(kdv dahil|kdv li|kdvli|(incl|including) (vat|tax)|urun|urunun|yemek|menu|item|product|dish|birim|unit|satis|sales?|selling|liste|guncel|yeni|new|tl|try|tr|kcal|20\d\d)\b/g;

function wordsOf(cell: Cell): string {
  const spaced = cellText(cell)
    .replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')
    .replace('₺', ' tl ');
  return foldText(spaced)
    .replace(/[^a-z0-9$€£]+/g, ' ')
    .trim();
}

/** Blind to spaces, so that "Ürün Adı", "urun_adi" and "URUNADI" are one heading. */
function headingForms(cell: Cell): string[] {
  const words = wordsOf(cell);
  const bare = words.replace(FILLER, '');
  const joined = words.replace(/^(urun|item|product|birim|unit|satis)/, '');
  return [words, bare, joined].map((form) => form.replaceAll(' ', ''));
}

function findColumns(headings: string[][], names: string[] = []): number[] {
  const wanted = names.map((name) => name.replaceAll(' ', ''));
  return headings.flatMap((forms, index) => (forms.some((form) => wanted.includes(form)) ? [index] : []));
}

export interface Header {
  rowIndex: number;
  /** Every column that claims a field. More than one is the file's mistake, which the reader reports. */
  columns: Map<Field, number[]>;
}

export const HEADER_SEARCH_ROWS = 30;
const HEADER_SEARCH_COLUMNS = 100;

/** The first row that names both an item column and a price column. */
export function findHeader(rows: Cell[][]): Header | null {
  for (const [rowIndex, row] of rows.slice(0, HEADER_SEARCH_ROWS).entries()) {
    const headings = row.slice(0, HEADER_SEARCH_COLUMNS).map(headingForms);
    const columns = new Map<Field, number[]>();
    for (const field of FIELDS) {
      const column: Column = COLUMNS[field];
      const exact = findColumns(headings, column.names);
      const found = exact.length > 0 ? exact : findColumns(headings, column.looseNames);
      if (found.length > 0) columns.set(field, found);
    }
    if (columns.has('name') && columns.has('price')) return { rowIndex, columns };
  }
  return null;
}
