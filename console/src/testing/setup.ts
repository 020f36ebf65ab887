import { cleanup, configure } from '@testing-library/react';
import i18next from 'i18next';
import { afterEach, beforeAll, vi } from 'vitest';
import { initI18n } from '../i18n/i18n';

// jsdom lacks these browser APIs, which Mantine calls.
window.matchMedia = media =>
  Object.assign(new EventTarget(), { matches: false, media }) as MediaQueryList;
window.ResizeObserver = class {
  observe() {}
  unobserve() {}
  disconnect() {}
};
window.scrollTo = () => {};
Element.prototype.scrollIntoView = () => {};
Object.defineProperty(document, 'fonts', { value: new EventTarget() });

configure({ asyncUtilTimeout: 10_000 });

beforeAll(async () => {
  await initI18n('en');
  const localePaths = Object.keys(import.meta.glob('../features/*/locales/en.json'));
  await i18next.loadNamespaces(localePaths.map(path => path.split('/')[2] ?? ''));
}, 60_000);

afterEach(() => {
  cleanup();
  vi.useRealTimers();
});
