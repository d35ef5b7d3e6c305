import { expect, test } from 'vitest';
import { newUuid } from './uuid';

test('any bytes make a version 4 UUID', () => {
  expect(newUuid(new Uint8Array(16))).toBe('00000000-0000-4000-8000-000000000000');
  expect(newUuid(new Uint8Array(16).fill(255))).toBe('ffffffff-ffff-4fff-bfff-ffffffffffff');
});

test('each id is new', () => {
  expect(new Set(Array.from({ length: 1_000 }, () => newUuid())).size).toBe(1_000);
});
