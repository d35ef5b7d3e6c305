import { scratchSchema } from '@garson/backend/testing';
import { onTestFinished } from 'vitest';
import { program } from '../../command/testing/program';

/** The URL of a schema that goes when the test ends. */
export async function emptyDatabase() {
  const { url, drop } = await scratchSchema(process.env.GARSON_TEST_DATABASE_URL);
  onTestFinished(drop);
  return url;
}

export function programOn(url) {
  return program({ env: { DATABASE_URL: url } });
}
