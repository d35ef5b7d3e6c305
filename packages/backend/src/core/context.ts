import type { OperationName, Operations, ParsedInput, Result } from '@garson/contract';
import type { Role } from '@garson/domain';
import type { Db, Row } from '../db/schema';
import type { Core } from './core';
import type { ServiceEvent } from './events';

export type Business = Pick<Row<'businesses'>, 'id' | 'code' | 'name' | 'timezone'>;

export interface User {
  id: string;
  name: string;
  username: string;
  role: Role;
  discountLimitPct: number;
  branchIds: string[];
}

export interface Staff {
  user: User;
  session: { id: string; deviceId: string; deviceName: string; lastSeenAt: number };
}

export interface Guest {
  table: { id: string; label: string };
}

export interface Agent {
  agentId: string;
  lastSeenAt: number | null;
}

/** How a request says who it is from. */
export interface Credentials {
  token?: string | undefined;
  /** The network address, for throttling. */
  address?: string | undefined;
}

export interface Reading {
  db: Db;
  now: number;
  business: Business;
  utcOffsetMinutes: number;
  publicUrl: string;
}

export interface BranchReading extends Reading {
  branch: Row<'branches'>;
  /** The branch's business day. */
  today: string;
  /** What `load` gives, kept until the branch's next `setup` command. Never change the value. */
  cached<Value>(load: (context: BranchReading) => Promise<Value>): Promise<Value>;
}

export interface Writing extends Reading {
  newId(): string;
  newToken(): string;
}

export interface BranchWriting extends BranchReading, Writing {
  announce(event: ServiceEvent): Promise<void>;
}

/** The manager whose PIN came with the command, if one did. */
export interface Approved {
  approver: User | null;
}

export type StaffWriting = BranchWriting & Staff & Approved;

/** Outside any transaction, for slow work such as hashing a password. */
export interface Outside {
  core: Core;
  credentials: Credentials;
}

interface CommandSecret {
  /** A secret that a retry of this command gets again, though it is stored nowhere. See `reveal`. */
  commandSecret(): string;
}

type CallerOf<Op> = Op extends { access: 'public' }
  ? unknown
  : Op extends { access: 'guest' }
    ? Guest
    : Op extends { access: 'agent' }
      ? Agent
      : Staff;

type InBranch = { branchFrom: unknown } | { access: 'guest' | 'agent' };
type Shared = { live: unknown; branchFrom: unknown };

type ReadingOf<Op> = Op extends { orAllBranches: true }
  ? Reading | BranchReading
  : Op extends InBranch
    ? BranchReading
    : Reading;

type OutsideOf<Op> = Op extends { access: 'public' } ? Outside : Outside & ReadingOf<Op> & CallerOf<Op>;

/** What a handler is given follows from its contract entry. A shared live query is not told who asks. */
type ContextOf<Op> = Op extends { kind: 'action' }
  ? OutsideOf<Op>
  : Op extends { kind: 'command' }
    ? (Op extends InBranch ? BranchWriting : Writing) & CallerOf<Op> & Approved & CommandSecret
    : ReadingOf<Op> & (Op extends Shared ? (Op extends { personal: true } ? Staff : unknown) : CallerOf<Op>);

export type Run<Name extends OperationName> = (
  context: ContextOf<Operations[Name]>,
  input: ParsedInput<Name>,
) => Promise<Result<Name>>;

/** A command with a step before the lock, or a secret to hand over after it. */
export interface Staged<Name extends OperationName> {
  /** Does the slow work, and returns the step that runs in the transaction. */
  prepare(context: OutsideOf<Operations[Name]>, input: ParsedInput<Name>): Promise<Run<Name>>;
  /** Puts `commandSecret()` into the result on its way out, so that the stored outcome never holds it. */
  reveal?(result: Result<Name>, secret: string): Result<Name>;
}

export type Handlers<Name extends OperationName = OperationName> = { [Key in Name]: Run<Key> | Staged<Key> };
