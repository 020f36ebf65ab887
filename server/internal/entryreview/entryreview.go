// Package entryreview says in SQL which time entries need a manager's review. It is separate from
// package timeentry because package plan, which must not import timeentry, needs it too.
package entryreview

import (
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// MaxDuration is the length, pauses included, above which an entry is flagged.
const MaxDuration = 14 * time.Hour

// BuildCondition returns a condition on time_entries that equals timeentry's FlagOverdue followed by
// NeedsReview.
func BuildCondition(now time.Time) clause.Expr {
	return gorm.Expr(`(time_entries.flags <> '{}' AND time_entries.reviewed_at IS NULL
		OR time_entries.stopped_at IS NULL AND time_entries.started_at < ?
			AND NOT time_entries.flags && '{max_duration_exceeded}')`, now.Add(-MaxDuration))
}
