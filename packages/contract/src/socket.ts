import type { RefusalCode, TextPatch } from '@garson/domain';
import * as z from 'zod';

const subscriptionId = z.union([z.string().max(64), z.number()]);

/** What a client sends on `/live`. A guest subscribes without `auth`: the table's token is in the input. */
export const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('auth'), token: z.string().max(200) }),
  z.object({
    type: z.literal('subscribe'),
    id: subscriptionId,
    query: z.string().max(64),
    input: z.unknown().optional(),
    /** Asks for `patch` messages in place of `result` ones. */
    patches: z.boolean().optional(),
  }),
  z.object({ type: z.literal('unsubscribe'), id: subscriptionId }),
  z.object({ type: z.literal('ping') }),
]);

export type ClientMessage = z.output<typeof clientMessage>;

export type ServerMessage =
  | { type: 'result'; id: string | number; data: unknown }
  /** Turns the JSON text of this subscription's last result, which is empty at first, into that of the new one. */
  | ({ type: 'patch'; id: string | number } & TextPatch)
  /** With an id it ends that subscription. Without one it refuses the socket's token or a malformed message. */
  | { type: 'error'; id?: string | number; code: RefusalCode; message: string }
  /** Sent on connecting, every three seconds, and in answer to a ping. `now` is the server's time. */
  | { type: 'heartbeat'; now: number };
