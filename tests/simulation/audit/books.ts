import type { Api } from '@garson/contract';
import type { Db, Row } from '../../../packages/backend/src/db/schema';
import { type Figures, figuresOf } from './arithmetic';
import { mustHold } from './finding';

/** Asks the server afresh, as the owner. */
export type Ask = Api['call'];

type StoredLine = Row<'billLines'> & Pick<Row<'orderLines'>, 'unitPrice' | 'vatRate'>;

export type StoredBill = Row<'bills'> & { lines: StoredLine[]; payments: Row<'payments'>[]; figures: Figures };

const TABLES = [
  'tables',
  'visits',
  'orders',
  'orderLines',
  'tickets',
  'requests',
  'billLines',
  'payments',
  'shifts',
  'cashMovements',
  'audit',
] as const;

/** The stored rows, with each bill's figures worked out again from them. */
export type Books = { [Table in (typeof TABLES)[number]]: Row<Table>[] } & { bills: StoredBill[] };

export function byId<Value extends { id: string }>(rows: readonly Value[], id: string | null | undefined): Value {
  const row = rows.find((candidate) => candidate.id === id);
  mustHold(row, 'A row that is referred to exists', id);
  return row;
}

/** A bill or party, and each one that it has since been merged into. */
export function successorsOf(rows: readonly { id: string; mergedInto: string | null }[], id: string): string[] {
  const { mergedInto } = byId(rows, id);
  return [id, ...(mergedInto ? successorsOf(rows, mergedInto) : [])];
}

export async function readBooks(db: Db): Promise<Books> {
  const books = {} as Books;
  for (const table of TABLES) {
    Object.assign(books, { [table]: await db.selectFrom(table).selectAll().orderBy('id').execute() });
  }
  const bills = await db.selectFrom('bills').selectAll().orderBy('number').execute();
  books.bills = bills.map((bill) => {
    const lines = books.billLines
      .filter(({ billId }) => billId === bill.id)
      .map((line) => {
        const { unitPrice, vatRate } = byId(books.orderLines, line.orderLineId);
        return { ...line, unitPrice, vatRate };
      });
    const payments = books.payments.filter(({ billId }) => billId === bill.id);
    return { ...bill, lines, payments, figures: figuresOf({ ...bill, lines, payments }) };
  });
  return books;
}
