import { expect, test } from 'vitest';
import { needsAttention, parsePrinterAddress, printerCondition, printProgress } from './printing';

test.each([
  ['tcp://192.168.1.50:9100', { kind: 'network', host: '192.168.1.50', port: 9100 }],
  ['tcp://mutfak.local', { kind: 'network', host: 'mutfak.local', port: 9100 }],
  ['tcp://[::1]:9101', { kind: 'network', host: '::1', port: 9101 }],
  ['/dev/usb/lp0', { kind: 'usb', path: '/dev/usb/lp0' }],
  ['/dev/ttyUSB1', { kind: 'serial', path: '/dev/ttyUSB1' }],
  ['COM12', { kind: 'windows', path: '\\\\.\\COM12' }],
  ['\\\\kasa-pc\\Fiş Yazıcı', { kind: 'windows', path: '\\\\kasa-pc\\Fiş Yazıcı' }],
])('%s names a printer', (address, parsed) => {
  expect(parsePrinterAddress(address)).toEqual(parsed);
});

test.each([
  '',
  'menu.xlsx',
  '/dev/sda',
  '/dev/usb/lp0/../../sda',
  '/dev/usb/lp0\n',
  'C:\\garson\\garson.db',
  '\\\\kasa-pc\\belgeler\\menu.xlsx',
  '\\\\kasa-pc\\C$',
  '\\\\kasa-pc\\pipe',
  '\\\\.\\PhysicalDrive0',
  'http://mutfak.local:9100',
  'tcp://mutfak.local:25',
  'tcp://mutfak.local:70000',
  'tcp://mutfak.local:9100/path',
])('%j does not name a printer', (address) => {
  expect(parsePrinterAddress(address)).toBeNull();
});

test('a printer is offline after 60 s without a heartbeat, whatever it last said', () => {
  const printer = { agentId: 'agent', lastSeenAt: 1000, state: 'paperOut' } as const;
  expect(printerCondition(printer, 60_999)).toBe('paperOut');
  expect(printerCondition(printer, 61_000)).toBe('offline');
  expect(printerCondition({ ...printer, lastSeenAt: null }, 0)).toBe('offline');
  expect(printerCondition({ ...printer, agentId: null }, 61_000)).toBe('preview');
});

test('past its deadline a waiting job has not printed, and a claimed one may have', () => {
  const job = { error: null, deadlineAt: 500 };
  expect(printProgress({ ...job, status: 'queued' }, 499)).toEqual({ status: 'queued', error: null });
  expect(printProgress({ ...job, status: 'queued' }, 500)).toEqual({ status: 'failed', error: 'expired' });
  expect(printProgress({ ...job, status: 'printing' }, 500)).toEqual({ status: 'failed', error: 'mayHavePrinted' });
  expect(printProgress({ ...job, status: 'printed' }, 500)).toEqual({ status: 'printed', error: null });
});

test('staff hear of a job once it has failed or waited ten seconds', () => {
  const job = { status: 'queued', error: null, queuedAt: 0, deadlineAt: 600_000 } as const;
  expect(needsAttention(job, 9_999)).toBe(false);
  expect(needsAttention(job, 10_000)).toBe(true);
  expect(needsAttention({ ...job, status: 'failed', error: 'badAddress' }, 1)).toBe(true);
  expect(needsAttention({ ...job, status: 'previewed' }, 10_000)).toBe(false);
});
