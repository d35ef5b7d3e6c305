import { createBusiness } from '@garson/backend';
import { openBackend, PASSWORD } from '@garson/backend/testing';
import { Refusal } from '@garson/domain';
import { sql } from 'kysely';
import { belongingsIn } from './belongings';
import { blueprintOfPlace, furnish } from './place';
import { BEFORE } from './samples';

/** What even a refused call may write: its remembered outcome, and a count of guesses. */
const BOOKKEEPING = ['commands', 'throttles'];

async function addBusiness(opened, businessCode, marks) {
  const parts = marks.map(blueprintOfPlace);
  const branches = parts.flatMap((part) => part.branches);
  const owner = { username: 'owner', name: 'Patron', role: 'owner', password: PASSWORD };
  const { branchIds } = await createBusiness(opened.backend.core, {
    code: businessCode,
    name: businessCode,
    branches,
    users: [...parts.flatMap((part) => part.users), { ...owner, branches: branches.map(({ name }) => name) }],
  });
  const places = [];
  for (const [index, mark] of marks.entries()) {
    const [branchId, annexId] = branchIds.slice(2 * index);
    places.push(await furnish(opened, { businessCode, mark, branchId, annexId }));
  }
  return places;
}

/** Runs statements in one transaction that lets tables be emptied and filled in any order. */
function runUnordered(database, statements) {
  return database.write(async (db) => {
    const batches =
      database.dialect === 'postgres'
        ? [['set local session_replication_role = replica', ...statements].join(';')]
        : ['pragma defer_foreign_keys = on', ...statements];
    for (const batch of batches) await sql.raw(batch).execute(db);
  });
}

/** Copies every table, and returns the function that puts the copies back. */
async function checkpoint({ database }, tables) {
  const copy = (name) => `create table "saved ${name}" as select * from "${name}"`;
  await runUnordered(database, tables.map(copy));
  return () =>
    runUnordered(database, [
      // Versions only ever rise, or the backend would trust what it has cached.
      'update "saved branches" set version = version + 1000, "setupVersion" = "setupVersion" + 1000',
      ...tables.map((name) => `delete from "${name}"`),
      ...tables.map((name) => `insert into "${name}" select * from "saved ${name}"`),
    ]);
}

const LIST_TABLES = {
  sqlite: sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`,
  postgres: sql`select tablename as name from pg_tables where schemaname = current_schema()`,
};

/** Three places in mid-service on one backend: `home`, another branch of its business, and another business. */
export async function openWorld() {
  const faults = [];
  const opened = await openBackend({ env: { onFault: (fault) => faults.push(fault) } });
  const { backend, db } = opened;
  const [home, otherBranch] = await addBusiness(opened, 'lokanta', ['merkez', 'sahil']);
  const [otherBusiness] = await addBusiness(opened, 'rakip', ['rakip']);

  const tables = (await LIST_TABLES[backend.core.database.dialect].execute(db)).rows.map(({ name }) => name);
  const restore = await checkpoint(backend.core, tables);

  /** Every row, as its table's name and its JSON. */
  async function rows() {
    const all = [];
    for (const table of tables.filter((name) => !BOOKKEEPING.includes(name))) {
      for (const { version, setupVersion, ...row } of await db.selectFrom(table).selectAll().execute())
        all.push(`${table} ${JSON.stringify(row)}`);
    }
    return new Set(all);
  }

  const original = await rows();
  let baseline = original;

  /** Undoes everything, and makes home ready for this operation. */
  async function resetFor(name) {
    await restore();
    await BEFORE[name]?.(home);
    baseline = BEFORE[name] ? await rows() : original;
  }

  /** The rows that were added, changed or removed since the last reset. */
  async function changes() {
    const now = await rows();
    return [...baseline, ...now].filter((row) => !(baseline.has(row) && now.has(row)));
  }

  const refusalOf = (error) => (error instanceof Refusal ? error.toJSON() : { code: 'fault', message: String(error) });

  /** `{result}`, or `{code, message}`. */
  const call = (name, input, token) =>
    backend.call(name, input, { token, address: '127.0.0.1' }).then((result) => ({ result }), refusalOf);

  /** The first thing that a live query sends, in the same form. */
  async function watch(name, input, token) {
    let stop: Promise<(() => void) | undefined>;
    const first = await new Promise((resolve) => {
      const error = (reason) => resolve(refusalOf(reason));
      const next = (json) => resolve({ result: JSON.parse(json) });
      stop = backend.subscribe(name, input, { token }, { next, error }).catch(error);
    });
    (await stop)?.();
    return first;
  }

  const places = { home, otherBranch, otherBusiness };
  return { ...opened, ...places, ...belongingsIn(original, places), faults, resetFor, changes, call, watch };
}

export type World = Awaited<ReturnType<typeof openWorld>>;
