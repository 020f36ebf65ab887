import Bugsnag from '@bugsnag/react-native';
import { DrizzleQueryError } from 'drizzle-orm';
import { createCrashReports } from './crashReports';

jest.mock('@bugsnag/react-native', () => ({
  start: jest.fn(),
  notify: jest.fn(),
  setUser: jest.fn(),
}));

beforeEach(() => {
  jest.clearAllMocks();
});

test('a build without a key never starts Bugsnag', () => {
  createCrashReports('').setEmployeeId('employee-id');

  expect(Bugsnag.start).not.toHaveBeenCalled();
  expect(Bugsnag.setUser).not.toHaveBeenCalled();
});

test('the user is the employee id alone, and is cleared at sign-out', () => {
  const crashReports = createCrashReports('key');

  crashReports.setEmployeeId('employee-id');
  crashReports.setEmployeeId(null);

  expect(Bugsnag.setUser.mock.calls).toEqual([['employee-id'], [undefined]]);
});

test("a failed query's coordinates are not reported", () => {
  createCrashReports('key');
  const { message } = new DrizzleQueryError('update gps_fixes set lat = ?', [
    50.9087,
    'two\nlines',
  ]);
  const event = { errors: [{ errorMessage: message }] };

  Bugsnag.start.mock.lastCall[0].onError(event);

  expect(event.errors[0].errorMessage).toBe('Failed query: update gps_fixes set lat = ?');
});
