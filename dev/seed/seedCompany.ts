import path from 'node:path';
import { getApiError, type Language, type Schemas } from '@klarzeit/common';
import { registerCompany, signInManager, type Connection } from '../api-clients/clients';
import { addDays, getCompanyDateTime, getMonthStart } from '../api-clients/companyTime';
import type { SeedContext } from './context';
import { companyDetails, managerCredentials, registration } from './sampleCompany';
import { seedCleaners } from './seedCleaners';
import { seedInvoices } from './seedInvoices';
import {
  seedAbsence,
  seedCurrentAssignment,
  seedSeries,
  seedStartableAssignment,
} from './seedPlan';
import { importSites, seedSites } from './seedSites';
import {
  reviewOlderFlags,
  seedCorrection,
  seedCorrectionRequest,
  seedShifts,
} from './seedTimeEntries';

export type TestLogins = {
  manager: Schemas['ManagerCredentials'];
  employees: { name: string; language: Language; code: string }[];
};

/** Each step looks at what exists first, so a second run adds nothing. */
const steps = [
  importSites,
  seedSeries,
  seedAbsence,
  seedStartableAssignment,
  seedCurrentAssignment,
  seedShifts,
  reviewOlderFlags,
  seedCorrection,
  seedCorrectionRequest,
  seedInvoices,
];

async function signInOrRegister(connection: Connection) {
  try {
    return await signInManager(connection, managerCredentials);
  } catch (error) {
    if (getApiError(error)?.code !== 'invalid_credentials') throw error;
    return registerCompany(connection, registration);
  }
}

/**
 * Builds the sample company through the public API, or brings it up to date. A developer's edits
 * can make a step fail: that is listed in `failures`, and the other steps still run.
 */
export async function seedCompany(
  serverUrl: string,
  dataDirectory: string,
  now: Date,
): Promise<{ logins: TestLogins; failures: string[] }> {
  const connection = { serverUrl };
  const { api, session } = await signInOrRegister(connection);
  if (!session.company.billingAddress.street) await api.patch('/company', { body: companyDetails });

  const today = getCompanyDateTime(now).date;
  const context: SeedContext = {
    api,
    now,
    today,
    historyStart: getMonthStart(addDays(getMonthStart(today), -1)),
    cleaners: await seedCleaners(api, connection, path.join(dataDirectory, 'sign-in-codes.json')),
    sites: await seedSites(api),
  };

  const failures: string[] = [];
  for (const step of steps) {
    await step(context).catch((error: Error) => failures.push(`${step.name}: ${error.message}`));
  }
  const employees = context.cleaners.map(({ name, language, code }) => ({ name, language, code }));
  return { logins: { manager: managerCredentials, employees }, failures };
}
