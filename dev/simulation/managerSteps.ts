import type { Schemas } from '@klarzeit/common';
import { getCompanyDateTime } from '../api-clients/companyTime';
import type { Times } from './model';
import type { World } from './world';

const minuteMs = 60_000;

const formatInstant = (instant: number) => new Date(instant).toISOString();

function drawPlannedTimes({ random, now }: World) {
  const startsAt = now + random.drawInteger(-30, 90) * minuteMs;
  const { date, time } = getCompanyDateTime(new Date(startsAt));
  const end = getCompanyDateTime(new Date(startsAt + random.drawInteger(90, 240) * minuteMs));
  return { date, plannedStart: time, plannedEnd: end.time };
}

export async function addAssignment(world: World): Promise<void> {
  const { manager, employeeId, random } = world;
  const siteId = random.drawItem(world.siteIds) as string;
  const body = { employeeId, siteId, ...drawPlannedTimes(world) };
  world.assignmentIds.push((await manager.post('/assignments', { body })).id);
}

export async function editPlan(world: World): Promise<void> {
  const { manager, random } = world;
  const id = random.drawItem(world.assignmentIds.slice(-4));
  if (!id) return;
  const edit = random.drawWeighted({ move: 1, changeSite: 1, reassign: 1, delete: 1 });
  world.trace.push(`manager: ${edit} assignment ${id}`);
  if (edit === 'delete') {
    world.assignmentIds = world.assignmentIds.filter(other => other !== id);
    await manager.delete('/assignments/{id}', { path: { id } });
    return;
  }
  const body = {
    move: drawPlannedTimes(world),
    changeSite: { siteId: random.drawItem(world.siteIds) },
    reassign: { employeeId: random.drawItem([world.employeeId, world.colleagueId]) },
  }[edit];
  await manager.patch('/assignments/{id}', { path: { id }, body });
}

export async function listTimeEntries({ manager }: World) {
  return (await manager.get('/time-entries', { query: { limit: 500 } })).items;
}

export async function correctOrVoidEntry(world: World): Promise<void> {
  const { manager, random, model } = world;
  const entry = random.drawItem((await listTimeEntries(world)).filter(({ voided }) => !voided));
  if (!entry) return;
  const path = { id: entry.id };
  const reason = 'Checked with the client';
  if (random.drawBoolean(20)) {
    world.trace.push(`manager: void entry ${entry.id}`);
    await manager.post('/time-entries/{id}/void', { path, body: { reason } });
    model.managerTimes.set(entry.id, null);
    return;
  }

  world.trace.push(`manager: correct entry ${entry.id}`);
  const start = Date.parse(entry.startedAt) + random.drawInteger(-10, 10) * minuteMs;
  const stop = start + random.drawInteger(30, 180) * minuteMs;
  const pause = { start: start + 10 * minuteMs, end: start + 25 * minuteMs };
  const pauses = random.drawBoolean(50) ? [pause] : [];
  await manager.post('/time-entries/{id}/corrections', {
    path,
    body: {
      startedAt: formatInstant(start),
      stoppedAt: formatInstant(stop),
      pauses: pauses.map(p => ({
        startedAt: formatInstant(p.start),
        endedAt: formatInstant(p.end),
      })),
      reason,
    },
  });
  model.managerTimes.set(entry.id, { start, stop, pauses });
}

/** Accepting keeps the pauses that the manager sees. */
function getAcceptedTimes(request: Schemas['CorrectionRequest']): Times {
  const entry = request.timeEntry;
  const pauses = (entry?.pauses ?? []).map(pause => ({
    start: Date.parse(pause.startedAt),
    end: Date.parse(pause.endedAt ?? entry?.stoppedAt ?? request.stoppedAt),
  }));
  return { start: Date.parse(request.startedAt), stop: Date.parse(request.stoppedAt), pauses };
}

export async function decideRequest(world: World): Promise<void> {
  const { manager, random, model } = world;
  const request = random.drawItem((await manager.get('/correction-requests')).items);
  if (!request) return;
  const options = { path: { id: request.id }, body: { reason: 'Decided' } };
  const isAccepted = !request.timeEntry?.voided && random.drawBoolean(70);
  world.trace.push(`manager: ${isAccepted ? 'accept' : 'decline'} ${request.note}`);
  if (isAccepted) {
    const entry = await manager.post('/correction-requests/{id}/accept', options);
    model.managerTimes.set(entry.id, getAcceptedTimes(request));
  } else {
    await manager.post('/correction-requests/{id}/decline', options);
  }
}

/** A new code revokes the previous one too. */
export async function issueCode(world: World): Promise<void> {
  const path = { id: world.employeeId };
  world.code = (await world.manager.post('/employees/{id}/code', { path })).code;
}

export async function revokeCode(world: World): Promise<void> {
  await world.manager.delete('/employees/{id}/code', { path: { id: world.employeeId } });
  world.code = null;
}
