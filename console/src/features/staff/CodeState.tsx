import { Button, Group, Text } from '@mantine/core';
import { Ban, Minus, QrCode } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/StatusChip';
import { useFormatter } from '../../hooks/useFormatter';
import type { Employee } from './employee';

const chipPropsByState = {
  active: { tone: 'done' },
  revoked: { tone: 'missed', icon: Ban },
  none: { tone: 'planned', icon: Minus },
} as const;

type CodeStateProps = { employee: Employee; onIssueCode: (employee: Employee) => void };

export function CodeState({ employee, onIssueCode }: CodeStateProps) {
  const { t } = useTranslation('staff');
  const { formatDate, getDate } = useFormatter();
  const { active, codeState, codeIssuedAt } = employee;
  if (active && codeState === 'none') {
    return (
      <Button
        variant="default"
        size="xs"
        leftSection={<QrCode size={14} />}
        onClick={() => onIssueCode(employee)}
      >
        {t('code.issue')}
      </Button>
    );
  }
  return (
    <Group gap={8} justify="inherit">
      <StatusChip {...chipPropsByState[codeState]}>{t(`code.state.${codeState}`)}</StatusChip>
      {codeIssuedAt && (
        <Text size="xs" c="dimmed">
          {t('code.issuedOn', { date: formatDate(getDate(codeIssuedAt)) })}
        </Text>
      )}
    </Group>
  );
}
