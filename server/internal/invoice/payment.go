package invoice

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
)

// MarkPaid records that the invoice was paid on paidOn.
func (s *Service) MarkPaid(ctx context.Context, companyID, id uuid.UUID, paidOn calendar.Date) (api.Invoice, error) {
	return s.updateInvoice(ctx, companyID, id, func(tx *gorm.DB, seller company.Company, invoice *Invoice) error {
		if today := seller.GetLocalDate(s.Now()); paidOn > today {
			return apperror.Invalid("paidOn", "in_future", fmt.Sprintf("paidOn %s is after today, %s", paidOn, today))
		}
		return setPayment(tx, invoice, api.InvoiceStatusPaid, &paidOn)
	})
}

// MarkUnpaid undoes MarkPaid.
func (s *Service) MarkUnpaid(ctx context.Context, companyID, id uuid.UUID) (api.Invoice, error) {
	return s.updateInvoice(ctx, companyID, id, func(tx *gorm.DB, _ company.Company, invoice *Invoice) error {
		return setPayment(tx, invoice, api.InvoiceStatusIssued, nil)
	})
}

func setPayment(tx *gorm.DB, invoice *Invoice, status api.InvoiceStatus, paidOn *calendar.Date) error {
	if err := invoice.checkReceivable(); err != nil {
		return err
	}
	return tx.Model(invoice).Updates(map[string]any{"status": status, "paid_on": paidOn}).Error
}
