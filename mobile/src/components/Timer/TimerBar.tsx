import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOpenAssignment } from '../../hooks';
import { radii, shadows, spacing, useTheme } from '../../theme';
import { statusAppearances } from '../Chip/StatusChip';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { TimerText } from './TimerText';

/** Shows the open entry above the tab bar, and leads to it. */
export function TimerBar() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { data: view } = useOpenAssignment();
  if (!view?.timeEntry) return null;

  const { icon, tone } = statusAppearances[view.status];
  const { fill, text } = colors.tones[tone];
  return (
    <Touchable
      aria-label={`${t(`status.${view.status}`)}: ${view.site.name}`}
      onPress={() => navigation.navigate('Assignment', { viewId: view.id })}
      style={[styles.bar, { backgroundColor: fill }]}
    >
      <Icon icon={icon} color={text} />
      <Text
        variant="strong"
        content="user"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.siteName}
      >
        {view.site.name}
      </Text>
      <TimerText timeEntry={view.timeEntry} variant="strong" color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    boxShadow: shadows.card,
  },
  // Its own direction makes a long Latin name lose its end, not its start, in Arabic too.
  siteName: { marginEnd: 'auto', writingDirection: 'auto' },
});
