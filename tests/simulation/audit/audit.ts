import { checkBills } from './bills';
import type { Ask, Books } from './books';
import { checkFloor, checkKitchen } from './floor';
import { checkGuestOrders, checkRequests } from './guests';
import type { Ledger } from './ledger';
import { checkOrders } from './orders';
import { checkPayments } from './payments';
import { checkReports } from './report';
import { checkShifts } from './shifts';
import { checkTrail } from './trail';

/** Holds the stored rows against what the devices asked and were told, and the server's figures against the rows. */
export async function audit(books: Books, ledger: Ledger, ask: Ask, branchId: string): Promise<void> {
  checkOrders(books, ledger);
  checkGuestOrders(books, ledger);
  checkRequests(books, ledger);
  checkPayments(books, ledger);
  checkTrail(books, ledger);
  ledger.checkAnswers();
  await checkBills(books, ledger, ask);
  await checkShifts(books, ledger, ask, branchId);
  await checkFloor(books, ask, branchId);
  await checkKitchen(books, ask, branchId);
  await checkReports(books, ledger, ask, branchId);
}
