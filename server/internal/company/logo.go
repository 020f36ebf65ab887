package company

import (
	"context"
	"os"
	"path/filepath"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/database"
)

// ReadLogo returns the company's logo as an 8-bit PNG, or nil if it has none.
func (c Company) ReadLogo(dataDir string) ([]byte, error) {
	if c.LogoID == nil {
		return nil, nil
	}
	return os.ReadFile(getLogoPath(dataDir, *c.LogoID))
}

// GetLogo returns the company's logo as a PNG.
func (s *Service) GetLogo(ctx context.Context, id uuid.UUID) ([]byte, error) {
	found, err := Get(s.DB.WithContext(ctx), id)
	if err != nil {
		return nil, err
	}
	if found.LogoID == nil {
		return nil, apperror.NotFound("logo")
	}
	return found.ReadLogo(s.Config.DataDir)
}

// UploadLogo replaces the company's logo with upload, a PNG or JPEG file.
func (s *Service) UploadLogo(ctx context.Context, id uuid.UUID, upload []byte) (api.Company, error) {
	logo, err := convertLogo(upload)
	if err != nil {
		return api.Company{}, err
	}
	logoID := database.NewID()
	path := getLogoPath(s.Config.DataDir, logoID)
	if err := os.MkdirAll(filepath.Dir(path), 0o700); err != nil {
		return api.Company{}, err
	}
	if err := os.WriteFile(path, logo, 0o600); err != nil {
		return api.Company{}, err
	}
	if err := s.replaceLogo(ctx, id, &logoID); err != nil {
		return api.Company{}, err
	}
	return s.GetCompany(ctx, id)
}

// DeleteLogo removes the company's logo. Issued invoices keep theirs.
func (s *Service) DeleteLogo(ctx context.Context, id uuid.UUID) error {
	return s.replaceLogo(ctx, id, nil)
}

func (s *Service) replaceLogo(ctx context.Context, id uuid.UUID, logoID *uuid.UUID) error {
	var previous Company
	err := RunLocked(s.DB.WithContext(ctx), id, func(tx *gorm.DB, locked Company) error {
		previous = locked
		return tx.Model(&Company{ID: id}).Update("logo_id", logoID).Error
	})
	if err != nil {
		return err
	}
	s.Events.NotifyManagers(id, api.LiveEventTypeCompanyChanged)
	if previous.LogoID != nil {
		if err := os.Remove(getLogoPath(s.Config.DataDir, *previous.LogoID)); err != nil {
			s.Logger.Warn("replaced logo was not removed", "error", err)
		}
	}
	return nil
}

func getLogoPath(dataDir string, logoID uuid.UUID) string {
	return filepath.Join(dataDir, "logos", logoID.String()+".png")
}
