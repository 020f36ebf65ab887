import { getApiError, type Language, type Schemas } from '@klarzeit/common';
import { registerCompany, signInManager, type Connection } from '../api-clients/clients';
import { getLocalUrl, type StackSettings } from '../stack/settings';

export type TestLogins = {
  manager: Schemas['ManagerCredentials'];
  employees: { name: string; language: Language; code: string }[];
};

export const managerCredentials = { email: 'owner@rheinglanz.example', password: 'rheinglanz-dev' };

async function signInOrRegister(connection: Connection) {
  try {
    return await signInManager(connection, managerCredentials);
  } catch (error) {
    if (getApiError(error)?.code !== 'invalid_credentials') throw error;
    return registerCompany(connection, {
      ...managerCredentials,
      displayName: 'Sabine Krüger',
      company: { name: 'Rheinglanz Gebäudereinigung GmbH', timeZone: 'Europe/Berlin' },
    });
  }
}

export async function seedCompany({ ports }: StackSettings): Promise<TestLogins> {
  await signInOrRegister({ serverUrl: getLocalUrl(ports.server) });
  return { manager: managerCredentials, employees: [] };
}
