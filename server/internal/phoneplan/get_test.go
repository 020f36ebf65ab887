package phoneplan_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/employee"
)

type object = apitest.Object

var parseTime = apitest.ParseWallTime

// createCachingClient returns the phone as it pulls once it holds the current plan.
func createCachingClient(day *apitest.Workday) *apitest.Client {
	return day.Phone.WithHeader("If-None-Match", day.Phone.Get(apitest.PlanPath).RequireSuccess().Header.Get("ETag"))
}

func TestAnUnchangedPlanAnswers304WithOneStatement(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	client := createCachingClient(day)

	statementCount := day.Server.CountStatements(func() {
		assert.Equal(t, http.StatusNotModified, client.Get(apitest.PlanPath).Status)
	})

	assert.Equal(t, 1, statementCount)
}

func TestAnETagThatAProxyWeakenedStillMatches(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	etag := day.Phone.Get(apitest.PlanPath).Header.Get("ETag")

	assert.Equal(t, http.StatusNotModified, day.Phone.WithHeader("If-None-Match", "W/"+etag).Get(apitest.PlanPath).Status)
}

func TestAnETagHoldsForOneRangeAndEmployee(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	colleague := day.Manager.AddWorkday("Marek Nowak")
	client := createCachingClient(day)

	assert.Equal(t, http.StatusOK, client.Get("/plan?from=2027-01-11&to=2027-01-24").Status)
	assert.Equal(t, http.StatusOK, client.WithHeader("Authorization", "Bearer "+colleague.Phone.Token).Get(apitest.PlanPath).Status)
}

func TestEveryChangeOfThePlanChangesItsETag(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	start := day.NewStartOp("08:00")
	request := apitest.NewRequestOp(object{"timeEntryId": start.RecordID}, "08:00", "10:00")
	for index, change := range []func(){
		func() { day.Phone.PushAccepted(start) },
		func() { day.Phone.PushAccepted(apitest.NewFixOp(start.RecordID, "start", parseTime("08:00"))) },
		func() { day.Phone.PushAccepted(request) },
		func() {
			day.Manager.Post("/correction-requests/"+request.RecordID.String()+"/decline", object{"reason": "No"}).RequireSuccess()
		},
		func() { day.Manager.CorrectTimeEntry(start.RecordID, parseTime("08:00"), parseTime("09:00")) },
		func() { day.Manager.VoidTimeEntry(start.RecordID) },
		func() {
			day.Manager.CreateTimeEntry(day.EmployeeID, day.SiteID, parseTime("11:00"), parseTime("12:00"))
		},
		func() {
			day.Manager.Patch("/sites/"+day.SiteID.String(), object{"notes": "Side door"}).RequireSuccess()
		},
		func() {
			day.Manager.Patch("/employees/"+day.EmployeeID.String(), object{"name": "Ayşe Kaya"}).RequireSuccess()
		},
		func() { day.Manager.Delete("/assignments/" + day.AssignmentID.String()).RequireSuccess() },
	} {
		client := createCachingClient(day)

		change()

		assert.Equal(t, http.StatusOK, client.Get(apitest.PlanPath).Status, "change %d", index)
	}
}

func TestAPullRecordsItsDeliveryAndTellsTheConsole(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	socket := day.Manager.OpenSocket("/live")

	pulled := day.Phone.PullPlan()

	socket.WaitForEvent(api.LiveEventTypePlanDelivered)
	var deliveredVersion int64
	require.NoError(t, day.Server.DB.Raw("SELECT delivered_plan_version FROM employees").Scan(&deliveredVersion).Error)
	assert.Equal(t, pulled.Version, deliveredVersion)
}

func TestAnUnchangedPullStillCountsAsContact(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	client := createCachingClient(day)
	day.Server.Clock.Advance(2 * time.Minute)

	require.Equal(t, http.StatusNotModified, client.Get(apitest.PlanPath).Status)

	found, err := employee.Find(day.Server.DB, day.Manager.CompanyID, day.EmployeeID)
	require.NoError(t, err)
	assert.Equal(t, day.Server.Clock.Now(), *found.LastContactAt)
}

func TestARevokedPhoneGetsNoPlanEvenIfItIsUnchanged(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	client := createCachingClient(day)

	day.Manager.Delete("/employees/" + day.EmployeeID.String() + "/code").RequireSuccess()

	client.Get(apitest.PlanPath).RequireError(http.StatusForbidden, "revoked")
}

func TestARangeMustBeOrderedAndAtMost200Days(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	day.Phone.Get("/plan?from=2027-01-12&to=2027-01-11").RequireInvalid("to", "before_start")
	day.Phone.Get("/plan?from=2027-01-01&to=2027-07-20").RequireInvalid("to", "range_too_long")
}
