// Package importer imports employees and sites from XLSX and CSV files, as docs/import.md describes.
package importer

import (
	"klarzeit/server/internal/platform"
	"klarzeit/server/internal/site"
)

// Service implements the package's operations.
type Service struct {
	platform.Dependencies
	sites *site.Service
}

// NewService returns the service.
func NewService(dependencies platform.Dependencies) *Service {
	return &Service{Dependencies: dependencies, sites: site.NewService(dependencies)}
}
