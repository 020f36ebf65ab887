import { expect, test } from 'vitest';
import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  '50.9375, 6.9625',
  '50.9375,6.9625',
  '(50.9375 6.9625)',
  '50,9375 6,9625',
  '50,9375; 6,9625',
  '50,9375, 6,9625',
  '50,9375,6,9625',
  '50.9375° N, 6.9625° E',
  'N 50,9375° O 6,9625°',
  `50°56'15.0"N 6°57'45.0"E`,
  '50° 56′ 15″ N, 6° 57′ 45″ O',
  `N 50° 56.25' E 6° 57.75'`,
  'geo:50.9375,6.9625',
  'https://maps.example/maps/place/Dom/@50.1,6.1,17z/data=!3d50.9375!4d6.9625',
  'https://maps.example/maps/@50.9375,6.9625,17z',
  'https://maps.example/?q=50.9375%2C6.9625',
  'https://maps.example/?mlat=50.9375&mlon=6.9625#map=17/50.1/6.1',
  'https://maps.example/#map=17/50.9375/6.9625',
])('reads %s', text => {
  expect(formatCoordinates(parseCoordinates(text))).toBe('50.937500, 6.962500');
});

test.each(['-33.5, -70.25', '33.5° S 70.25° W'])('reads the hemispheres of %s', text => {
  expect(parseCoordinates(text)).toEqual({ lat: -33.5, lng: -70.25 });
});

test.each([
  '',
  '50,9375',
  '50.9375',
  '50,9375,6',
  '95.0, 6.9',
  '0.0, 0.0',
  `50°61'N 6°57'E`,
  'Köln',
])('refuses "%s"', text => {
  expect(parseCoordinates(text)).toBeNull();
});
