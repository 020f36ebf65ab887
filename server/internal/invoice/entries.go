package invoice

import (
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/site"
)

// billableEntry is a Done time entry, with the rate of its date.
type billableEntry struct {
	ID                   uuid.UUID
	Date                 calendar.Date
	StartedAt            time.Time
	StoppedAt            time.Time
	WorkedSeconds        int
	IsVoided             bool
	HasUnreviewedOverlap bool
	SiteID               uuid.UUID
	SiteName             string
	SiteAddress          string
	RateCents            int
	ClientID             uuid.UUID
}

// entryScope selects the entries that a draft may hold.
type entryScope struct {
	companyID uuid.UUID
	from, to  calendar.Date
	// clientID is nil for all clients.
	clientID *uuid.UUID
	// draftID includes the entries that this draft has reserved.
	draftID *uuid.UUID
}

const unreviewedOverlapColumn = `('overlap' = ANY(e.flags) AND e.reviewed_at IS NULL) AS has_unreviewed_overlap`

func (i *Invoice) getEntryScope() entryScope {
	return entryScope{companyID: i.CompanyID, from: i.PeriodFrom, to: i.PeriodTo, clientID: &i.ClientID, draftID: &i.ID}
}

// listBillableEntries includes the entries of deleted employees, sites and clients.
func listBillableEntries(db *gorm.DB, scope entryScope, locking ...clause.Expression) ([]billableEntry, error) {
	unbilled := db.Where("e.invoice_id IS NULL AND e.voided_at IS NULL AND e.status = 'done'").
		Where("e.company_id = ? AND e.date BETWEEN ? AND ?", scope.companyID, scope.from, scope.to)
	if scope.clientID != nil {
		unbilled = unbilled.Where("e.client_id = ?", scope.clientID)
	}
	query := db.Table("time_entries e").Joins("JOIN sites s ON s.id = e.site_id").
		Select("e.id, e.date, e.started_at, e.stopped_at, e.worked_seconds, e.client_id, e.site_id, " +
			"e.voided_at IS NOT NULL AS is_voided, s.name AS site_name, s.address AS site_address, " + unreviewedOverlapColumn).
		Where(unbilled)
	if scope.draftID != nil {
		query = query.Or("e.invoice_id = ?", scope.draftID)
	}
	var entries []billableEntry
	if err := query.Order("e.id").Clauses(locking...).Find(&entries).Error; err != nil {
		return nil, err
	}
	// A reserved entry that has left the scope is selected only to be locked, in id order with the
	// rest: locking it later, at its release, could deadlock with a correction.
	entries = slices.DeleteFunc(entries, func(entry billableEntry) bool {
		return entry.IsVoided || entry.Date < scope.from || entry.Date > scope.to
	})
	siteIDs := collection.CollectIDs(entries, func(entry billableEntry) uuid.UUID { return entry.SiteID })
	rates, err := site.LoadRates(db, siteIDs)
	if err != nil {
		return nil, err
	}
	for index, entry := range entries {
		entries[index].RateCents = rates.GetRateCents(entry.SiteID, entry.Date)
	}
	return entries, nil
}

// lockBillableEntries also holds the entries against corrections until tx ends.
func lockBillableEntries(tx *gorm.DB, scope entryScope) ([]billableEntry, error) {
	return listBillableEntries(tx, scope, clause.Locking{Strength: "NO KEY UPDATE", Table: clause.Table{Name: "e"}})
}

// reserveEntries assigns the entries of drafts to them. The conditions from scope select no
// other rows, but keep the join from scanning the whole history.
func reserveEntries(tx *gorm.DB, scope entryScope, drafts ...Invoice) error {
	var entryIDs, draftIDs database.UUIDArray
	for _, draft := range drafts {
		for _, entry := range draft.Entries {
			entryIDs, draftIDs = append(entryIDs, entry.ID), append(draftIDs, draft.ID)
		}
	}
	return tx.Exec(`UPDATE time_entries e SET invoice_id = reservation.draft_id
		FROM unnest(?::uuid[], ?::uuid[]) AS reservation (entry_id, draft_id)
		WHERE e.id = reservation.entry_id AND e.company_id = ? AND e.date BETWEEN ? AND ?`,
		entryIDs, draftIDs, scope.companyID, scope.from, scope.to).Error
}

// releaseEntries makes the invoice's entries billable again.
func releaseEntries(tx *gorm.DB, invoiceID uuid.UUID) error {
	return tx.Exec(`UPDATE time_entries
		SET invoice_id = NULL, invoiced_at = NULL, flags = array_remove(flags, 'changed_after_invoice')
		WHERE id IN (SELECT id FROM time_entries WHERE invoice_id = ? ORDER BY id FOR NO KEY UPDATE)`, invoiceID).Error
}
