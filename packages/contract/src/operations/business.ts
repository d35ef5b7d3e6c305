import * as z from 'zod';
import { businessCode, newPassword, username } from '../account-fields';
import { action, command, query } from '../define';
import { id, name, nothing, secret } from '../fields';

/** The zone's usual spelling, or nothing. */
function knownZone(typed: string): string {
  try {
    return new Intl.DateTimeFormat('en-US', { timeZone: typed }).resolvedOptions().timeZone;
  } catch {
    return '';
  }
}

const timezone = z.string().max(64).overwrite(knownZone).min(1, 'Böyle bir saat dilimi yok.');

export const business = {
  'setup.check': action({
    summary: 'Whether a first-run link can still be used.',
    access: 'public',
    input: z.object({ setupToken: secret }),
    result: z.object({ state: z.enum(['open', 'stale', 'claimed']) }),
  }),
  'setup.claim': action({
    summary: "Create an empty install's first business and its owner, with the token that the server printed.",
    access: 'public',
    input: z.object({
      setupToken: secret,
      businessName: name,
      businessCode,
      ownerName: name,
      username,
      password: newPassword,
    }),
    result: nothing,
  }),
  'setup.progress': query({
    summary: 'How far a branch is from taking its first order.',
    access: 'manage',
    branchFrom: ['branchId'],
    live: 'setup',
    input: z.object({ branchId: id }),
    result: z.object({ hasTables: z.boolean(), hasMenu: z.boolean(), hasStaff: z.boolean() }),
  }),
  'business.update': command({
    summary: "Change the business's name or time zone.",
    access: 'own',
    input: z.object({ name: name.optional(), timezone: timezone.optional() }),
    result: nothing,
  }),
  'menu.addSample': command({
    summary: 'Fill an empty menu with a sample one to edit.',
    access: 'manage',
    branchFrom: ['branchId'],
    setup: true,
    input: z.object({ branchId: id, withAlcohol: z.boolean().optional() }),
    result: z.object({ itemCount: z.int() }),
  }),
};
