import { ROLES } from '@garson/domain';
import * as z from 'zod';
import { newPassword, newPin, username } from '../account-fields';
import { command, query } from '../define';
import { id, name, nothing, person, secret, time } from '../fields';

const MAX_BRANCHES = 200;
const LIMIT_RANGE = 'İndirim sınırı 0 ile 100 arasında bir tam sayı olmalı.';

const role = z.enum(ROLES);

const required = z.object({
  name,
  username,
  role,
  branchIds: z
    .array(id)
    .min(1, 'En az bir şube seçin.')
    .max(MAX_BRANCHES)
    .refine((ids) => new Set(ids).size === ids.length, 'Aynı şube iki kez seçilemez.'),
  password: newPassword,
});

const optional = {
  discountLimitPct: z.int(LIMIT_RANGE).min(0, LIMIT_RANGE).max(100, LIMIT_RANGE).optional(),
  /** Null removes it. */
  pin: newPin.nullable().optional(),
  active: z.boolean().optional(),
};

const account = person.extend({
  username: z.string(),
  role,
  branchIds: z.array(id),
  discountLimitPct: z.int(),
  active: z.boolean(),
  hasPin: z.boolean(),
});

const signedInDevice = z.object({
  sessionId: id,
  deviceName: z.string(),
  user: person.extend({ role }),
  signedInAt: time,
  /** To within a few minutes. */
  lastSeenAt: time,
  /** Whether it is the one that asks. */
  isThis: z.boolean(),
});

export type Account = z.output<typeof account>;
export type SignedInDevice = z.output<typeof signedInDevice>;

export const users = {
  'users.list': query({
    summary: 'The staff, active or not, and the open branches. A manager sees those who share a branch with them.',
    access: 'manage',
    live: 'setup',
    input: nothing,
    result: z.object({ users: z.array(account), branches: z.array(z.object({ id, name: z.string() })) }),
  }),
  'users.create': command({
    summary: 'Add a user. A manager adds only waiters, cashiers and cooks, and only to their own branches.',
    access: 'manage',
    input: required.extend(optional),
    result: z.object({ userId: id }),
  }),
  'users.update': command({
    summary: "Change any of a user's fields. A new password, or `active: false`, signs them out everywhere.",
    access: 'manage',
    input: required.partial().extend({ userId: id, ...optional }),
    result: nothing,
  }),
  'account.changePassword': command({
    summary: "Change the caller's own password, and sign their other devices out.",
    access: 'staff',
    input: z.object({ currentPassword: secret, newPassword }),
    result: nothing,
  }),
  'account.changePin': command({
    summary: "Change the caller's own PIN, or remove it with null.",
    access: 'staff',
    input: z.object({ currentPassword: secret, newPin: newPin.nullable() }),
    result: nothing,
  }),
  'devices.address': query({
    summary: 'The address at which the server believes that devices reach it.',
    access: 'manage',
    input: nothing,
    result: z.object({ url: z.string() }),
  }),
  'devices.list': query({
    summary: 'Where the caller, and everyone whom they may edit, is signed in. Last seen first.',
    access: 'manage',
    input: nothing,
    result: z.object({ devices: z.array(signedInDevice) }),
  }),
  'devices.signOut': command({
    summary: 'Sign a device out. It keeps any orders that it has not sent.',
    access: 'manage',
    input: z.object({ sessionId: id }),
    result: nothing,
  }),
};
