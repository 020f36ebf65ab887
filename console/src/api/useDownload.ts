import { useMutation } from '@tanstack/react-query';
import { isAxiosError } from 'axios';
import { notifyError } from '../components/notifications';
import type { Namespace } from '../i18n/namespaces';
import { http } from './client';
import { useErrorText } from './useErrorText';

export type DownloadRequest = {
  /** Relative to /api, such as `/invoices/${id}/pdf`. */
  path: string;
  query?: object;
  fileName: string;
};

const downloadTimeoutMs = 120_000;
const objectUrlLifetimeMs = 60_000;

async function fetchBlob({ path, query }: DownloadRequest): Promise<Blob> {
  try {
    const config = { params: query, responseType: 'blob', timeout: downloadTimeoutMs } as const;
    return (await http.get<Blob>(path, config)).data;
  } catch (error) {
    // With responseType 'blob', a refusal's JSON arrives as a Blob too.
    if (isAxiosError(error) && error.response?.data.type?.includes('json')) {
      error.response.data = JSON.parse(await error.response.data.text());
    }
    throw error;
  }
}

function saveBlob(blob: Blob, fileName: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), objectUrlLifetimeMs);
}

/** Saves a file of the API, or shows why that failed. */
export function useDownload(namespace?: Namespace) {
  const { getErrorMessage } = useErrorText(namespace);
  const { mutate, isPending } = useMutation({
    mutationFn: async (request: DownloadRequest) =>
      saveBlob(await fetchBlob(request), request.fileName),
    onError: error => notifyError(getErrorMessage(error)),
  });
  return { downloadFile: mutate, isDownloading: isPending };
}
