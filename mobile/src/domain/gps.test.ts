import vectors from '@klarzeit/common/test-vectors/timeEntries.json';
import { calculateDistanceM, classifyGpsFix } from './gps';

test.each(vectors.distance)('distance: $name', ({ from, to, expectedM }) => {
  expect(Math.abs(calculateDistanceM(from, to) - expectedM)).toBeLessThanOrEqual(0.1);
});

test.each(vectors.gpsFlag)('GPS flag: $name', vector => {
  expect(classifyGpsFix(vector)).toBe(vector.expectedFlag);
});
