import { decodeSignInQr } from '@klarzeit/common';
import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { expect, expectAccessible, getCompanyDate, test } from '../fixtures';
import { isTextClipped } from '../fixtures/clipping';

async function chooseRowAction(page: Page, name: string, action: string) {
  await page.getByRole('button', { name: `More actions: ${name}` }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

async function scanCard(card: Locator): Promise<string> {
  const { data, width, height } = PNG.sync.read(await card.screenshot());
  return decodeSignInQr(jsQR(new Uint8ClampedArray(data), width, height).data);
}

test("a new cleaner signs in with the QR code of a card printed in the cleaner's language", async ({
  consolePage: page,
  company,
}) => {
  await page.goto('/staff?new=1');
  await page.getByLabel('Name', { exact: true }).fill('Şükrü Yıldız');
  await page.getByLabel('Language').selectOption('Turkish');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Generate code', exact: true }).click();
  const card = page.getByRole('article', { name: 'Şükrü Yıldız' });
  await expect(card).toContainText('Klarzeit uygulamasını açın');
  await expectAccessible(page);

  await page.emulateMedia({ media: 'print', colorScheme: 'dark' });
  await expect(page.getByRole('dialog')).toBeHidden();
  const body = { code: await scanCard(card), deviceId: company.session.company.id };

  const session = await company.api.post('/auth/code', { body });
  expect(session.employee.name).toBe('Şükrü Yıldız');
});

test('a printed card shows a long company name in full', async ({ consolePage: page, company }) => {
  const name = 'Rheinglanz Gebäudereinigung und Hausmeisterservice Müller & Söhne GmbH & Co. KG';
  await company.api.patch('/company', { body: { name } });
  await company.api.post('/employees', { body: { name: 'Ayşe Demir', language: 'de' } });
  await page.goto('/staff');
  await page.getByRole('button', { name: 'Generate code', exact: true }).click();
  await expect(page.getByRole('article')).toBeVisible();

  await page.emulateMedia({ media: 'print' });

  expect(await isTextClipped(page.getByRole('article'), name)).toBe(false);
});

test('cards for a selection replace valid codes only after a confirmation', async ({
  consolePage: page,
  company,
}) => {
  const employee = await company.createEmployee({ name: 'Ayşe Demir' });
  await company.createEmployee({ name: 'Samir Haddad', language: 'ar' });
  await page.goto('/staff');

  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await page.getByRole('button', { name: 'Generate codes' }).click();
  await expect(page.getByRole('dialog')).toContainText('already have a code: 2');
  await page.getByRole('button', { name: 'Replace' }).click();

  await expect(page.getByRole('article')).toHaveCount(2);
  await expect(company.signInPhone(employee.code)).rejects.toThrow();
});

test('a revoked code shows as revoked and no longer signs in', async ({
  consolePage: page,
  company,
}) => {
  const employee = await company.createEmployee();
  await page.goto('/staff');

  await chooseRowAction(page, employee.name, 'Revoke code');
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke code' }).click();

  await expect(page.getByRole('row', { name: employee.name })).toContainText('Revoked');
  await expect(company.signInPhone(employee.code)).rejects.toThrow();
});

test('deactivating says how many assignments will need cover', async ({
  consolePage: page,
  company,
}) => {
  const employee = await company.createEmployee();
  const site = await company.createSite();
  await company.createAssignment({
    employeeId: employee.id,
    siteId: site.id,
    date: getCompanyDate(2),
  });
  await page.goto('/staff');

  await chooseRowAction(page, employee.name, 'Deactivate');
  await expect(page.getByRole('dialog')).toContainText('Upcoming assignments: 1');
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();

  await page.getByRole('tab', { name: 'Inactive 1' }).click();
  await expect(page.getByRole('row', { name: employee.name })).toBeVisible();
});

test("a deleted cleaner's data can still be exported", async ({ consolePage: page, company }) => {
  const employee = await company.createEmployee({ name: 'Marek Nowak' });
  await page.goto('/staff');
  await chooseRowAction(page, employee.name, 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('tab', { name: 'Deleted 1' }).click();

  const download = page.waitForEvent('download');
  await chooseRowAction(page, employee.name, 'Export data');

  expect((await download).suggestedFilename()).toBe('Marek Nowak.zip');
});

test('a taken personnel number is refused at its field, and the input stays', async ({
  consolePage: page,
  company,
}) => {
  await company.createEmployee({ personnelNumber: '007' });
  const other = await company.createEmployee({ name: 'Marek Nowak' });
  await page.goto(`/staff?edit=${other.id}`);
  const numberField = page.getByLabel('Personnel number');

  await numberField.fill('007');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(numberField).toHaveAccessibleDescription('Someone else already has this number.');
  await expect(numberField).toHaveValue('007');
});

test('the search ignores accents', async ({ consolePage: page, company }) => {
  await company.createEmployee({ name: 'Şükrü Yıldız' });
  await company.createEmployee({ name: 'Marek Nowak' });
  await page.goto('/staff');

  await page.getByRole('searchbox').fill('sukru');

  await expect(page.locator('tbody tr')).toHaveText([/Şükrü Yıldız/]);
});
