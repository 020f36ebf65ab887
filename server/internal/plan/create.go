package plan

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/patch"
)

// CreateAssignment plans one assignment, on any date.
func (s *Service) CreateAssignment(ctx context.Context, companyID uuid.UUID, input api.NewAssignment) (created api.Assignment, err error) {
	assignment := Assignment{
		ID:           database.NewID(),
		CompanyID:    companyID,
		EmployeeID:   input.EmployeeID,
		SiteID:       input.SiteID,
		Date:         input.Date,
		PlannedStart: input.PlannedStart,
		PlannedEnd:   input.PlannedEnd,
	}
	patch.SetText(&assignment.Notes, input.Notes)
	err = s.changePlan(ctx, companyID, func(tx *transaction) error {
		err := cmp.Or(
			validateTimes(input.PlannedStart, input.PlannedEnd),
			tx.requireActiveEmployees("employeeId", input.EmployeeID),
			tx.requireSite(input.SiteID),
		)
		if err != nil {
			return err
		}
		created, err = tx.saveAndDescribe(assignment)
		return err
	})
	return created, err
}

// saveAndDescribe saves the assignment and returns it as the console sees it.
func (tx *transaction) saveAndDescribe(assignment Assignment) (api.Assignment, error) {
	if err := tx.saveAssignments(assignment); err != nil {
		return api.Assignment{}, err
	}
	return tx.describeAssignment(assignment)
}
