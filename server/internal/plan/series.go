package plan

import (
	"slices"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
)

// AssignmentSeries is a row of assignment_series: the values of the latest edit, which apply from
// FirstDate on. Earlier occurrences keep the values that they were created with.
type AssignmentSeries struct {
	ID                uuid.UUID
	CompanyID         uuid.UUID
	SiteID            uuid.UUID
	EmployeeIDs       []uuid.UUID `gorm:"column:employee_ids;serializer:json"`
	Weekdays          []int       `gorm:"serializer:json"`
	IntervalWeeks     int
	AnchorDate        calendar.Date
	FirstDate         calendar.Date
	LastDate          *calendar.Date
	SkipHolidays      bool
	PlannedStart      calendar.WallTime
	PlannedEnd        calendar.WallTime
	Notes             string
	MaterializedUntil calendar.Date
	HolidayHash       string
	Version           int
}

func (s scope) findSeries(id uuid.UUID) (AssignmentSeries, error) {
	var found AssignmentSeries
	err := s.filterByCompany().Take(&found, "id = ?", id).Error
	return found, database.MapNotFound(err, "series")
}

func (a AssignmentSeries) endsBefore(date calendar.Date) bool {
	return a.LastDate != nil && *a.LastDate < date
}

// matchesDate reports whether the series repeats on date, holidays aside.
func (a AssignmentSeries) matchesDate(date calendar.Date) bool {
	weekIndex := a.AnchorDate.CountDaysUntil(date.WeekStart()) / 7
	return date >= a.FirstDate && !a.endsBefore(date) &&
		weekIndex%a.IntervalWeeks == 0 && slices.Contains(a.Weekdays, date.ISOWeekday())
}

// findFirstOccurrence returns the first date from FirstDate on that matches, if there is one.
func (a AssignmentSeries) findFirstOccurrence() (calendar.Date, bool) {
	for dayOffset := range 7 * a.IntervalWeeks {
		if date := a.FirstDate.AddDays(dayOffset); a.matchesDate(date) {
			return date, true
		}
	}
	return "", false
}

// resetAnchor counts the interval from the first of the weekdays on or after FirstDate.
func (a *AssignmentSeries) resetAnchor() {
	a.AnchorDate = a.FirstDate.WeekStart()
	if slices.Max(a.Weekdays) < a.FirstDate.ISOWeekday() {
		a.AnchorDate = a.AnchorDate.AddDays(7)
	}
}

func (a AssignmentSeries) toAPI() api.AssignmentSeries {
	return api.AssignmentSeries{
		ID:            a.ID,
		EmployeeIds:   a.EmployeeIDs,
		SiteID:        a.SiteID,
		FirstDate:     a.FirstDate,
		LastDate:      a.LastDate,
		Weekdays:      a.Weekdays,
		IntervalWeeks: a.IntervalWeeks,
		SkipHolidays:  a.SkipHolidays,
		PlannedStart:  a.PlannedStart,
		PlannedEnd:    a.PlannedEnd,
		Notes:         a.Notes,
		Version:       a.Version,
	}
}
