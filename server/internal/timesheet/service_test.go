package timesheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

// shiftStart is Monday 4 January 2027, 08:00 in Berlin.
var shiftStart = apitest.ParseInstant("2027-01-04T08:00:00+01:00")

// addShift records 08:00 to 10:00 with a pause from 09:00 to 09:15, for a new employee and site.
func addShift(manager *apitest.Manager, employeeName, siteName string) (api.Employee, api.TimeEntry) {
	employee := manager.CreateEmployee(employeeName)
	return employee, manager.CreateTimeEntry(employee.ID, manager.CreateSite(siteName).ID,
		shiftStart, shiftStart.Add(2*time.Hour), shiftStart.Add(time.Hour), shiftStart.Add(75*time.Minute))
}

func listSummaries(manager *apitest.Manager, month string) []api.TimesheetSummary {
	return apitest.Decode[api.TimesheetList](manager.Get("/timesheets?month=" + month)).Items
}

func TestFormerEmployeeIsListedOnlyInMonthsWithEntries(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	employee, _ := addShift(manager, "Marek Nowak", "Kita Sonnenhof")

	manager.Delete("/employees/" + employee.ID.String()).RequireSuccess()

	january := listSummaries(manager, "2027-01")
	require.Len(t, january, 1)
	assert.True(t, january[0].Employee.Former)
	assert.Equal(t, 6300, january[0].Totals.WorkedSeconds)
	assert.Empty(t, listSummaries(manager, "2027-02"))
}

func TestVoidedEntryCountsInNoTotal(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	_, entry := addShift(manager, "Marek Nowak", "Kita Sonnenhof")

	manager.VoidTimeEntry(entry.ID)

	assert.Zero(t, listSummaries(manager, "2027-01")[0].Totals)
}

func TestAbsenceDaysAppearInTheirMonth(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	employee := manager.CreateEmployee("Olena Koval")
	manager.CreateAbsence(employee.ID, api.AbsenceKindSick, "2027-01-30", "2027-02-03")

	timesheet := apitest.Decode[api.Timesheet](manager.Get("/employees/" + employee.ID.String() + "/timesheet?month=2027-01"))

	assert.Equal(t, 2, timesheet.Summary.SickDayCount)
	require.Len(t, timesheet.Days, 2)
	assert.Equal(t, api.AbsenceKindSick, *timesheet.Days[0].Absence)
}

func TestMalformedMonthIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).RegisterCompany().Get("/timesheets?month=2027-13").RequireInvalid("month", "invalid")
}

func TestStatementCountIsIndependentOfTheRows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	addShift(manager, "Marek Nowak", "Kita Sonnenhof")
	expectedCount := server.CountStatements(func() { listSummaries(manager, "2027-01") })

	addShift(manager, "Olena Koval", "Fitwerk Süd")
	addShift(manager, "Ioana Popa", "Autohaus Rhein")

	assert.Equal(t, expectedCount, server.CountStatements(func() { listSummaries(manager, "2027-01") }))
}

func TestSharedTimeCountsOnceAfterAChangeOfTimeZone(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	createEntry := func(start, stop string) {
		day.Manager.CreateTimeEntry(day.EmployeeID, day.SiteID,
			apitest.ParseInstant("2027-01-04T"+start+":00Z"), apitest.ParseInstant("2027-01-04T"+stop+":00Z"))
	}
	createEntry("23:10", "23:30") // 5 January in Berlin
	day.Manager.Patch("/company", apitest.Object{"timeZone": "Europe/London"}).RequireSuccess()
	createEntry("23:15", "23:25") // 4 January in London
	createEntry("23:40", "23:50")

	timesheet := apitest.Decode[api.Timesheet](day.Manager.Get("/employees/" + day.EmployeeID.String() + "/timesheet?month=2027-01"))

	assert.Equal(t, 30*60, timesheet.Summary.Totals.WorkedSeconds)
}
