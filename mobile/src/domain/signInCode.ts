import { normalizeInput } from '@klarzeit/common';

export const signInCodeLength = 8;

const demoCodes = ['DEMO', 'ДЕМО'];

/** Drops spaces and dashes. The server also maps Cyrillic look-alike letters. */
export function normalizeSignInCode(input: string): string {
  return normalizeInput(input)
    .replace(/[\s\-\u200b\u2010-\u2015\u2212]/g, '')
    .toUpperCase();
}

export function isDemoCode(normalizedCode: string): boolean {
  return demoCodes.includes(normalizedCode);
}
