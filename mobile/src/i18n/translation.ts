import type { en } from './locales/en';

/** The shape that every language must have. English defines it. */
export type Translation = typeof en;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}
