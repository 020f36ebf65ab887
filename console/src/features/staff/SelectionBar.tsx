import { Button, CloseButton, Group, Paper, Text } from '@mantine/core';
import { QrCode } from 'lucide-react';
import { useTranslation } from 'react-i18next';

type SelectionBarProps = {
  selectedCount: number;
  isIssuing: boolean;
  onIssue: () => void;
  onClear: () => void;
};

export function SelectionBar({ selectedCount, isIssuing, onIssue, onClear }: SelectionBarProps) {
  const { t } = useTranslation('staff');
  return (
    <Paper
      withBorder
      shadow="lg"
      radius="lg"
      p={8}
      pos="sticky"
      bottom={16}
      w="fit-content"
      mx="auto"
      mt="md"
    >
      <Group gap={8} justify="center">
        <CloseButton size="lg" aria-label={t('selection.clear')} onClick={onClear} />
        <Text fw={600} me="xs" role="status">
          {t('selection.count', { number: selectedCount })}
        </Text>
        <Button leftSection={<QrCode />} loading={isIssuing} onClick={onIssue}>
          {t('code.issueMany')}
        </Button>
      </Group>
    </Paper>
  );
}
