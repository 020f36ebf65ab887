import { expect, test } from 'vitest';
import { darkPalette, lightPalette } from './colors';

/** WCAG 2 relative luminance of a #RRGGBB colour. */
function calculateLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colors) {
  const luminances = colors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [lightPalette, darkPalette].flatMap(palette => [
  [palette.onPrimary, palette.primary],
  ...[palette.text, palette.secondaryText, palette.primary].flatMap(text => [
    [text, palette.background],
    [text, palette.surface],
  ]),
  ...Object.values(palette.tones).map(tone => [tone.text, tone.fill]),
]);

test.each(textPairs)('%s on %s has a contrast of at least 4.5', (text, fill) => {
  expect(calculateContrast(text, fill)).toBeGreaterThanOrEqual(4.5);
});
