import { formatDuration } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';
import { durationKinds } from './durationKinds';
import { sumSummaries, type Summary } from './sumSummaries';
import classes from './TotalsOverview.module.css';

export function TotalsOverview({ summaries }: { summaries: Summary[] }) {
  const { t } = useTranslation('timesheets');
  return (
    <dl className={classes.tiles}>
      {durationKinds.map(({ name, icon: Icon, getSeconds }) => (
        <div key={name} className={classes.tile}>
          <dt>
            <Icon size={14} />
            {t(`durations.${name}`)}
          </dt>
          <dd className="kz-numeric">{formatDuration(sumSummaries(summaries, getSeconds))}</dd>
        </div>
      ))}
    </dl>
  );
}
