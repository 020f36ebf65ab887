import type { TFunction } from 'i18next';
import { ArrowLeftRight, Repeat, TriangleAlert } from 'lucide-react';
import type { ComponentProps, CSSProperties } from 'react';
import { useTranslation } from 'react-i18next';
import type { Formatter } from '../../lib/formatter';
import { absenceIcons, getAppearance } from './appearance';
import classes from './cards.module.css';
import type { Absence, Assignment } from './schedule';

// A grid shows hundreds of cards, so they take `formatter` and `t` as props instead of subscribing.
type CardProps = { assignment: Assignment; formatter: Formatter };

function getToneStyle(assignment: Assignment) {
  const { tone } = getAppearance(assignment);
  return {
    '--card-fill': `var(--kz-${tone}-fill)`,
    '--card-text': `var(--kz-${tone}-text)`,
  } as CSSProperties;
}

function CardContent({ assignment, formatter }: CardProps) {
  const { tone, icon: StatusIcon } = getAppearance(assignment);
  const hasOrigin = Boolean(assignment.substitutedEmployee ?? assignment.seriesId);
  const OriginIcon = assignment.substitutedEmployee ? ArrowLeftRight : Repeat;
  return (
    <>
      <span className={classes.firstLine}>
        <span className={classes.time}>
          {formatter.formatWallTimeRange(assignment.plannedStart, assignment.plannedEnd)}
        </span>
        <span className={classes.icons}>
          {assignment.overlapping && <TriangleAlert size={13} color="var(--kz-paused-text)" />}
          {tone === 'planned' ? (
            hasOrigin && <OriginIcon size={11} opacity={0.7} />
          ) : (
            <StatusIcon size={13} strokeWidth={2.4} />
          )}
        </span>
      </span>
      <bdi className={classes.site}>{assignment.site.name}</bdi>
    </>
  );
}

type AssignmentCardProps = CardProps &
  ComponentProps<'button'> & { t: TFunction<['plan', 'common']> };

export function AssignmentCard({ assignment, formatter, t, ...buttonProps }: AssignmentCardProps) {
  const { plannedStart, plannedEnd, employee, substitutedEmployee } = assignment;
  const label = [
    `${formatter.formatWallTimeRange(plannedStart, plannedEnd)} ${assignment.site.name}`,
    employee.name,
    formatter.formatDate(assignment.date, 'weekday'),
    t(getAppearance(assignment).labelKey),
    assignment.overlapping && t('overlap'),
    assignment.seriesId && t('form.repeats'),
    substitutedEmployee && t('cover.substituteFor', { name: substitutedEmployee.name }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <button
      type="button"
      className={classes.card}
      style={getToneStyle(assignment)}
      title={label}
      aria-label={label}
      data-assignment-id={assignment.id}
      data-overlapping={assignment.overlapping || undefined}
      {...buttonProps}
    >
      <CardContent assignment={assignment} formatter={formatter} />
    </button>
  );
}

/** A copy of a card that is being moved: `lifted` follows the pointer, `preview` marks the target. */
export function MovingCard({ variant, ...props }: CardProps & { variant: 'lifted' | 'preview' }) {
  return (
    <div aria-hidden className={classes[variant]} style={getToneStyle(props.assignment)}>
      <CardContent {...props} />
    </div>
  );
}

export function AbsenceCard({ absence, onClick }: { absence: Absence; onClick: () => void }) {
  const { t } = useTranslation('plan');
  const Icon = absenceIcons[absence.kind];
  return (
    <button type="button" className={classes.absence} onClick={onClick}>
      <Icon size={13} />
      <span className={classes.site}>{t(`absence.${absence.kind}`)}</span>
    </button>
  );
}
