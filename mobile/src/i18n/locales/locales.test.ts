import { languages } from '@klarzeit/common';
import { translations } from '.';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  return Object.fromEntries(
    flattenTexts(translations[language]).map(([key, text]) => [
      key,
      (text.match(/{{.*?}}/g) ?? []).sort(),
    ]),
  );
}

describe.each(languages)('language %s', language => {
  const texts = flattenTexts(translations[language]);

  test('has the keys and placeholders of English', () => {
    expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
  });

  test('has no blank text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has no plural forms, which need Intl.PluralRules', () => {
    const pluralTexts = texts.filter(
      ([key, text]) => /_(zero|one|two|few|many|other)$/.test(key) || text.includes('{{count}}'),
    );

    expect(pluralTexts).toEqual([]);
  });
});

test.each([
  ['ar', /\p{Script=Arabic}/u],
  ['bg', /\p{Script=Cyrillic}/u],
  ['ru', /\p{Script=Cyrillic}/u],
  ['uk', /\p{Script=Cyrillic}/u],
])('every text of %s is in its own script', (language, scriptPattern) => {
  const untranslatedKeys = flattenTexts(translations[language])
    .filter(([key, text]) => !key.startsWith('format.') && !scriptPattern.test(text))
    .map(([key]) => key);

  expect(untranslatedKeys).toEqual(['privacy.googleTitle']);
});
