import { expect, test } from 'vitest';
import { decodeSignInQr, encodeSignInQr } from './signInQr';

test('a card decodes to its code', () => {
  expect(decodeSignInQr(encodeSignInQr('K7MP4XTA'))).toBe('K7MP4XTA');
});

test('a foreign QR code has no code', () => {
  expect(decodeSignInQr('https://example.org/menu')).toBeNull();
});
