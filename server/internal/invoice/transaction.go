package invoice

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
)

// runWrite runs action in a transaction that holds the company's row. Every change of an invoice
// goes through it, so one company's changes are serialised: that keeps numbers consecutive, and an
// entry on one invoice.
func (s *Service) runWrite(ctx context.Context, companyID uuid.UUID, action func(tx *gorm.DB, seller company.Company) error) error {
	err := company.RunLocked(s.DB.WithContext(ctx), companyID, action)
	if err == nil {
		s.Events.NotifyManagers(companyID, api.LiveEventTypeInvoicesChanged)
	}
	return err
}

type invoiceAction func(tx *gorm.DB, seller company.Company, invoice *Invoice) error

// writeInvoice is runWrite for one stored invoice.
func (s *Service) writeInvoice(ctx context.Context, companyID, id uuid.UUID, action invoiceAction) error {
	return s.runWrite(ctx, companyID, func(tx *gorm.DB, seller company.Company) error {
		invoice, err := findInvoice(tx, companyID, id)
		if err != nil {
			return err
		}
		return action(tx, seller, &invoice)
	})
}

// updateInvoice is writeInvoice, and returns the invoice as it is afterwards.
func (s *Service) updateInvoice(ctx context.Context, companyID, id uuid.UUID, action invoiceAction) (api.Invoice, error) {
	if err := s.writeInvoice(ctx, companyID, id, action); err != nil {
		return api.Invoice{}, err
	}
	return s.GetInvoice(ctx, companyID, id)
}
