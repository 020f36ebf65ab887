import { encodeSignInQr } from '@klarzeit/common';
import { expect, getCompanyDate } from '../fixtures';
import { test } from './fixtures';

test("acceptance check 1: a code opens Today with that employee's assignments", async ({
  phone,
  company,
  employee,
  site,
}) => {
  const colleague = await company.createEmployee({ name: 'Marek Nowak' });
  const otherSite = await company.createSite({ name: 'Kanzlei Weber' });
  await company.createAssignment({ employeeId: employee.id, siteId: site.id });
  await company.createAssignment({ employeeId: colleague.id, siteId: otherSite.id });
  await company.createAssignment({
    employeeId: employee.id,
    siteId: otherSite.id,
    date: getCompanyDate(2),
  });

  await phone.signIn(employee.code);

  await expect(phone.hero).toContainText('Praxis am Park');
  await expect(phone.getText('Kanzlei Weber')).toHaveCount(0);
});

test('acceptance check 2: a denied camera is explained beside the code field', async ({
  phone,
}) => {
  await phone.updateDevice({ cameraPermission: 'denied' });

  await phone.tap('Scan QR');

  await expect(phone.getText('has no access to the camera')).toBeVisible();
  await expect(phone.codeField).toBeEditable();
});

test('a scanned card signs in', async ({ phone, employee }) => {
  await phone.scanQr(encodeSignInQr(employee.code));

  await expect(phone.getText('No assignments today.')).toBeVisible();
});

test('an unknown code is not recognised', async ({ phone }) => {
  await phone.codeField.fill('AAAA2222');

  await phone.tap('Sign in');

  await expect(phone.page.getByRole('alert')).toHaveText('Code not recognised.');
});

test('acceptance check 12: a revoked phone pushes its queue, then signs out', async ({
  signedInPhone: phone,
  company,
  employee,
  listTimeEntries,
}) => {
  await phone.tap('Start');
  await expect(phone.hero).toContainText('Running');
  await phone.waitUntilSent();
  await phone.updateDevice({ isOnline: false });
  await phone.stop();
  await company.api.delete('/employees/{id}/code', { path: { id: employee.id } });

  await phone.updateDevice({ isOnline: true });

  await expect(phone.codeField).toBeVisible();
  await expect(phone.getText('Access disabled, ask your manager.')).toBeVisible();
  expect(await listTimeEntries()).toMatchObject([{ status: 'done' }]);
});

test('acceptance check 10: the demo leaves nothing on the server or the phone', async ({
  phone,
  page,
}) => {
  const apiUrls = [];
  page.on('request', request => request.url().includes('/api/') && apiUrls.push(request.url()));
  page.on('websocket', socket => socket.url().includes('/api/') && apiUrls.push(socket.url()));
  await phone.signIn('demo');
  await phone.tap('Start');
  await phone.stop('Demo note');
  await phone.openTab('Settings');

  await phone.tap('Leave demo');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave demo' }).click();

  await expect(phone.codeField).toBeVisible();
  await expect.poll(() => phone.listStoredData()).toEqual({ files: [], reminders: [] });
  expect(apiUrls).toEqual([]);
});
