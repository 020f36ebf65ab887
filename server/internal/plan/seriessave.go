package plan

import (
	"cmp"
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/idempotency"
	"klarzeit/server/internal/patch"
)

// GetSeries returns the series.
func (s *Service) GetSeries(ctx context.Context, companyID, id uuid.UUID) (api.AssignmentSeries, error) {
	plan, err := s.openScope(ctx, companyID)
	if err != nil {
		return api.AssignmentSeries{}, err
	}
	series, err := plan.findSeries(id)
	return series.toAPI(), err
}

// CreateSeries stores a series and creates its occurrences, past ones included.
func (s *Service) CreateSeries(ctx context.Context, companyID uuid.UUID, idempotencyKey *string, input api.AssignmentSeriesInput) (api.AssignmentSeries, error) {
	var id uuid.UUID
	err := s.changePlan(ctx, companyID, func(tx *transaction) (err error) {
		// A series is never deleted, but ending it increments its version.
		request := idempotency.Request{CompanyID: companyID, Key: idempotencyKey, Input: input, Records: tx.db.Model(&AssignmentSeries{}).Where("version = 1")}
		id, err = idempotency.CreateOnce(tx.db, request, func() (uuid.UUID, error) { return tx.insertSeries(input) })
		return err
	})
	if err != nil {
		return api.AssignmentSeries{}, err
	}
	return s.GetSeries(ctx, companyID, id)
}

func (tx *transaction) insertSeries(input api.AssignmentSeriesInput) (uuid.UUID, error) {
	rule, err := tx.applySeriesInput(SeriesRule{}, input)
	if err != nil {
		return uuid.Nil, err
	}
	rule.resetAnchor()
	if !rule.hasOccurrence() {
		return uuid.Nil, apperror.Invalid("lastDate", "no_occurrence", "none of weekdays lies between firstDate and lastDate")
	}
	series := AssignmentSeries{
		ID: database.NewID(), CompanyID: tx.company.ID,
		SeriesRule: rule, EarlierRules: []SeriesRule{}, HolidayHash: tx.getHolidayHash(),
	}
	return series.ID, tx.saveSeries(&series)
}

// UpdateSeries applies input to the occurrences from input.FirstDate on that haven't begun.
func (s *Service) UpdateSeries(ctx context.Context, companyID, id uuid.UUID, input api.AssignmentSeriesInput) (api.AssignmentSeries, error) {
	// saveSeries creates no occurrence before input.FirstDate.
	if _, err := s.openRefreshedScope(ctx, companyID, input.FirstDate); err != nil {
		return api.AssignmentSeries{}, err
	}
	var series AssignmentSeries
	err := s.changePlan(ctx, companyID, func(tx *transaction) (err error) {
		if series, err = tx.findSeries(id); err != nil {
			return err
		}
		if err := requireVersion(series.Version, input.Version); err != nil {
			return err
		}
		rule, err := tx.applySeriesInput(series.SeriesRule, input)
		if err != nil {
			return err
		}
		if rule.IntervalWeeks != series.IntervalWeeks {
			rule.resetAnchor()
		}
		rule.FirstDate = max(rule.FirstDate, tx.getNextStartDate(rule))
		series.addRule(rule)
		return tx.saveSeries(&series)
	})
	return series.toAPI(), err
}

// EndSeries deletes the occurrences from from on that haven't begun.
func (s *Service) EndSeries(ctx context.Context, companyID, id uuid.UUID, from calendar.Date) error {
	return s.changePlan(ctx, companyID, func(tx *transaction) error {
		series, err := tx.findSeries(id)
		if err != nil || series.endsBefore(from) {
			return err
		}
		series.truncateRulesAt(from)
		series.Version++
		return tx.materialize([]materialization{{series: series, from: from}})
	})
}

// applySeriesInput returns rule with the values of input.
func (s scope) applySeriesInput(rule SeriesRule, input api.AssignmentSeriesInput) (SeriesRule, error) {
	addedEmployeeIDs := slices.DeleteFunc(slices.Clone(input.EmployeeIds), func(id uuid.UUID) bool {
		return slices.Contains(rule.EmployeeIDs, id)
	})
	rule.EmployeeIDs, rule.SiteID = input.EmployeeIds, input.SiteID
	rule.FirstDate, rule.LastDate = input.FirstDate, input.LastDate
	rule.Weekdays, rule.IntervalWeeks = slices.Sorted(slices.Values(input.Weekdays)), input.IntervalWeeks
	rule.PlannedStart, rule.PlannedEnd = input.PlannedStart, input.PlannedEnd
	patch.SetValue(&rule.SkipHolidays, input.SkipHolidays)
	patch.SetText(&rule.Notes, input.Notes)
	return rule, cmp.Or(
		validateTimes(input.PlannedStart, input.PlannedEnd),
		s.validateSeriesDates(rule),
		s.requireActiveEmployees("employeeIds", addedEmployeeIDs...),
		s.requireSite(input.SiteID),
	)
}

func (s scope) validateSeriesDates(rule SeriesRule) error {
	earliestDate, latestDate := s.today.AddDays(-seriesLimitDays), s.getSeriesLimitDate()
	if rule.FirstDate < earliestDate || rule.FirstDate > latestDate {
		return apperror.Invalid("firstDate", "out_of_range", fmt.Sprintf("firstDate must lie from %s to %s", earliestDate, latestDate))
	}
	if rule.endsBefore(rule.FirstDate) {
		return apperror.Invalid("lastDate", "before_start", "lastDate is before firstDate")
	}
	return nil
}

// getNextStartDate returns the first date on which the rule's start time is still ahead.
func (s scope) getNextStartDate(rule SeriesRule) calendar.Date {
	if calendar.ToInstant(s.today, rule.PlannedStart, s.company.Zone).After(s.now) {
		return s.today
	}
	return s.today.AddDays(1)
}

// saveSeries stores the next version of series, and makes its occurrences from FirstDate on agree with it.
func (tx *transaction) saveSeries(series *AssignmentSeries) error {
	series.MaterializedUntil = max(series.MaterializedUntil, series.FirstDate, tx.today.AddDays(horizonDays))
	series.Version++
	return tx.materialize([]materialization{{series: *series, from: series.FirstDate}})
}
