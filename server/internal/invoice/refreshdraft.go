package invoice

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/patch"
	"klarzeit/server/internal/site"
)

// RefreshDraft rebuilds the draft from the current entries and rates, for the period in input.
func (s *Service) RefreshDraft(ctx context.Context, companyID, id uuid.UUID, input api.InvoiceDraftUpdate) (api.Invoice, error) {
	return s.updateInvoice(ctx, companyID, id, func(tx *gorm.DB, seller company.Company, draft *Invoice) error {
		if err := draft.checkDraft(); err != nil {
			return err
		}
		previousFrom, previousTo := draft.PeriodFrom, draft.PeriodTo
		patch.SetValue(&draft.PeriodFrom, input.PeriodFrom)
		patch.SetValue(&draft.PeriodTo, input.PeriodTo)
		if draft.PeriodFrom != previousFrom || draft.PeriodTo != previousTo {
			draft.Version++
		}
		if err := calendar.ValidateRange(draft.PeriodFrom, draft.PeriodTo, maxPeriodDays, "periodTo"); err != nil {
			return err
		}
		client, err := site.FindClient(tx, companyID, draft.ClientID)
		if err != nil {
			return err
		}
		_, err = rebuildDraft(tx, seller, client, draft)
		return err
	})
}

// rebuildDraft stores the draft's current content, and returns its entries, locked. Version
// increases if the charges have changed.
func rebuildDraft(tx *gorm.DB, seller company.Company, client site.Client, draft *Invoice) ([]billableEntry, error) {
	entries, err := lockBillableEntries(tx, draft.getEntryScope())
	if err != nil {
		return nil, err
	}
	previous := draft.Content
	draft.ClientName = client.Name
	draft.Content = calculateContent(draft.PeriodFrom, draft.PeriodTo, entries, getVATMode(seller, client))
	if !hasSameCharges(previous, draft.Content) {
		draft.Version++
		if err := releaseEntries(tx, draft.ID); err != nil {
			return nil, err
		}
		if err := reserveEntries(tx, draft.getEntryScope(), *draft); err != nil {
			return nil, err
		}
	}
	return entries, tx.Select("*").Updates(draft).Error
}
