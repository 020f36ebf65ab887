package plan

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/collection"
)

// describeAssignments returns the assignments that query finds, with their derived fields, ordered
// by start. Overlaps are found among these only, and absences from from to to only.
func (s scope) describeAssignments(query *gorm.DB, from, to calendar.Date) ([]api.Assignment, error) {
	var rows []Assignment
	if err := query.Order("id").Find(&rows).Error; err != nil {
		return nil, err
	}
	entries, entriesErr := s.listEntries("assignment_id = ANY(?)", collection.CollectIDs(rows, getAssignmentID))
	employees, employeesErr := s.listEmployees(collection.CollectIDs(rows, getEmployeeID))
	absences, absencesErr := ListAbsences(s.db, s.company.ID, from, to)
	if err := cmp.Or(entriesErr, employeesErr, absencesErr); err != nil {
		return nil, err
	}
	entriesByAssignment := collection.GroupBy(entries, getEntryAssignmentID)
	employeesByID := collection.IndexBy(employees, func(employee plannedEmployee) uuid.UUID { return employee.ID })
	absencesByEmployee := collection.GroupBy(absences, getAbsentEmployeeID)

	assignments := make([]api.Assignment, len(rows))
	for index, row := range rows {
		assignments[index] = s.describeRow(row, employeesByID[row.EmployeeID], entriesByAssignment[row.ID], absencesByEmployee[row.EmployeeID])
	}
	slices.SortStableFunc(assignments, func(a, b api.Assignment) int { return a.StartsAt.Compare(b.StartsAt) })
	markOverlaps(assignments)
	return assignments, nil
}

func (s scope) describeRow(row Assignment, employee plannedEmployee, entries []recordedEntry, absences []Absence) api.Assignment {
	assignment := api.Assignment{
		ID:                    row.ID,
		EmployeeID:            row.EmployeeID,
		SiteID:                row.SiteID,
		Date:                  row.Date,
		PlannedStart:          row.PlannedStart,
		PlannedEnd:            row.PlannedEnd,
		Notes:                 row.Notes,
		Version:               row.Version,
		UpdatedAt:             row.UpdatedAt,
		SeriesID:              row.SeriesID,
		SeriesDate:            row.SeriesDate,
		SubstitutedEmployeeID: row.SubstitutedEmployeeID,
		Delivered:             employee.hasReceived(row, s.company.Zone),
		TimeEntry:             findCurrentEntry(entries, row.EmployeeID),
	}
	assignment.StartsAt, assignment.EndsAt = row.GetInterval(s.company.Zone)
	assignment.Status = s.deriveStatus(assignment)
	assignment.NeedsCover = isStartable(assignment.Status) && (!employee.Active || isAbsent(absences, row.Date))
	return assignment
}

// describeAssignment returns the stored state of row, which must not be deleted.
func (s scope) describeAssignment(row Assignment) (api.Assignment, error) {
	query := s.filterByDate(row.Date.AddDays(-1), row.Date.AddDays(1)).Where("employee_id = ?", row.EmployeeID)
	assignments, err := s.describeAssignments(query, row.Date, row.Date)
	if err != nil {
		return api.Assignment{}, err
	}
	index := slices.IndexFunc(assignments, func(assignment api.Assignment) bool { return assignment.ID == row.ID })
	return assignments[index], nil
}
