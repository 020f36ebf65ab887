package timesheet

import (
	"iter"
	"slices"
	"strings"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/german"
)

// A spreadsheet cell is a string, an int, a calendar.Date, decimalHours or nil.

// decimalHours is a number of seconds that is shown as hours with two decimals.
type decimalHours int

type column struct {
	header string
	// width is in characters.
	width float64
}

type table struct {
	name    string
	columns []column
	rows    iter.Seq[[]any]
}

var (
	employeeColumns = []column{{"Personalnummer", 17}, {"Name", 26}}
	totalColumns    = []column{
		{"Arbeitszeit (Std.)", 17}, {"Pause (Std.)", 13}, {"Nacht (Std.)", 13}, {"Sonntag (Std.)", 15},
		{"Feiertag (Std.)", 15}, {"Zwischen Objekten (Std.)", 24}, {"Arbeitszeit (Sekunden)", 22},
	}
)

func listTotalCells(totals api.TimesheetTotals, gapSeconds int) []any {
	return []any{
		decimalHours(totals.WorkedSeconds), decimalHours(totals.PauseSeconds), decimalHours(totals.NightSeconds),
		decimalHours(totals.SundaySeconds), decimalHours(totals.PublicHolidaySeconds), decimalHours(gapSeconds),
		totals.WorkedSeconds,
	}
}

// createSummaryTable has a row per employee.
func (r report) createSummaryTable() table {
	columns := slices.Concat(employeeColumns, totalColumns, []column{
		{"Arbeitstage", 12}, {"Krank (Kalendertage)", 21}, {"Urlaub (Kalendertage)", 21},
		{"Hinweise nach ArbZG", 21}, {"Nicht beendete Zeiten", 21},
	})
	return table{name: "Summen", columns: columns, rows: func(yield func([]any) bool) {
		for _, timesheet := range r.timesheets {
			summary := timesheet.Summary
			row := slices.Concat(
				[]any{summary.Employee.PersonnelNumber, summary.Employee.Name},
				listTotalCells(summary.Totals, summary.GapSeconds),
				[]any{summary.WorkedDayCount, summary.SickDayCount, summary.HolidayDayCount, summary.WarningCount, summary.OpenEntryCount},
			)
			if !yield(row) {
				return
			}
		}
	}}
}

// createEntryTable has a row per entry, and one per day of absence.
func (r report) createEntryTable() table {
	columns := slices.Concat(employeeColumns,
		[]column{{"Datum", 12}, {"Tag", 6}, {"Objekt", 28}, {"Beginn", 9}, {"Ende", 9}, {"Pausen", 16}},
		totalColumns,
		[]column{{"Abwesenheit", 13}, {"Korrektur", 36}, {"Hinweise", 48}},
	)
	return table{name: "Zeiten", columns: columns, rows: func(yield func([]any) bool) {
		for _, timesheet := range r.timesheets {
			for _, day := range timesheet.Days {
				for _, row := range r.listDayRows(timesheet.Summary.Employee, day) {
					if !yield(row) {
						return
					}
				}
			}
		}
	}}
}

func (p period) listDayRows(employee api.TimesheetEmployee, day api.TimesheetDay) [][]any {
	leadingCells := []any{employee.PersonnelNumber, employee.Name, day.Date, german.FormatWeekday(day.Date)}
	var rows [][]any
	if day.Absence != nil {
		rows = append(rows, slices.Concat(leadingCells,
			[]any{nil, nil, nil, nil}, make([]any, len(totalColumns)), []any{absenceTexts[*day.Absence], nil, nil}))
	}
	for index, entry := range day.Entries {
		var end, correction any
		if entry.StoppedAt != nil {
			end = p.formatTime(*entry.StoppedAt)
		}
		if entry.CorrectionReason != nil {
			correction = *entry.CorrectionReason
		}
		remarks := p.listEntryRemarks(day, entry)
		if index == 0 {
			remarks = append(remarks, listDayRemarks(day)...)
		}
		rows = append(rows, slices.Concat(leadingCells,
			[]any{entry.SiteName, p.formatTime(entry.StartedAt), end, p.formatPauses(entry)},
			listTotalCells(entry.Totals, entry.GapSeconds),
			[]any{nil, correction, strings.Join(remarks, ", ")},
		))
	}
	return rows
}
