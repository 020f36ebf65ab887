import { expect, type Locator, type Page } from '@playwright/test';
import type { FakeState } from '../../dev/fake-device/fakeState';
import type { DeviceControls } from '../../dev/preview/events';
import { previewUrl } from '../stack/settings';

type PhoneWindow = Window & { controls: DeviceControls };

/** The phone app in its browser preview, in English. */
export class Phone {
  readonly hero: Locator;
  readonly syncIndicator: Locator;
  readonly codeField: Locator;

  private constructor(readonly page: Page) {
    this.hero = page.getByTestId('hero');
    this.syncIndicator = page.getByTestId('sync-indicator');
    this.codeField = page.getByRole('textbox', { name: 'Your code' });
  }

  /** Opens a fresh install in `page`, and passes the language pick. */
  static async install(page: Page): Promise<Phone> {
    await page.addInitScript(() =>
      addEventListener('phone-started', event =>
        Object.assign(window, { controls: (event as CustomEvent).detail.controls }),
      ),
    );
    await page.goto(`${previewUrl}/phone.html`);
    const phone = new Phone(page);
    await phone.tap('Continue');
    await expect(phone.codeField).toBeVisible();
    return phone;
  }

  /** Screens below the current one stay in the DOM, so only visible text counts. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Taps the topmost button named `name`: a sheet's button comes after the screen's. */
  async tap(name: string | RegExp): Promise<void> {
    await this.page.getByRole('button', { name, exact: true }).last().click();
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  async openAssignment(siteName: string): Promise<void> {
    await this.page.getByRole('button', { name: siteName }).first().click();
    await expect(this.page.getByRole('heading', { name: siteName })).toBeVisible();
  }

  /** Signs in, and waits for the first plan. */
  async signIn(code: string): Promise<void> {
    await this.codeField.fill(code);
    await this.tap('Sign in');
    await expect(this.syncIndicator).toContainText('Last sync');
  }

  async stop(note = ''): Promise<void> {
    await this.tap('Stop');
    await this.page.getByRole('textbox', { name: 'Note (optional)' }).fill(note);
    await this.tap('Stop and save');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Waits on Today until the queue is empty. Call it once the last action's result is shown. */
  async waitUntilSent(): Promise<void> {
    await expect(this.syncIndicator).toContainText('All sent');
  }

  /** Syncs from Today, and waits for the end of that sync. */
  async syncNow(): Promise<void> {
    await this.syncIndicator.click();
    await expect(this.syncIndicator).toBeEnabled();
  }

  async restart(): Promise<void> {
    await this.page.reload();
    await expect(this.syncIndicator).toBeVisible();
  }

  /** Changes connectivity, position or permissions. */
  async updateDevice(changes: Partial<FakeState>): Promise<void> {
    await this.page.evaluate(
      changes => (window as unknown as PhoneWindow).controls.update(changes),
      changes,
    );
  }

  async scanQr(content: string): Promise<void> {
    await this.tap('Scan QR');
    await expect(this.getText('Hold the QR code inside the frame')).toBeVisible();
    await this.page.evaluate(
      content => (window as unknown as PhoneWindow).controls.scanQr(content),
      content,
    );
  }

  /** Returns the SQLite files and the scheduled reminders. */
  listStoredData() {
    return this.page.evaluate(() => {
      const { controls } = window as unknown as PhoneWindow;
      return { files: controls.listFiles(), reminders: controls.reminders };
    });
  }
}
