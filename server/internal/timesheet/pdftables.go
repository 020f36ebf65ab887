package timesheet

import (
	"strconv"
	"strings"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/german"
	"klarzeit/server/internal/pdf"
)

func createTotalsTable(summary api.TimesheetSummary) pdf.Table {
	totals := summary.Totals
	return pdf.Table{
		FontSize: tableFontSize + 1,
		Columns: []pdf.Column{
			{Header: "Arbeitszeit", Width: 22}, {Header: "Arbeitstage", Width: 22}, {Header: "Nacht", Width: 18},
			{Header: "Sonntag", Width: 18}, {Header: "Feiertag", Width: 18}, {Header: "Zwischen Objekten"},
			{Header: "Krank", Width: 16}, {Header: "Urlaub", Width: 16},
		},
		Rows: []pdf.Row{{Bold: true, Cells: []string{
			german.FormatDuration(totals.WorkedSeconds), strconv.Itoa(summary.WorkedDayCount),
			german.FormatDuration(totals.NightSeconds), german.FormatDuration(totals.SundaySeconds),
			german.FormatDuration(totals.PublicHolidaySeconds), german.FormatDuration(summary.GapSeconds),
			strconv.Itoa(summary.SickDayCount), strconv.Itoa(summary.HolidayDayCount),
		}}},
	}
}

func (p period) createDayTable(timesheet api.Timesheet) pdf.Table {
	var rows []pdf.Row
	for _, day := range timesheet.Days {
		rows = append(rows, p.listPDFRows(day)...)
	}
	totals := timesheet.Summary.Totals
	rows = append(rows, pdf.Row{Bold: true, Shaded: true, KeepWithPrevious: true, Cells: []string{
		"Summe", "", "", "", german.FormatDuration(totals.PauseSeconds), "", german.FormatDuration(totals.WorkedSeconds),
	}})
	return pdf.Table{Caption: "Tägliche Arbeitszeit", FontSize: tableFontSize, Rows: rows, Columns: []pdf.Column{
		{Header: "Datum", Width: 26},
		{Header: "Objekt"},
		{Header: "Beginn", Width: 13, Alignment: pdf.AlignRight},
		{Header: "Ende", Width: 13, Alignment: pdf.AlignRight},
		{Header: "Pause", Width: 21, Alignment: pdf.AlignRight},
		{Header: "Dauer", Width: 13, Alignment: pdf.AlignRight},
		{Header: "Tag gesamt", Width: 18, Alignment: pdf.AlignRight},
	}}
}

// listPDFRows puts the date in a day's first row, and its total and remarks in the last.
func (p period) listPDFRows(day api.TimesheetDay) []pdf.Row {
	var rows []pdf.Row
	if day.Absence != nil {
		rows = append(rows, pdf.Row{Cells: []string{"", absenceTexts[*day.Absence]}, OmitRule: len(day.Entries) > 0})
	}
	for index, entry := range day.Entries {
		remarks := p.listEntryRemarks(day, entry)
		if entry.CorrectionReason != nil {
			remarks = append(remarks, "Korrigiert: "+*entry.CorrectionReason)
		}
		end, pause, duration, dayTotal := "", "", "", ""
		if entry.StoppedAt != nil {
			end, duration = p.formatTime(*entry.StoppedAt), german.FormatDuration(entry.Totals.WorkedSeconds)
		}
		if len(entry.Pauses) > 0 {
			pause = german.FormatDuration(entry.Totals.PauseSeconds)
		}
		isLastEntry := index == len(day.Entries)-1
		if isLastEntry {
			dayTotal = german.FormatDuration(day.Totals.WorkedSeconds)
			remarks = append(remarks, listDayRemarks(day)...)
		}
		rows = append(rows, pdf.Row{
			Cells:            []string{"", entry.SiteName, p.formatTime(entry.StartedAt), end, pause, duration, dayTotal},
			Details:          []string{"", strings.Join(remarks, "\n"), "", "", p.formatPauses(entry)},
			KeepWithPrevious: len(rows) > 0,
			OmitRule:         !isLastEntry,
		})
	}
	rows[0].Cells[0] = german.FormatWeekday(day.Date) + " " + german.FormatDate(day.Date)
	return rows
}
