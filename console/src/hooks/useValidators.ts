import { useTranslation } from 'react-i18next';

/** Rules for Mantine's `useForm({ validate })`. All other limits are checked by the server. */
export function useValidators() {
  const { t } = useTranslation();
  return {
    validateRequired(value: unknown): string | null {
      // An empty array converts to the empty string too.
      return String(value ?? '').trim() === '' ? t('causes.required') : null;
    },
  };
}
