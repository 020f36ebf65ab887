import { Autocomplete, SimpleGrid, Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { useClients } from '../../api/lists';
import { useCompany } from '../../api/session';
import { useApiMutation } from '../../api/useApiMutation';
import { FormModal } from '../../components/FormModal';
import { MoneyInput } from '../../components/MoneyInput';
import { Notice } from '../../components/Notice';
import { notifySuccess } from '../../components/notifications';
import { useToday } from '../../hooks/useNow';
import { useValidators } from '../../hooks/useValidators';
import { parseCoordinates } from './coordinates';
import { LocationFields } from './LocationFields';
import { RateFields } from './RateFields';
import type { Site } from './site';
import { createSiteValues, toNewSite, toSiteUpdate, type SiteValues } from './siteValues';

export function SiteFormModal({ site, onClose }: { site?: Site; onClose: () => void }) {
  const { t } = useTranslation(['sites', 'common']);
  const { validateRequired } = useValidators();
  const today = useToday();
  const clientNames = useClients().data?.map(({ name }) => name);
  const form = useForm<SiteValues>({
    initialValues: createSiteValues(site, useCompany().defaultHourlyRateCents, today),
    validate: {
      name: validateRequired,
      clientName: validateRequired,
      address: validateRequired,
      coordinates: text => (text.trim() && !parseCoordinates(text) ? t('location.invalid') : null),
      rateValidFrom: (date, { hourlyRateCents, rateMode }) =>
        hourlyRateCents !== null && rateMode === 'change' ? validateRequired(date) : null,
    },
  });
  const save = useApiMutation('sites_changed', async (values: SiteValues) => {
    if (site) {
      const currentRate = site.rates.filter(({ validFrom }) => validFrom <= today).at(-1);
      const body = toSiteUpdate(form.getInitialValues(), values, currentRate?.validFrom);
      await api.patch('/sites/{id}', { path: { id: site.id }, body });
    } else {
      await api.post('/sites', { body: toNewSite(values) });
    }
    notifySuccess(t('common:states.saved'));
  });

  const modalProps = {
    form,
    namespace: 'sites',
    onSubmit: save.mutateAsync,
    onClose,
    size: 600,
  } as const;
  if (site?.deleted) {
    return (
      <FormModal title={site.name} {...modalProps}>
        <Notice tone="planned">{t('deletedHint')}</Notice>
        <RateFields form={form} site={site} />
      </FormModal>
    );
  }
  return (
    <FormModal title={t(site ? 'editTitle' : 'new')} {...modalProps}>
      <SimpleGrid cols={{ base: 1, xs: 2 }}>
        <TextInput
          label={t('fields.name')}
          maxLength={120}
          autoComplete="off"
          data-autofocus
          {...form.getInputProps('name')}
        />
        <Autocomplete
          label={t('fields.client')}
          placeholder={t('clientHint')}
          maxLength={120}
          data={clientNames}
          limit={8}
          {...form.getInputProps('clientName')}
        />
      </SimpleGrid>
      <LocationFields form={form} site={site} />
      {site ? (
        <RateFields form={form} site={site} />
      ) : (
        <MoneyInput
          label={t('fields.rate')}
          description={t('rate.hint')}
          {...form.getInputProps('hourlyRateCents')}
        />
      )}
      <Textarea
        label={t('fields.notes')}
        description={t('notesHint')}
        placeholder={t('common:inputs.optional')}
        maxLength={2000}
        rows={2}
        resize="vertical"
        {...form.getInputProps('notes')}
      />
    </FormModal>
  );
}
