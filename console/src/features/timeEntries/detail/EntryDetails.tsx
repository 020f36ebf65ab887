import { formatDuration, type Schemas } from '@klarzeit/common';
import { Anchor, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Notice } from '../../../components/Notice';
import { useFormatter } from '../../../hooks/useFormatter';
import { getInvoicePath } from '../../invoices/links';
import { EntryChips } from '../EntryChips';
import { Figure } from '../Figure';
import { flagIcons } from '../flagIcons';
import { formatWorkedTime, getPlannedSeconds, hasWorkedTime } from '../workedTime';
import { EntryHistory } from './EntryHistory';
import { EntryLocations } from './EntryLocations';
import { EntryTimeline } from './EntryTimeline';

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section aria-label={title}>
      <Title order={3} mb={10}>
        {title}
      </Title>
      {children}
    </section>
  );
}

export function EntryDetails({ entry }: { entry: Schemas['TimeEntry'] }) {
  const { t } = useTranslation('timeEntries');
  const { formatDate, formatNumber, formatTimeRange } = useFormatter();
  const { planned } = entry;
  const exactWorkedTime = t('detail.seconds', { number: formatNumber(entry.workedSeconds) });
  return (
    <Stack gap="lg" pb="xs">
      <Stack gap="sm">
        <Text c="dimmed" mt={-4}>
          {formatDate(entry.date, 'full')} · <bdi>{entry.siteName}</bdi>
        </Text>
        <Group gap={6}>
          <EntryChips entry={entry} />
          {entry.invoiceId && (
            <Anchor component={Link} to={getInvoicePath(entry.invoiceId)} ms="auto">
              {t(entry.invoiced ? 'detail.openInvoice' : 'detail.openDraft')}
            </Anchor>
          )}
        </Group>
        <SimpleGrid cols={3} spacing={8}>
          <Figure
            label={t('fields.worked')}
            value={formatWorkedTime(entry)}
            detail={hasWorkedTime(entry) && exactWorkedTime}
            highlighted={hasWorkedTime(entry)}
          />
          <Figure
            label={t('fields.planned')}
            value={planned ? formatDuration(getPlannedSeconds(planned)) : '–'}
            detail={planned && formatTimeRange(planned.startsAt, planned.endsAt)}
          />
          <Figure label={t('fields.pauses')} value={formatDuration(entry.pauseSeconds)} />
        </SimpleGrid>
        {entry.flags.map(flag => (
          <Notice key={flag} tone={entry.needsReview ? 'paused' : 'planned'} icon={flagIcons[flag]}>
            <b>{t(`flags.${flag}.name`)}</b>
            <div>{t(`flags.${flag}.explanation`)}</div>
          </Notice>
        ))}
      </Stack>
      <Section title={t('detail.timeline')}>
        <EntryTimeline entry={entry} />
      </Section>
      {entry.note && (
        <Section title={t('detail.note')}>
          <Text style={{ whiteSpace: 'pre-wrap' }}>
            <bdi>{entry.note}</bdi>
          </Text>
        </Section>
      )}
      {entry.gpsFixes.length > 0 && (
        <Section title={t('locations.title')}>
          <EntryLocations entry={entry} />
        </Section>
      )}
      {entry.history.length > 0 && (
        <Section title={t('history.title')}>
          <EntryHistory events={entry.history} />
        </Section>
      )}
    </Stack>
  );
}
