package employee

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/phonetoken"
)

// CheckAccess refuses a phone whose sign-in code is unknown or revoked.
func (s *Service) CheckAccess(ctx context.Context, phone phonetoken.Identity) error {
	var code struct{ RevokedAt *time.Time }
	err := s.DB.WithContext(ctx).Table("sign_in_codes").Select("revoked_at").Take(&code, "id = ?", phone.CodeID).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return apperror.Unauthenticated()
	case err == nil && code.RevokedAt != nil:
		return apperror.Revoked()
	}
	return err
}
