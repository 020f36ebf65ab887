package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const wallTimeLayout = "15:04"

// WallTime is a time of day as HH:mm, so the string operators compare times.
type WallTime string

// GetWallTime returns the time of day of instant in zone.
func GetWallTime(instant time.Time, zone *time.Location) WallTime {
	return WallTime(instant.In(zone).Format(wallTimeLayout))
}

// ToInstant returns the UTC instant at which clocks in zone show wallTime on date. A time that
// daylight saving skips moves forward, and a repeated one takes its first occurrence; time.Date
// guarantees neither.
func ToInstant(date Date, wallTime WallTime, zone *time.Location) time.Time {
	asUTC, _ := time.Parse(time.DateOnly+wallTimeLayout, string(date)+string(wallTime))
	offsetBefore := getOffset(asUTC.AddDate(0, 0, -1), zone)
	offsetAfter := getOffset(asUTC.AddDate(0, 0, 1), zone)
	for _, offset := range []time.Duration{offsetBefore, offsetAfter} {
		if candidate := asUTC.Add(-offset); getOffset(candidate, zone) == offset {
			return candidate
		}
	}
	return asUTC.Add(-offsetBefore)
}

// ToInterval returns the instants of a span that starts on date. An end before the start lies on
// the next day.
func ToInterval(date Date, start, end WallTime, zone *time.Location) (startsAt, endsAt time.Time) {
	endDate := date
	if end < start {
		endDate = date.AddDays(1)
	}
	startsAt, endsAt = ToInstant(date, start, zone), ToInstant(endDate, end, zone)
	if endsAt.Before(startsAt) { // a skipped start moved past the end
		endsAt = startsAt
	}
	return startsAt, endsAt
}

func getOffset(instant time.Time, zone *time.Location) time.Duration {
	_, offsetSeconds := instant.In(zone).Zone()
	return time.Duration(offsetSeconds) * time.Second
}

// Scan implements sql.Scanner for a time column.
func (w *WallTime) Scan(source any) error {
	text, ok := source.(string)
	if !ok {
		return fmt.Errorf("cannot scan %T into a WallTime", source)
	}
	*w = WallTime(text[:len(wallTimeLayout)])
	return nil
}

// Value implements driver.Valuer.
func (w WallTime) Value() (driver.Value, error) {
	return string(w), nil
}
