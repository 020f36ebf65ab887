package timesheet

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/timeentry"
)

func TestWorkingTimeWarnings(t *testing.T) {
	const monday, tuesday = "2027-01-11", "2027-01-12"
	type entries = []timeentry.TimeEntry
	for name, testCase := range map[string]struct {
		entries  entries
		expected api.WorkingTimeWarning
	}{
		"6 hours need no break":              {entries{createEntry(monday, "06:00", "12:00")}, ""},
		"above 6 hours need a break":         {entries{createEntry(monday, "06:00", "12:01")}, "break_too_short"},
		"two parts of 15 minutes suffice":    {entries{createEntry(monday, "06:00", "15:30", "08:00", "08:15", "11:00", "11:15")}, ""},
		"a part of 14 minutes doesn't count": {entries{createEntry(monday, "06:00", "14:00", "08:00", "08:14", "11:00", "11:20")}, "break_too_short"},
		"above 9 hours need 45 minutes":      {entries{createEntry(monday, "06:00", "15:31", "10:00", "10:30")}, "break_too_short"},
		"a split shift has its break":        {entries{createEntry(monday, "06:00", "10:00"), createEntry(monday, "17:00", "21:00")}, ""},
		"10 hours are allowed":               {entries{createEntry(monday, "06:00", "16:45", "11:00", "11:45")}, ""},
		"above 10 hours":                     {entries{createEntry(monday, "06:00", "16:46", "11:00", "11:45")}, "daily_maximum_exceeded"},
		"11 hours of rest suffice":           {entries{createEntry(monday, "17:00", "19:00"), createEntry(tuesday, "06:00", "08:00")}, ""},
		"below 11 hours of rest":             {entries{createEntry(monday, "17:00", "19:01"), createEntry(tuesday, "06:00", "08:00")}, "rest_too_short"},
		"rest spans the turn of the month":   {entries{createEntry("2026-12-31", "20:00", "22:00"), createEntry("2027-01-01", "06:00", "08:00")}, "rest_too_short"},
		"one night at two sites is one day":  {entries{createEntry(monday, "22:00", "23:50"), createEntry(tuesday, "00:10", "02:00")}, ""},
	} {
		t.Run(name, func(t *testing.T) {
			var warnings api.WorkingTimeWarning
			for _, day := range buildLastMonth("NW", testCase.entries...).Days {
				for _, warning := range day.Warnings {
					warnings += warning
				}
			}

			assert.Equal(t, testCase.expected, warnings)
		})
	}
}
