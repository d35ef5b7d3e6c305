import type { Bill, BillLine } from '@garson/contract';
import { lineTotal, Refusal } from '@garson/domain';
import type { BranchWriting } from '../core/context';
import { found } from '../core/not-found';

export type Units = readonly { lineId: string; qty: number }[];

/** The lines that some units are of, each with the quantity asked for. */
export function chooseUnits(lines: readonly BillLine[], units: Units): BillLine[] {
  return units.map(({ lineId, qty }) => {
    const line = found(
      lines.find(({ id }) => id === lineId),
      'Seçilen ürün bu adisyonda',
    );
    if (line.voidKind) throw new Refusal('lineVoided', `${line.name} zaten iptal edilmiş.`);
    if (qty > line.qty) throw new Refusal('tooFewUnits', `Adisyonda yalnızca ${line.qty} adet ${line.name} var.`);
    return { ...line, qty, total: lineTotal({ ...line, qty }) };
  });
}

export function isWholeBill(bill: Bill, chosen: readonly BillLine[]): boolean {
  return bill.lines.every((line) => line.voidKind || chosen.some(({ id, qty }) => id === line.id && qty === line.qty));
}

/** Gives chosen units lines of their own, where they are only part of one, and returns those lines. */
export async function separateUnits(
  context: BranchWriting,
  bill: Bill,
  chosen: readonly BillLine[],
): Promise<BillLine[]> {
  const { db, branch } = context;
  const separated: BillLine[] = [];
  for (const line of chosen) {
    const { orderLineId, qty, complimentary } = line;
    if (bill.lines.some((whole) => whole.id === line.id && whole.qty === qty)) {
      separated.push(line);
      continue;
    }
    const id = context.newId();
    await db
      .updateTable('billLines')
      .set((eb) => ({ qty: eb('qty', '-', qty) }))
      .where('id', '=', line.id)
      .execute();
    await db
      .insertInto('billLines')
      .values({ id, branchId: branch.id, billId: bill.id, orderLineId, qty, complimentary })
      .execute();
    separated.push({ ...line, id });
  }
  return separated;
}

/** "2 × Pilav, 1 × Ayran" */
export function describeUnits(lines: readonly BillLine[]): string {
  return lines.map(({ qty, name }) => `${qty} × ${name}`).join(', ');
}
