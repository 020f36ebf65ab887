package plan

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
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
	PlanVersion           int64             `json:"-"`
	Version               int               `json:"-"`
	UpdatedAt             time.Time         `json:"-"`
}

// GetInterval returns the planned start and end as instants.
func (a Assignment) GetInterval(zone *time.Location) (startsAt, endsAt time.Time) {
	return calendar.ToInterval(a.Date, a.PlannedStart, a.PlannedEnd, zone)
}

func (a Assignment) isDeleted() bool {
	return a.DeletedAt != nil
}

// booking is what two assignments share when one duplicates the other.
type booking struct {
	employeeID, siteID       uuid.UUID
	date                     calendar.Date
	plannedStart, plannedEnd calendar.WallTime
}

func (a Assignment) getBooking() booking {
	return booking{a.EmployeeID, a.SiteID, a.Date, a.PlannedStart, a.PlannedEnd}
}

func getAssignmentID(assignment Assignment) uuid.UUID { return assignment.ID }

func getEmployeeID(assignment Assignment) uuid.UUID { return assignment.EmployeeID }

// findAssignment returns the company's assignment, unless it is deleted.
func (s scope) findAssignment(id uuid.UUID) (Assignment, error) {
	var found Assignment
	err := s.filterByCompany().Take(&found, "id = ? AND deleted_at IS NULL", id).Error
	return found, database.MapNotFound(err, "assignment")
}

// filterByDate starts a query on the company's assignments from from to to, deleted ones aside.
func (s scope) filterByDate(from, to calendar.Date) *gorm.DB {
	return s.filterByCompany().Where("date BETWEEN ? AND ? AND deleted_at IS NULL", from, to)
}
