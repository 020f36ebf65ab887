import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, getCompanyDate, test } from '../fixtures';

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
