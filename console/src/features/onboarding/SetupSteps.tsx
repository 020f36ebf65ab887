import {
  Button,
  CloseButton,
  Group,
  Paper,
  SimpleGrid,
  Stack,
  Text,
  ThemeIcon,
  Title,
} from '@mantine/core';
import { Building2, CalendarDays, Check, QrCode, UserPlus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { StatusChip } from '../../components/StatusChip';
import type { SetupProgress } from './SetupGuide';

const steps = [
  { name: 'employee', icon: UserPlus, path: '/staff?new=1', prerequisites: [] },
  { name: 'site', icon: Building2, path: '/sites?new=1', prerequisites: [] },
  {
    name: 'assignment',
    icon: CalendarDays,
    path: '/plan?new=1',
    prerequisites: ['employee', 'site'],
  },
  { name: 'code', icon: QrCode, path: '/staff', prerequisites: ['employee'] },
] as const;

type SetupStepsProps = { progress: SetupProgress; onHide: () => void };

export default function SetupSteps({ progress, onHide }: SetupStepsProps) {
  const { t } = useTranslation('onboarding');
  const nextStep = steps.find(step => !progress[step.name]);
  const doneCount = steps.filter(step => progress[step.name]).length;

  function renderAction(step: (typeof steps)[number]) {
    const label = t(`steps.${step.name}.action`);
    if (progress[step.name]) return <StatusChip tone="done" />;
    if (step.prerequisites.some(name => !progress[name])) return <Button disabled>{label}</Button>;
    return (
      <Button component={Link} to={step.path} variant={step === nextStep ? 'filled' : 'default'}>
        {label}
      </Button>
    );
  }

  return (
    <Paper
      component="section"
      aria-label={t('title')}
      radius="xl"
      p={{ base: 'md', sm: 'lg' }}
      mb="lg"
      bg="var(--kz-done-fill)"
    >
      <Group justify="space-between" align="flex-start" wrap="nowrap" c="var(--kz-done-text)">
        <div>
          <Title order={2} fz={20} fw={800}>
            {t('title')}
          </Title>
          <Text mt={2}>{t('progress', { doneCount, stepCount: steps.length })}</Text>
        </div>
        <CloseButton
          size="lg"
          variant="transparent"
          c="inherit"
          aria-label={t('hide')}
          onClick={onHide}
        />
      </Group>
      <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }} spacing="sm" mt="md">
        {steps.map((step, index) => (
          <Paper key={step.name} radius="lg" p="md">
            <Stack gap={8} h="100%">
              <Group gap={10} wrap="nowrap">
                <ThemeIcon size={36} variant={progress[step.name] ? 'filled' : 'light'}>
                  {progress[step.name] ? <Check size={18} /> : <step.icon size={18} />}
                </ThemeIcon>
                <Title order={3}>
                  {index + 1}. {t(`steps.${step.name}.title`)}
                </Title>
              </Group>
              <Text c="dimmed">{t(`steps.${step.name}.description`)}</Text>
              <Group mt="auto" pt={4} mih={40}>
                {renderAction(step)}
              </Group>
            </Stack>
          </Paper>
        ))}
      </SimpleGrid>
    </Paper>
  );
}
