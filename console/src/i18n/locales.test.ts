import { languages } from '@klarzeit/common';
import { describe, expect, test } from 'vitest';

type Translations = { [key: string]: string | Translations };

const files = import.meta.glob<Translations>('../**/locales/*.json', {
  eager: true,
  import: 'default',
});

const pluralSuffix = /_(zero|one|two|few|many|other)$/;

function flattenTranslations(translations: Translations, prefix = ''): Record<string, string> {
  return Object.fromEntries(
    Object.entries(translations).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value]]
        : Object.entries(flattenTranslations(value, `${prefix}${key}.`)),
    ),
  );
}

function getExpectedKeys(englishKeys: string[], language: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = englishKeys.flatMap(key =>
    pluralSuffix.test(key)
      ? pluralCategories.map(category => key.replace(pluralSuffix, `_${category}`))
      : [key],
  );
  return [...new Set(keys)].sort();
}

/** A plural form may spell its number out, so `count` is optional there. */
function getPlaceholders(key: string, text = ''): string[] {
  const names = [...text.matchAll(/\{\{\s*(\w+)/g)].map(match => match[1]);
  return [...new Set(names)].filter(name => name !== 'count' || !pluralSuffix.test(key)).sort();
}

describe.each(Object.keys(files).filter(path => path.endsWith('/en.json')))('%s', englishPath => {
  const english = flattenTranslations(files[englishPath]);

  describe.each(languages)('%s', language => {
    const translations = flattenTranslations(
      files[englishPath.replace('en.json', `${language}.json`)] ?? {},
    );

    test('has a text for exactly the English keys', () => {
      const keys = Object.keys(translations).filter(key => translations[key].trim() !== '');
      expect(keys.sort()).toEqual(getExpectedKeys(Object.keys(english), language));
    });

    test('has the English placeholders', () => {
      const mismatchedKeys = Object.keys(translations).filter(key => {
        const expected = getPlaceholders(key, english[key.replace(pluralSuffix, '_other')]);
        return getPlaceholders(key, translations[key]).join() !== expected.join();
      });
      expect(mismatchedKeys).toEqual([]);
    });
  });
});
