import type { Tone } from '@klarzeit/common';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../Button/Button';
import { IconTile } from '../Icon/IconTile';
import { Text } from '../Text/Text';

type Props = {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, tone, title, message, action }: Props) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} isLarge />
      <View style={styles.texts}>
        <Text role="heading" variant="cardTitle" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text isSecondary isCentered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button variant="secondary" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl * 2,
    marginVertical: 'auto',
  },
  texts: { gap: spacing.xs, alignSelf: 'stretch' },
  action: { paddingHorizontal: spacing.xl, maxWidth: '100%' },
});
