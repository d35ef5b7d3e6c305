import { againstDue, type Kurus, least, type PaymentMethod } from '@garson/domain';
import type { ReactElement } from 'react';
import { paymentText as text } from '../../text/payment';
import { Figure } from '../../till/Figure';

interface Props {
  method: PaymentMethod;
  tendered: Kurus;
  /** What this guest owes: the balance, or their parts of it. */
  due: Kurus;
  remaining: Kurus;
}

/** What the typed amount would leave: change to give, or a balance still to pay. */
export function TenderOutcome({ method, tendered, due, remaining }: Props): ReactElement | null {
  const { change } = againstDue(tendered, due);
  if (method === 'cash' && change > 0) return <Figure rank="due" tone="ready" label={text.change} value={change} />;
  const { short } = againstDue(method === 'cash' ? least(tendered, due) : tendered, remaining);
  return short > 0 ? <Figure tone="pencil" label={text.leftAfter} value={short} /> : null;
}
