package plan

import (
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/calendar"
)

// Assignment is a row of assignments. Queries must exclude deleted rows themselves. The JSON names
// are the column names, for saveAssignments, which also maintains the columns that are left out.
type Assignment struct {
	ID                    uuid.UUID         `json:"id"`
	CompanyID             uuid.UUID         `json:"company_id"`
	EmployeeID            uuid.UUID         `json:"employee_id"`
	SiteID                uuid.UUID         `json:"site_id"`
	Date                  calendar.Date     `json:"date"`
	PlannedStart          calendar.WallTime `json:"planned_start"`
	PlannedEnd            calendar.WallTime `json:"planned_end"`
	Notes                 string            `json:"notes"`
	SeriesID              *uuid.UUID        `json:"series_id"`
	SeriesDate            *calendar.Date    `json:"series_date"`
	SeriesEmployeeID      *uuid.UUID        `json:"series_employee_id"`
	Detached              bool              `json:"detached"`
	SubstitutedEmployeeID *uuid.UUID        `json:"substituted_employee_id"`
	CopiedFromID          *uuid.UUID        `json:"copied_from_id"`
	DeletedAt             *time.Time        `json:"deleted_at"`
	Version               int               `json:"-"`
	UpdatedAt             time.Time         `json:"-"`
}

// GetInterval returns the planned start and end as instants.
func (a Assignment) GetInterval(zone *time.Location) (startsAt, endsAt time.Time) {
	return calendar.ToInterval(a.Date, a.PlannedStart, a.PlannedEnd, zone)
}
