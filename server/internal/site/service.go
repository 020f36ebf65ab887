// Package site manages sites, their rates and their clients.
package site

import (
	"klarzeit/server/internal/jobs"
	"klarzeit/server/internal/platform"
)

// Service implements the package's operations.
type Service struct {
	platform.Dependencies
}

// NewService returns the service.
func NewService(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// ListJobs returns the background jobs.
func (s *Service) ListJobs() []jobs.Job {
	return nil
}
