import type { Database } from '@garson/backend';
import { Refusal } from '@garson/domain';
import { fillDemo } from '../demo';

export async function hasBusiness({ db }: Database): Promise<boolean> {
  return (await db.selectFrom('businesses').select('id').limit(1).executeTakeFirst()) !== undefined;
}

export async function fillDemoIfEmpty(database: Database, sales: boolean): Promise<void> {
  if (await hasBusiness(database)) return;
  console.error('Örnek restoran hazırlanıyor…');
  await fillDemo(database, { sales }).catch((error: unknown) => {
    // Another process on the same PostgreSQL database was first.
    if (!(error instanceof Refusal && error.code === 'codeTaken')) throw error;
  });
}
