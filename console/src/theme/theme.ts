import { darkPalette, lightPalette, type Palette, type Tone } from '@klarzeit/common';
import {
  createTheme,
  defaultVariantColorsResolver,
  type CSSVariablesResolver,
  type MantineColorsTuple,
  type VariantColorsResolver,
} from '@mantine/core';

function parseShades(shades: string): MantineColorsTuple {
  return shades.split(' ') as unknown as MantineColorsTuple;
}

const colors = {
  green: parseShades(
    '#ECFDF5 #D1FAE5 #A7F3D0 #6EE7B7 #34D399 #10B981 #059669 #047857 #065F46 #064E3B',
  ),
  red: parseShades(
    '#FEF2F2 #FEE2E2 #FECACA #FCA5A5 #F87171 #EF4444 #DC2626 #B91C1C #991B1B #7F1D1D',
  ),
  gray: parseShades(
    '#F5F8F6 #EFF3F1 #E5E7EB #E5E7EB #D1D5DB #9CA3AF #5B6470 #4B5563 #1F2937 #111827',
  ),
  dark: parseShades(
    '#F9FAFB #D1D5DB #9CA3AF #9CA3AF #273F32 #22352A #1A2820 #15201A #0B110D #070B08',
  ),
};

/** The Mantine colour whose `light` variant and text colour show each tone. */
export const toneColors: Record<Tone, string> = {
  planned: 'gray',
  running: 'blue',
  paused: 'yellow',
  done: 'green',
  missed: 'red',
};

const resolveVariantColors: VariantColorsResolver = input => {
  const variantColors = defaultVariantColorsResolver(input);
  return input.variant === 'filled'
    ? { ...variantColors, color: 'var(--kz-on-primary)' }
    : variantColors;
};

function getPaletteVariables(palette: Palette): Record<string, string> {
  const toneVariables = Object.entries(palette.tones).flatMap(([tone, { fill, text }]) => {
    const mantineColor = `--mantine-color-${toneColors[tone as Tone]}`;
    return [
      [`--kz-${tone}-fill`, fill],
      [`--kz-${tone}-text`, text],
      [`${mantineColor}-light`, fill],
      [`${mantineColor}-light-hover`, `color-mix(in srgb, ${fill} 93%, ${text})`],
      [`${mantineColor}-light-color`, text],
      [`${mantineColor}-text`, text],
    ];
  });
  return {
    ...Object.fromEntries(toneVariables),
    '--kz-background': palette.background,
    '--kz-surface': palette.surface,
    '--kz-primary': palette.primary,
    '--kz-on-primary': palette.onPrimary,
    '--kz-accent': palette.accent,
    '--kz-text': palette.text,
    '--kz-secondary-text': palette.secondaryText,
    '--kz-border': palette.border,
    '--mantine-color-body': palette.surface,
    '--mantine-color-text': palette.text,
    '--mantine-color-dimmed': palette.secondaryText,
    '--mantine-color-placeholder': palette.secondaryText,
    '--mantine-color-anchor': palette.primary,
    '--mantine-color-error': palette.tones.missed.text,
    '--mantine-color-default-color': palette.text,
    '--mantine-color-default-border': palette.border,
    '--mantine-primary-color-contrast': palette.onPrimary,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: getPaletteVariables(lightPalette),
  dark: getPaletteVariables(darkPalette),
});

const fontFamily = "'Inter Variable', 'Noto Sans Arabic Variable', system-ui, sans-serif";

type ControlLabels = { close: string; clear: string };

export function createConsoleTheme(labels: ControlLabels) {
  const overlayProps = { backgroundOpacity: 0.45 };
  const closeButtonProps = { 'aria-label': labels.close, size: 'lg' };
  // A closed list would otherwise render its hundreds of options on each keystroke in the form.
  const comboboxProps = { shadow: 'md', keepMounted: false };
  return createTheme({
    colors,
    primaryColor: 'green',
    primaryShade: { light: 7, dark: 4 },
    variantColorResolver: resolveVariantColors,
    black: lightPalette.text,
    cursorType: 'pointer',
    respectReducedMotion: true,
    fontFamily,
    fontSizes: { xs: '0.78125rem', sm: '0.875rem', md: '0.9375rem', lg: '1.125rem' },
    headings: {
      fontFamily,
      sizes: {
        h1: { fontSize: '1.375rem', fontWeight: '800', lineHeight: '1.3' },
        h2: { fontSize: '1.0625rem', fontWeight: '700', lineHeight: '1.35' },
        h3: { fontSize: '0.9375rem', fontWeight: '700', lineHeight: '1.4' },
      },
    },
    defaultRadius: 'md',
    radius: { sm: '0.375rem', md: '0.625rem', lg: '1rem', xl: '1.25rem' },
    components: {
      ActionIcon: { defaultProps: { variant: 'subtle', color: 'gray', size: 36 } },
      Alert: { defaultProps: { py: 10, px: 14 }, classNames: { root: 'kz-alert' } },
      Anchor: { defaultProps: { size: 'sm', fw: 600 } },
      Badge: { defaultProps: { variant: 'light', tt: 'none' } },
      Button: { defaultProps: { px: 14 } },
      Card: { defaultProps: { withBorder: true, radius: 'lg' } },
      Checkbox: { defaultProps: { radius: 'sm', iconColor: 'var(--kz-on-primary)' } },
      Drawer: { defaultProps: { overlayProps, closeButtonProps } },
      InputClearButton: { defaultProps: { 'aria-label': labels.clear } },
      InputWrapper: {
        defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
      },
      Menu: { defaultProps: { shadow: 'md', position: 'bottom-end' } },
      Modal: { defaultProps: { overlayProps, closeButtonProps, radius: 'lg', centered: true } },
      MultiSelect: { defaultProps: { comboboxProps, checkIconPosition: 'right' } },
      Popover: { defaultProps: { shadow: 'md' } },
      Select: { defaultProps: { comboboxProps, checkIconPosition: 'right', allowDeselect: false } },
      Text: { defaultProps: { size: 'sm' } },
      Tooltip: { defaultProps: { events: { hover: true, focus: true, touch: true } } },
    },
  });
}
