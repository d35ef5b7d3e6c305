import { z } from 'zod';

const style = {
  /** `tall` doubles the height; `large` doubles the width too, and so halves the columns. */
  size: z.enum(['tall', 'large']).optional(),
  bold: z.boolean().optional(),
};

const block = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), text: z.string(), lead: z.string().optional(), ...style }),
  z.object({ kind: z.literal('centered'), text: z.string(), ...style }),
  z.object({ kind: z.literal('banner'), text: z.string() }),
  z.object({ kind: z.literal('row'), text: z.string(), amount: z.string(), lead: z.string().optional(), ...style }),
  z.object({ kind: z.literal('rule'), double: z.boolean().optional() }),
  z.object({ kind: z.literal('gap') }),
  z.object({ kind: z.literal('printedAt'), text: z.string() }),
  z.object({ kind: z.literal('ruler') }),
  z.object({ kind: z.literal('letters'), codePage: z.number() }),
]);

/** A `lead`, such as a quantity, starts the first line, and the text hangs beside it. */
export type Block = z.infer<typeof block>;

/** What a slip says, at no particular width, so that it still fits after its printer's settings change. */
export type PaperDocument = Block[];

export function parseDocument(json: string): PaperDocument {
  return z.array(block).parse(JSON.parse(json));
}

/** Whether two slips say the same, whenever they were printed. */
export function saySame(first: PaperDocument, second: PaperDocument): boolean {
  const content = (document: PaperDocument) =>
    JSON.stringify(document.filter(({ kind }) => kind !== 'printedAt').map((each) => block.parse(each)));
  return content(first) === content(second);
}

export function markedAsCopy(document: PaperDocument): PaperDocument {
  return [{ kind: 'banner', text: 'KOPYA' }, { kind: 'gap' }, ...document];
}
