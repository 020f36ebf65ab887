package phonesync

import (
	"cmp"
	"slices"
	"time"

	"klarzeit/server/internal/api"
)

const maxClockSkew = 5 * time.Minute

// isClockSkewed reports whether the phone's clock is off, or an event lies in the future.
func isClockSkewed(deviceTime, now time.Time, eventTimes []*time.Time) bool {
	return deviceTime.Sub(now).Abs() > maxClockSkew || slices.ContainsFunc(eventTimes, func(eventTime *time.Time) bool {
		return eventTime != nil && eventTime.Sub(now) > maxClockSkew
	})
}

// hasEventOutOfOrder reports whether an event is earlier than the one before it.
func hasEventOutOfOrder(times api.TimeEntryTimes) bool {
	// Of two pauses that start in the same second, the shorter one came first.
	slices.SortFunc(times.Pauses, func(a, b api.Pause) int {
		return cmp.Or(a.StartedAt.Compare(b.StartedAt), cmp.Or(a.EndedAt, &a.StartedAt).Compare(*cmp.Or(b.EndedAt, &b.StartedAt)))
	})
	eventTimes := []time.Time{times.StartedAt}
	for _, pause := range times.Pauses {
		eventTimes = append(eventTimes, pause.StartedAt)
		if pause.EndedAt != nil {
			eventTimes = append(eventTimes, *pause.EndedAt)
		}
	}
	if times.StoppedAt != nil {
		eventTimes = append(eventTimes, *times.StoppedAt)
	}
	return !slices.IsSortedFunc(eventTimes, time.Time.Compare)
}
