import { Button, Group, Textarea, type TextareaProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';

const presetReasons = ['forgot_start', 'forgot_stop', 'stopped_by_mistake'] as const;

type ReasonFieldProps = TextareaProps & {
  /** Offers the usual reasons for a correction as buttons. */
  onPresetSelect?: (reason: string) => void;
};

export function ReasonField({ onPresetSelect, ...textareaProps }: ReasonFieldProps) {
  const { t } = useTranslation('timeEntries');
  return (
    <div>
      <Textarea
        label={t('fields.reason')}
        description={t('fields.reasonHint')}
        rows={2}
        maxLength={500}
        aria-required
        {...textareaProps}
      />
      {onPresetSelect && (
        <Group gap={6} mt={8}>
          {presetReasons.map(preset => (
            <Button
              key={preset}
              variant="light"
              color="gray"
              size="xs"
              radius="xl"
              onClick={() => onPresetSelect(t(`reasons.${preset}`))}
            >
              {t(`reasons.${preset}`)}
            </Button>
          ))}
        </Group>
      )}
    </div>
  );
}
