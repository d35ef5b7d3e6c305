import { backupState, latestBackup } from '@garson/domain';
import type { Handlers } from '../core/context';

export const backupHandlers = {
  async 'backups.status'({ core, now }) {
    const log = core.env.backupLog();
    if (!log) return { state: 'external', lastBackupAt: null, failure: null, backups: [] };
    const state = backupState(log, now);
    return {
      state,
      lastBackupAt: latestBackup(log.newestFirst, now)?.takenAt ?? null,
      failure: (state === 'failed' && log.lastFailure) || null,
      // Named one by one, since the server's own record of a copy also says where it is.
      backups: log.newestFirst.map(({ takenAt, reason, bytes }) => ({ takenAt, reason, bytes })),
    };
  },
} satisfies Partial<Handlers>;
