export const ROLES = ['waiter', 'cashier', 'kitchen', 'manager', 'owner'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  waiter: 'Garson',
  cashier: 'Kasiyer',
  kitchen: 'Mutfak',
  manager: 'Müdür',
  owner: 'İşletme sahibi',
};

const GRANTS = {
  /** Anything that every signed-in person may do. */
  staff: ROLES,
  /** The floor: orders, approvals, requests, moves, printing a bill. */
  serve: ['waiter', 'cashier', 'manager', 'owner'],
  /** The kitchen display, and marking items sold out. */
  cook: ['kitchen', 'manager', 'owner'],
  /** Bills, payments and shifts. */
  till: ['cashier', 'manager', 'owner'],
  /** Corrections, reports and the panel. */
  manage: ['manager', 'owner'],
  /** What concerns the whole business. */
  own: ['owner'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof GRANTS;

export function can(role: Role, permission: Permission): boolean {
  const roles: readonly Role[] = GRANTS[permission];
  return roles.includes(role);
}

const RANKS: Record<Role, number> = { waiter: 0, cashier: 0, kitchen: 0, manager: 1, owner: 2 };

export function outranks(role: Role, other: Role): boolean {
  return RANKS[role] > RANKS[other];
}

/** A manager's PIN is typed in front of other staff to approve things, so it must never sign them in. */
export function signsInByPin(role: Role): boolean {
  return !can(role, 'manage');
}
