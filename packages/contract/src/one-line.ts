/** Line breaks, and what PostgreSQL cannot store. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\p{Zl}\p{Zp}]+/gu;
/** These would reverse the text around them on a screen. */
const DIRECTION_CONTROLS = /\p{Bidi_Control}/gu;
/** Normalising takes quadratic time in a run of accents, and no language piles up this many. */
const PILE_OF_ACCENTS = /(\p{M}{8})\p{M}+/gu;

/** Typed or imported text as it is stored: one trimmed line, with each letter composed. */
export function oneLine(typed: string): string {
  return typed
    .replace(UNPRINTABLE, ' ')
    .replace(DIRECTION_CONTROLS, '')
    .replace(PILE_OF_ACCENTS, '$1')
    .normalize('NFC')
    .trim();
}
