import { ActionIcon, Button, Checkbox, Group, Paper, TextInput } from '@mantine/core';
import { Plus, Trash2 } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { DateInput } from '../../components/DateInput';
import type { CompanyFieldsProps } from './CompanyForm';

const maxHolidayCount = 100;

export function CustomHolidayFields({ form }: CompanyFieldsProps) {
  const { t } = useTranslation(['company', 'common']);
  const { customHolidays } = form.values;
  return (
    <>
      {customHolidays.map((holiday, index) => (
        <Paper key={index} withBorder p="sm">
          <Group gap="sm" align="flex-start">
            <TextInput
              label={t('customHolidays.name')}
              flex="2 1 200px"
              maxLength={120}
              autoFocus={holiday.name === ''}
              {...form.getInputProps(`customHolidays.${index}.name`)}
            />
            <DateInput
              expectedDirection="future"
              label={t('customHolidays.date')}
              flex="1 1 140px"
              {...form.getInputProps(`customHolidays.${index}.date`)}
            />
          </Group>
          <Group justify="space-between" mt={6}>
            <Checkbox
              label={t('customHolidays.yearly')}
              {...form.getInputProps(`customHolidays.${index}.yearly`, { type: 'checkbox' })}
            />
            <ActionIcon
              aria-label={`${t('common:actions.remove')} ${holiday.name}`}
              onClick={() => form.removeListItem('customHolidays', index)}
            >
              <Trash2 />
            </ActionIcon>
          </Group>
        </Paper>
      ))}
      <Button
        variant="default"
        me="auto"
        leftSection={<Plus />}
        data-path="customHolidays"
        disabled={customHolidays.length >= maxHolidayCount}
        onClick={() => form.insertListItem('customHolidays', { date: '', name: '', yearly: true })}
      >
        {t('customHolidays.add')}
      </Button>
    </>
  );
}
