package invoice

import (
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/site"
	"klarzeit/server/internal/textkey"
)

// insertBatchSize keeps an insert below PostgreSQL's 65,535 parameters.
const insertBatchSize = 2000

// CreateDraft reserves the client's unbilled Done entries of the period.
func (s *Service) CreateDraft(ctx context.Context, companyID uuid.UUID, input api.NewInvoice) (api.Invoice, error) {
	if _, err := site.FindClient(s.DB.WithContext(ctx), companyID, input.ClientID); err != nil {
		return api.Invoice{}, err
	}
	scope := entryScope{companyID: companyID, from: input.PeriodFrom, to: input.PeriodTo, clientID: &input.ClientID}
	drafts, err := s.createDrafts(ctx, scope)
	if err != nil {
		return api.Invoice{}, err
	}
	if len(drafts) == 0 {
		return api.Invoice{}, newNothingToBillError()
	}
	return drafts[0], nil
}

// CreateDraftsForAllClients creates a draft for each client with unbilled time in the period.
func (s *Service) CreateDraftsForAllClients(ctx context.Context, companyID uuid.UUID, period api.InvoicePeriod) ([]api.Invoice, error) {
	return s.createDrafts(ctx, entryScope{companyID: companyID, from: period.PeriodFrom, to: period.PeriodTo})
}

func (s *Service) createDrafts(ctx context.Context, scope entryScope) ([]api.Invoice, error) {
	if err := calendar.ValidateRange(scope.from, scope.to, maxPeriodDays, "periodTo"); err != nil {
		return nil, err
	}
	created := []api.Invoice{}
	err := s.runWrite(ctx, scope.companyID, func(tx *gorm.DB, seller company.Company) error {
		entries, err := lockBillableEntries(tx, scope)
		if err != nil {
			return err
		}
		drafts, err := buildDrafts(tx, seller, scope, entries)
		if err != nil || len(drafts) == 0 {
			return err
		}
		for _, draft := range drafts {
			created = append(created, summary{Invoice: draft}.toAPI())
		}
		if err := tx.CreateInBatches(drafts, insertBatchSize).Error; err != nil {
			return err
		}
		return reserveEntries(tx, scope, drafts...)
	})
	return created, err
}

// buildDrafts returns one unsaved draft for each client of entries, by client name.
func buildDrafts(db *gorm.DB, seller company.Company, scope entryScope, entries []billableEntry) ([]Invoice, error) {
	entriesByClient := collection.GroupBy(entries, func(entry billableEntry) uuid.UUID { return entry.ClientID })
	clientIDs := database.UUIDArray(slices.Collect(maps.Keys(entriesByClient)))
	var clients []site.Client
	if err := db.Find(&clients, "id = ANY(?)", clientIDs).Error; err != nil {
		return nil, err
	}
	textkey.SortByName(clients, func(client site.Client) string { return client.Name })

	// Ids ascend with time and lists descend by id, so the last client gets the first id.
	drafts := make([]Invoice, len(clients))
	for index, client := range slices.Backward(clients) {
		drafts[index] = Invoice{
			ID: database.NewID(), CompanyID: seller.ID, ClientID: client.ID, ClientName: client.Name,
			Kind: api.InvoiceKindInvoice, Status: api.InvoiceStatusDraft, Version: 1,
			Content: calculateContent(scope.from, scope.to, entriesByClient[client.ID], getVATMode(seller, client)),
		}
	}
	return drafts, nil
}
