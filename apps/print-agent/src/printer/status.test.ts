import { expect, onTestFinished, test } from 'vitest';
import { startFakePrinter } from '../testing';
import { openPrinter } from './open';
import { readState } from './status';

test.each([
  ['ready', 'ready'],
  ['paperLow', 'paperLow'],
  ['paperOut', 'paperOut'],
  ['coverOpen', 'coverOpen'],
  ['error', 'printerError'],
  ['silent', 'unknown'],
] as const)('a printer that is %s is reported as %s', async (condition, state) => {
  const printer = await startFakePrinter();
  onTestFinished(() => printer.switchOff());
  printer.condition = condition;
  const link = await openPrinter(printer.address, 5000);
  expect(await readState(link, condition === 'silent' ? 20 : 5000)).toBe(state);
  await link.close();
});

test('a byte that is no status answer means unknown, not failed', async () => {
  const link = { isOpen: () => true, ask: async () => 0xff, send: async () => {}, close: async () => {} };
  expect(await readState(link, 20)).toBe('unknown');
});
