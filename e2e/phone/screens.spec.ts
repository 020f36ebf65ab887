import type { Page } from '@playwright/test';
import { expect, expectAccessible, getCompanyDate, toInstant } from '../fixtures';
import { test } from './fixtures';

async function expectRightAlignedHeading(page: Page, name: string) {
  const box = await page.getByRole('heading', { name, exact: true }).boundingBox();
  const gapToRightEdge = page.viewportSize().width - box.x - box.width;
  expect(gapToRightEdge).toBeLessThan(box.x);
}

test('acceptance check 9: Arabic makes every screen Arabic and right-to-left', async ({
  signedInPhone: phone,
  page,
}) => {
  await phone.openTab('Settings');
  await phone.tap(/Language/);

  await page.getByRole('radio', { name: 'العربية' }).click();
  await phone.tap('رجوع');

  for (const title of ['الإعدادات', 'الساعات', 'اليوم']) {
    await phone.openTab(title);
    await expectRightAlignedHeading(page, title);
  }
  await phone.openTab('الأسبوع');
  await expect(page.getByRole('heading', { name: /^الأسبوع \d+$/ })).toHaveCSS('direction', 'rtl');
  await phone.openTab('اليوم');
  await phone.openAssignment('Praxis am Park');
  await phone.tap('ابدأ');
  await phone.tap('إنهاء');
  await expectRightAlignedHeading(page, 'إنهاء العمل؟');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test.describe(`in ${colorScheme} mode, axe finds no serious violation`, () => {
    test.use({ colorScheme });

    test('on the sign-in screen', async ({ phone }) => {
      await expectAccessible(phone.page);
    });

    test('on the tabs', async ({ phone }) => {
      await phone.signIn('demo');
      await phone.tap('Start');

      for (const tab of ['Week', 'Hours', 'Settings', 'Today']) {
        await phone.openTab(tab);
        await expectAccessible(phone.page);
      }
    });

    test('on an assignment and its correction form', async ({ phone }) => {
      await phone.signIn('demo');
      await phone.tap('Start');

      await phone.openAssignment('Praxis am Park');
      await expectAccessible(phone.page);

      await phone.tap('Report a mistake');
      await expectAccessible(phone.page);
    });
  });
}

test("the preview's dark mode switch recolours the app", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');

  await page.getByLabel('Dark mode').check();

  const appRoot = page.frameLocator('iframe').getByTestId('root').first();
  await expect(appRoot).toHaveCSS('background-color', 'rgb(11, 17, 13)');
});

test("the preview's controls act on the app, and outlast its restart", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Offline').check();

  await page.getByRole('button', { name: 'Restart app' }).click();

  await expect(page.getByLabel('Offline')).toBeChecked();
  await expect(app.getByText('You are offline.')).toBeVisible();
});

test('a long word of a site name stays whole on a 320 px phone', async ({
  phone,
  company,
  employee,
  page,
}) => {
  const name = 'Gemeinschaftspraxis';
  const date = getCompanyDate(-1);
  await company.createTimeEntry({ employee, site: await company.createSite({ name }), date });
  await page.clock.setFixedTime(toInstant(date, '13:00'));
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.signIn(employee.code);

  for (const tab of ['Week', 'Hours']) {
    await phone.openTab(tab);
    const { height } = await page.getByRole('button', { name }).getByText(name).boundingBox();
    expect(height, `${tab} shows one line`).toBeLessThan(30);
  }
});
