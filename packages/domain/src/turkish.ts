// Hermes lacks locale-aware casing and collation, so Turkish is spelled out here.

const ALPHABET = 'aâbcçdefgğhıiîjklmnoöpqrsştuûüvwxyz';

export function toUpper(text: string): string {
  return text.replace(/i/g, 'İ').toUpperCase();
}

function toLower(text: string): string {
  return text.normalize('NFC').replace(/İ/g, 'i').replace(/I/g, 'ı').toLowerCase();
}

/** Drops case, accents and extra spaces, so that `cig kofte` equals `Çiğ  Köfte`. */
export function foldText(text: string): string {
  return toLower(text)
    .replace(/ı/g, 'i')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A test for folded text: it must hold every word of the search, in any order. */
export function searchFor(search: string): (folded: string) => boolean {
  const words = foldText(search).split(' ');
  return (folded) => words.every((word) => folded.includes(word));
}

/** The form in which usernames and business codes are compared: no case, dot on i, or outer spaces. */
export function loginKey(text: string): string {
  return toLower(text.trim()).replace(/i\u0307|ı/g, 'i');
}

function compareTokens(a: string, b: string): number {
  if (/^\d/.test(a) && /^\d/.test(b)) return Number(a) - Number(b);
  const rank = (token: string): number =>
    ALPHABET.includes(token) ? 0x10000 + ALPHABET.indexOf(token) : token.charCodeAt(0);
  return rank(a) - rank(b);
}

/** Turkish alphabetical order, with numbers by value: Masa 2 comes before Masa 10. */
export function compareText(a: string, b: string): number {
  const left = toLower(a).match(/\d+|[^\d]/g) ?? [];
  const right = toLower(b).match(/\d+|[^\d]/g) ?? [];
  for (const [index, token] of left.entries()) {
    const other = right[index];
    const order = other === undefined ? 1 : compareTokens(token, other);
    if (order !== 0) return order;
  }
  return left.length - right.length;
}
