import { playNight } from './night';

const LONG = process.env.GARSON_LONG === '1';

export const TIMEOUT_MS = LONG ? 6 * 3_600_000 : 120_000;

/** Half of the run, so that two processes share it: two nights, or with `GARSON_LONG=1` half a million commands. */
const COMMANDS_WANTED = LONG ? 500_000 : 1_000;
const MOST_FAILURES = LONG ? 20 : 2;

/** Plays every other seed until enough commands have passed the audit. Returns what was wrong with any night. */
export async function playEveryOtherSeed(firstSeed: number): Promise<string[]> {
  const failures: string[] = [];
  let commands = 0;
  for (let seed = firstSeed; commands < COMMANDS_WANTED && failures.length < MOST_FAILURES; seed += 2) {
    try {
      commands += (await playNight(seed)).entries.length;
    } catch (failure) {
      console.error(failure);
      failures.push(String(failure));
    }
    if (LONG && (seed % 100 < 2 || commands >= COMMANDS_WANTED)) console.info(`${commands} commands by seed ${seed}`);
  }
  return failures;
}
