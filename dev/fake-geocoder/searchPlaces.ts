import { createHash } from 'node:crypto';

/** The fields of a Nominatim result in the jsonv2 format. */
export type Place = {
  place_id: number;
  licence: string;
  lat: string;
  lon: string;
  place_rank: number;
  display_name: string;
};

const cities = [
  { name: 'Köln', lat: 50.9375, lng: 6.9603 },
  { name: 'Bonn', lat: 50.7374, lng: 7.0982 },
  { name: 'Düsseldorf', lat: 51.2277, lng: 6.7735 },
  { name: 'Berlin', lat: 52.52, lng: 13.405 },
  { name: 'Hamburg', lat: 53.5511, lng: 9.9937 },
  { name: 'München', lat: 48.1372, lng: 11.5756 },
  { name: 'Dresden', lat: 51.0504, lng: 13.7373 },
];

const placeRanks = { street: 26, house: 30 };
const ambiguousMatchCount = 3;
const maxOffsetDegrees = 0.03;

function createPlace(street: string, city: (typeof cities)[number]): Place {
  const hash = createHash('sha256').update(`${street} ${city.name}`.toLowerCase()).digest();
  const getOffset = (byteIndex: number) =>
    (hash.readInt16BE(byteIndex) / 2 ** 15) * maxOffsetDegrees;
  return {
    place_id: hash.readUInt32BE(4),
    licence: 'Invented test data',
    lat: (city.lat + getOffset(0)).toFixed(7),
    lon: (city.lng + getOffset(2)).toFixed(7),
    place_rank: /\d/.test(street) ? placeRanks.house : placeRanks.street,
    display_name: `${street}, ${city.name}, Deutschland`,
  };
}

/**
 * Invents stable coordinates for "street, city". A known city gives one match, a query without a
 * city gives three, and an unknown city gives none. A street without a number has a street's rank.
 */
export function searchPlaces(query: string): Place[] {
  const [street = '', ...otherParts] = query.split(',').map(part => part.trim());
  if (street === '') return [];
  const namedCity = cities.find(city => query.toLowerCase().includes(city.name.toLowerCase()));
  if (namedCity) return [createPlace(street, namedCity)];
  if (otherParts.length > 0) return [];
  return cities.slice(0, ambiguousMatchCount).map(city => createPlace(street, city));
}
