package site

import (
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/textkey"
)

// ListClients returns the company's clients by name.
func (s *Service) ListClients(ctx context.Context, companyID uuid.UUID, includeDeleted bool) (api.ClientList, error) {
	var clients []Client
	err := s.DB.WithContext(ctx).Where("company_id = ? AND (? OR deleted_at IS NULL)", companyID, includeDeleted).
		Order("id").Find(&clients).Error
	items := make([]api.Client, len(clients))
	for index, client := range clients {
		items[index] = client.ToAPI()
	}
	textkey.SortByName(items, func(item api.Client) string { return item.Name })
	return api.ClientList{Items: items}, err
}

// GetClient returns one client, even a deleted one.
func (s *Service) GetClient(ctx context.Context, companyID, id uuid.UUID) (api.Client, error) {
	found, err := FindClient(s.DB.WithContext(ctx), companyID, id)
	return found.ToAPI(), err
}
