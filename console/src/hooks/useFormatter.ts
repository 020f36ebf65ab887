import { useCompany } from '../api/session';
import { useLanguage } from '../i18n/i18n';
import { createFormatter, type Formatter } from '../lib/formatter';

// Intl objects are slow to construct, so all components share one formatter.
const formatters = new Map<string, Formatter>();

/** Formats in the current language and the company's time zone. */
export function useFormatter(): Formatter {
  const language = useLanguage();
  const { timeZone } = useCompany();
  const cacheKey = `${language} ${timeZone}`;
  const formatter = formatters.get(cacheKey) ?? createFormatter(language, timeZone);
  formatters.set(cacheKey, formatter);
  return formatter;
}
