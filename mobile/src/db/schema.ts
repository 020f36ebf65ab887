import type { Schemas } from '@klarzeit/common';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type {
  AbsenceKind,
  Correction,
  CorrectionReason,
  CorrectionRequest,
  GpsFix,
  Pause,
  Profile,
} from '../domain/types';

// Instants are epoch milliseconds; dates are YYYY-MM-DD in the company's time zone.

/** At most one row, whose id is 1. */
export const accounts = sqliteTable('accounts', {
  id: integer().primaryKey(),
  profile: text({ mode: 'json' }).$type<Profile>().notNull(),
  /** The first date of the stored plan. */
  planFrom: text(),
  planEtag: text(),
  lastSyncAt: integer(),
});

export const sites = sqliteTable('sites', {
  id: text().primaryKey(),
  name: text().notNull(),
  address: text().notNull(),
  lat: real(),
  lng: real(),
  radiusM: integer().notNull(),
  notes: text().notNull(),
});

const createSiteIdColumn = () =>
  text()
    .notNull()
    .references(() => sites.id);

export const assignments = sqliteTable(
  'assignments',
  {
    id: text().primaryKey(),
    siteId: createSiteIdColumn(),
    date: text().notNull(),
    plannedStart: text().notNull(),
    plannedEnd: text().notNull(),
    startsAt: integer().notNull(),
    endsAt: integer().notNull(),
    notes: text().notNull(),
    absence: text().$type<AbsenceKind>(),
  },
  table => [index('assignments_date').on(table.date)],
);

/** An entry is always read and written whole, so its row holds its pauses and fixes. */
export const timeEntries = sqliteTable(
  'time_entries',
  {
    id: text().primaryKey(),
    // No foreign key: an entry outlives its assignment.
    assignmentId: text(),
    siteId: createSiteIdColumn(),
    date: text().notNull(),
    startedAt: integer().notNull(),
    stoppedAt: integer(),
    note: text(),
    pauses: text({ mode: 'json' }).$type<Pause[]>().notNull(),
    gpsFixes: text({ mode: 'json' }).$type<GpsFix[]>().notNull(),
    corrections: text({ mode: 'json' }).$type<Correction[]>().notNull(),
    isVoided: integer({ mode: 'boolean' }).notNull(),
    isRejected: integer({ mode: 'boolean' }).notNull(),
  },
  table => [
    index('time_entries_date').on(table.date),
    index('time_entries_assignment').on(table.assignmentId),
    index('time_entries_stopped_at').on(table.stoppedAt),
  ],
);

export const correctionRequests = sqliteTable(
  'correction_requests',
  {
    id: text().primaryKey(),
    assignmentId: text(),
    timeEntryId: text(),
    siteId: createSiteIdColumn(),
    date: text().notNull(),
    reason: text().$type<CorrectionReason>().notNull(),
    startedAt: integer().notNull(),
    stoppedAt: integer().notNull(),
    note: text(),
    status: text().$type<CorrectionRequest['status']>().notNull(),
    declineReason: text(),
    createdAt: integer().notNull(),
  },
  table => [
    index('correction_requests_date').on(table.date),
    index('correction_requests_assignment').on(table.assignmentId),
    index('correction_requests_time_entry').on(table.timeEntryId),
  ],
);

/** The sync queue. A fix's coordinates are stored only here, so dequeuing erases them. */
export const syncOps = sqliteTable(
  'sync_ops',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    table: text().$type<Schemas['SyncTable']>().notNull(),
    recordId: text().notNull(),
    /** The id of the entry or correction request that the op belongs to. */
    ownerId: text().notNull(),
    payload: text({ mode: 'json' }).$type<Schemas['SyncOp']['payload']>().notNull(),
    createdAt: integer().notNull(),
    attempts: integer().notNull().default(0),
    lastError: text(),
  },
  table => [index('sync_ops_owner').on(table.ownerId)],
);
