package plan

import (
	"cmp"
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/collection"
)

const (
	// siteHistoryDays is how far back an assignment counts as knowing its site.
	siteHistoryDays = 180
	// MinRest is the time between two working days that ArbZG §5 requires.
	MinRest = 11 * time.Hour
)

// FindSubstitutes returns the employees who are free for the assignment, the best suited first.
func (s *Service) FindSubstitutes(ctx context.Context, companyID, assignmentID uuid.UUID) (api.SubstituteList, error) {
	list := api.SubstituteList{Items: []api.Substitute{}}
	plan, err := s.openScope(ctx, companyID)
	if err != nil {
		return list, err
	}
	target, err := plan.findAssignment(assignmentID)
	if err != nil {
		return list, err
	}
	var assignments []Assignment
	weekStart := target.Date.WeekStart()
	_, endsAt := target.GetInterval(plan.company.Zone)
	assignmentsErr := plan.filterByDate(weekStart.AddDays(-1), weekStart.AddDays(7)).Find(&assignments).Error
	absences, absencesErr := ListAbsences(plan.db, companyID, target.Date, plan.company.GetLocalDate(endsAt.Add(-time.Second)))
	employees, employeesErr := plan.listEmployees(nil)
	siteCounts, siteCountsErr := plan.countRecentAssignments(target)
	if err := cmp.Or(assignmentsErr, absencesErr, employeesErr, siteCountsErr); err != nil {
		return list, err
	}

	assignmentsByEmployee, absencesByEmployee := collection.GroupBy(assignments, getEmployeeID), collection.GroupBy(absences, getAbsentEmployeeID)
	var rested, unrested []api.Substitute
	for _, employee := range employees {
		planned := assignmentsByEmployee[employee.ID]
		if employee.ID == target.EmployeeID || len(absencesByEmployee[employee.ID]) > 0 || plan.hasAssignmentWithin(0, planned, target) {
			continue
		}
		substitute := api.Substitute{
			Employee:            employee.toAPI(),
			SiteAssignmentCount: siteCounts[employee.ID],
			WeekPlannedSeconds:  plan.sumWeekSeconds(planned, weekStart),
		}
		if plan.shortensRest(planned, target) {
			unrested = append(unrested, substitute)
		} else {
			rested = append(rested, substitute)
		}
	}
	for _, group := range [][]api.Substitute{rested, unrested} {
		slices.SortStableFunc(group, compareSubstitutes)
		list.Items = append(list.Items, group...)
	}
	return list, nil
}

// compareSubstitutes orders by knowing the site, then by the least planned time.
func compareSubstitutes(a, b api.Substitute) int {
	return cmp.Or(
		cmp.Compare(min(b.SiteAssignmentCount, 1), min(a.SiteAssignmentCount, 1)),
		cmp.Compare(a.WeekPlannedSeconds, b.WeekPlannedSeconds),
	)
}

// countRecentAssignments returns, by employee, the number of recent assignments at target's site.
func (s scope) countRecentAssignments(target Assignment) (map[uuid.UUID]int, error) {
	var employeeIDs []uuid.UUID
	err := s.filterByDate(s.today.AddDays(-siteHistoryDays), s.today).Model(&Assignment{}).
		Where("site_id = ?", target.SiteID).Pluck("employee_id", &employeeIDs).Error
	countsByEmployee := map[uuid.UUID]int{}
	for _, employeeID := range employeeIDs {
		countsByEmployee[employeeID]++
	}
	return countsByEmployee, err
}

// shortensRest reports whether target leaves less than MinRest to an assignment of another date.
func (s scope) shortensRest(assignments []Assignment, target Assignment) bool {
	otherDates := slices.DeleteFunc(slices.Clone(assignments), func(assignment Assignment) bool { return assignment.Date == target.Date })
	return s.hasAssignmentWithin(MinRest, otherDates, target)
}

// hasAssignmentWithin reports whether one of assignments overlaps target, widened by margin at both ends.
func (s scope) hasAssignmentWithin(margin time.Duration, assignments []Assignment, target Assignment) bool {
	targetStartsAt, targetEndsAt := target.GetInterval(s.company.Zone)
	return slices.ContainsFunc(assignments, func(assignment Assignment) bool {
		startsAt, endsAt := assignment.GetInterval(s.company.Zone)
		return isOverlapping(startsAt, endsAt, targetStartsAt.Add(-margin), targetEndsAt.Add(margin))
	})
}

func (s scope) sumWeekSeconds(assignments []Assignment, weekStart calendar.Date) int {
	var total time.Duration
	for _, assignment := range assignments {
		if assignment.Date.WeekStart() == weekStart {
			startsAt, endsAt := assignment.GetInterval(s.company.Zone)
			total += endsAt.Sub(startsAt)
		}
	}
	return int(total.Seconds())
}
