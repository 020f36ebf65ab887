package invoice

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
)

// CancelInvoice issues and returns the cancellation invoice, and releases the entries.
func (s *Service) CancelInvoice(ctx context.Context, companyID, id uuid.UUID) (api.Invoice, error) {
	cancellationID := database.NewID()
	err := s.writeInvoice(ctx, companyID, id, func(tx *gorm.DB, seller company.Company, original *Invoice) error {
		if err := original.checkReceivable(); err != nil {
			return err
		}
		cancellation := &Invoice{
			ID: cancellationID, CompanyID: companyID, ClientID: original.ClientID, ClientName: original.ClientName,
			Kind: api.InvoiceKindCancellation, Version: 1, CancelsInvoiceID: &original.ID,
			Content: negateContent(original.Content), Parties: original.Parties,
		}
		if err := s.assignNumber(tx, seller, cancellation); err != nil {
			return err
		}
		if err := mapNumberCollision(tx.Create(cancellation).Error, cancellation); err != nil {
			return err
		}
		if err := tx.Model(original).Update("status", api.InvoiceStatusCancelled).Error; err != nil {
			return err
		}
		if err := releaseEntries(tx, original.ID); err != nil {
			return err
		}
		return s.storeFiles(tx, seller, cancellation)
	})
	if err != nil {
		return api.Invoice{}, err
	}
	return s.GetInvoice(ctx, companyID, cancellationID)
}
