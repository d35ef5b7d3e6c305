import { constants } from 'node:fs';
import { type FileHandle, open } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { hasCode } from '../errors';
import { BadAddressError, type PrinterLink } from './link';

const BUSY_PAUSE_MS = 5;
const RESET = Uint8Array.of(0x1b, 0x40);

function busyAsZero(error: unknown): number {
  if (hasCode(error, 'EAGAIN')) return 0;
  throw error;
}

async function writeAll(file: FileHandle, bytes: Uint8Array, signal: AbortSignal): Promise<void> {
  for (let offset = 0; offset < bytes.length; ) {
    signal.throwIfAborted();
    const written = await file.write(bytes, offset).then(({ bytesWritten }) => bytesWritten, busyAsZero);
    if (written === 0) await sleep(BUSY_PAUSE_MS);
    offset += written;
  }
}

async function readByte(file: FileHandle, signal: AbortSignal): Promise<number | null> {
  const answer = Buffer.alloc(64);
  while (!signal.aborted) {
    const count = await file.read(answer).then(({ bytesRead }) => bytesRead, busyAsZero);
    if (count > 0) return answer.readUInt8(count - 1);
    await sleep(BUSY_PAUSE_MS);
  }
  return null;
}

/**
 * Opens without creating or truncating, and without blocking: a jammed printer must not hold one of Node's few
 * file threads. Only USB is asked for status, since a serial port in its default mode would echo the answer back.
 */
export async function openDevicePrinter(kind: 'usb' | 'serial' | 'windows', path: string): Promise<PrinterLink> {
  if ((kind === 'windows') !== (process.platform === 'win32')) {
    throw new BadAddressError(`${path} bu işletim sisteminde bir yazıcı değil`);
  }
  const access = kind === 'usb' ? constants.O_RDWR : constants.O_WRONLY;
  const file = await open(path, kind === 'windows' ? access : access | constants.O_NONBLOCK | constants.O_NOCTTY);
  if (kind !== 'windows') {
    const stats = await file.stat();
    if (stats.isFile() || stats.isBlockDevice()) {
      await file.close();
      throw new BadAddressError(`${path} bir yazıcı değil, dosya`);
    }
  }

  return {
    isOpen: () => true,

    async ask(request, timeoutMs) {
      if (kind !== 'usb') return null;
      const signal = AbortSignal.timeout(timeoutMs);
      try {
        await writeAll(file, request, signal);
        return await readByte(file, signal);
      } catch {
        return null;
      }
    },

    async send(bytes, timeoutMs) {
      const signal = AbortSignal.timeout(timeoutMs);
      await writeAll(file, bytes, signal);
      // Linux drops a USB transfer that is under way at close, and accepts another only once it is through.
      if (kind === 'usb') await writeAll(file, RESET, signal);
    },

    close: () => file.close(),
  };
}
