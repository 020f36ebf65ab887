package timesheet

import (
	"errors"
	"io"
	"strconv"

	"github.com/xuri/excelize/v2"

	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/download"
)

const (
	defaultSheetName = "Sheet1"
	secondsPerHour   = 3600
)

// workbook is an XLSX file with the ids of its cell styles.
type workbook struct {
	file                               *excelize.File
	headerStyle, dateStyle, hoursStyle int
}

// createXLSX stores hours unrounded, so that a sum in the spreadsheet is exact.
func (r report) createXLSX() download.File {
	return download.File{Name: "Stundenzettel-" + r.month + ".xlsx", ContentType: download.ContentTypeXLSX, Write: func(output io.Writer) error {
		book := workbook{file: excelize.NewFile()}
		defer book.file.Close()
		summaries := r.createSummaryTable()
		err := errors.Join(
			// Deleting the default sheet instead would parse every streamed sheet back into memory.
			book.file.SetSheetName(defaultSheetName, summaries.name),
			book.addStyles(),
			book.addSheet(summaries),
			book.addSheet(r.createEntryTable()),
		)
		if err != nil {
			return err
		}
		return book.file.Write(output)
	}}
}

func (w *workbook) addStyles() error {
	var headerErr, dateErr, hoursErr error
	w.headerStyle, headerErr = w.file.NewStyle(&excelize.Style{
		Font: &excelize.Font{Bold: true},
		Fill: excelize.Fill{Type: "pattern", Pattern: 1, Color: []string{"D1FAE5"}},
	})
	w.dateStyle, dateErr = w.file.NewStyle(&excelize.Style{CustomNumFmt: new(`dd\.mm\.yyyy`)})
	w.hoursStyle, hoursErr = w.file.NewStyle(&excelize.Style{CustomNumFmt: new("0.00")})
	return errors.Join(headerErr, dateErr, hoursErr)
}

func (w *workbook) addSheet(content table) error {
	if _, err := w.file.NewSheet(content.name); err != nil {
		return err
	}
	sheet, err := w.file.NewStreamWriter(content.name)
	if err != nil {
		return err
	}
	if err := w.writeHeader(sheet, content.columns); err != nil {
		return err
	}
	rowNumber := 1
	for row := range content.rows {
		rowNumber++
		for index, cell := range row {
			row[index] = w.convertCell(cell)
		}
		if err := sheet.SetRow("A"+strconv.Itoa(rowNumber), row); err != nil {
			return err
		}
	}
	return sheet.Flush()
}

func (w *workbook) writeHeader(sheet *excelize.StreamWriter, columns []column) error {
	cells := make([]any, len(columns))
	for index, column := range columns {
		cells[index] = excelize.Cell{StyleID: w.headerStyle, Value: column.header}
		if err := sheet.SetColWidth(index+1, index+1, column.width); err != nil {
			return err
		}
	}
	if err := sheet.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return err
	}
	return sheet.SetRow("A1", cells)
}

// convertCell leaves a string as it is: excelize stores it as text, never as a formula.
func (w *workbook) convertCell(cell any) any {
	switch value := cell.(type) {
	case calendar.Date:
		return excelize.Cell{StyleID: w.dateStyle, Value: value.ToUTCMidnight()}
	case decimalHours:
		return excelize.Cell{StyleID: w.hoursStyle, Value: float64(value) / secondsPerHour}
	default:
		return cell
	}
}
