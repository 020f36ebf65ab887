import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from '../fixtures';

/** Latin-1 equals Windows-1252 for German letters. */
async function chooseFile(page: Page, lines: string[]) {
  const buffer = Buffer.from(lines.join('\r\n'), 'latin1');
  await page
    .locator('input[type=file]')
    .setInputFiles({ name: 'Liste.csv', mimeType: 'text/csv', buffer });
}

test('a faulty row blocks the import until the file is corrected', async ({
  consolePage: page,
}) => {
  const lines = ['Personalliste;;', 'NAME;Sprache;Pers.-Nr.', 'Jürgen Weiß;Deutsch;007'];
  await page.goto('/staff');
  await page.getByRole('link', { name: 'Import' }).click();
  await expect(page.getByRole('button', { name: 'Choose file' })).toBeVisible();
  await expectAccessible(page);

  await chooseFile(page, [...lines, 'Marek Nowak;Polnish;008']);
  await expect(page.getByRole('row', { name: /^4 Marek Nowak/ })).toContainText(
    '“Polnish” is not recognised',
  );
  await expect(page.getByRole('button', { name: 'Import (1)' })).toBeDisabled();
  await expectAccessible(page);

  await chooseFile(page, [...lines, 'Marek Nowak;Polnisch;008']);
  await page.getByRole('button', { name: 'Import (2)' }).click();
  await page.getByRole('link', { name: 'Go to staff' }).click();

  await expect(page.getByRole('row', { name: 'Jürgen Weiß' })).toContainText('No. 007');
});

test('a file whose rows are all present offers nothing to import', async ({
  consolePage: page,
  company,
}) => {
  await company.createEmployee({ name: 'Marek Nowak' });
  await page.goto('/staff/import');

  await chooseFile(page, ['Vorname;Nachname', 'Marek;Nowak']);

  await expect(page.getByRole('row', { name: 'Marek Nowak' })).toContainText('Already present');
  await expect(page.getByRole('button', { name: 'Import (0)' })).toBeDisabled();
});

test('imported sites are geocoded with visible progress', async ({ consolePage: page }) => {
  await page.goto('/sites/import');
  await chooseFile(page, [
    'Objekt;Kunde;Straße;PLZ;Ort;Stundensatz',
    'Büro Süd;Müller GmbH;Altmarkt 1;01067;Dresden;25,50',
    'Lager;Müller GmbH;Ring 2;50667;Köln;24',
    'Praxis;Dr. Roth;Markt 3;53111;Bonn;26',
    'Hof;Dr. Roth;Feldweg 4;99999;Nirgendwo;26',
  ]);

  await page.getByRole('button', { name: 'Import (4)' }).click();
  await expect(page.getByRole('progressbar', { name: /Looking up addresses/ })).toBeAttached();
  await expect(page.getByText('Looking up addresses')).toBeHidden({ timeout: 70_000 });
  await expect(page.getByText('Sites without coordinates: 1')).toBeVisible();
  await page.getByRole('link', { name: 'Go to sites' }).click();

  await expect(page.getByRole('row', { name: 'Büro Süd' })).toContainText(
    /01067 Dresden.*Within 200 m.*€25\.50/,
  );
});

test('a missing column is named', async ({ consolePage: page }) => {
  await page.goto('/sites/import');

  await chooseFile(page, ['Objekt;Adresse', 'Büro;Ring 1']);

  await expect(page.getByRole('alert')).toContainText('This column is missing: Client');
});

test('the downloaded template has headers that the import accepts', async ({
  consolePage: page,
}) => {
  await page.goto('/sites/import');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download template' }).click();

  await page.locator('input[type=file]').setInputFiles(await (await download).path());

  await expect(page.getByRole('alert')).toContainText('no rows below its headers');
});
