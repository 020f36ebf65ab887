package phonesync

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/database"
	"klarzeit/server/internal/timeentry"
)

// references are the ids that the valid ops of a batch name.
type references struct {
	assignmentIDs, entryIDs, pauseIDs, fixIDs, requestIDs database.UUIDArray
}

func collectReferences(ops []op) (found references) {
	add := func(ids *database.UUIDArray, id *uuid.UUID) {
		if id != nil && !slices.Contains(*ids, *id) {
			*ids = append(*ids, *id)
		}
	}
	for _, op := range ops {
		switch {
		case op.entry != nil:
			add(&found.entryIDs, &op.recordID)
			add(&found.assignmentIDs, &op.entry.AssignmentID)
		case op.pause != nil:
			add(&found.pauseIDs, &op.recordID)
			add(&found.entryIDs, &op.pause.TimeEntryID)
		case op.fix != nil:
			add(&found.fixIDs, &op.recordID)
			add(&found.entryIDs, &op.fix.TimeEntryID)
		case op.request != nil:
			add(&found.requestIDs, &op.recordID)
			add(&found.entryIDs, op.request.TimeEntryID)
			add(&found.assignmentIDs, op.request.AssignmentID)
		}
	}
	return found
}

// findEntrySpan returns an interval that holds every entry that the batch can create. A stored
// entry can only get shorter, which gives it no new overlap.
func findEntrySpan(ops []op) timeentry.Interval {
	span := timeentry.Interval{Start: timeentry.EndOfTime, End: time.Unix(0, 0)}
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
