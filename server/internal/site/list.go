package site

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/textkey"
)

// SiteWithClient is a site and the current name of its client.
type SiteWithClient struct {
	Site
	ClientName string
}

// ListWithClients returns the company's sites that match condition, oldest first.
func ListWithClients(db *gorm.DB, companyID uuid.UUID, condition any) ([]SiteWithClient, error) {
	var sites []SiteWithClient
	err := db.Table("sites").Select("sites.*, clients.name AS client_name").
		Joins("JOIN clients ON clients.id = sites.client_id").
		Where("sites.company_id = ?", companyID).Where(condition).Order("sites.id").Find(&sites).Error
	return sites, err
}

// ListSites returns the company's sites by name.
func (s *Service) ListSites(ctx context.Context, companyID uuid.UUID, includeDeleted bool) (api.SiteList, error) {
	items, err := s.loadSites(ctx, companyID, gorm.Expr("(? OR sites.deleted_at IS NULL)", includeDeleted))
	textkey.SortByName(items, func(item api.Site) string { return item.Name })
	return api.SiteList{Items: items}, err
}

// GetSite returns one site, even a deleted one.
func (s *Service) GetSite(ctx context.Context, companyID, id uuid.UUID) (api.Site, error) {
	items, err := s.loadSites(ctx, companyID, gorm.Expr("sites.id = ?", id))
	if err != nil {
		return api.Site{}, err
	}
	if len(items) == 0 {
		return api.Site{}, apperror.NotFound("site")
	}
	return items[0], nil
}

func (s *Service) loadSites(ctx context.Context, companyID uuid.UUID, condition any) ([]api.Site, error) {
	db := s.DB.WithContext(ctx)
	owner, err := company.Get(db, companyID)
	if err != nil {
		return nil, err
	}
	sites, err := ListWithClients(db, companyID, condition)
	if err != nil {
		return nil, err
	}
	siteIDs := collection.CollectIDs(sites, func(found SiteWithClient) uuid.UUID { return found.ID })
	rates, err := LoadRates(db, siteIDs)
	if err != nil {
		return nil, err
	}
	today := owner.GetLocalDate(s.Now())
	items := make([]api.Site, len(sites))
	for index, found := range sites {
		items[index] = api.Site{
			ID:              found.ID,
			Name:            found.Name,
			ClientID:        found.ClientID,
			ClientName:      found.ClientName,
			Address:         found.Address,
			Lat:             found.Lat,
			Lng:             found.Lng,
			LocationStatus:  found.LocationStatus,
			RadiusM:         found.RadiusM,
			HourlyRateCents: rates.GetRateCents(found.ID, today),
			Rates:           rates[found.ID],
			Notes:           found.Notes,
			Deleted:         found.DeletedAt != nil,
		}
	}
	return items, nil
}
