import { expect, test } from 'vitest';
import { businessCodeProblem, nextTableNumber, numberedLabels, suggestBusinessCode } from './premises';

test('a range of tables is numbered after a word, a letter or nothing', () => {
  expect(numberedLabels(' Bahçe ', 9, 11)).toEqual(['Bahçe 9', 'Bahçe 10', 'Bahçe 11']);
  expect(numberedLabels('B', 1, 2)).toEqual(['B1', 'B2']);
  expect(numberedLabels('VIP-', 1, 1)).toEqual(['VIP-1']);
  expect(numberedLabels('', 7, 8)).toEqual(['7', '8']);
  expect(numberedLabels('Bahçe', 5, 1)).toEqual([]);
});

test('numbering carries on after the highest table of the same name', () => {
  const labels = ['Bahçe 2', 'BAHÇE 12', 'Salon 40', 'Ön bahçe 30', 'Köşe', '7'];
  expect(['Bahçe', 'Teras', ''].map((prefix) => nextTableNumber(prefix, labels))).toEqual([13, 1, 8]);
});

test('the code suggested for a business is short, plain and allowed', () => {
  const codes = ['Çınaraltı Ocakbaşı', 'Öz Urfa Kebap', '35 İskele & Bar'].map(suggestBusinessCode);
  expect(codes).toEqual(['cinaralti', 'ozurfa', '35iskele']);
  expect([...codes, 'Şişli-2'].map(businessCodeProblem)).toEqual([undefined, undefined, undefined, undefined]);
  expect(businessCodeProblem('deniz lokantası')).toContain('yalnızca harf');
  expect(businessCodeProblem('d')).toContain('2 ile 40');
});
