import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, getCompanyDate, test, type TestCompany } from '../fixtures';
import { isTextClipped } from '../fixtures/clipping';
import {
  createCrewAndSite,
  getCard,
  getCell,
  getNextWeekDate,
  selectOption,
} from '../fixtures/plan';

/** Opens next week, in which Ayşe works on Monday from 08:00 to 10:00. */
async function openPlannedWeek(page: Page, company: TestCompany) {
  const { ayse, site } = await createCrewAndSite(company);
  const assignment = await company.createAssignment({
    employeeId: ayse.id,
    siteId: site.id,
    date: getNextWeekDate(),
    plannedStart: '08:00',
    plannedEnd: '10:00',
  });
  await page.goto(`/plan?week=${getNextWeekDate()}`);
  await expect(getCard(page, 'Ayşe Demir', 0)).toBeVisible();
  return assignment;
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragMondayCard(page: Page, employeeName: string, dayIndex: number) {
  const target = await getCenter(getCell(page, employeeName, dayIndex));
  await getCard(page, 'Ayşe Demir', 0).hover();
  await page.mouse.down();
  await page.mouse.move(target.x, target.y, { steps: 8 });
  await expect(getCell(page, employeeName, dayIndex)).toContainText('Praxis am Park');
  await page.mouse.up();
}

test('creates an overnight assignment from a cell', async ({ consolePage: page, company }) => {
  await openPlannedWeek(page, company);

  await page.getByRole('button', { name: 'New assignment: Marek Nowak, Wednesday' }).click();
  await selectOption(page, 'Site', 'Praxis am Park');
  await page.getByLabel('Start', { exact: true }).fill('2230');
  await page.getByLabel('End', { exact: true }).fill('1');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getCard(page, 'Marek Nowak', 2)).toContainText('22:30–01:00 +1');
  await expect(page.getByRole('rowheader', { name: 'Marek Nowak' })).toContainText('2:30 planned');
  await expectAccessible(page);
});

test("a cell's new assignment starts in the site field", async ({ consolePage: page, company }) => {
  await openPlannedWeek(page, company);

  await page.getByRole('button', { name: 'New assignment: Marek Nowak, Wednesday' }).click();

  await expect(page.getByRole('combobox', { name: 'Site' })).toBeFocused();
});

test("a night shift's times fit its card at 1280 px", async ({ consolePage: page, company }) => {
  const { ayse, site } = await createCrewAndSite(company);
  const plan = { date: getCompanyDate(-2), plannedStart: '22:00', plannedEnd: '02:00' };
  await company.createAssignment({ employeeId: ayse.id, siteId: site.id, ...plan });
  await page.setViewportSize({ width: 1280, height: 800 });

  await page.goto(`/plan?week=${plan.date}`, { waitUntil: 'networkidle' });

  expect(await isTextClipped(page.getByRole('table'), '22:00–02:00 +1')).toBe(false);
});

test('warns of an overlap', async ({ consolePage: page, company }) => {
  const { employeeId, siteId, date } = await openPlannedWeek(page, company);

  const times = { date, plannedStart: '09:00', plannedEnd: '11:00' };
  await company.createAssignment({ employeeId, siteId, ...times });

  await expect(page.getByRole('button', { name: 'Overlaps another assignment' })).toHaveCount(2);
});

test('moves an assignment by dragging, and undoes that', async ({ consolePage: page, company }) => {
  await openPlannedWeek(page, company);

  await dragMondayCard(page, 'Marek Nowak', 3);
  await expect(getCard(page, 'Marek Nowak', 3)).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getCard(page, 'Ayşe Demir', 0)).toBeVisible();
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 1024, height: 768 }, hasTouch: true });

  test('moves an assignment by holding and dragging it', async ({ consolePage: page, company }) => {
    await openPlannedWeek(page, company);
    const card = getCard(page, 'Ayşe Demir', 0);
    const target = getCell(page, 'Marek Nowak', 3);
    // Playwright's touchscreen can only tap.
    const cdp = await page.context().newCDPSession(page);

    await cdp.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [await getCenter(card)],
    });
    await expect(card).toHaveAttribute('data-moving');
    await cdp.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [await getCenter(target)],
    });
    await expect(target).toContainText('Praxis am Park');
    await cdp.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

    await expect(page.getByText(/^Moved: Praxis am Park/)).toBeVisible();
    await expect(getCard(page, 'Marek Nowak', 3)).toBeVisible();
  });

  test('a tap opens an assignment', async ({ consolePage: page, company }) => {
    await openPlannedWeek(page, company);

    await getCard(page, 'Ayşe Demir', 0).tap();

    await expect(page.getByRole('dialog', { name: 'Edit assignment' })).toBeVisible();
  });
});

test('shows a move at once and takes it back if it fails', async ({
  consolePage: page,
  company,
}) => {
  await openPlannedWeek(page, company);
  const heldRoute = new Promise(resolve => page.route('**/api/assignments/*', resolve));

  await dragMondayCard(page, 'Marek Nowak', 3);
  await expect(getCard(page, 'Marek Nowak', 3)).toBeVisible();
  await (await heldRoute).abort();

  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await expect(getCard(page, 'Ayşe Demir', 0)).toBeVisible();
});

test('moves an assignment by keyboard and keeps its focus', async ({
  consolePage: page,
  company,
}) => {
  await openPlannedWeek(page, company);

  await getCard(page, 'Ayşe Demir', 0).focus();
  for (const key of ['Space', 'ArrowRight', 'ArrowDown', 'Space']) await page.keyboard.press(key);

  await expect(page.getByText(/^Moved: Praxis am Park/)).toBeVisible();
  await expect(getCard(page, 'Marek Nowak', 1)).toBeFocused();
});

test('Escape cancels a keyboard move', async ({ consolePage: page, company }) => {
  await openPlannedWeek(page, company);

  await getCard(page, 'Ayşe Demir', 0).focus();
  for (const key of ['Space', 'ArrowRight', 'Escape']) await page.keyboard.press(key);

  await expect(getCell(page, 'Ayşe Demir', 1)).not.toContainText('Praxis am Park');
  await expect(getCard(page, 'Ayşe Demir', 0)).toBeFocused();
});

test('deletes an assignment, and undoes that', async ({ consolePage: page, company }) => {
  await openPlannedWeek(page, company);

  await getCard(page, 'Ayşe Demir', 0).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(getCard(page, 'Ayşe Demir', 0)).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getCard(page, 'Ayşe Demir', 0)).toBeVisible();
});

test('copying the previous week twice adds it once', async ({ consolePage: page, company }) => {
  await openPlannedWeek(page, company);
  await page.getByRole('button', { name: 'Next week' }).click();

  for (const expectedMessage of ['Assignments copied: 1.', 'There was nothing new to copy.']) {
    await page.getByRole('button', { name: 'Copy previous week' }).click();
    await page.getByRole('button', { name: 'Copy', exact: true }).click();
    await expect(page.getByText(expectedMessage)).toBeVisible();
  }

  await expect(getCard(page, 'Ayşe Demir', 0)).toHaveCount(1);
});

test('refuses a stale edit and keeps the input', async ({ consolePage: page, company }) => {
  const { id } = await openPlannedWeek(page, company);
  await getCard(page, 'Ayşe Demir', 0).click();
  await page.getByLabel('End', { exact: true }).fill('12');
  await company.api.patch('/assignments/{id}', { path: { id }, body: { plannedEnd: '11:00' } });

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toContainText('your change was not saved');
  await expect(page.getByRole('dialog')).toContainText('08:00–11:00');
  await page.getByRole('button', { name: 'Keep my input' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getCard(page, 'Ayşe Demir', 0)).toContainText('08:00–12:00');
});

test('a conflict scrolls into view in a low window', async ({ consolePage: page, company }) => {
  const { id } = await openPlannedWeek(page, company);
  await page.setViewportSize({ width: 1024, height: 450 });
  await getCard(page, 'Ayşe Demir', 0).click();
  await page.getByLabel('Notes for the cleaner').fill('Key at the gate');
  await company.api.patch('/assignments/{id}', { path: { id }, body: { plannedEnd: '11:00' } });

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('dialog').getByText('08:00–11:00')).toBeInViewport();
});

test('searches by site', async ({ consolePage: page, company }) => {
  await openPlannedWeek(page, company);

  await page.getByRole('searchbox', { name: 'Staff or site' }).fill('praxis');

  await expect(page.getByRole('rowheader', { name: 'Marek Nowak' })).toBeHidden();
  await expect(getCard(page, 'Ayşe Demir', 0)).toBeVisible();
});

test('shows one day at a time on a phone', async ({ consolePage: page, company }) => {
  await openPlannedWeek(page, company);
  await page.setViewportSize({ width: 390, height: 844 });
  const card = page.getByRole('button', { name: /^08:00–10:00/ });
  await expect(page.getByRole('table')).toBeHidden();
  await expect(card).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Tuesday/ }).click();

  await expect(card).toBeHidden();
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(390);
});

test('renders only the visible rows of a large company', async ({ consolePage: page, company }) => {
  for (let number = 100; number < 160; number++) {
    await company.api.post('/employees', { body: { name: `Cleaner ${number}`, language: 'de' } });
  }
  await page.goto('/plan');
  await expect(page.getByRole('rowheader', { name: 'Cleaner 100' })).toBeVisible();

  await page.keyboard.press('End');

  await expect(page.getByRole('rowheader', { name: 'Cleaner 159' })).toBeInViewport();
  expect(await page.getByRole('row').count()).toBeLessThan(25);
});
