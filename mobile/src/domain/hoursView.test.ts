import { buildRecords, buildTimeEntry } from '../testing/buildRecords';
import { buildHoursView } from './hoursView';

const buildJanuary = timeEntries => buildHoursView('2027-01', buildRecords([], timeEntries));

test('days are listed newest first, and add up to the month', () => {
  const hours = buildJanuary([
    buildTimeEntry('a', '2027-01-04 08:00', '2027-01-04 09:00'),
    buildTimeEntry('b', '08:00', '10:00'),
  ]);

  expect(hours.days).toMatchObject([
    { date: '2027-01-12', workedSeconds: 7200 },
    { date: '2027-01-04', workedSeconds: 3600 },
  ]);
  expect(hours.workedSeconds).toBe(10_800);
});

test.each([
  ['an open', null, {}],
  ['a voided', '10:00', { isVoided: true }],
  ['a rejected', '10:00', { isRejected: true }],
])('%s entry is listed but not counted', (_, stop, overrides) => {
  const hours = buildJanuary([buildTimeEntry('a', '08:00', stop, overrides)]);

  expect(hours.days[0].timeEntries).toHaveLength(1);
  expect(hours.workedSeconds).toBe(0);
});

test('overlapping entries count once', () => {
  const entries = [buildTimeEntry('a', '08:00', '10:00'), buildTimeEntry('b', '09:00', '11:00')];

  expect(buildJanuary(entries).workedSeconds).toBe(3 * 3600);
});

test('one unsent entry marks the month', () => {
  const entries = [
    buildTimeEntry('a', '08:00', '09:00', { isUnsent: true }),
    buildTimeEntry('b', '10:00', '11:00'),
  ];

  expect(buildJanuary(entries).hasUnsentRecords).toBe(true);
});
