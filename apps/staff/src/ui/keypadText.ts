export const KEYPAD_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [',', '0', 'erase'],
] as const;

export type KeypadKey = (typeof KEYPAD_ROWS)[number][number];

const AMOUNT_SO_FAR = /^\d{1,8}(,\d{0,2})?$/;

/** The typed amount after one key. A key that could not lead to an amount changes nothing. */
export function pressKey(text: string, key: KeypadKey): string {
  if (key === 'erase') return text.slice(0, -1);
  const next = `0${text}${key}`.replace(/^0+(?=\d)/, '');
  return AMOUNT_SO_FAR.test(next) ? next : text;
}
