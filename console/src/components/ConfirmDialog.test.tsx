import { screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../testing/renderWithProviders';
import { ConfirmDialog } from './ConfirmDialog';

test('a pending confirmation cannot be cancelled', async () => {
  const onClose = vi.fn();
  const { user } = renderWithProviders(
    <ConfirmDialog
      title="Issue?"
      confirmLabel="Issue"
      onConfirm={() => new Promise(() => {})}
      onClose={onClose}
    >
      This cannot be undone.
    </ConfirmDialog>,
  );

  await user.click(screen.getByText('Issue'));
  await user.click(screen.getByText('Cancel'));

  expect(onClose).not.toHaveBeenCalled();
});
