package plan_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/plan"
)

func TestSeriesCreatesAnAssignmentPerCrewMemberAndWeekday(t *testing.T) {
	f := newFixture(t)

	f.createSeries(object{"employeeIds": []uuid.UUID{f.ayseID, f.marekID}, "weekdays": []int{5, 1}, "lastDate": "2027-01-18"})

	assert.ElementsMatch(t,
		[]string{"01-15 08:00 Ayşe Demir", "01-15 08:00 Marek Nowak", "01-18 08:00 Ayşe Demir", "01-18 08:00 Marek Nowak"},
		f.summarizeSchedule("2027-01-11", "2027-02-14"))
}

func TestIntervalCountsAcrossAYearOf53Weeks(t *testing.T) {
	f := newFixture(t)

	f.createSeries(object{"firstDate": "2026-12-16", "intervalWeeks": 2})

	assert.Equal(t, []string{"2026-12-16", "2026-12-30", "2027-01-13"}, f.listDates("2026-12-14", "2027-01-24"))
}

func TestIntervalCountsFromTheFirstMatchingWeekday(t *testing.T) {
	f := newFixture(t)

	f.createSeries(object{"firstDate": "2027-01-15", "intervalWeeks": 4})

	assert.Equal(t, []string{"2027-01-20", "2027-02-17"}, f.listDates("2027-01-11", "2027-02-21"))
}

func TestSeriesKeepsItsWallTimeAcrossDaylightSaving(t *testing.T) {
	f := newFixture(t)

	f.createSeries()

	assert.Equal(t, apitest.ParseInstant("2027-03-24T07:00:00Z"), f.getOnlyAssignment("2027-03-24").StartsAt)
	assert.Equal(t, apitest.ParseInstant("2027-03-31T06:00:00Z"), f.getOnlyAssignment("2027-03-31").StartsAt)
}

// countPhoneAssignments counts what Ayşe's phone pulls for the week of today and the 4 after it.
func (f fixture) countPhoneAssignments(today string) int {
	f.Server.Clock.Set(apitest.ParseInstant(today + "T08:00:00Z"))
	f.SignIn()
	weekStart := calendar.Date(today).WeekStart()
	path := fmt.Sprintf("/plan?from=%s&to=%s", weekStart, weekStart.AddDays(34))
	return len(apitest.Decode[api.Plan](f.SignInPhone(f.ayseID).Get(path)).Assignments)
}

func TestPhoneHasFourWeeksAheadAfterFourMonthsWithoutAJob(t *testing.T) {
	f := newFixture(t)

	f.createSeries()

	assert.Equal(t, 5, f.countPhoneAssignments("2027-05-12"))
}

func TestJobExtendsASeriesOnce(t *testing.T) {
	f := newFixture(t)
	f.createSeries()
	f.Server.Clock.Set(apitest.ParseInstant("2027-07-01T08:00:00Z"))

	require.NoError(t, f.Server.RunJob(plan.RefreshSeriesJob))
	require.NoError(t, f.Server.RunJob(plan.RefreshSeriesJob))

	assert.Equal(t, 5, f.countPhoneAssignments("2027-07-01"))
}

func TestLookingAheadExtendsASeriesUpToTheLimit(t *testing.T) {
	f := newFixture(t)
	f.createSeries()

	beyondLimit := f.getSchedule("2099-01-01", "2099-01-31")

	assert.Empty(t, beyondLimit.Assignments)
	assert.EqualValues(t, "2028-01-23", beyondLimit.SeriesLimitDate)
	assert.Equal(t, []string{"2028-01-12", "2028-01-19"}, f.listDates("2028-01-10", "2028-01-30"))
}

func TestSeriesOfADeletedSiteIsNotExtended(t *testing.T) {
	f := newFixture(t)
	f.createSeries()

	f.Delete("/sites/" + f.siteID.String()).RequireSuccess()

	assert.Empty(t, f.listDates("2027-11-01", "2027-11-30"))
}

func TestSeriesOfADeletedEmployeeNeedsCoverUntilASuccessorIsNamed(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()

	f.Delete("/employees/" + f.ayseID.String()).RequireSuccess()
	assert.True(t, f.getOnlyAssignment("2027-11-03").NeedsCover)

	f.updateSeries(series.ID, object{"employeeIds": []uuid.UUID{f.marekID}})
	assert.False(t, f.getOnlyAssignment("2027-11-03").NeedsCover)
}

func TestCreateSeriesRefusals(t *testing.T) {
	f := newFixture(t)
	other := addFixture(f.Server)
	f.deactivateEmployee(f.marekID)
	post := func(overrides object) apitest.Response {
		return f.Post("/assignment-series", f.newSeriesBody(overrides))
	}

	post(object{"lastDate": "2027-01-12"}).RequireInvalid("lastDate", "before_start")
	post(object{"lastDate": "2027-01-14", "weekdays": []int{1}}).RequireInvalid("lastDate", "no_occurrence")
	post(object{"firstDate": "2020-01-01"}).RequireInvalid("firstDate", "out_of_range")
	post(object{"firstDate": "2030-01-01"}).RequireInvalid("firstDate", "out_of_range")
	post(object{"intervalWeeks": 5}).RequireInvalid("intervalWeeks", "too_large")
	post(object{"plannedEnd": "08:00"}).RequireInvalid("plannedEnd", "equals_start")
	post(object{"employeeIds": []uuid.UUID{f.ayseID, f.marekID}}).RequireInvalid("employeeIds", "inactive")
	post(object{"employeeIds": []uuid.UUID{f.ayseID, other.ayseID}}).RequireError(http.StatusNotFound, "not_found")
	post(object{"siteId": other.siteID}).RequireError(http.StatusNotFound, "not_found")
	assert.Zero(t, f.Server.CountRows("assignment_series"))
}

func TestAnotherCompanysSeriesIsNotFound(t *testing.T) {
	f := newFixture(t)
	other := addFixture(f.Server)
	series := f.createSeries()
	path := getSeriesPath(series.ID)

	other.Get(path).RequireError(http.StatusNotFound, "not_found")
	other.Put(path, other.newSeriesBody()).RequireError(http.StatusNotFound, "not_found")
	other.Delete(path+"?from=2027-01-13").RequireError(http.StatusNotFound, "not_found")
	assert.Equal(t, series, apitest.Decode[api.AssignmentSeries](f.Get(path)))
}

func TestLookingAheadExtendsMoreSeriesThanOneBatchHolds(t *testing.T) {
	f := newFixture(t)
	for range 51 {
		f.createSeries(object{"intervalWeeks": 4})
	}

	assert.Len(t, f.listAssignments("2027-07-28"), 51)
}
