package importer

import (
	"cmp"
	"context"
	"fmt"
	"maps"
	"slices"
	"strings"

	"klarzeit/server/internal/api"
)

const maxHeaderBytes = 100

// table is the part of a sheet from its header row on.
type table struct {
	sheetName   string
	isDelimited bool
	header      row
	// indexes maps each recognised column to its position in a row.
	indexes         map[api.ImportColumn]int
	duplicateColumn api.ImportColumn
	ignoredHeaders  []string
	rows            []row
}

// readTable returns the table of the sheet whose headers fit format best.
func readTable(ctx context.Context, content []byte, format layout) (table, error) {
	sheets, err := readSheets(ctx, content, format)
	if err != nil {
		return table{}, err
	}
	sheets = slices.DeleteFunc(sheets, func(candidate sheet) bool { return len(candidate.rows) == 0 })
	if len(sheets) == 0 {
		return table{}, errNoRows
	}
	tables := make([]table, len(sheets))
	for index, candidate := range sheets {
		tables[index] = findHeader(candidate, format)
	}
	slices.SortStableFunc(tables, func(a, b table) int { return cmp.Compare(len(b.indexes), len(a.indexes)) })
	best := tables[0]
	if err := best.checkHeader(format); err != nil {
		return table{}, err
	}
	if len(tables) == 1 {
		best.sheetName = ""
	} else if len(tables[1].indexes) == len(best.indexes) {
		sheetNames := best.sheetName + ", " + tables[1].sheetName
		return table{}, refuseFile("several_sheets", "several sheets have matching headers").WithDetail("sheets", sheetNames)
	}
	if len(best.rows) > maxRowCount {
		return table{}, errTooManyRows
	}
	// A list that was printed or pasted together repeats its header row.
	best.rows = slices.DeleteFunc(best.rows, func(candidate row) bool { return best.isHeaderRow(candidate, format) })
	if len(best.rows) == 0 {
		return table{}, errNoRows
	}
	return best, nil
}

// findHeader takes the row that names the most columns, which skips a title above it.
func findHeader(source sheet, format layout) table {
	var best table
	for index, candidate := range source.rows[:min(len(source.rows), maxHeaderRowCount)] {
		found := parseHeader(candidate, format)
		if cmp.Or(cmp.Compare(len(found.indexes), len(best.indexes)), cmp.Compare(len(candidate.texts), len(best.header.texts))) > 0 {
			best, best.rows = found, source.rows[index+1:]
		}
	}
	best.sheetName, best.isDelimited = source.name, source.isDelimited
	return best
}

func parseHeader(header row, format layout) table {
	parsed := table{header: header, indexes: map[api.ImportColumn]int{}, ignoredHeaders: []string{}}
	for index, text := range header.texts {
		text = truncateText(text, maxHeaderBytes)
		column, isKnown := format.columnsByKey[createSpellingKey(text)]
		switch {
		case isKnown && parsed.hasColumn(column):
			parsed.duplicateColumn = column
		case isKnown:
			parsed.indexes[column] = index
		case text != "":
			parsed.ignoredHeaders = append(parsed.ignoredHeaders, text)
		}
	}
	return parsed
}

func (t table) hasColumn(column api.ImportColumn) bool {
	_, exists := t.indexes[column]
	return exists
}

func (t table) isHeaderRow(candidate row, format layout) bool {
	return len(candidate.texts) == len(t.header.texts) && maps.Equal(parseHeader(candidate, format).indexes, t.indexes)
}

func (t table) checkHeader(format layout) error {
	for _, alternatives := range format.requiredColumns {
		if !slices.ContainsFunc(alternatives, t.hasColumn) {
			return refuseFile("missing_column", fmt.Sprintf("no header names the column %s", alternatives[0])).
				WithDetail("column", alternatives[0])
		}
	}
	if t.duplicateColumn != "" {
		return refuseFile("duplicate_column", fmt.Sprintf("two headers name the column %s", t.duplicateColumn)).
			WithDetail("column", t.duplicateColumn)
	}
	return nil
}

func truncateText(text string, maxBytes int) string {
	if len(text) <= maxBytes {
		return text
	}
	return strings.ToValidUTF8(text[:maxBytes], "") + "…"
}
