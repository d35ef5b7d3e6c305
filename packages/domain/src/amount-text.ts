import { LIMITS } from './limits';
import { type Kurus, kurus } from './money';

/** `1.234,50`, with no currency sign. */
export function formatNumber(amount: Kurus): string {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  const lira = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, '.');
  return `${amount < 0 ? '-' : ''}${lira},${digits.slice(-2)}`;
}

/** `₺1.234,50`, or `−₺10,00`. */
export function formatAmount(amount: Kurus): string {
  return `${amount < 0 ? '−' : ''}₺${formatNumber(kurus(Math.abs(amount)))}`;
}

export type ParsedAmount = { ok: true; amount: Kurus } | { ok: false; message: string };

const DECORATED = /^([-−+]?)\s*(?:₺|TL|TRY)?\s*([-−+]?)([\d.,]+)\s*(?:₺|TL\.?|TRY)?$/i;
const GROUPED = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{1,2}))?$/;
const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;

/** Reads an amount as people in Turkey type it. A plus or minus sign is taken only where `signed` says so. */
export function parseAmount(text: string, { signed = false }: { signed?: boolean } = {}): ParsedAmount {
  const typed = text.trim();
  if (typed === '') return { ok: false, message: 'Bir tutar girin.' };

  const [, signBefore = '', signAfter = '', figure = ''] = DECORATED.exec(typed) ?? [];
  const sign = signBefore + signAfter;
  const isSignRead = sign.length < 2 && (signed || sign !== '+');
  const match = /\d/.test(figure) && isSignRead ? (GROUPED.exec(figure) ?? PLAIN.exec(figure)) : null;
  if (!match) {
    const hint = /^\d+,\d{3}$/.test(figure) ? 'Binleri noktayla, kuruşu virgülle ayırın' : 'Şöyle yazın';
    return { ok: false, message: `“${typed.slice(0, 24)}” tutar olarak okunamadı. ${hint}: 1.234,50` };
  }
  if (sign && !signed) return { ok: false, message: 'Tutar eksi olamaz.' };

  const [, lira = '', cents = ''] = match;
  const amount = Number(lira.replace(/\./g, '') + cents.padEnd(2, '0'));
  if (amount > LIMITS.amount) {
    return { ok: false, message: `Tutar en çok ${formatAmount(kurus(LIMITS.amount))} olabilir.` };
  }
  return { ok: true, amount: kurus(sign && sign !== '+' ? -amount : amount) };
}
