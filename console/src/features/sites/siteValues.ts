import type { Schemas } from '@klarzeit/common';
import type { UseFormReturnType } from '@mantine/form';
import { pickChangedFields } from '../../lib/changedFields';
import { formatCoordinates, parseCoordinates } from './coordinates';
import type { Site } from './site';

const defaultRadiusM = 200;

export type SiteValues = {
  name: string;
  clientName: string;
  address: string;
  coordinates: string;
  /** The address at the time when `coordinates` was set. */
  locatedAddress: string;
  radiusM: number | null;
  /** For an existing site, a new rate, or null to keep the rates. */
  hourlyRateCents: number | null;
  /** A `correction` replaces the current rate from its own start. */
  rateMode: 'change' | 'correction';
  rateValidFrom: string;
  notes: string;
};

export type SiteForm = UseFormReturnType<SiteValues>;

export function createSiteValues(
  site: Site | undefined,
  defaultRateCents: number,
  today: string,
): SiteValues {
  const {
    name = '',
    clientName = '',
    address = '',
    notes = '',
    lat = null,
    lng = null,
  } = site ?? {};
  return {
    name,
    clientName,
    address,
    coordinates: lat === null || lng === null ? '' : formatCoordinates({ lat, lng }),
    locatedAddress: address,
    radiusM: site?.radiusM ?? defaultRadiusM,
    hourlyRateCents: site || defaultRateCents === 0 ? null : defaultRateCents,
    // A rate of 0 was never entered, so the first real one also covers the work done so far.
    rateMode: site?.hourlyRateCents === 0 ? 'correction' : 'change',
    rateValidFrom: today,
    notes,
  };
}

export function hasStaleCoordinates({ coordinates, address, locatedAddress }: SiteValues): boolean {
  return coordinates !== '' && locatedAddress !== '' && address.trim() !== locatedAddress.trim();
}

function getDetails({ name, clientName, address, radiusM, notes }: SiteValues) {
  return { name, clientName, address, notes, radiusM: radiusM ?? defaultRadiusM };
}

export function toNewSite(values: SiteValues): Schemas['NewSite'] {
  const coordinates = hasStaleCoordinates(values) ? null : parseCoordinates(values.coordinates);
  return {
    ...getDetails(values),
    ...coordinates,
    hourlyRateCents: values.hourlyRateCents ?? undefined,
  };
}

/** `currentRateStart` is the validFrom of the rate that applies today. */
export function toSiteUpdate(
  initialValues: SiteValues,
  values: SiteValues,
  currentRateStart?: string,
): Schemas['SiteUpdate'] {
  const update: Schemas['SiteUpdate'] = pickChangedFields(
    getDetails(initialValues),
    getDetails(values),
  );
  // The server drops the coordinates of a new address unless they are sent with it.
  const hasLocationEdit = 'address' in update || values.coordinates !== initialValues.coordinates;
  if (hasLocationEdit && !hasStaleCoordinates(values)) {
    Object.assign(update, parseCoordinates(values.coordinates) ?? { lat: null, lng: null });
  }
  if (values.hourlyRateCents !== null) {
    update.hourlyRateCents = values.hourlyRateCents;
    update.rateValidFrom = values.rateMode === 'change' ? values.rateValidFrom : currentRateStart;
  }
  return update;
}
