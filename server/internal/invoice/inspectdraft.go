package invoice

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/site"
)

// inspectDraft finds what stops the draft from being issued, and the time that it leaves out.
func inspectDraft(db *gorm.DB, draft *Invoice) (*api.InvoiceDraftCheck, error) {
	seller, err := company.Get(db, draft.CompanyID)
	if err != nil {
		return nil, err
	}
	client, err := site.FindClient(db, draft.CompanyID, draft.ClientID)
	if err != nil {
		return nil, err
	}
	entries, err := listBillableEntries(db, draft.getEntryScope())
	if err != nil {
		return nil, err
	}
	check := &api.InvoiceDraftCheck{
		MissingDetails: listMissingDetails(seller, client), HasIban: seller.IBAN != "", OpenEntryIds: []uuid.UUID{},
	}
	current := calculateContent(draft.PeriodFrom, draft.PeriodTo, entries, getVATMode(seller, client))
	if !hasSameCharges(draft.Content, current) {
		check.CurrentGrossCents = new(current.GetGrossCents())
	}

	err = queryUnbilledEntries(db, draft).
		Where("status <> 'done' AND date BETWEEN ? AND ?", draft.PeriodFrom, draft.PeriodTo).
		Order("started_at").Pluck("id", &check.OpenEntryIds).Error
	if err != nil {
		return nil, err
	}
	if check.PendingRequestCount, err = countPendingRequests(db, seller, draft); err != nil {
		return nil, err
	}
	var older struct {
		EntryCount int
		OldestDate *calendar.Date
	}
	err = queryUnbilledEntries(db, draft).Where("status = 'done' AND date < ?", draft.PeriodFrom).
		Select("count(*) AS entry_count, min(date) AS oldest_date").Scan(&older).Error
	check.OlderEntryCount, check.OldestEntryDate = older.EntryCount, older.OldestDate
	return check, err
}

func countPendingRequests(db *gorm.DB, seller company.Company, draft *Invoice) (int, error) {
	periodStart := calendar.ToInstant(draft.PeriodFrom, "00:00", seller.Zone)
	periodEnd := calendar.ToInstant(draft.PeriodTo.AddDays(1), "00:00", seller.Zone)
	var requestCount int64
	err := db.Table("correction_requests r").Joins("JOIN sites s ON s.id = r.site_id").
		Where("r.company_id = ? AND r.status = 'pending' AND s.client_id = ?", draft.CompanyID, draft.ClientID).
		Where("r.started_at >= ? AND r.started_at < ?", periodStart, periodEnd).Count(&requestCount).Error
	return int(requestCount), err
}

func queryUnbilledEntries(db *gorm.DB, draft *Invoice) *gorm.DB {
	return db.Table("time_entries").
		Where("company_id = ? AND client_id = ? AND invoice_id IS NULL AND voided_at IS NULL", draft.CompanyID, draft.ClientID)
}
