package importer

import (
	"iter"
	"strconv"

	"klarzeit/server/internal/api"
)

func iterateNewRows(rows []api.ImportRow) iter.Seq[*api.ImportRow] {
	return func(yield func(*api.ImportRow) bool) {
		for index := range rows {
			if rows[index].Status == api.ImportRowStatusNew && !yield(&rows[index]) {
				return
			}
		}
	}
}

func markFaulty(target *api.ImportRow, column *api.ImportColumn, cause api.ImportFaultCause, value string) {
	target.Status = api.ImportRowStatusFaulty
	target.Faults = append(target.Faults, api.ImportFault{Column: column, Cause: cause, Value: value})
}

// markRepetition skips an exact copy of an earlier row, and refuses to choose between two versions.
func markRepetition(target, earlier *api.ImportRow, isExactCopy bool) {
	if isExactCopy {
		target.Status = api.ImportRowStatusPresent
	} else {
		markFaulty(target, nil, api.ImportFaultCauseConflictingRow, strconv.Itoa(earlier.RowNumber))
	}
}
