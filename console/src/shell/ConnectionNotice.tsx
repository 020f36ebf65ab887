import { useNetwork } from '@mantine/hooks';
import { CloudOff } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useIsServerDown } from '../api/serverStatus';
import { Notice } from '../components/Notice';

/** Warns of stale data while the browser is offline or the server is down. */
export function ConnectionNotice() {
  const { t } = useTranslation();
  const { online } = useNetwork();
  const isServerDown = useIsServerDown();
  if (online && !isServerDown) return null;
  return (
    <Notice tone="paused" icon={CloudOff} mb="md">
      {t(online ? 'states.serverDown' : 'states.offline')}
    </Notice>
  );
}
