package plan

import (
	"cmp"
	"context"
	"maps"
	"slices"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/database"
)

const maxScheduleDays = 42

// GetSchedule returns the company's plan from from to to.
func (s *Service) GetSchedule(ctx context.Context, companyID uuid.UUID, from, to calendar.Date) (api.Schedule, error) {
	if err := calendar.ValidateRange(from, to, maxScheduleDays, "to"); err != nil {
		return api.Schedule{}, err
	}
	plan, err := s.openRefreshedScope(ctx, companyID, to)
	if err != nil {
		return api.Schedule{}, err
	}
	// An overnight assignment can overlap one on the neighbouring day.
	assignments, err := plan.describeAssignments(plan.filterByDate(from.AddDays(-1), to.AddDays(1)), from, to)
	if err != nil {
		return api.Schedule{}, err
	}
	assignments = slices.DeleteFunc(assignments, func(assignment api.Assignment) bool {
		return assignment.Date < from || assignment.Date > to
	})
	return plan.buildSchedule(assignments, nil, from, to)
}

// buildSchedule adds the absences and holidays from from to to, and every employee and site that
// those, the assignments or the entries refer to.
func (s scope) buildSchedule(assignments []api.Assignment, entries []api.ScheduleEntry, from, to calendar.Date) (api.Schedule, error) {
	schedule := api.Schedule{
		Assignments:     assignments,
		Employees:       []api.ScheduleEmployee{},
		Sites:           []api.ScheduleSite{},
		Absences:        []api.Absence{},
		Holidays:        s.listHolidays(from, to),
		SeriesLimitDate: s.getSeriesLimitDate(),
	}
	absences, err := ListAbsences(s.db, s.company.ID, from, to)
	if err != nil {
		return schedule, err
	}
	employeeIDs, siteIDs := collectReferences(assignments, entries)
	employees, employeesErr := s.listEmployees(append(employeeIDs, collection.CollectIDs(absences, getAbsentEmployeeID)...))
	sitesErr := s.filterByCompany().Table("sites").Select("id, name, address").
		Where("id = ANY(?)", siteIDs).Order("name, id").Find(&schedule.Sites).Error
	for _, employee := range employees {
		schedule.Employees = append(schedule.Employees, employee.toAPI())
	}
	for _, absence := range absences {
		schedule.Absences = append(schedule.Absences, absence.ToAPI())
	}
	return schedule, cmp.Or(employeesErr, sitesErr)
}

func collectReferences(assignments []api.Assignment, entries []api.ScheduleEntry) (employeeIDs, siteIDs database.UUIDArray) {
	for _, assignment := range assignments {
		employeeIDs, siteIDs = append(employeeIDs, assignment.EmployeeID), append(siteIDs, assignment.SiteID)
		if assignment.SubstitutedEmployeeID != nil {
			employeeIDs = append(employeeIDs, *assignment.SubstitutedEmployeeID)
		}
	}
	for _, entry := range entries {
		employeeIDs, siteIDs = append(employeeIDs, entry.EmployeeID), append(siteIDs, entry.SiteID)
	}
	return employeeIDs, siteIDs
}

func (s scope) listHolidays(from, to calendar.Date) []api.ScheduleHoliday {
	namesByDate := s.company.ListHolidays(from, to)
	holidays := []api.ScheduleHoliday{}
	for _, date := range slices.Sorted(maps.Keys(namesByDate)) {
		holidays = append(holidays, api.ScheduleHoliday{Date: date, Name: namesByDate[date]})
	}
	return holidays
}
