import { screen } from '@testing-library/react';
import { lazy } from 'react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../testing/renderWithProviders';
import { LazyBoundary } from './LazyBoundary';

test('a failed download is reported, and the rest of the page stays', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {});
  const Unreachable = lazy(() => Promise.reject(new Error('import failed')));

  renderWithProviders(
    <>
      <input defaultValue="typed" />
      <LazyBoundary>
        <Unreachable />
      </LazyBoundary>
    </>,
  );

  expect(await screen.findByText(/could not be loaded/)).toBeTruthy();
  expect(screen.getByDisplayValue('typed')).toBeTruthy();
});
