import type { TokenVault } from './tokenVault';

const KEY = 'garson.token';

/** A browser has no secure storage; the page's own origin is the most that it offers. */
export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => (token === null ? localStorage.removeItem(KEY) : localStorage.setItem(KEY, token)),
};
