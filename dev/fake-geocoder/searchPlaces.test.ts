import { expect, test } from 'vitest';
import { searchPlaces } from './searchPlaces';

test.each([
  ['Parkstraße 12, 50968 Köln', 1],
  ['Hauptstraße 1', 3],
  ['Hauptstraße 1, 99999 Nirgendwo', 0],
  ['', 0],
])('"%s" has %i matches', (query, expectedCount) => {
  expect(searchPlaces(query)).toHaveLength(expectedCount);
});

test('a street without a number has the rank of a street', () => {
  expect(searchPlaces('Parkstraße, Köln')[0].place_rank).toBe(26);
});
