import { useWindowEvent } from '@mantine/hooks';
import { useBlocker, type BlockerFunction } from 'react-router';
import { DiscardDialog } from './DiscardDialog';

/** The browser's Back and Forward. Other navigations are a dialog's own, such as after a save. */
export const isHistoryNavigation: BlockerFunction = ({ historyAction }) => historyAction === 'POP';

/** While mounted, asks before a reload and before each navigation that `shouldBlock` selects. */
export function LeaveGuard({ shouldBlock = true }: { shouldBlock?: BlockerFunction | true }) {
  const blocker = useBlocker(shouldBlock);
  useWindowEvent('beforeunload', event => event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}
