package timeentry

import (
	"fmt"
	"slices"
	"time"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
)

// MaxCorrectedDuration bounds the times that a person enters, which catches a mistyped date.
const MaxCorrectedDuration = 48 * time.Hour

// enteredTimes are a start, a stop and pauses that a person has entered.
type enteredTimes struct {
	span   Interval
	pauses []Interval
}

// parseTimes refuses what a phone's data would only be flagged for: a person can fix the input.
func parseTimes(startedAt, stoppedAt time.Time, pauses []api.PauseInput) (enteredTimes, error) {
	times := enteredTimes{span: Interval{Start: NormalizeInstant(startedAt), End: NormalizeInstant(stoppedAt)}}
	switch duration := times.span.End.Sub(times.span.Start); {
	case duration <= 0:
		return times, apperror.Invalid("stoppedAt", "before_start", "stoppedAt must be after startedAt")
	case duration > MaxCorrectedDuration:
		message := fmt.Sprintf("stoppedAt is more than %s after startedAt", MaxCorrectedDuration)
		return times, apperror.Invalid("stoppedAt", "duration_too_long", message)
	case times.span.End.After(EndOfTime):
		return times, apperror.Invalid("stoppedAt", "invalid", "stoppedAt must be before the year 2100")
	}
	for index, input := range pauses {
		pause := Interval{Start: NormalizeInstant(input.StartedAt), End: NormalizeInstant(input.EndedAt)}
		if err := times.validatePause(pause, fmt.Sprintf("pauses.%d", index)); err != nil {
			return times, err
		}
		times.pauses = append(times.pauses, pause)
	}
	return times, nil
}

func (t enteredTimes) validatePause(pause Interval, field string) error {
	overlaps := func(other Interval) bool { return pause.Start.Before(other.End) && other.Start.Before(pause.End) }
	switch {
	case pause.End.Before(pause.Start):
		return apperror.Invalid(field+".endedAt", "before_start", field+" ends before it starts")
	case pause.Start.Before(t.span.Start) || pause.Start.After(t.span.End):
		return apperror.Invalid(field+".startedAt", "outside_entry", field+" starts outside startedAt to stoppedAt")
	case pause.End.After(t.span.End):
		return apperror.Invalid(field+".endedAt", "outside_entry", field+" ends after stoppedAt")
	case slices.ContainsFunc(t.pauses, overlaps):
		return apperror.Invalid(field+".startedAt", "overlapping", field+" overlaps an earlier pause")
	}
	return nil
}
