package timeentry

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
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

// LoadPauses sets the pauses of every entry, in order of their start, with one statement.
func LoadPauses(db *gorm.DB, entries []TimeEntry) error {
	var pauses []Pause
	if err := db.Order("started_at, id").Find(&pauses, "time_entry_id = ANY(?)", ListIDs(entries)).Error; err != nil {
		return err
	}
	pausesByEntryID := map[uuid.UUID][]Pause{}
	for _, pause := range pauses {
		pausesByEntryID[pause.TimeEntryID] = append(pausesByEntryID[pause.TimeEntryID], pause)
	}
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

// GetTimes returns the part of the entry that a correction sets. A pause that is still open on a
// done entry ends at the stop.
func (e *TimeEntry) GetTimes() api.TimeEntryTimes {
	times := e.getRecordedTimes()
	for index, pause := range times.Pauses {
		if pause.EndedAt == nil {
			times.Pauses[index].EndedAt = e.StoppedAt
		}
	}
	return times
}

func (e *TimeEntry) getRecordedTimes() api.TimeEntryTimes {
	pauses := make([]api.Pause, len(e.Pauses))
	for index, pause := range e.Pauses {
		pauses[index] = api.Pause{ID: pause.ID, StartedAt: pause.StartedAt, EndedAt: pause.EndedAt}
	}
	slices.SortStableFunc(pauses, func(a, b api.Pause) int { return a.StartedAt.Compare(b.StartedAt) })
	return api.TimeEntryTimes{StartedAt: e.StartedAt, StoppedAt: e.StoppedAt, WorkedSeconds: e.WorkedSeconds, Pauses: pauses}
}
