package account

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/mail"
	"klarzeit/server/internal/ratelimit"
)

const invitationLifetime = 7 * 24 * time.Hour

var invitationsPerCompany = ratelimit.Rule{Name: "invitation", Limit: 20, Window: 24 * time.Hour}

type invitation struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	InvitedBy uuid.UUID
	Email     string
	TokenHash []byte
	ExpiresAt time.Time
}

// InviteManager mails an invitation link. It replaces an earlier invitation to the same address.
func (s *Service) InviteManager(ctx context.Context, principal Principal, input api.MailRequest) (api.Invitation, error) {
	if _, err := s.Limiter.Reserve(ctx, invitationsPerCompany, principal.CompanyID.String()); err != nil {
		return api.Invitation{}, err
	}
	link, tokenHash := s.createLink("/accept-invitation")
	created := invitation{
		ID:        database.NewID(),
		CompanyID: principal.CompanyID,
		InvitedBy: principal.ManagerID,
		Email:     normalizeEmail(input.Email),
		TokenHash: tokenHash,
		ExpiresAt: s.Now().Add(invitationLifetime),
	}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		inviting, err := company.Get(tx, principal.CompanyID)
		if err != nil {
			return err
		}
		if err := storeInvitation(tx, created); err != nil {
			return err
		}
		_, err = s.Outbox.Enqueue(tx, invitationMails.compose(input,
			"{link}", link, "{manager}", principal.DisplayName, "{company}", inviting.Name))
		return err
	})
	if err != nil {
		return api.Invitation{}, err
	}
	s.Jobs.Trigger(mail.SendJobName)
	return api.Invitation{ID: created.ID, Email: created.Email, ExpiresAt: created.ExpiresAt}, nil
}

func storeInvitation(tx *gorm.DB, created invitation) error {
	var managerCount int64
	err := tx.Model(&manager{}).Where("company_id = ? AND email = ?", created.CompanyID, created.Email).
		Count(&managerCount).Error
	if err != nil {
		return err
	}
	if managerCount > 0 {
		return apperror.Conflict("already_manager", "email belongs to a manager of this company")
	}
	return tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "company_id"}, {Name: "email"}},
		DoUpdates: clause.AssignmentColumns([]string{"id", "invited_by", "token_hash", "expires_at"}),
	}).Create(&created).Error
}

// RevokeInvitation invalidates an invitation's link.
func (s *Service) RevokeInvitation(ctx context.Context, companyID, invitationID uuid.UUID) error {
	deletion := s.DB.WithContext(ctx).Where("id = ? AND company_id = ?", invitationID, companyID).Delete(&invitation{})
	return database.RequireRow(deletion, "invitation")
}

// AcceptInvitation creates the invited manager and signs them in.
func (s *Service) AcceptInvitation(ctx context.Context, input api.InvitationAcceptance) (principal Principal, err error) {
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var accepted invitation
		if err := s.consumeToken(tx, input.Token, &accepted); err != nil {
			return err
		}
		passwordHash, err := s.hashPassword(input.Password, "password")
		if err != nil {
			return err
		}
		invited, err := createManager(tx, accepted.CompanyID, accepted.Email, input.DisplayName, passwordHash)
		if err != nil {
			return err
		}
		principal, err = s.startSession(tx, invited)
		return err
	})
	if err != nil {
		return Principal{}, err
	}
	s.Events.NotifyManagers(principal.CompanyID, api.LiveEventTypeCompanyChanged)
	return principal, nil
}
