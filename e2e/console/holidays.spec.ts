import { expect, test } from '../fixtures';
import { createStaffedSite } from './staffedSite';

const date = '2026-12-25';

test.use({ locale: 'pl-PL' });

for (const width of [390, 1440]) {
  test(`the plan translates a holiday at ${width} px`, async ({ consolePage: page, company }) => {
    await company.createEmployee();
    await page.setViewportSize({ width, height: 800 });

    await page.goto(`/plan?week=${date}&day=${date}`);

    await expect(page.getByText('Boże Narodzenie')).toBeVisible();
  });
}

test('a timesheet translates a holiday', async ({ consolePage: page, company }) => {
  const { employee, site } = await createStaffedSite(company);
  await company.createTimeEntry({ employee, site, date });

  await page.goto(`/timesheets/${employee.id}?month=2026-12`);

  await expect(page.getByText('Boże Narodzenie')).toBeVisible();
});
