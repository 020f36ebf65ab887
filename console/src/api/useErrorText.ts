import { getApiError, type Language } from '@klarzeit/common';
import { isAxiosError } from 'axios';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Namespace } from '../i18n/namespaces';
import { formatDelay } from '../lib/formatter';

/**
 * Translates the server's refusals. A code is looked up as `errors.<code>` and a field cause as
 * `causes.<cause>`, first in `namespace`, then in common. The error's `details` fill placeholders.
 */
export function useErrorText(namespace: Namespace = 'common') {
  const { i18n } = useTranslation(namespace);
  return useMemo(() => {
    function translateKey(key: string, fallbackKey: string, replace?: object): string {
      const keys = [`${namespace}:${key}`, `common:${key}`, `common:${fallbackKey}`];
      return i18n.t(keys, { defaultValue: key, replace });
    }

    function getErrorMessage(error: unknown): string {
      if (isAxiosError(error) && !error.response) return i18n.t('errors.network');
      const apiError = getApiError(error);
      if (!apiError) return i18n.t('errors.unknown');
      if (apiError.code === 'rate_limited') {
        const retryAfterSeconds = Number(apiError.details?.retryAfterSeconds);
        const delay = formatDelay(retryAfterSeconds, i18n.language as Language);
        return i18n.t('errors.rate_limited', { delay });
      }
      const fallbackKey = apiError.fields ? 'errors.invalidFields' : 'errors.unknown';
      return translateKey(`errors.${apiError.code}`, fallbackKey, apiError.details);
    }

    function getFieldErrors(error: unknown): Record<string, string> {
      const { fields = {}, details } = getApiError(error) ?? {};
      return Object.fromEntries(
        Object.entries(fields).map(([path, cause]) => [
          path,
          translateKey(`causes.${cause}`, 'causes.invalid', details),
        ]),
      );
    }

    return { getErrorMessage, getFieldErrors };
  }, [i18n, namespace]);
}
