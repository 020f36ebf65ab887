package plan

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/idempotency"
	"klarzeit/server/internal/patch"
)

// CreateAssignment plans one assignment, on any date.
func (s *Service) CreateAssignment(ctx context.Context, companyID uuid.UUID, idempotencyKey *string, input api.NewAssignment) (created api.Assignment, err error) {
	err = s.changePlan(ctx, companyID, func(tx *transaction) error {
		request := idempotency.Request{CompanyID: companyID, Key: idempotencyKey, Input: input, Records: tx.db.Model(&Assignment{}).Where("deleted_at IS NULL")}
		id, err := idempotency.CreateOnce(tx.db, request, func() (uuid.UUID, error) { return tx.insertAssignment(input) })
		if err != nil {
			return err
		}
		assignment, err := tx.findAssignment(id)
		if err != nil {
			return err
		}
		created, err = tx.describeAssignment(assignment)
		return err
	})
	return created, err
}

func (tx *transaction) insertAssignment(input api.NewAssignment) (uuid.UUID, error) {
	err := cmp.Or(
		validateTimes(input.PlannedStart, input.PlannedEnd),
		tx.requireActiveEmployees("employeeId", input.EmployeeID),
		tx.requireSite(input.SiteID),
	)
	if err != nil {
		return uuid.Nil, err
	}
	assignment := Assignment{
		ID:           database.NewID(),
		CompanyID:    tx.company.ID,
		EmployeeID:   input.EmployeeID,
		SiteID:       input.SiteID,
		Date:         input.Date,
		PlannedStart: input.PlannedStart,
		PlannedEnd:   input.PlannedEnd,
	}
	patch.SetText(&assignment.Notes, input.Notes)
	return assignment.ID, tx.saveAssignments(assignment)
}
