import {
  checkMultiple,
  requestMultiple,
  RESULTS,
  type Permission as SystemPermission,
} from 'react-native-permissions';
import type { Permission } from '../Device';

/** The permission counts as granted when any one of `alternatives` is. */
export function createPermission(alternatives: SystemPermission[]): Permission {
  // An Android check can't tell "never asked" from "refused": only a request shows it.
  let wasRefused = false;

  return {
    async getPermission() {
      const results = Object.values(await checkMultiple(alternatives));
      if (results.includes(RESULTS.GRANTED)) return 'granted';
      return results.includes(RESULTS.DENIED) && !wasRefused ? 'undetermined' : 'denied';
    },

    async requestPermission() {
      const results = Object.values(await requestMultiple(alternatives));
      wasRefused = !results.includes(RESULTS.GRANTED);
      return wasRefused ? 'denied' : 'granted';
    },
  };
}
