import { createHmac } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { isRefusalCode, LIMITS, Refusal } from '@garson/domain';
import { prepared } from '../db/prepared';
import type { Db, Row } from '../db/schema';
import { checkApproval } from './approval';
import { anchorOf, assertWorksIn } from './branch-scope';
import { type Caller, fieldOf, identify } from './callers';
import type { User, Writing } from './context';
import type { Core } from './core';
import { lockBranch, lockBusiness } from './lock';
import { found } from './not-found';
import { type AnyRun, admit, type Request } from './request';
import { hashToken } from './secrets';

type Outcome = Pick<Row<'commands'>, 'refused' | 'outcome'>;

interface Command extends Request {
  clientId: string;
  inputHash: string;
  setup: boolean;
  approver: User | null;
  secret(): string;
}

/** Fields that are never stored, not even hashed: a fast hash of a PIN is as good as the PIN. */
const SECRET_FIELD = /^(approval|.*password|pin|.*Pin|.*Password)$/;

const selectOutcome = prepared((db, { clientId, businessId }: { clientId: string; businessId: string }) =>
  db
    .selectFrom('commands')
    .select(['inputHash', 'refused', 'outcome'])
    .where('clientId', '=', clientId)
    .where('businessId', '=', businessId),
);

const insertOutcome = prepared(
  (db, { businessId, clientId, inputHash, refused, outcome, createdAt }: Row<'commands'>) =>
    db
      .insertInto('commands')
      .values({ businessId, clientId, inputHash, refused, outcome, createdAt })
      // The lock does not cover a command that is using this clientId in another branch right now.
      .onConflict((on) => on.doNothing())
      .returning('clientId'),
);

/** Runs a command at most once for its `clientId`, and answers every copy of it alike. */
export async function runCommand(core: Core, request: Request): Promise<unknown> {
  const { name, operation, handler, input, credentials } = request;
  const clientId = String(fieldOf(input, 'clientId'));
  const { run, approver } = await prepare(core, request);
  // A revealed secret derives from the token, so a copy sent under another token would be handed a wrong one.
  const boundTo = typeof handler !== 'function' && handler.reveal ? credentials.token : '';
  const storable = JSON.stringify(input, (key, value) => (SECRET_FIELD.test(key) ? undefined : value));
  // Going through a whole menu takes a while, and so will writing it. Orders that came meanwhile go in between.
  if (storable.length > LIMITS.bodyBytes) await setTimeout(0);
  const command: Command = {
    ...request,
    clientId,
    inputHash: hashToken(name + storable + boundTo),
    setup: operation.setup ?? (!operation.branchFrom && operation.access !== 'guest' && operation.access !== 'agent'),
    approver,
    secret: () =>
      createHmac('sha256', credentials.token ?? '')
        .update(clientId)
        .digest('base64url'),
  };

  let refusal: Refusal | undefined;
  const { refused, outcome } = await transact(core, command, async (context) => {
    try {
      return { refused: false, outcome: JSON.stringify(await run(context, input)) };
    } catch (error) {
      if (error instanceof Refusal && error.isFinal) refusal = error;
      throw error;
    }
  }).catch((error: unknown) => {
    if (error !== refusal) return outcomeDespite(error, core, command);
    // The refused work is rolled back, and the refusal remembered, so that a delayed copy cannot succeed later.
    // If a copy has succeeded between the two transactions, this finds its outcome instead.
    return transact(core, { ...command, setup: false }, async () => ({
      refused: true,
      outcome: JSON.stringify(refusal),
    }));
  });

  const value: unknown = JSON.parse(outcome);
  if (refused) throw reviveRefusal(value);
  return typeof handler !== 'function' && handler.reveal ? handler.reveal(value, command.secret()) : value;
}

/** A printer that the command removed, or the QR code that it came by, may be gone by the time that a copy arrives. */
async function outcomeDespite(error: unknown, core: Core, command: Command): Promise<Outcome> {
  if (!(error instanceof Refusal && error.code === 'notFound')) throw error;
  const { db } = core.database;
  const { operation, credentials, input, clientId, inputHash } = command;
  const copies = db
    .selectFrom('commands')
    .select(['refused', 'outcome'])
    .where('clientId', '=', clientId)
    .where('inputHash', '=', inputHash);
  // A guest's input holds their token, so the same input shows that they sent it.
  const caller = operation.access === 'guest' ? undefined : await identify(db, operation, credentials, input);
  const earlier = await (caller ? copies.where('businessId', '=', caller.business.id) : copies).executeTakeFirst();
  if (!earlier) throw error;
  return earlier;
}

/** Passwords and PINs take long to check, so that happens before the lock is taken. */
async function prepare(core: Core, request: Request): Promise<{ run: AnyRun; approver: User | null }> {
  const { handler, input, credentials } = request;
  const approval = fieldOf(input, 'approval');
  if (typeof handler === 'function' && !approval) return { run: handler, approver: null };

  const { context } = await admit(core, core.database.db, request);
  const consent = { userId: String(fieldOf(approval, 'userId')), pin: String(fieldOf(approval, 'pin')) };
  return {
    approver: approval && 'branch' in context && 'user' in context ? await checkApproval(core, context, consent) : null,
    run: typeof handler === 'function' ? handler : await handler.prepare({ ...context, core, credentials }, input),
  };
}

async function transact(
  core: Core,
  command: Command,
  decide: (context: Writing) => Promise<Outcome>,
): Promise<Outcome> {
  const { clientId, inputHash, approver, setup } = command;
  const { branches, outcome } = await core.database.write(async (db) => {
    const { branches, caller, context } = await lockAndAuthorise(core, db, command);
    const businessId = caller.business.id;

    const [earlier] = await selectOutcome(db, { clientId, businessId });
    if (earlier && earlier.inputHash !== inputHash) throw conflict();
    if (earlier) return { branches, outcome: earlier };

    const outcome = await decide({ ...context, ...caller.identity, ...{ approver, commandSecret: command.secret } });
    const saved = await insertOutcome(db, { businessId, clientId, inputHash, ...outcome, createdAt: context.now });
    if (saved.length === 0) throw conflict();
    return { branches, outcome };
  });
  core.committed(branches, setup, command.name);
  return outcome;
}

async function lockAndAuthorise(
  core: Core,
  db: Db,
  { operation, credentials, input, setup }: Command,
): Promise<{ branches: Row<'branches'>[]; caller: Caller; context: Writing }> {
  let caller = await identify(db, operation, credentials, input);
  const { business } = caller;
  const anchor = await anchorOf(db, operation, caller, input);
  const branch = anchor && found(await lockBranch(db, anchor.branchId, setup), anchor.name);
  const branches = branch ? [branch] : await lockBusiness(db, business.id);

  // On PostgreSQL the caller may have lost their rights while this waited for the lock. SQLite has one writer.
  if (core.database.dialect === 'postgres') caller = await identify(db, operation, credentials, input);
  const context = branch
    ? core.branchWriting(db, business, assertWorksIn(caller, branch), setup)
    : core.writing(db, business);
  return { branches, caller, context };
}

function conflict(): Refusal {
  return new Refusal('clientIdConflict', 'Bu işlem numarası başka bir işlem için kullanılmış.');
}

export function reviveRefusal(stored: unknown): Refusal {
  const code = fieldOf(stored, 'code');
  const lineIndex = fieldOf(stored, 'lineIndex');
  return new Refusal(
    isRefusalCode(code) ? code : 'invalidInput',
    String(fieldOf(stored, 'message')),
    typeof lineIndex === 'number' ? lineIndex : undefined,
  );
}
