interface Style {
  /** `tall` doubles the height; `large` doubles the width too, and so halves the columns. */
  size?: 'tall' | 'large';
  bold?: boolean;
}

/** A `lead`, such as a quantity, starts the first line, and the text hangs beside it. */
export type Block =
  | ({ kind: 'text'; text: string; lead?: string } & Style)
  | ({ kind: 'centered'; text: string } & Style)
  | ({ kind: 'row'; text: string; amount: string; lead?: string } & Style)
  | { kind: 'banner'; text: string }
  | { kind: 'rule'; double?: boolean }
  | { kind: 'gap' }
  | { kind: 'printedAt'; text: string }
  | { kind: 'ruler' }
  | { kind: 'letters'; codePage: number };

/** What a slip says, at no particular width, so that it still fits after its printer's settings change. */
export type PaperDocument = Block[];

/** Whether two slips say the same, whenever they were printed. */
export function saySame(first: PaperDocument, second: PaperDocument): boolean {
  const content = (document: PaperDocument) => JSON.stringify(document.filter(({ kind }) => kind !== 'printedAt'));
  return content(first) === content(second);
}

export function markedAsCopy(document: PaperDocument): PaperDocument {
  return [{ kind: 'banner', text: 'KOPYA' }, { kind: 'gap' }, ...document];
}
