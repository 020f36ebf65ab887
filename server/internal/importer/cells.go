package importer

import (
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"klarzeit/server/internal/api"
)

const maxFaultValueBytes = 80

var (
	// garbledTextPattern matches control characters, U+FFFD, and UTF-8 that was read as Windows-1252.
	garbledTextPattern  = regexp.MustCompile(`[\x00-\x08\x0E-\x1F\x7F-\x9F\x{FFFD}]|Ã[\xA1-\xBFŸ–œ„]`)
	formulaErrorPattern = regexp.MustCompile(`^#(N/A|NV|[A-Z]+[!?]|DIV/0!)$`)
	scientificPattern   = regexp.MustCompile(`^\d([.,]\d+)?[eE]\+\d+$`)
	// forcedTextPattern matches ="007" and '007, with which exports protect leading zeros.
	forcedTextPattern = regexp.MustCompile(`^(?:="(.*)"|'([\d+].*))$`)
)

// cellReader reads the cells of one row and collects their faults.
type cellReader struct {
	table  table
	row    row
	faults []api.ImportFault
}

func newCellReader(source table, current row) *cellReader {
	reader := &cellReader{table: source, row: current, faults: []api.ImportFault{}}
	if headerWidth := len(source.header.texts); source.isDelimited && len(current.texts) > headerWidth {
		value := truncateText(current.texts[len(current.texts)-1], maxFaultValueBytes)
		reader.faults = append(reader.faults, api.ImportFault{Cause: api.ImportFaultCauseExtraCells, Value: value})
	}
	return reader
}

func (r *cellReader) toImportRow() api.ImportRow {
	status := api.ImportRowStatusNew
	if len(r.faults) > 0 {
		status = api.ImportRowStatusFaulty
	}
	return api.ImportRow{RowNumber: r.row.number, Status: status, Faults: r.faults}
}

func (r *cellReader) getCell(cells []string, column api.ImportColumn) string {
	if index, exists := r.table.indexes[column]; exists && index < len(cells) {
		return cells[index]
	}
	return ""
}

// addFault keeps the first fault of each column.
func (r *cellReader) addFault(column api.ImportColumn, cause api.ImportFaultCause) {
	if !slices.ContainsFunc(r.faults, func(fault api.ImportFault) bool { return fault.Column != nil && *fault.Column == column }) {
		value := truncateText(r.getCell(r.row.texts, column), maxFaultValueBytes)
		r.faults = append(r.faults, api.ImportFault{Column: &column, Cause: cause, Value: value})
	}
}

// readText returns the cell with its line breaks.
func (r *cellReader) readText(column api.ImportColumn) string {
	text := r.getCell(r.row.texts, column)
	switch {
	case garbledTextPattern.MatchString(text):
		r.addFault(column, api.ImportFaultCauseUnreadableText)
	case formulaErrorPattern.MatchString(text):
		r.addFault(column, api.ImportFaultCauseInvalid)
	}
	return text
}

// readName returns the cell as one line. Excel writes "?" for a letter that Windows-1252 lacks.
func (r *cellReader) readName(column api.ImportColumn) string {
	text := strings.Join(strings.Fields(r.readText(column)), " ")
	if strings.Contains(text, "?") {
		r.addFault(column, api.ImportFaultCauseUnreadableText)
	}
	return text
}

// readIdentifier returns a cell whose digits are text, such as a postal code or a phone number.
func (r *cellReader) readIdentifier(column api.ImportColumn) string {
	text := forcedTextPattern.ReplaceAllString(r.readName(column), "$1$2")
	if !scientificPattern.MatchString(text) {
		return text
	}
	// A workbook still holds all digits, whereas a CSV file has lost them.
	if digits := r.getCell(r.row.rawValues, column); strings.Trim(digits, "0123456789") == "" {
		return digits
	}
	r.addFault(column, api.ImportFaultCauseScientificNotation)
	return text
}

// limitText returns text, or its start if it is longer than the API allows.
func (r *cellReader) limitText(column api.ImportColumn, text string, maxLength int) string {
	if utf8.RuneCountInString(text) <= maxLength {
		return text
	}
	r.addFault(column, api.ImportFaultCauseTooLong)
	return truncateText(text, maxFaultValueBytes)
}

func (r *cellReader) requireText(column api.ImportColumn, text string, maxLength int) string {
	if text == "" {
		r.addFault(column, api.ImportFaultCauseRequired)
	}
	return r.limitText(column, text, maxLength)
}

func joinNonEmpty(separator string, parts ...string) string {
	return strings.Join(slices.DeleteFunc(parts, func(part string) bool { return part == "" }), separator)
}
