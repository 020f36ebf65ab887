import { expect, test } from 'vitest';
import { matchLanguage } from './languages';

test('matchLanguage takes the first supported locale', () => {
  expect(matchLanguage(['fr-FR', 'uk_UA', 'de'])).toBe('uk');
});

test('matchLanguage falls back to English', () => {
  expect(matchLanguage(['fr-FR'])).toBe('en');
});
