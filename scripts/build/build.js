import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { withLock } from '../checkout/lock.js';
import { fromRoot, root } from '../checkout/paths.js';
import { step, TaskFailure } from '../checkout/progress.js';
import { fingerprint } from './fingerprint.js';
import { parts } from './parts.js';

/**
 * Builds the named parts, or all of them, skipping any whose sources are unchanged.
 * @param {string[]} [names]
 * @returns {Promise<void>}
 */
export async function build(names = []) {
  const known = parts.map((part) => part.name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new TaskFailure(`No part is named "${unknown}". The parts are ${known.join(', ')}.`);

  const wanted = parts.filter((part) => names.length === 0 || names.includes(part.name));
  // A failure waits for the other parts, so that no bundler is left running behind it.
  const outcomes = await Promise.allSettled(wanted.map(refresh));
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}

/** @param {import('./parts.js').Part} part */
async function refresh(part) {
  const output = fromRoot('dist', part.output);
  const workshop = fromRoot('dist', '.build', part.name);
  const stamp = join(workshop, 'fingerprint');
  /** @param {string} sources */
  const isBuiltFrom = (sources) => existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === sources;

  if (isBuiltFrom(fingerprint(root, part.sources))) return;
  await withLock(`building ${part.title}`, async () => {
    const sources = fingerprint(root, part.sources);
    if (isBuiltFrom(sources)) return;
    const fresh = join(workshop, 'fresh');
    rmSync(fresh, { recursive: true, force: true });
    mkdirSync(fresh, { recursive: true });
    await step(`Building ${part.title}`, () => part.make(fresh));
    rmSync(stamp, { force: true });
    swapIn(fresh, output, join(workshop, 'replaced'));
    writeFileSync(stamp, sources);
  });
}

/**
 * A running server never sees a half-written build, and a failed build leaves the last good one in place.
 * @param {string} fresh
 * @param {string} output
 * @param {string} replaced
 */
function swapIn(fresh, output, replaced) {
  rmSync(replaced, { recursive: true, force: true });
  mkdirSync(dirname(output), { recursive: true });
  if (existsSync(output)) renameSync(output, replaced);
  renameSync(fresh, output);
  rmSync(replaced, { recursive: true, force: true });
}
