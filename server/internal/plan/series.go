package plan

import (
	"slices"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
)

// AssignmentSeries is a row of assignment_series.
type AssignmentSeries struct {
	ID        uuid.UUID
	CompanyID uuid.UUID
	// SeriesRule is the rule of the latest edit.
	SeriesRule
	// EarlierRules cover the dates before FirstDate, in the order of their own FirstDate.
	EarlierRules      []SeriesRule `gorm:"serializer:json"`
	MaterializedUntil calendar.Date
	HolidayHash       string
	Version           int
}

func (s scope) findSeries(id uuid.UUID) (AssignmentSeries, error) {
	var found AssignmentSeries
	err := s.filterByCompany().Take(&found, "id = ?", id).Error
	return found, database.MapNotFound(err, "series")
}

// listRules returns all rules, in the order of their FirstDate.
func (a AssignmentSeries) listRules() []SeriesRule {
	return append(slices.Clone(a.EarlierRules), a.SeriesRule)
}

// findRule returns the rule that applies on date. Before the first rule it returns that one, which
// doesn't match date.
func (a AssignmentSeries) findRule(date calendar.Date) SeriesRule {
	rule := a.SeriesRule
	for index := len(a.EarlierRules) - 1; index >= 0 && rule.FirstDate > date; index-- {
		rule = a.EarlierRules[index]
	}
	return rule
}

// addRule makes rule the latest. It replaces the rules that start on or after its FirstDate.
func (a *AssignmentSeries) addRule(rule SeriesRule) {
	a.EarlierRules = slices.DeleteFunc(a.listRules(), func(earlier SeriesRule) bool { return earlier.FirstDate >= rule.FirstDate })
	a.SeriesRule = rule
}

// truncateRulesAt ends every rule before date.
func (a *AssignmentSeries) truncateRulesAt(date calendar.Date) {
	a.truncateAt(date)
	for index := range a.EarlierRules {
		a.EarlierRules[index].truncateAt(date)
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
