package account

import (
	"context"
	"errors"
	"net/http"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/ratelimit"
)

var (
	failedSignInsPerIP    = ratelimit.Rule{Name: "manager sign-in per IP", Limit: 100, Window: 15 * time.Minute}
	failedSignInsPerEmail = ratelimit.Rule{Name: "manager sign-in per e-mail", Limit: 10, Window: 15 * time.Minute}
)

var errInvalidCredentials = apperror.New(http.StatusUnauthorized, "invalid_credentials", "email or password is wrong")

// SignIn starts a session. An unknown address and a wrong password get the same refusal.
func (s *Service) SignIn(ctx context.Context, input api.ManagerCredentials, clientIP string) (Principal, error) {
	email := normalizeEmail(input.Email)
	ipAttempt, err := s.Limiter.Reserve(ctx, failedSignInsPerIP, clientIP)
	if err != nil {
		return Principal{}, err
	}
	emailAttempt, err := s.Limiter.Reserve(ctx, failedSignInsPerEmail, email)
	if err != nil {
		return Principal{}, err
	}
	dummyHash, err := s.getDummyHash()
	if err != nil {
		return Principal{}, err
	}

	db := s.DB.WithContext(ctx)
	found := manager{PasswordHash: string(dummyHash)}
	if err := db.Where("email = ?", email).Limit(1).Find(&found).Error; err != nil {
		return Principal{}, err
	}
	if bcrypt.CompareHashAndPassword([]byte(found.PasswordHash), []byte(input.Password)) != nil || found.ID == uuid.Nil {
		return Principal{}, errInvalidCredentials
	}
	if err := s.Limiter.Release(ctx, ipAttempt, emailAttempt); err != nil {
		return Principal{}, err
	}
	return s.startVerifiedSession(db, found)
}

// startVerifiedSession refuses if the password was replaced while bcrypt verified it. The row lock
// makes a later replacement wait, so that it ends this session with the others.
func (s *Service) startVerifiedSession(db *gorm.DB, verified manager) (principal Principal, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		err := database.LockRows(tx).Take(&manager{}, "id = ? AND password_hash = ?", verified.ID, verified.PasswordHash).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errInvalidCredentials
		}
		if err != nil {
			return err
		}
		principal, err = s.startSession(tx, verified)
		return err
	})
	return principal, err
}
