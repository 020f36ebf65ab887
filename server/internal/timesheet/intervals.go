package timesheet

import "klarzeit/server/internal/timeentry"

// Both functions take lists of ascending, disjoint intervals.

// countSharedSeconds returns the time that lies in both lists.
func countSharedSeconds(first, second []timeentry.Interval) int {
	sharedSeconds := 0
	for _, a := range first {
		for _, b := range second {
			sharedSeconds += int(max(0, min(a.End.Unix(), b.End.Unix())-max(a.Start.Unix(), b.Start.Unix())))
		}
	}
	return sharedSeconds
}

// subtractIntervals returns the parts of intervals that lie outside removed.
func subtractIntervals(intervals, removed []timeentry.Interval) []timeentry.Interval {
	var remaining []timeentry.Interval
	for _, remainder := range intervals {
		for _, excluded := range removed {
			if !excluded.End.After(remainder.Start) || !excluded.Start.Before(remainder.End) {
				continue
			}
			remaining = append(remaining, timeentry.Interval{Start: remainder.Start, End: excluded.Start})
			remainder.Start = excluded.End
		}
		remaining = append(remaining, remainder)
	}
	return timeentry.MergeIntervals(remaining) // drops the empty and reversed ones
}
