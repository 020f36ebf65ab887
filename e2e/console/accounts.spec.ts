import type { Page } from '@playwright/test';
import {
  createUniqueEmail,
  expect,
  expectAccessible,
  getFirstLink,
  test,
  waitForMail,
} from '../fixtures';

const newPassword = 'a-new-password';

async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

function getAccountButton(page: Page) {
  return page.getByRole('button', { name: /^Account of/ });
}

async function chooseAccountItem(page: Page, name: string) {
  await getAccountButton(page).click();
  await page.getByRole('menuitem', { name }).click();
}

test('sign-in returns to the page that was asked for', async ({ page, company }) => {
  await page.goto('/company?section=privacy');

  await signIn(page, company.credentials);

  await expect(page.getByRole('tab', { name: 'Privacy', selected: true })).toBeVisible();
});

test('a wrong password is named, and the e-mail stays', async ({ page, company }) => {
  await page.goto('/sign-in');

  await signIn(page, { ...company.credentials, password: 'not-the-password' });

  await expect(page.getByRole('alert')).toHaveText('The e-mail or password is wrong.');
  await expect(page.getByLabel('E-mail')).toHaveValue(company.credentials.email);
  await expectAccessible(page);
});

test('registration refuses an e-mail that has an account', async ({ page, company }) => {
  await page.goto('/register');
  await page.getByLabel('Company name').fill('Blitzblank GmbH');
  await page.getByLabel('Your name').fill('Jo Becker');
  await page.getByLabel('E-mail').fill(company.credentials.email);
  await page.getByLabel('Password', { exact: true }).fill(newPassword);

  await page.getByRole('button', { name: 'Create account' }).click();

  await expect(page.getByRole('alert')).toContainText('already has an account');
});

test('sign-out ends the session on the server', async ({ consolePage: page, company }) => {
  await page.goto('/company');

  await chooseAccountItem(page, 'Sign out');

  await expect(page).toHaveURL('/sign-in');
  await expect(company.api.get('/auth/session')).rejects.toThrow();
});

test('a changed password signs in', async ({ consolePage: page, company }) => {
  await page.goto('/company');
  await chooseAccountItem(page, 'Change password');
  await page.getByLabel('Current password').fill(company.credentials.password);
  await page.getByLabel('New password').fill(newPassword);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Password changed.')).toBeVisible();
  await chooseAccountItem(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');

  await signIn(page, { ...company.credentials, password: newPassword });

  await expect(getAccountButton(page)).toBeVisible();
});

test('the mailed link resets the password once', async ({ page, company }) => {
  await page.goto('/forgot-password');
  await page.getByLabel('E-mail').fill(company.credentials.email);
  await page.getByRole('button', { name: 'Send link' }).click();
  const link = getFirstLink(await waitForMail(company.credentials.email));

  async function submitNewPassword() {
    await page.goto(link);
    await page.getByLabel('New password').fill(newPassword);
    await page.getByRole('button', { name: 'Save and sign in' }).click();
  }

  await submitNewPassword();
  await expect(getAccountButton(page)).toBeVisible();
  await submitNewPassword();
  await expect(page.getByRole('alert')).toContainText('expired or was already used');
});

test('an invited manager joins, and loses access when removed', async ({
  page,
  secondConsolePage: ownerPage,
}) => {
  const email = createUniqueEmail();
  await ownerPage.goto('/company?section=managers');
  await ownerPage.getByRole('button', { name: 'Invite a manager' }).click();
  await ownerPage.getByLabel('E-mail').fill(email);
  await ownerPage.getByRole('button', { name: 'Send invitation' }).click();

  await page.goto(getFirstLink(await waitForMail(email)));
  await page.getByLabel('Your name').fill('Jo Becker');
  await page.getByLabel('Password', { exact: true }).fill(newPassword);
  await page.getByRole('button', { name: 'Accept invitation' }).click();
  await expect(getAccountButton(page)).toHaveAccessibleName('Account of Jo Becker');

  await ownerPage.reload();
  await ownerPage.getByRole('group', { name: 'Jo Becker' }).getByRole('button').click();
  await ownerPage.getByRole('dialog').getByRole('button', { name: 'Remove' }).click();
  await expect(ownerPage.getByRole('group', { name: 'Jo Becker' })).toBeHidden();
  await page.reload();
  await expect(page).toHaveURL('/sign-in');
});

test('typed input outlives an expired session', async ({ consolePage: page, company }) => {
  await page.goto('/company');
  await page.getByLabel('Company name').fill('Blitzblank GmbH');
  await page.context().clearCookies();
  await page.getByRole('button', { name: 'Save' }).click();

  const dialog = page.getByRole('dialog', { name: 'Your session has ended' });
  await dialog.getByLabel('Password', { exact: true }).fill(company.credentials.password);
  await dialog.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('complementary')).toContainText('Blitzblank GmbH');
});
