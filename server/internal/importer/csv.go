package importer

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/charmap"
	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

// maxDelimitersPerLine is the width of an Excel sheet. It bounds the memory that one record takes.
const maxDelimitersPerLine = 16384

var lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// readCSV takes the delimiter with which the most headers are recognised.
func readCSV(content []byte, format layout) (sheet, error) {
	text, err := decodeText(content)
	if err != nil || strings.ContainsRune(text, 0) {
		return sheet{}, errUnsupportedFile
	}
	text = lineBreakReplacer.Replace(text)
	var best sheet
	var bestErr error
	bestColumnCount := -1
	for _, delimiter := range ";,\t|" {
		parsed, err := parseCSV(text, delimiter)
		columnCount := len(findHeader(parsed, format).indexes)
		if columnCount > bestColumnCount || (columnCount == bestColumnCount && errors.Is(err, errTooManyColumns)) {
			best, bestErr, bestColumnCount = parsed, err, columnCount
		}
	}
	return best, bestErr
}

// decodeText follows a byte order mark. Without one, a file that is not UTF-8 is Windows-1252.
func decodeText(content []byte) (string, error) {
	decoder := unicode.UTF8.NewDecoder()
	if !utf8.Valid(content) {
		decoder = charmap.Windows1252.NewDecoder()
	}
	text, _, err := transform.Bytes(unicode.BOMOverride(decoder), content)
	return string(text), err
}

// parseCSV returns the rows before an error together with it.
func parseCSV(text string, delimiter rune) (sheet, error) {
	parsed := sheet{isDelimited: true}
	for line := range strings.Lines(text) {
		if strings.Count(line, string(delimiter)) > maxDelimitersPerLine {
			return parsed, errTooManyColumns
		}
	}
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.TrimLeadingSpace = delimiter != '\t'
	// A spreadsheet program shows a record with quoted line breaks as one row.
	quotedLineBreakCount := 0
	for !parsed.isOverLimit() {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			break
		}
		if failure, ok := errors.AsType[*csv.ParseError](err); ok {
			rowNumber := failure.StartLine - quotedLineBreakCount
			message := fmt.Sprintf("row %d has an unbalanced quotation mark", rowNumber)
			return parsed, refuseFile("malformed_csv", message).WithDetail("rowNumber", rowNumber)
		}
		if err != nil {
			return parsed, err
		}
		lineNumber, _ := reader.FieldPos(0)
		if err := parsed.appendRow(lineNumber-quotedLineBreakCount, cells, cells); err != nil {
			return parsed, err
		}
		quotedLineBreakCount += strings.Count(strings.Join(cells, ""), "\n")
	}
	return parsed, nil
}
