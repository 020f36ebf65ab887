package employee

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/upcoming"
)

// PreviewDeletion counts the assignments that would need cover without the employee.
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

// DeleteEmployee soft-deletes the employee and revokes their code. Their assignments stay in the
// plan as needing cover, because the sites must still be cleaned.
func (s *Service) DeleteEmployee(ctx context.Context, companyID, id uuid.UUID) error {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		deleted, err := Get(database.LockRows(tx), companyID, id)
		if err != nil {
			return err
		}
		if err := revokeCodes(tx, s.Now(), id); err != nil {
			return err
		}
		return tx.Model(&deleted).Updates(map[string]any{"active": false, "deleted_at": s.Now()}).Error
	})
	if err == nil {
		s.notifyRevoked(companyID, id)
	}
	return err
}
