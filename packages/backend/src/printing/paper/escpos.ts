import type { PaperLine } from '@garson/contract';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { PaperSettings } from './layout';

const SCALES = { normal: [1, 1], tall: [1, 2], large: [2, 2] } as const;
const DRAWER_PULSE = [0x1b, 0x70, 0x00, 0x19, 0xfa];

/** Plain letters are the same on every page, and every printer has page 0. */
function pageOf({ codePage }: PaperSettings): number {
  return codePage ?? 0;
}

/** ESC @, FS ., ESC t: in this order, because a reset puts many clones back into Chinese mode. */
function preamble(settings: PaperSettings): number[] {
  return [0x1b, 0x40, 0x1c, 0x2e, 0x1b, 0x74, pageOf(settings)];
}

function encoderFor(codePage: number, columns: number): ReceiptPrinterEncoder {
  return new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns,
    codepageMapping: { cp857: codePage },
    newline: '\n',
    feedBeforeCut: 4,
  }).codepage('cp857');
}

export function encodePaper(lines: PaperLine[], settings: PaperSettings): Uint8Array {
  const parts: Uint8Array[] = [Uint8Array.from(preamble(settings))];
  let codePage = pageOf(settings);
  let encoder = encoderFor(codePage, settings.columns);

  for (const { text, size, bold, inverted, codePage: wanted = pageOf(settings) } of lines) {
    // An encoder knows one number for CP857, and the test slip tries several.
    if (wanted !== codePage) {
      parts.push(encoder.encode());
      codePage = wanted;
      encoder = encoderFor(codePage, settings.columns);
    }
    const [width, height] = SCALES[size];
    encoder.bold(bold).invert(inverted).size(width, height).text(text);
    encoder.bold(false).invert(false).size(1, 1).newline();
  }
  return Buffer.concat([...parts, encoder.cut('partial').encode()]);
}

export function encodeDrawerPulse(settings: PaperSettings): Uint8Array {
  return Uint8Array.from([...preamble(settings), ...DRAWER_PULSE]);
}
