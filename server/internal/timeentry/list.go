package timeentry

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/entryreview"
	"klarzeit/server/internal/paging"
)

// ListTimeEntries returns one page of the company's entries, newest first.
func (s *Service) ListTimeEntries(ctx context.Context, companyID uuid.UUID, params api.ListTimeEntriesParams) (page api.TimeEntryPage, err error) {
	hasRange := params.From != nil && params.To != nil
	if hasRange && *params.To < *params.From {
		return page, apperror.Invalid("to", "before_start", "to is before from")
	}
	db, now, pageSize := s.DB.WithContext(ctx), s.Now(), paging.GetSize(params.Limit, defaultPageSize)
	selection := filterEntries(db, companyID, params, now).Order("date DESC, started_at DESC, id DESC").Limit(pageSize + 1)
	if params.Cursor != nil {
		last, err := parseCursor(*params.Cursor)
		if err != nil {
			return page, err
		}
		selection = selection.Where("(date, started_at, id) < (?, ?, ?)", last.date, last.instant, last.id)
	}
	summaries, err := loadSummaries(db, companyID, selection, now)
	if err != nil {
		return page, err
	}
	page.Items, page.NextCursor = paging.TruncateRows(summaries, pageSize, func(entry api.TimeEntrySummary) string {
		return cursor{date: entry.Date, instant: entry.StartedAt, id: entry.ID}.format()
	})

	// Totals of an unbounded list would read the company's whole history.
	if params.Cursor == nil && (hasRange || params.InvoiceID != nil || isTrue(params.NeedsReview)) {
		page.Totals = &api.TimeEntryTotals{}
		err = filterEntries(db, companyID, params, now).Where("company_id = ? AND voided_at IS NULL", companyID).
			Select("count(*) AS entry_count, coalesce(sum(worked_seconds), 0)::bigint AS worked_seconds").Scan(page.Totals).Error
	}
	return page, err
}

func filterEntries(db *gorm.DB, companyID uuid.UUID, params api.ListTimeEntriesParams, now time.Time) *gorm.DB {
	query := db.Table("time_entries")
	if params.From != nil {
		query = query.Where("date >= ?", *params.From)
	}
	if params.To != nil {
		query = query.Where("date <= ?", *params.To)
	}
	if params.EmployeeID != nil {
		query = query.Where("employee_id = ?", *params.EmployeeID)
	}
	if params.SiteID != nil {
		query = query.Where("site_id = ?", *params.SiteID)
	}
	if params.InvoiceID != nil {
		query = query.Where("invoice_id = ?", *params.InvoiceID)
	}
	if isTrue(params.NeedsReview) {
		// The subquery uses the partial indexes. Inline, the planner may walk all dates in order.
		query = query.Where("id = ANY(ARRAY(SELECT id FROM time_entries WHERE company_id = ? AND ?))",
			companyID, entryreview.BuildCondition(now))
	}
	return query
}

func isTrue(value *bool) bool {
	return value != nil && *value
}
