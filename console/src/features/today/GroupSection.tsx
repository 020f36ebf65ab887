import { Button, Group, Text, Title } from '@mantine/core';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonLabel } from '../../components/PersonLabel';
import { useFormatter } from '../../hooks/useFormatter';
import type { OpenDialog } from '../plan/planDialog';
import type { GroupName, TodayItem } from './groups';
import { ItemActions } from './ItemActions';
import { ItemState } from './ItemState';
import classes from './Today.module.css';

const initialRowCount = 10;
const rowCountStep = 50;

type RowContext = { today: string; nowMs: number; openDialog: OpenDialog };

function ItemRow({ item, today, nowMs, openDialog }: RowContext & { item: TodayItem }) {
  const { t } = useTranslation(['today', 'plan']);
  const { formatDate, formatWallTimeRange } = useFormatter();
  const { assignment, employee, site } = item;
  const substituted = assignment?.substitutedEmployee;
  const plannedParts = assignment
    ? [
        assignment.date !== today && formatDate(assignment.date, 'short'),
        formatWallTimeRange(assignment.plannedStart, assignment.plannedEnd),
      ]
    : [t('unplanned')];
  return (
    <li className={classes.row}>
      <PersonLabel
        name={employee.name}
        detail={substituted && t('plan:cover.substituteFor', { name: substituted.name })}
      />
      <div className={classes.site}>
        <Text fw={500} lh={1.3} title={site.address}>
          <bdi>{site.name}</bdi>
        </Text>
        <Text size="xs" c="dimmed">
          {plannedParts.filter(Boolean).join(' · ')}
        </Text>
      </div>
      <div className={classes.state}>
        <ItemState item={item} today={today} nowMs={nowMs} />
      </div>
      <div className={classes.actions}>
        <ItemActions item={item} openDialog={openDialog} />
      </div>
    </li>
  );
}

type GroupSectionProps = RowContext & { group: GroupName; items: TodayItem[] };

export function GroupSection({ group, items, ...context }: GroupSectionProps) {
  const { t } = useTranslation(['today', 'common']);
  const headingId = useId();
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <section aria-labelledby={headingId}>
      <Group gap={8} align="baseline" mb={8}>
        <Title id={headingId} order={2} size="h3">
          {t(`groups.${group}`)}
        </Title>
        <Text c="dimmed" fw={600}>
          {items.length}
        </Text>
      </Group>
      <ul className={classes.list}>
        {items.slice(0, rowCount).map(item => (
          <ItemRow key={item.id} item={item} {...context} />
        ))}
      </ul>
      {items.length > rowCount && (
        <Button variant="subtle" mt={6} onClick={() => setRowCount(rowCount + rowCountStep)}>
          {t('common:actions.loadMore')}
        </Button>
      )}
    </section>
  );
}
