import { screen } from '@testing-library/react';
import { expect, test } from 'vitest';
import { renderWithProviders } from '../../testing/renderWithProviders';
import { Refusal, stubApi } from '../../testing/stubApi';
import { MissedAssignments } from './MissedAssignments';

test('a failed request does not look like a complete month', async () => {
  stubApi({ 'GET /schedule': new Refusal(400, { code: 'invalid_request' }) });

  renderWithProviders(<MissedAssignments month="2027-01" />);

  expect((await screen.findByRole('alert')).textContent).toContain('could not be loaded');
});
