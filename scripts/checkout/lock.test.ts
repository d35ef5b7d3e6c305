import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, test } from 'vitest';
import { withLock } from './lock.js';

test('a second build waits for the first, and goes on if that one is killed', async () => {
  const name = `a test's lock ${randomUUID()}`;
  const holdForever = `
    const { withLock } = await import(${JSON.stringify(new URL('./lock.js', import.meta.url).href)});
    await withLock(${JSON.stringify(name)}, () => new Promise(() => console.log('held')));`;
  const holder = spawn(process.execPath, ['--input-type=module', '--eval', holdForever]);
  await once(holder.stdout, 'data');

  const events = [];
  const waiting = withLock(name, async () => events.push('second build'));
  await withLock(`another part ${randomUUID()}`, async () => events.push('another part'));
  events.push('killed');
  holder.kill('SIGKILL');
  await waiting;

  expect(events).toEqual(['another part', 'killed', 'second build']);
});
