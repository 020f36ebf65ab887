import { screen } from '@testing-library/react';
import { describe, expect, test, vi } from 'vitest';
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

describe('with 600 sites', () => {
  async function openSelect(value = '') {
    const items = Array.from({ length: 600 }, (_, index) => ({
      id: String(index),
      name: `Site ${index}`,
    }));
    stubApi({ 'GET /sites': { items } });
    const { user } = renderWithProviders(<SiteSelect value={value} onChange={vi.fn()} />);
    await user.click(screen.getByRole('combobox'));
    await screen.findByText('Site 0');
    return user;
  }

  function listOptionTexts() {
    return screen.getAllByRole('option', { hidden: true }).map(option => option.textContent);
  }

  test('the list ends after 100 with the number of the rest', async () => {
    await openSelect();

    expect(listOptionTexts().slice(99)).toEqual(['Site 99', 'Type to search the rest (500)']);
  });

  test('the selected site is listed', async () => {
    await openSelect('599');

    expect(listOptionTexts()).toContain('Site 599');
  });

  test('a search covers all of them', async () => {
    const user = await openSelect();

    await user.paste('599');

    expect(listOptionTexts()).toEqual(['Site 599']);
  });
});
