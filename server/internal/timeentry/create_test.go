package timeentry_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func postEntry(day *apitest.Workday, overrides object) apitest.Response {
	body := newCorrection("08:00", "10:00", "09:00", "09:15")
	body["employeeId"], body["siteId"] = day.EmployeeID, day.SiteID
	return day.Manager.Post("/time-entries", apitest.MergeObjects(body, overrides))
}

func TestAManagerCreatesAForgottenEntry(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	entry := apitest.Decode[api.TimeEntry](postEntry(day, object{"assignmentId": day.AssignmentID}))

	assert.Equal(t, 6300, entry.WorkedSeconds)
	assert.EqualValues(t, "2027-01-12", entry.Date)
	assert.Equal(t, &day.AssignmentID, entry.AssignmentID)
	assert.Equal(t, api.HistoryEventKindCreated, entry.History[0].Kind)
	assert.Equal(t, []api.GpsFix{}, entry.GpsFixes)
}

func TestAnEntryCanBeCreatedForAFormerEmployee(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.Manager.Delete("/employees/" + day.EmployeeID.String()).RequireSuccess()

	entry := apitest.Decode[api.TimeEntry](postEntry(day, nil))

	assert.Equal(t, "Ayşe Demir", entry.EmployeeName)
	assert.Nil(t, entry.Planned)
}

func TestTheOfflineOriginalOfAManualEntryFlagsBoth(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	manualID := apitest.Decode[api.TimeEntry](postEntry(day, nil)).ID

	assert.Equal(t, flags{"overlap"}, day.Record(day.NewShiftOps()...).Flags)
	assert.Equal(t, flags{"overlap"}, day.Manager.GetTimeEntry(manualID).Flags)
}

func TestANewEntryRefusesIDsThatAreNotTheCompanysOrTheEmployees(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	colleague, stranger := day.Manager.AddWorkday("Marek Nowak"), day.Server.RegisterCompany().AddWorkday("Olena Koval")

	for _, overrides := range []object{
		{"employeeId": stranger.EmployeeID},
		{"siteId": stranger.SiteID},
		{"assignmentId": stranger.AssignmentID},
		{"assignmentId": colleague.AssignmentID},
	} {
		postEntry(day, overrides).RequireError(http.StatusNotFound, "not_found")
	}

	assert.Zero(t, day.Server.CountRows("time_entries"))
}
