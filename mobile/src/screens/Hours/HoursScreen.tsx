import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChartNoAxesColumn } from '../../components/Icon/icons';
import { TabHeader } from '../../components/Layout/TabHeader';
import { TabList } from '../../components/Layout/TabList';
import { TabScreen } from '../../components/Layout/TabScreen';
import { PeriodSwitcher } from '../../components/PeriodSwitcher/PeriodSwitcher';
import { EmptyState } from '../../components/Placeholder/EmptyState';
import { PlanPlaceholder } from '../../components/Placeholder/PlanPlaceholder';
import { Text } from '../../components/Text/Text';
import { useHours } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import { useStyles } from '../../theme';
import { HoursDay } from './HoursDay';
import { createStyles } from './HoursScreen.styles';
import { MonthSummary } from './MonthSummary';

export function HoursScreen() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const { formatMonth } = useFormat();
  const [monthOffset, setMonthOffset] = useState(0);
  const query = useHours(monthOffset);
  const { data: hours, month, hasPrevious, hasNext } = query;
  const hasDays = hours !== undefined && hours.days.length > 0;

  const header = (
    <>
      <TabHeader overline={t('hours.overline')} title={t('tabs.hours')} />
      <PeriodSwitcher
        label={formatMonth(month)}
        previous={{
          label: t('hours.previous'),
          disabled: !hasPrevious,
          onPress: () => setMonthOffset(monthOffset - 1),
        }}
        next={{
          label: t('hours.next'),
          disabled: !hasNext,
          onPress: () => setMonthOffset(monthOffset + 1),
        }}
      />
    </>
  );

  const hint = (
    <Text variant="meta" isSecondary isCentered style={styles.hint}>
      {t('hours.hint')}
    </Text>
  );

  return (
    <TabScreen header={header}>
      <TabList
        key={month}
        data={hours?.days}
        keyExtractor={day => day.date}
        renderItem={({ item }) => <HoursDay day={item} />}
        ListHeaderComponent={hasDays ? <MonthSummary hours={hours} /> : null}
        ListFooterComponent={hasDays ? hint : null}
        ListEmptyComponent={
          <PlanPlaceholder query={query}>
            <EmptyState
              icon={ChartNoAxesColumn}
              title={t('hours.emptyTitle')}
              message={t('hours.emptyMessage')}
              action={{
                label: t('hours.showToday'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Today' }),
              }}
            />
          </PlanPlaceholder>
        }
      />
    </TabScreen>
  );
}
