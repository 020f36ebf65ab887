import { expect, expectAccessible, test } from '../fixtures';

test('Arabic mirrors the console, and is remembered', async ({ consolePage: page }) => {
  await page.goto('/company');
  await page.getByRole('button', { name: /^Account of/ }).click();
  await page.getByRole('menuitem', { name: 'Language' }).click();

  await page.getByRole('button', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('الشركة');
  await page.reload();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('الشركة');
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('the account menu switches to dark mode', async ({ consolePage: page }) => {
  await page.goto('/company');
  await page.getByRole('button', { name: /^Account of/ }).click();
  await expect(page.getByRole('menu')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('menuitem', { name: 'Dark' }).click();

  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('at 390 px the navigation is a drawer', async ({ consolePage: page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/');

  await page.getByRole('button', { name: 'Open menu' }).click();
  await page.getByRole('dialog').getByRole('link', { name: 'Company' }).click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Company');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an offline save names the cause and keeps the input', async ({ consolePage: page }) => {
  await page.goto('/company');
  await page.getByLabel('Company name').fill('Blitzblank GmbH');
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('You are offline.')).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('cannot be reached');
  await expect(page.getByLabel('Company name')).toHaveValue('Blitzblank GmbH');
});

test('an unknown address shows the not-found page', async ({ consolePage: page }) => {
  await page.goto('/no-such-page');

  await expect(page.getByText('Page not found')).toBeVisible();
});
