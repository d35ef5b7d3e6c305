import { type Database, hasBusiness } from '@garson/backend';
import { Refusal } from '@garson/domain';

export async function fillDemoIfEmpty(database: Database, sales: boolean): Promise<void> {
  if (await hasBusiness(database.db)) return;
  console.error('Örnek restoran hazırlanıyor…');
  const { fillDemo } = await import('../demo');
  await fillDemo(database, { sales }).catch((error: unknown) => {
    // Another process on the same PostgreSQL database was first.
    if (!(error instanceof Refusal && error.code === 'codeTaken')) throw error;
  });
}
