import { type Kurus, parseAmount, Refusal } from '@garson/domain';
import { billText } from '../text/bill';

/** Nothing while the text is not an amount. */
export function typedAmount(text: string): Kurus | undefined {
  const parsed = parseAmount(text);
  return parsed.ok ? parsed.amount : undefined;
}

export function aboveZero(amount: Kurus): string | undefined {
  return amount > 0 ? undefined : billText.aboveZero;
}

/** What one of the server's own rules would answer, so that a form can say it beside the field. */
export function refusalBy(rule: () => unknown): string | undefined {
  try {
    rule();
    return undefined;
  } catch (error) {
    if (error instanceof Refusal) return error.message;
    throw error;
  }
}
