package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/mail"
	"klarzeit/server/internal/ratelimit"
)

const resetLifetime = time.Hour

var (
	resetRequestsPerIP    = ratelimit.Rule{Name: "password reset per IP", Limit: 20, Window: time.Hour}
	resetRequestsPerEmail = ratelimit.Rule{Name: "password reset per e-mail", Limit: 5, Window: time.Hour}
)

type passwordReset struct {
	TokenHash []byte
	ManagerID uuid.UUID
	ExpiresAt time.Time
}

// RequestPasswordReset mails a reset link. Its result doesn't depend on whether the account exists.
func (s *Service) RequestPasswordReset(ctx context.Context, input api.MailRequest, clientIP string) error {
	if err := s.Outbox.CheckConfigured(); err != nil {
		return err
	}
	email := normalizeEmail(input.Email)
	if _, err := s.Limiter.Reserve(ctx, resetRequestsPerIP, clientIP); err != nil {
		return err
	}
	if _, err := s.Limiter.Reserve(ctx, resetRequestsPerEmail, email); err != nil {
		return err
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var owner manager
		if err := tx.Take(&owner, "email = ?", email).Error; err != nil {
			return err
		}
		link, tokenHash := s.createLink("/reset-password")
		reset := passwordReset{TokenHash: tokenHash, ManagerID: owner.ID, ExpiresAt: s.Now().Add(resetLifetime)}
		if err := tx.Create(&reset).Error; err != nil {
			return err
		}
		_, err := s.Outbox.Enqueue(tx, resetMails.compose(input, "{link}", link))
		return err
	})
	if err != nil && !errors.Is(err, gorm.ErrRecordNotFound) {
		return err
	}
	s.Jobs.Trigger(mail.SendJobName)
	return nil
}

// ResetPassword sets a new password, ends all of the manager's sessions and starts a new one.
func (s *Service) ResetPassword(ctx context.Context, input api.PasswordReset) (principal Principal, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var reset passwordReset
		if err := s.consumeToken(tx, input.Token, &reset); err != nil {
			return err
		}
		passwordHash, err := s.hashPassword(input.Password, "password")
		if err != nil {
			return err
		}
		if err := replacePassword(tx, reset.ManagerID, passwordHash, uuid.Nil); err != nil {
			return err
		}
		var owner manager
		if err := tx.Take(&owner, "id = ?", reset.ManagerID).Error; err != nil {
			return err
		}
		principal, err = s.startSession(tx, owner)
		return err
	})
	if err != nil {
		return Principal{}, err
	}
	s.Events.NotifyAccessChanged(principal.CompanyID)
	return principal, nil
}
