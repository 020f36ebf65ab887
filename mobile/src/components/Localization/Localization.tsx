import type { Language } from '@klarzeit/common';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { getI18n } from '../../i18n/i18n';
import { ThemeProvider, useTheme } from '../../theme';

/** Gives its children the texts, font and layout direction of `language`. */
export function Localization({ language, children }: { language: Language; children: ReactNode }) {
  return (
    <I18nextProvider i18n={getI18n(language)}>
      <ThemeProvider language={language}>
        <RootView>{children}</RootView>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function RootView({ children }: { children: ReactNode }) {
  const { colors, direction, isDark } = useTheme();
  return (
    <View testID="root" style={[styles.root, { backgroundColor: colors.background, direction }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
