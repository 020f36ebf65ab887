import type { Schemas } from '@klarzeit/common';
import { ActionIcon, Group, Input, Paper, Radio, SimpleGrid, Stack, Text } from '@mantine/core';
import { Trash2 } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useApiMutation } from '../../api/useApiMutation';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DateInput } from '../../components/DateInput';
import { MoneyInput } from '../../components/MoneyInput';
import { useFormatter } from '../../hooks/useFormatter';
import { addDays } from '../../lib/calendar';
import type { Site } from './site';
import type { SiteForm } from './siteValues';

type Rate = Schemas['SiteRate'];

function RateHistory({ site: { id, rates } }: { site: Site }) {
  const { t } = useTranslation(['sites', 'common']);
  const { formatMoney, formatDate } = useFormatter();
  const [rateToRemove, setRateToRemove] = useState<Rate | null>(null);
  const removal = useApiMutation('sites_changed', ({ validFrom }: Rate) =>
    api.delete('/sites/{id}/rates/{validFrom}', { path: { id, validFrom } }),
  );

  function formatPeriod(rate: Rate, index: number): string {
    if (index > 0) return t('rate.from', { date: formatDate(rate.validFrom) });
    const firstChange = rates[1];
    return firstChange
      ? t('rate.until', { date: formatDate(addDays(firstChange.validFrom, -1)) })
      : t('rate.always');
  }

  return (
    <div>
      <Input.Label labelElement="div">{t('fields.rate')}</Input.Label>
      <Paper bg="var(--kz-background)" ps="sm" pe={4} py={2}>
        {rates.map((rate, index) => (
          <Group key={rate.validFrom} gap="sm" mih={36} wrap="nowrap">
            <Text fw={700} className="kz-numeric">
              {formatMoney(rate.rateCents)}
            </Text>
            <Text c="dimmed" flex={1}>
              {formatPeriod(rate, index)}
            </Text>
            {index > 0 && (
              <ActionIcon
                aria-label={`${t('common:actions.remove')}: ${formatPeriod(rate, index)}`}
                onClick={() => setRateToRemove(rate)}
              >
                <Trash2 />
              </ActionIcon>
            )}
          </Group>
        ))}
      </Paper>
      {rateToRemove && (
        <ConfirmDialog
          title={t('rate.removeTitle')}
          confirmLabel={t('common:actions.remove')}
          destructive
          onConfirm={() => removal.mutateAsync(rateToRemove)}
          onClose={() => setRateToRemove(null)}
        >
          {t('rate.removeMessage', { date: formatDate(rateToRemove.validFrom) })}
        </ConfirmDialog>
      )}
    </div>
  );
}

/** The rates of an existing site, and the fields for a new one. */
export function RateFields({ form, site }: { form: SiteForm; site: Site }) {
  const { t } = useTranslation(['sites', 'common']);
  const { hourlyRateCents, rateMode } = form.getValues();
  const hasNewRate = hourlyRateCents !== null;
  return (
    <>
      <RateHistory site={site} />
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <MoneyInput
          label={t('rate.new')}
          placeholder={t('common:inputs.optional')}
          {...form.getInputProps('hourlyRateCents')}
        />
        {hasNewRate && rateMode === 'change' && (
          <DateInput
            expectedDirection="future"
            label={t('rate.validFrom')}
            {...form.getInputProps('rateValidFrom')}
          />
        )}
      </SimpleGrid>
      {hasNewRate && (
        <Radio.Group aria-label={t('rate.new')} {...form.getInputProps('rateMode')}>
          <Stack gap="xs">
            <Radio value="change" label={t('rate.change')} />
            <Radio value="correction" label={t('rate.correction')} />
          </Stack>
        </Radio.Group>
      )}
    </>
  );
}
