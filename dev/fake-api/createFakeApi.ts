import type { Schemas } from '@klarzeit/common';
import { v4 as createUuid } from 'uuid';
import { companyTimeZone } from '../api-clients/companyTime';
import { addAssignment, listBerlinOffsets, type AssignmentInput } from './fakePlan';
import { applySyncOps, type FakeRecords } from './fakeRecords';

export type FakeRequest = {
  /** Such as "GET /plan". */
  route: string;
  query: Record<string, string>;
  authorization?: string;
  ifNoneMatch?: string;
  body: unknown;
};

export type FakeResponse = { status: number; body?: unknown; etag?: string };

export type FakeApi = ReturnType<typeof createFakeApi>;

const maxFailedSignIns = 10;

function buildErrorResponse(
  status: number,
  code: string,
  details?: Record<string, unknown>,
): FakeResponse {
  const body: Schemas['Error'] = { code, message: code, details };
  return { status, body };
}

/** The phone's three routes for one employee, in memory. */
export function createFakeApi({ code = 'K7MP4XTA', employeeName = 'Ayşe Yılmaz' } = {}) {
  const token = createUuid();
  const employee: Schemas['PhoneEmployee'] = {
    id: createUuid(),
    name: employeeName,
    language: 'tr',
  };
  const company = {
    name: 'Rheinglanz GmbH',
    timeZone: companyTimeZone,
    coordinateRetentionDays: 90,
  };
  const records: FakeRecords = {
    assignments: [],
    sites: [],
    timeEntries: [],
    correctionRequests: [],
  };
  const rejectedEntryIds = new Set<string>();
  const requests: FakeRequest[] = [];
  const state = { isRevoked: false, delayMs: 0, failureStatus: null as number | null };
  let failedSignInCount = 0;
  let servedPlan = { json: '', version: 0 };

  function signIn(credentials: Schemas['CodeCredentials']): FakeResponse {
    if (failedSignInCount >= maxFailedSignIns) {
      return buildErrorResponse(429, 'rate_limited', { retryAfterSeconds: 900 });
    }
    if (credentials.code !== code) {
      failedSignInCount++;
      return buildErrorResponse(401, 'not_recognised');
    }
    if (state.isRevoked) return buildErrorResponse(403, 'revoked');
    return { status: 200, body: { token, employee, company } satisfies Schemas['PhoneSession'] };
  }

  function getPlan({ query: { from = '', to = '' }, ifNoneMatch }: FakeRequest): FakeResponse {
    if (state.isRevoked) return buildErrorResponse(403, 'revoked');
    const year = Number(from.slice(0, 4));
    const plan = {
      ...records,
      employee,
      company,
      assignments: records.assignments.filter(({ date }) => from <= date && date <= to),
      utcOffsets: listBerlinOffsets(year - 1, year + 2),
    };
    const json = JSON.stringify(plan);
    if (json !== servedPlan.json) servedPlan = { json, version: servedPlan.version + 1 };
    const { version } = servedPlan;
    const etag = `"${version}"`;
    if (etag === ifNoneMatch) return { status: 304, etag };
    return { status: 200, etag, body: { ...plan, version } satisfies Schemas['Plan'] };
  }

  function applySync({ ops }: Schemas['SyncRequest']): FakeResponse {
    const results = applySyncOps(records, ops, rejectedEntryIds);
    const body: Schemas['SyncResponse'] = { results, accessRevoked: state.isRevoked };
    return { status: 200, body };
  }

  async function handleRequest(request: FakeRequest): Promise<FakeResponse> {
    requests.push(request);
    if (state.delayMs > 0) await new Promise(resolve => setTimeout(resolve, state.delayMs));
    if (state.failureStatus !== null)
      return buildErrorResponse(state.failureStatus, 'injected_failure');
    if (request.route === 'POST /auth/code') {
      return signIn(request.body as Schemas['CodeCredentials']);
    }
    if (request.authorization !== `Bearer ${token}`) return buildErrorResponse(401, 'unauthorized');
    if (request.route === 'GET /plan') return getPlan(request);
    if (request.route === 'POST /sync') return applySync(request.body as Schemas['SyncRequest']);
    return buildErrorResponse(404, 'not_found');
  }

  return {
    ...records,
    code,
    employee,
    requests,
    handleRequest,
    addAssignment: (input: AssignmentInput) => addAssignment(records, input),
    delayBy: (delayMs: number) => void (state.delayMs = delayMs),
    /** Answers every request with `status`; null ends that. */
    failWith: (status: number | null) => void (state.failureStatus = status),
    revoke: (isRevoked = true) => void (state.isRevoked = isRevoked),
  };
}
