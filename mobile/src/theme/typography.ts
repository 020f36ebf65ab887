import type { TextStyle } from 'react-native';

const fontFamilies = { latin: 'Inter', arabic: 'Noto Sans Arabic' };

const typeScale = {
  timer: { fontSize: 40, fontWeight: '700' },
  title: { fontSize: 28, fontWeight: '800' },
  section: { fontSize: 22, fontWeight: '800' },
  cardTitle: { fontSize: 18, fontWeight: '700' },
  strong: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 15, fontWeight: '500' },
  label: { fontSize: 14, fontWeight: '600' },
  meta: { fontSize: 14, fontWeight: '500' },
  caption: { fontSize: 12, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
export type Script = keyof typeof fontFamilies;

export function detectScript(text: string): Script {
  return /[\u0621-\u064a]/.test(text) ? 'arabic' : 'latin';
}

const maxSectionLength = 18;

/** Returns a smaller variant for a long heading, whose words would otherwise break in the middle. */
export function getHeadingVariant(heading: string): TextVariant {
  return heading.length > maxSectionLength ? 'cardTitle' : 'section';
}

export function getTextStyle(variant: TextVariant, script: Script) {
  const { fontSize, fontWeight } = typeScale[variant];
  const latinLineHeightRatio = fontSize > 20 ? 1.2 : 1.35;
  // Android clips Arabic ascenders and descenders at the Latin line height.
  const lineHeightRatio = script === 'arabic' ? 1.55 : latinLineHeightRatio;
  return {
    fontFamily: fontFamilies[script],
    fontSize,
    fontWeight,
    lineHeight: Math.round(fontSize * lineHeightRatio),
  };
}
