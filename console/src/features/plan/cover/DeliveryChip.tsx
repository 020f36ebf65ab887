import { CheckCheck, Hourglass } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../../components/StatusChip';

/** Says whether the employee's phone has received an assignment. */
export function DeliveryChip({ delivered }: { delivered: boolean }) {
  const { t } = useTranslation('plan');
  return (
    <StatusChip tone={delivered ? 'done' : 'paused'} icon={delivered ? CheckCheck : Hourglass}>
      {t(delivered ? 'cover.delivered' : 'cover.notDelivered')}
    </StatusChip>
  );
}
