import type { Page } from '@playwright/test';
import { expect, expectAccessible, getCompanyDate, test, type TestCompany } from '../fixtures';
import { createCrewAndSite, getCard, getCell, getNextWeekDate } from '../fixtures/plan';

/** Opens next week, in which Ayşe is sick on Wednesday, when she has an assignment. */
async function openWeekWithAbsence(page: Page, company: TestCompany) {
  const { ayse, site } = await createCrewAndSite(company);
  const date = getNextWeekDate(2);
  await company.createAssignment({ employeeId: ayse.id, siteId: site.id, date });
  await company.api.post('/absences', {
    body: { employeeId: ayse.id, kind: 'sick', firstDate: date, lastDate: date },
  });
  await page.goto(`/plan?week=${date}`);
}

test.describe('on a 390 px screen', () => {
  test.use({ viewport: { width: 390, height: 844 }, hasTouch: true });

  test('a sick call is covered in at most 6 taps', async ({ consolePage: page, company }) => {
    const { ayse, marek, site } = await createCrewAndSite(company);
    await company.createEmployee({ name: 'Anna Neu' });
    const lastWeek = getCompanyDate(-7);
    await company.createAssignment({ employeeId: marek.id, siteId: site.id, date: lastWeek });
    const { date } = await company.createAssignment({ employeeId: ayse.id, siteId: site.id });
    await page.addInitScript(() => {
      window.tapCount = 0;
      window.addEventListener('pointerdown', () => window.tapCount++, { capture: true });
    });
    await page.goto('/');
    const dialog = page.getByRole('dialog');

    await page.getByRole('button', { name: 'Record absence' }).tap();
    await dialog.getByLabel('Cleaner', { exact: true }).tap();
    await page.getByRole('option', { name: 'Ayşe Demir' }).tap();
    await dialog.getByRole('button', { name: 'Save' }).tap();
    await expect(dialog.getByText('Knows the site')).toBeVisible();
    await expectAccessible(page);
    await dialog.getByRole('button', { name: 'Assign' }).first().tap();

    await expect(dialog).toContainText('Everything is covered.');
    expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(6);
    const schedule = await company.api.get('/schedule', { query: { from: date, to: date } });
    expect(schedule.assignments).toMatchObject([{ employeeId: marek.id }]);
  });
});

test('shows when the substitute’s phone has the change', async ({ consolePage: page, company }) => {
  const olena = await company.createEmployee({ name: 'Olena Koval', phone: '0221 / 12 34' });
  const phone = await company.signInPhone(olena.code);
  await openWeekWithAbsence(page, company);
  const dialog = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Find cover' }).click();
  await dialog.getByRole('button', { name: 'Assign: Olena Koval' }).click();
  await expect(dialog).toContainText('Not on their phone yet');
  const callLink = dialog.getByRole('link', { name: 'Call Olena Koval' });
  await expect(callLink).toHaveAttribute('href', 'tel:02211234');

  await phone.get('/plan', { query: { from: getCompanyDate(), to: getCompanyDate(28) } });

  await expect(dialog).toContainText('On their phone');
});

test('the plan shows the absence and what needs cover', async ({ consolePage: page, company }) => {
  await openWeekWithAbsence(page, company);

  await expect(page.getByText(/Ayşe Demir is sick.*1 assignment needs cover/)).toBeVisible();
  await expect(getCell(page, 'Ayşe Demir', 2)).toContainText('Sick');
  await expect(getCard(page, 'Ayşe Demir', 2)).toHaveAccessibleName(/Needs cover/);
  await expectAccessible(page);
});

test('deletes an absence, and undoes that', async ({ consolePage: page, company }) => {
  await openWeekWithAbsence(page, company);

  await page.getByRole('button', { name: 'Sick' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByRole('button', { name: 'Find cover' })).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: 'Find cover' })).toBeVisible();
});
