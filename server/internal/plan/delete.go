package plan

import (
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
)

// DeleteAssignment soft-deletes the assignment. Its series never creates it again.
func (s *Service) DeleteAssignment(ctx context.Context, companyID, id uuid.UUID, expectedVersion *int) error {
	return s.changePlan(ctx, companyID, func(tx *transaction) error {
		assignment, err := tx.findAssignment(id)
		if err != nil {
			return err
		}
		if err := requireVersion(assignment.Version, expectedVersion); err != nil {
			return err
		}
		assignment.DeletedAt = &tx.now
		return tx.saveAssignments(assignment)
	})
}

// RestoreAssignment undoes DeleteAssignment. It is idempotent.
func (s *Service) RestoreAssignment(ctx context.Context, companyID, id uuid.UUID) (restored api.Assignment, err error) {
	err = s.changePlan(ctx, companyID, func(tx *transaction) error {
		var assignment Assignment
		if err := tx.filterByCompany().Take(&assignment, "id = ?", id).Error; err != nil {
			return database.MapNotFound(err, "assignment")
		}
		if err := tx.requireSite(assignment.SiteID); err != nil {
			return err
		}
		assignment.DeletedAt = nil
		restored, err = tx.saveAndDescribe(assignment)
		return err
	})
	return restored, err
}
