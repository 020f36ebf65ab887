import type { Schemas } from '@klarzeit/common';
import {
  CalendarSync,
  CalendarX,
  ClockAlert,
  Hourglass,
  KeyRound,
  Layers,
  LocateOff,
  MapPinOff,
  MapPinX,
  Radar,
  ReceiptEuro,
  Smartphone,
  type LucideIcon,
} from 'lucide-react';

export const flagIcons: Record<Schemas['TimeEntryFlag'], LucideIcon> = {
  far: MapPinX,
  low_accuracy: Radar,
  no_location: MapPinOff,
  mock_location: LocateOff,
  max_duration_exceeded: Hourglass,
  overlap: Layers,
  assignment_deleted: CalendarX,
  assignment_changed: CalendarSync,
  sync_conflict: Smartphone,
  clock_skew: ClockAlert,
  after_revocation: KeyRound,
  changed_after_invoice: ReceiptEuro,
};
