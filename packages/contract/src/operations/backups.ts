import { BACKUP_FAULTS, BACKUP_REASONS, BACKUP_STATES } from '@garson/domain';
import * as z from 'zod';
import { action } from '../define';
import { nothing, time } from '../fields';

export const backups = {
  'backups.status': action({
    summary: "Whether the server's own backups are being taken, and the copies that it holds, newest first.",
    access: 'manage',
    input: nothing,
    result: z.object({
      state: z.enum(BACKUP_STATES),
      lastBackupAt: time.nullable(),
      /** Set exactly while the state is `failed`. */
      failure: z.object({ at: time, fault: z.enum(BACKUP_FAULTS) }).nullable(),
      backups: z.array(z.object({ takenAt: time, reason: z.enum(BACKUP_REASONS), bytes: z.int() })),
    }),
  }),
};
