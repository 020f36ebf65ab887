package site

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/idempotency"
	"klarzeit/server/internal/patch"
)

const (
	defaultRadiusM = 200
	// insertBatchSize keeps an INSERT under PostgreSQL's limit of 65,535 parameters.
	insertBatchSize = 2500
)

// CreateSite adds a site, and its client if the name is new.
func (s *Service) CreateSite(ctx context.Context, companyID uuid.UUID, idempotencyKey *string, input api.NewSite) (api.Site, error) {
	var id uuid.UUID
	err := s.runWrite(ctx, companyID, func(tx *gorm.DB, owner company.Company) (err error) {
		request := idempotency.Request{CompanyID: companyID, Key: idempotencyKey, Input: input, Records: tx.Model(&Site{}).Where("deleted_at IS NULL")}
		id, err = idempotency.CreateOnce(tx, request, func() (uuid.UUID, error) {
			ids, err := s.Insert(tx, owner, []api.NewSite{input})
			if err != nil {
				return uuid.Nil, err
			}
			return ids[0], nil
		})
		return err
	})
	if err != nil {
		return api.Site{}, err
	}
	s.StartGeocoding()
	return s.GetSite(ctx, companyID, id)
}

// Insert adds sites with their rates and new clients, and returns their ids in the order of inputs.
// tx holds the row of owner.
func (s *Service) Insert(tx *gorm.DB, owner company.Company, inputs []api.NewSite) ([]uuid.UUID, error) {
	clientNames := make([]string, len(inputs))
	for index, input := range inputs {
		clientNames[index] = input.ClientName
	}
	clientIDs, err := findOrCreateClients(tx, owner.ID, clientNames...)
	if err != nil {
		return nil, err
	}

	ids := make([]uuid.UUID, len(inputs))
	sites := make([]Site, len(inputs))
	rates := make([]siteRate, len(inputs))
	for index, input := range inputs {
		created := Site{ID: database.NewID(), CompanyID: owner.ID, ClientID: clientIDs[index], RadiusM: defaultRadiusM}
		patch.SetText(&created.Name, &input.Name)
		patch.SetText(&created.Address, &input.Address)
		patch.SetText(&created.Notes, input.Notes)
		patch.SetValue(&created.RadiusM, input.RadiusM)
		if err := created.setCoordinates(input.Lat, input.Lng); err != nil {
			return nil, err
		}
		s.queueGeocoding(&created)
		rate := siteRate{SiteID: created.ID, ValidFrom: firstRateDate, RateCents: owner.DefaultHourlyRateCents}
		patch.SetValue(&rate.RateCents, input.HourlyRateCents)
		ids[index], sites[index], rates[index] = created.ID, created, rate
	}
	if err := tx.CreateInBatches(&sites, insertBatchSize).Error; err != nil {
		return nil, err
	}
	return ids, tx.CreateInBatches(&rates, insertBatchSize).Error
}
