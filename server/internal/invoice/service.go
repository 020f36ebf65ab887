// Package invoice bills time entries to clients.
package invoice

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
