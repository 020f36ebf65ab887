import { useTranslation } from 'react-i18next';
import { useCompany } from '../api/session';
import type common from '../i18n/locales/en.json';

/** The API identifies a statutory holiday only by its German name. */
const keysByGermanName = new Map<string, keyof typeof common.holidays>([
  ['Neujahrstag', 'newYear'],
  ['Heilige Drei Könige', 'epiphany'],
  ['Frauentag', 'womensDay'],
  ['Karfreitag', 'goodFriday'],
  ['Ostersonntag', 'easterSunday'],
  ['Ostermontag', 'easterMonday'],
  ['Tag der Arbeit', 'labourDay'],
  ['Christi Himmelfahrt', 'ascension'],
  ['Pfingstsonntag', 'whitSunday'],
  ['Pfingstmontag', 'whitMonday'],
  ['Fronleichnam', 'corpusChristi'],
  ['Mariä Himmelfahrt', 'assumption'],
  ['Weltkindertag', 'childrensDay'],
  ['Tag der Deutschen Einheit', 'germanUnity'],
  ['Reformationstag', 'reformation'],
  ['Allerheiligen', 'allSaints'],
  ['Buß- und Bettag', 'repentance'],
  ['Weihnachtstag', 'christmas'],
  ['Zweiter Weihnachtsfeiertag', 'secondChristmas'],
]);

/** Returns a function that translates a holiday's name, unless it is unknown or the company's own. */
export function useHolidayName() {
  const { t } = useTranslation();
  const { customHolidays } = useCompany();

  return function translateHolidayName(name: string): string {
    const key = keysByGermanName.get(name);
    const isCustom = customHolidays.some(holiday => holiday.name === name);
    return key && !isCustom ? t(`holidays.${key}`) : name;
  };
}
