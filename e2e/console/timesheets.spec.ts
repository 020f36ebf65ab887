import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import {
  createShiftOps,
  expect,
  expectAccessible,
  getCompanyDate,
  pushSyncOps,
  sitePosition,
  test,
  toInstant,
  type TestCompany,
} from '../fixtures';
import { createCrewAndSite } from '../fixtures/plan';
import { createStaffedSite } from './staffedSite';

const date = getCompanyDate(-2);
const month = date.slice(0, 'YYYY-MM'.length);

async function downloadByClick(page: Page, control: Locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return readFile(await download.path(), 'utf8');
}

test('a company without staff is led to its first cleaner', async ({ consolePage }) => {
  await consolePage.goto('/timesheets');

  await consolePage.getByRole('link', { name: 'Add a cleaner' }).click();

  await expect(consolePage).toHaveURL(/\/staff/);
});

test('an empty month leads to a new entry for that employee', async ({ company, consolePage }) => {
  const employee = await company.createEmployee();
  await consolePage.goto(`/timesheets/${employee.id}`);

  await consolePage.getByRole('link', { name: 'Add a time' }).click();

  const dialog = consolePage.getByRole('dialog');
  await expect(dialog.getByRole('combobox', { name: 'Cleaner' })).toHaveValue(employee.name);
});

test("a missed assignment's time is added from the month", async ({
  company,
  consolePage: page,
}) => {
  const { employee, site } = await createStaffedSite(company);
  const plan = { date, plannedStart: '06:00', plannedEnd: '08:30' };
  await company.createAssignment({ employeeId: employee.id, siteId: site.id, ...plan });
  await page.goto(`/timesheets?month=${month}`);
  await page.getByRole('button', { name: 'Show assignments' }).click();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Add a time' }).click();
  await page.getByRole('button', { name: 'Forgot to start' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('row', { name: employee.name })).toContainText('2:30');
  await expect(page.getByText('without a recorded time')).toBeHidden();
});

test.describe('a missed assignment whose time arrives', () => {
  /** Opens a month in which Ayşe and Marek missed a shift, and returns what records Ayşe's. */
  async function openMonth(page: Page, company: TestCompany) {
    const { ayse, marek, site } = await createCrewAndSite(company);
    const plan = { siteId: site.id, date, plannedStart: '06:00', plannedEnd: '08:30' };
    await company.createAssignment({ employeeId: marek.id, ...plan });
    const assignment = await company.createAssignment({ employeeId: ayse.id, ...plan });
    const ops = createShiftOps({
      timeEntryId: randomUUID(),
      assignmentId: assignment.id,
      startedAt: toInstant(date, '06:00'),
      stoppedAt: toInstant(date, '08:30'),
      position: sitePosition,
    });
    await page.goto(`/timesheets?month=${month}`);
    await expect(page.getByText('without a recorded time: 2.')).toBeVisible();
    return async () => pushSyncOps(await company.signInPhone(ayse.code), ops);
  }

  test('is not listed afterwards', async ({ company, consolePage: page }) => {
    const uploadShift = await openMonth(page, company);
    await uploadShift();
    await expect(page.getByRole('row', { name: 'Ayşe Demir' })).toContainText('2:30');

    await page.getByRole('button', { name: 'Show assignments' }).click();

    await expect(page.getByRole('link', { name: 'Add a time' })).toHaveCount(1);
  });

  test('leaves the open list', async ({ company, consolePage: page }) => {
    const uploadShift = await openMonth(page, company);
    await page.getByRole('button', { name: 'Show assignments' }).click();
    await expect(page.getByRole('link', { name: 'Add a time' })).toHaveCount(2);

    await uploadShift();

    await expect(page.getByRole('link', { name: 'Add a time' })).toHaveCount(1);
  });
});

test('an assignment on a sick day does not count as missed', async ({
  company,
  consolePage: page,
}) => {
  const { ayse, marek, site } = await createCrewAndSite(company);
  const plan = { siteId: site.id, date, plannedStart: '06:00', plannedEnd: '08:30' };
  for (const { id } of [ayse, marek]) await company.createAssignment({ employeeId: id, ...plan });
  await company.api.post('/absences', {
    body: { employeeId: ayse.id, kind: 'sick', firstDate: date, lastDate: date },
  });

  await page.goto(`/timesheets?month=${month}`);

  await expect(page.getByText('Assignments without a recorded time: 1.')).toBeVisible();
});

test.describe('with a long shift', () => {
  test.beforeEach(async ({ company, consolePage }) => {
    const employee = await company.createEmployee({ name: 'Şükrü Yıldız' });
    const site = await company.createSite({ name: '<b>x</b>' });
    const pauses: [string, string][] = [['09:00', '09:15']];
    await company.createTimeEntry({ employee, site, date, start: '04:00', stop: '11:00', pauses });
    await consolePage.goto(`/timesheets?month=${month}`);
  });

  test('the month shows the day with its pause, night hours and warning', async ({
    consolePage,
  }) => {
    await expect(consolePage.getByRole('row', { name: /Şükrü Yıldız/ })).toContainText('6:45');
    await expectAccessible(consolePage);

    await consolePage.getByRole('button', { name: /Şükrü Yıldız/ }).click();

    const day = consolePage.getByRole('listitem').filter({ hasText: '04:00–11:00' });
    for (const text of ['<b>x</b>', 'Pause 09:00–09:15', 'Night 1:00', 'Break too short']) {
      await expect(day).toContainText(text);
    }
    await expectAccessible(consolePage);
  });

  test('the CSV export holds the entry', async ({ consolePage }) => {
    await consolePage.getByRole('button', { name: 'Export' }).click();

    const csv = await downloadByClick(
      consolePage,
      consolePage.getByRole('menuitem', { name: /CSV/ }),
    );

    expect(csv).toContain(';<b>x</b>;04:00;11:00;09:00–09:15;6,75;');
  });

  test("the employee's PDF downloads", async ({ consolePage }) => {
    await consolePage.getByRole('button', { name: /Şükrü Yıldız/ }).click();

    const pdf = await downloadByClick(
      consolePage,
      consolePage.getByRole('button', { name: 'Download PDF' }),
    );

    expect(pdf).toMatch(/^%PDF-/);
  });
});
