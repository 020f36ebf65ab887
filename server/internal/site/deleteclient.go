package site

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
)

// DeleteClient soft-deletes a client that has no sites.
func (s *Service) DeleteClient(ctx context.Context, companyID, id uuid.UUID) error {
	return s.runWrite(ctx, companyID, func(tx *gorm.DB, _ company.Company) error {
		deleted, err := FindClient(tx.Where("deleted_at IS NULL"), companyID, id)
		if err != nil {
			return err
		}
		var siteCount int64
		if err := tx.Model(&Site{}).Where("client_id = ? AND deleted_at IS NULL", id).Count(&siteCount).Error; err != nil {
			return err
		}
		if siteCount > 0 {
			return apperror.Conflict("client_has_sites", "the client still has sites").WithDetail("siteCount", siteCount)
		}
		return tx.Model(&deleted).Update("deleted_at", s.Now()).Error
	})
}
