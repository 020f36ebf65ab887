package phoneplan_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestAPhoneGetsOnlyItsOwnRecords(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	colleague := day.Manager.AddWorkday("Marek Nowak")
	colleague.Record(colleague.NewShiftOps()...)
	colleague.Phone.PushAccepted(apitest.NewRequestOp(object{"assignmentId": colleague.AssignmentID}, "11:00", "12:00"))

	pulled := day.Phone.PullPlan()

	require.Len(t, pulled.Assignments, 1)
	assert.Equal(t, day.AssignmentID, pulled.Assignments[0].ID)
	require.Len(t, pulled.Sites, 1)
	assert.Equal(t, day.SiteID, pulled.Sites[0].ID)
	assert.Equal(t, []api.PlanTimeEntry{}, pulled.TimeEntries)
	assert.Equal(t, []api.PlanCorrectionRequest{}, pulled.CorrectionRequests)
}

func TestThePlanHoldsNoRateAndNoRecordedPosition(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	start := day.NewStartOp("08:00")
	day.Record(start, apitest.NewFixOp(start.RecordID, "start", parseTime("08:00")).With(object{"lat": 50.93771}))

	body := string(day.Phone.Get(apitest.PlanPath).RequireSuccess().Body)

	assert.NotContains(t, body, "Cents")
	assert.NotContains(t, body, "50.93771")
}

func TestAnOvernightAssignmentFollowsDaylightSavingTime(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	for date, expectedHours := range map[string]float64{"2027-01-13": 8, "2027-03-27": 7, "2027-10-30": 9} {
		day.Manager.CreateAssignment(day.EmployeeID, day.SiteID, object{"date": date, "plannedStart": "22:00", "plannedEnd": "06:00"})

		assignment := apitest.Decode[api.Plan](day.Phone.Get("/plan?from=" + date + "&to=" + date)).Assignments[0]

		assert.Equal(t, expectedHours, assignment.EndsAt.Sub(assignment.StartsAt).Hours(), date)
	}
}

func TestEntriesStartWithTheFirstDayOfTheMonth(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	newYear := apitest.ParseInstant("2027-01-01T00:00:00+01:00")
	day.Phone.RecordShift(day.AssignmentID, newYear.Add(-time.Hour), newYear)
	januaryID := day.Phone.RecordShift(day.AssignmentID, newYear, newYear.Add(time.Hour))

	entries := day.Phone.PullPlan().TimeEntries

	require.Len(t, entries, 1)
	assert.Equal(t, januaryID, entries[0].ID)
}

func TestAnOldOpenEntryIsRestoredWithItsDeletedSite(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	startedAt := apitest.ParseInstant("2026-08-03T06:00:00Z")
	start := apitest.NewStartOp(day.AssignmentID, startedAt)
	day.Record(start, apitest.NewPauseOp(start.RecordID, startedAt.Add(time.Hour)))
	day.Manager.Delete("/assignments/" + day.AssignmentID.String()).RequireSuccess()
	day.Manager.Delete("/sites/" + day.SiteID.String()).RequireSuccess()

	pulled := day.Phone.PullPlan()

	assert.Empty(t, pulled.Assignments)
	assert.Equal(t, api.TimeEntryStatusPaused, pulled.TimeEntries[0].Status)
	assert.Equal(t, "Praxis am Park", pulled.Sites[0].Name)
	assert.Equal(t, api.UtcOffset{From: startedAt, OffsetMinutes: 120}, pulled.UtcOffsets[0])
}

func TestThePhoneLearnsThatAnOldOpenEntryWasClosed(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	startedAt := apitest.ParseInstant("2026-08-03T06:00:00Z")
	entry := day.Record(apitest.NewStartOp(day.AssignmentID, startedAt))

	day.Manager.CorrectTimeEntry(entry.ID, startedAt, startedAt.Add(time.Hour))

	pulled := day.Phone.PullPlan().TimeEntries[0]
	assert.Equal(t, api.TimeEntryStatusDone, pulled.Status)
	assert.Nil(t, pulled.Corrections[0].PreviousWorkedSeconds)
}

func TestThePhoneSeesEachCorrectionWithItsReason(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entry := day.Record(day.NewShiftOps()...)
	day.Manager.CorrectTimeEntry(entry.ID, parseTime("08:00"), parseTime("09:00"))
	day.Manager.VoidTimeEntry(entry.ID)

	pulled := day.Phone.PullPlan().TimeEntries[0]

	now := day.Server.Clock.Now()
	assert.True(t, pulled.Voided)
	assert.Equal(t, []api.PlanCorrection{
		{CreatedAt: now, Reason: "Confirmed by the client", PreviousWorkedSeconds: new(6300), WorkedSeconds: 3600},
		{CreatedAt: now, Reason: "Started by mistake", PreviousWorkedSeconds: new(3600), WorkedSeconds: 0},
	}, pulled.Corrections)
}

func TestUTCOffsetsReachAYearPastTheRange(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	assert.Equal(t, []api.UtcOffset{
		{From: apitest.ParseInstant("2026-12-31T23:00:00Z"), OffsetMinutes: 60},
		{From: apitest.ParseInstant("2027-03-28T01:00:00Z"), OffsetMinutes: 120},
		{From: apitest.ParseInstant("2027-10-31T01:00:00Z"), OffsetMinutes: 60},
	}, day.Phone.PullPlan().UtcOffsets)
}

func TestUTCOffsetsCrossTheEndOfALeapYear(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	offsets := apitest.Decode[api.Plan](day.Phone.Get("/plan?from=2040-12-01&to=2040-12-31")).UtcOffsets

	require.Len(t, offsets, 3)
	assert.Equal(t, apitest.ParseInstant("2041-03-31T01:00:00Z"), offsets[1].From)
}

func TestPlanStatementsDoNotDependOnRows(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	countStatements := func() int { return day.Server.CountStatements(func() { day.Phone.PullPlan() }) }
	day.RecordSpan("05:00", "06:00")
	expectedCount := countStatements()

	for range 5 {
		other := day.Manager.CreateAssignment(day.EmployeeID, day.Manager.CreateSite("Hotel Domblick").ID)
		entryID := day.Phone.RecordShift(other.ID, parseTime("08:00"), parseTime("10:00"), parseTime("09:00"), parseTime("09:15"))
		day.Manager.CorrectTimeEntry(entryID, parseTime("08:00"), parseTime("09:00"))
	}

	assert.Equal(t, expectedCount, countStatements())
}
