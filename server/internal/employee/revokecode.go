package employee

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
)

// RevokeCode ends the employee's code, if they have one, and with it their phones' tokens.
func (s *Service) RevokeCode(ctx context.Context, companyID, id uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := Get(database.LockRows(tx), companyID, id); err != nil {
			return err
		}
		return revokeCodes(tx, s.Now(), id)
	})
	if err == nil {
		s.notifyRevoked(companyID, id)
	}
	return err
}

// revokeCodes expects the rows of the employees to be locked.
func revokeCodes(tx *gorm.DB, now time.Time, employeeIDs ...uuid.UUID) error {
	return tx.Model(&signInCode{}).Where("employee_id = ANY(?) AND revoked_at IS NULL", database.UUIDArray(employeeIDs)).
		Update("revoked_at", now).Error
}

func (s *Service) notifyRevoked(companyID uuid.UUID, employeeIDs ...uuid.UUID) {
	for _, employeeID := range employeeIDs {
		s.Events.NotifyAccessChanged(employeeID)
	}
	s.Events.NotifyManagers(companyID, api.LiveEventTypeEmployeesChanged)
}
