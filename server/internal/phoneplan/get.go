package phoneplan

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/phonetoken"
	"klarzeit/server/internal/timeentry"
)

const maxRangeDays = 200

// deliveryState is what an unchanged pull reads, in its only statement.
type deliveryState struct {
	isRevoked        bool
	planVersion      int64
	deliveredVersion int64
	lastContactAt    *time.Time
}

// GetPlan returns the plan and its ETag. The plan is nil if params.IfNoneMatch holds that ETag.
func (s *Service) GetPlan(ctx context.Context, phone phonetoken.Identity, params api.GetPlanParams) (pulled *api.Plan, etag string, err error) {
	if err := calendar.ValidateRange(params.From, params.To, maxRangeDays, "to"); err != nil {
		return nil, "", err
	}
	db := s.DB.WithContext(ctx)
	state, err := readDeliveryState(db, phone)
	if err != nil {
		return nil, "", err
	}
	if state.isRevoked {
		return nil, "", apperror.Revoked()
	}
	// A proxy may weaken the ETag with the prefix W/, and the header may list several.
	if params.IfNoneMatch == nil || !strings.Contains(*params.IfNoneMatch, formatETag(phone, state.planVersion, params)) {
		err = database.ReadSnapshot(db, func(tx *gorm.DB) (err error) {
			pulled, err = readPlan(tx, phone, params.From, params.To)
			return err
		})
		if err != nil {
			return nil, "", err
		}
		state.planVersion = pulled.Version
	}
	return pulled, formatETag(phone, state.planVersion, params), s.recordDelivery(db, phone, state)
}

func formatETag(phone phonetoken.Identity, planVersion int64, params api.GetPlanParams) string {
	return fmt.Sprintf(`"%s.%d.%s.%s"`, phone.EmployeeID, planVersion, params.From, params.To)
}

func readDeliveryState(db *gorm.DB, phone phonetoken.Identity) (state deliveryState, err error) {
	err = db.Raw(`
		SELECT revoked_at IS NOT NULL OR deleted_at IS NOT NULL, plan_version, delivered_plan_version, last_contact_at
		FROM sign_in_codes JOIN employees ON employees.id = employee_id WHERE sign_in_codes.id = ?`, phone.CodeID).
		Row().Scan(&state.isRevoked, &state.planVersion, &state.deliveredVersion, &state.lastContactAt)
	if errors.Is(err, sql.ErrNoRows) {
		return state, apperror.Unauthenticated()
	}
	return state, err
}

// recordDelivery writes only when the delivered version rises or the last contact is stale.
func (s *Service) recordDelivery(db *gorm.DB, phone phonetoken.Identity, state deliveryState) error {
	now := s.Now()
	isNewVersion := state.planVersion > state.deliveredVersion
	if !isNewVersion && !timeentry.IsContactStale(state.lastContactAt, now) {
		return nil
	}
	err := db.Exec(`
		UPDATE employees SET delivered_plan_version = greatest(delivered_plan_version, ?), last_contact_at = ?
		WHERE id = ?`, state.planVersion, now, phone.EmployeeID).Error
	if err == nil && isNewVersion {
		s.Events.NotifyManagers(phone.CompanyID, api.LiveEventTypePlanDelivered)
	}
	return err
}
