import { type RawBuilder, sql } from 'kysely';

/** The right side of an `in`, for any number of ids, none included. They travel as one parameter. */
export function anyOf(ids: readonly string[]): RawBuilder<string> {
  const keys = JSON.stringify(Object.fromEntries(ids.map((id) => [id, 0])));
  return sql`(select key from json_each(${keys}))`;
}
