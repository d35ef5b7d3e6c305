import { LIMITS } from './limits';
import { can, outranks, ROLES, type Role } from './roles';

export const MIN_PASSWORD_LENGTH = 8;
export const PIN_DIGITS = { min: 4, max: 8 } as const;
const MAX_USERNAME_LENGTH = 40;

// Each of these gives the sentence to show beside the field, or undefined if the value will do.

export function usernameProblem(typed: string): string | undefined {
  const username = typed.trim();
  if (username === '') return 'Bir kullanıcı adı yazın.';
  if (username.length > MAX_USERNAME_LENGTH) return `Kullanıcı adı en çok ${MAX_USERNAME_LENGTH} karakter olabilir.`;
  return /^[\w.@+çğıöşüâîûÇĞİÖŞÜÂÎÛ-]+$/.test(username)
    ? undefined
    : 'Kullanıcı adını boşluk bırakmadan, harf ve rakamlarla yazın.';
}

export function passwordProblem(password: string): string | undefined {
  if (password.trim().length < MIN_PASSWORD_LENGTH) return `Şifre en az ${MIN_PASSWORD_LENGTH} karakter olmalı.`;
  return password.length > LIMITS.passwordLength
    ? `Şifre en çok ${LIMITS.passwordLength} karakter olabilir.`
    : undefined;
}

export function pinProblem(pin: string): string | undefined {
  const { min, max } = PIN_DIGITS;
  return /^\d+$/.test(pin) && pin.length >= min && pin.length <= max
    ? undefined
    : `PIN ${min} ile ${max} arasında rakamdan oluşmalı.`;
}

export function defaultDiscountLimit(role: Role): number {
  return can(role, 'manage') ? 100 : 0;
}

/** The roles that someone may give, and whose holders they may edit. */
export function rolesManagedBy(role: Role): Role[] {
  return ROLES.filter((other) => can(role, 'own') || outranks(role, other));
}

export interface Posting {
  role: Role;
  branchIds: readonly string[];
}

/**
 * What keeps an editor from an account, if anything. A manager needs every one of its branches, because whoever sets
 * a password can sign in with it.
 */
export function barToEditing(editor: Posting, account: Posting): 'rank' | 'branch' | undefined {
  if (can(editor.role, 'own')) return undefined;
  if (!outranks(editor.role, account.role)) return 'rank';
  const { branchIds } = account;
  return branchIds.length > 0 && branchIds.every((id) => editor.branchIds.includes(id)) ? undefined : 'branch';
}
