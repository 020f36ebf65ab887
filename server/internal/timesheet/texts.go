package timesheet

import (
	"fmt"
	"strings"
	"time"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/german"
)

// Exports are in German, the language in which MiLoG §17 requires the records.

var absenceTexts = map[api.AbsenceKind]string{
	api.AbsenceKindSick:    "Krank",
	api.AbsenceKindHoliday: "Urlaub",
}

var warningTexts = map[api.WorkingTimeWarning]string{
	api.WorkingTimeWarningDailyMaximumExceeded: "Mehr als 10 Stunden (§ 3 ArbZG)",
	api.WorkingTimeWarningBreakTooShort:        "Ruhepause zu kurz (§ 4 ArbZG)",
	api.WorkingTimeWarningRestTooShort:         "Ruhezeit unter 11 Stunden (§ 5 ArbZG)",
}

func (p period) formatTime(instant time.Time) string {
	return string(calendar.GetWallTime(instant, p.company.Zone))
}

func (p period) formatPauses(entry api.TimesheetEntry) string {
	ranges := make([]string, len(entry.Pauses))
	for index, pause := range entry.Pauses {
		ranges[index] = p.formatTime(pause.StartedAt) + "–" + p.formatTime(pause.EndedAt)
	}
	return strings.Join(ranges, ", ")
}

func listDayRemarks(day api.TimesheetDay) []string {
	var remarks []string
	if day.PublicHoliday != nil {
		remarks = append(remarks, "Feiertag: "+*day.PublicHoliday)
	}
	for _, warning := range day.Warnings {
		remarks = append(remarks, warningTexts[warning])
	}
	return remarks
}

func (p period) listEntryRemarks(day api.TimesheetDay, entry api.TimesheetEntry) []string {
	var remarks []string
	if entry.StoppedAt == nil {
		remarks = append(remarks, "Nicht beendet, nicht gezählt")
	} else if endDate := p.company.GetLocalDate(*entry.StoppedAt); endDate != day.Date {
		remarks = append(remarks, "Ende am "+german.FormatDate(endDate))
	}
	if entry.OverlapSeconds > 0 {
		remarks = append(remarks, fmt.Sprintf("Überschneidung von %s Std. nur einmal gezählt", german.FormatDuration(entry.OverlapSeconds)))
	}
	return remarks
}
