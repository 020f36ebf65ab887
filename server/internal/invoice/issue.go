package invoice

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/patch"
	"klarzeit/server/internal/site"
)

// IssueInvoice numbers and freezes the draft. seenVersion, if not nil, is the version that the
// manager has checked.
func (s *Service) IssueInvoice(ctx context.Context, companyID, id uuid.UUID, seenVersion *int) (api.Invoice, error) {
	// This refusal leaves the transaction as no error, so that the rebuilt draft is committed.
	var draftChanged error
	issued, err := s.updateInvoice(ctx, companyID, id, func(tx *gorm.DB, seller company.Company, draft *Invoice) error {
		if err := draft.checkDraft(); err != nil {
			return err
		}
		client, err := site.FindClient(tx, companyID, draft.ClientID)
		if err != nil {
			return err
		}
		if missing := listMissingDetails(seller, client); len(missing) > 0 {
			return newMissingDetailsError(missing)
		}
		expectedVersion := draft.Version
		patch.SetValue(&expectedVersion, seenVersion)
		entries, err := rebuildDraft(tx, seller, client, draft)
		if err != nil {
			return err
		}
		if draft.Version != expectedVersion {
			draftChanged = newDraftChangedError(draft)
			return nil
		}
		if err := checkIssuable(entries); err != nil {
			return err
		}
		draft.Parties = getParties(seller, client)
		return s.freezeDraft(tx, seller, draft)
	})
	if err != nil {
		return api.Invoice{}, err
	}
	return issued, draftChanged
}

func checkIssuable(entries []billableEntry) error {
	if len(entries) == 0 {
		return newNothingToBillError()
	}
	overlapCount := 0
	for _, entry := range entries {
		if entry.HasUnreviewedOverlap {
			overlapCount++
		}
	}
	if overlapCount > 0 {
		message := fmt.Sprintf("%d entries have an unreviewed overlap", overlapCount)
		return apperror.Conflict("unreviewed_overlap", message).WithDetail("entryCount", overlapCount)
	}
	return nil
}

func (s *Service) freezeDraft(tx *gorm.DB, seller company.Company, draft *Invoice) error {
	if err := s.assignNumber(tx, seller, draft); err != nil {
		return err
	}
	draft.DueDate = new(draft.IssueDate.AddDays(seller.PaymentTermDays))
	if err := mapNumberCollision(tx.Select("*").Updates(draft).Error, draft); err != nil {
		return err
	}
	if err := tx.Exec("UPDATE time_entries SET invoiced_at = ? WHERE invoice_id = ?", s.Now(), draft.ID).Error; err != nil {
		return err
	}
	return s.storeFiles(tx, seller, draft)
}

func newMissingDetailsError(missing []api.InvoiceRequiredDetail) error {
	refusal := apperror.Conflict("missing_details", fmt.Sprintf("required details are missing: %v", missing))
	refusal.Fields = map[string]string{}
	for _, detail := range missing {
		refusal.Fields[string(detail)] = "required"
	}
	return refusal
}

func newDraftChangedError(draft *Invoice) error {
	message := fmt.Sprintf("the draft's period, entries, rates or VAT have changed; totalCents is now %d", draft.TotalCents)
	return apperror.Conflict("draft_changed", message).
		WithDetail("totalCents", draft.TotalCents).WithDetail("grossCents", draft.GetGrossCents())
}
