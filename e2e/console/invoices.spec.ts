import { readFile } from 'node:fs/promises';
import {
  downloadAttachment,
  expect,
  expectAccessible,
  getCompanyDate,
  test,
  waitForMail,
  yesterday,
  type TestCompany,
} from '../fixtures';
import { addBillingDetails } from './billingDetails';

/** Records 3.5 hours at 25.00 for the client "Dr. Hoffmann", yesterday. */
async function recordWork(company: TestCompany) {
  const [employee, site] = await Promise.all([company.createEmployee(), company.createSite()]);
  const entry = await company.createTimeEntry({ employee, site, start: '08:00', stop: '11:30' });
  return { employee, site, entry };
}

async function createDraft(company: TestCompany, { hasDetails = true } = {}) {
  const work = await recordWork(company);
  const { clientId } = work.site;
  const clientEmail = hasDetails ? await addBillingDetails(company, clientId) : '';
  const { id } = await company.api.post('/invoices', {
    body: { clientId, periodFrom: yesterday, periodTo: getCompanyDate(0) },
  });
  return { ...work, id, clientEmail, url: `/invoices/${id}` };
}

async function createIssuedInvoice(company: TestCompany) {
  const draft = await createDraft(company);
  await company.api.post('/invoices/{id}/issue', { path: { id: draft.id } });
  return draft;
}

test('acceptance check 11: 3.5 hours at 25.00 give a line of 87.50', async ({
  company,
  consolePage: page,
}) => {
  await recordWork(company);
  const typedDate = yesterday.split('-').reverse().join('.');
  await page.goto('/invoices');
  await expect(page.getByText('No invoices yet')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'New invoices' }).click();
  await page.getByText('Other period', { exact: true }).click();
  await page.getByLabel('From', { exact: true }).fill(typedDate);
  await page.getByLabel('To', { exact: true }).fill(typedDate);
  await page.getByRole('radio', { name: /Dr. Hoffmann/ }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Create draft', exact: true }).click();

  const line = page.getByRole('button', { name: /Praxis am Park/ });
  await expect(line).toContainText('3.50 h × €25.00');
  await expect(line).toContainText('€87.50');
});

test('a line shows its entries and leads to them', async ({ company, consolePage: page }) => {
  const { url, entry } = await createDraft(company);
  await page.goto(url);

  await page.getByRole('button', { name: /Praxis am Park/ }).click();
  await expectAccessible(page);
  await page.getByRole('cell', { name: 'Ayşe Demir' }).click();

  await expect(page).toHaveURL(`/time-entries?entry=${entry.id}`);
});

for (const [linkName, fieldLabel] of [
  ['Tax number or VAT ID', 'Tax number'],
  ['E-mail address', /e-mail/i],
] as const) {
  test(`the missing detail "${linkName}" links to its field`, async ({
    company,
    consolePage: page,
  }) => {
    await page.goto((await createDraft(company, { hasDetails: false })).url);

    await page.getByRole('button', { name: 'Issue' }).click();
    await expectAccessible(page);
    await page.getByRole('dialog').getByRole('link', { name: linkName }).last().click();

    await expect(page.getByRole('textbox', { name: fieldLabel })).toBeFocused();
  });
}

test("saving a client's missing detail leads back to the draft", async ({
  company,
  consolePage: page,
}) => {
  const { url } = await createDraft(company, { hasDetails: false });
  await page.goto(url);
  await page.getByRole('link', { name: 'City' }).last().click();

  await page.getByRole('textbox', { name: 'City' }).fill('Bonn');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL(url);
});

test("the company's settings link back to the draft", async ({ company, consolePage: page }) => {
  const { url } = await createDraft(company, { hasDetails: false });
  await page.goto(url);
  await page.getByRole('link', { name: 'Tax number or VAT ID' }).click();
  await expect(page.getByRole('heading', { name: 'Company', exact: true })).toBeVisible();

  await page.getByRole('link', { name: 'Back' }).click();

  await expect(page).toHaveURL(url);
});

test('closing an entry leads back to its invoice', async ({ company, consolePage: page }) => {
  const { url } = await createDraft(company);
  await page.goto(url);
  await page.getByRole('button', { name: /Praxis am Park/ }).click();
  await page.getByRole('cell', { name: 'Ayşe Demir' }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await expect(page).toHaveURL(url);
});

test('issuing can mail the stored files to the client', async ({ company, consolePage: page }) => {
  const { url, clientEmail } = await createDraft(company);
  await page.goto(url);

  await page.getByRole('button', { name: 'Issue' }).click();
  await page.getByLabel('Also send it to the client by e-mail').check();
  await expectAccessible(page);
  await page.getByRole('dialog').getByRole('button', { name: 'Issue' }).click();

  const mail = await waitForMail(clientEmail);
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await expectAccessible(page);
  for (const [index, name] of ['PDF', 'XRechnung'].entries()) {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name, exact: true }).click(),
    ]);
    const attachment = mail.attachments[index];
    expect(download.suggestedFilename()).toBe(attachment.fileName);
    expect(await readFile(await download.path())).toEqual(await downloadAttachment(attachment));
  }
});

test('issuing all drafts mails the ready one and leaves the incomplete one', async ({
  company,
  consolePage: page,
}) => {
  const { employee, clientEmail } = await createDraft(company);
  const site = await company.createSite({ name: 'Kanzlei', clientName: 'Weber' });
  await company.createTimeEntry({ employee, site, start: '13:00', stop: '14:00' });
  await company.api.post('/invoice-drafts', {
    body: { periodFrom: yesterday, periodTo: yesterday },
  });
  await page.goto('/invoices?filter=draft');
  await page.getByRole('button', { name: 'Issue drafts' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Also send each invoice').check();
  await expectAccessible(page);

  await dialog.getByRole('button', { name: 'Issue (1) · €104.13' }).click();

  await expect(dialog.getByRole('row', { name: 'Dr. Hoffmann' })).toContainText('Invoice 1');
  await expect(dialog.getByRole('row', { name: 'Weber' })).toContainText('details are missing');
  expect((await waitForMail(clientEmail)).attachments).toHaveLength(2);
  await expect(page).toHaveURL('/invoices');
});

test('a changed draft shows its new total before it is issued', async ({
  company,
  consolePage: page,
}) => {
  const { url, employee, site } = await createDraft(company);
  await company.createTimeEntry({ employee, site, start: '13:00', stop: '13:30' });
  await page.goto(url);
  await expect(page.getByText('The total is now €119.00.')).toBeVisible();
  await page.getByRole('button', { name: 'Issue' }).click();
  const dialog = page.getByRole('dialog');

  await dialog.getByRole('button', { name: 'Issue' }).click();

  await expect(dialog.getByRole('alert')).toContainText('Not issued');
  await expect(dialog).toContainText('€119.00');
  await dialog.getByRole('button', { name: 'Issue' }).click();
  await expect(page.getByRole('heading', { name: 'Invoice 1' })).toBeVisible();
});

test('older unbilled entries can be included', async ({ company, consolePage: page }) => {
  const { url, employee, site } = await createDraft(company);
  await company.createTimeEntry({ employee, site, date: getCompanyDate(-5) });
  await page.goto(url);

  await page.getByRole('button', { name: 'Include them' }).click();

  await expect(page.getByRole('button', { name: /Praxis am Park/ })).toContainText('€137.50');
});

test('deleting a draft leads back to the list', async ({ company, consolePage: page }) => {
  await page.goto((await createDraft(company)).url);

  await page.getByRole('button', { name: 'Delete draft' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('No invoices yet')).toBeVisible();
});

test("the way back from an invoice keeps the list's filter", async ({
  company,
  consolePage: page,
}) => {
  await createIssuedInvoice(company);
  await page.goto('/invoices?filter=open');
  await page.getByRole('button', { name: 'Dr. Hoffmann' }).click();
  await expect(page.getByRole('heading', { name: 'Invoice 1' })).toBeVisible();

  await page.getByRole('link', { name: 'Back' }).click();

  await expect(page).toHaveURL('/invoices?filter=open');
});

test('a paid invoice leaves the open total', async ({ company, consolePage: page }) => {
  await createIssuedInvoice(company);
  await page.goto('/invoices');
  const openTotal = page.getByRole('button', { name: /^Open/ });
  await expect(openTotal).toContainText('€104.13');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Dr. Hoffmann' }).click();
  await page.getByRole('button', { name: 'Mark as paid' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Mark as unpaid' })).toBeVisible();
  await page.getByRole('link', { name: 'Back' }).click();

  await expect(openTotal).toContainText('€0.00');
});

test('cancelling issues a numbered cancellation invoice', async ({
  company,
  consolePage: page,
}) => {
  await page.goto((await createIssuedInvoice(company)).url);

  await page.getByRole('button', { name: 'Cancel invoice' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel invoice' }).click();

  await expect(page.getByRole('heading', { name: 'Cancellation invoice 2' })).toBeVisible();
  await expect(page.getByText('-€104.13')).toBeVisible();
  await expectAccessible(page);
});

test('an entry voided after issue is visible on the invoice', async ({
  company,
  consolePage: page,
}) => {
  const { url, entry } = await createIssuedInvoice(company);
  const body = { reason: 'Wrong site' };
  await company.api.post('/time-entries/{id}/void', { path: { id: entry.id }, body });
  await page.goto(url);

  await page.getByRole('button', { name: /Praxis am Park/ }).click();

  await expect(page.getByText('Times were changed after this invoice was issued')).toBeVisible();
  await expect(page.getByText('Changed, now 0:00')).toBeVisible();
});

test('time that arrives after issue is offered for a draft', async ({
  company,
  consolePage: page,
}) => {
  const { url, employee, site } = await createIssuedInvoice(company);
  await page.goto(url);
  await company.createTimeEntry({ employee, site, start: '13:00', stop: '15:00' });
  await expect(page.getByText('on no invoice: 2.00 h, €50.00 net')).toBeVisible();

  await page.getByRole('button', { name: 'Create draft' }).click();

  await expect(page.getByRole('button', { name: /Praxis am Park/ })).toContainText('€50.00');
});

test('a cancelled invoice can be billed again', async ({ company, consolePage: page }) => {
  const { id, url } = await createIssuedInvoice(company);
  await company.api.post('/invoices/{id}/cancel', { path: { id } });
  await page.goto(url);

  await page.getByRole('button', { name: 'Create draft' }).click();

  await expect(page.getByRole('heading', { name: 'Invoice draft' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Praxis am Park/ })).toContainText('€87.50');
});
