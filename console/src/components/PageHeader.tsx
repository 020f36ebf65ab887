import { ActionIcon, Group, Text, Title } from '@mantine/core';
import { ArrowLeft } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import classes from './PageHeader.module.css';

type PageHeaderProps = {
  title: string;
  subtitle?: ReactNode;
  /** The path of the parent page. */
  backTo?: string;
  /** Shown beside the title, such as a WeekPicker. */
  controls?: ReactNode;
  /** Shown at the end of the row, the primary action last. */
  actions?: ReactNode;
};

export function PageHeader({ title, subtitle, backTo, controls, actions }: PageHeaderProps) {
  const { t } = useTranslation();
  return (
    <div className={classes.header}>
      <title>{`${title} · Klarzeit`}</title>
      <Group gap="sm" wrap="nowrap" miw={0}>
        {backTo && (
          <ActionIcon
            component={Link}
            to={backTo}
            variant="default"
            size="input-sm"
            aria-label={t('actions.back')}
          >
            <ArrowLeft />
          </ActionIcon>
        )}
        <div style={{ minWidth: 0 }}>
          <Title order={1}>{title}</Title>
          {subtitle && (
            <Text component="div" c="dimmed">
              {subtitle}
            </Text>
          )}
        </div>
      </Group>
      {controls && <div className={classes.controls}>{controls}</div>}
      {actions && <div className={classes.actions}>{actions}</div>}
    </div>
  );
}
