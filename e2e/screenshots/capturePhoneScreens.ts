import { expect, type Page } from '@playwright/test';
import { getPositionNorthOf } from '../../dev/api-clients/shifts';
import type { Position } from '../../mobile/src/device/Device';
import { Phone } from '../phone/Phone';
import { getMidweekInstant } from './seedMidweek';

export type PhoneScreen = { png: Buffer; backgroundColor: string };

async function captureScreen(page: Page): Promise<PhoneScreen> {
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  const appRoot = page.getByTestId('root').first();
  return {
    png: await page.screenshot({ animations: 'disabled' }),
    backgroundColor: await appRoot.evaluate(element => getComputedStyle(element).backgroundColor),
  };
}

/** Works a morning at `site`, and returns Today, the timer, the week, and Today in Arabic. */
export async function capturePhoneScreens(
  page: Page,
  signInCode: string,
  site: { name: string; lat: number; lng: number },
): Promise<PhoneScreen[]> {
  const phone = await Phone.install(page);
  const setClock = (time: string) =>
    phone.updateDevice({ clockOffsetMs: getMidweekInstant(time).getTime() - Date.now() });

  await phone.updateDevice({
    position: { ...getPositionNorthOf(site, 20), mocked: false } as Position,
  });
  await setClock('09:28');
  await phone.signIn(signInCode);
  await expect(phone.hero).toContainText(site.name);
  const todayScreen = await captureScreen(page);

  await phone.tap('Start');
  await expect(phone.hero.getByRole('timer')).toBeVisible();
  await phone.waitUntilSent();
  await setClock('10:40');
  await phone.syncNow();
  await phone.openAssignment(site.name);
  await expect(phone.getText(/^01:1\d:\d\d$/)).toBeVisible();
  const timerScreen = await captureScreen(page);

  await phone.tap('Back');
  await phone.openTab('Week');
  await expect(phone.getText(/planned$/)).toBeVisible();
  const weekScreen = await captureScreen(page);

  await phone.openTab('Settings');
  await phone.tap(/Language/);
  await page.getByRole('radio', { name: 'العربية' }).click();
  await phone.tap('رجوع');
  await page.emulateMedia({ colorScheme: 'dark' });
  await phone.restart();
  await phone.syncNow();
  return [todayScreen, timerScreen, weekScreen, await captureScreen(page)];
}
