import { formatDateTime, formatNumber, type Kurus, minus, ZERO } from '@garson/domain';
import type { Block } from './document';

export interface Letterhead {
  businessName: string;
  branchName: string;
  now: number;
  utcOffsetMinutes: number;
}

/** No Turkish code page has ₺. */
export function inLira(amount: Kurus): string {
  return `${formatNumber(amount)} TL`;
}

export function figure(text: string, amount: Kurus): Block {
  return { kind: 'row', text, amount: formatNumber(amount) };
}

export function deducted(text: string, amount: Kurus): Block {
  return figure(text, minus(ZERO, amount));
}

export function heading(title: string, { businessName, branchName }: Letterhead): Block[] {
  return [
    { kind: 'centered', text: businessName, size: 'tall', bold: true },
    { kind: 'centered', text: branchName },
    { kind: 'gap' },
    { kind: 'centered', text: title, bold: true },
    { kind: 'gap' },
  ];
}

/** Nothing, if it has no rows. */
export function section(title: string, rows: Block[]): Block[] {
  return rows.length === 0 ? [] : [{ kind: 'rule' }, { kind: 'text', text: title, bold: true }, ...rows];
}

/** We are no fiscal device, and every slip with money on it says so. */
export function footer({ now, utcOffsetMinutes }: Letterhead): Block[] {
  return [
    { kind: 'rule' },
    { kind: 'centered', text: 'MALİ DEĞERİ YOKTUR', bold: true },
    { kind: 'printedAt', text: formatDateTime(now, utcOffsetMinutes) },
  ];
}
