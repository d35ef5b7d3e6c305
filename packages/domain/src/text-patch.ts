/** Keeps this many UTF-16 units at each end of a text, and puts `text` between them. */
export interface TextPatch {
  keepStart: number;
  keepEnd: number;
  text: string;
}

/** By halving, since comparing whole stretches is far quicker than comparing letter by letter. */
function agreedLength(most: number, agree: (from: number, to: number) => boolean): number {
  let [known, possible] = [0, most];
  while (known < possible) {
    const middle = Math.ceil((known + possible) / 2);
    if (agree(known, middle)) known = middle;
    else possible = middle - 1;
  }
  return known;
}

export function patchBetween(before: string, after: string): TextPatch {
  const shorter = Math.min(before.length, after.length);
  const fromEnd = (text: string, from: number, to: number): string => text.slice(text.length - to, text.length - from);
  const keepStart = agreedLength(shorter, (from, to) => before.slice(from, to) === after.slice(from, to));
  const keepEnd = agreedLength(
    shorter - keepStart,
    (from, to) => fromEnd(before, from, to) === fromEnd(after, from, to),
  );
  return { keepStart, keepEnd, text: after.slice(keepStart, after.length - keepEnd) };
}

export function patched(before: string, { keepStart, keepEnd, text }: TextPatch): string {
  return before.slice(0, keepStart) + text + before.slice(before.length - keepEnd);
}
