package phonesync_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/timeentry"
)

// pushRejected fails the test unless op is rejected, and returns the code.
func pushRejected(t *testing.T, phone *apitest.Phone, op apitest.Op) string {
	t.Helper()
	result := phone.Push(op).Results[0]
	require.Equal(t, api.SyncStatusRejected, result.Status, "payload: %v", op.Payload)
	return *result.Code
}

func listRejectedOps(day *apitest.Workday) []api.RejectedOp {
	return apitest.Decode[api.RejectedOpPage](day.Manager.Get("/rejected-ops")).Items
}

func TestAnInvalidOpIsRejectedWithItsCause(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := day.RecordSpan("06:00", "07:00").ID
	start, pause := day.NewStartOp("08:00"), apitest.NewPauseOp(entryID, parseTime("06:10"))
	fix := apitest.NewFixOp(entryID, "start", parseTime("06:00"))
	request := apitest.NewRequestOp(object{"timeEntryId": entryID}, "06:00", "08:00")
	testCases := []struct {
		op           apitest.Op
		expectedCode string
	}{
		{apitest.NewOp("sites", uuid.New(), object{}), "invalid_op"},
		{apitest.NewOp("time_entries", uuid.Nil, start.Payload), "invalid_op"},
		{start.With(object{"startedAt": nil}), "invalid_op"},
		{start.With(object{"startedAt": "yesterday"}), "invalid_op"},
		{start.With(object{"startedAt": "1969-12-31T23:59:59Z"}), "invalid_time"},
		{start.With(object{"stoppedAt": "9999-12-31T23:59:59-23:59"}), "invalid_time"},
		{start.With(object{"note": strings.Repeat("ü", 501)}), "note_too_long"},
		{start.With(object{"assignmentId": uuid.New()}), "unknown_assignment"},
		{start.With(object{"siteId": day.Manager.CreateSite("Hotel Domblick").ID}), "unknown_site"},
		{pause.With(object{"timeEntryId": nil}), "invalid_op"},
		{fix.With(object{"event": "lunch"}), "invalid_op"},
		{fix.With(object{"lat": 90.1}), "invalid_op"},
		{fix.With(object{"lng": nil}), "invalid_op"},
		{fix.With(object{"accuracyM": -1}), "invalid_op"},
		{request.With(object{"timeEntryId": nil}), "invalid_op"},
		{request.With(object{"reason": "overslept"}), "invalid_op"},
		{request.With(object{"stoppedAt": parseTime("05:00")}), "invalid_time"},
		{request.With(object{"stoppedAt": parseTime("06:01").AddDate(0, 0, 2)}), "invalid_time"},
		{request.With(object{"timeEntryId": nil, "assignmentId": uuid.New()}), "unknown_assignment"},
	}

	for _, testCase := range testCases {
		assert.Equal(t, testCase.expectedCode, pushRejected(t, day.Phone, testCase.op), "payload: %v", testCase.op.Payload)
	}

	assert.Len(t, listRejectedOps(day), len(testCases))
	assert.Equal(t, 1, day.Server.CountRows("time_entries"))
}

func TestANoteOf500CharactersIsAccepted(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	note := strings.Repeat("👍", 500)

	assert.Equal(t, note, *day.Record(day.NewStartOp("08:00").With(object{"note": note})).Note)
}

func TestMalformedOpsDoNotFailTheBatch(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := []any{nil, 7, "text", []int{1}, object{"id": "first\x00", "table": 3}, day.NewStartOp("08:00")}

	response := apitest.Decode[api.SyncResponse](day.Phone.Post("/sync", object{"deviceTime": parseTime("20:00"), "ops": ops}))

	assert.Equal(t, []api.SyncStatus{"rejected", "rejected", "rejected", "rejected", "rejected", "accepted"}, listStatuses(response))
	assert.Equal(t, "first\x00", response.Results[4].ID)
}

func TestARejectedOpKeepsItsTimesForTheManager(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	note := "\x00" + strings.Repeat("x", 501)

	pushRejected(t, day.Phone, day.NewStartOp("08:00").With(object{"stoppedAt": parseTime("10:00"), "note": note}))

	kept := listRejectedOps(day)[0]
	assert.Equal(t, "Ayşe Demir", kept.EmployeeName)
	assert.Equal(t, parseTime("08:00"), *kept.StartedAt)
	assert.Equal(t, parseTime("10:00"), *kept.EndedAt)
	assert.Contains(t, kept.Payload, `\u0000`+note[1:])
}

func TestTheOpsOfARejectedEntryAreRejectedInAnyBatch(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := apitest.NewShiftOps(uuid.New(), parseTime("08:00"), parseTime("10:00"), parseTime("09:00"), parseTime("09:15"))

	assert.Equal(t, []api.SyncStatus{"rejected", "rejected"}, listStatuses(day.Phone.Push(ops[1], ops[0])))
	assert.Equal(t, "entry_rejected", pushRejected(t, day.Phone, ops[2]))
}

func TestARejectedStopDoesNotRejectTheOtherOpsOfItsEntry(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()

	response := day.Phone.Push(ops[stopIndex].With(object{"stoppedAt": "soon"}), ops[2], ops[0])

	assert.Equal(t, []api.SyncStatus{"rejected", "accepted", "accepted"}, listStatuses(response))
}

func TestAReplayDoesNotBringBackADismissedOp(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	op := apitest.NewStartOp(uuid.New(), parseTime("08:00"))
	day.Phone.Push(op, op)
	day.Manager.Post("/rejected-ops/"+listRejectedOps(day)[0].ID.String()+"/dismiss", nil).RequireSuccess()

	pushRejected(t, day.Phone, op)

	assert.Empty(t, listRejectedOps(day))
	assert.Equal(t, 1, day.Server.CountRows("rejected_ops"))
}

func TestARejectedPositionIsKeptInTheErasableColumnOnly(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	pushRejected(t, day.Phone, apitest.NewFixOp(uuid.New(), "lunch", parseTime("08:00")))

	var kept timeentry.RejectedOp
	require.NoError(t, day.Server.DB.Take(&kept).Error)
	assert.NotContains(t, kept.Payload, "50.9375")
	assert.JSONEq(t, `{"lat": 50.9375, "lng": 6.9603}`, *kept.Coordinates)
}

func createChildOps(entryID uuid.UUID) []apitest.Op {
	return []apitest.Op{
		apitest.NewPauseOp(entryID, parseTime("08:30")),
		apitest.NewFixOp(entryID, "stop", parseTime("08:30")),
		apitest.NewRequestOp(object{"timeEntryId": entryID}, "08:00", "09:00"),
	}
}

func TestAnOpOnAColleaguesEntryIsRejected(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkday(t)
	colleague := owner.Manager.AddWorkday("Marek Nowak")

	for _, op := range createChildOps(owner.RecordSpan("08:00", "10:00").ID) {
		assert.Equal(t, "entry_rejected", pushRejected(t, colleague.Phone, op))
	}
}

func TestAnOpOnAnotherCompanysEntryIsAnsweredAsForAnUnknownEntry(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkday(t)
	stranger := owner.Server.RegisterCompany().AddWorkday("Olena Koval")

	for _, op := range createChildOps(owner.RecordSpan("08:00", "10:00").ID) {
		assert.Equal(t, api.SyncStatusRetry, stranger.Phone.Push(op).Results[0].Status)
	}
}

func TestATakenFixIDInANewShiftRejectsOnlyThatFix(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	firstStart, secondStart := day.NewStartOp("08:00"), day.NewStartOp("11:00")
	fix := apitest.NewFixOp(firstStart.RecordID, "start", parseTime("08:00"))
	day.Phone.PushAccepted(firstStart, fix)

	results := day.Phone.Push(secondStart, fix.With(object{"timeEntryId": secondStart.RecordID})).Results

	assert.Equal(t, api.SyncStatusAccepted, results[0].Status)
	assert.Equal(t, new("id_conflict"), results[1].Code)
}

func TestAPhoneCannotTouchAnotherEmployeesRecords(t *testing.T) {
	t.Parallel()
	owner := apitest.NewWorkday(t)
	ops := owner.NewShiftOps()[:resumeIndex]
	request := apitest.NewRequestOp(object{"timeEntryId": ops[0].RecordID}, "08:00", "10:00")
	before := owner.Record(append(ops, request)...)

	for _, other := range []*apitest.Workday{owner.Manager.AddWorkday("Marek Nowak"), owner.Server.RegisterCompany().AddWorkday("Olena Koval")} {
		ownEntryID := other.RecordSpan("08:00", "10:00").ID
		for _, testCase := range []struct {
			op           apitest.Op
			expectedCode string
		}{
			{owner.NewStartOp("11:00"), "unknown_assignment"},
			{other.NewStartOp("11:00").With(object{"siteId": owner.SiteID}), "unknown_site"},
			{ops[0].With(object{"assignmentId": other.AssignmentID, "stoppedAt": parseTime("09:00")}), "id_conflict"},
			{ops[1].With(object{"timeEntryId": ownEntryID}), "id_conflict"},
			{ops[2].With(object{"timeEntryId": ownEntryID, "endedAt": parseTime("09:30")}), "id_conflict"},
			{request, "id_conflict"},
		} {
			assert.Equal(t, testCase.expectedCode, pushRejected(t, other.Phone, testCase.op))
		}
	}

	assert.Equal(t, before, owner.Manager.GetTimeEntry(before.ID))
}

func TestABatchOutsideTheLimitsIsRefusedWhole(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	now, start := day.Server.Clock.Now(), day.NewStartOp("08:00")

	day.Phone.Post("/sync", object{"ops": []apitest.Op{start}}).RequireInvalid("deviceTime", "required")
	day.Phone.Post("/sync", object{"deviceTime": now}).RequireInvalid("ops", "required")
	day.Phone.Post("/sync", object{"deviceTime": now, "ops": make([]object, 501)}).RequireInvalid("ops", "too_long")
	day.Phone.Post("/sync", []byte(`{"ops": [`)).RequireError(http.StatusBadRequest, "invalid_request")

	assert.Zero(t, day.Server.CountRows("time_entries")+day.Server.CountRows("rejected_ops"))
}
