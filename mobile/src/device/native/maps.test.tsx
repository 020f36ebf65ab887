import { render } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import MapView, { Circle } from 'react-native-maps';
import { createMaps } from './maps';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Circle: jest.fn(() => null),
  Marker: () => null,
  PROVIDER_GOOGLE: 'google',
}));

test('a build without a key has no map', () => {
  expect(createMaps('').SiteMap).toBeNull();
});

test("the map shows the site's radius and never the employee's position", () => {
  const { SiteMap } = createMaps('key');

  render(<SiteMap lat={50.9} lng={6.9} radiusM={200} isDark={false} />);

  expect(MapView.mock.lastCall[0]).toMatchObject({ provider: 'google', showsUserLocation: false });
  expect(Circle.mock.lastCall[0]).toMatchObject({
    center: { latitude: 50.9, longitude: 6.9 },
    radius: 200,
  });
});

test.each([
  ['android', 50.9, 6.9, 'geo:0,0?q=50.9,6.9(Hof%20%28A%26B%29)'],
  ['android', null, null, 'geo:0,0?q=Hof%20%28A%26B%29'],
  ['ios', 50.9, 6.9, 'https://maps.apple.com/?q=Hof%20%28A%26B%29&ll=50.9,6.9'],
  ['ios', null, null, 'https://maps.apple.com/?q=Hof%20%28A%26B%29'],
])('on %s, a destination at %s, %s opens %s', async (os, lat, lng, expectedUrl) => {
  jest.replaceProperty(Platform, 'OS', os);

  await createMaps('').openDestination({ address: 'Hof (A&B)', lat, lng });

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});
