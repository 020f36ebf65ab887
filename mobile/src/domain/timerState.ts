import type { Instant, Pause, TimeEntry, TimerEvent, TimerStatus } from './types';

export const maxNoteLength = 500;

const allowedEvents: Record<TimerStatus, TimerEvent[]> = {
  running: ['pause', 'stop'],
  paused: ['resume', 'stop'],
  done: [],
};

export function isOpen(entry: TimeEntry): boolean {
  return entry.stoppedAt === null && !entry.isVoided;
}

export function getTimerStatus(entry: TimeEntry): TimerStatus {
  if (!isOpen(entry)) return 'done';
  return entry.pauses.some(pause => pause.endedAt === null) ? 'paused' : 'running';
}

export function isEventAllowed(entry: TimeEntry, event: TimerEvent): boolean {
  return allowedEvents[getTimerStatus(entry)].includes(event);
}

/** Ends every open pause: two phones can each have opened one. */
export function endOpenPauses(pauses: Pause[], endedAt: Instant): Pause[] {
  return pauses.map(pause => (pause.endedAt === null ? { ...pause, endedAt } : pause));
}

/** Returns the note as the server accepts it, or null for a blank one. */
export function normalizeNote(note: string): string | null {
  const characters = [...note.replaceAll('\0', '').trim()];
  return characters.slice(0, maxNoteLength).join('') || null;
}
