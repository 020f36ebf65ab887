import {
  BriefcaseBusiness,
  Building2,
  CalendarDays,
  ReceiptEuro,
  Settings,
  Sheet,
  Sun,
  Timer,
  Users,
} from 'lucide-react';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router';
import { CountBadge } from '../components/CountBadge';
import { useReviewCounts } from '../features/timeEntries/useReviewCounts';
import classes from './Navigation.module.css';

const sections = [
  {
    heading: null,
    links: [
      { name: 'today', path: '/', icon: Sun },
      { name: 'plan', path: '/plan', icon: CalendarDays },
      { name: 'timeEntries', path: '/time-entries', icon: Timer },
    ],
  },
  {
    heading: 'monthEnd',
    links: [
      { name: 'invoices', path: '/invoices', icon: ReceiptEuro },
      { name: 'timesheets', path: '/timesheets', icon: Sheet },
    ],
  },
  {
    heading: 'manage',
    links: [
      { name: 'staff', path: '/staff', icon: Users },
      { name: 'sites', path: '/sites', icon: Building2 },
      { name: 'clients', path: '/clients', icon: BriefcaseBusiness },
      { name: 'company', path: '/company', icon: Settings },
    ],
  },
] as const;

export function Navigation({ onNavigate }: { onNavigate?: () => void }) {
  const { t } = useTranslation();
  const { timeEntries, correctionRequests, rejectedOps } = useReviewCounts();
  const reviewCount = timeEntries + correctionRequests + rejectedOps;
  return (
    <nav className={classes.navigation} aria-label={t('navigation.title')}>
      {sections.map(({ heading, links }) => (
        <Fragment key={heading}>
          {heading && <div className={classes.heading}>{t(`navigation.${heading}`)}</div>}
          {links.map(({ name, path, icon: Icon }) => (
            <NavLink key={name} to={path} className={classes.link} onClick={onNavigate}>
              <Icon />
              <span className={classes.label}>{t(`navigation.${name}`)}</span>
              {name === 'timeEntries' && <CountBadge count={reviewCount} />}
            </NavLink>
          ))}
        </Fragment>
      ))}
    </nav>
  );
}
