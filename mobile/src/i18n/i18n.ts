import { fallbackLanguage, type Language } from '@klarzeit/common';
import { createInstance, type i18n as I18n } from 'i18next';
import { translations } from './locales';

const instances = new Map<Language, I18n>();

/**
 * Returns the instance that is fixed to `language`. Swapping instances changes text and layout
 * direction in the same render, which `changeLanguage` in an effect would not.
 *
 * Don't pass `count` to `t`: it selects a plural form, and Hermes has no `Intl.PluralRules`.
 */
export function getI18n(language: Language): I18n {
  let instance = instances.get(language);
  if (!instance) {
    instance = createInstance();
    void instance.init({
      lng: language,
      fallbackLng: fallbackLanguage,
      resources: {
        [fallbackLanguage]: { translation: translations[fallbackLanguage] },
        [language]: { translation: translations[language] },
      },
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    instances.set(language, instance);
  }
  return instance;
}
