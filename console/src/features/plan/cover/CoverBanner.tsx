import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { NoticeButton } from '../../../components/noticeActions';
import { useFormatter } from '../../../hooks/useFormatter';
import { findAbsence, type Absence, type Assignment } from '../schedule';

const maxNameCount = 3;

type CoverBannerProps = { assignments: Assignment[]; absences: Absence[]; onFindCover: () => void };

/** Says who is away and how many of `assignments` need cover. Renders nothing if none does. */
export function CoverBanner({ assignments, absences, onFindCover }: CoverBannerProps) {
  const { t } = useTranslation('plan');
  const { formatDate, formatDateRange } = useFormatter();
  const uncovered = assignments.filter(assignment => assignment.needsCover);
  const [first, last] = [uncovered[0], uncovered.at(-1)];
  if (!first || !last) return null;

  const employees = [...new Set(uncovered.map(assignment => assignment.employee))];
  const names = employees.slice(0, maxNameCount).map(employee => employee.name);
  const days =
    first.date === last.date
      ? formatDate(first.date, 'long')
      : formatDateRange(first.date, last.date, 'short');
  const cause =
    employees.length > 1
      ? t('cover.causeSeveral', {
          names: [...names, ...(employees.length > maxNameCount ? ['…'] : [])].join(', '),
        })
      : t(`cover.cause.${findAbsence(absences, first)?.kind ?? 'inactive'}`, {
          name: first.employee.name,
          days,
        });

  return (
    <Notice
      tone="paused"
      mb="md"
      action={<NoticeButton onClick={onFindCover}>{t('cover.find')}</NoticeButton>}
    >
      {cause}{' '}
      {uncovered.length === 1 ? t('cover.one') : t('cover.several', { number: uncovered.length })}
    </Notice>
  );
}
