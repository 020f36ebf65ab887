import type { Page } from '@playwright/test';
import { expect, test, yesterday, type TestCompany } from '../fixtures';
import { selectOption } from '../fixtures/plan';
import { createStaffedSite } from './staffedSite';

function clickSave(page: Page) {
  return page.getByRole('button', { name: 'Save', exact: true }).click();
}

async function createPlannedShift(company: TestCompany) {
  const { employee, site } = await createStaffedSite(company);
  const { id } = await company.createAssignment({
    employeeId: employee.id,
    siteId: site.id,
    date: yesterday,
    plannedStart: '06:00',
    plannedEnd: '08:30',
  });
  return { employee, site, assignmentId: id };
}

/** Saves the form's entry, which the server stores while the browser receives no reply. */
async function saveWithoutReply(page: Page) {
  await page.getByRole('button', { name: 'Forgot to start', exact: true }).click();
  await page.route(
    '**/api/time-entries',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await clickSave(page);
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
}

async function saveEntryWithoutReply(page: Page, company: TestCompany) {
  const { assignmentId } = await createPlannedShift(company);
  await page.goto(`/time-entries?new=1&assignmentId=${assignmentId}&date=${yesterday}`);
  await saveWithoutReply(page);
}

test('saving again adds no second entry', async ({ consolePage: page, company }) => {
  await saveEntryWithoutReply(page, company);

  await clickSave(page);

  await expect(page.getByText('Time added')).toBeVisible();
  expect((await company.api.get('/time-entries')).items).toHaveLength(1);
});

test('saving other times says that the first attempt was stored', async ({
  consolePage: page,
  company,
}) => {
  await saveEntryWithoutReply(page, company);
  await page.getByRole('textbox', { name: 'End', exact: true }).fill('900');

  await clickSave(page);

  await expect(page.getByText('Your previous attempt was saved after all')).toBeVisible();
  expect((await company.api.get('/time-entries')).items).toMatchObject([{ workedSeconds: 9000 }]);
});

test('saving again keeps the assignment that the form had linked by itself', async ({
  consolePage: page,
  company,
}) => {
  const { employee, site } = await createPlannedShift(company);
  await page.goto(`/time-entries?new=1&employeeId=${employee.id}&date=${yesterday}`);
  const assignmentButton = page.getByRole('button', { name: `06:00–08:30 ${site.name}` });
  await selectOption(page, 'Site', site.name);
  await page.getByRole('textbox', { name: 'Start', exact: true }).fill('6');
  await page.getByRole('textbox', { name: 'End', exact: true }).fill('8');
  await expect(assignmentButton).toHaveAttribute('aria-pressed', 'true');
  await saveWithoutReply(page);
  await expect(assignmentButton).toBeHidden();

  await clickSave(page);

  await expect(page.getByText('Time added')).toBeVisible();
  expect((await company.api.get('/time-entries')).items).toHaveLength(1);
});

test('saving once more after that refusal adds the other entry', async ({
  consolePage: page,
  company,
}) => {
  await saveEntryWithoutReply(page, company);
  await page.getByRole('textbox', { name: 'End', exact: true }).fill('900');
  await clickSave(page);
  await expect(page.getByText('To add another one, save again')).toBeVisible();

  await clickSave(page);

  await expect(page.getByText('Time added')).toBeVisible();
  expect((await company.api.get('/time-entries')).items).toHaveLength(2);
});
