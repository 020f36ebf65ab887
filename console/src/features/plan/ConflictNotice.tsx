import { Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';

type ConflictNoticeProps = {
  message: string;
  /** The newer version's values as display text. Empty ones are skipped. */
  values: (string | false | undefined)[];
  onLoad: () => void;
  onKeep: () => void;
};

/** In a tall form, the notice can appear above the visible part. */
function scrollIntoView(element: HTMLElement | null) {
  element?.scrollIntoView({ block: 'center' });
}

/** Shows what another manager saved, and lets this one choose which values to go on with. */
export function ConflictNotice({ message, values, onLoad, onKeep }: ConflictNoticeProps) {
  const { t } = useTranslation('plan');
  return (
    <Notice tone="paused">
      {message}
      <Text fw={600}>{values.filter(Boolean).join(' · ')}</Text>
      <Group ref={scrollIntoView} gap={8} mt={8}>
        <Button size="xs" variant="default" onClick={onLoad}>
          {t('conflict.load')}
        </Button>
        <Button size="xs" variant="default" onClick={onKeep}>
          {t('conflict.keep')}
        </Button>
      </Group>
    </Notice>
  );
}
