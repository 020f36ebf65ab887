import type { Schemas } from '@klarzeit/common';
import { Ban, CheckCheck, Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import { flagIcons } from './flagIcons';

type EntryChipsProps = { entry: Schemas['TimeEntrySummary']; showsFlags?: boolean };

export function EntryChips({ entry, showsFlags }: EntryChipsProps) {
  const { t } = useTranslation('timeEntries');
  const flags = showsFlags && entry.needsReview ? entry.flags : [];
  return (
    <>
      {entry.voided ? (
        <StatusChip tone="planned" icon={Ban}>
          {t('chips.voided')}
        </StatusChip>
      ) : (
        <StatusChip tone={entry.status} />
      )}
      {flags.map(flag => (
        <StatusChip key={flag} tone="paused" icon={flagIcons[flag]}>
          {t(`flags.${flag}.name`)}
        </StatusChip>
      ))}
      {entry.corrected && !entry.voided && (
        <StatusChip tone="planned" icon={Pencil}>
          {t('chips.corrected')}
        </StatusChip>
      )}
      {entry.reviewedAt && !entry.voided && (
        <StatusChip tone="planned" icon={CheckCheck}>
          {t('chips.reviewed')}
        </StatusChip>
      )}
    </>
  );
}
