package calendar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/calendar"
)

var berlin, _ = calendar.LoadZone("Europe/Berlin")

func TestOvernightSpanFollowsDaylightSaving(t *testing.T) {
	for date, expectedDuration := range map[calendar.Date]time.Duration{
		"2027-01-12": 8 * time.Hour,
		"2027-03-27": 7 * time.Hour,
		"2027-10-30": 9 * time.Hour,
	} {
		startsAt, endsAt := calendar.ToInterval(date, "22:00", "06:00", berlin)

		assert.Equal(t, expectedDuration, endsAt.Sub(startsAt), date)
	}
}

func TestSkippedWallTimeMovesForward(t *testing.T) {
	instant := calendar.ToInstant("2027-03-28", "02:30", berlin)

	assert.Equal(t, "2027-03-28T03:30:00+02:00", instant.In(berlin).Format(time.RFC3339))
}

func TestRepeatedWallTimeTakesItsFirstOccurrence(t *testing.T) {
	instant := calendar.ToInstant("2027-10-31", "02:30", berlin)

	assert.Equal(t, "2027-10-31T02:30:00+02:00", instant.In(berlin).Format(time.RFC3339))
}

func TestSpanInsideTheSkippedHourIsNeverNegative(t *testing.T) {
	startsAt, endsAt := calendar.ToInterval("2027-03-28", "02:30", "03:15", berlin)

	assert.Equal(t, startsAt, endsAt)
}

func TestLocalDateFollowsTheZone(t *testing.T) {
	instant := time.Date(2027, time.July, 4, 22, 30, 0, 0, time.UTC)

	assert.Equal(t, calendar.Date("2027-07-05"), calendar.GetLocalDate(instant, berlin))
}

func TestWeekStartsOnMonday(t *testing.T) {
	assert.Equal(t, calendar.Date("2026-12-28"), calendar.Date("2027-01-03").WeekStart())
	assert.Equal(t, calendar.Date("2027-01-04"), calendar.Date("2027-01-04").WeekStart())
}

func TestMonthEndKnowsLeapYears(t *testing.T) {
	assert.Equal(t, calendar.Date("2028-02-29"), calendar.Date("2028-02-10").MonthEnd())
}

func TestParseDateRefusesImpossibleAndUnsupportedDates(t *testing.T) {
	for _, value := range []string{"2027-02-29", "1999-12-31", "2100-01-01", "12.01.2027", ""} {
		_, err := calendar.ParseDate(value)

		assert.Error(t, err, value)
	}
}

func TestRangeIncludesBothEnds(t *testing.T) {
	assert.NoError(t, calendar.ValidateRange("2027-01-11", "2027-01-17", 7, "to"))
	assert.ErrorContains(t, calendar.ValidateRange("2027-01-11", "2027-01-18", 7, "to"), "more than 7 days")
}

func TestReversedRangeIsRefused(t *testing.T) {
	assert.ErrorContains(t, calendar.ValidateRange("2027-01-11", "2027-01-10", 7, "to"), "is before")
}
