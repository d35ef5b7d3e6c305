import type { Backend } from '@garson/backend';
import type { DataKind } from '../data/data-folder';
import { DEMO_ACCOUNTS } from '../demo';
import { qrCodeOf } from './address';
import { hasBusiness } from './first-start';

/** Tells the person at the terminal where the server is, and how to get in. */
export async function announce(kind: DataKind, { core }: Backend, lan: boolean): Promise<void> {
  const address = core.env.publicUrl();
  if (!(await hasBusiness(core.database)))
    console.error('Henüz bir işletme yok. Kurmak için: garson-pos business create --code KOD --name AD');
  console.log(
    [
      `Garson POS: ${address}`,
      ...(kind === 'demo' ? [DEMO_ACCOUNTS] : []),
      ...(lan ? [await qrCodeOf(address)] : []),
    ].join('\n'),
  );
}
