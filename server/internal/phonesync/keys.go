package phonesync

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/phonetoken"
	"klarzeit/server/internal/timeentry"
)

// snapshotKeys name what a snapshot reads: the phone, and the ids in the valid ops of its batch.
type snapshotKeys struct {
	CodeID        uuid.UUID   `json:"code_id"`
	EmployeeID    uuid.UUID   `json:"employee_id"`
	SpanStart     time.Time   `json:"span_start"`
	SpanEnd       time.Time   `json:"span_end"`
	AssignmentIDs []uuid.UUID `json:"assignment_ids"`
	EntryIDs      []uuid.UUID `json:"entry_ids"`
	PauseIDs      []uuid.UUID `json:"pause_ids"`
	FixIDs        []uuid.UUID `json:"fix_ids"`
	RequestIDs    []uuid.UUID `json:"request_ids"`
}

func collectKeys(phone phonetoken.Identity, ops []op) snapshotKeys {
	span := findEntrySpan(ops)
	keys := snapshotKeys{CodeID: phone.CodeID, EmployeeID: phone.EmployeeID, SpanStart: span.Start, SpanEnd: span.End}
	add := func(ids *[]uuid.UUID, id *uuid.UUID) {
		if id != nil && !slices.Contains(*ids, *id) {
			*ids = append(*ids, *id)
		}
	}
	for _, op := range ops {
		switch {
		case op.entry != nil:
			add(&keys.EntryIDs, &op.recordID)
			add(&keys.AssignmentIDs, &op.entry.AssignmentID)
		case op.pause != nil:
			add(&keys.PauseIDs, &op.recordID)
			add(&keys.EntryIDs, &op.pause.TimeEntryID)
		case op.fix != nil:
			add(&keys.FixIDs, &op.recordID)
			add(&keys.EntryIDs, &op.fix.TimeEntryID)
		case op.request != nil:
			add(&keys.RequestIDs, &op.recordID)
			add(&keys.EntryIDs, op.request.TimeEntryID)
			add(&keys.AssignmentIDs, op.request.AssignmentID)
		}
	}
	return keys
}

// startsAllItsEntries reports whether the batch holds the Start of every entry that it names, and
// no correction request.
func startsAllItsEntries(ops []op, keys snapshotKeys) bool {
	startedIDs := map[uuid.UUID]bool{}
	for _, op := range ops {
		if op.entry != nil && op.entry.StoppedAt == nil {
			startedIDs[op.recordID] = true
		}
	}
	return len(startedIDs) == len(keys.EntryIDs) && len(keys.RequestIDs) == 0
}

// findEntrySpan returns an interval that holds every entry that the batch can create. A stored
// entry can only get shorter, which gives it no new overlap.
func findEntrySpan(ops []op) timeentry.Interval {
	span := timeentry.Interval{Start: timeentry.EndOfTime, End: time.Unix(0, 0).UTC()}
	isStopped := map[uuid.UUID]bool{}
	for _, op := range ops {
		if op.entry == nil {
			continue
		}
		stoppedAt := op.entry.StoppedAt
		isStopped[op.recordID] = isStopped[op.recordID] || stoppedAt != nil
		if op.entry.StartedAt.Before(span.Start) {
			span.Start = op.entry.StartedAt
		}
		if stoppedAt != nil && stoppedAt.After(span.End) {
			span.End = *stoppedAt
		}
	}
	for _, isEntryStopped := range isStopped {
		if !isEntryStopped {
			span.End = timeentry.EndOfTime
		}
	}
	return span
}
