import { type Operation, type OperationName, operations } from '@garson/contract';
import { Refusal } from '@garson/domain';
import type * as z from 'zod';
import type { Db } from '../db/schema';
import { anchorOf, readBranch } from './branch-scope';
import { type Caller, identify } from './callers';
import type { BranchReading, Credentials, Outside, Reading } from './context';
import type { Core } from './core';

// The table of handlers is typed by operation. From here on one path serves them all, and these
// are declared as methods so that each handler, with its narrower parameters, still fits.
interface Erased {
  run(context: Reading | Outside, input: unknown): Promise<unknown>;
  prepare(context: Outside, input: unknown): Promise<AnyRun>;
  reveal?(result: unknown, secret: string): unknown;
}
export type AnyRun = Erased['run'];
type AnyHandler = AnyRun | Omit<Erased, 'run'>;

/** A call whose input has been validated. */
export interface Request {
  name: OperationName;
  operation: Operation;
  handler: AnyHandler;
  input: unknown;
  credentials: Credentials;
}

export function isOperationName(name: string): name is OperationName {
  return Object.hasOwn(operations, name);
}

function describe({ path, message }: z.core.$ZodIssue): string {
  const sentence = message.slice(0, 300);
  // Our own messages are whole sentences. Zod's are fragments, which only programs see, and they need the field.
  return sentence.endsWith('.') || path.length === 0 ? sentence : `${path.join('.')}: ${sentence}`;
}

/** Validates the input. A caller who may not call at all is told that, and nothing about the input. */
export async function parseInput(
  core: Core,
  operation: Operation,
  input: unknown,
  credentials: Credentials,
): Promise<unknown> {
  const parsed = operation.input.safeParse(input ?? {});
  if (parsed.success) return parsed.data;
  if (operation.access !== 'public') await identify(core.database.db, operation, credentials, input);
  throw new Refusal('invalidInput', parsed.error.issues.slice(0, 1).map(describe).join());
}

/** Authorises a request, and makes the context for reading on its behalf. */
export async function admit(
  core: Core,
  db: Db,
  { operation, input, credentials }: Request,
): Promise<{ caller: Caller; context: (Reading | BranchReading) & Caller['identity'] }> {
  const caller = await identify(db, operation, credentials, input);
  const anchor = await anchorOf(db, operation, caller, input);
  const reading = anchor
    ? core.branchReading(db, caller.business, await readBranch(db, caller, anchor))
    : core.reading(db, caller.business);
  return { caller, context: { ...reading, ...caller.identity } };
}

/** The handler of a query or an action, which has one step. */
export function runOf({ name, handler }: Request): AnyRun {
  if (typeof handler !== 'function') throw new Error(`${name} is not a command, so it cannot have stages`);
  return handler;
}
