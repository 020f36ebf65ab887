import type { GpsFix, GpsFlag, Site } from './types';

const earthRadiusM = 6_371_000;
const maxAccuracyM = 100;

type Coordinates = { lat: number; lng: number };

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance by the haversine formula. */
export function calculateDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * earthRadiusM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

type Measurement = {
  hasCoordinates: boolean;
  /** Null when the site has no coordinates. */
  distanceM: number | null;
  accuracyM: number | null;
  radiusM: number;
};

export function classifyGpsFix(measurement: Measurement): GpsFlag {
  if (!measurement.hasCoordinates) return 'no_location';
  const distanceM = measurement.distanceM ?? 0;
  const accuracyM = measurement.accuracyM ?? 0;
  if (distanceM - accuracyM > measurement.radiusM) return 'far';
  if (accuracyM > maxAccuracyM) return 'low_accuracy';
  return distanceM > measurement.radiusM ? 'far' : 'ok';
}

/** Returns `fix` with the distance and flag of `position`, but not its coordinates. */
export function locateGpsFix(
  fix: GpsFix,
  position: Coordinates & { accuracyM: number },
  { lat, lng, radiusM }: Site,
): GpsFix {
  const distanceM =
    lat === null || lng === null ? null : calculateDistanceM(position, { lat, lng });
  const { accuracyM } = position;
  return {
    ...fix,
    distanceM,
    flag: classifyGpsFix({ hasCoordinates: true, distanceM, accuracyM, radiusM }),
  };
}
