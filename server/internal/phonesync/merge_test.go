package phonesync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

type object = apitest.Object

var parseTime = apitest.ParseWallTime

func listStatuses(response api.SyncResponse) (statuses []api.SyncStatus) {
	for _, result := range response.Results {
		statuses = append(statuses, result.Status)
	}
	return statuses
}

func TestAcceptanceCheck3WorkedTimeExcludesThePause(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	entry := day.Record(day.NewShiftOps()...)

	assert.Equal(t, 6300, entry.WorkedSeconds)
	assert.Equal(t, api.TimeEntryStatusDone, entry.Status)
	assert.Empty(t, entry.Flags)
}

func TestAcceptanceCheck5AResentBatchLeavesOneEntryWithFourFixes(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()
	first := day.Record(ops...)

	second := day.Record(ops...)

	assert.Equal(t, first, second)
	assert.Len(t, second.GpsFixes, 4)
	assert.Equal(t, 1, day.Server.CountRows("time_entries"))
}

func TestStatusFollowsEachTimerEvent(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()

	for index, expectedStatus := range []api.TimeEntryStatus{"running", "paused", "running", "done"} {
		day.Phone.PushAccepted(ops[2*index : 2*index+2]...)

		assert.Equal(t, expectedStatus, day.Manager.GetTimeEntry(ops[0].RecordID).Status)
	}
}

func TestALateStartDoesNotReopenADoneEntry(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	start := day.NewStartOp("08:00")
	done := day.Record(start.With(object{"stoppedAt": parseTime("10:00"), "note": "Keys left at reception"}))

	assert.Equal(t, done, day.Record(start))
}

func TestAnOpenPauseEndsAtTheStop(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	stop := day.NewStartOp("08:00").With(object{"stoppedAt": parseTime("10:00")})

	entry := day.Record(stop, apitest.NewPauseOp(stop.RecordID, parseTime("09:30")))

	assert.Equal(t, 5400, entry.WorkedSeconds)
	assert.Equal(t, parseTime("10:00"), *entry.Pauses[0].EndedAt)
}

func TestOpsWaitForAnEntryThatHasNotArrived(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()
	request := apitest.NewRequestOp(object{"timeEntryId": ops[0].RecordID}, "08:00", "10:00")

	response := day.Phone.Push(ops[1], ops[2], request)

	assert.Equal(t, []api.SyncStatus{"retry", "retry", "retry"}, listStatuses(response))
	assert.Zero(t, day.Server.CountRows("rejected_ops"))
}

func TestDerivedFieldsOfAPayloadAreIgnored(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	colleague := day.Manager.CreateEmployee("Marek Nowak")
	stop := day.NewStartOp("08:00").With(object{
		"stoppedAt": parseTime("09:00"), "workedSeconds": 99999, "status": "running", "employeeId": colleague.ID, "corrected": true,
	})
	fix := apitest.NewFixOp(stop.RecordID, "start", parseTime("08:00")).With(object{"lat": 52.52, "flag": "ok", "distanceM": 0})

	entry := day.Record(stop, fix)

	assert.Equal(t, 3600, entry.WorkedSeconds)
	assert.Equal(t, day.EmployeeID, entry.EmployeeID)
	assert.False(t, entry.Corrected)
	assert.Equal(t, api.GpsFlagFar, entry.GpsFixes[0].Flag)
}

func TestInstantsAreWholeSeconds(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	start := day.NewStartOp("08:00")

	day.Record(start.With(object{"startedAt": parseTime("08:00").Add(999 * time.Millisecond)}))
	entry := day.Record(start.With(object{"startedAt": "2027-01-12T10:00:00+03:00"}))

	assert.Equal(t, parseTime("08:00"), entry.StartedAt)
	assert.Empty(t, entry.Flags)
}

func TestAnEntryBelongsToTheLocalDateOfItsStart(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	for _, testCase := range []struct {
		startedAt, stoppedAt, expectedDate string
		expectedSeconds                    int
	}{
		{"2027-07-04T22:30:00Z", "2027-07-04T23:30:00Z", "2027-07-05", 3600},
		{"2027-03-28T01:49:00+01:00", "2027-03-28T03:15:00+02:00", "2027-03-28", 26 * 60},
		{"2027-01-10T18:30:00+01:00", "2027-01-11T07:10:00+01:00", "2027-01-10", 12*3600 + 40*60},
	} {
		ops := apitest.NewShiftOps(day.AssignmentID, apitest.ParseInstant(testCase.startedAt), apitest.ParseInstant(testCase.stoppedAt))

		entry := day.Record(ops...)

		assert.EqualValues(t, testCase.expectedDate, entry.Date)
		assert.Equal(t, testCase.expectedSeconds, entry.WorkedSeconds)
	}
}

func TestANulCharacterInANoteDoesNotCostTheStop(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	entry := day.Record(day.NewStartOp("08:00").With(object{"stoppedAt": parseTime("10:00"), "note": "Raum\x00 12 👍"}))

	require.Equal(t, 7200, entry.WorkedSeconds)
	assert.Equal(t, "Raum 12 👍", *entry.Note)
}

func TestSyncNotifiesTheConsole(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	socket := day.Manager.OpenSocket("/live")

	day.Phone.PushAccepted(day.NewStartOp("08:00"))

	socket.WaitForEvent(api.LiveEventTypeTimeEntriesChanged)
}

func TestABatchTakesTwoStatementsWhateverItsSize(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	var manyOps []apitest.Op
	for dayCount := 1; dayCount <= 62; dayCount++ {
		startedAt := parseTime("08:00").AddDate(0, 0, -dayCount)
		manyOps = append(manyOps, apitest.NewShiftOps(day.AssignmentID, startedAt, startedAt.Add(2*time.Hour),
			startedAt.Add(time.Minute), startedAt.Add(time.Hour))...)
	}

	assert.Equal(t, 2, day.Server.CountStatements(func() { day.Phone.PushAccepted(day.NewStartOp("08:00")) }))
	assert.Equal(t, 2, day.Server.CountStatements(func() { day.Phone.PushAccepted(manyOps...) }))
}

func TestAReplayWritesNothing(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()
	day.Phone.PushAccepted(ops...)
	expectedRows := day.Server.HashRows()

	day.Phone.PushAccepted(ops...)

	assert.Equal(t, expectedRows, day.Server.HashRows())
}
