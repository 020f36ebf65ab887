import { screen } from '@testing-library/react';
import { expect, test, vi } from 'vitest';
import { renderWithProviders } from '../testing/renderWithProviders';
import { stubApi } from '../testing/stubApi';
import { SiteSelect } from './RecordSelect';

test('sites of the same name are told apart by client and address', async () => {
  const items = [
    { id: '1', name: 'Hotel', clientName: 'Dom AG', address: 'Ring 1' },
    { id: '2', name: 'Treppenhaus', clientName: 'Weber', address: 'Ring 2' },
    { id: '3', name: 'Treppenhaus', clientName: 'Roth', address: 'Markt 3' },
  ];
  stubApi({ 'GET /sites': { items } });
  const { user } = renderWithProviders(<SiteSelect placeholder="Site" onChange={vi.fn()} />);

  await user.click(screen.getByPlaceholderText('Site'));

  const options = await screen.findAllByRole('option', { hidden: true });
  expect(options.map(option => option.textContent)).toEqual([
    'Hotel',
    'Treppenhaus · Weber · Ring 2',
    'Treppenhaus · Roth · Markt 3',
  ]);
});

test('a closed select renders no options', async () => {
  stubApi({ 'GET /sites': { items: [{ id: '1', name: 'Hotel' }] } });

  renderWithProviders(<SiteSelect value="1" onChange={vi.fn()} />);

  await screen.findByDisplayValue('Hotel');
  expect(screen.queryAllByRole('option', { hidden: true })).toEqual([]);
});
