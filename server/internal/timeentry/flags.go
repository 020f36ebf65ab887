package timeentry

import (
	"database/sql/driver"
	"fmt"
	"slices"
	"strings"
	"time"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/entryreview"
)

// Flags is the column time_entries.flags.
type Flags []api.TimeEntryFlag

// Contains reports whether flag is set.
func (f Flags) Contains(flag api.TimeEntryFlag) bool {
	return slices.Contains(f, flag)
}

// Scan implements sql.Scanner. Flags are identifiers, which the array syntax never quotes.
func (f *Flags) Scan(source any) error {
	literal, ok := source.(string)
	if !ok {
		return fmt.Errorf("cannot scan %T into Flags", source)
	}
	*f = Flags{}
	for name := range strings.FieldsFuncSeq(literal, func(r rune) bool { return strings.ContainsRune("{,}", r) }) {
		*f = append(*f, api.TimeEntryFlag(name))
	}
	return nil
}

// Value implements driver.Valuer.
func (f Flags) Value() (driver.Value, error) {
	names := make([]string, len(f))
	for index, flag := range f {
		names[index] = string(flag)
	}
	return "{" + strings.Join(names, ",") + "}", nil
}

// AddFlag sets flag. A flag that is new clears the review mark.
func (e *TimeEntry) AddFlag(flag api.TimeEntryFlag) {
	if !e.Flags.Contains(flag) {
		e.Flags = slices.Sorted(slices.Values(slices.Concat(e.Flags, Flags{flag})))
		e.ReviewedAt = nil
	}
}

// RenewFlag sets flag for a new cause, which clears the review mark even if flag was set already.
func (e *TimeEntry) RenewFlag(flag api.TimeEntryFlag) {
	e.AddFlag(flag)
	e.ReviewedAt = nil
}

// setFlag is for the flags that follow the entry's times, and so can also disappear.
func (e *TimeEntry) setFlag(flag api.TimeEntryFlag, isSet bool) {
	if isSet {
		e.AddFlag(flag)
	} else {
		e.Flags = slices.DeleteFunc(e.Flags, func(other api.TimeEntryFlag) bool { return other == flag })
	}
}

// FlagOverdue adds max_duration_exceeded to an entry that has been open too long. That happens
// without a write, so every reader of flags calls it.
func (e *TimeEntry) FlagOverdue(now time.Time) {
	if e.StoppedAt == nil && e.exceedsMaxDuration(now) {
		e.AddFlag(api.TimeEntryFlagMaxDurationExceeded)
	}
}

func (e *TimeEntry) exceedsMaxDuration(now time.Time) bool {
	return e.getEnd(now).Sub(e.StartedAt) > entryreview.MaxDuration
}

// NeedsReview reports whether the entry has a flag and no review mark.
func (e *TimeEntry) NeedsReview() bool {
	return len(e.Flags) > 0 && e.ReviewedAt == nil
}
