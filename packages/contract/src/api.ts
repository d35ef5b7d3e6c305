import type { Refusal } from '@garson/domain';
import type * as z from 'zod';
import type { operations } from './operations';
import type { SignedIn } from './operations/session';

export type Operations = typeof operations;
export type OperationName = keyof Operations;

type NamesWhere<Trait> = { [Name in OperationName]: Operations[Name] extends Trait ? Name : never }[OperationName];
export type QueryName = NamesWhere<{ kind: 'query' }>;
export type LiveQueryName = NamesWhere<{ live: string }>;
export type CommandName = NamesWhere<{ kind: 'command' }>;

/** What a caller sends. */
export type Input<Name extends OperationName> = z.input<Operations[Name]['input']>;
/** What a handler gets, once it is validated. */
export type ParsedInput<Name extends OperationName> = z.output<Operations[Name]['input']>;
export type Result<Name extends OperationName> = z.output<Operations[Name]['result']>;

export interface Watcher<Data> {
  /** Gets the whole result at first, and again whenever it changes. */
  next(data: Data): void;
  /** The subscription was refused, and has ended. */
  error?(refusal: Refusal): void;
}

export interface Api {
  /** Rejects with a `Refusal` if the server said no. Any other error means that the outcome is unknown. */
  call<Name extends OperationName>(name: Name, input: Input<Name>): Promise<Result<Name>>;
  /** Returns the function that stops watching. */
  watch<Name extends LiveQueryName>(name: Name, input: Input<Name>, watcher: Watcher<Result<Name>>): () => void;
}

export interface AuthClient {
  signIn(credentials: Input<'session.signIn'>): Promise<SignedIn>;
}
