import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = resolve(fileURLToPath(new URL('../..', import.meta.url)));

/** @param {string[]} segments */
export function fromRoot(...segments) {
  return join(root, ...segments);
}
