import { type Backend, issueSetupToken } from '@garson/backend';
import type { DataKind } from '../data/data-folder';
import { qrCodeOf } from './address';

/** Tells the person at the terminal where the server is, and how to get in. */
export async function announce(kind: DataKind, { core }: Backend, lan: boolean): Promise<void> {
  const address = core.env.publicUrl();
  const setupToken = await issueSetupToken(core);
  // A browser sends no fragment, so the token reaches no proxy's log.
  const setupLink = setupToken && `${address}/panel/kurulum#${setupToken}`;
  console.log(
    [
      `Garson POS: ${address}`,
      ...(kind === 'demo' ? [(await import('../demo')).DEMO_ACCOUNTS] : []),
      ...(setupLink ? [`Kurulum bağlantısı: ${setupLink}`] : []),
      ...(lan ? [await qrCodeOf(setupLink ?? address)] : []),
    ].join('\n'),
  );
  if (setupLink) console.error('İşletmenizi kurmak için bu bağlantıyı açın. Tek kullanımlıktır; kimseyle paylaşmayın.');
}
