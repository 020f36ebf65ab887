package apitest

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
)

// Op is a sync op in a request.
type Op struct {
	ID        uuid.UUID     `json:"id"`
	Table     api.SyncTable `json:"table"`
	RecordID  uuid.UUID     `json:"recordId"`
	Payload   Object        `json:"payload"`
	CreatedAt time.Time     `json:"createdAt"`
}

// NewOp returns an op with a new id.
func NewOp(table api.SyncTable, recordID uuid.UUID, payload Object) Op {
	return Op{ID: uuid.New(), Table: table, RecordID: recordID, Payload: payload, CreatedAt: InitialTime}
}

// With returns a new op for the same record, with fields of the payload replaced.
func (o Op) With(overrides Object) Op {
	return NewOp(o.Table, o.RecordID, MergeObjects(o.Payload, overrides))
}

// InitialTime is where the clock of a new server stands: 2027-01-12 08:00 in Berlin.
var InitialTime = ParseWallTime("08:00")

// ParseWallTime returns HH:mm in Berlin on the server's initial date.
func ParseWallTime(wallTime string) time.Time {
	return ParseInstant("2027-01-12T" + wallTime + ":00+01:00")
}

// NewStartOp starts a new entry, whose id is the op's RecordID.
func NewStartOp(assignmentID uuid.UUID, startedAt time.Time) Op {
	return NewOp(api.SyncTableTimeEntries, uuid.New(), Object{"assignmentId": assignmentID, "startedAt": startedAt})
}

// NewPauseOp opens a new pause.
func NewPauseOp(entryID uuid.UUID, startedAt time.Time) Op {
	return NewOp(api.SyncTablePauses, uuid.New(), Object{"timeEntryId": entryID, "startedAt": startedAt})
}

// NewFixOp records a new, accurate fix at SiteLat and SiteLng.
func NewFixOp(entryID uuid.UUID, event api.TimerEvent, capturedAt time.Time) Op {
	return NewOp(api.SyncTableGpsFixes, uuid.New(),
		Object{"timeEntryId": entryID, "event": event, "capturedAt": capturedAt, "lat": SiteLat, "lng": SiteLng, "accuracyM": 12})
}

// NewShiftOps returns the ops that a phone queues for a shift: one for each timer event, and one for
// its fix. pauseBounds holds the start and the end of each pause. The first op starts the entry.
func NewShiftOps(assignmentID uuid.UUID, startedAt, stoppedAt time.Time, pauseBounds ...time.Time) []Op {
	start := NewStartOp(assignmentID, startedAt)
	entryID := start.RecordID
	ops := []Op{start, NewFixOp(entryID, api.TimerEventStart, startedAt)}
	for index := 0; index < len(pauseBounds); index += 2 {
		pausedAt, resumedAt := pauseBounds[index], pauseBounds[index+1]
		pause := NewPauseOp(entryID, pausedAt)
		ops = append(ops, pause, NewFixOp(entryID, api.TimerEventPause, pausedAt),
			pause.With(Object{"endedAt": resumedAt}), NewFixOp(entryID, api.TimerEventResume, resumedAt))
	}
	return append(ops, start.With(Object{"stoppedAt": stoppedAt}), NewFixOp(entryID, api.TimerEventStop, stoppedAt))
}

// Push sends ops from a phone whose clock is right.
func (p *Phone) Push(ops ...Op) api.SyncResponse {
	p.Server.T.Helper()
	return Decode[api.SyncResponse](p.Post("/sync", Object{"deviceTime": p.Server.Clock.Now(), "ops": append([]Op{}, ops...)}))
}

// PushAccepted is Push, and fails the test unless every op is accepted.
func (p *Phone) PushAccepted(ops ...Op) {
	p.Server.T.Helper()
	results := p.Push(ops...).Results
	require.Len(p.Server.T, results, len(ops))
	for index, result := range results {
		require.Equal(p.Server.T, api.SyncResult{ID: ops[index].ID.String(), Status: api.SyncStatusAccepted}, result)
	}
}

// RecordShift pushes NewShiftOps and returns the entry's id. A shift that ends after the server's
// clock is flagged clock_skew.
func (p *Phone) RecordShift(assignmentID uuid.UUID, startedAt, stoppedAt time.Time, pauseBounds ...time.Time) uuid.UUID {
	p.Server.T.Helper()
	ops := NewShiftOps(assignmentID, startedAt, stoppedAt, pauseBounds...)
	p.PushAccepted(ops...)
	return ops[0].RecordID
}

// GetTimeEntry returns an entry with its fixes and history.
func (m *Manager) GetTimeEntry(id uuid.UUID) api.TimeEntry {
	m.Server.T.Helper()
	return Decode[api.TimeEntry](m.Get("/time-entries/" + id.String()))
}

// CreateTimeEntry adds a done entry by hand, without an assignment. pauseBounds is as in NewShiftOps.
func (m *Manager) CreateTimeEntry(employeeID, siteID uuid.UUID, startedAt, stoppedAt time.Time, pauseBounds ...time.Time) api.TimeEntry {
	m.Server.T.Helper()
	body := NewCorrection(startedAt, stoppedAt, pauseBounds...)
	body["employeeId"], body["siteId"] = employeeID, siteID
	return Decode[api.TimeEntry](m.Post("/time-entries", body))
}

// CorrectTimeEntry sets the times of an entry. pauseBounds is as in NewShiftOps.
func (m *Manager) CorrectTimeEntry(id uuid.UUID, startedAt, stoppedAt time.Time, pauseBounds ...time.Time) api.TimeEntry {
	m.Server.T.Helper()
	return Decode[api.TimeEntry](m.Post("/time-entries/"+id.String()+"/corrections", NewCorrection(startedAt, stoppedAt, pauseBounds...)))
}

// VoidTimeEntry voids an entry.
func (m *Manager) VoidTimeEntry(id uuid.UUID) api.TimeEntry {
	m.Server.T.Helper()
	return Decode[api.TimeEntry](m.Post("/time-entries/"+id.String()+"/void", Object{"reason": "Started by mistake"}))
}

// ReviewTimeEntry marks an entry as reviewed.
func (m *Manager) ReviewTimeEntry(id uuid.UUID) api.TimeEntry {
	m.Server.T.Helper()
	return Decode[api.TimeEntry](m.Post("/time-entries/"+id.String()+"/review", Object{}))
}

// NewCorrection returns the body of a correction. pauseBounds is as in NewShiftOps.
func NewCorrection(startedAt, stoppedAt time.Time, pauseBounds ...time.Time) Object {
	pauses := []api.PauseInput{}
	for index := 0; index < len(pauseBounds); index += 2 {
		pauses = append(pauses, api.PauseInput{StartedAt: pauseBounds[index], EndedAt: pauseBounds[index+1]})
	}
	return Object{"startedAt": startedAt, "stoppedAt": stoppedAt, "pauses": pauses, "reason": "Confirmed by the client"}
}
