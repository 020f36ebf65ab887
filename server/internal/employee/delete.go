package employee

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/upcoming"
)

// PreviewDeletion counts the assignments that DeleteEmployee would delete.
func (s *Service) PreviewDeletion(ctx context.Context, companyID, id uuid.UUID) (api.DeletionPreview, error) {
	db := s.DB.WithContext(ctx)
	owner, err := company.Get(db, companyID)
	if err != nil {
		return api.DeletionPreview{}, err
	}
	if _, err := Get(db, companyID, id); err != nil {
		return api.DeletionPreview{}, err
	}
	return upcoming.SelectByEmployee(db, owner, id, s.Now()).PreviewDeletion()
}

// DeleteEmployee soft-deletes the employee and their upcoming assignments, and revokes their code.
func (s *Service) DeleteEmployee(ctx context.Context, companyID, id uuid.UUID) error {
	now := s.Now()
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		owner, err := company.Lock(tx, companyID)
		if err != nil {
			return err
		}
		deleted, err := Get(lockRows(tx), companyID, id)
		if err != nil {
			return err
		}
		if err := revokeCodes(tx, now, id); err != nil {
			return err
		}
		if err := upcoming.SelectByEmployee(tx, owner, id, now).Delete(); err != nil {
			return err
		}
		return tx.Model(&deleted).Updates(map[string]any{"active": false, "deleted_at": now}).Error
	})
	if err != nil {
		return err
	}
	s.notifyRevoked(companyID, id)
	s.Events.NotifyManagers(companyID, api.LiveEventTypePlanChanged)
	return nil
}
