package plan

import (
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/patch"
)

// UpdateAssignment changes the fields that input holds. Of a series, it changes this occurrence only.
func (s *Service) UpdateAssignment(ctx context.Context, companyID, id uuid.UUID, input api.AssignmentUpdate) (updated api.Assignment, err error) {
	err = s.changePlan(ctx, companyID, func(tx *transaction) error {
		stored, err := tx.findAssignment(id)
		if err != nil {
			return err
		}
		if err := requireVersion(stored.Version, input.Version); err != nil {
			return err
		}
		assignment, err := tx.applyUpdate(stored, input)
		if err != nil {
			return err
		}
		updated, err = tx.saveAndDescribe(assignment)
		return err
	})
	return updated, err
}

func (tx *transaction) applyUpdate(stored Assignment, input api.AssignmentUpdate) (Assignment, error) {
	assignment := stored
	patch.SetValue(&assignment.SiteID, input.SiteID)
	patch.SetValue(&assignment.Date, input.Date)
	patch.SetValue(&assignment.PlannedStart, input.PlannedStart)
	patch.SetValue(&assignment.PlannedEnd, input.PlannedEnd)
	patch.SetText(&assignment.Notes, input.Notes)
	// Another employee alone doesn't detach: a substitute still follows the series' times.
	if assignment.SeriesID != nil && assignment != stored {
		assignment.Detached = true
	}
	if err := validateTimes(assignment.PlannedStart, assignment.PlannedEnd); err != nil {
		return assignment, err
	}
	if assignment.SiteID != stored.SiteID {
		if err := tx.requireSite(assignment.SiteID); err != nil {
			return assignment, err
		}
	}
	if input.EmployeeID == nil || *input.EmployeeID == stored.EmployeeID {
		return assignment, nil
	}
	return tx.reassign(assignment, stored, *input.EmployeeID)
}

// reassign gives assignment to the employee, and records whom that employee substitutes for.
func (tx *transaction) reassign(assignment, stored Assignment, employeeID uuid.UUID) (Assignment, error) {
	assignment.EmployeeID = employeeID
	if stored.SubstitutedEmployeeID != nil && *stored.SubstitutedEmployeeID == employeeID {
		assignment.SubstitutedEmployeeID = nil // undoes the substitution, even for an inactive employee
		return assignment, nil
	}
	if err := tx.requireActiveEmployees("employeeId", employeeID); err != nil {
		return assignment, err
	}
	before, err := tx.describeAssignment(stored)
	if before.NeedsCover && stored.SubstitutedEmployeeID == nil {
		assignment.SubstitutedEmployeeID = &stored.EmployeeID
	}
	return assignment, err
}
