package plan

import (
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
)

// phoneRangeDays is how far a phone's pull reaches past the Monday of its week: to the end of the
// fourth week ahead.
const phoneRangeDays = 34

// plannedEmployee holds what the plan needs of a row of employees.
type plannedEmployee struct {
	ID                   uuid.UUID
	Name                 string
	Phone                string
	Active               bool
	DeliveredPlanVersion int64
	LastContactAt        *time.Time
}

// listEmployees returns the active employees and those with the given ids, ordered by name.
func (s scope) listEmployees(includedIDs []uuid.UUID) ([]plannedEmployee, error) {
	var employees []plannedEmployee
	err := s.filterByCompany().Table("employees").
		Select("id, name, phone, active AND deleted_at IS NULL AS active, delivered_plan_version, last_contact_at").
		Where("(active AND deleted_at IS NULL) OR id = ANY(?)", database.UUIDArray(includedIDs)).
		Order("name, id").Find(&employees).Error
	return employees, err
}

// hasReceived reports whether the employee's phone has pulled this version of the assignment.
func (e plannedEmployee) hasReceived(assignment Assignment, zone *time.Location) bool {
	if e.LastContactAt == nil || e.DeliveredPlanVersion < assignment.PlanVersion {
		return false
	}
	return assignment.Date <= calendar.GetLocalDate(*e.LastContactAt, zone).WeekStart().AddDays(phoneRangeDays)
}

func (e plannedEmployee) toAPI() api.ScheduleEmployee {
	return api.ScheduleEmployee{ID: e.ID, Name: e.Name, Phone: e.Phone, Active: e.Active}
}
