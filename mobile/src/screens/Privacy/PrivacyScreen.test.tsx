import { screen } from '@testing-library/react-native';
import { press, renderSignedInApp } from '../../testing/renderApp';

test.each([
  ["the company's retention period", /Coordinates are erased .*\(days: 90\)/],
  ['the contacts to Google', /The map and, on Android, the QR scanner contact Google/],
  ['the crash reports', /Bugsnag/],
])('the privacy note states %s', async (_subject, expectedText) => {
  await renderSignedInApp();

  await press('Settings', 'tab');
  await press(/Privacy/);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
