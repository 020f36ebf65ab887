package plan

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/entryreview"
)

// recordedEntry holds what the plan needs of a row of time_entries, whose package imports this one.
type recordedEntry struct {
	api.ScheduleEntry
	AssignmentID uuid.UUID
}

// listEntries returns the company's entries that match condition, voided ones aside. Open entries
// come last, and later ones after earlier ones.
func (s scope) listEntries(condition string, arguments ...any) ([]recordedEntry, error) {
	var entries []recordedEntry
	err := s.filterByCompany().Table("time_entries").
		Select("id, assignment_id, employee_id, site_id, status, started_at, stopped_at, worked_seconds, ? AS needs_review",
			entryreview.BuildCondition(s.now)).
		Where("voided_at IS NULL").Where(gorm.Expr(condition, arguments...)).
		Order("stopped_at IS NULL, started_at, id").Find(&entries).Error
	return entries, err
}

// findCurrentEntry returns the employee's last entry among entries, or nil. An entry by the
// assignment's previous employee says nothing about the present one.
func findCurrentEntry(entries []recordedEntry, employeeID uuid.UUID) *api.ScheduleEntry {
	var current *api.ScheduleEntry
	for _, entry := range entries {
		if entry.EmployeeID == employeeID {
			current = &entry.ScheduleEntry
		}
	}
	return current
}

func getEntryAssignmentID(entry recordedEntry) uuid.UUID { return entry.AssignmentID }
