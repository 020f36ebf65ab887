package timesheet

import (
	"encoding/csv"
	"io"
	"strconv"
	"strings"

	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/download"
	"klarzeit/server/internal/german"
)

const (
	// byteOrderMark makes Excel read the file as UTF-8.
	byteOrderMark = "\uFEFF"
	// formulaPrefixes are the first characters that make a spreadsheet evaluate a cell.
	formulaPrefixes = "=+-@\t\r\n"
)

// createCSV writes what German Excel expects: semicolons, decimal commas and CRLF.
func (r report) createCSV() download.File {
	return download.File{Name: "Stundenzettel-" + r.month + ".csv", ContentType: "text/csv; charset=utf-8", Write: func(output io.Writer) error {
		if _, err := io.WriteString(output, byteOrderMark); err != nil {
			return err
		}
		entries := r.createEntryTable()
		writer := csv.NewWriter(output)
		writer.Comma, writer.UseCRLF = ';', true
		record := make([]string, len(entries.columns))
		for index, column := range entries.columns {
			record[index] = column.header
		}
		if err := writer.Write(record); err != nil {
			return err
		}
		for row := range entries.rows {
			for index, cell := range row {
				record[index] = formatCSVCell(cell)
			}
			if err := writer.Write(record); err != nil {
				return err
			}
		}
		writer.Flush()
		return writer.Error()
	}}
}

func formatCSVCell(cell any) string {
	switch value := cell.(type) {
	case string:
		if strings.IndexAny(value, formulaPrefixes) == 0 {
			return "'" + value
		}
		return value
	case int:
		return strconv.Itoa(value)
	case calendar.Date:
		return german.FormatDate(value)
	case decimalHours:
		return german.FormatHours(int(value))
	default:
		return ""
	}
}
