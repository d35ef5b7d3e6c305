import { decodeJob } from '@garson/print-agent/testing';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { printable } from './characters';
import type { PaperDocument } from './document';
import { encodeDrawerPulse, encodePaper } from './escpos';
import { layOut, type PaperSettings } from './layout';

function print(document: PaperDocument, settings: PaperSettings) {
  const bytes = encodePaper(layOut(document, settings), settings);
  return decodeJob(bytes, { columns: settings.columns, turkishCodePage: settings.codePage });
}

const NARROW = { columns: 32, codePage: 13 };

describe('letters', () => {
  const turkish: PaperDocument = [{ kind: 'text', text: 'ğĞşŞıİçÇöÖüÜ kâğıt' }];

  test.each([13, 61, 37, 29, 8])('Turkish reads right where CP857 is number %i', (codePage) => {
    expect(print(turkish, { columns: 32, codePage }).text).toBe('ğĞşŞıİçÇöÖüÜ kâğıt');
  });

  test('a printer without the code page gets plain letters', () => {
    expect(print(turkish, { columns: 32, codePage: null }).text).toBe('gGsSiIcCoOuU kagit');
  });

  test('what a phone keyboard types is kept readable', () => {
    expect(printable('₺50 “az” s\u0327ekerli – Ali’ye… 👍🏽', true)).toBe('TL50 "az" şekerli - Ali\'ye... ?');
    expect(printable('1½ porsiyon', false)).toBe('1 1/2 porsiyon');
  });

  test.each([13, null])('no character up to U+FFFF becomes a command (code page %s)', (codePage) => {
    const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));
    const forms = new Set([...characters, '😀', '𝐀'].flatMap((each) => [...printable(each, codePage !== null)]));
    const settings = { columns: 48, codePage };
    // Each is followed by what would make a drawer pulse or a cut of a control byte.
    const document: PaperDocument = [...forms].map((form) => ({ kind: 'text', text: `${form}p022 ${form}V0` }));
    const printout = print(document, settings);
    expect(printout).toMatchObject({ cuts: 1, drawerPulses: 0 });
    expect(printout.text.split('\n')).toEqual(
      [...forms].map((form) => `${form}p022 ${form}V0`.replace(/^ | (?= )/g, '')),
    );
  });
});

describe('layout', () => {
  test('items share an amount column as wide as the widest amount', () => {
    const { text } = print(
      [
        { kind: 'row', lead: '1 ', text: 'Fırında kaymaklı ayva tatlısı', amount: '95,00' },
        { kind: 'row', lead: '9 ', text: 'Rakı 100 cl', amount: '123.456,00' },
      ],
      NARROW,
    );
    expect(text.split('\n')).toEqual([
      '1 Fırında kaymaklı         95,00',
      '  ayva tatlısı',
      '9 Rakı 100 cl         123.456,00',
    ]);
  });

  test('an amount too wide to share a line is never broken', () => {
    const { text } = print([{ kind: 'row', text: 'TOPLAM', amount: '123.456,00 TL', size: 'large' }], NARROW);
    expect(text.split('\n')).toEqual(['TOPLAM', '   123.456,00 TL']);
  });

  test('whatever the text, the printer prints exactly the lines of the preview', () => {
    const text = fc.oneof(fc.string({ unit: 'binary', maxLength: 60 }), fc.lorem({ maxCount: 15 }));
    const size = fc.constantFrom(undefined, 'tall' as const, 'large' as const);
    const block = fc.oneof(
      fc.record({ kind: fc.constantFrom('text' as const, 'centered' as const), text, size, bold: fc.boolean() }),
      fc.record({ kind: fc.constant('banner' as const), text }),
      fc.record({
        kind: fc.constant('row' as const),
        text,
        size,
        lead: fc.constant('12 '),
        amount: fc.constant('9,50'),
      }),
    );
    const settings = fc.record({ columns: fc.constantFrom(32, 42, 48), codePage: fc.constantFrom(13, 61, null) });
    const sizeOf = ({ width, height }: { width: number; height: number }) =>
      width === 2 ? 'large' : height === 2 ? 'tall' : 'normal';
    fc.assert(
      fc.property(fc.array(block, { maxLength: 5 }), settings, (document, paper) => {
        const preview = layOut(document, paper);
        const printed = print(document, paper).lines.slice(0, preview.length);
        expect(printed.map((line) => [line.text, sizeOf(line), line.bold, line.inverted])).toEqual(
          preview.map((line) =>
            line.text ? [line.text, line.size, line.bold, line.inverted] : ['', 'normal', false, false],
          ),
        );
      }),
      { seed: 857, numRuns: 150 },
    );
  });
});

test('the drawer pulse moves no paper', () => {
  const printout = decodeJob(encodeDrawerPulse(NARROW), { columns: 32, turkishCodePage: 13 });
  expect(printout).toEqual({ lines: [], text: '', cuts: 0, drawerPulses: 1 });
});

test('the fake printer refuses a command that it does not know', () => {
  const bytes = Uint8Array.of(...encodeDrawerPulse(NARROW), 0x1b, 0x3d, 0x00);
  expect(() => decodeJob(bytes, { columns: 32, turkishCodePage: 13 })).toThrow('Unknown command 1b3d');
});
