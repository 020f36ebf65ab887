import { useWindowEvent } from '@mantine/hooks';
import { useBlocker, type BlockerFunction } from 'react-router';
import { DiscardDialog } from './DiscardDialog';

/** While mounted, asks before a reload and before each navigation that `shouldBlock` selects. */
export function LeaveGuard({ shouldBlock = true }: { shouldBlock?: BlockerFunction | true }) {
  const blocker = useBlocker(shouldBlock);
  useWindowEvent('beforeunload', event => event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={blocker.proceed} onClose={blocker.reset} />;
}
