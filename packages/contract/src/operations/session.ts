import { ROLES } from '@garson/domain';
import * as z from 'zod';
import { action, query } from '../define';
import { businessDate, id, name, nothing, secret, text } from '../fields';

const role = z.enum(ROLES);

const user = z.object({
  id,
  name: z.string(),
  username: z.string(),
  role,
  branchIds: z.array(id),
  discountLimitPct: z.int(),
});

const branch = z.object({
  id,
  name: z.string(),
  /** Minutes after midnight at which the business day begins. */
  dayStartMinutes: z.int(),
  holdLaterCourses: z.boolean(),
  /** A shared device locks after this long untouched; 0 means never. */
  idleLockSeconds: z.int(),
  quickNotes: z.array(z.string()),
  mealCardBrands: z.array(z.string()),
});

const profile = z.object({
  user,
  business: z.object({
    id,
    code: z.string(),
    name: z.string(),
    currency: z.literal('TRY'),
    timezone: z.string(),
    utcOffsetMinutes: z.int(),
  }),
  branches: z.array(branch),
});

const signedIn = profile.extend({
  token: z.string(),
  /** Keep it across sign-outs and send it with the next sign-in: strangers' wrong guesses cannot lock a known device out. */
  deviceId: id,
});

const colleague = z.object({ id, name: z.string(), role, hasPin: z.boolean() });

export type Profile = z.output<typeof profile>;
export type SignedIn = z.output<typeof signedIn>;
export type Branch = z.output<typeof branch>;
export type Colleague = z.output<typeof colleague>;

export const session = {
  'session.signIn': action({
    summary: 'Sign in with a business code, username and password. Also served as POST /auth/login.',
    access: 'public',
    input: z.object({
      businessCode: text(200),
      username: text(200),
      password: secret,
      deviceName: name.optional(),
      deviceId: id.optional(),
    }),
    result: signedIn,
  }),
  'session.switchUser': action({
    summary:
      'Give a colleague a token for this device, by PIN or password. Sign the old token out once the new one is stored.',
    access: 'staff',
    branchFrom: ['branchId'],
    input: z.object({ branchId: id, userId: id, pin: secret.optional(), password: secret.optional() }),
    result: signedIn,
  }),
  'session.signOut': action({
    summary: 'End the calling token.',
    access: 'staff',
    input: nothing,
    result: nothing,
  }),
  'session.get': query({
    summary: 'Who is signed in, their business, and their branches with settings.',
    access: 'staff',
    live: 'setup',
    input: nothing,
    result: profile,
  }),
  'session.colleagues': query({
    summary: 'The active staff of a branch, for switching user, handing over a table and asking a manager.',
    access: 'staff',
    branchFrom: ['branchId'],
    live: 'setup',
    input: z.object({ branchId: id }),
    result: z.object({ users: z.array(colleague) }),
  }),
  'session.today': query({
    summary: 'The business day that a branch is in now.',
    access: 'staff',
    branchFrom: ['branchId'],
    input: z.object({ branchId: id }),
    result: z.object({ date: businessDate }),
  }),
};
