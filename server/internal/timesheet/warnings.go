package timesheet

import (
	"time"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/plan"
	"klarzeit/server/internal/timeentry"
)

// The limits of ArbZG §§3 and 4.
const (
	maxDailyWork = 10 * time.Hour
	minBreakPart = 15 * time.Minute
)

// maxGapAcrossMidnight keeps a night's entries in one working day although their dates differ.
const maxGapAcrossMidnight = 3 * time.Hour

// workingDay is the unit to which the limits apply.
type workingDay struct {
	date   calendar.Date
	worked []timeentry.Interval
}

func (d workingDay) getEnd() time.Time {
	return d.worked[len(d.worked)-1].End
}

func findWarnings(entries []countedEntry) map[calendar.Date][]api.WorkingTimeWarning {
	warningsByDate := map[calendar.Date][]api.WorkingTimeWarning{}
	days := groupWorkingDays(entries)
	for index, day := range days {
		workedTime := time.Duration(timeentry.SumSeconds(day.worked)) * time.Second
		var warnings []api.WorkingTimeWarning
		if workedTime > maxDailyWork {
			warnings = append(warnings, api.WorkingTimeWarningDailyMaximumExceeded)
		}
		if sumBreaks(day.worked) < getRequiredBreak(workedTime) {
			warnings = append(warnings, api.WorkingTimeWarningBreakTooShort)
		}
		if index > 0 && day.worked[0].Start.Sub(days[index-1].getEnd()) < plan.MinRest {
			warnings = append(warnings, api.WorkingTimeWarningRestTooShort)
		}
		warningsByDate[day.date] = warnings
	}
	return warningsByDate
}

func groupWorkingDays(entries []countedEntry) []workingDay {
	var days []workingDay
	for _, entry := range entries {
		if len(entry.counted) == 0 {
			continue
		}
		if len(days) > 0 {
			last := &days[len(days)-1]
			if last.date == entry.Date || entry.StartedAt.Sub(last.getEnd()) < maxGapAcrossMidnight {
				last.worked = timeentry.MergeIntervals(append(last.worked, entry.counted...))
				continue
			}
		}
		days = append(days, workingDay{date: entry.Date, worked: timeentry.MergeIntervals(entry.counted)})
	}
	return days
}

// sumBreaks counts pauses and the time between entries alike.
func sumBreaks(worked []timeentry.Interval) time.Duration {
	var breakTime time.Duration
	for index := 1; index < len(worked); index++ {
		if gap := worked[index].Start.Sub(worked[index-1].End); gap >= minBreakPart {
			breakTime += gap
		}
	}
	return breakTime
}

func getRequiredBreak(workedTime time.Duration) time.Duration {
	switch {
	case workedTime > 9*time.Hour:
		return 45 * time.Minute
	case workedTime > 6*time.Hour:
		return 30 * time.Minute
	default:
		return 0
	}
}
