import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { decodeJob, type PrinterModel, type Printout } from './decode';

/** `silent` prints but never answers status. `jammed` answers, takes a job's bytes and then never closes. */
type Condition = 'ready' | 'paperLow' | 'paperOut' | 'coverOpen' | 'error' | 'silent' | 'jammed';

// The answers to DLE EOT 1, 2 and 4.
const ANSWERS: Record<Condition, Record<number, number>> = {
  ready: { 1: 0x12, 2: 0x12, 4: 0x12 },
  jammed: { 1: 0x12, 2: 0x12, 4: 0x12 },
  paperLow: { 1: 0x12, 2: 0x12, 4: 0x1e },
  paperOut: { 1: 0x1a, 2: 0x32, 4: 0x7e },
  coverOpen: { 1: 0x1a, 2: 0x16, 4: 0x12 },
  error: { 1: 0x1a, 2: 0x52, 4: 0x12 },
  silent: {},
};

export interface FakePrinter {
  readonly address: string;
  condition: Condition;
  statusRequests: number;
  /** Called when the last byte of a job has arrived. */
  onJob: () => void;
  /** Every job received, strictly decoded. Throws if any of them holds what a printer should not be sent. */
  printouts(): Printout[];
  /** Resets its connections, as a printer does that comes back from a power cut. */
  switchOff(): Promise<void>;
  switchOn(): Promise<void>;
}

/** A network printer on loopback. Like a real one, it serves one connection at a time and makes the others wait. */
export async function startFakePrinter(model: Partial<PrinterModel> = {}): Promise<FakePrinter> {
  const jobs: Buffer[] = [];
  const connections: Socket[] = [];

  function serve(socket: Socket): void {
    let received = Buffer.alloc(0);
    let hasStarted = false;
    socket.on('data', (chunk: Buffer) => {
      received = Buffer.concat([received, chunk]);
      while (!hasStarted && received.length >= 3 && received.readUInt16BE() === 0x1004) {
        printer.statusRequests += 1;
        const answer = ANSWERS[printer.condition][received.readUInt8(2)];
        if (answer !== undefined) socket.write(Buffer.of(answer));
        received = received.subarray(3);
      }
      hasStarted ||= received.length >= 3;
    });
    socket.on('end', () => {
      if (received.length > 0) {
        jobs.push(received);
        printer.onJob();
      }
      if (!hasStarted || printer.condition !== 'jammed') socket.end();
      else release(socket);
    });
    socket.resume();
  }

  const jammed = new Set<Socket>();
  function release(socket: Socket): void {
    const index = connections.indexOf(socket);
    if (index === -1) return;
    connections.splice(index, 1);
    if (!socket.destroyed) jammed.add(socket);
    if (index === 0 && connections[0]) serve(connections[0]);
  }

  const server = createServer({ allowHalfOpen: true, pauseOnConnect: true, noDelay: true }, (socket) => {
    socket.on('error', () => socket.destroy());
    socket.on('close', () => release(socket));
    if (connections.push(socket) === 1) serve(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const bound = server.address();
  if (bound === null || typeof bound === 'string') throw new Error('The fake printer has no port');

  const printer: FakePrinter = {
    address: `tcp://127.0.0.1:${bound.port}`,
    condition: 'ready',
    statusRequests: 0,
    onJob: () => {},
    printouts: () => jobs.map((job) => decodeJob(job, { columns: 48, turkishCodePage: 13, ...model })),
    async switchOff() {
      if (!server.listening) return;
      const closed = once(server.close(), 'close');
      for (const socket of [...connections, ...jammed]) {
        if (socket.writable) socket.resetAndDestroy();
        else socket.destroy();
      }
      await closed;
    },
    async switchOn() {
      await once(server.listen(bound.port, '127.0.0.1'), 'listening');
    },
  };
  return printer;
}
