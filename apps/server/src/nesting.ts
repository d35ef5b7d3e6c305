import { LIMITS, Refusal } from '@garson/domain';

/** Refuses a value nested deeper than any operation's input, before anything recursive is let loose on it. */
export function assertShallow(value: unknown, depth = 1): void {
  if (typeof value !== 'object' || value === null) return;
  if (depth > LIMITS.nesting) throw new Refusal('invalidInput', 'Gönderilen veri çok fazla iç içe.');
  for (const inner of Object.values(value)) assertShallow(inner, depth + 1);
}
