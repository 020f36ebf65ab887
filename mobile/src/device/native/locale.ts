import { I18nManager, Platform, Settings } from 'react-native';
import type { Layout } from '../Device';

export function getLocaleTags(): string[] {
  if (Platform.OS === 'ios') return Settings.get('AppleLanguages') ?? [];
  const { localeIdentifier } = I18nManager.getConstants();
  return localeIdentifier ? [localeIdentifier.replace(/_/g, '-')] : [];
}

export const layout: Layout = {
  setDirection(direction) {
    // Without allowRTL(false), a phone set to Arabic stays right-to-left in every language.
    I18nManager.allowRTL(direction === 'rtl');
    I18nManager.forceRTL(direction === 'rtl');
  },
};
