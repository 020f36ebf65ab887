// Package privacy exports an employee's data and erases old coordinates.
package privacy

import (
	"klarzeit/server/internal/jobs"
	"klarzeit/server/internal/platform"
)

// Service implements the privacy operations.
type Service struct {
	platform.Dependencies
}

// NewService returns the service.
func NewService(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies}
}

// ListJobs returns the job that erases coordinates.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "erase_coordinates", Schedule: "41 * * * *", Run: s.eraseCoordinates}}
}
