import { getTextDirection, matchLanguage, type Language } from '@klarzeit/common';
import i18next, { type BackendModule, type ResourceKey } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

const languageStorageKey = 'klarzeit.language';

/**
 * i18next loads its fallback language with every namespace. This code, distinct from `en`, starts
 * with empty bundles, which `loadFallback` fills with English once a key is missing.
 */
const fallbackLanguage = 'en-US';
const fallbackLoadedEvent = 'fallbackLoaded';
const requestedFallbackNamespaces = new Set<string>();

const dayjsLocaleLoaders: Record<Language, () => Promise<unknown>> = {
  ar: () => import('dayjs/locale/ar'),
  bg: () => import('dayjs/locale/bg'),
  de: () => import('dayjs/locale/de'),
  en: () => import('dayjs/locale/en'),
  pl: () => import('dayjs/locale/pl'),
  ro: () => import('dayjs/locale/ro'),
  ru: () => import('dayjs/locale/ru'),
  tr: () => import('dayjs/locale/tr'),
  uk: () => import('dayjs/locale/uk'),
};

async function importTranslations(language: string, namespace: string): Promise<ResourceKey> {
  const translations = await (namespace === 'common'
    ? import(`./locales/${language}.json`)
    : import(`../features/${namespace}/locales/${language}.json`));
  return translations.default;
}

const importBackend: BackendModule = {
  type: 'backend',
  init() {},
  read(language, namespace, callback) {
    if (language === fallbackLanguage) return callback(null, {});
    importTranslations(language, namespace).then(
      translations => callback(null, translations),
      (error: Error) => callback(error, false),
    );
  },
};

async function loadFallback(namespace: string) {
  if (requestedFallbackNamespaces.has(namespace)) return;
  requestedFallbackNamespaces.add(namespace);
  try {
    const translations = await importTranslations('en', namespace);
    i18next.addResourceBundle(fallbackLanguage, namespace, translations);
    i18next.emit(fallbackLoadedEvent);
  } catch {
    // The next lookup of a missing key retries the download.
    requestedFallbackNamespaces.delete(namespace);
  }
}

async function prepareLanguage(language: Language) {
  await dayjsLocaleLoaders[language]();
  document.documentElement.lang = language;
  document.documentElement.dir = getTextDirection(language);
}

export function detectLanguage(): Language {
  return matchLanguage([localStorage.getItem(languageStorageKey) ?? '', ...navigator.languages]);
}

export async function initI18n(language: Language) {
  await Promise.all([
    prepareLanguage(language),
    i18next
      .use(importBackend)
      .use(initReactI18next)
      .init({
        lng: language,
        fallbackLng: fallbackLanguage,
        // i18next calls missingKeyHandler only with saveMissing.
        saveMissing: true,
        missingKeyHandler: (_languages, namespace) => void loadFallback(namespace),
        react: { bindI18n: `languageChanged ${fallbackLoadedEvent}` },
        ns: ['common'],
        defaultNS: 'common',
        // React escapes text when it renders.
        interpolation: { escapeValue: false },
      }),
  ]);
}

export async function changeLanguage(language: Language) {
  await i18next.loadLanguages(language);
  await prepareLanguage(language);
  await i18next.changeLanguage(language);
  localStorage.setItem(languageStorageKey, language);
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
