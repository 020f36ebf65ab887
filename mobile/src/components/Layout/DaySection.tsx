import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCompanyTime, type LocalDate } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import { spacing, useTheme } from '../../theme';
import { Text } from '../Text/Text';
import { SplitRow } from './SplitRow';

type Props = { date: LocalDate; summary: string; children?: ReactNode };

export function DaySection({ date, summary, children }: Props) {
  const { colors } = useTheme();
  const { today } = useCompanyTime();
  const { formatDay } = useFormat();
  return (
    <View style={styles.section}>
      <SplitRow accessible role="heading" style={styles.header}>
        <Text variant="label" color={date === today ? colors.primary : colors.text}>
          {formatDay(date)}
        </Text>
        <Text variant="meta" isSecondary>
          {summary}
        </Text>
      </SplitRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: { paddingTop: spacing.xs },
});
