import { PRINT_FAILURES, PRINTER_STATES } from '@garson/domain';
import * as z from 'zod';
import { action } from '../define';
import { id, nothing, time } from '../fields';

/** Names the agent's journal on disk, and so tells apart two agents that share a token. */
const journalId = id;
/** A retry by staff is a new attempt at the same job. */
const attempt = { jobId: id, attempt: z.int().min(1).max(1_000_000) };

// Each of these can be repeated safely, so none takes a clientId.
export const printAgent = {
  'agent.poll': action({
    summary:
      "The agent's heartbeat. Gives each printer's next job, waiting up to 20 s for that to differ from `cursor`.",
    access: 'agent',
    input: z.object({
      journalId,
      states: z.array(z.object({ printerId: id, state: z.enum(PRINTER_STATES) })).max(100),
      cursor: z.string().max(64).optional(),
    }),
    result: z.object({
      cursor: z.string(),
      now: time,
      printers: z.array(
        z.object({ id, address: z.string(), job: z.object({ ...attempt, queuedAt: time }).nullable() }),
      ),
    }),
  }),
  'agent.claim': action({
    summary:
      'Take a job under a 30 s lease. The payload is ESC/POS in base64, or null if the job is no longer to be had.',
    access: 'agent',
    input: z.object({ journalId, ...attempt }),
    result: z.object({ payload: z.string().nullable() }),
  }),
  'agent.report': action({
    summary: 'Say what became of a job.',
    access: 'agent',
    input: z.object({ journalId, ...attempt, outcome: z.enum(['printed', ...PRINT_FAILURES]) }),
    result: nothing,
  }),
};
