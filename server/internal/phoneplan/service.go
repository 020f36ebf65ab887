// Package phoneplan answers a phone's pull: its assignments, sites and own entries.
package phoneplan

import (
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
