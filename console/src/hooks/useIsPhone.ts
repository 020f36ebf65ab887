import { useMediaQuery } from '@mantine/hooks';

/** True below Mantine's `sm` breakpoint, from the first render on. */
export function useIsPhone(): boolean {
  return useMediaQuery('(max-width: 47.99em)', false, { getInitialValueInEffect: false });
}
