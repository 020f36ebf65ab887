package timeentry

import (
	"slices"
	"time"
)

// Interval is the time from Start up to, but not including, End.
type Interval struct {
	Start, End time.Time
}

// CountSeconds returns the length of the interval.
func (i Interval) CountSeconds() int {
	return int(i.End.Unix() - i.Start.Unix())
}

// ListPauseIntervals returns the paused time between startedAt and stoppedAt as ascending,
// disjoint, non-empty intervals. An open pause ends at stoppedAt.
func ListPauseIntervals(startedAt, stoppedAt time.Time, pauses []Pause) []Interval {
	var clipped []Interval
	for _, pause := range pauses {
		interval := Interval{Start: getLater(pause.StartedAt, startedAt), End: stoppedAt}
		if pause.EndedAt != nil && pause.EndedAt.Before(stoppedAt) {
			interval.End = *pause.EndedAt
		}
		clipped = append(clipped, interval)
	}
	return MergeIntervals(clipped)
}

// ListWorkedIntervals returns the time between startedAt and stoppedAt outside every pause, as
// ascending, disjoint, non-empty intervals.
func ListWorkedIntervals(startedAt, stoppedAt time.Time, pauses []Pause) []Interval {
	var worked []Interval
	resumedAt := startedAt
	for _, pause := range ListPauseIntervals(startedAt, stoppedAt, pauses) {
		worked = append(worked, Interval{Start: resumedAt, End: pause.Start})
		resumedAt = pause.End
	}
	return MergeIntervals(append(worked, Interval{Start: resumedAt, End: stoppedAt}))
}

// CalculateWorkedSeconds returns the length of ListWorkedIntervals, which is never negative.
func CalculateWorkedSeconds(startedAt, stoppedAt time.Time, pauses []Pause) int {
	return SumSeconds(ListWorkedIntervals(startedAt, stoppedAt, pauses))
}

// MergeIntervals returns the union of intervals as ascending, disjoint, non-empty intervals.
func MergeIntervals(intervals []Interval) []Interval {
	sorted := slices.Clone(intervals)
	slices.SortFunc(sorted, func(a, b Interval) int { return a.Start.Compare(b.Start) })
	var merged []Interval
	for _, interval := range sorted {
		lastIndex := len(merged) - 1
		switch {
		case !interval.End.After(interval.Start):
			continue
		case lastIndex >= 0 && !interval.Start.After(merged[lastIndex].End):
			merged[lastIndex].End = getLater(merged[lastIndex].End, interval.End)
		default:
			merged = append(merged, interval)
		}
	}
	return merged
}

// SumSeconds returns the total length of intervals.
func SumSeconds(intervals []Interval) int {
	seconds := 0
	for _, interval := range intervals {
		seconds += interval.CountSeconds()
	}
	return seconds
}

func getLater(a, b time.Time) time.Time {
	if b.After(a) {
		return b
	}
	return a
}
