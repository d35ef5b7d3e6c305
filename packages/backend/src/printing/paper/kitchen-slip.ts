import { formatTime, groupBy, toUpper } from '@garson/domain';
import type { Block, PaperDocument } from './document';

interface SlipLine {
  name: string;
  qty: number;
  options: { name: string }[];
  note: string;
  course: number;
  held: boolean;
}

export interface KitchenSlip {
  stationName: string;
  tableLabel: string;
  takenBy: string | null;
  now: number;
  utcOffsetMinutes: number;
  /** In white on black at the top, where a slip is anything but a new order. */
  banner?: string;
  /** Under the table's name: why it was voided, where it came from, how late it is. */
  remark?: string | undefined;
  lines: SlipLine[];
}

function dish({ name, qty, options, note }: SlipLine): Block[] {
  const lead = `${qty} `;
  // The dish's letters are twice as wide as those beneath it.
  const indent = ' '.repeat(lead.length * 2);
  return [
    { kind: 'text', lead, text: name, size: 'large', bold: true },
    ...options.map((option): Block => ({ kind: 'text', lead: `${indent}+ `, text: option.name, size: 'tall' })),
    ...(note ? [{ kind: 'text', lead: `${indent}! `, text: note, size: 'tall', bold: true } as const] : []),
  ];
}

function course(lines: [SlipLine, ...SlipLine[]], isNamed: boolean): Block[] {
  const [{ course, held }] = lines;
  const name: Block = held
    ? { kind: 'banner', text: `${course}. SERVİS BEKLET` }
    : { kind: 'centered', text: `${course}. SERVİS`, bold: true };
  return [{ kind: 'rule' }, ...(isNamed ? [name] : []), ...lines.flatMap(dish)];
}

export function kitchenSlip(slip: KitchenSlip): PaperDocument {
  const { banner, remark, lines } = slip;
  const courses = groupBy(
    lines.toSorted((a, b) => a.course - b.course),
    (line) => `${line.course} ${line.held}`,
  );
  const hasCourses = lines.some((line) => line.course > 1 || line.held);
  const byline = [toUpper(slip.stationName), slip.takenBy].filter(Boolean).join(' - ');
  return [
    ...(banner ? [{ kind: 'banner', text: banner } as const, { kind: 'gap' } as const] : []),
    { kind: 'centered', text: toUpper(slip.tableLabel), size: 'large', bold: true },
    ...(remark ? [{ kind: 'centered', text: remark, size: 'tall' } as const] : []),
    { kind: 'row', text: byline, amount: formatTime(slip.now, slip.utcOffsetMinutes) },
    ...[...courses.values()].flatMap((same) => course(same, hasCourses)),
    { kind: 'rule' },
  ];
}
