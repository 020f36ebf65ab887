// Package planversion maintains employees.plan_version, from which GET /plan derives its ETag.
// Every transaction that changes what a phone pulls increments it, before it touches assignments
// or time entries: the employee rows are the first locks that such a transaction takes.
package planversion

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/database"
)

// Increment raises the version of the given employees of the company, and returns the ids found.
// After the commit, pass them to live.Broker.NotifyPhones.
func Increment(tx *gorm.DB, companyID uuid.UUID, employeeIDs ...uuid.UUID) ([]uuid.UUID, error) {
	return incrementWhere(tx, gorm.Expr("company_id = ? AND id = ANY(?)", companyID, database.UUIDArray(employeeIDs)))
}

// IncrementAll raises the version of every employee of the company, and returns their ids.
func IncrementAll(tx *gorm.DB, companyID uuid.UUID) ([]uuid.UUID, error) {
	return incrementWhere(tx, gorm.Expr("company_id = ?", companyID))
}

// incrementWhere locks in id order, so that concurrent calls can't deadlock.
func incrementWhere(tx *gorm.DB, condition any) ([]uuid.UUID, error) {
	var employeeIDs []uuid.UUID
	err := tx.Raw(`
		UPDATE employees SET plan_version = plan_version + 1
		WHERE id IN (SELECT id FROM employees WHERE ? ORDER BY id FOR NO KEY UPDATE)
		RETURNING id`, condition).Scan(&employeeIDs).Error
	return employeeIDs, err
}
