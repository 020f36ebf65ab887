package site

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/upcoming"
)

// PreviewDeletion counts the assignments that DeleteSite would delete.
func (s *Service) PreviewDeletion(ctx context.Context, companyID, id uuid.UUID) (api.DeletionPreview, error) {
	db := s.DB.WithContext(ctx)
	if _, err := Get(db, companyID, id); err != nil {
		return api.DeletionPreview{}, err
	}
	owner, err := company.Get(db, companyID)
	if err != nil {
		return api.DeletionPreview{}, err
	}
	return upcoming.SelectBySite(db, owner, id, s.Now()).PreviewDeletion()
}

// DeleteSite soft-deletes the site and its upcoming assignments.
func (s *Service) DeleteSite(ctx context.Context, companyID, id uuid.UUID) error {
	now := s.Now()
	var notifiedEmployeeIDs []uuid.UUID
	err := s.runWrite(ctx, companyID, func(tx *gorm.DB, owner company.Company) error {
		deleted, err := Get(tx, companyID, id)
		if err != nil {
			return err
		}
		if notifiedEmployeeIDs, err = deleted.incrementPlanVersions(tx); err != nil {
			return err
		}
		if err := upcoming.SelectBySite(tx, owner, id, now).Delete(); err != nil {
			return err
		}
		return tx.Model(&deleted).Update("deleted_at", now).Error
	})
	if err != nil {
		return err
	}
	s.Events.NotifyPhones(notifiedEmployeeIDs...)
	s.Events.NotifyManagers(companyID, api.LiveEventTypePlanChanged)
	return nil
}
