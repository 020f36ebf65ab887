import { expect, getCompanyDate, test, yesterday } from '../fixtures';
import { createStaffedSite } from './staffedSite';

test.describe('closing an entry leads back', () => {
  test('to Today', async ({ consolePage: page, company }) => {
    await company.createTimeEntry({ ...(await createStaffedSite(company)), stop: null });
    await page.goto('/');
    await page.getByRole('link', { name: 'Open time entry' }).click();

    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

    await expect(page).toHaveURL('/');
  });

  test('to the week of the plan', async ({ consolePage: page, company }) => {
    await company.createTimeEntry(await createStaffedSite(company));
    await page.goto(`/plan?week=${yesterday}`);
    await page.getByRole('button', { name: /^08:00–10:00/ }).click();
    await page.getByRole('link', { name: 'Open time entry' }).click();

    await page.getByRole('dialog', { name: 'Ayşe Demir' }).getByLabel('Close').click();

    await expect(page).toHaveURL(`/plan?week=${yesterday}`);
  });

  test('to the timesheet', async ({ consolePage: page, company }) => {
    const { employee, site } = await createStaffedSite(company);
    await company.createTimeEntry({ employee, site });
    const timesheetUrl = `/timesheets/${employee.id}?month=${yesterday.slice(0, 7)}`;
    await page.goto(timesheetUrl);
    await page.getByRole('link', { name: /08:00–10:00/ }).click();

    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

    await expect(page).toHaveURL(timesheetUrl);
  });
});

test('adding a forgotten time leads back to Today', async ({ consolePage: page, company }) => {
  const { employee, site } = await createStaffedSite(company);
  const plan = { date: getCompanyDate(-1), plannedStart: '08:00', plannedEnd: '10:00' };
  await company.createAssignment({ employeeId: employee.id, siteId: site.id, ...plan });
  await page.goto('/');
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('menuitem', { name: 'Add forgotten time' }).click();
  await page.getByRole('button', { name: 'Forgot to start' }).click();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL('/');
});
