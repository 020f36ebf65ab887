import { parseWallTime } from '@klarzeit/common';
import { describe, expect, test } from 'vitest';
import { parseDate, parseInteger, parseMoney } from './parseInput';

describe('parseMoney', () => {
  test.each([
    ['25,50', 2550],
    ['25.50', 2550],
    ['25,50 €', 2550],
    ['€ 25,5', 2550],
    ['25,- EUR', 2500],
    ['25', 2500],
    [',5', 50],
    ['19,99', 1999],
    ['1.250,00', 125_000],
    ['1,250.00', 125_000],
    ['٢٥٫٥٠', 2550],
  ])('reads %s as %i cents', (text, expectedCents) => {
    expect(parseMoney(text)).toBe(expectedCents);
  });

  test.each(['', '€', '-5', '1.250', '25,505', '2,5,0', '25 50', '25€50', '25,-50', '1e3', 'abc'])(
    'refuses "%s"',
    text => {
      expect(parseMoney(text)).toBeNull();
    },
  );
});

describe('parseWallTime', () => {
  test.each([
    ['8', '08:00'],
    ['18', '18:00'],
    ['830', '08:30'],
    ['130', '01:30'],
    ['0830', '08:30'],
    ['8:30', '08:30'],
    ['8.30', '08:30'],
    [' 8:30 Uhr ', '08:30'],
    ['24:00', '00:00'],
    ['٨:٣٠', '08:30'],
  ])('reads "%s" as %s', (text, expectedTime) => {
    expect(parseWallTime(text)).toBe(expectedTime);
  });

  test.each(['', '25', '8:60', '8:3', '8,5', '24:01', '8 pm'])('refuses "%s"', text => {
    expect(parseWallTime(text)).toBeNull();
  });
});

describe('parseDate', () => {
  test.each(['01.02.2027', '1.2.27', '1/2/2027', '1.2.', '0102', '01022027', '2027-02-01'])(
    'reads "%s" as 1 February 2027',
    text => {
      expect(parseDate(text, '2027-01-10')).toBe('2027-02-01');
    },
  );

  test.each([
    ['1.1.', '2026-12-14', '2027-01-01'],
    ['30.12.', '2027-01-04', '2026-12-30'],
  ])('reads "%s", given %s, as the nearest such day', (text, referenceDate, expectedDate) => {
    expect(parseDate(text, referenceDate)).toBe(expectedDate);
  });

  test.each(['', '31.02.2027', '1.13.2027', '1.2.1999', '1.2.202'])('refuses "%s"', text => {
    expect(parseDate(text, '2027-01-10')).toBeNull();
  });
});

test.each(['1,5', '-1', '1e3', ''])('parseInteger refuses "%s"', text => {
  expect(parseInteger(text)).toBeNull();
});
