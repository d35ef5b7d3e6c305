import {
  type Compilable,
  type CompiledQuery,
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import type { Db, Schema } from './schema';

/** Builds statements and runs none. Both databases take what it writes. */
const DRAFTER = new Kysely<Schema>({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: (db) => new PostgresIntrospector(db),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

export type Prepared<Values, Row> = (db: Db, values: Values) => Promise<Row[]>;

/**
 * A query that is built once, since building one takes longer than SQLite takes to run it. Use it for what every
 * order, payment or push runs. `build` gets stand-ins for the values, so it may pass them on but never look at them.
 */
export function prepared<Values extends Record<string, string | number | boolean | null>, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): Prepared<Values, Row> {
  const standIns = new Proxy<Values>(Object.create(null), { get: (_, name) => Symbol(String(name)) });
  let query: CompiledQuery<Row> | undefined;
  return async (db, values) => {
    query ??= build(DRAFTER, standIns).compile();
    const parameters = query.parameters.map((value) =>
      typeof value === 'symbol' ? values[value.description ?? ''] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
