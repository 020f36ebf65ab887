// Package paging holds what the lists with keyset pagination share.
package paging

import "klarzeit/server/internal/apperror"

// ErrInvalidCursor refuses a cursor that no reply has held.
var ErrInvalidCursor = apperror.Invalid("cursor", "invalid", "cursor must be the nextCursor of a previous page")

// GetSize returns limit, or defaultSize if the request has none.
func GetSize(limit *int, defaultSize int) int {
	if limit == nil {
		return defaultSize
	}
	return *limit
}

// TruncateRows takes rows that were read with a limit of pageSize + 1. nextCursor is nil on the last page.
func TruncateRows[Row any](rows []Row, pageSize int, formatCursor func(Row) string) (page []Row, nextCursor *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	return rows[:pageSize], new(formatCursor(rows[pageSize-1]))
}
