import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import {
  consoleUrl,
  expect,
  expectAccessible,
  getPositionNorthOf,
  sitePosition,
  test,
  yesterday,
  type TestCompany,
} from '../fixtures';

const signedOutPaths = [
  '/sign-in',
  '/register',
  '/forgot-password',
  '/reset-password',
  '/accept-invitation',
];

/** A name in braces stands for an id that `createRecords` returns. */
const signedInPaths = [
  '/',
  '/plan?week={date}',
  '/time-entries?week={date}',
  '/time-entries?entry={entryId}',
  '/time-entries?new=1',
  '/invoices',
  '/invoices/{invoiceId}',
  '/timesheets?month={month}',
  '/timesheets/{employeeId}?month={month}',
  '/staff',
  '/staff/import',
  '/sites',
  '/sites/import',
  '/clients',
  '/company',
  '/company?section=billing',
  '/company?section=invoices',
  '/company?section=workingTime',
  '/company?section=privacy',
  '/company?section=managers',
];

/** Long names, since they are what overflows a narrow screen. */
async function createRecords(company: TestCompany): Promise<Record<string, string>> {
  const employee = await company.createEmployee({
    name: 'Aleksandra Konstantinopolska-Wiśniewska',
  });
  const site = await company.createSite({
    name: 'Grundstücksverwaltungsgesellschaft Niederlassung Köln-Rodenkirchen',
  });
  const position = getPositionNorthOf(sitePosition, 500);
  const entry = await company.createTimeEntry({ employee, site, position, note: 'Key returned' });
  await company.createAssignment({ employeeId: employee.id, siteId: site.id });
  const invoice = await company.api.post('/invoices', {
    body: { clientId: site.clientId, periodFrom: yesterday, periodTo: yesterday },
  });
  return {
    employeeId: employee.id,
    invoiceId: invoice.id,
    date: yesterday,
    month: yesterday.slice(0, 7),
    entryId: entry.id,
  };
}

/** Returns the growing list of requests to other hosts, CSP violations and uncaught errors. */
function collectFaults(page: Page): string[] {
  const faults: string[] = [];
  page.on('request', request => {
    const url = request.url();
    if (url.startsWith('http') && new URL(url).origin !== consoleUrl) faults.push(url);
  });
  page.on('console', message => {
    if (/Content.Security.Policy/i.test(message.text())) faults.push(message.text());
  });
  page.on('pageerror', error => faults.push(error.message));
  return faults;
}

async function openLoadedPage(page: Page, path: string) {
  await page.goto(path, { waitUntil: 'networkidle' });
  await expect(page.locator('h1').first()).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

async function expectFaultlessPage(page: Page, path: string) {
  const faults = collectFaults(page);
  await openLoadedPage(page, path);
  await expect(page.getByRole('button', { name: /^(Try again|Reload)$/ })).toHaveCount(0);
  await expectAccessible(page);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
  await expectAccessible(page);

  await page.setViewportSize({ width: 390, height: 844 });
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 390);
  await expectAccessible(page);
  expect(faults).toEqual([]);
}

test.describe('is accessible, self-contained and fits 390 px', () => {
  for (const path of signedOutPaths) {
    test(path, ({ page }) => expectFaultlessPage(page, path));
  }

  for (const template of signedInPaths) {
    test(template, async ({ consolePage: page, company }) => {
      const ids = await createRecords(company);
      await expectFaultlessPage(
        page,
        template.replace(/\{(\w+)\}/g, (_, name) => ids[name]),
      );
    });
  }
});

test('the first page loads under 250 KB of gzipped JavaScript, in one language', async ({
  consolePage: page,
  company,
}) => {
  await createRecords(company);
  const scripts: Promise<Buffer>[] = [];
  const languages = new Set<string>();
  page.on('response', response => {
    if (response.request().resourceType() !== 'script') return;
    scripts.push(response.body());
    const language = /\/([a-z]{2})-[\w-]+\.js$/.exec(response.url())?.[1];
    if (language) languages.add(language);
  });

  await openLoadedPage(page, '/');

  const byteCounts = (await Promise.all(scripts)).map(script => gzipSync(script).length);
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(250_000);
  expect([...languages]).toEqual(['en']);
});
