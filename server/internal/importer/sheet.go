package importer

import (
	"bytes"
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"klarzeit/server/internal/apperror"
)

const (
	// MaxFileBytes bounds an uploaded file.
	MaxFileBytes     = 5 << 20
	maxUnpackedBytes = 25 << 20
	maxRowCount      = 5000
	maxColumnCount   = 200
	// maxHeaderRowCount is the number of non-empty rows in which the header row is searched.
	maxHeaderRowCount = 20
)

var (
	errUnsupportedFile  = refuseFile("unsupported_file", "the file must be an unencrypted XLSX file or a CSV file")
	errNoRows           = refuseFile("no_rows", "the file has no row below its header row")
	errTooManyRows      = refuseFile("too_many_rows", fmt.Sprintf("the file has more than %d rows", maxRowCount))
	errTooManyColumns   = refuseFile("too_many_columns", fmt.Sprintf("the file has more than %d columns", maxColumnCount))
	errUnpackedTooLarge = refuseFile("unpacked_too_large", fmt.Sprintf("the file unpacks to more than %d bytes", maxUnpackedBytes))
)

func refuseFile(code, message string) *apperror.Error {
	return apperror.New(http.StatusUnprocessableEntity, code, message)
}

// sheet holds the non-empty rows of a worksheet or a CSV file.
type sheet struct {
	name string
	rows []row
	// isDelimited is true for CSV, where an unquoted delimiter shifts the cells after it.
	isDelimited bool
}

type row struct {
	number int
	// texts holds the cells as displayed, which keeps the zeros that a number format adds.
	texts []string
	// rawValues holds the cells as stored, which keeps the decimals that a number format hides.
	rawValues []string
}

func readSheets(ctx context.Context, content []byte, format layout) ([]sheet, error) {
	if bytes.HasPrefix(content, []byte("PK\x03\x04")) {
		return readWorkbook(ctx, content)
	}
	parsed, err := readCSV(content, format)
	return []sheet{parsed}, err
}

// appendRow skips an empty row.
func (s *sheet) appendRow(number int, texts, rawValues []string) error {
	texts, rawValues = cleanCells(texts), cleanCells(rawValues)
	if len(texts) > maxColumnCount {
		return errTooManyColumns
	}
	if len(texts) > 0 {
		s.rows = append(s.rows, row{number: number, texts: texts, rawValues: rawValues})
	}
	return nil
}

// isOverLimit reports whether reading on is pointless, as the rows exceed maxRowCount in any case.
func (s *sheet) isOverLimit() bool {
	return len(s.rows) > maxRowCount+maxHeaderRowCount
}

// cleanCells trims each cell and drops the empty cells at the end.
func cleanCells(cells []string) []string {
	for len(cells) > 0 && trimCell(cells[len(cells)-1]) == "" {
		cells = cells[:len(cells)-1]
	}
	cleaned := slices.Clone(cells)
	for index, cell := range cleaned {
		cleaned[index] = norm.NFC.String(trimCell(cell))
	}
	return cleaned
}

func trimCell(cell string) string {
	return strings.TrimFunc(cell, func(character rune) bool { return unicode.In(character, unicode.White_Space, unicode.Cf) })
}
