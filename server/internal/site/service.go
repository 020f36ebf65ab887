// Package site manages sites, their rates and their clients. A manager's write locks the company's
// row first, so it never interleaves with another one, with an import or with issuing an invoice.
package site

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/geocoder"
	"klarzeit/server/internal/jobs"
	"klarzeit/server/internal/platform"
)

const geocodingJobName = "geocode_sites"

// Service implements the package's operations.
type Service struct {
	platform.Dependencies
	geocoder geocoder.Client
}

// NewService returns the service.
func NewService(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, geocoder: geocoder.Client{
		BaseURL:   dependencies.Config.GeocoderURL,
		UserAgent: "Klarzeit (" + dependencies.Config.PublicURL + ")",
		DB:        dependencies.DB,
		Logger:    dependencies.Logger,
	}}
}

// ListJobs returns the background jobs.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: geocodingJobName, Schedule: "* * * * *", Run: s.geocodePendingSites}}
}

// StartGeocoding looks up pending sites without waiting for the schedule. Call it after the commit.
func (s *Service) StartGeocoding() {
	s.Jobs.Trigger(geocodingJobName)
}

// runWrite runs write in a transaction that holds the company's row, and then notifies its managers.
func (s *Service) runWrite(ctx context.Context, companyID uuid.UUID, write func(tx *gorm.DB, owner company.Company) error) error {
	err := company.RunLocked(s.DB.WithContext(ctx), companyID, write)
	if err == nil {
		s.Events.NotifyManagers(companyID, api.LiveEventTypeSitesChanged)
	}
	return err
}
