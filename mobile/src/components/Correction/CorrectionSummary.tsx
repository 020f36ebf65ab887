import { formatDuration } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Correction } from '../../hooks';
import { isolateUserText } from '../../i18n/bidi';
import { radii, spacing, useTheme } from '../../theme';
import { IconLine } from '../Icon/IconLine';
import { PencilLine } from '../Icon/icons';
import { Text } from '../Text/Text';

/** What a manager changed, and why. */
export function CorrectionSummary({ correction }: { correction: Correction }) {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const { fill, text } = colors.tones.planned;
  const { previousWorkedSeconds, workedSeconds, reason } = correction;
  return (
    <View style={[styles.summary, { backgroundColor: fill }]}>
      <IconLine icon={PencilLine} variant="label" color={text}>
        {t('hours.corrected')}
      </IconLine>
      {previousWorkedSeconds !== null && (
        <Text variant="meta" color={text}>
          {t('hours.correctedFromTo', {
            before: formatDuration(previousWorkedSeconds),
            after: formatDuration(workedSeconds),
          })}
        </Text>
      )}
      <Text variant="meta" color={text}>
        {t('hours.reason', { reason: isolateUserText(reason, direction) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xxs, padding: spacing.md, borderRadius: radii.tile },
});
