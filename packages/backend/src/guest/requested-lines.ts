import type { RequestedLine } from '@garson/contract';
import { times } from '@garson/domain';
import type { SoldLine } from '../db/schema';

export function showRequested({ name, qty, options, note, unitPrice }: SoldLine): RequestedLine {
  return { name, qty, options, note, total: times(unitPrice, qty) };
}
