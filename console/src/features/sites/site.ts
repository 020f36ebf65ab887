import type { Schemas } from '@klarzeit/common';

export type Site = Schemas['Site'];

/** Tells whether the site has no coordinates and gets none without the manager. */
export function needsLocation({ locationStatus }: Site): boolean {
  return locationStatus !== 'located' && locationStatus !== 'pending';
}
