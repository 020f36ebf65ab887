import type { Schemas } from '@klarzeit/common';
import { useTranslation } from 'react-i18next';

/** Returns a function that formats the line below an employee's name. */
export function useEmployeeDetail() {
  const { t } = useTranslation('timesheets');
  return ({ personnelNumber, former }: Schemas['TimesheetEmployee']) =>
    [personnelNumber && t('personnelNumber', { number: personnelNumber }), former && t('former')]
      .filter(Boolean)
      .join(' · ');
}
