import { expect, test } from 'vitest';
import { kurus } from './money';
import { optionsProblem } from './option-groups';

const group = (name, min, max, deltas) => ({
  name,
  min,
  max,
  options: Object.entries(deltas).map(([name, priceDelta]) => ({ name, priceDelta })),
});
const portion = group('Porsiyon', 1, 1, { Tam: 0, Yarım: -60_00 });
const many = Object.fromEntries(Array.from({ length: 30 }, (_, index) => [`Meze ${index}`, 0]));

test.each([
  [[group('Sos', 0, 1, {})], '“Sos” grubunda hiç seçenek yok.'],
  [[group('Sos', 0, 0, { Acı: 0 })], '“Sos” grubunda en çok seçim sayısı 1’den küçük olamaz.'],
  [[group('Sos', 2, 1, { Acı: 0, Sade: 0 })], '“Sos” grubunda en az seçim (2), en çok seçimden (1) büyük olamaz.'],
  [[group('Sos', 2, 3, { Acı: 0 })], '“Sos” grubunda en az 2 seçim isteniyor, ama 1 seçenek var.'],
  [[group('Sos', 0, 1, { Acı: 0, ACI: 0 })], '“Sos” grubunda “ACI” iki kez yazılmış.'],
  [[portion, portion], '“Porsiyon” adında iki seçenek grubu var.'],
  [[group('Soğuk', 30, 30, many), group('Sıcak', 30, 30, many)], 'Bir üründe toplam en çok 50 seçim zorunlu olabilir.'],
  [
    [portion, group('Çıkar', 0, 2, { Etsiz: -50_00, Pilavsız: -5_00, Yoğurtsuz: -1_00 })],
    '“Yarım”, “Etsiz”, “Pilavsız” seçilince fiyat sıfırın altına düşüyor: −₺15,00.',
  ],
])('an impossible group is refused by its cause: %#', (groups, problem) => {
  expect(optionsProblem(kurus(100_00), groups)).toBe(problem);
});

test('a required extra may make up for a half portion, and a price may come to nothing', () => {
  expect(optionsProblem(kurus(50_00), [portion, group('Et', 1, 1, { Dana: 10_00, Kuzu: 30_00 })])).toBeNull();
  expect(optionsProblem(kurus(50_00), [portion, group('Et', 0, 1, { Dana: 10_00 })])).not.toBeNull();
});
