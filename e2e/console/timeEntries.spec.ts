import type { Page } from '@playwright/test';
import {
  expect,
  expectAccessible,
  getPositionNorthOf,
  sitePosition,
  test,
  yesterday,
} from '../fixtures';
import { createStaffedSite } from './staffedSite';

function getEntryRows(page: Page) {
  return page.getByRole('table', { name: 'Time entries' }).locator('tbody tr');
}

test('the list shows planned beside worked time, and opens an entry', async ({
  consolePage: page,
  company,
}) => {
  const note = '<b>Key</b> returned';
  const staffedSite = await createStaffedSite(company);
  await company.createTimeEntry({ ...staffedSite, pauses: [['09:00', '09:15']], note });
  await page.goto(`/time-entries?week=${yesterday}`);
  await expect(getEntryRows(page)).toContainText(['08:00–10:0008:00–10:000:151:45−0:15Done']);

  await getEntryRows(page).click();

  await expect(page.getByRole('group', { name: 'Worked' })).toContainText('1:456,300 s');
  await expect(page.getByRole('region', { name: 'Locations' }).getByText('On site')).toHaveCount(4);
  await expect(page.getByRole('dialog').getByText(note)).toBeVisible();
});

for (const width of [1024, 1200, 1440]) {
  test(`a cleaner and a site take one line each at ${width} px`, async ({
    consolePage: page,
    company,
  }) => {
    const employee = await company.createEmployee({ name: 'Olena Kovalenko' });
    const site = await company.createSite({ name: 'Grundschule Nippes' });
    await company.createTimeEntry({ employee, site });
    await page.setViewportSize({ width, height: 800 });

    await page.goto(`/time-entries?week=${yesterday}`);

    for (const name of [employee.name, site.name]) {
      const label = getEntryRows(page).getByText(name);
      expect(await label.evaluate(element => element.getClientRects().length)).toBe(1);
    }
  });
}

test('a synced entry appears without a reload', async ({ consolePage: page, company }) => {
  const staffedSite = await createStaffedSite(company);
  await page.goto(`/time-entries?week=${yesterday}`);
  await expect(page.getByText('No times in this week')).toBeVisible();

  await company.createTimeEntry(staffedSite);

  await expect(getEntryRows(page)).toHaveCount(1);
});

test('a filter outlives a reload', async ({ consolePage: page, company }) => {
  const { employee, site } = await createStaffedSite(company);
  await company.createTimeEntry({ employee, site });
  await company.createTimeEntry({
    employee: await company.createEmployee({ name: 'Marek' }),
    site,
  });
  await page.goto(`/time-entries?week=${yesterday}`);

  await page.getByRole('combobox', { name: 'Filter by cleaner' }).fill('ayse');
  await page.getByRole('option', { name: 'Ayşe Demir' }).click();
  await expect(page).toHaveURL(/employeeId=/);
  await page.reload();

  await expect(getEntryRows(page)).toHaveText([/Ayşe Demir/]);
});

test('a far entry waits for review until it is marked', async ({ consolePage: page, company }) => {
  const position = getPositionNorthOf(sitePosition, 500);
  await company.createTimeEntry({ ...(await createStaffedSite(company)), position });
  await page.goto('/time-entries?view=review');
  await expect(page.getByRole('link', { name: 'Time entries To review: 1' })).toBeVisible();
  await getEntryRows(page).filter({ hasText: 'Far from site' }).click();
  await expect(page.getByText('outside the site’s radius')).toBeVisible();
  await expect(page.getByText('500 m from the site')).toHaveCount(2);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Mark as reviewed' }).click();
  await expect(page.getByText('Marked as reviewed')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test("a recorded fix becomes the site's position", async ({ consolePage: page, company }) => {
  const { employee, site } = await createStaffedSite(company);
  const position = getPositionNorthOf(sitePosition, 500);
  const { id } = await company.createTimeEntry({ employee, site, position });
  await page.goto(`/time-entries?entry=${id}`);

  await page.getByRole('button', { name: 'Use as the site’s position' }).first().click();
  await page.getByRole('button', { name: 'Use this position' }).click();

  await expect(page.getByText('The site’s position is saved')).toBeVisible();
  const { lat } = await company.api.get('/sites/{id}', { path: { id: site.id } });
  expect(lat).toBeCloseTo(position.lat as number, 6);
});

test('an unknown entry says that it does not exist', async ({ consolePage: page }) => {
  await page.goto(`/time-entries?entry=${crypto.randomUUID()}`);

  await expect(page.getByRole('alert')).toContainText('This no longer exists.');
});
