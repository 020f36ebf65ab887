package invoice

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/invoice/document"
)

// currentEntry is the present state of an entry that an invoice bills.
type currentEntry struct {
	ID                   uuid.UUID
	EmployeeName         string
	StartedAt            time.Time
	StoppedAt            time.Time
	WorkedSeconds        int
	IsVoided             bool
	NeedsReview          bool
	HasUnreviewedOverlap bool
}

// GetReview returns the entries as the invoice bills them, and for a draft what needs attention.
func (s *Service) GetReview(ctx context.Context, companyID, id uuid.UUID) (api.InvoiceReview, error) {
	db := s.DB.WithContext(ctx)
	invoice, err := findInvoice(db, companyID, id)
	if err != nil {
		return api.InvoiceReview{}, err
	}
	currentEntries, err := loadCurrentEntries(db, invoice.Entries)
	if err != nil {
		return api.InvoiceReview{}, err
	}
	review := api.InvoiceReview{Entries: make([]api.InvoiceEntry, len(invoice.Entries))}
	for index, billed := range invoice.Entries {
		review.Entries[index] = compareEntry(billed, currentEntries[billed.ID])
	}
	if invoice.Status == api.InvoiceStatusDraft {
		review.DraftCheck, err = inspectDraft(db, &invoice)
	}
	return review, err
}

func loadCurrentEntries(db *gorm.DB, billed []document.Entry) (map[uuid.UUID]currentEntry, error) {
	ids := collection.CollectIDs(billed, getEntryID)
	var rows []currentEntry
	err := db.Table("time_entries e").Joins("JOIN employees ON employees.id = e.employee_id").
		Select(`e.id, employees.name AS employee_name, e.started_at, e.stopped_at, e.worked_seconds,
			e.voided_at IS NOT NULL AS is_voided, (e.flags <> '{}' AND e.reviewed_at IS NULL) AS needs_review, `+
			unreviewedOverlapColumn).
		Find(&rows, "e.id = ANY(?)", ids).Error
	return collection.IndexBy(rows, func(row currentEntry) uuid.UUID { return row.ID }), err
}

func compareEntry(billed document.Entry, current currentEntry) api.InvoiceEntry {
	entry := api.InvoiceEntry{
		ID: billed.ID, LineIndex: billed.LineIndex, EmployeeName: current.EmployeeName, Date: billed.Date,
		StartedAt: billed.StartedAt, StoppedAt: billed.StoppedAt, WorkedSeconds: billed.WorkedSeconds,
	}
	if current.IsVoided {
		entry.CurrentWorkedSeconds = new(0)
		return entry
	}
	entry.NeedsReview, entry.HasUnreviewedOverlap = current.NeedsReview, current.HasUnreviewedOverlap
	if !billed.HasTimes(current.StartedAt, current.StoppedAt, current.WorkedSeconds) {
		entry.CurrentWorkedSeconds = &current.WorkedSeconds
	}
	return entry
}
