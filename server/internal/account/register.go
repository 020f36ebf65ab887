package account

import (
	"context"
	"time"

	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/ratelimit"
)

var registrationsPerIP = ratelimit.Rule{Name: "registration per IP", Limit: 100, Window: time.Hour}

// Register creates a company with its first manager, and signs the manager in.
func (s *Service) Register(ctx context.Context, input api.Registration, clientIP string) (principal Principal, err error) {
	if _, err := s.Limiter.Reserve(ctx, registrationsPerIP, clientIP); err != nil {
		return Principal{}, err
	}
	passwordHash, err := s.hashPassword(input.Password, "password")
	if err != nil {
		return Principal{}, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		companyID, err := company.Create(tx, input.Company)
		if err != nil {
			return err
		}
		owner, err := createManager(tx, companyID, input.Email, input.DisplayName, passwordHash)
		if err != nil {
			return err
		}
		principal, err = s.startSession(tx, owner)
		return err
	})
	return principal, err
}
