// The encoder maps symbols such as ← and ↔ to control bytes, so only letters known to be harmless get through.
const ASCII = /^[\x20-\x7e]$/;
const CP857_LETTERS = 'çÇğĞıİöÖşŞüÜâÂîÎûÛàÀáÁäÄèÈéÉêÊëËíÍïÏñÑóÓôÔúÚß½¼¾°£';
const INVISIBLE = /^[\p{Cf}\p{M}\p{Emoji_Modifier}]$/u;
const BLANK = /^[\p{Z}\p{Cc}]$/u;

const PLAIN_FORMS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    TL: '₺',
    EUR: '€',
    "'": '‘’‚′´',
    '"': '“”„″«»',
    '-': '‐‑‒–—―−•·',
    '/': '⁄',
    x: '×',
    i: 'ı',
    ss: 'ß',
  }).flatMap(([plain, forms]) => [...forms].map((form): [string, string] => [form, plain])),
);

function plainForm(character: string): string {
  if (ASCII.test(character)) return character;
  if (INVISIBLE.test(character)) return '';
  if (BLANK.test(character)) return ' ';
  const known = PLAIN_FORMS.get(character);
  if (known !== undefined) return known;
  const parts = character.normalize('NFKD');
  if (parts === character) return '?';
  // "1½" must not become "11/2".
  return (parts.includes('⁄') ? ' ' : '') + [...parts].map(plainForm).join('').replace(/\?+/g, '?');
}

/** Text that a printer can only print, one column to a character. Without a Turkish code page, ş becomes s. */
export function printable(text: string, hasTurkishLetters: boolean): string {
  return [...text.normalize('NFC')]
    .map((character) => (hasTurkishLetters && CP857_LETTERS.includes(character) ? character : plainForm(character)))
    .join('');
}
