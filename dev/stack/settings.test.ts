import { expect, test } from 'vitest';
import { getServerEnvironment } from './serverEnvironment';
import { parsePorts, readStackSettings } from './settings';

const ports = parsePorts('DEV_BASE_PORT', '8080');

test('the base port shifts every port', () => {
  const shiftedPorts = parsePorts('DEV_BASE_PORT', '9080');

  expect(Object.values(shiftedPorts)).toEqual(Object.values(ports).map(port => port + 1000));
});

test.each(['', 'abc', '80', '70000'])('the base port "%s" is refused by name', value => {
  expect(() => parsePorts('DEV_BASE_PORT', value)).toThrow('DEV_BASE_PORT must be a port');
});

test("a test database replaces the developer's and keeps the rest of DATABASE_URL", () => {
  const environment = { DATABASE_URL: 'postgres://ana:secret@db:5433/mine?sslmode=disable' };

  const { databaseUrl } = readStackSettings(environment, ports, 'klarzeit_e2e');

  expect(databaseUrl).toBe('postgres://ana:secret@db:5433/klarzeit_e2e?sslmode=disable');
});

test('stacks with different databases get different secrets', () => {
  const getSecret = name => getServerEnvironment(readStackSettings({}, ports, name), '').APP_SECRET;

  expect(getSecret('first')).not.toBe(getSecret('second'));
});
