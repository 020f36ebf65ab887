package phoneplan

import (
	"time"

	"klarzeit/server/internal/api"
)

// listUTCOffsets returns zone's offset at from, and each change of it up to until.
func listUTCOffsets(zone *time.Location, from, until time.Time) []api.UtcOffset {
	var offsets []api.UtcOffset
	for instant := from.In(zone); !instant.After(until); {
		_, offsetSeconds := instant.Zone()
		if len(offsets) == 0 || offsets[len(offsets)-1].OffsetMinutes != offsetSeconds/60 {
			offsets = append(offsets, api.UtcOffset{From: instant.UTC(), OffsetMinutes: offsetSeconds / 60})
		}
		_, end := instant.ZoneBounds()
		if end.IsZero() {
			break
		}
		if !end.After(instant) { // ZoneBounds ends a rule-based year after 365 days, a leap year too
			end = instant.Add(24 * time.Hour)
		}
		instant = end
	}
	return offsets
}
