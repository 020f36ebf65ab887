import { normalizeInput } from '@klarzeit/common';

export type Coordinates = { lat: number; lng: number };

const decimal = String.raw`(-?\d+\.\d+)`;

/** A link's pin comes before the centre of its map view. */
const linkPatterns = [
  `!3d${decimal}!4d${decimal}`,
  `mlat=${decimal}&mlon=${decimal}`,
  String.raw`(?:[?&](?:q|query|ll|coordinate)=|^geo:|/search/)${decimal}(?:,|%2C)(?:\+|%20)?${decimal}`,
  `@${decimal},${decimal}`,
  String.raw`#map=\d+/${decimal}/${decimal}`,
].map(source => new RegExp(source, 'i'));

const magnitude = String.raw`\d+(?:[.,]\d+)?`;
const angle = String.raw`[+-]?${magnitude}(?:\s*°(?:\s*${magnitude}\s*'(?:\s*${magnitude}\s*")?)?)?`;
const separator = String.raw`[\s,;/]`;

/** "O" is the German "Ost". */
const pairPatterns = [
  String.raw`^(${angle})${separator}+(${angle})$`,
  String.raw`^(${angle}\s*[NS])${separator}*(${angle}\s*[EOW])$`,
  String.raw`^([NS]\s*${angle})${separator}*([EOW]\s*${angle})$`,
].map(source => new RegExp(source, 'i'));

/** Returns NaN for whole degrees, which are too coarse, and which "50,93" would otherwise be. */
function parseAngle(text: string): number {
  const parts = text.match(new RegExp(magnitude, 'g')) ?? [];
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map(part => Number(part.replace(',', '.')));
  if (!/[.,']/.test(text) || minutes >= 60 || seconds >= 60) return NaN;
  return (/[-SW]/i.test(text) ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads decimal degrees, degrees with minutes and seconds, or a map link. Latitude comes first. */
export function parseCoordinates(text: string): Coordinates | null {
  const input = normalizeInput(text)
    .replace(/^\((.*)\)$/, '$1')
    .replaceAll('−', '-')
    .replaceAll('º', '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"');
  const match = [...linkPatterns, ...pairPatterns]
    .map(pattern => pattern.exec(input))
    .find(Boolean);
  if (!match) return null;
  const [lat = NaN, lng = NaN] = match.slice(1).map(parseAngle);
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isValid ? { lat, lng } : null;
}

/** Six decimals are about 10 cm. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}
