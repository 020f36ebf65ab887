package timeentry

import (
	"slices"
	"time"

	"klarzeit/server/internal/api"
)

// EndOfTime lies after every instant that an entry can hold. An open entry lasts until then.
var EndOfTime = time.Date(2100, time.January, 1, 0, 0, 0, 0, time.UTC)

// OverlapCandidatesSQL is a subquery of a row input(employee_id, span_start, span_end). Its column
// entry holds the rows that UpdateOverlapFlags needs when entries within that span change: those
// that reach into the span, and those that carry the flag and so may lose it. An entry of at most 14
// hours that reaches into the span stops within a bounded range, so older history is never read.
const OverlapCandidatesSQL = `
	SELECT entry FROM time_entries entry
	WHERE employee_id = input.employee_id AND stopped_at > span_start AND stopped_at <= span_end + interval '14 hours'
		AND started_at < span_end AND voided_at IS NULL AND NOT flags && '{overlap,max_duration_exceeded}'
	UNION ALL
	SELECT entry FROM time_entries entry
	WHERE employee_id = input.employee_id AND voided_at IS NULL AND (stopped_at IS NULL OR flags && '{overlap,max_duration_exceeded}')`

// UpdateOverlapFlags sets overlap on each of one employee's entries that shares time with another,
// and removes it from the rest. It returns the entries that it changed.
func UpdateOverlapFlags(entries []*TimeEntry, now time.Time) (changed []*TimeEntry) {
	overlapping := findOverlapping(entries)
	for _, entry := range entries {
		if overlapping[entry] != entry.Flags.Contains(api.TimeEntryFlagOverlap) {
			entry.setFlag(api.TimeEntryFlagOverlap, overlapping[entry])
			entry.UpdatedAt = now
			changed = append(changed, entry)
		}
	}
	return changed
}

func findOverlapping(entries []*TimeEntry) map[*TimeEntry]bool {
	byStart := slices.SortedFunc(slices.Values(entries), func(a, b *TimeEntry) int { return a.StartedAt.Compare(b.StartedAt) })
	overlapping := map[*TimeEntry]bool{}
	var lastEnding *TimeEntry
	for _, entry := range byStart {
		end := entry.getEnd(EndOfTime)
		if entry.VoidedAt != nil || !end.After(entry.StartedAt) {
			continue
		}
		if lastEnding != nil && entry.StartedAt.Before(lastEnding.getEnd(EndOfTime)) {
			overlapping[entry], overlapping[lastEnding] = true, true
		}
		if lastEnding == nil || end.After(lastEnding.getEnd(EndOfTime)) {
			lastEnding = entry
		}
	}
	return overlapping
}
