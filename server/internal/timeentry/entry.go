package timeentry

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/database"
)

// The json tags of this package's models are their column names: a whole set of rows travels to
// and from PostgreSQL as one JSON value.

// TimeEntry is a row of time_entries.
type TimeEntry struct {
	ID               uuid.UUID           `json:"id"`
	CompanyID        uuid.UUID           `json:"company_id"`
	EmployeeID       uuid.UUID           `json:"employee_id"`
	AssignmentID     *uuid.UUID          `json:"assignment_id,omitempty"`
	SiteID           uuid.UUID           `json:"site_id"`
	ClientID         uuid.UUID           `json:"client_id"`
	Date             calendar.Date       `json:"date"`
	Status           api.TimeEntryStatus `json:"status"`
	StartedAt        time.Time           `json:"started_at"`
	StoppedAt        *time.Time          `json:"stopped_at,omitempty"`
	WorkedSeconds    int                 `json:"worked_seconds"`
	Note             *string             `json:"note,omitempty"`
	Corrected        bool                `json:"corrected"`
	CorrectionReason *string             `json:"correction_reason,omitempty"`
	VoidedAt         *time.Time          `json:"voided_at,omitempty"`
	Flags            Flags               `json:"flags" gorm:"type:text[]"`
	ReviewedAt       *time.Time          `json:"reviewed_at,omitempty"`
	InvoiceID        *uuid.UUID          `json:"invoice_id,omitempty"`
	InvoicedAt       *time.Time          `json:"invoiced_at,omitempty"`
	// Version is zero until the entry is stored.
	Version   int       `json:"version"`
	UpdatedAt time.Time `json:"updated_at"`

	// Pauses is set by LoadPauses.
	Pauses []Pause `json:"-" gorm:"-"`
}

// Pause is a row of pauses.
type Pause struct {
	ID          uuid.UUID  `json:"id"`
	TimeEntryID uuid.UUID  `json:"time_entry_id"`
	StartedAt   time.Time  `json:"started_at"`
	EndedAt     *time.Time `json:"ended_at,omitempty"`
}

// LoadPauses sets the pauses of every entry, in order of their start, with one statement. The
// entries must be distinct.
func LoadPauses(db *gorm.DB, entries []TimeEntry) error {
	var pauses []Pause
	statement := "SELECT found.* FROM " + database.BuildLookup("pauses", "time_entry_id", "?::uuid[]") + " ORDER BY started_at, id"
	if err := db.Raw(statement, ListIDs(entries)).Scan(&pauses).Error; err != nil {
		return err
	}
	pausesByEntryID := collection.GroupBy(pauses, func(pause Pause) uuid.UUID { return pause.TimeEntryID })
	for index := range entries {
		entries[index].Pauses = pausesByEntryID[entries[index].ID]
	}
	return nil
}

// ListIDs returns the ids of entries as one SQL parameter.
func ListIDs(entries []TimeEntry) database.UUIDArray {
	ids := make(database.UUIDArray, len(entries))
	for index := range entries {
		ids[index] = entries[index].ID
	}
	return ids
}

// SetStart sets the start and the date that the entry belongs to.
func (e *TimeEntry) SetStart(startedAt time.Time, zone *time.Location) {
	e.StartedAt, e.Date = startedAt, calendar.GetLocalDate(startedAt, zone)
}

// Recalculate derives status, worked time and max_duration_exceeded from the times and pauses.
func (e *TimeEntry) Recalculate(now time.Time) {
	e.UpdatedAt, e.WorkedSeconds = now, 0
	switch {
	case e.StoppedAt != nil:
		e.Status = api.TimeEntryStatusDone
	case slices.ContainsFunc(e.Pauses, func(pause Pause) bool { return pause.EndedAt == nil }):
		e.Status = api.TimeEntryStatusPaused
	default:
		e.Status = api.TimeEntryStatusRunning
	}
	if e.StoppedAt != nil && e.VoidedAt == nil {
		e.WorkedSeconds = CalculateWorkedSeconds(e.StartedAt, *e.StoppedAt, e.Pauses)
	}
	e.setFlag(api.TimeEntryFlagMaxDurationExceeded, e.VoidedAt == nil && e.exceedsMaxDuration(now))
}

// getEnd returns the stop, or openEnd while the entry is open.
func (e *TimeEntry) getEnd(openEnd time.Time) time.Time {
	if e.StoppedAt == nil {
		return openEnd
	}
	return *e.StoppedAt
}

// GetTimes returns the part of the entry that a correction sets, as it is stored.
func (e *TimeEntry) GetTimes() api.TimeEntryTimes {
	pauses := make([]api.Pause, len(e.Pauses))
	for index, pause := range e.Pauses {
		pauses[index] = api.Pause{ID: pause.ID, StartedAt: pause.StartedAt, EndedAt: pause.EndedAt}
	}
	slices.SortStableFunc(pauses, func(a, b api.Pause) int { return a.StartedAt.Compare(b.StartedAt) })
	return api.TimeEntryTimes{StartedAt: e.StartedAt, StoppedAt: e.StoppedAt, WorkedSeconds: e.WorkedSeconds, Pauses: pauses}
}

// ListPauses returns the pauses as clients see them: one that is still open on a done entry ends
// at the stop.
func (e *TimeEntry) ListPauses() []api.Pause {
	pauses := e.GetTimes().Pauses
	for index, pause := range pauses {
		if pause.EndedAt == nil && e.StoppedAt != nil {
			pauses[index].EndedAt = new(getLater(pause.StartedAt, *e.StoppedAt))
		}
	}
	return pauses
}

// NormalizeInstant returns instant as entries store it: whole seconds in UTC.
func NormalizeInstant(instant time.Time) time.Time {
	return instant.UTC().Truncate(time.Second)
}
