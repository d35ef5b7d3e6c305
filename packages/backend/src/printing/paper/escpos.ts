import type { PaperLine } from '@garson/contract';
import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { PaperSettings } from './layout';

const SCALES = { normal: [1, 1], tall: [1, 2], large: [2, 2] } as const;
const DRAWER_PULSE = [0x1b, 0x70, 0x00, 0x19, 0xfa];

function selectCodePage(codePage: number): number[] {
  return [0x1b, 0x74, codePage];
}

/** ESC @, FS ., ESC t: in this order, because a reset puts many clones back into Chinese mode. */
function preamble(codePage: number): number[] {
  return [0x1b, 0x40, 0x1c, 0x2e, ...selectCodePage(codePage)];
}

export function encodePaper(lines: PaperLine[], settings: PaperSettings): Uint8Array {
  // Plain letters are the same on every page, and every printer has page 0.
  const codePage = settings.codePage ?? 0;
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: settings.columns,
    codepageMapping: { cp857: codePage },
    newline: '\n',
    feedBeforeCut: 4,
  }).codepage('cp857');

  for (const line of lines) {
    const [width, height] = SCALES[line.size];
    encoder.bold(line.bold).invert(line.inverted).size(width, height);
    if (line.codePage === undefined) encoder.text(line.text);
    else encoder.raw(selectCodePage(line.codePage)).text(line.text).raw(selectCodePage(codePage));
    encoder.bold(false).invert(false).size(1, 1).newline();
  }
  return Buffer.concat([Uint8Array.from(preamble(codePage)), encoder.cut('partial').encode()]);
}

export function encodeDrawerPulse(settings: PaperSettings): Uint8Array {
  return Uint8Array.from([...preamble(settings.codePage ?? 0), ...DRAWER_PULSE]);
}
