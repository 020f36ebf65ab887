import { expect, test } from 'vitest';
import { createSiteValues, toNewSite, toSiteUpdate } from './siteValues';

const site = {
  name: 'Büro',
  clientName: 'Weber',
  address: 'Ring 1',
  lat: 50.5,
  lng: 6.5,
  radiusM: 200,
  hourlyRateCents: 2500,
  notes: '',
};
const initialValues = createSiteValues(site, 0, '2027-01-12');

function createUpdate(changes) {
  return toSiteUpdate(initialValues, { ...initialValues, ...changes }, '2000-01-01');
}

test('sends only the changed fields', () => {
  expect(createUpdate({ notes: 'Key at reception' })).toEqual({ notes: 'Key at reception' });
});

test('sends a new address without the coordinates of the previous one', () => {
  expect(createUpdate({ address: 'Markt 2' })).toEqual({ address: 'Markt 2' });
});

test('sends coordinates that were kept for a new address', () => {
  const update = createUpdate({ address: 'Ring 1a', locatedAddress: 'Ring 1a' });
  expect(update).toEqual({ address: 'Ring 1a', lat: 50.5, lng: 6.5 });
});

test('removes coordinates that were cleared', () => {
  expect(createUpdate({ coordinates: '' })).toEqual({ lat: null, lng: null });
});

test("dates a correction from the current rate's start", () => {
  const update = createUpdate({ hourlyRateCents: 2700, rateMode: 'correction' });
  expect(update).toEqual({ hourlyRateCents: 2700, rateValidFrom: '2000-01-01' });
});

test('keeps coordinates that were pasted before the address was typed', () => {
  const values = { ...createSiteValues(undefined, 0, '2027-01-12'), coordinates: '50,5 6,5' };
  expect(toNewSite({ ...values, address: 'Ring 1' })).toMatchObject({ lat: 50.5, lng: 6.5 });
});
