package invoice

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/invoice/document"
)

// maxPeriodDays is two years.
const maxPeriodDays = 731

// Invoice is a row of invoices.
type Invoice struct {
	ID         uuid.UUID
	CompanyID  uuid.UUID
	ClientID   uuid.UUID
	Kind       api.InvoiceKind
	Status     api.InvoiceStatus
	Version    int
	ClientName string
	document.Content
	SequenceNumber   *int
	Number           *string
	IssueDate        *calendar.Date
	DueDate          *calendar.Date
	Parties          *document.Parties `gorm:"serializer:json"`
	CancelsInvoiceID *uuid.UUID
	PaidOn           *calendar.Date
	MailID           *uuid.UUID
	CreatedAt        time.Time
}

func findInvoice(db *gorm.DB, companyID, id uuid.UUID) (Invoice, error) {
	var found Invoice
	err := db.Take(&found, "company_id = ? AND id = ?", companyID, id).Error
	return found, database.MapNotFound(err, "invoice")
}

func (i *Invoice) checkDraft() error {
	if i.Status != api.InvoiceStatusDraft {
		return apperror.Conflict("invoice_not_draft", "the invoice has been issued")
	}
	return nil
}

func (i *Invoice) checkIssued() error {
	if i.Status == api.InvoiceStatusDraft {
		return apperror.Conflict("invoice_not_issued", "the invoice is a draft")
	}
	return nil
}

// checkInForce accepts an issued invoice that is not cancelled, and a cancellation invoice.
func (i *Invoice) checkInForce() error {
	if i.Status == api.InvoiceStatusCancelled {
		return apperror.Conflict("invoice_cancelled", "the invoice has been cancelled")
	}
	return i.checkIssued()
}

// checkReceivable accepts an open or paid invoice.
func (i *Invoice) checkReceivable() error {
	if i.Kind == api.InvoiceKindCancellation {
		return apperror.Conflict("invoice_is_cancellation", "the invoice is a cancellation invoice")
	}
	return i.checkInForce()
}

func newNothingToBillError() error {
	return apperror.Conflict("nothing_to_bill", "the client has no unbilled Done entry in the period")
}
