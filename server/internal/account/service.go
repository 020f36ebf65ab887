// Package account handles managers: registration, sessions, passwords and invitations.
package account

import (
	"context"
	"crypto/rand"
	"errors"
	"sync"

	"golang.org/x/crypto/bcrypt"

	"klarzeit/server/internal/jobs"
	"klarzeit/server/internal/platform"
)

// Service implements the account operations.
type Service struct {
	platform.Dependencies
	// getDummyHash is compared against for an unknown e-mail address, so that the reply takes as
	// long as for a known one.
	getDummyHash func() ([]byte, error)
}

// NewService returns the service.
func NewService(dependencies platform.Dependencies) *Service {
	return &Service{
		Dependencies: dependencies,
		getDummyHash: sync.OnceValues(func() ([]byte, error) {
			return bcrypt.GenerateFromPassword([]byte(rand.Text()), dependencies.BcryptCost)
		}),
	}
}

// ListJobs returns the job that deletes expired sessions, reset tokens and invitations.
func (s *Service) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "delete_expired_credentials", Schedule: "23 2 * * *", Run: func(ctx context.Context) error {
		deleteExpired := func(model any) error {
			return s.DB.WithContext(ctx).Where("expires_at <= ?", s.Now()).Delete(model).Error
		}
		return errors.Join(deleteExpired(&managerSession{}), deleteExpired(&passwordReset{}), deleteExpired(&invitation{}))
	}}}
}
