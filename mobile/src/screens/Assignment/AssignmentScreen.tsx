import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { CorrectionRequestCard } from '../../components/Correction/CorrectionRequestCard';
import { ReportMistakeButton } from '../../components/Correction/ReportMistakeButton';
import { Info } from '../../components/Icon/icons';
import { BackHeader } from '../../components/Layout/BackHeader';
import { StackScreen } from '../../components/Layout/StackScreen';
import { Notice } from '../../components/Notice/Notice';
import { hasTimerButtons, TimerButtons } from '../../components/Timer/TimerButtons';
import { TimerNotices } from '../../components/Timer/TimerNotices';
import { useAssignment } from '../../hooks';
import { useFormat } from '../../i18n/useFormat';
import type { AppStackParams } from '../../navigation/params';
import { AssignmentPlaceholder } from './AssignmentPlaceholder';
import { SiteCards } from './SiteCards';
import { TimeEntryCards } from './TimeEntryCards';
import { TimerCard } from './TimerCard';

type Props = NativeStackScreenProps<AppStackParams, 'Assignment'>;

export function AssignmentScreen({ route }: Props) {
  const { t } = useTranslation();
  const { formatShortDay, formatSchedule } = useFormat();
  const query = useAssignment(route.params.viewId);
  const view = query.data;
  if (!view) return <AssignmentPlaceholder query={query} />;

  // Once the work or its planned time is over, the record matters more than the way to the site.
  const isSiteFirst = hasTimerButtons(view) && !view.isOverdue;
  return (
    <StackScreen
      header={
        <BackHeader
          title={view.site.name}
          titleContent="user"
          subtitle={`${formatShortDay(view.date)} · ${formatSchedule(view)}`}
        />
      }
      footer={hasTimerButtons(view) && <TimerButtons view={view} />}
    >
      <TimerCard view={view} />
      <TimerNotices view={view} />
      {!view.assignment && (
        <Notice tone="planned" icon={Info} message={t('assignment.notInPlan')} />
      )}
      {isSiteFirst && <SiteCards view={view} />}
      {view.correctionTargets.map(target =>
        target.timeEntry ? (
          <TimeEntryCards
            key={target.timeEntry.id}
            timeEntry={target.timeEntry}
            action={<ReportMistakeButton target={target} />}
          />
        ) : (
          <ReportMistakeButton key={view.id} target={target} />
        ),
      )}
      {view.correctionRequests.map(request => (
        <CorrectionRequestCard key={request.id} request={request} />
      ))}
      {!isSiteFirst && <SiteCards view={view} />}
    </StackScreen>
  );
}
