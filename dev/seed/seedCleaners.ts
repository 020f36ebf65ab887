import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { getApiError, type ApiClient } from '@klarzeit/common';
import { signInPhone, type Connection } from '../api-clients/clients';
import type { Cleaner } from './context';
import { employees, type EmployeeKey } from './sampleCompany';

const refusedCodeErrors = ['not_recognised', 'revoked'];

async function signInIfValid(connection: Connection, code: string): Promise<ApiClient | null> {
  try {
    return await signInPhone(connection, code);
  } catch (error) {
    if (refusedCodeErrors.includes(getApiError(error)?.code ?? '')) return null;
    throw error;
  }
}

/**
 * Creates the missing employees and signs in a phone for each active one. The server shows a code
 * only once, so the codes are kept at `codesPath`, and replaced only when they no longer work.
 */
export async function seedCleaners(
  api: ApiClient,
  connection: Connection,
  codesPath: string,
): Promise<Cleaner[]> {
  const codesById: Record<string, string> = existsSync(codesPath)
    ? JSON.parse(readFileSync(codesPath, 'utf8'))
    : {};

  async function signIn(id: string): Promise<{ code: string; phoneApi: ApiClient }> {
    const storedCode = codesById[id];
    const phoneApi = storedCode ? await signInIfValid(connection, storedCode) : null;
    if (storedCode && phoneApi) return { code: storedCode, phoneApi };

    const { code } = await api.post('/employees/{id}/code', { path: { id } });
    codesById[id] = code;
    writeFileSync(codesPath, JSON.stringify(codesById));
    return { code, phoneApi: await signInPhone(connection, code) };
  }

  const { items } = await api.get('/employees', { query: { includeDeleted: true } });
  const cleaners = [];
  for (const [key, body] of Object.entries(employees)) {
    const employee =
      items.find(({ personnelNumber }) => personnelNumber === body.personnelNumber) ??
      (await api.post('/employees', { body }));
    if (!employee.active) continue;
    cleaners.push({ ...employee, key: key as EmployeeKey, ...(await signIn(employee.id)) });
  }
  return cleaners;
}
