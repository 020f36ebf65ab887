// Package phonesync merges the ops that a phone pushes into its employee's time entries.
package phonesync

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
