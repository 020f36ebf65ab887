import { render, screen } from '@testing-library/react';
import i18next from 'i18next';
import { useTranslation } from 'react-i18next';
import { beforeEach, expect, test, vi } from 'vitest';
import { changeLanguage } from './i18n';

function Translation({ namespace, textKey }) {
  return useTranslation(namespace).t(textKey);
}

beforeEach(() => changeLanguage('pl'));

test('a key that exists loads no fallback', async () => {
  render(<Translation namespace="common" textKey="actions.save" />);
  await vi.dynamicImportSettled();

  expect(i18next.getResourceBundle('en-US', 'common')).toEqual({});
});

test('a missing key is rendered in English', async () => {
  i18next.removeResourceBundle('pl', 'plan');
  i18next.addResourceBundle('pl', 'plan', {});

  render(<Translation namespace="plan" textKey="cover.find" />);

  expect(await screen.findByText('Find cover')).toBeDefined();
});
