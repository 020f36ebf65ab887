import type { ComboboxItem, OptionsFilter } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { matchesSearch } from '../lib/search';

/** Rendering several hundred options blocks the page for over 100 ms. */
const maxOptionCount = 100;

type FilterOptions = {
  /** Listed even if it lies beyond `maxOptionCount`. */
  selectedValue?: string;
  isOffered?: (value: string) => boolean;
};

/** Returns a select's `filter`. It lists the first matches, and says how many it leaves out. */
export function useOptionsFilter({ selectedValue, isOffered }: FilterOptions): OptionsFilter {
  const { t } = useTranslation();

  return function filterOptions({ options, search }) {
    const matches = (options as ComboboxItem[]).filter(
      ({ value, label }) => (!isOffered || isOffered(value)) && matchesSearch(search, label),
    );
    const listed = matches.filter(
      ({ value }, index) => index < maxOptionCount || value === selectedValue,
    );
    const omittedCount = matches.length - listed.length;
    if (omittedCount === 0) return listed;
    const label = t('inputs.moreOptions', { number: omittedCount });
    return [...listed, { value: 'omitted', label, disabled: true }];
  };
}
