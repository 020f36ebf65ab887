import { screen } from '@testing-library/react';
import { AxiosError, type AxiosResponse } from 'axios';
import { expect, test } from 'vitest';
import { renderWithProviders } from '../testing/renderWithProviders';
import { http } from './client';
import { useDownload } from './useDownload';

function DownloadButton() {
  const { downloadFile } = useDownload();
  return <button onClick={() => downloadFile({ path: '/file', fileName: 'a.pdf' })}>PDF</button>;
}

test('translates a refusal that arrives as a Blob', async () => {
  // jsdom's Blob has no text().
  const data = { type: 'application/json', text: async () => '{"code":"not_found"}' };
  http.defaults.adapter = async config => {
    throw new AxiosError('refused', '', config, null, { status: 404, data } as AxiosResponse);
  };
  const { user } = renderWithProviders(<DownloadButton />);

  await user.click(screen.getByRole('button', { name: 'PDF' }));

  expect(await screen.findByText(/This no longer exists/)).toBeTruthy();
});
