import { audit } from '../core/audit';
import type { Handlers } from '../core/context';
import { found } from '../core/not-found';

function menuUrl(publicUrl: string, token: string): string {
  return `${publicUrl}/m/${token}`;
}

export const tableCodeHandlers = {
  async 'tables.qr'({ db, publicUrl }, { tableId }) {
    const table = await db
      .selectFrom('tables')
      .select('token')
      .where('id', '=', tableId)
      .where('archivedAt', 'is', null)
      .executeTakeFirst();
    const { token } = found(table, 'Masa');
    return { token, url: menuUrl(publicUrl, token) };
  },

  async 'tables.qrCards'({ db, branch, publicUrl }) {
    const tables = await db
      .selectFrom('tables')
      .innerJoin('areas', 'areas.id', 'tables.areaId')
      .select(['tables.id as tableId', 'label', 'token'])
      .where('tables.branchId', '=', branch.id)
      .where('tables.archivedAt', 'is', null)
      .orderBy('areas.sort')
      .orderBy('areas.id')
      .orderBy('tables.sort')
      .orderBy('tables.id')
      .execute();
    return {
      publicUrl,
      qrOrdering: branch.qrOrdering,
      cards: tables.map(({ token, ...table }) => ({ ...table, url: menuUrl(publicUrl, token) })),
    };
  },

  async 'tables.renewToken'(context, { tableId }) {
    const table = await context.db
      .updateTable('tables')
      .set({ token: context.newToken() })
      .where('id', '=', tableId)
      .where('archivedAt', 'is', null)
      .returning('label')
      .executeTakeFirst();
    await audit(context, { action: 'layoutChanged', detail: `${found(table, 'Masa').label}: QR kodu yenilendi` });
    return {};
  },
} satisfies Partial<Handlers>;
