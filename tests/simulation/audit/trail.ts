import type { Books } from './books';
import { type Ledger, mustHaveHappened } from './ledger';

/** Commands that leave no row of their own are counted by their entries in the audit trail. */
export function checkTrail({ audit }: Books, ledger: Ledger): void {
  const withReasons = ledger.of(
    'bills.discount',
    'bills.void',
    'bills.writeOff',
    'bills.reopen',
    'payments.reverse',
    'payments.refund',
    'shifts.moveCash',
  );
  for (const entry of withReasons) {
    mustHaveHappened(audit.filter(({ reason }) => reason === entry.input.reason).length, [entry], entry.name);
  }

  const byAction = {
    billSplit: ledger.of('bills.split').filter(({ input }) => input.lines),
    billMerged: ledger.of('bills.merge'),
    tableMoved: ledger.of('tables.move'),
    tablesJoined: ledger.of('tables.join'),
    linesMoved: ledger.of('tables.moveLines'),
  };
  for (const [action, entries] of Object.entries(byAction)) {
    mustHaveHappened(audit.filter((entry) => entry.action === action).length, entries, action);
  }
}
