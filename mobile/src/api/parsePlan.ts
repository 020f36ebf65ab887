import type { Schemas } from '@klarzeit/common';
import { toLocalDate } from '../domain/companyTime';
import type { Instant, PlanSnapshot, Site, TimeEntry } from '../domain/types';

export function parseOptionalInstant(text: string | null): Instant | null {
  return text === null ? null : Date.parse(text);
}

function parseTimeEntry(entry: Schemas['PlanTimeEntry'], site: Site): TimeEntry {
  return {
    id: entry.id,
    assignmentId: entry.assignmentId,
    site,
    date: entry.date,
    startedAt: Date.parse(entry.startedAt),
    stoppedAt: parseOptionalInstant(entry.stoppedAt),
    note: entry.note,
    pauses: entry.pauses.map(({ id, startedAt, endedAt }) => ({
      id,
      startedAt: Date.parse(startedAt),
      endedAt: parseOptionalInstant(endedAt),
    })),
    gpsFixes: entry.gpsFixes.map(fix => ({ ...fix, capturedAt: Date.parse(fix.capturedAt) })),
    corrections: entry.corrections.map(correction => ({
      ...correction,
      createdAt: Date.parse(correction.createdAt),
    })),
    isVoided: entry.voided,
    isRejected: false,
    isUnsent: false,
  };
}

/** Converts the reply of GET /plan to the phone's records. */
export function parsePlan(plan: Schemas['Plan']): PlanSnapshot {
  const sitesById = new Map(plan.sites.map(site => [site.id, site]));
  function getSite(siteId: string): Site {
    const site = sitesById.get(siteId);
    if (!site) throw new Error(`plan.sites has no site with id ${siteId}`);
    return site;
  }
  const utcOffsets = plan.utcOffsets.map(offset => ({ ...offset, from: Date.parse(offset.from) }));

  return {
    profile: { employee: plan.employee, company: plan.company, utcOffsets },
    assignments: plan.assignments.map(({ siteId, ...assignment }) => ({
      ...assignment,
      site: getSite(siteId),
      startsAt: Date.parse(assignment.startsAt),
      endsAt: Date.parse(assignment.endsAt),
      absence: assignment.absence ?? null,
    })),
    timeEntries: plan.timeEntries.map(entry => parseTimeEntry(entry, getSite(entry.siteId))),
    correctionRequests: plan.correctionRequests.map(({ siteId, ...request }) => ({
      ...request,
      site: getSite(siteId),
      date: toLocalDate(Date.parse(request.startedAt), utcOffsets),
      startedAt: Date.parse(request.startedAt),
      stoppedAt: Date.parse(request.stoppedAt),
      createdAt: Date.parse(request.createdAt),
      isUnsent: false,
    })),
  };
}
