import { buildAssignment, buildTimeEntry, parseBerlinTime } from '../testing/buildRecords';
import { listCorrectionTargets } from './correctionTargets';

const assignment = buildAssignment('a', '08:00', '12:00');
const firstEntry = buildTimeEntry('a', '08:10', '08:30');
const secondEntry = buildTimeEntry('a', '09:00', null);

function listTargets(now, timeEntries = [], correctionRequests = []) {
  const records = { assignment, timeEntries, correctionRequests };
  return listCorrectionTargets('a', records, parseBerlinTime(now));
}

test('no correction can be requested before the planned start', () => {
  expect(listTargets('07:30')).toMatchObject([{ timeEntry: null, reasons: [] }]);
});

test('each entry of an assignment has its own reasons', () => {
  expect(listTargets('13:00', [firstEntry, secondEntry])).toMatchObject([
    { timeEntry: firstEntry, reasons: ['forgot_start', 'forgot_stop', 'stopped_by_mistake'] },
    { timeEntry: secondEntry, reasons: ['forgot_stop'] },
  ]);
});

test('a pending request blocks only its own entry', () => {
  const request = { status: 'pending', timeEntryId: firstEntry.id };

  expect(listTargets('13:00', [firstEntry, secondEntry], [request])).toMatchObject([
    { reasons: [] },
    { reasons: ['forgot_stop'] },
  ]);
});

test("an entry's planned times leave out those of its neighbours", () => {
  const targets = listTargets('13:00', [firstEntry, secondEntry]);

  expect(targets.map(target => target.plannedTimes)).toEqual([
    { startsAt: parseBerlinTime('08:00'), endsAt: parseBerlinTime('09:00') },
    { startsAt: parseBerlinTime('08:30'), endsAt: parseBerlinTime('12:00') },
  ]);
});
