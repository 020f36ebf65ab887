package timesheet

import "klarzeit/server/internal/api"

func addTotals(sum *api.TimesheetTotals, part api.TimesheetTotals) {
	sum.WorkedSeconds += part.WorkedSeconds
	sum.PauseSeconds += part.PauseSeconds
	sum.NightSeconds += part.NightSeconds
	sum.SundaySeconds += part.SundaySeconds
	sum.PublicHolidaySeconds += part.PublicHolidaySeconds
}

func addDay(summary *api.TimesheetSummary, day api.TimesheetDay) {
	addTotals(&summary.Totals, day.Totals)
	summary.GapSeconds += day.GapSeconds
	summary.WarningCount += len(day.Warnings)
	if day.Totals.WorkedSeconds > 0 {
		summary.WorkedDayCount++
	}
	if day.Absence != nil {
		switch *day.Absence {
		case api.AbsenceKindSick:
			summary.SickDayCount++
		case api.AbsenceKindHoliday:
			summary.HolidayDayCount++
		}
	}
	for _, entry := range day.Entries {
		if entry.StoppedAt == nil {
			summary.OpenEntryCount++
		}
		if entry.NeedsReview {
			summary.UnreviewedEntryCount++
		}
	}
}
