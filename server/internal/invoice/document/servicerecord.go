package document

import (
	"fmt"
	"time"

	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/german"
	"klarzeit/server/internal/pdf"
)

const serviceRecordNote = "Die Stunden sind die Arbeitszeit ohne Pausen. Jede Summe wird sekundengenau gebildet " +
	"und einmal gerundet; sie kann daher von der Summe der gerundeten Zeilen abweichen."

// writeServiceRecord lists the entries behind each line, from a new page on.
func (d Document) writeServiceRecord(file *pdf.Document, zone *time.Location) {
	if len(d.Entries) == 0 {
		return
	}
	file.AddPage()
	file.WriteParagraph("Leistungsnachweis", titleStyle)
	file.WriteParagraph("Leistungszeitraum "+german.FormatDateRange(d.PeriodFrom, d.PeriodTo), bodyStyle)
	file.Y += paragraphGap / 2
	file.WriteParagraph(serviceRecordNote, labelStyle)

	rowsByLine := make([][]pdf.Row, len(d.Lines))
	for _, entry := range d.Entries {
		rowsByLine[entry.LineIndex] = append(rowsByLine[entry.LineIndex], entry.toRow(zone))
	}
	for index, line := range d.Lines {
		total := pdf.Row{
			Cells: []string{"Summe", "", "", "", german.FormatHundredths(line.HourHundredths)},
			Bold:  true, KeepWithPrevious: true,
		}
		file.Y += 2 * paragraphGap
		file.WriteTable(pdf.Table{
			Caption:  fmt.Sprintf("Pos. %d: %s", index+1, toSingleLine(line.SiteName)),
			FontSize: 8.5,
			Columns: []pdf.Column{
				{Header: "Datum"},
				{Header: "Beginn", Width: 30},
				{Header: "Ende", Width: 36},
				{Header: "Pause", Width: 22, Alignment: pdf.AlignRight},
				{Header: "Stunden", Width: 30, Alignment: pdf.AlignRight},
			},
			Rows: append(rowsByLine[index], total),
		})
	}
}

func (e Entry) toRow(zone *time.Location) pdf.Row {
	end := string(calendar.GetWallTime(e.StoppedAt, zone))
	if endDate := calendar.GetLocalDate(e.StoppedAt, zone); endDate != e.Date {
		end += " (" + german.FormatDate(endDate) + ")"
	}
	pause := "–"
	if pauseSeconds := int(e.StoppedAt.Sub(e.StartedAt)/time.Second) - e.WorkedSeconds; pauseSeconds > 0 {
		pause = german.FormatDuration(pauseSeconds)
	}
	return pdf.Row{Cells: []string{
		german.FormatWeekday(e.Date) + ", " + german.FormatDate(e.Date),
		string(calendar.GetWallTime(e.StartedAt, zone)), end, pause, german.FormatHours(e.WorkedSeconds),
	}}
}
