package plan_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func (f fixture) getToday() api.TodaySchedule {
	return apitest.Decode[api.TodaySchedule](f.Get("/schedule/today"))
}

func (f fixture) listTodayDates() (dates []string) {
	for _, assignment := range f.getToday().Schedule.Assignments {
		dates = append(dates, string(assignment.Date))
	}
	return dates
}

func TestTodayShowsTodayAndWhatWasMissedYesterday(t *testing.T) {
	f := newFixture(t)
	for _, date := range []string{"2027-01-10", "2027-01-11", "2027-01-12", "2027-01-13"} {
		f.createAssignment(object{"date": date})
	}

	assert.Equal(t, []string{"2027-01-11", "2027-01-12"}, f.listTodayDates())
}

func TestTodayShowsAShiftOfYesterdayOnlyIfItEndedToday(t *testing.T) {
	f := newFixture(t)
	phone := f.SignInPhone(f.ayseID)
	morning, night := f.createAssignment(object{"date": "2027-01-11"}), f.createAssignment(object{"date": "2027-01-11", "plannedStart": "18:30"})
	phone.RecordShift(morning.ID, morning.StartsAt, morning.EndsAt)
	phone.RecordShift(night.ID, night.StartsAt, apitest.ParseWallTime("07:10"))

	assignments := f.getToday().Schedule.Assignments

	require.Len(t, assignments, 1)
	assert.Equal(t, night.ID, assignments[0].ID)
	assert.Equal(t, api.AssignmentStatusDone, assignments[0].Status)
}

func TestTodayShowsAnOpenEntryOfAnyDate(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment(object{"date": "2027-01-04"})

	f.SignInPhone(f.ayseID).PushAccepted(apitest.NewStartOp(created.ID, created.StartsAt))

	assert.Equal(t, []string{"2027-01-04"}, f.listTodayDates())
	assert.Empty(t, f.getToday().UnplannedEntries)
}

func TestTodayShowsAnOpenEntryWhoseAssignmentWasDeleted(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment()
	start := apitest.NewStartOp(created.ID, created.StartsAt)
	f.SignInPhone(f.ayseID).PushAccepted(start)
	f.Delete(getAssignmentPath(created.ID)).RequireSuccess()

	today := f.getToday()

	require.Len(t, today.UnplannedEntries, 1)
	assert.Equal(t, start.RecordID, today.UnplannedEntries[0].ID)
	assert.True(t, today.UnplannedEntries[0].NeedsReview)
	assert.Equal(t, "Praxis am Park", today.Schedule.Sites[0].Name)
}

func TestTodayShowsTheNextSixDaysThatNeedCover(t *testing.T) {
	f := newFixture(t)
	f.createAssignment(object{"date": "2027-01-18"})
	f.createAssignment(object{"date": "2027-01-19"})

	f.CreateAbsence(f.ayseID, api.AbsenceKindHoliday, "2027-01-18", "2027-01-24")

	assert.Equal(t, []string{"2027-01-18"}, f.listTodayDates())
}

func TestAnEntryThatIsOpenForOver14HoursNeedsReview(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.Record(day.NewStartOp("08:00"))

	day.Server.Clock.Set(apitest.ParseWallTime("22:01"))

	today := apitest.Decode[api.TodaySchedule](day.Manager.Get("/schedule/today"))
	assert.True(t, today.Schedule.Assignments[0].TimeEntry.NeedsReview)
}
