import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/Icon/Icon';
import { CalendarDays, ChartNoAxesColumn, Settings, Sun } from '../components/Icon/icons';
import { Text } from '../components/Text/Text';
import { TimerBar } from '../components/Timer/TimerBar';
import { Touchable } from '../components/Touchable/Touchable';
import {
  maxContentWidth,
  radii,
  shadows,
  spacing,
  useStyles,
  useTheme,
  type Theme,
} from '../theme';

const tabs = [
  { name: 'Today', icon: Sun, labelKey: 'tabs.today' },
  { name: 'Week', icon: CalendarDays, labelKey: 'tabs.week' },
  { name: 'Hours', icon: ChartNoAxesColumn, labelKey: 'tabs.hours' },
  { name: 'Settings', icon: Settings, labelKey: 'tabs.settings' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const setTabBarHeight = useContext(BottomTabBarHeightCallbackContext);
  const selectedName = state.routeNames[state.index];
  return (
    <View
      onLayout={event => setTabBarHeight?.(event.nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}
    >
      <View style={styles.backdrop} />
      {selectedName !== 'Today' && <TimerBar />}
      <View role="tablist" style={styles.bar}>
        {tabs.map(({ name, icon, labelKey }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? colors.tones.done.text : colors.secondaryText;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon icon={icon} color={color} size="large" />
              <Text
                variant="caption"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    dock: {
      position: 'absolute',
      bottom: 0,
      alignSelf: 'center',
      width: '100%',
      maxWidth: maxContentWidth,
      gap: spacing.sm,
      paddingHorizontal: spacing.md,
      pointerEvents: 'box-none',
    },
    // Fades the content out before it would show between and below the bars.
    backdrop: {
      position: 'absolute',
      top: spacing.xl,
      bottom: 0,
      start: 0,
      end: 0,
      backgroundColor: colors.background,
      boxShadow: `0 0 20px 20px ${colors.background}`,
      pointerEvents: 'none',
    },
    bar: {
      flexDirection: 'row',
      padding: 6,
      borderRadius: radii.full,
      backgroundColor: colors.surface,
      boxShadow: shadows.floating,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: 56,
      minWidth: 60,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.full,
    },
    selectedTab: { backgroundColor: colors.tones.done.fill },
  });
