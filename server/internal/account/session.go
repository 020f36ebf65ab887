package account

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
)

// SessionLifetime is how long a sign-in lasts.
const SessionLifetime = 30 * 24 * time.Hour

// managerSession is the row that a cookie names, so that the server can end the session.
type managerSession struct {
	ID        uuid.UUID
	ManagerID uuid.UUID
	ExpiresAt time.Time
}

// Principal is a signed-in manager.
type Principal struct {
	SessionID   uuid.UUID
	ManagerID   uuid.UUID
	CompanyID   uuid.UUID
	Email       string
	DisplayName string
}

// Authenticate returns the manager of a session that has neither ended nor expired.
func (s *Service) Authenticate(ctx context.Context, sessionID uuid.UUID) (Principal, error) {
	return s.findPrincipal(s.DB.WithContext(ctx), sessionID)
}

// GetSession returns the signed-in manager with their company.
func (s *Service) GetSession(ctx context.Context, principal Principal) (api.Session, error) {
	found, err := company.Get(s.DB.WithContext(ctx), principal.CompanyID)
	return api.Session{
		Manager: api.Manager{ID: principal.ManagerID, Email: principal.Email, DisplayName: principal.DisplayName},
		Company: found.ToAPI(),
	}, err
}

// SignOut ends the principal's session.
func (s *Service) SignOut(ctx context.Context, principal Principal) error {
	if err := s.DB.WithContext(ctx).Delete(&managerSession{ID: principal.SessionID}).Error; err != nil {
		return err
	}
	s.Events.NotifyAccessChanged(principal.CompanyID)
	return nil
}

func (s *Service) findPrincipal(db *gorm.DB, sessionID uuid.UUID) (Principal, error) {
	var principal Principal
	err := db.Table("manager_sessions AS s").
		Select("s.id AS session_id, s.manager_id, m.company_id, m.email, m.display_name").
		Joins("JOIN managers AS m ON m.id = s.manager_id AND m.deleted_at IS NULL").
		Where("s.id = ? AND s.expires_at > ?", sessionID, s.Now()).Take(&principal).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Principal{}, apperror.Unauthenticated()
	}
	return principal, err
}

func (s *Service) startSession(db *gorm.DB, owner manager) (Principal, error) {
	session := managerSession{ID: uuid.New(), ManagerID: owner.ID, ExpiresAt: s.Now().Add(SessionLifetime)}
	return Principal{
		SessionID:   session.ID,
		ManagerID:   owner.ID,
		CompanyID:   owner.CompanyID,
		Email:       owner.Email,
		DisplayName: owner.DisplayName,
	}, db.Create(&session).Error
}

// endCredentials deletes the manager's reset tokens, and all sessions but keptSessionID.
func endCredentials(tx *gorm.DB, managerID, keptSessionID uuid.UUID) error {
	if err := tx.Where("manager_id = ?", managerID).Delete(&passwordReset{}).Error; err != nil {
		return err
	}
	return tx.Where("manager_id = ? AND id <> ?", managerID, keptSessionID).Delete(&managerSession{}).Error
}
