import { existsSync } from 'node:fs';
import path from 'node:path';
import { getLocalUrl, parsePorts, readStackSettings } from '../../dev/stack/settings';

const {
  E2E_BASE_PORT = '8180',
  E2E_APPS = 'console,preview',
  CHROMIUM_PATH,
  PATH = '',
} = process.env;
const chromiumCommandNames = ['chromium', 'chromium-browser', 'google-chrome'];

export const settings = readStackSettings(
  process.env,
  parsePorts('E2E_BASE_PORT', E2E_BASE_PORT),
  `klarzeit_e2e_${E2E_BASE_PORT}`,
);

/** Serves /api too. */
export const consoleUrl = getLocalUrl(settings.ports.console);
export const previewUrl = getLocalUrl(settings.ports.preview);
export const mailboxUrl = getLocalUrl(settings.ports.mailbox);

export function isAppEnabled(app: 'console' | 'preview'): boolean {
  return E2E_APPS.split(',').includes(app);
}

export function findChromium(): string {
  const executablePath =
    CHROMIUM_PATH ??
    PATH.split(path.delimiter)
      .flatMap(directory => chromiumCommandNames.map(name => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return executablePath;
}
