import type { Page } from '@playwright/test';
import { expect, expectAccessible, test, toInstant, yesterday } from '../fixtures';
import { createStaffedSite } from './staffedSite';

function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

function getWorkedFigure(page: Page) {
  return page.getByRole('group', { name: 'Worked' });
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

async function fillCorrection(page: Page, id: string, end: string, action = 'Correct') {
  await page.goto(`/time-entries?entry=${id}`);
  await clickButton(page, action);
  await getField(page, 'End').fill(end);
  await getField(page, 'Reason').fill('Confirmed by the client');
}

test('a correction needs a reason', async ({ consolePage: page, company }) => {
  const { id } = await company.createTimeEntry(await createStaffedSite(company));
  await fillCorrection(page, id, '1030');
  await getField(page, 'Reason').fill(' ');

  await clickButton(page, 'Save');

  await expect(getField(page, 'Reason')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
});

test('the history keeps the times before a correction', async ({ consolePage: page, company }) => {
  const { id } = await company.createTimeEntry(await createStaffedSite(company));
  await fillCorrection(page, id, '1030');

  await clickButton(page, 'Save');

  await expect(page.getByRole('region', { name: 'History' })).toContainText(
    /Sabine Krüger.*08:00–10:00.*08:00–10:30.*Confirmed by the client/,
  );
});

test("a notification leaves the panel's buttons uncovered", async ({
  consolePage: page,
  company,
}) => {
  const { id } = await company.createTimeEntry(await createStaffedSite(company));
  await fillCorrection(page, id, '1030');

  await clickButton(page, 'Save');

  const notification = await page.getByText('Correction saved').boundingBox();
  const button = await page.getByRole('button', { name: 'Void' }).boundingBox();
  expect(notification.y + notification.height).toBeLessThan(button.y - button.height);
});

test('editing only the end keeps a start in the repeated hour', async ({
  consolePage: page,
  company,
}) => {
  const { employee, site } = await createStaffedSite(company);
  const { id, startedAt } = await company.api.post('/time-entries', {
    body: {
      employeeId: employee.id,
      siteId: site.id,
      startedAt: '2025-10-26T02:05:00+02:00',
      stoppedAt: '2025-10-26T04:00:00+01:00',
      pauses: [],
      reason: 'Forgot to start',
    },
  });
  await fillCorrection(page, id, '5');

  await clickButton(page, 'Save');

  await expect(getWorkedFigure(page)).toContainText('3:55');
  expect(await company.api.get('/time-entries/{id}', { path: { id } })).toMatchObject({
    startedAt,
  });
});

test('an open entry is closed on the next morning', async ({ consolePage: page, company }) => {
  const openShift = { date: '2026-01-12', start: '18:30', stop: null };
  const { id } = await company.createTimeEntry({
    ...(await createStaffedSite(company)),
    ...openShift,
  });
  await fillCorrection(page, id, '710', 'End the entry');
  await expect(page.getByText('Saving ends it')).toBeVisible();

  await clickButton(page, 'Save');

  await expect(getWorkedFigure(page)).toContainText('12:40');
});

test('the primary action of a forgotten timer ends it', async ({ consolePage: page, company }) => {
  const staffedSite = await createStaffedSite(company);
  const { id } = await company.createTimeEntry({ ...staffedSite, date: '2026-01-12', stop: null });

  await page.goto(`/time-entries?entry=${id}`);

  await expect(page.getByRole('dialog').locator('button[data-variant=filled]')).toHaveText(
    'End the entry',
  );
});

test("another manager's correction is not overwritten unseen", async ({
  consolePage: page,
  company,
}) => {
  const { id } = await company.createTimeEntry(await createStaffedSite(company));
  await fillCorrection(page, id, '1030');
  await company.api.post('/time-entries/{id}/corrections', {
    path: { id },
    body: {
      startedAt: toInstant(yesterday, '08:00'),
      stoppedAt: toInstant(yesterday, '09:00'),
      pauses: [],
      reason: 'Left early',
    },
  });

  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('changed in the meantime');
  await expect(page.getByText('It now reads 08:00–09:00')).toBeVisible();
  await clickButton(page, 'Save');

  await expect(getWorkedFigure(page)).toContainText('2:30');
});

test('a voided entry stays listed and counts in no total', async ({
  consolePage: page,
  company,
}) => {
  const { id } = await company.createTimeEntry(await createStaffedSite(company));
  await page.goto(`/time-entries?week=${yesterday}&entry=${id}`);

  await clickButton(page, 'Void');
  await getField(page, 'Reason').fill('Started by accident');
  await clickButton(page, 'Void');

  await expect(page.locator('tbody tr')).toContainText('Voided');
  await expect(page.getByText('Entries: 0 · Worked: 0:00 h')).toBeVisible();
});

test.describe('a forgotten entry fulfils its assignment', () => {
  const plan = { date: yesterday, plannedStart: '06:00', plannedEnd: '08:30' };

  test('from a link', async ({ consolePage: page, company }) => {
    const { employee, site } = await createStaffedSite(company);
    const { id } = await company.createAssignment({
      ...plan,
      employeeId: employee.id,
      siteId: site.id,
    });
    await page.goto(`/time-entries?new=1&assignmentId=${id}&date=${yesterday}`);

    await clickButton(page, 'Forgot to start');
    await clickButton(page, 'Save');

    await expect(page.getByText('Time added')).toBeVisible();
    const { items } = await company.api.get('/time-entries');
    expect(items).toMatchObject([{ assignmentId: id, workedSeconds: 9000 }]);
  });

  test('from the empty form, with a pause', async ({ consolePage: page, company }) => {
    const { employee, site } = await createStaffedSite(company);
    const { id } = await company.createAssignment({
      ...plan,
      employeeId: employee.id,
      siteId: site.id,
    });
    await page.goto('/time-entries');
    await clickButton(page, 'Add time');
    await page.getByRole('combobox', { name: 'Cleaner', exact: true }).click();
    await page.getByRole('option', { name: employee.name }).click();
    await getField(page, 'Date').fill(yesterday);

    await clickButton(page, `06:00–08:30 ${site.name}`);
    await clickButton(page, 'Add a pause');
    await getField(page, 'Pause 1 from').fill('7');
    await getField(page, 'Pause 1 until').fill('715');
    await clickButton(page, 'Forgot to start');
    await clickButton(page, 'Save');

    await expect(page.getByText('Time added')).toBeVisible();
    const { items } = await company.api.get('/time-entries');
    expect(items).toMatchObject([{ assignmentId: id, workedSeconds: 8100 }]);
  });
});

test('a new entry starts in the cleaner field', async ({ consolePage: page }) => {
  await page.goto('/time-entries');

  await clickButton(page, 'Add time');

  await expect(page.getByRole('combobox', { name: 'Cleaner', exact: true })).toBeFocused();
});
