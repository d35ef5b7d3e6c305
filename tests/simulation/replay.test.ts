import { expect, test } from 'vitest';
import { playNight } from './night';

// `GARSON_SEED` replays that whole night. Without it a short one will do.
const { GARSON_SEED } = process.env;
const seed = Number(GARSON_SEED ?? 1);
const options = GARSON_SEED ? {} : { commands: 100 };

test(`seed ${seed} gives the same night twice, and the next seed another`, { timeout: 120_000 }, async () => {
  const { fingerprint } = await playNight(seed, options);

  expect((await playNight(seed, options)).fingerprint).toBe(fingerprint);
  expect((await playNight(seed + 1, options)).fingerprint).not.toBe(fingerprint);
});
