package plan

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/planversion"
)

// scope is one company's plan at one instant.
type scope struct {
	db      *gorm.DB
	company company.Company
	now     time.Time
	today   calendar.Date
}

// transaction is a scope that may write. It collects the events to publish after the commit.
type transaction struct {
	scope
	notifiedEmployeeIDs []uuid.UUID
	hasChangedEntries   bool
}

func newScope(db *gorm.DB, owner company.Company, now time.Time) scope {
	return scope{db: db, company: owner, now: now, today: owner.GetLocalDate(now)}
}

func (s *Service) openScope(ctx context.Context, companyID uuid.UUID) (scope, error) {
	db := s.DB.WithContext(ctx)
	owner, err := company.Get(db, companyID)
	if err != nil {
		return scope{}, err
	}
	return newScope(db, owner, s.Now()), nil
}

// changePlan runs apply under the company's row lock, which serialises all writes to one plan, so
// apply may read, decide and write without further locks.
func (s *Service) changePlan(ctx context.Context, companyID uuid.UUID, apply func(tx *transaction) error) error {
	var tx transaction
	err := company.RunLocked(s.DB.WithContext(ctx), companyID, func(db *gorm.DB, owner company.Company) error {
		tx.scope = newScope(db, owner, s.Now())
		return apply(&tx)
	})
	if err != nil {
		return err
	}
	s.Events.NotifyManagers(companyID, api.LiveEventTypePlanChanged)
	s.Events.NotifyPhones(tx.notifiedEmployeeIDs...)
	if tx.hasChangedEntries {
		s.Events.NotifyManagers(companyID, api.LiveEventTypeTimeEntriesChanged)
	}
	return nil
}

// incrementPlanVersions makes the employees' phones pull their plans again after the commit.
func (tx *transaction) incrementPlanVersions(employeeIDs ...uuid.UUID) (err error) {
	tx.notifiedEmployeeIDs, err = planversion.Increment(tx.db, tx.company.ID, employeeIDs...)
	return err
}

// filterByCompany starts a query on the rows of the scope's company.
func (s scope) filterByCompany() *gorm.DB {
	return s.db.Where("company_id = ?", s.company.ID)
}

// requireVersion refuses an edit that is based on another version. A nil expectedVersion passes.
func requireVersion(storedVersion int, expectedVersion *int) error {
	if expectedVersion != nil && *expectedVersion != storedVersion {
		return apperror.Conflict("stale_version",
			fmt.Sprintf("the edit is based on version %d, but version %d is stored", *expectedVersion, storedVersion))
	}
	return nil
}
