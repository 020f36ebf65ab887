import type { Page } from '@playwright/test';
import { createUniqueEmail, expect, expectAccessible, getStartablePlan, test } from '../fixtures';
import { Phone } from '../phone/Phone';

const employeeName = 'Ayşe Demir';
const siteName = 'Praxis am Park';
const correctionReason = 'Times confirmed by the client';

async function fillFields(page: Page, valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).first().fill(value);
  }
}

async function chooseOption(page: Page, label: string, option: string) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await page.getByRole('option', { name: option }).click();
}

async function saveDialog(page: Page) {
  const saveButton = page.getByRole('button', { name: 'Save', exact: true });
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}

async function openPage(page: Page, name: string) {
  await page.getByRole('navigation').getByRole('link', { name }).click();
}

async function followGuide(page: Page, action: string) {
  await openPage(page, 'Today');
  await page
    .getByRole('region', { name: /^Four steps/ })
    .getByRole('link', { name: action })
    .click();
}

test('a new company gets from registration to a synced and corrected entry', async ({ page }) => {
  test.slow();

  await test.step('register', async () => {
    await page.goto('/');
    await page.getByRole('link', { name: 'Set up your company' }).click();
    await fillFields(page, {
      'Company name': 'Blitzblank GmbH',
      'Your name': 'Sabine Krüger',
      'E-mail': createUniqueEmail(),
      Password: 'a-long-password',
    });
    await page.getByRole('button', { name: 'Create account' }).click();
    await expect(page.getByText('0 of 4 done')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('add a cleaner', async () => {
    await followGuide(page, 'Add a cleaner');
    await fillFields(page, { Name: employeeName });
    await page.getByLabel('Language').selectOption('English');
    await saveDialog(page);
  });

  await test.step('add a site', async () => {
    await followGuide(page, 'Add a site');
    await fillFields(page, {
      Name: siteName,
      Client: 'Dr. Hoffmann',
      Address: 'Parkstraße 12, 50968 Köln',
      'Hourly rate': '25,50',
    });
    await saveDialog(page);
  });

  await test.step('plan an assignment', async () => {
    const { date, plannedStart, plannedEnd } = getStartablePlan();
    await followGuide(page, 'Plan an assignment');
    await chooseOption(page, 'Cleaner', employeeName);
    await chooseOption(page, 'Site', siteName);
    await fillFields(page, { Date: date, Start: plannedStart, End: plannedEnd });
    await saveDialog(page);
  });

  const code = await test.step('issue a code', async () => {
    await followGuide(page, 'Issue a code');
    await page.getByRole('button', { name: 'Generate code', exact: true }).click();
    const cardCode = await page
      .getByRole('article')
      .getByText(/^\w{4} \w{4}$/)
      .innerText();
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    return cardCode;
  });

  const phone = await test.step('record a shift on the phone', async () => {
    const phonePage = await page.context().newPage();
    await phonePage.setViewportSize({ width: 390, height: 844 });
    const installedPhone = await Phone.install(phonePage);
    await installedPhone.signIn(code);
    await installedPhone.tap('Start');
    await installedPhone.stop('Key returned');
    await installedPhone.waitUntilSent();
    return installedPhone;
  });

  await test.step('correct the entry', async () => {
    await openPage(page, 'Time entries');
    await page.getByRole('table', { name: 'Time entries' }).getByText(employeeName).click();
    await expect(page.getByText('Key returned')).toBeVisible();
    await page.getByRole('button', { name: 'Correct', exact: true }).click();
    await fillFields(page, { Start: '5', End: '645', Reason: correctionReason });
    await saveDialog(page);
    await expect(page.getByRole('group', { name: 'Worked' })).toContainText('1:45');
  });

  await test.step('the cleaner sees the correction', async () => {
    await phone.syncNow();
    await phone.openTab('Hours');
    await expect(phone.getText(correctionReason)).toBeVisible();
  });
});
