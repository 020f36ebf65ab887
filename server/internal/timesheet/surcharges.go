package timesheet

import (
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/timeentry"
)

const sunday = 7

// surchargeIntervals holds the times for which the collective agreement pays a surcharge.
type surchargeIntervals struct {
	nights, sundays, publicHolidays []timeentry.Interval
}

func listSurchargeIntervals(owner company.Company, holidays map[calendar.Date]string, from, to calendar.Date) surchargeIntervals {
	var intervals surchargeIntervals
	for date := from; date <= to; date = date.AddDays(1) {
		nightStart, nightEnd := calendar.ToInterval(date, owner.NightStart, owner.NightEnd, owner.Zone)
		intervals.nights = append(intervals.nights, timeentry.Interval{Start: nightStart, End: nightEnd})

		wholeDay := timeentry.Interval{
			Start: calendar.ToInstant(date, "00:00", owner.Zone),
			End:   calendar.ToInstant(date.AddDays(1), "00:00", owner.Zone),
		}
		if date.ISOWeekday() == sunday {
			intervals.sundays = append(intervals.sundays, wholeDay)
		}
		if holidays[date] != "" {
			intervals.publicHolidays = append(intervals.publicHolidays, wholeDay)
		}
	}
	return intervals
}
