// Package importer imports employees and sites from XLSX and CSV files.
package importer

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
