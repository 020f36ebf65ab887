package phonesync_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/timeentry"
)

// The indexes of Workday.NewShiftOps.
const (
	startFixIndex = 1
	resumeIndex   = 4
	stopIndex     = 6
)

func TestASecondValueForASetFieldGoesIntoTheHistory(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		opIndex int
		fields  object
	}{
		"stop":         {stopIndex, object{"stoppedAt": parseTime("11:00")}},
		"start":        {stopIndex, object{"startedAt": parseTime("07:00")}},
		"note":         {stopIndex, object{"note": "Second phone"}},
		"end of pause": {resumeIndex, object{"endedAt": parseTime("09:45")}},
		"position":     {startFixIndex, object{"lat": 52.52}},
	} {
		day := apitest.NewWorkday(t)
		ops := day.NewShiftOps()
		ops[stopIndex] = ops[stopIndex].With(object{"note": "First phone"})
		before := day.Record(ops...)

		day.Phone.PushAccepted(ops[testCase.opIndex].With(testCase.fields))

		after := day.Manager.GetTimeEntry(before.ID)
		require.Len(t, after.History, 1, name)
		assert.Equal(t, ops[testCase.opIndex].RecordID, after.History[0].DeviceRecord.RecordID, name)
		before.Flags, before.NeedsReview, before.History, before.Version = flags{"sync_conflict"}, true, after.History, after.Version
		assert.Equal(t, before, after, name)
	}
}

func TestAReplayedConflictAddsNoHistoryAndKeepsTheReviewMark(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()
	secondStop := ops[stopIndex].With(object{"stoppedAt": parseTime("11:00")})
	reviewed := day.Manager.ReviewTimeEntry(day.Record(append(ops, secondStop)...).ID)

	assert.Equal(t, reviewed, day.Record(secondStop.With(object{})))
}

func TestAFurtherConflictClearsTheReviewMark(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()
	day.Manager.ReviewTimeEntry(day.Record(append(ops, ops[stopIndex].With(object{"stoppedAt": parseTime("11:00")}))...).ID)

	assert.True(t, day.Record(ops[stopIndex].With(object{"stoppedAt": parseTime("12:00")})).NeedsReview)
}

func TestDeviceDataAfterACorrectionChangesNoTime(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()
	day.Manager.CorrectTimeEntry(day.Record(ops[:2]...).ID, parseTime("08:00"), parseTime("08:30"))

	entry := day.Record(ops...)

	assert.Equal(t, 1800, entry.WorkedSeconds)
	assert.Empty(t, entry.Pauses)
	assert.Equal(t, flags{"sync_conflict"}, entry.Flags)
	assert.Len(t, entry.GpsFixes, 4)
	require.Len(t, entry.History, 4)
	assert.Equal(t, parseTime("10:00"), *entry.History[1].DeviceRecord.EndedAt)
}

func TestAReplayAfterACorrectionIsNoConflict(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()
	entryID := day.Record(ops...).ID
	day.Manager.CorrectTimeEntry(entryID, parseTime("07:00"), parseTime("11:00"))
	corrected := day.Manager.CorrectTimeEntry(entryID, parseTime("07:30"), parseTime("11:00"))

	assert.Equal(t, corrected, day.Record(ops...))
}

func TestAStopAfterAVoidAsksForReview(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	start := day.NewStartOp("08:00")
	day.Manager.VoidTimeEntry(day.Record(start).ID)

	entry := day.Record(start.With(object{"stoppedAt": parseTime("10:00")}))

	assert.Zero(t, entry.WorkedSeconds)
	assert.True(t, entry.Voided)
	assert.True(t, entry.NeedsReview)
}

func TestAReplayDoesNotRestoreErasedCoordinates(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()
	day.Record(ops...)
	require.NoError(t, day.Server.DB.Exec("UPDATE gps_fixes SET lat = NULL, lng = NULL").Error)

	entry := day.Record(ops...)

	assert.Nil(t, entry.GpsFixes[0].Lat)
	assert.Empty(t, entry.History)
}

func TestAConflictingPositionIsKeptInTheErasableColumnOnly(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()

	day.Record(append(ops, ops[startFixIndex].With(object{"lat": 52.52}))...)

	var event timeentry.HistoryEvent
	require.NoError(t, day.Server.DB.Take(&event, "device_record::text NOT LIKE '%52.52%'").Error)
	assert.Equal(t, api.HistoryEventKindDeviceConflict, event.Kind)
	assert.JSONEq(t, `{"lat": 52.52, "lng": 6.9603}`, *event.Coordinates)
}
