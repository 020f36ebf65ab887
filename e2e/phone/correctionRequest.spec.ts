import type { Page } from '@playwright/test';
import { expect, getCompanyDate, toInstant } from '../fixtures';
import { test } from './fixtures';

const date = getCompanyDate(-1);

async function decideRequest(consolePage: Page, decision: 'Accept' | 'Decline', reason: string) {
  await consolePage.goto('/time-entries?view=requests');
  await consolePage.getByRole('button', { name: decision }).click();
  const dialog = consolePage.getByRole('dialog');
  await dialog.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await dialog.getByRole('button', { name: decision, exact: true }).click();
  await expect(consolePage.getByText('No open requests')).toBeVisible();
}

// The cleaner stopped at 12:00 instead of 10:00, reports that offline, and reconnects.
test.beforeEach(async ({ phone, company, employee, site }) => {
  await company.createTimeEntry({ employee, site, date, start: '08:00', stop: '12:00' });
  // Hours opens on the phone's month, so the phone stays on the entry's date.
  await phone.updateDevice({ clockOffsetMs: Date.parse(toInstant(date, '13:00')) - Date.now() });
  await phone.signIn(employee.code);
  await phone.updateDevice({ isOnline: false });
  await phone.openAssignment('Praxis am Park');
  await phone.tap('Report a mistake');
  await phone.page.getByRole('radio', { name: 'I forgot to stop' }).click();
  await phone.tap('Until: one hour earlier');
  await phone.tap('Until: one hour earlier');
  await phone.tap('Send to manager');
  await expect(phone.getText('Not sent yet')).toBeVisible();
  await phone.tap('Back');
  await phone.openTab('Hours');
  await phone.updateDevice({ isOnline: true });
  await expect(phone.getText('Waiting for an answer')).toBeVisible();
});

test('an accepted request corrects the time in Hours', async ({ phone, secondConsolePage }) => {
  await decideRequest(secondConsolePage, 'Accept', 'Confirmed by phone');

  await expect(phone.getText('Accepted')).toBeVisible();
  await expect(phone.getText('Before: 4:00 · now: 2:00')).toBeVisible();
  await expect(phone.page.getByTestId('month-summary')).toContainText('2:00');
});

test("a declined request shows the manager's reason in Hours", async ({
  phone,
  secondConsolePage,
}) => {
  await decideRequest(secondConsolePage, 'Decline', 'The client saw you at noon');

  await expect(phone.getText('Declined')).toBeVisible();
  await expect(phone.getText('Reason: The client saw you at noon')).toBeVisible();
  await expect(phone.page.getByTestId('month-summary')).toContainText('4:00');
});
