import type { QueuedOrder } from '@garson/client';
import { can } from '@garson/domain';
import type { Session } from '../session/sessionSlice';
import type { OrderDetails } from './queueSlice';

type Order = QueuedOrder & Pick<OrderDetails, 'claimId'>;

/** Taken under a PIN that was wrong, or that the server never got to check, so its author may not have taken it. */
export function isUnproven({ provenClaimIds = [] }: Session, { claimId }: Order): boolean {
  return claimId !== undefined && !provenClaimIds.includes(claimId);
}

/** Orders go on being sent through a change of user by PIN. After a forced sign-out they wait for their author or a manager. */
export function sendsByItself(session: Session, order: Order): boolean {
  const { crew, profile } = session;
  return (crew.includes(order.author.id) && !isUnproven(session, order)) || order.releasedBy === profile.user.id;
}

/** It will not reach the kitchen unless somebody steps in. */
export function isStranded(session: Session, order: Order): boolean {
  if (order.claimId !== undefined && order.claimId === session.claimId) return false;
  return order.state === 'blocked' || (order.state !== 'refused' && !sendsByItself(session, order));
}

/** A manager decides about any stranded order, and the person named on it about an unproven one. */
function mayDecide(session: Session, order: Order): boolean {
  const { user } = session.profile;
  const vouches = order.author.id === user.id && order.state !== 'blocked' && isUnproven(session, order);
  return can(user.role, 'manage') || vouches;
}

export function mayRelease(session: Session, order: Order): boolean {
  if (session.claimId !== undefined) return false;
  const inBranch = session.profile.branches.some(({ id }) => id === order.branchId);
  return inBranch && isStranded(session, order) && mayDecide(session, order);
}

/** Only an order that was refused, or never sent, is known not to exist. Dropping any other takes a manager. */
export function mayDiscard(session: Session, order: Order): boolean {
  if (session.claimId !== undefined) return false;
  if (order.state === 'refused') return mayDecide(session, order) || sendsByItself(session, order);
  return isStranded(session, order) && mayDecide(session, order);
}
