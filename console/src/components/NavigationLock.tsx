import { useWindowEvent } from '@mantine/hooks';
import { useBlocker } from 'react-router';
import { isHistoryNavigation } from './LeaveGuard';

/** While mounted, ignores the browser's Back and Forward, and asks before a reload. */
export function NavigationLock() {
  useBlocker(isHistoryNavigation);
  useWindowEvent('beforeunload', event => event.preventDefault());
  return null;
}
