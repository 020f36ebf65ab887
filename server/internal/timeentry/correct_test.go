package timeentry_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

type (
	object = apitest.Object
	flags  = []api.TimeEntryFlag
)

var parseTime = apitest.ParseWallTime

func getEntryPath(id uuid.UUID, action string) string {
	return "/time-entries/" + id.String() + action
}

// newCorrection takes the start, the stop and the bounds of the pauses as HH:mm.
func newCorrection(start, stop string, pauseBounds ...string) object {
	var instants []time.Time
	for _, bound := range pauseBounds {
		instants = append(instants, parseTime(bound))
	}
	return apitest.NewCorrection(parseTime(start), parseTime(stop), instants...)
}

func TestACorrectionSetsStartStopAndPauses(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := day.Record(day.NewShiftOps()...).ID

	entry := day.Manager.CorrectTimeEntry(entryID, parseTime("07:00"), parseTime("11:00"), parseTime("08:00"), parseTime("08:30"))

	assert.Equal(t, 12600, entry.WorkedSeconds)
	require.Len(t, entry.Pauses, 1)
	assert.Equal(t, parseTime("08:00"), entry.Pauses[0].StartedAt)
	assert.True(t, entry.Corrected)
	assert.Len(t, entry.GpsFixes, 4)
}

func TestTheHistorySaysWhoWhenWhyBeforeAndAfter(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	recorded := day.Record(day.NewShiftOps()...)

	history := day.Manager.CorrectTimeEntry(recorded.ID, parseTime("08:00"), parseTime("09:00")).History

	require.Len(t, history, 1)
	assert.Equal(t, api.HistoryEvent{
		ID:          history[0].ID,
		Kind:        api.HistoryEventKindCorrected,
		ManagerName: new("Sabine Brandt"),
		CreatedAt:   day.Server.Clock.Now(),
		Reason:      new("Confirmed by the client"),
		Before:      &api.TimeEntryTimes{StartedAt: parseTime("08:00"), StoppedAt: new(parseTime("10:00")), WorkedSeconds: 6300, Pauses: recorded.Pauses},
		After:       &api.TimeEntryTimes{StartedAt: parseTime("08:00"), StoppedAt: new(parseTime("09:00")), WorkedSeconds: 3600, Pauses: []api.Pause{}},
	}, history[0])
}

func TestTheDatabaseKeepsTheHistoryAppendOnly(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.Manager.VoidTimeEntry(day.RecordSpan("08:00", "10:00").ID)

	for _, statement := range []string{
		"UPDATE history_events SET reason = 'Other'",
		"UPDATE history_events SET coordinates = '{}'",
		"DELETE FROM history_events",
		"TRUNCATE history_events",
	} {
		assert.ErrorContains(t, day.Server.DB.Exec(statement).Error, "append-only", statement)
	}
	assert.NoError(t, day.Server.DB.Exec("UPDATE history_events SET coordinates = NULL").Error)
}

func TestACorrectionClosesAnOpenEntry(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := day.Record(day.NewStartOp("05:00")).ID

	entry := day.Manager.CorrectTimeEntry(entryID, parseTime("05:00"), parseTime("07:00"))

	assert.Equal(t, api.TimeEntryStatusDone, entry.Status)
	assert.Empty(t, entry.Flags)
}

func TestCorrectingTheEndInTheRepeatedHourLeavesTheStart(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	recorded := day.Record(apitest.NewStartOp(day.AssignmentID, apitest.ParseInstant("2027-10-31T02:05:00+02:00")))

	entry := day.Manager.CorrectTimeEntry(recorded.ID, recorded.StartedAt, apitest.ParseInstant("2027-10-31T05:00:00+01:00"))

	assert.Equal(t, 3*3600+55*60, entry.WorkedSeconds)
	assert.Equal(t, recorded.StartedAt, entry.StartedAt)
}

func TestACorrectedStartMovesTheDate(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	entry := day.Manager.CorrectTimeEntry(day.RecordSpan("00:10", "02:00").ID, parseTime("00:00").Add(-time.Minute), parseTime("02:00"))

	assert.EqualValues(t, "2027-01-11", entry.Date)
}

func TestACorrectionMovesTheOverlapFlagWithIt(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	morningID, eveningID := day.RecordSpan("08:00", "10:00").ID, day.RecordSpan("17:00", "19:00").ID
	movedID := day.RecordSpan("09:00", "11:00").ID

	moved := day.Manager.CorrectTimeEntry(movedID, parseTime("16:00"), parseTime("18:00"))

	assert.Equal(t, flags{"overlap"}, moved.Flags)
	assert.Empty(t, day.Manager.GetTimeEntry(morningID).Flags)
	assert.Equal(t, flags{"overlap"}, day.Manager.GetTimeEntry(eveningID).Flags)
}

func TestCorrectingOrVoidingAnInvoicedEntryAsksForReview(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := day.RecordSpan("08:00", "10:00").ID
	require.NoError(t, day.Server.DB.Exec("UPDATE time_entries SET invoiced_at = now()").Error)

	assert.Equal(t, flags{"changed_after_invoice"}, day.Manager.CorrectTimeEntry(entryID, parseTime("08:00"), parseTime("09:00")).Flags)
	day.Manager.ReviewTimeEntry(entryID)
	assert.True(t, day.Manager.VoidTimeEntry(entryID).NeedsReview)
}

func TestACorrectionNamesTheInvalidField(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	recorded := day.Record(day.NewShiftOps()...)
	withoutReason := newCorrection("08:00", "10:00")
	withoutReason["reason"] = " "
	for _, testCase := range []struct {
		body                 object
		field, expectedCause string
	}{
		{withoutReason, "reason", "invalid"},
		{newCorrection("10:00", "10:00"), "stoppedAt", "before_start"},
		{apitest.NewCorrection(parseTime("08:00"), parseTime("08:01").AddDate(0, 0, 2)), "stoppedAt", "duration_too_long"},
		{newCorrection("08:00", "10:00", "09:15", "09:00"), "pauses.0.endedAt", "before_start"},
		{newCorrection("08:00", "10:00", "07:50", "08:10"), "pauses.0.startedAt", "outside_entry"},
		{newCorrection("08:00", "10:00", "09:50", "10:10"), "pauses.0.endedAt", "outside_entry"},
		{newCorrection("08:00", "10:00", "09:00", "09:30", "08:45", "09:10"), "pauses.1.startedAt", "overlapping"},
	} {
		day.Manager.Post(getEntryPath(recorded.ID, "/corrections"), testCase.body).RequireInvalid(testCase.field, testCase.expectedCause)
	}
	assert.Equal(t, recorded, day.Manager.GetTimeEntry(recorded.ID))
}

func TestAnActionOnAStaleVersionIsRefused(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()
	body := newCorrection("08:00", "09:00")
	body["version"] = day.Record(ops[0]).Version
	current := day.Record(ops...)

	for _, action := range []string{"/corrections", "/void", "/review"} {
		day.Manager.Post(getEntryPath(current.ID, action), body).RequireError(http.StatusConflict, "stale_version")
	}

	assert.Equal(t, current, day.Manager.GetTimeEntry(current.ID))
}

func TestAnotherCompanysEntryIsNotFound(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	recorded := day.Record(day.NewStartOp("05:00"))
	stranger := day.Server.RegisterCompany()

	stranger.Get(getEntryPath(recorded.ID, "")).RequireError(http.StatusNotFound, "not_found")
	for _, action := range []string{"/corrections", "/void", "/review"} {
		stranger.Post(getEntryPath(recorded.ID, action), newCorrection("08:00", "09:00")).RequireError(http.StatusNotFound, "not_found")
	}

	assert.Equal(t, recorded, day.Manager.GetTimeEntry(recorded.ID))
}

func TestACorrectionNotifiesThePhone(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := day.RecordSpan("08:00", "10:00").ID
	socket := day.Phone.OpenSocket("/plan/live")

	day.Manager.CorrectTimeEntry(entryID, parseTime("08:00"), parseTime("09:00"))

	socket.WaitForEvent(api.LiveEventTypePlanChanged)
}

func TestVoidingEndsAnOverlapAndKeepsTheTimesInTheHistory(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	keptID := day.RecordSpan("08:00", "10:00").ID

	voided := day.Manager.VoidTimeEntry(day.RecordSpan("09:00", "11:00").ID)

	assert.Zero(t, voided.WorkedSeconds)
	assert.Equal(t, 7200, voided.History[0].Before.WorkedSeconds)
	assert.Empty(t, voided.Flags)
	assert.Empty(t, day.Manager.GetTimeEntry(keptID).Flags)
}

func TestAVoidedEntryCannotBeChanged(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	voided := day.Manager.VoidTimeEntry(day.Record(day.NewStartOp("08:00")).ID)

	for _, action := range []string{"/corrections", "/void"} {
		day.Manager.Post(getEntryPath(voided.ID, action), newCorrection("08:00", "09:00")).RequireError(http.StatusConflict, "entry_voided")
	}

	assert.Equal(t, voided, day.Manager.GetTimeEntry(voided.ID))
}
