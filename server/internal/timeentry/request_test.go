package timeentry_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

// pushRequest records the usual shift, and a request to stop it at the HH:mm stop.
func pushRequest(day *apitest.Workday, stop string) apitest.Op {
	ops := day.NewShiftOps()
	request := apitest.NewRequestOp(object{"timeEntryId": ops[0].RecordID}, "08:00", stop)
	day.Phone.PushAccepted(append([]apitest.Op{request}, ops...)...)
	return request
}

func decideRequest(manager *apitest.Manager, request apitest.Op, action string) apitest.Response {
	return manager.Post("/correction-requests/"+request.RecordID.String()+action, object{"reason": "Checked with the client"})
}

func listRequests(manager *apitest.Manager, query string) []api.CorrectionRequest {
	return apitest.Decode[api.CorrectionRequestPage](manager.Get("/correction-requests?" + query)).Items
}

func TestAPendingRequestShowsCurrentBesideProposedTime(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	pushRequest(day, "11:00")

	request := listRequests(day.Manager, "")[0]

	assert.Equal(t, "Ayşe Demir", request.EmployeeName)
	assert.Equal(t, 6300, request.TimeEntry.WorkedSeconds)
	assert.Equal(t, 9900, request.ProposedWorkedSeconds)
}

func TestAcceptingMakesACorrectionAndCutsThePauses(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	request := pushRequest(day, "09:10")

	entry := apitest.Decode[api.TimeEntry](decideRequest(day.Manager, request, "/accept"))

	assert.Equal(t, 3600, entry.WorkedSeconds)
	assert.Equal(t, parseTime("09:10"), *entry.Pauses[0].EndedAt)
	assert.Equal(t, "Checked with the client", *entry.History[0].Reason)
	assert.Equal(t, api.CorrectionRequestStatusAccepted, day.Phone.PullPlan().CorrectionRequests[0].Status)
}

func TestAPauseThatTheStopEndedDoesNotGrowWithALaterStop(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	stop := day.NewStartOp("08:00").With(object{"stoppedAt": parseTime("09:15")})
	request := apitest.NewRequestOp(object{"timeEntryId": stop.RecordID}, "08:00", "10:00")
	day.Record(stop, apitest.NewPauseOp(stop.RecordID, parseTime("09:00")), request)

	assert.Equal(t, 6300, apitest.Decode[api.TimeEntry](decideRequest(day.Manager, request, "/accept")).WorkedSeconds)
}

func TestAcceptingARequestWithoutAnEntryCreatesIt(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	request := apitest.NewRequestOp(object{"assignmentId": day.AssignmentID, "reason": "forgot_start"}, "08:00", "10:00")
	day.Phone.PushAccepted(request)

	entry := apitest.Decode[api.TimeEntry](decideRequest(day.Manager, request, "/accept"))

	assert.Equal(t, 7200, entry.WorkedSeconds)
	assert.Equal(t, &day.AssignmentID, entry.AssignmentID)
	assert.Equal(t, entry.ID, listRequests(day.Manager, "status=accepted")[0].TimeEntry.ID)
}

func TestThePhoneSeesWhyARequestWasDeclined(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	decideRequest(day.Manager, pushRequest(day, "11:00"), "/decline").RequireSuccess()

	pulled := day.Phone.PullPlan()
	assert.Equal(t, "Checked with the client", *pulled.CorrectionRequests[0].DeclineReason)
	assert.Equal(t, 6300, pulled.TimeEntries[0].WorkedSeconds)
}

func TestAReplayDoesNotReopenADecidedRequest(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	request := apitest.NewRequestOp(object{"assignmentId": day.AssignmentID, "note": "Flat battery"}, "08:00", "10:00")
	day.Phone.PushAccepted(request)
	decideRequest(day.Manager, request, "/accept").RequireSuccess()

	day.Phone.PushAccepted(request)

	assert.Empty(t, listRequests(day.Manager, ""))
}

func TestARequestIsDecidedOnce(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	request := pushRequest(day, "11:00")
	decideRequest(day.Manager, request, "/accept").RequireSuccess()

	for _, action := range []string{"/accept", "/decline"} {
		decideRequest(day.Manager, request, action).RequireError(http.StatusConflict, "request_decided")
	}

	assert.Equal(t, 1, day.Server.CountRows("history_events"))
}

func TestARequestForAVoidedEntryStaysPending(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	request := pushRequest(day, "11:00")
	day.Manager.VoidTimeEntry(listRequests(day.Manager, "")[0].TimeEntry.ID)

	decideRequest(day.Manager, request, "/accept").RequireError(http.StatusConflict, "entry_voided")

	assert.Len(t, listRequests(day.Manager, ""), 1)
}

func TestAnotherCompanyCannotSeeOrDecideARequest(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	request := pushRequest(day, "11:00")
	stranger := day.Server.RegisterCompany()

	for _, action := range []string{"/accept", "/decline"} {
		decideRequest(stranger, request, action).RequireError(http.StatusNotFound, "not_found")
	}

	assert.Empty(t, listRequests(stranger, ""))
	require.Len(t, listRequests(day.Manager, ""), 1)
}
