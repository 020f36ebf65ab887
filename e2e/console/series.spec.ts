import type { Page } from '@playwright/test';
import { expect, expectAccessible, test, type TestCompany } from '../fixtures';
import { createCrewAndSite, getCard, getNextWeekDate, selectOption } from '../fixtures/plan';

const cardName = /^\d\d:\d\d/;

/** Plans Ayşe for Mondays, Wednesdays and Fridays from next week on. */
async function createSeries(company: TestCompany) {
  const { ayse, site } = await createCrewAndSite(company);
  await company.api.post('/assignment-series', {
    body: {
      employeeIds: [ayse.id],
      siteId: site.id,
      firstDate: getNextWeekDate(),
      weekdays: [1, 3, 5],
      intervalWeeks: 1,
      plannedStart: '08:00',
      plannedEnd: '10:00',
    },
  });
  return { ayse };
}

async function openWednesday(page: Page, company: TestCompany) {
  await createSeries(company);
  await page.goto(`/plan?week=${getNextWeekDate()}`);
  await getCard(page, 'Ayşe Demir', 2).click();
}

async function chooseFollowing(page: Page) {
  await page.getByText('This and following').click();
  await expect(page.getByRole('group', { name: 'Weekdays' })).toBeVisible();
}

async function saveStart(page: Page, start: string) {
  await page.getByLabel('Start', { exact: true }).fill(start);
  await page.getByRole('button', { name: 'Save' }).click();
}

test('creates a fortnightly series for a crew', async ({ consolePage: page, company }) => {
  await createCrewAndSite(company);
  await page.goto(`/plan?week=${getNextWeekDate()}&new=1`);

  await selectOption(page, 'Site', 'Praxis am Park');
  await page.getByRole('switch', { name: 'Repeats' }).check();
  await selectOption(page, 'Cleaner or crew', 'Ayşe Demir');
  await page.getByRole('option', { name: 'Marek Nowak' }).click();
  await page.keyboard.press('Tab');
  await page.getByRole('group', { name: 'Weekdays' }).getByText('Thu').click();
  await selectOption(page, 'How often', 'Every 2 weeks');
  await page.getByLabel('End', { exact: true }).fill('10');
  await expectAccessible(page);
  await saveStart(page, '8');

  await expect(page.getByRole('button', { name: cardName })).toHaveCount(4);
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(page.getByText('Nothing is planned this week')).toBeVisible();
  await page.getByRole('button', { name: 'Next week' }).click();
  await expect(getCard(page, 'Marek Nowak', 3)).toBeVisible();
});

test('edits this one', async ({ consolePage: page, company }) => {
  await openWednesday(page, company);

  await saveStart(page, '9');

  await expect(page.getByRole('button', { name: cardName })).toHaveText([/^08/, /^09/, /^08/]);
});

test('edits this and following', async ({ consolePage: page, company }) => {
  await openWednesday(page, company);

  await chooseFollowing(page);
  await saveStart(page, '9');

  await expect(page.getByRole('button', { name: cardName })).toHaveText([/^08/, /^09/, /^09/]);
});

test("cover for a leaver's series explains how to replace them", async ({
  consolePage: page,
  company,
}) => {
  const { ayse } = await createSeries(company);
  await company.api.patch('/employees/{id}', { path: { id: ayse.id }, body: { active: false } });
  await page.goto(`/plan?week=${getNextWeekDate()}`);

  await page.getByRole('button', { name: 'Find cover' }).click();

  await expect(page.getByRole('dialog')).toContainText('choose “This and following”');
});

test('deletes this and following after asking', async ({ consolePage: page, company }) => {
  await openWednesday(page, company);

  await chooseFollowing(page);
  await page.getByRole('button', { name: 'Delete' }).click();
  const confirmation = page.getByRole('dialog', { name: 'Delete this and all following?' });
  await confirmation.getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByRole('button', { name: cardName })).toHaveCount(1);
  await expect(getCard(page, 'Ayşe Demir', 0)).toBeVisible();
});
