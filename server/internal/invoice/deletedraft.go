package invoice

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/company"
)

// DeleteDraft removes the draft and releases its entries.
func (s *Service) DeleteDraft(ctx context.Context, companyID, id uuid.UUID) error {
	return s.writeInvoice(ctx, companyID, id, func(tx *gorm.DB, _ company.Company, draft *Invoice) error {
		if err := draft.checkDraft(); err != nil {
			return err
		}
		if err := releaseEntries(tx, id); err != nil {
			return err
		}
		return tx.Delete(draft).Error
	})
}
