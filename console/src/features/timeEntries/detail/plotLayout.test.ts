import { expect, test } from 'vitest';
import { layOutPlot } from './plotLayout';

const site = { lat: 50.94, lng: 6.96 };

function createFix(number: number, northM: number) {
  return { ...site, lat: site.lat + northM / 111_195, number, accuracyM: 10, isFlagged: false };
}

test('a fix 500 m north lies above the site, at 2.5 times a 200 m radius', () => {
  const { siteRadius, markers } = layOutPlot(site, 200, [createFix(1, 500)]);

  expect(markers[0].x).toBeCloseTo(0);
  expect(markers[0].y / siteRadius).toBeCloseTo(-2.5);
});

test('a distant fix stays inside the plot and is marked as clamped', () => {
  const { markers } = layOutPlot(site, 200, [createFix(1, 40_000)]);

  expect(markers[0].isClamped).toBe(true);
  expect(Math.abs(markers[0].y)).toBeLessThan(100);
});

test('fixes at one spot share a marker', () => {
  const { markers } = layOutPlot(site, 200, [createFix(1, 5), createFix(2, 8), createFix(3, 150)]);

  expect(markers.map(marker => marker.numbers)).toEqual([[1, 2], [3]]);
});
