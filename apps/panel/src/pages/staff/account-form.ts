import type { Account, Input } from '@garson/contract';
import { foldText, passwordProblem, pinProblem, type Role, usernameProblem } from '@garson/domain';
import { type FormValidateInput, isInRange, isNotEmpty } from '@mantine/form';
import { accountsText } from '../../text/accounts';

const text = accountsText.staff;

export interface AccountForm {
  name: string;
  username: string;
  role: Role;
  branchIds: string[];
  /** A number field gives a string while it is empty. */
  discountLimitPct: number | string;
  password: string;
  pin: string;
  removePin: boolean;
  active: boolean;
}

/** The limit bounds only those who take payments and are no managers. */
export function hasDiscountLimit(role: Role): boolean {
  return role === 'cashier';
}

export function formOf(account: Account | undefined, branchId: string): AccountForm {
  const { name = '', username = '', role = 'waiter', branchIds = [branchId], active = true } = account ?? {};
  const discountLimitPct = account && hasDiscountLimit(role) ? account.discountLimitPct : 0;
  return { name, username, role, branchIds, active, discountLimitPct, password: '', pin: '', removePin: false };
}

export function rulesFor(account: Account | undefined): FormValidateInput<AccountForm> {
  const inRange = isInRange({ min: 0, max: 100 }, text.discountLimitInvalid);
  return {
    name: isNotEmpty(text.nameMissing),
    username: usernameProblem,
    branchIds: (ids, { active }) =>
      ids.length === 0 && (active || account?.branchIds.length) ? text.branchMissing : null,
    discountLimitPct: (limit, { role }) => (hasDiscountLimit(role) ? inRange(limit) : null),
    password: (password) => (account && password === '' ? null : passwordProblem(password)),
    pin: (pin, { removePin }) => (pin === '' || removePin ? null : pinProblem(pin)),
  };
}

/** "Ayşe Yılmaz" gets `ayse`, which is quick to type on any keyboard. */
export function suggestUsername(name: string): string {
  return foldText(name).replace(/ .*/, '').replace(/\W/g, '');
}

export function newAccount(form: AccountForm): Omit<Input<'users.create'>, 'clientId'> {
  const { name, username, role, branchIds, password, pin } = form;
  const discountLimitPct = hasDiscountLimit(role) ? Number(form.discountLimitPct) : undefined;
  return { name, username, role, branchIds, discountLimitPct, password, pin: pin || undefined };
}

/** Only what was edited, so that a dialog left open does not undo what somebody else has changed since. */
export function changesTo(account: Account, form: AccountForm): Omit<Input<'users.update'>, 'clientId'> {
  const typed = { ...newAccount(form), active: form.active };
  const edited = <Field extends keyof typeof typed & keyof Account>(field: Field): (typeof typed)[Field] | undefined =>
    String(typed[field]) === String(account[field]) ? undefined : typed[field];
  return {
    userId: account.id,
    name: edited('name'),
    username: edited('username'),
    role: edited('role'),
    branchIds: edited('branchIds'),
    discountLimitPct: form.role === account.role ? edited('discountLimitPct') : typed.discountLimitPct,
    active: edited('active'),
    password: form.password || undefined,
    pin: form.removePin ? null : typed.pin,
  };
}
