import { formatDuration } from '@klarzeit/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button/Button';
import { TabHeader } from '../../components/Layout/TabHeader';
import { TabList } from '../../components/Layout/TabList';
import { TabScreen } from '../../components/Layout/TabScreen';
import { PeriodSwitcher } from '../../components/PeriodSwitcher/PeriodSwitcher';
import { PlanPlaceholder } from '../../components/Placeholder/PlanPlaceholder';
import { useSyncStatus, useWeek } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import { WeekDay } from './WeekDay';

export function WeekScreen() {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const [weekOffset, setWeekOffset] = useState(0);
  const query = useWeek(weekOffset);
  const { data: week, range, hasPrevious, hasNext } = query;
  const hasPlan = useSyncStatus().lastSyncAt !== null;

  const header = (
    <>
      <TabHeader
        overline={t('week.planned', { duration: formatDuration(week?.plannedSeconds ?? 0) })}
        title={week ? t('week.title', { week: week.isoWeek }) : t('tabs.week')}
        trailing={
          weekOffset !== 0 && (
            <Button
              label={t('week.current')}
              variant="secondary"
              isCompact
              onPress={() => setWeekOffset(0)}
            />
          )
        }
      />
      <PeriodSwitcher
        label={formatDateRange(range.from, range.to)}
        previous={{
          label: t('week.previous'),
          disabled: !hasPrevious,
          onPress: () => setWeekOffset(weekOffset - 1),
        }}
        next={{
          label: t('week.next'),
          disabled: !hasNext,
          onPress: () => setWeekOffset(weekOffset + 1),
        }}
      />
    </>
  );

  const days = hasPlan ? week?.days : undefined;
  const todayIndex = days?.findIndex(day => day.isToday) ?? -1;
  return (
    <TabScreen header={header}>
      <TabList
        // A new list for each week and each day applies `initialScrollIndex` again.
        key={`${days?.[0]?.date} ${todayIndex}`}
        data={days}
        initialScrollIndex={todayIndex > 1 ? todayIndex : undefined}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <WeekDay day={item} />}
        ListEmptyComponent={<PlanPlaceholder query={query} />}
      />
    </TabScreen>
  );
}
