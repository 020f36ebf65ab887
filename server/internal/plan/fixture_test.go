package plan_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

type object = apitest.Object

// fixture is a company with two employees and a site, on Tuesday 2027-01-12 at 08:00.
type fixture struct {
	*apitest.Manager
	ayseID, marekID, siteID uuid.UUID
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	return addFixture(apitest.NewServer(t))
}

func addFixture(server *apitest.Server) fixture {
	manager := server.RegisterCompany()
	return fixture{
		Manager: manager,
		ayseID:  manager.CreateEmployee("Ayşe Demir").ID,
		marekID: manager.CreateEmployee("Marek Nowak").ID,
		siteID:  manager.CreateSite("Praxis am Park").ID,
	}
}

// createAssignment plans Ayşe at the site, by default today from 08:00 to 10:00.
func (f fixture) createAssignment(overrides ...object) api.Assignment {
	return f.CreateAssignment(f.ayseID, f.siteID, overrides...)
}

func (f fixture) updateAssignment(id uuid.UUID, changes object) api.Assignment {
	return apitest.Decode[api.Assignment](f.Patch(getAssignmentPath(id), changes))
}

// newSeriesBody repeats Ayşe every Wednesday from 2027-01-13, 08:00 to 10:00.
func (f fixture) newSeriesBody(overrides ...object) object {
	return apitest.MergeObjects(object{
		"employeeIds": []uuid.UUID{f.ayseID}, "siteId": f.siteID, "firstDate": "2027-01-13",
		"weekdays": []int{3}, "intervalWeeks": 1, "plannedStart": "08:00", "plannedEnd": "10:00",
	}, overrides...)
}

func (f fixture) createSeries(overrides ...object) api.AssignmentSeries {
	return apitest.Decode[api.AssignmentSeries](f.Post("/assignment-series", f.newSeriesBody(overrides...)))
}

func (f fixture) updateSeries(id uuid.UUID, overrides object) {
	f.Put(getSeriesPath(id), f.newSeriesBody(overrides)).RequireSuccess()
}

func (f fixture) deactivateEmployee(id uuid.UUID) {
	f.Patch("/employees/"+id.String(), object{"active": false}).RequireSuccess()
}

func (f fixture) getSchedule(from, to string) api.Schedule {
	return apitest.Decode[api.Schedule](f.Get("/schedule?from=" + from + "&to=" + to))
}

func (f fixture) listAssignments(date string) []api.Assignment {
	return f.getSchedule(date, date).Assignments
}

func (f fixture) getOnlyAssignment(date string) api.Assignment {
	f.Server.T.Helper()
	assignments := f.listAssignments(date)
	require.Len(f.Server.T, assignments, 1)
	return assignments[0]
}

// summarizeSchedule returns each assignment as "01-13 08:00 Ayşe Demir".
func (f fixture) summarizeSchedule(from, to string) (summaries []string) {
	schedule := f.getSchedule(from, to)
	namesByID := map[uuid.UUID]string{}
	for _, employee := range schedule.Employees {
		namesByID[employee.ID] = employee.Name
	}
	for _, assignment := range schedule.Assignments {
		summaries = append(summaries, fmt.Sprintf("%s %s %s", assignment.Date[5:], assignment.PlannedStart, namesByID[assignment.EmployeeID]))
	}
	return summaries
}

func (f fixture) listDates(from, to string) (dates []string) {
	for _, assignment := range f.getSchedule(from, to).Assignments {
		dates = append(dates, string(assignment.Date))
	}
	return dates
}

// recordShift has Ayşe's phone record 06:00 to 07:00 of today, and returns the entry's id.
func (f fixture) recordShift(assignmentID uuid.UUID) uuid.UUID {
	return f.SignInPhone(f.ayseID).RecordShift(assignmentID, apitest.ParseWallTime("06:00"), apitest.ParseWallTime("07:00"))
}

func getAssignmentPath(id uuid.UUID) string { return "/assignments/" + id.String() }

func getSeriesPath(id uuid.UUID) string { return "/assignment-series/" + id.String() }
