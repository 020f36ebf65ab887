import {
  darkPalette,
  getTextDirection,
  lightPalette,
  type Language,
  type Palette,
  type TextDirection,
} from '@klarzeit/common';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Script } from './typography';

export type Theme = { colors: Palette; isDark: boolean; direction: TextDirection; script: Script };

function createTheme(isDark: boolean, language: Language): Theme {
  return {
    colors: isDark ? darkPalette : lightPalette,
    isDark,
    direction: getTextDirection(language),
    script: language === 'ar' ? 'arabic' : 'latin',
  };
}

const ThemeContext = createContext(createTheme(false, 'en'));

export function ThemeProvider({ language, children }: { language: Language; children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(() => createTheme(isDark, language), [isDark, language]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
