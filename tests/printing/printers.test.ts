import { LIMITS } from '@garson/domain';
import { expect, test } from 'vitest';
import { printShop } from './testing/print-shop';

test('an order, its bill and its cash payment reach the printer in turn, in Turkish', async () => {
  const { r, printer, startAgent, outcomes } = await printShop();
  startAgent();
  await r.kasiyer.call('shifts.open', { branchId: r.branchId, openingFloat: 0 });
  const { billId } = await r.order('T1', { item: 'Dürüm', note: 'Soğansız, ÇOK PİŞMİŞ' });
  await r.garson.call('printJobs.enqueue', { billId });
  await r.kasiyer.call('bills.pay', { billId, method: 'cash', amount: 100_00 });

  await expect.poll(outcomes).toEqual(['printed', 'printed', 'printed']);
  expect(printer.printouts()).toMatchObject([
    { text: expect.stringContaining('1 Dürüm\n    ! Soğansız, ÇOK PİŞMİŞ'), cuts: 1, drawerPulses: 0 },
    { text: expect.stringMatching(/HESAP DÖKÜMÜ.*100,00 TL.*MALİ DEĞERİ YOKTUR/s), cuts: 1, drawerPulses: 0 },
    { text: '', cuts: 0, drawerPulses: 1 },
  ]);
});

test('paper out, then Retry: one print', async () => {
  const { r, printer, startAgent, outcomes, retry, states } = await printShop();
  printer.condition = 'paperOut';
  startAgent({ retryForMs: 50 });
  await r.order('T1', 'Adana');
  await expect.poll(outcomes).toEqual(['paperOut']);
  await expect.poll(states).toEqual(['paperOut']);

  printer.condition = 'ready';
  await expect.poll(states).toEqual(['ready']);
  expect(printer.printouts()).toEqual([]);
  await retry();
  await expect.poll(outcomes).toEqual(['printed']);
  expect(printer.printouts()).toMatchObject([{ text: expect.not.stringContaining('KOPYA') }]);
});

test('a ticket waits out a printer that is switched off, then open, and prints by itself', async () => {
  const { r, printer, startAgent, outcomes, states } = await printShop();
  await printer.switchOff();
  startAgent();
  await r.order('T1', 'Adana');
  await expect.poll(states).toEqual(['unreachable']);
  printer.condition = 'coverOpen';
  await printer.switchOn();
  await expect.poll(states).toEqual(['coverOpen']);
  printer.condition = 'paperLow';

  await expect.poll(outcomes).toEqual(['printed']);
  expect(printer.printouts()).toHaveLength(1);
});

test('a printer that never answers status is printed to, and is not asked before every ticket', async () => {
  const { r, printer, startAgent, outcomes } = await printShop();
  printer.condition = 'silent';
  startAgent({ statusTimeoutMs: 20, idleCheckEveryMs: 600_000 });
  await expect.poll(() => printer.statusRequests).toBe(1);
  for (const table of ['T1', 'T2', 'T3']) await r.order(table, 'Adana');

  await expect.poll(outcomes).toEqual(['printed', 'printed', 'printed']);
  expect(printer.printouts()).toHaveLength(3);
  expect(printer.statusRequests).toBe(1);
});

test('a jammed printer holds up no other, and its ticket may have printed', async () => {
  const { r, printer, addPrinter, startAgent, outcomes } = await printShop();
  printer.condition = 'jammed';
  startAgent();
  await r.order('T1', 'Adana');
  await expect.poll(() => printer.printouts()).toHaveLength(1);

  const bar = await addPrinter('Bar');
  await r.order('T1', 'Ayran');
  await expect.poll(outcomes).toEqual(['printing', 'printed']);
  expect(bar.printouts()).toHaveLength(1);
  await printer.switchOff();
  await expect.poll(outcomes).toEqual(['mayHavePrinted', 'printed']);
});

test('a printer that takes a ticket and never closes is given up on', async () => {
  const { r, printer, startAgent, outcomes } = await printShop();
  printer.condition = 'jammed';
  startAgent({ sendTimeoutMs: 50 });
  await r.order('T1', 'Adana');
  await expect.poll(outcomes).toEqual(['mayHavePrinted']);
});

test('no character that can be typed in a note makes the printer do anything but print', async () => {
  const { r, printer, startAgent, outcomes } = await printShop();
  startAgent();
  const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
  // Composing some of them makes two or three, and a note must still fit its limit then.
  const notes = [''];
  for (const character of [...characters, '😀', '←p022', '↔V0']) {
    if (`${notes.at(-1)}${character}`.normalize('NFC').length > LIMITS.noteLength) notes.push('');
    notes[notes.length - 1] += character;
  }
  for (let start = 0; start < notes.length; start += 100) {
    await r.order('T1', ...notes.slice(start, start + 100).map((note) => ({ item: 'Adana', note })));
  }

  const tickets = Math.ceil(notes.length / 100);
  await expect.poll(outcomes).toEqual(Array(tickets).fill('printed'));
  const printouts = printer.printouts();
  expect(printouts).toMatchObject(Array(tickets).fill({ cuts: 1, drawerPulses: 0 }));
  expect(printouts.flatMap(({ lines }) => lines).filter(({ text }) => text === '1 Adana')).toHaveLength(notes.length);
});
