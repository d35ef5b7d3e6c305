import { TURKISH_CODE_PAGES } from '@garson/domain';
import type { Block, PaperDocument } from './document';
import { heading, type Letterhead } from './parts';

export function testSlip(printer: { name: string; codePage: number | null }, letterhead: Letterhead): PaperDocument {
  const codePages = new Set([...TURKISH_CODE_PAGES, ...(printer.codePage === null ? [] : [printer.codePage])]);
  return [
    ...heading('DENEME FİŞİ', letterhead),
    { kind: 'row', text: 'Yazıcı', amount: printer.name.slice(0, 20) },
    { kind: 'row', text: 'Kod sayfası', amount: `${printer.codePage ?? 'yok'}` },
    { kind: 'rule' },
    { kind: 'text', text: 'Türkçe harfleri doğru çıkan satırın numarasını panelde seçin:' },
    { kind: 'gap' },
    ...[...codePages].map((codePage): Block => ({ kind: 'letters', codePage })),
    { kind: 'gap' },
    { kind: 'text', text: 'Cetvel tek satıra sığıyor ve kâğıdı dolduruyorsa genişlik doğrudur:' },
    { kind: 'ruler' },
  ];
}
