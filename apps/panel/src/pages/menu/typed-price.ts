import { formatAmount, kurus, LIMITS, type ParsedAmount, parseAmount } from '@garson/domain';
import { menuText } from '../../text/menu';

/** An item's price or, if `signed`, what an option adds to it. */
export function parsePrice(typed: string, options?: { signed: boolean }): ParsedAmount {
  const parsed = parseAmount(typed, options);
  if (!parsed.ok || Math.abs(parsed.amount) <= LIMITS.price) return parsed;
  return { ok: false, message: menuText.item.priceTooHigh(formatAmount(kurus(LIMITS.price))) };
}
