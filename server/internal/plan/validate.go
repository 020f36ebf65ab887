package plan

import (
	"github.com/google/uuid"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
)

func validateTimes(plannedStart, plannedEnd calendar.WallTime) error {
	if plannedStart == plannedEnd {
		return apperror.Invalid("plannedEnd", "equals_start", "plannedEnd must differ from plannedStart")
	}
	return nil
}

// requireActiveEmployees refuses unknown, deleted and inactive employees. field names the request's field.
func (s scope) requireActiveEmployees(field string, employeeIDs ...uuid.UUID) error {
	var activeFlags []bool
	err := s.filterByCompany().Table("employees").
		Where("id = ANY(?) AND deleted_at IS NULL", database.UUIDArray(employeeIDs)).Pluck("active", &activeFlags).Error
	if err != nil {
		return err
	}
	if len(activeFlags) < len(employeeIDs) {
		return apperror.NotFound("employee")
	}
	for _, isActive := range activeFlags {
		if !isActive {
			return apperror.Invalid(field, "inactive", field+" refers to an inactive employee")
		}
	}
	return nil
}

// requireSite refuses an unknown or deleted site.
func (s scope) requireSite(siteID uuid.UUID) error {
	var found struct{ ID uuid.UUID }
	err := s.filterByCompany().Table("sites").Take(&found, "id = ? AND deleted_at IS NULL", siteID).Error
	return database.MapNotFound(err, "site")
}
