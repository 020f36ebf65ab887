import { useSearchParams } from 'react-router';
import { getWeekStart, isDate } from '../lib/calendar';
import { useToday } from './useNow';

/**
 * Keeps string values in the query string; a value equal to its default is left out. Change
 * several values in one call: a second call in the same event overwrites the first.
 */
export function useUrlState<Name extends string>(defaults: Record<Name, string>) {
  const [searchParams, setSearchParams] = useSearchParams();
  const names = Object.keys(defaults) as Name[];
  const state = Object.fromEntries(
    names.map(name => [name, searchParams.get(name) ?? defaults[name]]),
  ) as Record<Name, string>;

  function updateState(changes: Partial<Record<Name, string | null>>) {
    const nextParams = new URLSearchParams(searchParams);
    for (const name of names.filter(name => name in changes)) {
      const value = changes[name] ?? defaults[name];
      if (value === defaults[name]) nextParams.delete(name);
      else nextParams.set(name, value);
    }
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  return [state, updateState] as const;
}

/** The Monday of `?week=<any date in the week>`, by default of the current week. */
export function useWeekParam() {
  const currentWeek = getWeekStart(useToday());
  const [{ week }, updateState] = useUrlState({ week: currentWeek });
  const weekStart = isDate(week) ? getWeekStart(week) : currentWeek;
  return [weekStart, (nextWeek: string) => updateState({ week: nextWeek })] as const;
}
