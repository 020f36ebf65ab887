import type { Page } from '@playwright/test';
import { expect, getCompanyDate, test, type TestCompany } from '../fixtures';
import { isTextClipped } from '../fixtures/clipping';

/** Opens a week with two overlapping night shifts that were missed, so each card has two icons. */
async function openNightShifts(page: Page, company: TestCompany, width: number) {
  const employee = await company.createEmployee();
  const site = await company.createSite({ name: 'Grundschule Nippes' });
  const plan = { date: getCompanyDate(-2), plannedStart: '20:00', plannedEnd: '04:00' };
  await company.createAssignment({ employeeId: employee.id, siteId: site.id, ...plan });
  await company.createAssignment({ employeeId: employee.id, siteId: site.id, ...plan });
  await page.setViewportSize({ width, height: 800 });
  await page.goto(`/plan?week=${plan.date}&day=${plan.date}`);
  return page.getByRole('button', { name: /^20:00/ }).first();
}

for (const width of [390, 992, 1024, 1248, 1280]) {
  test(`a card shows both times at ${width} px`, async ({ consolePage: page, company }) => {
    const card = await openNightShifts(page, company, width);

    expect(await isTextClipped(card, '20:00–04:00')).toBe(false);
  });
}

test('a card shows a site of two words at 1024 px', async ({ consolePage: page, company }) => {
  const card = await openNightShifts(page, company, 1024);

  expect(await isTextClipped(card, 'Grundschule Nippes')).toBe(false);
});
