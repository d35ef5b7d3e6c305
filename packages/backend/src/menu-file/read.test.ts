import { LIMITS } from '@garson/domain';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { checkMenuFile } from './check';
import { readMenuFile } from './read';

const MENU = [
  { category: 'Çorbalar', name: 'İşkembe', price: 180_50 },
  { category: 'Çorbalar', name: 'Yoğurtlu düğün çorbası', price: 160_00 },
  { category: 'İçecekler', name: 'Rakı, 70 cl', price: 2400_00 },
  { category: 'İçecekler', name: 'Şalgam', price: 19_99 },
];

const SEMICOLONS = `Kategori;Ürün Adı;Fiyat
Çorbalar;İşkembe;180,5
Çorbalar;Yoğurtlu düğün çorbası;160
İçecekler;Rakı, 70 cl;2.400,00
İçecekler;Şalgam;19,99
`;

const csv = (...lines: string[]) => Buffer.from(lines.join('\n'));
const xlsx = (rows: (string | number | null)[][]) => writeExcelFile(rows).toBuffer();
const itemsOf = async (bytes: Uint8Array) => {
  const { additions, problems } = await checkMenuFile(bytes);
  expect(problems).toEqual([]);
  return additions.map(({ category, name, price }) => ({ category, name, price }));
};
const problemsOf = async (bytes: Uint8Array) =>
  (await checkMenuFile(bytes)).problems.map(({ row, message }) => `${row}: ${message}`);

describe('one menu, saved in different ways, gives the same items', () => {
  const saved: Record<string, () => Uint8Array | Promise<Uint8Array>> = {
    'semicolons and decimal commas': () => csv(SEMICOLONS),
    'Windows-1254 with CRLF': () => iconv.encode(SEMICOLONS.replaceAll('\n', '\r\n'), 'windows-1254'),
    'UTF-8 with a byte-order mark': () => csv(`\ufeff${SEMICOLONS}`),
    'UTF-16 with tabs': () => iconv.encode(SEMICOLONS.replaceAll(';', '\t'), 'utf-16le', { addBOM: true }),
    'decomposed letters, as from a Mac': () => csv(SEMICOLONS.normalize('NFD')),
    'a title, empty rows, a total and a footnote': () =>
      csv(
        'Lezzet Durağı, 2027, kış, fiyat listesi;;',
        '',
        SEMICOLONS.replace('İçecekler', ';;\n\nİçecekler'),
        'TOPLAM;;2.760,49',
        'Fiyatlarımıza KDV dahildir.;;',
      ),
    'currency signs': () =>
      csv(SEMICOLONS.replace('180,5', '₺180,50').replace('160', '160 TL').replace('2.400,00', '2.400\u00a0₺')),
    'English headings in another order, with commas': () =>
      csv(
        'UNIT PRICE,item_name,Category',
        '180.50,İşkembe,Çorbalar',
        '160,Yoğurtlu düğün çorbası,Çorbalar',
        '"2,400.00","Rakı, 70 cl",İçecekler',
        '"19,99",Şalgam,İçecekler',
      ),
    'other Turkish wording, in capitals': () =>
      csv(SEMICOLONS.replace('Kategori;Ürün Adı;Fiyat', 'ÜRÜN GRUBU;YEMEK İSMİ;SATIŞ FİYATI (KDV DAHİL, ₺)')),
    'categories as heading rows': () =>
      csv(
        'Ürün;Fiyat',
        'Çorbalar;',
        'İşkembe;180,50',
        'Yoğurtlu düğün çorbası;160',
        '',
        '--- İçecekler ---',
        'Rakı, 70 cl;2.400',
        'Şalgam;19,99',
      ),
    'the header repeated under each heading': () =>
      csv(
        'Menümüz',
        'Çorbalar',
        'Ürün;Fiyat',
        'İşkembe;180,50',
        'Yoğurtlu düğün çorbası;160',
        'İçecekler',
        'Ürün;Fiyat',
        'Rakı, 70 cl;2.400',
        'Şalgam;19,99',
      ),
    'a workbook with numbers, a margin and merged category cells': () =>
      xlsx([
        [null, 'Menü'],
        [],
        [null, 'No', 'Kategori', 'Ürün', 'Alış fiyatı', 'Fiyat'],
        [null, 1, 'Çorbalar', 'İşkembe', 60, 180.5],
        [null, 2, null, 'Yoğurtlu düğün çorbası', 50, '160 TL'],
        [null, 3, 'İçecekler', 'Rakı, 70 cl', 900, 2400],
        [null, 4, null, 'Şalgam', 5, 19.99],
      ]),
    'a workbook with a sheet for each category': () =>
      writeExcelFile([
        { sheet: 'Notlar', data: [['Kışın güncellendi']] },
        ...['Çorbalar', 'İçecekler'].map((sheet) => ({
          sheet,
          data: [['Ürün', 'Fiyat'], ...MENU.filter((i) => i.category === sheet).map((i) => [i.name, i.price / 100])],
        })),
      ]).toBuffer(),
  };

  test.each(Object.entries(saved))('%s', async (_, save) => {
    expect(await itemsOf(await save())).toEqual(MENU);
  });
});

test('a one-row Windows-1254 file keeps its Turkish letters', async () => {
  const bytes = iconv.encode('Name;Price\nŞiş;90', 'windows-1254');
  expect(await itemsOf(bytes)).toEqual([{ category: 'Genel', name: 'Şiş', price: 90_00 }]);
});

test('the optional columns tell "none" from "not entered"', async () => {
  const { items } = await readMenuFile(
    await xlsx([
      ['Ürün', 'Fiyat', 'KDV', 'İstasyon', 'Alerjenler', 'Kalori', 'Alkol', 'Domuz'],
      ['Künefe', 300, '%10', 'Tatlı', 'süt, Antep fıstığı; GLUTEN', '1.050 kcal', 'Hayır', 'yok'],
      ['Bira', 200, 0.2, 'Yok', 'Yok', 0, 'EVET', null],
      ['Çay', 25],
    ]),
  );
  expect(items).toMatchObject([
    {
      vatRate: 10,
      station: 'Tatlı',
      allergens: ['gluten', 'milk', 'nuts'],
      calories: 1050,
      alcohol: false,
      pork: false,
    },
    { vatRate: 20, station: null, allergens: [], calories: 0, alcohol: true, pork: undefined },
    { vatRate: undefined, station: undefined, allergens: undefined, calories: undefined },
  ]);
});

describe('a doubtful row is reported by number and cause, never guessed at', () => {
  test('bad values', async () => {
    const file = csv(
      'Menü',
      'Kategori;Ürün;Fiyat;Alerjen',
      'Kebap;Adana;1,234',
      '',
      'Kebap;Urfa;',
      'Kebap;;90',
      'Kebap;Beyti;-5;çilek',
      'Kebap;Şiş;400',
      'KEBAP;şiş;450',
    );
    expect(await problemsOf(file)).toEqual([
      expect.stringMatching(/^3: Fiyat.*“1,234”/),
      expect.stringMatching(/^5: Fiyat.*Boş/),
      expect.stringMatching(/^6: Ürün adı: Boş/),
      expect.stringMatching(/^7: Fiyat.*eksi.*“çilek” tanınmadı/),
      expect.stringMatching(/^9: .*8\. satırda da var/),
    ]);
    expect((await checkMenuFile(file)).plan).toBeNull();
  });

  test.each([
    ['in a list without headings', ['Ürün;Fiyat', 'Adana;400', 'Urfa;', 'Beyti;450']],
    ['among headings in capitals', ['Ürün;Fiyat', 'KEBAPLAR;', 'Urfa;', 'Beyti;450']],
    ['at the end of a list with headings', ['Ürün;Fiyat', 'Kebaplar;', 'Urfa;', 'Tatlılar;', 'Künefe;300']],
  ])('a forgotten price does not become a category %s', async (_, lines) => {
    const { problems, skippedRows, newCategories } = await checkMenuFile(csv(...lines));
    expect([...problems, ...skippedRows].map(({ row }) => row)).toContain(3);
    expect(newCategories).not.toContain('Urfa');
  });

  test('a forgotten first price does not become the only category, though a plural does', async () => {
    expect(await problemsOf(csv('Ürün;Fiyat', 'Çay;', 'Ayran;40'))).toEqual([expect.stringMatching(/^2: Fiyat.*Boş/)]);
    expect((await checkMenuFile(csv('Ürün;Fiyat', 'İçecekler;', 'Ayran;40'))).newCategories).toEqual(['İçecekler']);
  });

  test('an unquoted decimal comma in a comma-separated file', async () => {
    expect(await problemsOf(csv('Ürün,Fiyat,Açıklama', 'Çay,25,50,'))).toEqual([expect.stringMatching(/^2: .*tırnak/)]);
  });

  test('a number with a third decimal', async () => {
    const file = await xlsx([
      ['Ürün', 'Fiyat'],
      ['Çay', 1.255],
      ['Su', 0.1 + 0.2],
    ]);
    expect(await problemsOf(file)).toEqual([expect.stringMatching(/^2: .*1,255/)]);
  });
});

describe('a file is refused whole', () => {
  const list = (count: number) => csv('Ürün;Fiyat', ...Array.from({ length: count }, (_, i) => `Ürün ${i};10`));
  const withSheet = async (edit: (xml: string) => string) => {
    const parts = unzipSync(
      await xlsx([
        ['Ürün', 'Fiyat'],
        ['Çay', 25],
      ]),
    );
    const name = 'xl/worksheets/sheet1.xml';
    return zipSync({ ...parts, [name]: strToU8(edit(Buffer.from(parts[name] ?? []).toString())) }, { level: 1 });
  };
  const withRow = (row: string) => withSheet((xml) => xml.replace('</sheetData>', `${row}</sheetData>`));

  test.each([
    ['with no header', async () => csv('Çay;25'), 'unreadableFile', /Başlık satırı/],
    ['with prices only before KDV', async () => csv('Ürün;Fiyat (KDV hariç)', 'Çay;25'), 'unreadableFile', /Başlık/],
    ['with two price columns', async () => csv('Ürün;Fiyat;Yeni fiyat', 'Çay;20;25'), 'unreadableFile', /Yeni fiyat/],
    ['with no items', async () => csv('Ürün;Fiyat'), 'unreadableFile', /hiç ürün yok/],
    ['with an open quote', async () => csv('Ürün;Fiyat', 'Su;5', '"Çay;25'), 'unreadableFile', /3\. satırda/],
    ['in the old Excel format', async () => Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'unreadableFile', /\.xls\b/],
    ['that is not text', async () => Buffer.alloc(4096), 'unreadableFile', /Başlık/],
    ['cut short', async () => (await xlsx([['Ürün']])).subarray(0, 700), 'unreadableFile', /bozuk/],
    ['past 5,000 items', async () => list(5001), 'tooLarge', /5000 ürün/],
    [
      'at the first item too many, without reading on',
      async () => Buffer.concat([list(5001), Buffer.from('\n"Çay;25')]),
      'tooLarge',
      /5000 ürün/,
    ],
    ['with an endless row', async () => csv('Ürün;Fiyat', 'a;'.repeat(100_000)), 'tooLarge', /2\. satırı/],
    ['past 5 MB', async () => Buffer.alloc(LIMITS.menuFileBytes + 1), 'tooLarge', /5 MB/],
    ['that unpacks to far more', () => withSheet((xml) => xml + ' '.repeat(21 * 1024 * 1024)), 'tooLarge', /çok büyük/],
    [
      'with a value in the farthest corner',
      () => withRow('<row r="40000"><c r="XFD40000"><v>1</v></c></row>'),
      'tooLarge',
      /çok büyük/,
    ],
  ])('%s', async (_, make, code, message) => {
    await expect(readMenuFile(await make())).rejects.toMatchObject({ code, message: expect.stringMatching(message) });
  });

  test('but not for 5,000 items, or for formatting that reaches the last row', async () => {
    const emptyEnd = Buffer.from(`\nToplam;50000${'\r\n;'.repeat(1_000_000)}`);
    expect(await itemsOf(Buffer.concat([list(5000), emptyEnd]))).toHaveLength(5000);
    expect(await itemsOf(await withRow('<row r="1048576"><c r="XFD1048576" s="0"/></row>'))).toHaveLength(1);
  });
});

test('a file whose first Turkish letter comes late is still read in its own encoding', async () => {
  const rows = Array.from({ length: 50 }, (_, i) => `Item ${i};10;${'plain '.repeat(70)}`);
  const { items } = await readMenuFile(Buffer.from(['Name;Price;Description', ...rows, 'Şalgam;30;'].join('\n')));
  expect(items.at(-1)?.name).toBe('Şalgam');
});

test('answers written as sentences are understood', async () => {
  const { items } = await readMenuFile(
    csv(
      'Ürün;Fiyat;Alerjen;Alkol;İstasyon',
      'Su;5;Yok.;Hayır.;Yok.',
      'Mantı;300;Gluten, süt ve süt ürünleri ve yumurta içerir.;;',
    ),
  );
  expect(items).toMatchObject([
    { allergens: [], alcohol: false, station: null },
    { allergens: ['gluten', 'eggs', 'milk'] },
  ]);
});
