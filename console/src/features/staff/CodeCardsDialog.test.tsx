import { act } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { CodeCardsDialog } from './CodeCardsDialog';

test("the browser's Back does not discard the codes", async () => {
  const cards = [
    { employee: { id: 'ayse', name: 'Ayşe Demir', language: 'tr' }, code: 'K7MP4XTA' },
  ];
  const { router } = renderWithProviders(<CodeCardsDialog cards={cards} onClose={vi.fn()} />);
  await act(() => router.navigate('/staff'));

  await act(() => router.navigate(-1));

  expect(router.state.location.pathname).toBe('/staff');
});
