import { getApiError } from '@klarzeit/common';
import { useMutation } from '@tanstack/react-query';
import { api } from '../../api/client';
import { useErrorText } from '../../api/useErrorText';
import { notifyError } from '../../components/notifications';

/** A full page load drops everything that the console holds of the company. */
export function loadSignInPage() {
  location.assign('/sign-in');
}

export function useSignOut() {
  const { getErrorMessage } = useErrorText();
  return useMutation({
    mutationFn: () => api.post('/auth/logout'),
    onSuccess: loadSignInPage,
    onError(error) {
      if (getApiError(error)?.status === 401) loadSignInPage();
      else notifyError(getErrorMessage(error));
    },
  });
}
