import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TimeEntry } from '../../hooks';
import { spacing } from '../../theme';
import { Chip } from '../Chip/Chip';
import { Ban, CloudUpload, Hourglass } from '../Icon/icons';
import { CorrectionSummary } from './CorrectionSummary';

/** Everything unusual about an entry: not sent, not counted, or corrected. */
export function TimeEntryRemarks({ timeEntry }: { timeEntry: TimeEntry }) {
  const { t } = useTranslation();
  const { isUnsent, isVoided, isRejected, corrections } = timeEntry;
  return (
    <>
      {(isUnsent || isVoided || isRejected) && (
        <View style={styles.chips}>
          {isUnsent && <Chip icon={CloudUpload} tone="running" label={t('hours.unsent')} />}
          {isVoided && <Chip icon={Ban} tone="missed" label={t('hours.voided')} />}
          {isRejected && <Chip icon={Hourglass} tone="paused" label={t('hours.rejected')} />}
        </View>
      )}
      {corrections.map((correction, index) => (
        <CorrectionSummary key={index} correction={correction} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
