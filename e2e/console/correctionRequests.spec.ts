import { randomUUID } from 'node:crypto';
import {
  createSyncOp,
  expect,
  expectAccessible,
  pushSyncOps,
  test,
  toInstant,
  yesterday,
  type TestCompany,
} from '../fixtures';
import { createStaffedSite } from './staffedSite';

/** Records 08:00–10:00, and asks for 08:00–11:00. Returns the entry's id. */
async function requestLaterEnd(company: TestCompany): Promise<string> {
  const { employee, site } = await createStaffedSite(company);
  const { id } = await company.createTimeEntry({ employee, site });
  await pushSyncOps(await company.signInPhone(employee.code), [
    createSyncOp('correction_requests', randomUUID(), {
      timeEntryId: id,
      reason: 'stopped_by_mistake',
      startedAt: toInstant(yesterday, '08:00'),
      stoppedAt: toInstant(yesterday, '11:00'),
    }),
  ]);
  return id;
}

test('accepting a request corrects the entry', async ({ consolePage: page, company }) => {
  const id = await requestLaterEnd(company);
  await page.goto('/time-entries?view=requests');
  await expect(page.getByRole('article')).toContainText(/Recorded2:00.*Proposed3:00/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Accept' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByText('No open requests')).toBeVisible();
  expect(await company.api.get('/time-entries/{id}', { path: { id } })).toMatchObject({
    workedSeconds: 10_800,
    correctionReason: 'Stopped by mistake',
  });
});

test('declining a request stores the reason', async ({ consolePage: page, company }) => {
  await requestLaterEnd(company);
  await page.goto('/time-entries?view=requests');

  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByLabel('Reason').fill('The site closed at 10');
  await page.getByRole('dialog').getByRole('button', { name: 'Decline' }).click();

  await expect(page.getByText('No open requests')).toBeVisible();
  const { items } = await company.api.get('/correction-requests', {
    query: { status: 'declined' },
  });
  expect(items).toMatchObject([{ declineReason: 'The site closed at 10' }]);
});

test('a rejected sync op is shown until it is dismissed', async ({
  consolePage: page,
  company,
}) => {
  const phone = await company.signInPhone((await company.createEmployee()).code);
  const op = createSyncOp('time_entries', randomUUID(), {
    assignmentId: randomUUID(),
    startedAt: toInstant(yesterday, '08:00'),
    stoppedAt: toInstant(yesterday, '10:00'),
  });
  await phone.post('/sync', { body: { deviceTime: new Date().toISOString(), ops: [op] } });
  await page.goto('/time-entries');
  await page.getByRole('tab', { name: 'Not applied' }).click();
  await expect(page.getByRole('article')).toContainText(
    /08:00–10:00.*never belonged to this person/,
  );
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).click();

  await expect(page.getByText('Nothing from the phones is left over')).toBeVisible();
});
