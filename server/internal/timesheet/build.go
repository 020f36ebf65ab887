package timesheet

import (
	"slices"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/plan"
	"klarzeit/server/internal/timeentry"
)

// countedEntry is an entry with the part of its time that no earlier entry counts.
type countedEntry struct {
	timeentry.TimeEntry
	counted        []timeentry.Interval
	pauses         []timeentry.Interval
	overlapSeconds int
}

// countEntries gives shared time to the entry that started first. An open entry counts nothing.
func countEntries(entries []timeentry.TimeEntry) []countedEntry {
	countedEntries := make([]countedEntry, len(entries))
	var covered []timeentry.Interval
	for index, entry := range entries {
		countedEntries[index].TimeEntry = entry
		if entry.StoppedAt == nil {
			continue
		}
		covered = slices.DeleteFunc(covered, func(past timeentry.Interval) bool { return past.End.Before(entry.StartedAt) })
		worked := timeentry.ListWorkedIntervals(entry.StartedAt, *entry.StoppedAt, entry.Pauses)
		countedEntries[index].counted = subtractIntervals(worked, covered)
		countedEntries[index].pauses = timeentry.ListPauseIntervals(entry.StartedAt, *entry.StoppedAt, entry.Pauses)
		countedEntries[index].overlapSeconds = countSharedSeconds(worked, covered)
		covered = timeentry.MergeIntervals(append(covered, worked...))
	}
	return countedEntries
}

func (p period) buildTimesheet(employee api.TimesheetEmployee, records employeeRecords) api.Timesheet {
	entries := countEntries(records.entries)
	warningsByDate := findWarnings(entries)
	entriesByDate := collection.GroupBy(entries, func(entry countedEntry) calendar.Date { return entry.Date })

	timesheet := api.Timesheet{Summary: api.TimesheetSummary{Employee: employee}, Days: []api.TimesheetDay{}}
	for date := p.from; date <= p.to; date = date.AddDays(1) {
		day := p.buildDay(date, entriesByDate[date])
		day.Absence = plan.FindAbsenceKind(records.absences, date)
		day.Warnings = append(day.Warnings, warningsByDate[date]...)
		if len(day.Entries) > 0 || day.Absence != nil {
			timesheet.Days = append(timesheet.Days, day)
			addDay(&timesheet.Summary, day)
		}
	}
	return timesheet
}

func (p period) buildDay(date calendar.Date, entries []countedEntry) api.TimesheetDay {
	day := api.TimesheetDay{Date: date, Entries: []api.TimesheetEntry{}, Warnings: []api.WorkingTimeWarning{}}
	if name, isHoliday := p.holidays[date]; isHoliday {
		day.PublicHoliday = &name
	}
	var lastStopped *countedEntry
	for _, entry := range entries {
		row := p.buildEntry(entry)
		if lastStopped != nil && lastStopped.SiteID != entry.SiteID {
			row.GapSeconds = max(0, timeentry.Interval{Start: *lastStopped.StoppedAt, End: entry.StartedAt}.CountSeconds())
		}
		if entry.StoppedAt != nil && (lastStopped == nil || entry.StoppedAt.After(*lastStopped.StoppedAt)) {
			lastStopped = &entry
		}
		day.Entries = append(day.Entries, row)
		day.GapSeconds += row.GapSeconds
		addTotals(&day.Totals, row.Totals)
	}
	return day
}

func (p period) buildEntry(entry countedEntry) api.TimesheetEntry {
	entry.FlagOverdue(p.now)
	pauses := make([]api.TimesheetPause, len(entry.pauses))
	for index, pause := range entry.pauses {
		pauses[index] = api.TimesheetPause{StartedAt: pause.Start, EndedAt: pause.End}
	}
	return api.TimesheetEntry{
		ID:               entry.ID,
		SiteName:         p.siteNames[entry.SiteID],
		StartedAt:        entry.StartedAt,
		StoppedAt:        entry.StoppedAt,
		Pauses:           pauses,
		OverlapSeconds:   entry.overlapSeconds,
		CorrectionReason: entry.CorrectionReason,
		NeedsReview:      entry.NeedsReview(),
		Totals: api.TimesheetTotals{
			WorkedSeconds:        timeentry.SumSeconds(entry.counted),
			PauseSeconds:         timeentry.SumSeconds(entry.pauses),
			NightSeconds:         countSharedSeconds(entry.counted, p.surcharges.nights),
			SundaySeconds:        countSharedSeconds(entry.counted, p.surcharges.sundays),
			PublicHolidaySeconds: countSharedSeconds(entry.counted, p.surcharges.publicHolidays),
		},
	}
}
