import { execFileSync } from 'node:child_process';
import { constants } from 'node:fs';
import { mkdtemp, open, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDevicePrinter } from './device';
import { BadAddressError } from './link';
import { openPrinter } from './open';

async function tempFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'garson-device-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** A named pipe stands in for the device: it takes bytes until its buffer is full, and then says "try again". */
async function fakeDevice() {
  const path = join(await tempFolder(), 'lp0');
  execFileSync('mkfifo', [path]);
  const printerSide = await open(path, constants.O_RDONLY | constants.O_NONBLOCK);
  onTestFinished(() => printerSide.close());
  return { path, printerSide };
}

test('a job reaches a device byte for byte', async () => {
  const { path, printerSide } = await fakeDevice();
  const link = await openDevicePrinter('serial', path);
  await link.send(Uint8Array.of(0x1b, 0x40, 0xa7, 0x0a), 5000);
  await link.close();
  const { buffer, bytesRead } = await printerSide.read();
  expect([...buffer.subarray(0, bytesRead)]).toEqual([0x1b, 0x40, 0xa7, 0x0a]);
});

test('more jammed devices than Node has file threads hold up no other device', async () => {
  const jam = async () => {
    const { path, printerSide } = await fakeDevice();
    const link = await openDevicePrinter('serial', path);
    const sending = link.send(new Uint8Array(2_000_000), 60_000).catch(() => 'failed');
    return { printerSide, sending: sending.finally(() => link.close()) };
  };
  const jammed = await Promise.all(Array.from({ length: 6 }, jam));

  const { path, printerSide } = await fakeDevice();
  const link = await openDevicePrinter('serial', path);
  await link.send(Uint8Array.of(1, 2, 3), 5000);
  await link.close();
  expect((await printerSide.read()).bytesRead).toBe(3);

  await Promise.all(jammed.map((device) => device.printerSide.close()));
  expect(await Promise.all(jammed.map(({ sending }) => sending))).toEqual(Array(6).fill('failed'));
});

test('a device that takes no more bytes times out', async () => {
  const link = await openDevicePrinter('serial', (await fakeDevice()).path);
  await expect(link.send(new Uint8Array(2_000_000), 30)).rejects.toThrow(/timeout/);
  await link.close();
});

test('no file is created or overwritten, whatever the address says', async () => {
  const folder = await tempFolder();
  const file = join(folder, 'accounts.txt');
  await writeFile(file, 'untouched');

  await expect(openPrinter(file, 100)).rejects.toThrow(BadAddressError);
  await expect(openPrinter(`/dev/usb/lp0/../../..${file}`, 100)).rejects.toThrow(BadAddressError);
  await expect(openDevicePrinter('usb', file)).rejects.toThrow(BadAddressError);
  await expect(openDevicePrinter('windows', join(folder, 'COM3'))).rejects.toThrow(BadAddressError);
  await expect(openDevicePrinter('usb', join(folder, 'lp0'))).rejects.toThrow(/ENOENT/);

  expect(await readdir(folder)).toEqual(['accounts.txt']);
  expect(await readFile(file, 'utf8')).toBe('untouched');
});
