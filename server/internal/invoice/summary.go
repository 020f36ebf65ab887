package invoice

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
)

// summary is an invoice without its entries and parties, and with the state of related rows.
type summary struct {
	Invoice
	SortKey           int
	Overdue           bool
	HasChangedEntries bool
	CancelsNumber     string
	CancelledByID     *uuid.UUID
	CancelledByNumber string
	MailStatus        api.InvoiceMailStatus
	MailRecipient     string
	MailAttemptCount  int
	MailSentAt        *time.Time
}

const (
	isOpenCondition = "i.kind = 'invoice' AND i.status = 'issued'"
	// isOverdueCondition takes today's date.
	isOverdueCondition = isOpenCondition + " AND i.due_date < ?"

	summaryColumns = `i.id, i.company_id, i.client_id, i.kind, i.status, i.version, i.client_name,
		i.period_from, i.period_to, i.lines, i.vat_mode, i.total_cents, i.vat_cents, i.number,
		i.issue_date, i.due_date, i.paid_on, i.sort_key, i.cancels_invoice_id, i.mail_id,
		(` + isOverdueCondition + `) AS overdue,
		coalesce((SELECT bool_or('changed_after_invoice' = ANY(e.flags)) FROM time_entries e
			WHERE e.invoice_id = i.id), false) AS has_changed_entries,
		cancelled.number AS cancels_number,
		cancellation.id AS cancelled_by_id, cancellation.number AS cancelled_by_number,
		m.status AS mail_status, m.recipient AS mail_recipient,
		m.attempt_count AS mail_attempt_count, m.sent_at AS mail_sent_at`
)

// GetInvoice returns one invoice.
func (s *Service) GetInvoice(ctx context.Context, companyID, id uuid.UUID) (api.Invoice, error) {
	db := s.DB.WithContext(ctx)
	seller, err := company.Get(db, companyID)
	if err != nil {
		return api.Invoice{}, err
	}
	var found summary
	err = querySummaries(db, companyID, seller.GetLocalDate(s.Now())).Take(&found, "i.id = ?", id).Error
	return found.toAPI(), database.MapNotFound(err, "invoice")
}

func querySummaries(db *gorm.DB, companyID uuid.UUID, today calendar.Date) *gorm.DB {
	return db.Table("invoices i").Select(summaryColumns, today).
		Joins("LEFT JOIN invoices cancelled ON cancelled.id = i.cancels_invoice_id").
		Joins("LEFT JOIN invoices cancellation ON cancellation.cancels_invoice_id = i.id").
		Joins("LEFT JOIN outgoing_mails m ON m.id = i.mail_id").
		Where("i.company_id = ?", companyID)
}

func (s summary) toAPI() api.Invoice {
	converted := api.Invoice{
		ID: s.ID, CompanyID: s.CompanyID, Kind: s.Kind, Status: s.Status, Version: s.Version, Number: s.Number,
		ClientID: s.ClientID, ClientName: s.ClientName, PeriodFrom: s.PeriodFrom, PeriodTo: s.PeriodTo,
		Lines: make([]api.InvoiceLine, len(s.Lines)), VatMode: s.VATMode,
		TotalCents: s.TotalCents, VatCents: s.VATCents, GrossCents: s.GetGrossCents(),
		IssueDate: s.IssueDate, DueDate: s.DueDate, PaidOn: s.PaidOn,
		Overdue: s.Overdue, HasChangedEntries: s.HasChangedEntries,
	}
	for index, line := range s.Lines {
		converted.Lines[index] = api.InvoiceLine{
			SiteID: line.SiteID, SiteName: line.SiteName, FirstDate: line.FirstDate, LastDate: line.LastDate,
			Hours: toHours(line.HourHundredths), RateCents: line.RateCents, AmountCents: line.AmountCents,
		}
	}
	if s.CancelsInvoiceID != nil {
		converted.Cancels = &api.InvoiceReference{ID: *s.CancelsInvoiceID, Number: s.CancelsNumber}
	}
	if s.CancelledByID != nil {
		converted.CancelledBy = &api.InvoiceReference{ID: *s.CancelledByID, Number: s.CancelledByNumber}
	}
	if s.MailID != nil {
		converted.Mail = &api.InvoiceMail{
			Status: s.MailStatus, Recipient: s.MailRecipient, AttemptCount: s.MailAttemptCount, SentAt: s.MailSentAt,
		}
	}
	return converted
}

// toHours is for replies only: no amount is calculated from its result.
func toHours(hourHundredths int) float64 {
	return float64(hourHundredths) / 100
}
