import type { Operation } from '@garson/contract';
import { can, Refusal, ROLE_NAMES } from '@garson/domain';
import { prepared } from '../db/prepared';
import type { Db } from '../db/schema';
import type { Agent, Business, Credentials, Guest, Staff, User } from './context';
import { hashToken } from './secrets';

export interface Caller {
  business: Business;
  /** The branches that the caller may act in. */
  branchIds: string[];
  /** What the handler is told of them. */
  identity: Staff | Guest | Agent;
}

export const BUSINESS_COLUMNS = [
  'businesses.id as businessId',
  'businesses.code',
  'businesses.name as businessName',
  'businesses.timezone',
] as const;

export function businessOf(row: {
  businessId: string;
  code: string;
  businessName: string;
  timezone: string;
}): Business {
  return { id: row.businessId, code: row.code, name: row.businessName, timezone: row.timezone };
}

function signedOut(): Refusal {
  return new Refusal('signedOut', 'Devam etmek için yeniden giriş yapın.');
}

export function inactiveUser(): Refusal {
  return new Refusal('inactiveUser', 'Hesabınız etkin değil. Yöneticinizle görüşün.');
}

const selectSession = prepared((db, { tokenHash }: { tokenHash: string }) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .innerJoin('businesses', 'businesses.id', 'users.businessId')
    .innerJoin('userBranches', 'userBranches.userId', 'users.id')
    .select(['sessions.id as sessionId', 'deviceId', 'deviceName', 'lastSeenAt', 'endedAt', 'userBranches.branchId'])
    .select(['users.id', 'users.name', 'username', 'role', 'active', 'discountLimitPct', ...BUSINESS_COLUMNS])
    .where('tokenHash', '=', tokenHash),
);

export async function identifyStaff(db: Db, token: string | undefined): Promise<Caller & { identity: Staff }> {
  const rows = await selectSession(db, { tokenHash: hashToken(token ?? '') });
  const [row] = rows;
  if (row && !row.active) throw inactiveUser();
  if (!row || row.endedAt !== null) throw signedOut();

  const { id, name, username, role, discountLimitPct, deviceId, deviceName, lastSeenAt } = row;
  const branchIds = rows.map(({ branchId }) => branchId).sort();
  return {
    business: businessOf(row),
    branchIds,
    identity: {
      user: { id, name, username, role, discountLimitPct, branchIds },
      session: { id: row.sessionId, deviceId, deviceName, lastSeenAt },
    },
  };
}

async function identifyGuest(db: Db, tableToken: unknown): Promise<Caller> {
  const row = await db
    .selectFrom('tables')
    .innerJoin('branches', 'branches.id', 'tables.branchId')
    .innerJoin('businesses', 'businesses.id', 'branches.businessId')
    .select(['tables.id', 'label', 'branchId', ...BUSINESS_COLUMNS])
    .where('token', '=', typeof tableToken === 'string' && /^[\w-]+$/.test(tableToken) ? tableToken : '')
    .where('tables.archivedAt', 'is', null)
    .where('branches.archivedAt', 'is', null)
    .executeTakeFirst();
  if (!row) throw new Refusal('notFound', 'Bu QR kod artık geçerli değil. Lütfen garsonunuza haber verin.');
  return {
    business: businessOf(row),
    branchIds: [row.branchId],
    identity: { table: { id: row.id, label: row.label } },
  };
}

async function identifyAgent(db: Db, token: string | undefined): Promise<Caller> {
  const row = await db
    .selectFrom('printAgents')
    .innerJoin('branches', 'branches.id', 'printAgents.branchId')
    .innerJoin('businesses', 'businesses.id', 'branches.businessId')
    .select(['printAgents.id', 'lastSeenAt', 'branchId', ...BUSINESS_COLUMNS])
    .where('tokenHash', '=', hashToken(token ?? ''))
    .executeTakeFirst();
  if (!row) throw new Refusal('signedOut', 'Yazdırma anahtarı geçerli değil.');
  const { id: agentId, lastSeenAt, branchId } = row;
  return { business: businessOf(row), branchIds: [branchId], identity: { agentId, lastSeenAt } };
}

export function fieldOf(input: unknown, field: string): unknown {
  return typeof input === 'object' && input !== null ? Reflect.get(input, field) : undefined;
}

/** Finds out who is calling, and refuses them unless the operation is open to their kind and role. */
export async function identify(db: Db, { access }: Operation, { token }: Credentials, input: unknown): Promise<Caller> {
  if (access === 'guest') return identifyGuest(db, fieldOf(input, 'tableToken'));
  if (access === 'agent') return identifyAgent(db, token);

  const caller = await identifyStaff(db, token);
  const { role } = caller.identity.user;
  if (access !== 'public' && !can(role, access)) {
    throw new Refusal('forbidden', `${ROLE_NAMES[role]} hesabıyla bu işlem yapılamaz.`);
  }
  return caller;
}

/** A user of this business, active or not, with their hashes. */
export async function findUser(
  db: Db,
  businessId: string,
  userId: string,
): Promise<{ user: User; active: boolean; passwordHash: string; pinHash: string | null } | undefined> {
  const rows = await db
    .selectFrom('users')
    .innerJoin('userBranches', 'userBranches.userId', 'users.id')
    .select(['id', 'name', 'username', 'role', 'discountLimitPct', 'active', 'passwordHash', 'pinHash', 'branchId'])
    .where('id', '=', userId)
    .where('businessId', '=', businessId)
    .orderBy('branchId')
    .execute();
  if (!rows[0]) return undefined;
  const { active, passwordHash, pinHash, branchId: _, ...user } = rows[0];
  return { user: { ...user, branchIds: rows.map(({ branchId }) => branchId) }, active, passwordHash, pinHash };
}
