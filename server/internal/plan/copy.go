package plan

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
)

// CopyPreviousWeek copies the single assignments of the week before date into the week of date.
func (s *Service) CopyPreviousWeek(ctx context.Context, companyID uuid.UUID, date calendar.Date) (result api.WeekCopyResult, err error) {
	weekStart := date.WeekStart()
	if _, err := s.openRefreshedScope(ctx, companyID, weekStart.AddDays(6)); err != nil {
		return result, err
	}
	err = s.changePlan(ctx, companyID, func(tx *transaction) error {
		var sources, existing []Assignment
		var employeeIDs, siteIDs []uuid.UUID
		err := cmp.Or(
			tx.filterByDate(weekStart.AddDays(-7), weekStart.AddDays(-1)).Where("series_id IS NULL").Order("id").Find(&sources).Error,
			tx.filterByDate(weekStart, weekStart.AddDays(6)).Find(&existing).Error,
			tx.filterByCompany().Table("employees").Where("active AND deleted_at IS NULL").Pluck("id", &employeeIDs).Error,
			tx.filterByCompany().Table("sites").Where("deleted_at IS NULL").Pluck("id", &siteIDs).Error,
		)
		if err != nil {
			return err
		}
		var copies []Assignment
		for _, source := range sources {
			copied := copyToNextWeek(source, employeeIDs)
			if slices.Contains(employeeIDs, copied.EmployeeID) && slices.Contains(siteIDs, copied.SiteID) {
				copies = append(copies, copied)
			} else {
				result.SkippedCount++
			}
		}
		copies = excludeExisting(copies, existing)
		result.CreatedCount = len(copies)
		return tx.saveAssignments(copies...)
	})
	return result, err
}

// copyToNextWeek gives a covered assignment back to its usual employee, if that one is active.
func copyToNextWeek(source Assignment, activeEmployeeIDs []uuid.UUID) Assignment {
	copied := source
	copied.ID, copied.CopiedFromID, copied.SubstitutedEmployeeID = database.NewID(), &source.ID, nil
	copied.Date = source.Date.AddDays(7)
	if usualID := source.SubstitutedEmployeeID; usualID != nil && slices.Contains(activeEmployeeIDs, *usualID) {
		copied.EmployeeID = *usualID
	}
	return copied
}

// excludeExisting drops each copy that existing holds already, as an equal booking or as an
// earlier copy that has been edited since.
func excludeExisting(copies, existing []Assignment) []Assignment {
	isBooked, isCopied := map[booking]bool{}, map[uuid.UUID]bool{}
	for _, assignment := range existing {
		isBooked[assignment.getBooking()] = true
		if assignment.CopiedFromID != nil {
			isCopied[*assignment.CopiedFromID] = true
		}
	}
	return slices.DeleteFunc(copies, func(copied Assignment) bool {
		return isBooked[copied.getBooking()] || isCopied[*copied.CopiedFromID]
	})
}
