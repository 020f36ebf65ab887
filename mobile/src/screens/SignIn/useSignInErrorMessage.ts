import { useTranslation } from 'react-i18next';
import type { SignInError } from '../../hooks';

const rateLimitWindowSeconds = 15 * 60;

export function useSignInErrorMessage(error: SignInError | null) {
  const { t } = useTranslation();
  if (error === null) return undefined;
  if (error.code === 'storage') return t('error.storage');
  const minutes = Math.ceil((error.retryAfterSeconds ?? rateLimitWindowSeconds) / 60);
  return t(`signIn.errors.${error.code}`, { minutes });
}
