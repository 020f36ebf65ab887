import { formatDuration } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '../../components/PersonAvatar';
import classes from './EmployeeLabel.module.css';
import type { PlanRow } from './schedule';

/** A row's name and weekly total, in a bounded height. */
export function EmployeeLabel({ row: { employee, plannedSeconds } }: { row: PlanRow }) {
  const { t } = useTranslation('plan');
  return (
    <div className={classes.label}>
      <PersonAvatar name={employee.name} />
      <div className={classes.text}>
        <div className={classes.name} title={employee.name}>
          <bdi>{employee.name}</bdi>
        </div>
        <div className={classes.detail}>
          {employee.active
            ? t('plannedHours', { duration: formatDuration(plannedSeconds) })
            : t('inactive')}
        </div>
      </div>
    </div>
  );
}
