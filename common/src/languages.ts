import type { Schemas } from './api/schemas';

export type Language = Schemas['Language'];
export type TextDirection = 'ltr' | 'rtl';

/** Each language's name in that language, in the order that pickers show. */
export const nativeLanguageNames: Record<Language, string> = {
  de: 'Deutsch',
  tr: 'Türkçe',
  pl: 'Polski',
  ro: 'Română',
  ar: 'العربية',
  bg: 'Български',
  en: 'English',
  ru: 'Русский',
  uk: 'Українська',
};

export const languages = Object.keys(nativeLanguageNames) as Language[];

export const fallbackLanguage: Language = 'en';

export function getTextDirection(language: Language): TextDirection {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the first supported language among locale tags such as "de-AT" or "uk_UA". */
export function matchLanguage(localeTags: readonly string[]): Language {
  const primaryTags = localeTags.map(tag => tag.split(/[-_]/)[0]?.toLowerCase());
  const match = primaryTags.find((tag): tag is Language => languages.includes(tag as Language));
  return match ?? fallbackLanguage;
}
