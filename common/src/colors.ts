export type Tone = 'planned' | 'running' | 'paused' | 'done' | 'missed';
export type ToneColors = { fill: string; text: string };

export type Palette = {
  background: string;
  surface: string;
  primary: string;
  onPrimary: string;
  /** For rings only: white text on it misses the 4.5:1 contrast. */
  accent: string;
  text: string;
  secondaryText: string;
  border: string;
  /** `paused` also marks warnings, `done` the hero card, and `missed` errors. */
  tones: Record<Tone, ToneColors>;
};

export const lightPalette: Palette = {
  background: '#F5F8F6',
  surface: '#FFFFFF',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  accent: '#10B981',
  text: '#111827',
  secondaryText: '#5B6470',
  border: '#E5E7EB',
  tones: {
    planned: { fill: '#EEF2F6', text: '#334155' },
    running: { fill: '#DBEAFE', text: '#1E40AF' },
    paused: { fill: '#FEF3C7', text: '#92400E' },
    done: { fill: '#D1FAE5', text: '#065F46' },
    missed: { fill: '#FEE2E2', text: '#B91C1C' },
  },
};

export const darkPalette: Palette = {
  background: '#0B110D',
  surface: '#15201A',
  primary: '#34D399',
  onPrimary: '#0B110D',
  accent: '#34D399',
  text: '#F9FAFB',
  secondaryText: '#9CA3AF',
  border: '#273F32',
  tones: {
    planned: { fill: '#26323A', text: '#CBD5E1' },
    running: { fill: '#172C5B', text: '#BFDBFE' },
    paused: { fill: '#4A2F0B', text: '#FDE68A' },
    done: { fill: '#064E3B', text: '#A7F3D0' },
    missed: { fill: '#4C1717', text: '#FCA5A5' },
  },
};
