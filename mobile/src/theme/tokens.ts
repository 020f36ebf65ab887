export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radii = { tile: 12, field: 18, card: 20, hero: 28, sheet: 32, full: 999 };

/** Minimum heights of touch targets. `large` is for timer buttons and a screen's main action. */
export const targetSizes = { regular: 48, large: 64 };

export const iconSizes = { small: 16, regular: 20, large: 24, illustration: 36 };

export const shadows = {
  card: '0 4px 14px rgba(17, 24, 39, 0.05)',
  floating: '0 8px 24px rgba(17, 24, 39, 0.14)',
};

/** Colours over a camera image or dimmed content, which are the same in both colour schemes. */
export const overlayColors = { scrim: 'rgba(0, 0, 0, 0.55)', camera: '#000000', text: '#FFFFFF' };

export const pressedOpacity = 0.7;
export const disabledOpacity = 0.45;

/** Keeps lines readable on tablets and in landscape. */
export const maxContentWidth = 560;
