import type { Tone } from '@klarzeit/common';
import type { LucideIcon } from 'lucide-react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../theme';
import { Button } from '../Button/Button';
import { Icon } from '../Icon/Icon';
import { CircleAlert } from '../Icon/icons';
import { Text } from '../Text/Text';

export type NoticeProps = {
  message: string;
  tone: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
  /** Set when the caller announces the message itself. */
  isSilent?: boolean;
};

/** An inline message. The `missed` tone marks an error, which screen readers announce. */
export function Notice({ message, tone, icon = CircleAlert, action, isSilent }: NoticeProps) {
  const { fill, text } = useTheme().colors.tones[tone];
  const isAlert = tone === 'missed' && !isSilent;

  useEffect(() => {
    if (isAlert) AccessibilityInfo.announceForAccessibility(message);
  }, [isAlert, message]);

  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <View accessible role={isAlert ? 'alert' : undefined} style={styles.message}>
        <Icon icon={icon} color={text} />
        <Text color={text}>{message}</Text>
      </View>
      {action && <Button variant="secondary" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, gap: spacing.md, borderRadius: radii.card },
  message: { flexDirection: 'row', gap: spacing.md },
});
