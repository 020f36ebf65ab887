import { useLocalStorage } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { lazy, useEffect } from 'react';
import { api } from '../../api/client';
import { useEmployees, useSites } from '../../api/lists';
import { useCompany } from '../../api/session';
import { LazyBoundary } from '../../components/LazyBoundary';
import { useToday } from '../../hooks/useNow';
import { addDays } from '../../lib/calendar';

const SetupSteps = lazy(() => import('./SetupSteps'));

export type SetupProgress = Record<'employee' | 'site' | 'assignment' | 'code', boolean>;

/** Returns null while loading. */
function useSetupProgress(): SetupProgress | null {
  const today = useToday();
  const { data: employees } = useEmployees();
  const { data: sites } = useSites();
  const { data: schedule } = useQuery({
    queryKey: ['plan', 'setupGuide', today],
    queryFn: () =>
      api.get('/schedule', { query: { from: addDays(today, -7), to: addDays(today, 34) } }),
  });
  if (!employees || !sites || !schedule) return null;
  return {
    employee: employees.length > 0,
    site: sites.length > 0,
    assignment: schedule.assignments.length > 0,
    code: employees.some(employee => employee.codeState !== 'none'),
  };
}

function ActiveGuide({ onHide }: { onHide: () => void }) {
  const progress = useSetupProgress();
  const isComplete = progress !== null && Object.values(progress).every(Boolean);
  useEffect(() => {
    if (isComplete) onHide();
  }, [isComplete, onHide]);
  if (!progress || isComplete) return null;
  return (
    <LazyBoundary>
      <SetupSteps progress={progress} onHide={onHide} />
    </LazyBoundary>
  );
}

/** Leads a new company through its first steps. Once complete or dismissed, it costs no request. */
export function SetupGuide() {
  const [isHidden, setIsHidden] = useLocalStorage({
    key: `klarzeit.setupGuideHidden.${useCompany().id}`,
    defaultValue: false,
    getInitialValueInEffect: false,
  });
  return isHidden ? null : <ActiveGuide onHide={() => setIsHidden(true)} />;
}
