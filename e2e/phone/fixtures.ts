import type { Schemas } from '@klarzeit/common';
import type { Position } from '../../mobile/src/device/Device';
import {
  test as companyTest,
  getPositionNorthOf,
  sitePosition,
  type TestEmployee,
} from '../fixtures';
import { Phone } from './Phone';

type Fixtures = {
  employee: TestEmployee;
  /** "Praxis am Park", with a radius of 200 m. */
  site: Schemas['Site'];
  /** A fresh install on the sign-in screen, located at `site`. */
  phone: Phone;
  /** `phone` on Today, signed in as `employee`, who can start an assignment at `site` now. */
  signedInPhone: Phone;
  /** Returns the company's entries as the server has them, with pauses and fixes. */
  listTimeEntries: () => Promise<Schemas['TimeEntry'][]>;
};

export function getPositionAtDistance(distanceM: number) {
  return { ...getPositionNorthOf(sitePosition, distanceM), mocked: false } as Position;
}

export const test = companyTest.extend<Fixtures>({
  employee: async ({ company }, use) => use(await company.createEmployee()),

  site: async ({ company }, use) => use(await company.createSite()),

  async phone({ page }, use) {
    const phone = await Phone.install(page);
    await phone.updateDevice({ position: getPositionAtDistance(20) });
    await use(phone);
  },

  async signedInPhone({ phone, company, employee, site }, use) {
    await company.createAssignment({ employeeId: employee.id, siteId: site.id });
    await phone.signIn(employee.code);
    await use(phone);
  },

  async listTimeEntries({ company: { api } }, use) {
    await use(async () => {
      const { items } = await api.get('/time-entries');
      return Promise.all(items.map(({ id }) => api.get('/time-entries/{id}', { path: { id } })));
    });
  },
});
