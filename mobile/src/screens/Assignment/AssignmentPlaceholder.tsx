import { useTranslation } from 'react-i18next';
import { CalendarOff } from '../../components/Icon/icons';
import { BackHeader } from '../../components/Layout/BackHeader';
import { StackScreen } from '../../components/Layout/StackScreen';
import { EmptyState } from '../../components/Placeholder/EmptyState';
import { PlanPlaceholder } from '../../components/Placeholder/PlanPlaceholder';
import type { useAssignment } from '../../hooks';

/** The screen while an assignment is loading, unreadable, or removed from the plan. */
export function AssignmentPlaceholder({ query }: { query: ReturnType<typeof useAssignment> }) {
  const { t } = useTranslation();
  return (
    <StackScreen header={<BackHeader title={t('assignment.title')} />}>
      <PlanPlaceholder query={query}>
        <EmptyState
          icon={CalendarOff}
          tone="planned"
          title={t('assignment.goneTitle')}
          message={t('assignment.goneMessage')}
        />
      </PlanPlaceholder>
    </StackScreen>
  );
}
