import type { PaperLine } from '@garson/contract';
import { printable } from './characters';
import type { Block, PaperDocument } from './document';

export interface PaperSettings {
  columns: number;
  /** The printer's number for CP857, or null if it has none. */
  codePage: number | null;
}

const PLAIN = { size: 'normal', bold: false, inverted: false } as const;

function wrap(text: string, width: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ').filter(Boolean)) {
    const last = lines.at(-1);
    if (last !== undefined && last.length + 1 + word.length <= width) {
      lines[lines.length - 1] = `${last} ${word}`;
      continue;
    }
    for (let start = 0; start < word.length; start += width) lines.push(word.slice(start, start + width));
  }
  return lines;
}

function hang(lead: string, text: string, width: number): string[] {
  const lines = wrap(text, Math.max(1, width - lead.length));
  return (lines.length > 0 ? lines : ['']).map((line, index) => (index === 0 ? lead : ' '.repeat(lead.length)) + line);
}

function center(text: string, width: number): string {
  return ' '.repeat(Math.floor((width - text.length) / 2)) + text;
}

/** An amount is never broken: where it would leave the text too little room, it gets a line of its own. */
function row(lead: string, text: string, amount: string, amountWidth: number, width: number): string[] {
  const textWidth = width - amountWidth - 1;
  if (textWidth - lead.length < 6) return [...hang(lead, text, width), amount.padStart(width)];
  return hang(lead, text, textWidth).map((line, index) =>
    index === 0 ? line.padEnd(width - amount.length) + amount : line,
  );
}

function layOutBlock(block: Block, { columns, codePage }: PaperSettings, amountWidth: number): PaperLine[] {
  const clean = (text = '') => printable(text, codePage !== null);
  const plain = (text: string) => ({ ...PLAIN, text });
  switch (block.kind) {
    case 'gap':
      return [plain('')];
    case 'rule':
      return [plain((block.double ? '=' : '-').repeat(columns))];
    case 'ruler':
      return [plain(`|${center(`${columns}`, columns - 2).padEnd(columns - 2)}|`.replaceAll(' ', '.'))];
    case 'letters':
      return [{ ...plain(`${`${block.codePage}`.padStart(3)}: ğĞşŞıİçÇöÖüÜ`), codePage: block.codePage }];
    case 'printedAt':
      return wrap(clean(block.text), columns).map((line) => plain(center(line, columns)));
    case 'banner': {
      const width = columns / 2;
      const lines = wrap(clean(block.text), width).map((line) => center(line, width).padEnd(width));
      return lines.map((text) => ({ text, size: 'large', bold: true, inverted: true }));
    }
    default: {
      const width = block.size === 'large' ? columns / 2 : columns;
      const styled = (text: string): PaperLine => ({
        text,
        size: block.size ?? 'normal',
        bold: block.bold ?? false,
        inverted: false,
      });
      const text = clean(block.text);
      if (block.kind === 'centered') return wrap(text, width).map((line) => styled(center(line, width)));
      if (block.kind === 'text') return hang(clean(block.lead), text, width).map(styled);
      const amount = clean(block.amount);
      // Items share one amount column; a total only has to leave room for its own figure.
      const room = block.lead === undefined ? amount.length : amountWidth;
      return row(clean(block.lead), text, amount, room, width).map(styled);
    }
  }
}

/** The encoder and the panel's preview both draw these lines, so they cannot disagree. */
export function layOut(document: PaperDocument, settings: PaperSettings): PaperLine[] {
  const amountWidth = document.reduce(
    (widest, block) =>
      block.kind === 'row' && block.lead !== undefined ? Math.max(widest, block.amount.length) : widest,
    0,
  );
  return document.flatMap((block) => layOutBlock(block, settings, amountWidth));
}
