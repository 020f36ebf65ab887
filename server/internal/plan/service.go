// Package plan manages assignments, series, absences and substitutions.
package plan

import (
	"klarzeit/server/internal/jobs"
	"klarzeit/server/internal/platform"
)

// RefreshSeriesJob names the job that keeps the occurrences of every series ahead of today.
const RefreshSeriesJob = "refresh_series"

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
	return []jobs.Job{{Name: RefreshSeriesJob, Schedule: "17 * * * *", Run: s.refreshAllSeries}}
}
