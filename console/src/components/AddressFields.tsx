import type { Schemas } from '@klarzeit/common';
import { Grid, NativeSelect, TextInput } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/i18n';

export const emptyAddress: Schemas['PostalAddress'] = {
  street: '',
  postalCode: '',
  city: '',
  countryCode: 'DE',
};

const countryCodes =
  'DE AT BE BG CH CY CZ DK EE ES FI FR GB GR HR HU IE IS IT LI LT LU LV MT NL NO PL PT RO SE SI SK TR UA US'.split(
    ' ',
  );

type AddressFieldsProps = {
  form: { getInputProps: (path: string) => GetInputPropsReturnType };
  /** The form path of a PostalAddress, such as `billingAddress`. */
  path: string;
};

export function AddressFields({ form, path }: AddressFieldsProps) {
  const { t } = useTranslation();
  const countryNames = new Intl.DisplayNames(useLanguage(), { type: 'region' });
  const countryProps = form.getInputProps(`${path}.countryCode`);
  const countries = [...new Set<string>([...countryCodes, countryProps.value])].map(code => ({
    value: code,
    label: countryNames.of(code) ?? code,
  }));
  return (
    <Grid gap="sm">
      <Grid.Col span={12}>
        <TextInput
          label={t('address.street')}
          maxLength={120}
          {...form.getInputProps(`${path}.street`)}
        />
      </Grid.Col>
      <Grid.Col span={{ base: 5, sm: 3 }}>
        <TextInput
          label={t('address.postalCode')}
          maxLength={12}
          {...form.getInputProps(`${path}.postalCode`)}
        />
      </Grid.Col>
      <Grid.Col span={{ base: 7, sm: 5 }}>
        <TextInput
          label={t('address.city')}
          maxLength={80}
          {...form.getInputProps(`${path}.city`)}
        />
      </Grid.Col>
      <Grid.Col span={{ base: 12, sm: 4 }}>
        <NativeSelect label={t('address.country')} data={countries} {...countryProps} />
      </Grid.Col>
    </Grid>
  );
}
