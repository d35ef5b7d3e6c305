import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type { Pool, PoolClient } from 'pg';

/** Every connection keeps a plan for each, so there must be an end to them. */
const MAX_NAMES = 400;
/** With more than this, a statement is a long list or a bulk insert, which seldom comes again. */
const MAX_PARAMETERS = 120;

class NamingClient implements PostgresPoolClient {
  readonly release: PoolClient['release'];
  private readonly client: PoolClient;
  private readonly names: Map<string, string>;

  constructor(client: PoolClient, names: Map<string, string>) {
    this.client = client;
    this.names = names;
    this.release = client.release;
  }

  query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  query(text: unknown, values: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('No query here is streamed');
    const { names } = this;
    const isWorthNaming = values.length > 0 && values.length <= MAX_PARAMETERS && names.size < MAX_NAMES;
    if (isWorthNaming && !names.has(text)) names.set(text, `s${names.size}`);
    return this.client.query({ name: names.get(text), text, values: [...values] });
  }
}

/** PostgreSQL plans a statement that has a name once for each connection, and one that has none every time. */
export function withNamedStatements(pool: Pool): PostgresPool {
  const names = new Map<string, string>();
  return { connect: async () => new NamingClient(await pool.connect(), names), end: () => pool.end() };
}
