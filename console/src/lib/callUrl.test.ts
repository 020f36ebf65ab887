import { expect, test } from 'vitest';
import { getCallUrl } from './callUrl';

test.each([
  ['+49 (0)221 123', 'tel:+49221123'],
  ['0049 (0)221 123', 'tel:0049221123'],
  ['(0)221 / 12-3', 'tel:0221123'],
])('%s is dialled as %s', (phone, expectedUrl) => {
  expect(getCallUrl(phone)).toBe(expectedUrl);
});
