import type { Permission } from '@garson/domain';
import * as z from 'zod';
import { tr } from 'zod/locales';
import { clientId } from './fields';

/** Staff with a permission, a guest with a table's token, a print agent with its own, or anyone at all. */
export type Access = Permission | 'guest' | 'agent' | 'public';

interface Described<Input extends z.ZodType, Result extends z.ZodType, Who extends Access> {
  summary: string;
  access: Who;
  input: Input;
  result: Result;
  /**
   * The input fields that can tell which branch a staff member is acting in; the first one given decides.
   * Leave it out where the operation concerns the whole business. Guests and agents belong to one branch.
   */
  branchFrom?: readonly string[];
  /** A query that, given none of `branchFrom`, covers all of the caller's branches. */
  orAllBranches?: true;
  /** The largest request body in bytes, where the usual limit is too small. */
  bodyLimit?: number;
}

export interface Operation extends Described<z.ZodType, z.ZodType, Access> {
  kind: 'query' | 'command' | 'action';
  live?: 'service' | 'setup';
  unmovedBy?: readonly string[];
  personal?: true;
  heavy?: true;
  setup?: true;
}

interface QueryTraits {
  /** Can be watched. A `setup` query is run again only after a `setup` command; a `service` one after any. */
  live?: 'service' | 'setup';
  /** Frequent commands that never change the result, and so need not have it run again. */
  unmovedBy?: readonly string[];
  /** The result depends on who asks. Without this, all who watch a branch's live query share one run of it. */
  personal?: true;
  /** May take long, so it runs in a worker on a read-only connection. */
  heavy?: true;
}

/** Reads, from one consistent snapshot. */
export function query<const Spec extends Described<z.ZodType, z.ZodType, Access> & QueryTraits>(
  spec: Spec,
): Spec & { kind: 'query' } {
  return { ...spec, kind: 'query' };
}

interface CommandTraits {
  /** Changes the menu, layout, staff or settings. A command for the whole business always counts as one. */
  setup?: true;
}

type WithClientId<Input extends z.ZodType> = z.ZodType<
  z.output<Input> & { clientId: string },
  z.input<Input> & { clientId: string }
>;

/** Writes, in one transaction, at most once for each `clientId`. */
export function command<const Spec extends Described<z.ZodObject, z.ZodType, Access> & CommandTraits>(
  spec: Spec,
): Omit<Spec, 'input'> & { kind: 'command'; input: WithClientId<Spec['input']> };
export function command(spec: Described<z.ZodObject, z.ZodType, Access> & CommandTraits): unknown {
  return { ...spec, kind: 'command', input: spec.input.safeExtend({ clientId }) };
}

/** Neither a read nor a remembered write, such as signing in or a long poll. It opens its own transactions. */
export function action<const Spec extends Described<z.ZodType, z.ZodType, Access>>(
  spec: Spec,
): Spec & { kind: 'action' } {
  return { ...spec, kind: 'action' };
}

// Whatever a schema does not word itself is still refused in Turkish.
z.config(tr());
