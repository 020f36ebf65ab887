import type { TextDirection } from '@klarzeit/common';

const leftToRightIsolate = '\u2066';
const firstStrongIsolate = '\u2068';
const popIsolate = '\u2069';

/** Keeps a range such as "09:30–11:30" in its order inside right-to-left text. */
export function isolateLeftToRight(text: string, direction: TextDirection): string {
  return direction === 'rtl' ? leftToRightIsolate + text + popIsolate : text;
}

/** Keeps the numbers and punctuation of a Latin name or note in place inside right-to-left text. */
export function isolateUserText(text: string, direction: TextDirection): string {
  return direction === 'rtl' ? firstStrongIsolate + text + popIsolate : text;
}
