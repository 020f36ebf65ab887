import { getI18n } from './i18n';

jest.mock('./locales', () => {
  const { en } = jest.requireActual('./locales/en');
  return { translations: { en, de: { tabs: { today: 'Heute' } } } };
});

test('a text that a language lacks falls back to English', () => {
  const { t } = getI18n('de');

  expect([t('tabs.today'), t('tabs.week')]).toEqual(['Heute', 'Week']);
});

test.each(['Müller & <Söhne>', '{{site}}', '$t(tabs.week)'])(
  'the site name %s is inserted as text',
  site => {
    expect(getI18n('en').t('timer.alreadyOpen', { site })).toBe(
      `Your timer at ${site} is still open. Stop it first.`,
    );
  },
);
