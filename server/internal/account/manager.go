package account

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
)

type manager struct {
	ID           uuid.UUID
	CompanyID    uuid.UUID
	Email        string
	PasswordHash string
	DisplayName  string
	CreatedAt    time.Time
	DeletedAt    gorm.DeletedAt
}

func normalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

func createManager(tx *gorm.DB, companyID uuid.UUID, email, displayName, passwordHash string) (manager, error) {
	created := manager{
		ID:           database.NewID(),
		CompanyID:    companyID,
		Email:        normalizeEmail(email),
		PasswordHash: passwordHash,
		DisplayName:  strings.TrimSpace(displayName),
	}
	err := tx.Create(&created).Error
	if database.IsUniqueViolation(err, "managers_email") {
		return manager{}, apperror.Conflict("email_taken", "email already has an account")
	}
	return created, err
}

// ListManagers returns the company's managers and open invitations.
func (s *Service) ListManagers(ctx context.Context, companyID uuid.UUID) (api.ManagerList, error) {
	db := s.DB.WithContext(ctx)
	list := api.ManagerList{Items: []api.Manager{}, Invitations: []api.Invitation{}}
	err := db.Model(&manager{}).Where("company_id = ?", companyID).Order("created_at").Find(&list.Items).Error
	if err != nil {
		return list, err
	}
	err = db.Model(&invitation{}).Where("company_id = ? AND expires_at > ?", companyID, s.Now()).
		Order("expires_at").Find(&list.Invitations).Error
	return list, err
}

// RemoveManager ends another manager's access, with the invitations that they sent.
func (s *Service) RemoveManager(ctx context.Context, principal Principal, managerID uuid.UUID) error {
	if managerID == principal.ManagerID {
		return apperror.Conflict("cannot_remove_self", "a manager cannot remove their own account")
	}
	// Under the lock, two managers who remove each other can't leave the company without one.
	err := company.RunLocked(s.DB.WithContext(ctx), principal.CompanyID, func(tx *gorm.DB, _ company.Company) error {
		if _, err := s.findPrincipal(tx, principal.SessionID); err != nil {
			return err
		}
		removal := tx.Where("id = ? AND company_id = ?", managerID, principal.CompanyID).Delete(&manager{})
		if err := database.RequireRow(removal, "manager"); err != nil {
			return err
		}
		if err := tx.Where("invited_by = ?", managerID).Delete(&invitation{}).Error; err != nil {
			return err
		}
		return endCredentials(tx, managerID, uuid.Nil)
	})
	if err != nil {
		return err
	}
	s.Events.NotifyAccessChanged(principal.CompanyID)
	s.Events.NotifyManagers(principal.CompanyID, api.LiveEventTypeCompanyChanged)
	return nil
}
