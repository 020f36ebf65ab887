import { Button, Grid, TextInput } from '@mantine/core';
import { Search } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IntegerInput } from '../../components/IntegerInput';
import { Notice } from '../../components/Notice';
import { NoticeButton } from '../../components/noticeActions';
import { AddressMatches } from './AddressMatches';
import { formatCoordinates, parseCoordinates } from './coordinates';
import type { Site } from './site';
import { hasStaleCoordinates, type SiteForm } from './siteValues';

export function LocationFields({ form, site }: { form: SiteForm; site?: Site }) {
  const { t } = useTranslation(['sites', 'common']);
  const [searchedAddress, setSearchedAddress] = useState(
    site?.locationStatus === 'ambiguous' ? site.address : null,
  );
  const values = form.getValues();

  function setCoordinates(coordinates: string) {
    form.setFieldValue('coordinates', coordinates);
    form.setFieldValue('locatedAddress', values.address);
  }

  function reformatCoordinates() {
    const parsed = parseCoordinates(values.coordinates);
    if (parsed) form.setFieldValue('coordinates', formatCoordinates(parsed));
  }

  return (
    <>
      <TextInput
        label={t('fields.address')}
        placeholder={t('addressHint')}
        maxLength={300}
        autoComplete="off"
        styles={{ wrapper: { flex: 1 } }}
        inputContainer={input => (
          <div style={{ display: 'flex', gap: 8 }}>
            {input}
            <Button
              variant="default"
              leftSection={<Search />}
              disabled={values.address.trim() === ''}
              onClick={() => setSearchedAddress(values.address)}
            >
              {t('location.search')}
            </Button>
          </div>
        )}
        {...form.getInputProps('address')}
      />
      {searchedAddress === values.address && (
        <AddressMatches
          address={values.address}
          coordinates={values.coordinates}
          onPick={setCoordinates}
        />
      )}
      {hasStaleCoordinates(values) && (
        <Notice
          tone="paused"
          action={
            <NoticeButton onClick={() => setCoordinates(values.coordinates)}>
              {t('location.keep')}
            </NoticeButton>
          }
        >
          {t('location.stale')}
        </Notice>
      )}
      <Grid>
        <Grid.Col span={{ base: 12, xs: 8 }}>
          <TextInput
            label={t('fields.coordinates')}
            description={t('location.hint')}
            placeholder={t('common:inputs.optional')}
            dir="ltr"
            autoComplete="off"
            {...form.getInputProps('coordinates')}
            onChange={event => setCoordinates(event.currentTarget.value)}
            onBlur={reformatCoordinates}
          />
        </Grid.Col>
        <Grid.Col span={{ base: 12, xs: 4 }}>
          <IntegerInput
            label={t('fields.radius')}
            description={t('location.radiusHint')}
            min={50}
            max={1000}
            {...form.getInputProps('radiusM')}
          />
        </Grid.Col>
      </Grid>
    </>
  );
}
