package timesheet

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/timeentry"
)

const hour = 3600

var berlin, _ = calendar.LoadZone("Europe/Berlin")

// createEntry takes the start, the end and then the bounds of each pause, as wall times that follow
// the start on date.
func createEntry(date calendar.Date, start, end calendar.WallTime, pauseBounds ...calendar.WallTime) timeentry.TimeEntry {
	startedAt, stoppedAt := calendar.ToInterval(date, start, end, berlin)
	entry := timeentry.TimeEntry{Date: date, StartedAt: startedAt, StoppedAt: &stoppedAt}
	for bounds := range slices.Chunk(pauseBounds, 2) {
		_, pausedAt := calendar.ToInterval(date, start, bounds[0], berlin)
		_, resumedAt := calendar.ToInterval(date, start, bounds[1], berlin)
		entry.Pauses = append(entry.Pauses, timeentry.Pause{StartedAt: pausedAt, EndedAt: &resumedAt})
	}
	return entry
}

// buildLastMonth builds the month of the last entry.
func buildLastMonth(state api.FederalState, entries ...timeentry.TimeEntry) api.Timesheet {
	owner := company.Company{Zone: berlin, FederalState: state, NightStart: "22:00", NightEnd: "05:00"}
	month := string(entries[len(entries)-1].Date[:len("2027-01")])
	return newPeriod(owner, month, entries[0].StartedAt).buildTimesheet(api.TimesheetEmployee{}, employeeRecords{entries: entries})
}

func TestOvernightEntryCountsOnItsFirstDay(t *testing.T) {
	days := buildLastMonth("NW", createEntry("2027-01-31", "18:30", "07:10")).Days

	require.Len(t, days, 1)
	assert.Equal(t, calendar.Date("2027-01-31"), days[0].Date)
	assert.Equal(t, 12*hour+40*60, days[0].Totals.WorkedSeconds)
}

func TestSurchargeHoursAreSplitByTheClockAndExcludePauses(t *testing.T) {
	saturdayNight := createEntry("2027-01-09", "20:00", "06:00", "23:45", "00:15")

	totals := buildLastMonth("NW", saturdayNight).Summary.Totals

	assert.Equal(t, api.TimesheetTotals{
		WorkedSeconds: 9.5 * hour, PauseSeconds: 0.5 * hour, NightSeconds: 6.5 * hour, SundaySeconds: 5.75 * hour,
	}, totals)
}

func TestNightHoursFollowDaylightSaving(t *testing.T) {
	for date, expectedHours := range map[calendar.Date]int{"2027-03-27": 6, "2027-10-30": 8} {
		totals := buildLastMonth("NW", createEntry(date, "22:00", "06:00")).Summary.Totals

		assert.Equal(t, expectedHours*hour, totals.NightSeconds, date)
	}
}

func TestEarlyHoursOfTheFirstDayAreNightHours(t *testing.T) {
	assert.Equal(t, hour, buildLastMonth("NW", createEntry("2027-02-01", "04:00", "06:00")).Summary.Totals.NightSeconds)
}

func TestHolidayHoursFollowTheFederalState(t *testing.T) {
	for state, expectedSeconds := range map[api.FederalState]int{"MV": 2 * hour, "BE": 2 * hour, "HH": 0} {
		totals := buildLastMonth(state, createEntry("2027-03-08", "08:00", "10:00")).Summary.Totals

		assert.Equal(t, expectedSeconds, totals.PublicHolidaySeconds, state)
	}
}

func TestHolidayHoursReachIntoTheNextYear(t *testing.T) {
	assert.Equal(t, 2*hour, buildLastMonth("NW", createEntry("2026-12-31", "22:00", "02:00")).Summary.Totals.PublicHolidaySeconds)
}

func TestGapCountsOnlyBetweenDifferentSites(t *testing.T) {
	atOtherSite := createEntry("2027-01-12", "10:40", "12:00")
	atOtherSite.SiteID = uuid.New()

	timesheet := buildLastMonth("NW", createEntry("2027-01-12", "06:00", "07:00"), createEntry("2027-01-12", "08:00", "10:00"), atOtherSite)

	assert.Equal(t, 40*60, timesheet.Summary.GapSeconds)
}

func TestOverlapWithThePreviousMonthCountsOnce(t *testing.T) {
	timesheet := buildLastMonth("NW", createEntry("2027-01-31", "22:00", "02:00"), createEntry("2027-02-01", "01:00", "03:00"))

	assert.Equal(t, hour, timesheet.Summary.Totals.WorkedSeconds)
	assert.Equal(t, hour, timesheet.Days[0].Entries[0].OverlapSeconds)
}

func TestOpenEntryIsListedButNotCounted(t *testing.T) {
	open := createEntry("2027-01-12", "08:00", "10:00")
	open.StoppedAt = nil

	summary := buildLastMonth("NW", open).Summary

	assert.Equal(t, 1, summary.OpenEntryCount)
	assert.Zero(t, summary.Totals.WorkedSeconds)
}

func TestEveryWorkedMinuteCountsExactlyOnce(t *testing.T) {
	for seed := range uint64(200) {
		random := rand.New(rand.NewPCG(seed, 0))
		workedMinutes := map[int]bool{}
		toInstant := func(minute int) *time.Time {
			return new(calendar.ToInstant("2027-01-12", "00:00", berlin).Add(time.Duration(minute) * time.Minute))
		}
		var entries []timeentry.TimeEntry
		for start := 0; len(entries) < 6; start += random.IntN(200) {
			pauseStart := start + random.IntN(120)
			pauseEnd := pauseStart + random.IntN(120)
			end := pauseEnd + random.IntN(240)
			for minute := start; minute < end; minute++ {
				if minute < pauseStart || minute >= pauseEnd {
					workedMinutes[minute] = true
				}
			}
			entries = append(entries, timeentry.TimeEntry{
				Date: "2027-01-12", StartedAt: *toInstant(start), StoppedAt: toInstant(end),
				Pauses: []timeentry.Pause{{StartedAt: *toInstant(pauseStart), EndedAt: toInstant(pauseEnd)}},
			})
		}

		require.Equal(t, len(workedMinutes)*60, buildLastMonth("NW", entries...).Summary.Totals.WorkedSeconds, "seed %d", seed)
	}
}
