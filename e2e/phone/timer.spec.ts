import type { Locator, Page } from '@playwright/test';
import { expect, getCompanyDate, getWeekStart, toInstant } from '../fixtures';
import { getPositionAtDistance, test } from './fixtures';
import type { Phone } from './Phone';

/** Opens the week of `date` in the console, and returns the rows of the test's employee. */
async function listConsoleRows(consolePage: Page, date: string): Promise<Locator> {
  await consolePage.goto(`/time-entries?week=${getWeekStart(date)}`);
  return consolePage.getByRole('row').filter({ hasText: 'Ayşe Demir' });
}

async function openDetails(row: Locator): Promise<Locator> {
  await row.getByText('Ayşe Demir').click();
  return row.page().getByRole('dialog');
}

const getFixItems = (details: Locator) =>
  details.getByRole('listitem').filter({ hasText: 'from the site' });

test.describe('a shift from 08:00 to 10:00 with a pause from 09:00 to 09:15', () => {
  const date = getCompanyDate(-1);

  async function recordShift(phone: Phone) {
    const setTime = (time: string) => phone.page.clock.setFixedTime(toInstant(date, time));
    await phone.tap('Start');
    await expect(phone.hero).toContainText('Running');
    await setTime('09:00');
    await phone.tap('Pause');
    await expect(phone.hero).toContainText('Paused');
    await setTime('09:15');
    await phone.tap('Resume');
    await expect(phone.hero).toContainText('Running');
    await setTime('10:00');
    await phone.stop();
  }

  test.beforeEach(async ({ phone, company, employee, site }) => {
    const plan = { date, plannedStart: '08:00', plannedEnd: '10:00' };
    await company.createAssignment({ employeeId: employee.id, siteId: site.id, ...plan });
    await phone.page.clock.setFixedTime(toInstant(date, '08:00'));
    await phone.signIn(employee.code);
  });

  test('acceptance check 3: reads 1:45 on the phone and 6,300 s in the console', async ({
    phone,
    secondConsolePage,
  }) => {
    await recordShift(phone);

    await expect(phone.getText('Done · 1:45')).toBeVisible();
    const details = await openDetails(await listConsoleRows(secondConsolePage, date));
    await expect(details).toContainText('6,300 s');
  });

  test('acceptance check 5: recorded offline, arrives as one entry with four fixes', async ({
    phone,
    secondConsolePage,
  }) => {
    await phone.updateDevice({ isOnline: false });
    await recordShift(phone);
    await expect(phone.syncIndicator).toContainText(/Offline · \d+/);

    await phone.updateDevice({ isOnline: true });

    await phone.waitUntilSent();
    const rows = await listConsoleRows(secondConsolePage, date);
    await expect(rows).toHaveCount(1);
    await expect(getFixItems(await openDetails(rows))).toHaveCount(4);
  });

  test('recorded offline, survives a restart before it is sent', async ({
    phone,
    secondConsolePage,
  }) => {
    await phone.updateDevice({ isOnline: false });
    await recordShift(phone);

    await phone.restart();
    await expect(phone.syncIndicator).toContainText(/Offline · \d+/);
    await phone.updateDevice({ isOnline: true });

    await phone.waitUntilSent();
    const rows = await listConsoleRows(secondConsolePage, date);
    await expect(rows).toHaveText([/1:45/]);
    await expect(getFixItems(await openDetails(rows))).toHaveCount(4);
  });
});

test('acceptance check 4: a second Start is refused with the name of the running site', async ({
  signedInPhone: phone,
  company,
  employee,
  listTimeEntries,
}) => {
  await phone.tap('Start');
  const otherSite = await company.createSite({ name: 'Kanzlei Weber' });
  await company.createAssignment({ employeeId: employee.id, siteId: otherSite.id });
  await phone.openAssignment('Kanzlei Weber');

  await phone.tap('Start');

  await expect(phone.getText('Your timer at Praxis am Park is still open')).toBeVisible();
  await expect.poll(listTimeEntries).toMatchObject([{ siteName: 'Praxis am Park' }]);
});

test('acceptance check 6: a start 500 m away is flagged far and highlighted', async ({
  signedInPhone: phone,
  secondConsolePage,
  listTimeEntries,
}) => {
  await phone.updateDevice({ position: getPositionAtDistance(500) });

  await phone.tap('Start');

  await expect.poll(listTimeEntries).toMatchObject([{ gpsFixes: [{ flag: 'far' }] }]);
  const [{ date }] = await listTimeEntries();
  await expect(await listConsoleRows(secondConsolePage, date)).toContainText('Far from site');
});

test('acceptance check 7: without permission the timer runs, with no location', async ({
  signedInPhone: phone,
  listTimeEntries,
}) => {
  await phone.updateDevice({ locationPermission: 'denied' });

  await phone.tap('Start');

  await expect(phone.hero.getByRole('timer')).toHaveText(/00:0\d:\d[1-9]/);
  await expect
    .poll(listTimeEntries)
    .toMatchObject([{ status: 'running', gpsFixes: [{ flag: 'no_location' }] }]);
});
