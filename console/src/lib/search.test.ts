import { expect, test } from 'vitest';
import { matchesSearch } from './search';

test('ignores case and accents', () => {
  expect(matchesSearch('sukru YILDIZ', 'Şükrü Yıldız')).toBe(true);
});

test('requires every word', () => {
  expect(matchesSearch('hotel weber', 'Hotel Domblick', null)).toBe(false);
});
