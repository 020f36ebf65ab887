import type { TestCompany } from '../fixtures';

/** Creates the employee and the site that a time entry needs. */
export async function createStaffedSite(company: TestCompany) {
  const [employee, site] = await Promise.all([company.createEmployee(), company.createSite()]);
  return { employee, site };
}
