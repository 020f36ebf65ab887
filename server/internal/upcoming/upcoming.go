// Package upcoming selects the assignments that the deletion of an employee or site affects: those
// without a time entry whose planned start lies ahead. It uses SQL because the package plan imports
// employee and site.
package upcoming

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
)

// Assignments is a selection of upcoming assignments.
type Assignments struct {
	query *gorm.DB
	now   time.Time
}

// SelectByEmployee selects the upcoming assignments of an employee.
func SelectByEmployee(db *gorm.DB, owner company.Company, employeeID uuid.UUID, now time.Time) Assignments {
	return selectWhere(db.Where("employee_id = ?", employeeID), owner, now)
}

// SelectBySite selects the upcoming assignments at a site.
func SelectBySite(db *gorm.DB, owner company.Company, siteID uuid.UUID, now time.Time) Assignments {
	return selectWhere(db.Where("site_id = ?", siteID), owner, now)
}

func selectWhere(db *gorm.DB, owner company.Company, now time.Time) Assignments {
	query := db.Table("assignments").
		Where("company_id = ? AND deleted_at IS NULL", owner.ID).
		Where("(date, planned_start) > (?, ?)", owner.GetLocalDate(now), now.In(owner.Zone).Format(time.TimeOnly)).
		Where("NOT EXISTS (SELECT FROM time_entries WHERE assignment_id = assignments.id)")
	return Assignments{query: query, now: now}
}

// PreviewDeletion counts the assignments.
func (a Assignments) PreviewDeletion() (api.DeletionPreview, error) {
	var assignmentCount int64
	err := a.query.Count(&assignmentCount).Error
	return api.DeletionPreview{UpcomingAssignmentCount: int(assignmentCount)}, err
}

// Delete soft-deletes the assignments. The caller has incremented their employees' plan versions.
// An occurrence that was not edited singly leaves its series, which can then create its date again
// at another site.
func (a Assignments) Delete() error {
	return a.query.Updates(map[string]any{
		"deleted_at":         a.now,
		"updated_at":         a.now,
		"version":            gorm.Expr("version + 1"),
		"series_id":          gorm.Expr("CASE WHEN detached THEN series_id END"),
		"series_date":        gorm.Expr("CASE WHEN detached THEN series_date END"),
		"series_employee_id": gorm.Expr("CASE WHEN detached THEN series_employee_id END"),
	}).Error
}
