package phonesync_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

type flags = []api.TimeEntryFlag

const lat500MNorth = 50.9419966

func recordStartWithFix(day *apitest.Workday, fixFields object) api.TimeEntry {
	start := day.NewStartOp("08:00")
	return day.Record(start, apitest.NewFixOp(start.RecordID, "start", parseTime("08:00")).With(fixFields))
}

func TestAcceptanceCheck6AFixOutsideTheRadiusIsFar(t *testing.T) {
	t.Parallel()

	entry := recordStartWithFix(apitest.NewWorkday(t), object{"lat": lat500MNorth})

	assert.Equal(t, api.GpsFlagFar, entry.GpsFixes[0].Flag)
	assert.InDelta(t, 500, *entry.GpsFixes[0].DistanceM, 0.1)
	assert.Equal(t, flags{"far"}, entry.Flags)
	assert.True(t, entry.NeedsReview)
}

func TestAcceptanceCheck7AFixWithoutCoordinatesIsNoLocation(t *testing.T) {
	t.Parallel()

	entry := recordStartWithFix(apitest.NewWorkday(t), object{"lat": nil, "lng": nil, "accuracyM": nil})

	assert.Equal(t, api.TimeEntryStatusRunning, entry.Status)
	assert.Equal(t, api.GpsFlagNoLocation, entry.GpsFixes[0].Flag)
	assert.Equal(t, flags{"no_location"}, entry.Flags)
}

func TestAMockedInaccurateFixGivesBothFlags(t *testing.T) {
	t.Parallel()

	entry := recordStartWithFix(apitest.NewWorkday(t), object{"accuracyM": 150, "mocked": true})

	assert.Equal(t, flags{"low_accuracy", "mock_location"}, entry.Flags)
}

func TestASiteWithoutCoordinatesGivesNoDistance(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	unlocated := apitest.Decode[api.Site](day.Manager.Post("/sites", object{"name": "Kita", "clientName": "Stadt", "address": "Am Hof 1"}))
	day.AssignmentID = day.Manager.CreateAssignment(day.EmployeeID, unlocated.ID).ID

	entry := recordStartWithFix(day, object{"lat": lat500MNorth})

	assert.Nil(t, entry.GpsFixes[0].DistanceM)
	assert.Empty(t, entry.Flags)
}

func TestOnlyAnEntryOfMoreThan14HoursExceedsTheMaximum(t *testing.T) {
	t.Parallel()

	assert.Empty(t, apitest.NewWorkday(t).RecordSpan("05:00", "19:00").Flags)
	assert.Equal(t, flags{"max_duration_exceeded"}, apitest.NewWorkday(t).RecordSpan("05:00", "19:01").Flags)
}

func TestALateStopWithdrawsMaxDurationExceeded(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	start := day.NewStartOp("05:00")
	require.Equal(t, flags{"max_duration_exceeded"}, day.Record(start).Flags)

	assert.Empty(t, day.Record(start.With(object{"stoppedAt": parseTime("07:00")})).Flags)
}

func TestOverlapFlagsBothEntries(t *testing.T) {
	t.Parallel()
	for name, earlierSpan := range map[string][2]string{
		"its start": {"07:00", "08:01"}, "its end": {"09:59", "19:00"}, "inside": {"08:30", "09:00"}, "over 14 hours": {"00:00", "19:00"},
	} {
		day := apitest.NewWorkday(t)
		earlierID := day.RecordSpan(earlierSpan[0], earlierSpan[1]).ID

		assert.Contains(t, day.RecordSpan("08:00", "10:00").Flags, api.TimeEntryFlagOverlap, name)
		assert.Contains(t, day.Manager.GetTimeEntry(earlierID).Flags, api.TimeEntryFlagOverlap, name)
	}
}

func TestAdjacentEntriesAndThoseOfColleaguesDoNotOverlap(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.Manager.AddWorkday("Marek Nowak").RecordSpan("08:00", "10:00")
	day.RecordSpan("06:00", "08:00")
	day.RecordSpan("10:00", "12:00")

	assert.Empty(t, day.RecordSpan("08:00", "10:00").Flags)
}

func TestALateStopWithdrawsOnlyTheOverlapsThatItEnds(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	start := day.NewStartOp("08:00")
	day.Record(start)
	aloneID, pairedID := day.RecordSpan("11:00", "12:00").ID, day.RecordSpan("13:00", "15:00").ID
	day.RecordSpan("14:00", "16:00")
	require.Equal(t, flags{"overlap"}, day.Manager.GetTimeEntry(aloneID).Flags)

	assert.Empty(t, day.Record(start.With(object{"stoppedAt": parseTime("10:00")})).Flags)

	assert.Empty(t, day.Manager.GetTimeEntry(aloneID).Flags)
	assert.Equal(t, flags{"overlap"}, day.Manager.GetTimeEntry(pairedID).Flags)
}

func TestAnEntryOfADeletedAssignmentIsKeptAndFlagged(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	beforeID := day.RecordSpan("06:00", "07:00").ID

	day.Manager.Delete("/assignments/" + day.AssignmentID.String()).RequireSuccess()

	assert.Equal(t, flags{"assignment_deleted"}, day.RecordSpan("08:00", "10:00").Flags)
	assert.Equal(t, flags{"assignment_deleted"}, day.Manager.GetTimeEntry(beforeID).Flags)
}

func TestAnEntryOfAReassignedAssignmentStaysItsEmployees(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	substitute := day.Manager.CreateEmployee("Marek Nowak")
	day.Manager.Patch("/assignments/"+day.AssignmentID.String(), object{"employeeId": substitute.ID}).RequireSuccess()

	entry := day.RecordSpan("08:00", "10:00")

	assert.Equal(t, day.EmployeeID, entry.EmployeeID)
	assert.Equal(t, flags{"assignment_changed"}, entry.Flags)
}

func TestAnEntryKeepsTheSiteThatThePhoneShowed(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	newSite := day.Manager.CreateSite("Hotel Domblick", object{"lat": 52.52})
	day.Manager.Patch("/assignments/"+day.AssignmentID.String(), object{"siteId": newSite.ID}).RequireSuccess()
	start := day.NewStartOp("08:00").With(object{"siteId": day.SiteID})

	entry := day.Record(start, apitest.NewFixOp(start.RecordID, "start", parseTime("08:00")))

	assert.Equal(t, day.SiteID, entry.SiteID)
	assert.Equal(t, flags{"assignment_changed"}, entry.Flags)
}

func TestASlowPhoneClockIsStoredAsRecordedAndFlagged(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.Server.Clock.Set(parseTime("08:00"))
	start := day.NewStartOp("07:30")

	day.Phone.Post("/sync", object{"deviceTime": parseTime("07:30"), "ops": []apitest.Op{start}}).RequireSuccess()

	entry := day.Manager.GetTimeEntry(start.RecordID)
	assert.Equal(t, parseTime("07:30"), entry.StartedAt)
	assert.Equal(t, flags{"clock_skew"}, entry.Flags)
}

func TestAClockFiveMinutesAheadIsNotFlagged(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	start := day.NewStartOp("20:05")

	day.Phone.Post("/sync", object{"deviceTime": parseTime("20:05"), "ops": []apitest.Op{start}}).RequireSuccess()

	assert.Empty(t, day.Manager.GetTimeEntry(start.RecordID).Flags)
}

func TestAnEventInTheFutureOrOutOfOrderIsClockSkew(t *testing.T) {
	t.Parallel()
	for name, wallTimes := range map[string][4]string{
		"stop in the future":      {"19:00", "19:10", "19:20", "20:06"},
		"pause before the start":  {"08:00", "07:50", "08:10", "10:00"},
		"resume before the pause": {"08:00", "09:00", "08:50", "10:00"},
		"stop before the resume":  {"08:00", "09:00", "09:30", "09:10"},
	} {
		day := apitest.NewWorkday(t)
		ops := apitest.NewShiftOps(day.AssignmentID, parseTime(wallTimes[0]), parseTime(wallTimes[3]), parseTime(wallTimes[1]), parseTime(wallTimes[2]))

		assert.Equal(t, flags{"clock_skew"}, day.Record(ops...).Flags, name)
	}
}

func TestAClockThatRestartedIn1970StillStopsTheEntry(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	entry := day.Record(day.NewStartOp("08:00").With(object{"stoppedAt": time.Unix(60, 0)}))

	assert.Equal(t, api.TimeEntryStatusDone, entry.Status)
	assert.Zero(t, entry.WorkedSeconds)
	assert.Equal(t, flags{"clock_skew"}, entry.Flags)
}

func TestALatePauseOnAnInvoicedEntryIsFlagged(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := day.RecordSpan("08:00", "10:00").ID
	require.NoError(t, day.Server.DB.Exec("UPDATE time_entries SET invoiced_at = now()").Error)

	day.Phone.PushAccepted(apitest.NewPauseOp(entryID, parseTime("09:30")))

	assert.Equal(t, flags{"changed_after_invoice"}, day.Manager.GetTimeEntry(entryID).Flags)
}

func TestEachChangeOfAnInvoicedEntryNeedsItsOwnReview(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := day.RecordSpan("08:00", "10:00").ID
	require.NoError(t, day.Server.DB.Exec("UPDATE time_entries SET invoiced_at = now()").Error)
	day.Phone.PushAccepted(apitest.NewPauseOp(entryID, parseTime("09:55")))
	day.Manager.ReviewTimeEntry(entryID)

	day.Phone.PushAccepted(apitest.NewPauseOp(entryID, parseTime("08:10")).With(object{"endedAt": parseTime("09:00")}))

	assert.True(t, day.Manager.GetTimeEntry(entryID).NeedsReview)
}

func TestOnlyANewFlagClearsTheReviewMark(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := recordStartWithFix(day, object{"lat": lat500MNorth}).ID
	day.Manager.ReviewTimeEntry(entryID)

	day.Phone.PushAccepted(apitest.NewFixOp(entryID, "pause", parseTime("09:00")).With(object{"lat": lat500MNorth}))
	assert.False(t, day.Manager.GetTimeEntry(entryID).NeedsReview)

	day.Phone.PushAccepted(apitest.NewFixOp(entryID, "resume", parseTime("09:15")).With(object{"mocked": true}))
	assert.True(t, day.Manager.GetTimeEntry(entryID).NeedsReview)
}
