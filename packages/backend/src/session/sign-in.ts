import type { SignedIn } from '@garson/contract';
import { loginKey, MINUTE_MS, Refusal, signsInByPin } from '@garson/domain';
import { BUSINESS_COLUMNS, businessOf, findUser, inactiveUser } from '../core/callers';
import type { Business, Run } from '../core/context';
import type { Core } from '../core/core';
import { found } from '../core/not-found';
import { hashToken } from '../core/secrets';
import { type Allowance, guessesBetween, throttled } from '../core/throttle';
import type { Db } from '../db/schema';
import { loadProfile } from './profile';

export async function hasUsedDevice(db: Db, userId: string, deviceId: string): Promise<boolean> {
  const session = await db
    .selectFrom('sessions')
    .select('id')
    .where('deviceId', '=', deviceId)
    .where('userId', '=', userId)
    .limit(1)
    .executeTakeFirst();
  return session !== undefined;
}

function wrongCredentials(): Refusal {
  return new Refusal('wrongCredentials', 'Kullanıcı adı veya şifre hatalı');
}

function noPinForManagers(): Refusal {
  return new Refusal('forbidden', 'Müdürler ve işletme sahipleri PIN ile değil, şifreyle giriş yapar.');
}

/** The hashes that a user had when their secret was checked. `pinHash` is given if that secret was the PIN. */
interface Proof {
  id: string;
  passwordHash: string;
  pinHash?: string | null | undefined;
}

/** Issues a token, provided that the secret has not changed, nor the account closed, while it was being checked. */
async function startSession(
  core: Core,
  business: Business,
  { id: userId, passwordHash, pinHash }: Proof,
  device: { deviceId: string; deviceName: string },
): Promise<SignedIn> {
  return core.database.write(async (db) => {
    // An update, so that a change of password waits for this session and then ends it.
    const { numUpdatedRows } = await db
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .where('passwordHash', '=', passwordHash)
      .executeTakeFirstOrThrow();
    const account = await findUser(db, business.id, userId);
    const byPin = pinHash !== undefined;
    if (!account || !numUpdatedRows || (byPin && pinHash !== account.pinHash)) throw wrongCredentials();
    if (!account.active) throw inactiveUser();
    if (byPin && !signsInByPin(account.user.role)) throw noPinForManagers();

    const context = core.writing(db, business);
    const token = context.newToken();
    const { deviceId, deviceName } = device;
    await db
      .insertInto('sessions')
      .values({
        id: context.newId(),
        tokenHash: hashToken(token),
        userId,
        deviceId,
        deviceName,
        byPin,
        createdAt: context.now,
        lastSeenAt: context.now,
      })
      .execute();
    return { token, deviceId, ...(await loadProfile(context, account.user)) };
  });
}

/**
 * A device that the user has signed in on before has an allowance of its own, which strangers cannot spend,
 * even when a proxy or the guest Wi-Fi gives everyone one address.
 */
function signInAllowances(account: string[], knownDeviceId: string | undefined, address: string): Allowance[] {
  if (knownDeviceId) return [{ key: ['device', knownDeviceId, ...account], burst: 10, everyMs: MINUTE_MS }];
  return [
    { key: ['address', address], burst: 100, everyMs: 1000 },
    { key: ['account at address', address, ...account], burst: 10, everyMs: MINUTE_MS },
    { key: ['account', ...account], burst: 100, everyMs: MINUTE_MS / 4 },
  ];
}

export const signIn: Run<'session.signIn'> = async ({ core, credentials }, input) => {
  const { db } = core.database;
  const [code, usernameKey] = [loginKey(input.businessCode), loginKey(input.username)];
  const account = await db
    .selectFrom('users')
    .innerJoin('businesses', 'businesses.id', 'users.businessId')
    .select(['users.id', 'passwordHash', ...BUSINESS_COLUMNS])
    .where('code', '=', code)
    .where('usernameKey', '=', usernameKey)
    .executeTakeFirst();

  const known = account && input.deviceId && (await hasUsedDevice(db, account.id, input.deviceId));
  const allowances = signInAllowances(
    [code, usernameKey],
    known ? input.deviceId : undefined,
    credentials.address ?? '',
  );
  const check = (): Promise<boolean> =>
    throttled(core, allowances, () => core.secrets.matches(input.password, account?.passwordHash));
  const matches = await (known ? check() : core.secrets.forStranger(check));
  if (!account || !matches) throw wrongCredentials();

  return startSession(core, businessOf(account), account, {
    deviceId: input.deviceId ?? core.env.newToken(),
    deviceName: input.deviceName ?? 'Adsız cihaz',
  });
};

export const switchUser: Run<'session.switchUser'> = async (
  { core, db, business, branch, user, session },
  { userId, pin, password },
) => {
  const account = await findUser(db, business.id, userId);
  const next = found(account?.active && account.user.branchIds.includes(branch.id) ? account : undefined, 'Kullanıcı');

  const byPin = password === undefined;
  if (byPin && !signsInByPin(next.user.role)) throw noPinForManagers();
  const matches = await throttled(core, guessesBetween(user.id, userId, byPin ? 'pin' : 'password'), () =>
    core.secrets.matches(password ?? pin ?? '', byPin ? next.pinHash : next.passwordHash),
  );
  // Not a 401: whoever holds the device now stays signed in.
  if (!matches) throw new Refusal('wrongPin', byPin ? 'PIN hatalı.' : 'Şifre hatalı.');
  const proof = { id: userId, passwordHash: next.passwordHash, pinHash: byPin ? next.pinHash : undefined };
  return startSession(core, business, proof, session);
};
