import type { Page } from '@playwright/test';
import { expect, expectAccessible, getCompanyDate, sitePosition, test } from '../fixtures';

async function fillNewSite(page: Page, address: string) {
  await page.goto('/sites?new=1');
  await page.getByLabel('Name', { exact: true }).fill('<b>Büro</b>');
  await page.getByRole('combobox', { name: 'Client' }).fill('Kanzlei Weber');
  await page.getByLabel('Address', { exact: true }).fill(address);
}

async function saveForm(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a new site takes the coordinates of the match that the manager picks', async ({
  consolePage: page,
  company,
}) => {
  await fillNewSite(page, 'Hauptstraße 5');

  await page.getByRole('button', { name: 'Find' }).click();
  await page.getByRole('radio', { name: /Bonn/ }).check();
  await page.getByLabel('Hourly rate').fill('25,50 €');
  await expectAccessible(page);
  await saveForm(page);

  await expect(page.getByRole('row', { name: '<b>Büro</b>' })).toContainText('€25.50');
  expect((await company.api.get('/sites')).items[0].lat).toBeCloseTo(50.74, 1);
});

test('a site saves with pasted coordinates while the geocoder is down', async ({
  consolePage: page,
  company,
}) => {
  await fillNewSite(page, 'Unavailable 1');
  await page.getByRole('button', { name: 'Find' }).click();
  await expect(page.getByText('The address search is not answering')).toBeVisible();

  await page.getByLabel('Coordinates').fill('50,9375; 6,9603');
  await saveForm(page);

  expect((await company.api.get('/sites')).items).toMatchObject([{ lat: 50.9375, lng: 6.9603 }]);
});

test('a new address warns that the coordinates go, and is looked up again', async ({
  consolePage: page,
  company,
}) => {
  const { id } = await company.createSite();
  await page.goto(`/sites?edit=${id}`);

  await page.getByLabel('Address', { exact: true }).fill('Altmarkt 1, Dresden');
  await expect(page.getByText('The coordinates belong to the previous address')).toBeVisible();
  await saveForm(page);

  const getLng = async () => (await company.api.get('/sites/{id}', { path: { id } })).lng;
  await expect.poll(getLng, { timeout: 80_000 }).toBeGreaterThan(sitePosition.lng + 5);
});

test("a future rate leaves today's rate", async ({ consolePage: page, company }) => {
  const site = await company.createSite();
  await page.goto(`/sites?edit=${site.id}`);

  await page.getByRole('textbox', { name: 'New rate' }).fill('27');
  await page.getByLabel('Applies from').fill(getCompanyDate(30));
  await expectAccessible(page);
  await saveForm(page);

  await expect(page.getByRole('row', { name: site.name })).toContainText(/€25\.00.*€27\.00 from/);
});

test('deleting a site says how many assignments go with it', async ({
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
  await page.goto('/sites');

  await page.getByRole('button', { name: `More actions: ${site.name}` }).click();
  await page.getByRole('menuitem', { name: 'Delete' }).click();
  await expect(page.getByRole('dialog')).toContainText('Assignments that leave the plan: 1');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No sites yet')).toBeVisible();
});

test("a link to a client's field focuses it, and the details are saved", async ({
  consolePage: page,
  company,
}) => {
  const site = await company.createSite();
  await page.goto(`/clients?edit=${site.clientId}&field=billingAddress`);
  await expect(page.getByLabel('Street and number')).toBeFocused();

  await page.getByLabel('Street and number').fill('Altmarkt 1');
  await page.getByLabel('Postal code').fill('01067');
  await page.getByLabel('City').fill('Dresden');
  await expectAccessible(page);
  await saveForm(page);

  await expect(page.getByRole('row', { name: site.clientName })).toContainText(
    'Altmarkt 1, 01067 Dresden',
  );
});
