package plan

import (
	"slices"

	"github.com/google/uuid"

	"klarzeit/server/internal/calendar"
)

// SeriesRule holds the values that one edit of a series set. It applies from FirstDate until the
// FirstDate of the next rule. The JSON names are the column names.
type SeriesRule struct {
	SiteID        uuid.UUID         `json:"site_id"`
	EmployeeIDs   []uuid.UUID       `json:"employee_ids" gorm:"column:employee_ids;serializer:json"`
	Weekdays      []int             `json:"weekdays" gorm:"serializer:json"`
	IntervalWeeks int               `json:"interval_weeks"`
	AnchorDate    calendar.Date     `json:"anchor_date"`
	FirstDate     calendar.Date     `json:"first_date"`
	LastDate      *calendar.Date    `json:"last_date"`
	SkipHolidays  bool              `json:"skip_holidays"`
	PlannedStart  calendar.WallTime `json:"planned_start"`
	PlannedEnd    calendar.WallTime `json:"planned_end"`
	Notes         string            `json:"notes"`
}

func (r SeriesRule) endsBefore(date calendar.Date) bool {
	return r.LastDate != nil && *r.LastDate < date
}

// truncateAt ends the rule before date, unless it ends earlier.
func (r *SeriesRule) truncateAt(date calendar.Date) {
	if !r.endsBefore(date) {
		r.LastDate = new(date.AddDays(-1))
	}
}

// matchesDate reports whether the rule repeats on date, holidays aside.
func (r SeriesRule) matchesDate(date calendar.Date) bool {
	weekIndex := r.AnchorDate.CountDaysUntil(date.WeekStart()) / 7
	return date >= r.FirstDate && !r.endsBefore(date) &&
		weekIndex%r.IntervalWeeks == 0 && slices.Contains(r.Weekdays, date.ISOWeekday())
}

// hasOccurrence reports whether any date matches.
func (r SeriesRule) hasOccurrence() bool {
	for dayOffset := range 7 * r.IntervalWeeks {
		if r.matchesDate(r.FirstDate.AddDays(dayOffset)) {
			return true
		}
	}
	return false
}

// resetAnchor counts the interval from the first of the weekdays on or after FirstDate.
func (r *SeriesRule) resetAnchor() {
	r.AnchorDate = r.FirstDate.WeekStart()
	if slices.Max(r.Weekdays) < r.FirstDate.ISOWeekday() {
		r.AnchorDate = r.AnchorDate.AddDays(7)
	}
}
