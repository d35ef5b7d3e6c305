import type { QueuedOrder } from '@garson/client';
import { can } from '@garson/domain';
import type { Session } from '../session/sessionSlice';

/** Orders go on being sent through a change of user by PIN. After a forced sign-out they wait for their author or a manager. */
export function sendsByItself({ crew, profile }: Session, order: QueuedOrder): boolean {
  return crew.includes(order.author.id) || order.releasedBy === profile.user.id;
}

/** It will not reach the kitchen unless a manager steps in. */
export function isStranded(session: Session, order: QueuedOrder): boolean {
  return order.state === 'blocked' || (order.state !== 'refused' && !sendsByItself(session, order));
}

export function mayRelease(session: Session, order: QueuedOrder): boolean {
  const { user, branches } = session.profile;
  return can(user.role, 'manage') && isStranded(session, order) && branches.some(({ id }) => id === order.branchId);
}

/** Only a refused order is known not to exist. Dropping any other takes a manager, who can check the table first. */
export function mayDiscard(session: Session, order: QueuedOrder): boolean {
  const manages = can(session.profile.user.role, 'manage');
  if (order.state === 'refused') return manages || sendsByItself(session, order);
  return manages && isStranded(session, order);
}
