package phonesync

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/timeentry"
)

// outcome is the answer to one op. code is set for a rejection.
type outcome struct {
	status api.SyncStatus
	code   api.RejectionCode
}

var (
	accepted = outcome{status: api.SyncStatusAccepted}
	retry    = outcome{status: api.SyncStatusRetry}
)

func reject(code api.RejectionCode) outcome {
	return outcome{status: api.SyncStatusRejected, code: code}
}

// merger holds the stored records of a batch by id, as its ops have changed them so far.
type merger struct {
	batch
	stored *snapshot
	now    time.Time

	assignments      map[uuid.UUID]assignment
	sites            map[uuid.UUID]site
	entries          map[uuid.UUID]*timeentry.TimeEntry
	pauses           map[uuid.UUID]timeentry.Pause
	fixes            map[uuid.UUID]timeentry.GpsFix
	requests         map[uuid.UUID]timeentry.CorrectionRequest
	history          map[uuid.UUID]timeentry.HistoryEvent
	rejectedEntryIDs map[uuid.UUID]bool

	changes timeentry.ChangeSet
}

// mergeBatch decides every op and returns the writes. It does no I/O, and it changes stored.
func mergeBatch(received batch, stored *snapshot, now time.Time) ([]api.SyncResult, timeentry.ChangeSet) {
	m := newMerger(received, stored, now)
	results := make([]api.SyncResult, len(received.ops))
	// Entries go first, so that the order of the ops doesn't matter.
	for _, op := range received.ops {
		if op.entry != nil {
			m.createEntry(op.recordID, *op.entry)
		}
	}
	for _, isEntryPass := range []bool{true, false} {
		for index, op := range received.ops {
			if (op.envelope.Table == api.SyncTableTimeEntries) == isEntryPass {
				results[index] = m.answerOp(op)
			}
		}
	}
	m.collectPauses()
	m.deriveEntries()
	return results, m.changes
}

func newMerger(received batch, stored *snapshot, now time.Time) *merger {
	m := &merger{
		batch:            received,
		stored:           stored,
		now:              now,
		assignments:      collection.IndexBy(stored.Assignments, func(row assignment) uuid.UUID { return row.ID }),
		sites:            collection.IndexBy(stored.listSites(), func(row site) uuid.UUID { return row.ID }),
		entries:          collection.IndexBy(stored.Entries, func(row *timeentry.TimeEntry) uuid.UUID { return row.ID }),
		pauses:           collection.IndexBy(stored.Pauses, func(row timeentry.Pause) uuid.UUID { return row.ID }),
		fixes:            collection.IndexBy(stored.GpsFixes, func(row timeentry.GpsFix) uuid.UUID { return row.ID }),
		requests:         collection.IndexBy(stored.Requests, func(row timeentry.CorrectionRequest) uuid.UUID { return row.ID }),
		history:          collection.IndexBy(stored.History, func(row timeentry.HistoryEvent) uuid.UUID { return row.ID }),
		rejectedEntryIDs: map[uuid.UUID]bool{},
		changes: timeentry.ChangeSet{
			EmployeeID:  received.phone.EmployeeID,
			PlanVersion: stored.PlanVersion,
			Entries:     map[uuid.UUID]*timeentry.TimeEntry{},
		},
	}
	for _, entryID := range stored.RejectedEntryIDs {
		m.rejectedEntryIDs[entryID] = true
	}
	return m
}

func (m *merger) answerOp(op op) api.SyncResult {
	answer := reject(op.invalidCode)
	switch {
	case op.entry != nil:
		answer = m.mergeEntry(op.recordID, *op.entry)
	case op.pause != nil:
		answer = m.mergePause(op.recordID, *op.pause)
	case op.fix != nil:
		answer = m.mergeFix(op.recordID, *op.fix)
	case op.request != nil:
		answer = m.mergeRequest(op.recordID, *op.request)
	}
	result := api.SyncResult{ID: op.envelope.ID, Status: answer.status}
	if answer.status == api.SyncStatusRejected {
		m.keepRejectedOp(op, answer.code)
		result.Code = new(string(answer.code))
	}
	return result
}

// findParent returns the employee's entry entryID, or else the answer to an op that names it.
// Another company's entry answers as an unknown one does.
func (m *merger) findParent(entryID uuid.UUID) (*timeentry.TimeEntry, outcome) {
	entry := m.entries[entryID]
	switch {
	case entry != nil && entry.EmployeeID == m.phone.EmployeeID:
		return entry, accepted
	case entry != nil && entry.CompanyID == m.phone.CompanyID, m.rejectedEntryIDs[entryID]:
		return nil, reject(api.RejectionCodeEntryRejected)
	}
	return nil, retry
}

// deriveEntries recalculates the changed entries, and then the overlaps that they make or end.
func (m *merger) deriveEntries() {
	for _, entry := range m.changes.Entries {
		previousSeconds := entry.WorkedSeconds
		entry.Recalculate(m.now)
		if entry.InvoicedAt != nil && entry.WorkedSeconds != previousSeconds {
			entry.RenewFlag(api.TimeEntryFlagChangedAfterInvoice)
		}
		if !entry.Corrected && hasEventOutOfOrder(entry.GetTimes()) {
			entry.AddFlag(api.TimeEntryFlagClockSkew)
		}
	}
	ownEntries := slices.DeleteFunc(slices.Collect(maps.Values(m.entries)), func(entry *timeentry.TimeEntry) bool {
		return entry.EmployeeID != m.phone.EmployeeID
	})
	for _, entry := range timeentry.UpdateOverlapFlags(ownEntries, m.now) {
		m.changes.Entries[entry.ID] = entry
	}
}
