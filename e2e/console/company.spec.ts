import { expect, expectAccessible, test } from '../fixtures';

test('a rate typed with a comma and a euro sign is stored in cents', async ({
  consolePage: page,
  company,
}) => {
  await page.goto('/company');

  await page.getByLabel('Default hourly rate').fill('25,50 €');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect((await company.api.get('/company')).defaultHourlyRateCents).toBe(2550);
});

test('a wrong IBAN is refused at its field, and all input stays', async ({ consolePage: page }) => {
  await page.goto('/company?field=iban');
  await expect(page.getByLabel('IBAN')).toBeFocused();
  await page.getByLabel('IBAN').fill('DE00 3704 0044 0532 0130 00');
  await page.getByLabel('City').fill('Bonn');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByLabel('IBAN')).toHaveAttribute('aria-invalid', 'true');
  await expect(page.getByLabel('City')).toHaveValue('Bonn');
  await expectAccessible(page);
});

test('working-time settings are stored as typed', async ({ consolePage: page, company }) => {
  await page.goto('/company?section=workingTime');
  await page.getByLabel('Federal state').selectOption('Bayern');
  await page.getByLabel('Until').fill('530');
  await page.getByRole('button', { name: 'Add holiday' }).click();
  await page.getByLabel('Name').fill('Mariä Himmelfahrt');
  await page.getByLabel('Date').fill('15.8.27');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  expect(await company.api.get('/company')).toMatchObject({
    federalState: 'BY',
    nightEnd: '05:30',
    customHolidays: [{ name: 'Mariä Himmelfahrt', date: '2027-08-15', yearly: true }],
  });
});

test('an uploaded logo is shown', async ({ consolePage: page }) => {
  await page.goto('/company?section=billing');
  const buffer = await page.getByRole('heading', { level: 1 }).screenshot();

  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer });

  await expect(page.getByRole('img', { name: 'Logo' })).not.toHaveJSProperty('naturalWidth', 0);
});

test('a logo that is not an image is refused with its cause', async ({ consolePage: page }) => {
  await page.goto('/company?section=billing');

  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('text') });

  await expect(page.getByRole('alert')).toHaveText('Choose a PNG or JPEG image.');
});
