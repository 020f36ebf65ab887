import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../theme';
import { IconButton } from '../Button/IconButton';
import { Card } from '../Card/Card';
import { ChevronLeft, ChevronRight } from '../Icon/icons';
import { Text } from '../Text/Text';

type Step = { label: string; disabled: boolean; onPress: () => void };

type Props = { label: string; previous: Step; next: Step };

export function PeriodSwitcher({ label, previous, next }: Props) {
  return (
    <Card style={styles.switcher}>
      <IconButton icon={ChevronLeft} isOnSurface {...previous} />
      <Text aria-live="polite" variant="strong" isCentered>
        {label}
      </Text>
      <IconButton icon={ChevronRight} isOnSurface {...next} />
    </Card>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.hero,
  },
});
