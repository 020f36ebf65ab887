import { expect, test } from 'vitest';
import { parsePorts, readStackSettings } from '../stack/settings';
import { getRequiredPorts, parseParts } from './parts';

const settings = readStackSettings({}, parsePorts('DEV_BASE_PORT', '8080'));

test('no argument selects every part', () => {
  expect(parseParts([])).toEqual(['server', 'console', 'preview', 'metro']);
});

test('an unknown part is refused with the list of parts', () => {
  expect(() => parseParts(['sever'])).toThrow('choose from server, console, preview, metro');
});

test("only the selected parts' ports must be free", () => {
  expect(getRequiredPorts(['preview'], settings)).toEqual([8083]);
});
