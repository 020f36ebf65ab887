package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/ratelimit"
)

var passwordChangesPerManager = ratelimit.Rule{Name: "password change", Limit: 10, Window: 15 * time.Minute}

// ChangePassword sets a new password and ends the manager's other sessions.
func (s *Service) ChangePassword(ctx context.Context, principal Principal, input api.PasswordChange) error {
	if _, err := s.Limiter.Reserve(ctx, passwordChangesPerManager, principal.ManagerID.String()); err != nil {
		return err
	}
	db := s.DB.WithContext(ctx)
	var current manager
	if err := db.Take(&current, "id = ?", principal.ManagerID).Error; err != nil {
		return err
	}
	if bcrypt.CompareHashAndPassword([]byte(current.PasswordHash), []byte(input.CurrentPassword)) != nil {
		return apperror.Invalid("currentPassword", "wrong_password", "currentPassword is wrong")
	}
	passwordHash, err := s.hashPassword(input.NewPassword, "newPassword")
	if err != nil {
		return err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		return replacePassword(tx, current.ID, passwordHash, principal.SessionID)
	})
	if err != nil {
		return err
	}
	s.Events.NotifyAccessChanged(principal.CompanyID)
	return nil
}

func replacePassword(tx *gorm.DB, managerID uuid.UUID, passwordHash string, keptSessionID uuid.UUID) error {
	if err := tx.Model(&manager{ID: managerID}).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	return endCredentials(tx, managerID, keptSessionID)
}

func (s *Service) hashPassword(password, field string) (string, error) {
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.BcryptCost)
	if errors.Is(err, bcrypt.ErrPasswordTooLong) {
		return "", apperror.Invalid(field, "too_long", field+" has more than 72 bytes")
	}
	return string(hash), err
}
