import type { Schemas } from '@klarzeit/common';

/** Epoch milliseconds. Recorded instants are whole seconds. */
export type Instant = number;
/** YYYY-MM-DD in the company's time zone. */
export type LocalDate = string;
/** YYYY-MM in the company's time zone. */
export type LocalMonth = string;
/** HH:mm in the company's time zone. */
export type WallTime = string;

export type DateRange = { from: LocalDate; to: LocalDate };
export type UtcOffset = { from: Instant; offsetMinutes: number };

export type TimerEvent = Schemas['TimerEvent'];
export type GpsFlag = Schemas['GpsFlag'];
export type CorrectionReason = Schemas['CorrectionRequestReason'];
export type AbsenceKind = Schemas['AbsenceKind'];
export type Site = Schemas['PlanSite'];

export type Profile = {
  employee: Schemas['PhoneEmployee'];
  company: Schemas['PhoneCompany'];
  /** Ascending and never empty. */
  utcOffsets: UtcOffset[];
};

export type Assignment = {
  id: string;
  site: Site;
  date: LocalDate;
  plannedStart: WallTime;
  plannedEnd: WallTime;
  startsAt: Instant;
  endsAt: Instant;
  notes: string;
  /** Set when the employee is absent on `date`. Start stays possible. */
  absence: AbsenceKind | null;
};

export type Pause = { id: string; startedAt: Instant; endedAt: Instant | null };

export type GpsFix = {
  id: string;
  event: TimerEvent;
  capturedAt: Instant;
  distanceM: number | null;
  flag: GpsFlag;
};

export type Correction = {
  createdAt: Instant;
  reason: string;
  /** Null when the entry was open or did not exist. */
  previousWorkedSeconds: number | null;
  workedSeconds: number;
};

export type TimeEntry = {
  id: string;
  assignmentId: string | null;
  site: Site;
  date: LocalDate;
  startedAt: Instant;
  stoppedAt: Instant | null;
  note: string | null;
  /** Pauses, fixes and corrections are oldest first. */
  pauses: Pause[];
  gpsFixes: GpsFix[];
  corrections: Correction[];
  isVoided: boolean;
  /** The server could not apply it, and shows it to the manager instead. */
  isRejected: boolean;
  /** The queue holds an op of the entry, its pauses or its fixes. */
  isUnsent: boolean;
};

export type CorrectionRequest = {
  id: string;
  assignmentId: string | null;
  timeEntryId: string | null;
  site: Site;
  date: LocalDate;
  reason: CorrectionReason;
  startedAt: Instant;
  stoppedAt: Instant;
  note: string | null;
  /** "rejected" means that the server could not apply it, and shows it to the manager instead. */
  status: Schemas['CorrectionRequestStatus'] | 'rejected';
  declineReason: string | null;
  createdAt: Instant;
  isUnsent: boolean;
};

/** The stored records that a view is built from. */
export type Records = {
  assignments: Assignment[];
  timeEntries: TimeEntry[];
  correctionRequests: CorrectionRequest[];
};

export type TimerStatus = 'running' | 'paused' | 'done';
export type AssignmentStatus = TimerStatus | AbsenceKind | 'planned' | 'missed';

/** An assignment with what was recorded for it, or an entry whose assignment is not in the plan. */
export type AssignmentView = {
  /** The assignment's id, or the entry's if it never had one. */
  id: string;
  date: LocalDate;
  site: Site;
  /** Null when the assignment is not in the plan. */
  assignment: Assignment | null;
  /** Oldest first, without voided ones. A manager or a second phone can add a second entry. */
  timeEntries: TimeEntry[];
  /** The open one of `timeEntries`, or else the latest. */
  timeEntry: TimeEntry | null;
  /** Newest first. */
  correctionRequests: CorrectionRequest[];
  status: AssignmentStatus;
  plannedSeconds: number;
  /** The total of the done entries. */
  workedSeconds: number;
  canStart: boolean;
  /** When Start becomes possible, while that is in the future. */
  startOpensAt: Instant | null;
  /** One for each of `timeEntries`, or a single one for an assignment without an entry. */
  correctionTargets: CorrectionTarget[];
  /** The reminder that is due for the open entry. */
  dueReminder: ReminderKind | null;
  /** The planned time is over, and the Start or the Stop may have been forgotten. */
  isOverdue: boolean;
};

/** What a correction request refers to. */
export type CorrectionTarget = {
  viewId: string;
  site: Site;
  /** Null for an assignment that was never started. */
  timeEntry: TimeEntry | null;
  /** The planned times, less what the assignment's other entries cover. Null without a plan. */
  plannedTimes: Pick<Assignment, 'startsAt' | 'endsAt'> | null;
  /** The reasons for which a correction can be requested; empty when none can. */
  reasons: CorrectionReason[];
};

export type ReminderKind = 'maxDuration' | 'plannedEnd';

export type TodayView = {
  date: LocalDate;
  /** Sorted by planned start. */
  items: AssignmentView[];
  /** The open entry, or else the next assignment. Null when nothing is left to do. */
  hero: AssignmentView | null;
  /** Set when an absence covers every one of `items`, and none was started. */
  absence: AbsenceKind | null;
  doneCount: number;
  workedSeconds: number;
};

export type WeekDayView = {
  date: LocalDate;
  isToday: boolean;
  items: AssignmentView[];
  plannedSeconds: number;
};

export type WeekView = DateRange & {
  isoWeek: number;
  isoWeekYear: number;
  /** Monday to Sunday. */
  days: WeekDayView[];
  plannedSeconds: number;
};

export type HoursEntryView = TimeEntry & {
  /** The id of the AssignmentView that shows this entry. */
  viewId: string;
  status: TimerStatus;
  /** Null while the entry is open. */
  workedSeconds: number | null;
  /** The time between start and stop that is not worked time; 0 while the entry is open. */
  pauseSeconds: number;
};

export type HoursDayView = {
  date: LocalDate;
  timeEntries: HoursEntryView[];
  correctionRequests: CorrectionRequest[];
  workedSeconds: number;
};

/** Totals leave out open, voided and rejected entries, and count overlapping time once. */
export type HoursView = {
  month: LocalMonth;
  /** The days with an entry or a request, newest first. */
  days: HoursDayView[];
  workedSeconds: number;
  hasUnsentRecords: boolean;
};

/** Everything that one pull delivers. */
export type PlanSnapshot = Records & { profile: Profile };
