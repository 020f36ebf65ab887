import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Sun } from '../../components/Icon/icons';
import { TabHeader } from '../../components/Layout/TabHeader';
import { TabList } from '../../components/Layout/TabList';
import { TabScreen } from '../../components/Layout/TabScreen';
import { EmptyState } from '../../components/Placeholder/EmptyState';
import { PlanPlaceholder } from '../../components/Placeholder/PlanPlaceholder';
import { SyncIndicator } from '../../components/Sync/SyncIndicator';
import { useCompanyTime, useToday } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import { AssignmentCard } from './AssignmentCard';
import { Hero } from './Hero';

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFullDay } = useFormat();
  const { today } = useCompanyTime();
  const query = useToday();
  const todayView = query.data;
  return (
    <TabScreen
      header={
        <TabHeader
          overline={formatFullDay(today)}
          title={t('tabs.today')}
          trailing={<SyncIndicator />}
        />
      }
    >
      <TabList
        data={todayView?.items}
        keyExtractor={view => view.id}
        renderItem={({ item }) => <AssignmentCard view={item} />}
        ListHeaderComponent={todayView?.items.length ? <Hero todayView={todayView} /> : null}
        ListEmptyComponent={
          <PlanPlaceholder query={query}>
            <EmptyState
              icon={Sun}
              title={t('today.emptyTitle')}
              message={t('today.emptyMessage')}
              action={{
                label: t('today.showWeek'),
                onPress: () => navigation.navigate('Tabs', { screen: 'Week' }),
              }}
            />
          </PlanPlaceholder>
        }
      />
    </TabScreen>
  );
}
