import { playNight } from './night';
import { PLAYS } from './plays';

const LONG = process.env.GARSON_LONG === '1';

export const TIMEOUT_MS = LONG ? 6 * 3_600_000 : 120_000;

/** Half of the run, so that two processes share it: two nights, or with `GARSON_LONG=1` half a million commands. */
const COMMANDS_WANTED = LONG ? 500_000 : 1_000;
const MOST_FAILURES = LONG ? 20 : 2;
/** Two nights are too few for the rarest plays. */
const MOST_PLAYS_MISSED = LONG ? 0 : Object.keys(PLAYS).length / 4;

/** Plays every other seed until enough commands have passed the audit. Returns what was wrong with any night. */
export async function playEveryOtherSeed(firstSeed: number): Promise<string[]> {
  const failures: string[] = [];
  const missed = new Set(Object.keys(PLAYS));
  let commands = 0;
  for (let seed = firstSeed; commands < COMMANDS_WANTED && failures.length < MOST_FAILURES; seed += 2) {
    try {
      const { entries } = await playNight(seed);
      commands += entries.length;
      for (const { name, confirmed } of entries) if (confirmed) missed.delete(name);
    } catch (failure) {
      console.error(failure);
      failures.push(String(failure));
    }
    if (LONG && (seed % 100 < 2 || commands >= COMMANDS_WANTED)) console.info(`${commands} commands by seed ${seed}`);
  }
  if (missed.size > MOST_PLAYS_MISSED) failures.push(`Never went through: ${[...missed].join(', ')}`);
  return failures;
}
