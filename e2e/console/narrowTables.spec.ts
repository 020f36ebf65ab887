import type { Locator } from '@playwright/test';
import { expect, test, yesterday } from '../fixtures';
import { addBillingDetails } from './billingDetails';

function countLines(text: Locator): Promise<number> {
  return text.evaluate(element => element.getClientRects().length);
}

// German has the long headers and status names that take the room.
test.use({ viewport: { width: 1024, height: 768 }, locale: 'de-DE' });

test("a timesheet's name takes one line", async ({ consolePage: page, company }) => {
  const employee = await company.createEmployee({ name: 'Georgi Ivanov' });

  await page.goto('/timesheets');

  expect(await countLines(page.getByText(employee.name))).toBe(1);
});

test("an invoice's total needs no scrolling", async ({ consolePage: page, company }) => {
  const site = await company.createSite({
    clientName: 'Grundstücksverwaltungsgesellschaft Rhein mbH',
  });
  await company.createTimeEntry({ employee: await company.createEmployee(), site });
  await addBillingDetails(company, site.clientId);
  const body = { clientId: site.clientId, periodFrom: yesterday, periodTo: yesterday };
  const { id } = await company.api.post('/invoices', { body });
  await company.api.post('/invoices/{id}/issue', { path: { id } });

  await page.goto('/invoices');

  await expect(page.getByRole('table').getByText('59,50 €')).toBeInViewport({ ratio: 1 });
});
