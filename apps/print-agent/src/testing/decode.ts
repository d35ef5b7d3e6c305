import iconv from 'iconv-lite';

interface DecodedLine {
  text: string;
  width: number;
  height: number;
  bold: boolean;
  inverted: boolean;
}

export interface Printout {
  lines: DecodedLine[];
  text: string;
  cuts: number;
  drawerPulses: number;
}

export interface PrinterModel {
  columns: number;
  /** The number under which this printer files CP857. Any other page prints as CP437. */
  turkishCodePage: number | null;
}

const PLAIN = { width: 1, height: 1, bold: false, inverted: false };
const hex = (bytes: Uint8Array) => Buffer.from(bytes).toString('hex');

/**
 * Reads a job as a fussy printer would, and throws on anything that a job has no reason to hold: an unknown command,
 * a line wider than the paper, text in Chinese mode, or a cut through the text.
 */
export function decodeJob(bytes: Uint8Array, model: PrinterModel): Printout {
  if (!hex(bytes).startsWith('1b401c2e1b74')) throw new Error('A job must begin with ESC @, FS ., ESC t');
  const printout: Printout = { lines: [], text: '', cuts: 0, drawerPulses: 0 };
  let style = { ...PLAIN };
  let line: DecodedLine = { ...PLAIN, text: '' };
  let usedColumns = 0;
  let codePage = 0;
  let isChineseMode = true;
  let position = 0;

  const next = (allowed?: number[]) => {
    const byte = bytes[position++];
    if (byte === undefined) throw new Error('The job ends inside a command');
    if (allowed && !allowed.includes(byte)) throw new Error(`Unexpected argument ${byte} at byte ${position - 1}`);
    return byte;
  };

  const commands: Record<string, () => void> = {
    '1b40': () => {
      style = { ...PLAIN };
      codePage = 0;
      isChineseMode = true;
    },
    '1c2e': () => {
      isChineseMode = false;
    },
    '1b74': () => {
      codePage = next();
    },
    '1b45': () => {
      style.bold = next([0, 1]) === 1;
    },
    '1d42': () => {
      style.inverted = next([0, 1]) === 1;
    },
    '1d21': () => {
      const size = next([0x00, 0x01, 0x11]);
      style = { ...style, width: (size >> 4) + 1, height: (size & 0x0f) + 1 };
    },
    '1d56': () => {
      next([0, 1]);
      const fed = printout.lines.slice(-4).filter(({ text }) => text === '').length;
      if (line.text !== '' || fed < 4) throw new Error('A cut needs four blank lines before it');
      printout.cuts += 1;
    },
    '1b70': () => {
      for (const argument of [0x00, 0x19, 0xfa]) next([argument]);
      printout.drawerPulses += 1;
    },
  };

  while (position < bytes.length) {
    const byte = next();
    if (byte === 0x0a) {
      printout.lines.push(line);
      line = { ...PLAIN, text: '' };
      usedColumns = 0;
    } else if (byte < 0x20 || byte === 0x7f) {
      const name = hex(bytes.subarray(position - 1, ++position));
      const command = commands[name];
      if (!command) throw new Error(`Unknown command ${name} at byte ${position - 2}`);
      command();
    } else {
      if (isChineseMode) throw new Error('Text sent in Chinese mode');
      usedColumns += style.width;
      if (usedColumns > model.columns) throw new Error(`A line is wider than the paper: ${line.text}`);
      const character = iconv.decode(Buffer.of(byte), codePage === model.turkishCodePage ? 'cp857' : 'cp437');
      line = { ...style, text: line.text + character };
    }
  }
  if (line.text !== '') throw new Error(`A line was never ended: ${line.text}`);
  return {
    ...printout,
    text: printout.lines
      .map(({ text }) => text)
      .join('\n')
      .trimEnd(),
  };
}
