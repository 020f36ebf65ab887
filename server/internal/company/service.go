package company

import (
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/platform"
)

// Service implements the company's operations.
type Service struct {
	platform.Dependencies
}

// NewService returns the service.
func NewService(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// GetCompany returns the company's settings.
func (s *Service) GetCompany(ctx context.Context, id uuid.UUID) (api.Company, error) {
	found, err := Get(s.DB.WithContext(ctx), id)
	return found.ToAPI(), err
}
