import { normalizeNote } from './timerState';

test('a blank note is null', () => {
  expect(normalizeNote(' \n')).toBeNull();
});

test('a note loses the NUL characters that the server cannot store', () => {
  expect(normalizeNote('a\0b')).toBe('ab');
});

test('the length limit of a note splits no emoji', () => {
  expect(normalizeNote('👍'.repeat(501))).toBe('👍'.repeat(500));
});
