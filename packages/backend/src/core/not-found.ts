import { Refusal } from '@garson/domain';

/** The value, or a refusal that names what is missing: `found(row, 'Masa')`. */
export function found<Value>(value: Value | null | undefined, what: string): Value {
  if (value === undefined || value === null) throw new Refusal('notFound', `${what} bulunamadı.`);
  return value;
}
