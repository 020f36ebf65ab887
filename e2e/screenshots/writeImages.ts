/** Writes the README's images from the running product. */
import path from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import type { ManagerClient } from '../../dev/api-clients/clients';
import { rootDirectory } from '../../dev/stack/settings';
import { consoleUrl } from '../stack/settings';
import { capturePhoneScreens, type PhoneScreen } from './capturePhoneScreens';
import { getMidweekInstant, reviewFutureEntries, seedMidweek } from './seedMidweek';

const outputDirectory = path.join(rootDirectory, 'docs/images');
const siteName = 'Praxis am Park';

/** The padding above each screen stands for a phone's status bar. */
async function writePhoneImage(page: Page, screens: PhoneScreen[]): Promise<void> {
  const images = screens.map(
    ({ png, backgroundColor }) =>
      `<img src="data:image/png;base64,${png.toString('base64')}" style="background: ${backgroundColor}">`,
  );
  await page.setContent(`
    <style>
      main { display: flex; width: max-content; gap: 24px; padding: 24px; background: #dde5e0; }
      img { padding-top: 28px; border-radius: 36px; }
    </style>
    <main>${images.join('')}</main>`);
  await page.getByRole('main').screenshot({ path: path.join(outputDirectory, 'phone.png') });
}

async function writeConsoleImage(page: Page, { cookie }: ManagerClient): Promise<void> {
  await page.context().addCookies([{ ...cookie, url: consoleUrl }]);
  await page.clock.setFixedTime(getMidweekInstant('10:40'));
  await page.goto(`${consoleUrl}/plan`, { waitUntil: 'networkidle' });
  await expect(page.getByRole('button', { name: `${siteName} ·` }).first()).toBeVisible();
  await page.screenshot({ path: path.join(outputDirectory, 'console.png') });
}

test('writes docs/images', async ({ browser }) => {
  const { manager, signInCode } = await seedMidweek('09:20');
  const site = (await manager.api.get('/sites')).items.find(({ name }) => name === siteName);
  if (!site?.lat || !site.lng) throw new Error(`The seed has no located site "${siteName}"`);

  const phonePage = await browser.newPage({ viewport: { width: 390, height: 844 } });
  const screens = await capturePhoneScreens(phonePage, signInCode, {
    name: siteName,
    lat: site.lat,
    lng: site.lng,
  });
  await reviewFutureEntries(manager);

  const desktopPage = await browser.newPage({ viewport: { width: 1440, height: 900 } });
  await writePhoneImage(desktopPage, screens);
  await writeConsoleImage(desktopPage, manager);
});
