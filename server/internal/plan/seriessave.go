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
func (s *Service) CreateSeries(ctx context.Context, companyID uuid.UUID, input api.AssignmentSeriesInput) (api.AssignmentSeries, error) {
	series := AssignmentSeries{ID: database.NewID(), CompanyID: companyID}
	err := s.changePlan(ctx, companyID, func(tx *transaction) error {
		if err := tx.applySeriesInput(&series, input); err != nil {
			return err
		}
		series.resetAnchor()
		if _, hasOccurrence := series.findFirstOccurrence(); !hasOccurrence {
			return apperror.Invalid("lastDate", "no_occurrence", "none of weekdays lies between firstDate and lastDate")
		}
		return tx.saveSeries(series)
	})
	return series.toAPI(), err
}

// UpdateSeries applies input to the occurrences from input.FirstDate on that haven't begun.
func (s *Service) UpdateSeries(ctx context.Context, companyID, id uuid.UUID, input api.AssignmentSeriesInput) (api.AssignmentSeries, error) {
	// The occurrences before input.FirstDate must exist before their values are overwritten.
	if _, err := s.openRefreshedScope(ctx, companyID, input.FirstDate); err != nil {
		return api.AssignmentSeries{}, err
	}
	var series AssignmentSeries
	err := s.changePlan(ctx, companyID, func(tx *transaction) (err error) {
		if series, err = tx.findSeries(id); err != nil {
			return err
		}
		previousIntervalWeeks := series.IntervalWeeks
		if err := cmp.Or(requireVersion(series.Version, input.Version), tx.applySeriesInput(&series, input)); err != nil {
			return err
		}
		if series.IntervalWeeks != previousIntervalWeeks {
			series.resetAnchor()
		}
		series.FirstDate = max(series.FirstDate, tx.getNextStartDate(series))
		return tx.saveSeries(series)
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
		series.LastDate = new(from.AddDays(-1))
		series.Version++
		return tx.materialize([]materialization{{series: series, from: from}})
	})
}

func (tx *transaction) applySeriesInput(series *AssignmentSeries, input api.AssignmentSeriesInput) error {
	addedEmployeeIDs := slices.DeleteFunc(slices.Clone(input.EmployeeIds), func(id uuid.UUID) bool {
		return slices.Contains(series.EmployeeIDs, id)
	})
	series.EmployeeIDs, series.SiteID = input.EmployeeIds, input.SiteID
	series.FirstDate, series.LastDate = input.FirstDate, input.LastDate
	series.Weekdays, series.IntervalWeeks = slices.Sorted(slices.Values(input.Weekdays)), input.IntervalWeeks
	series.PlannedStart, series.PlannedEnd = input.PlannedStart, input.PlannedEnd
	patch.SetValue(&series.SkipHolidays, input.SkipHolidays)
	patch.SetText(&series.Notes, input.Notes)
	series.Version++
	return cmp.Or(
		validateTimes(input.PlannedStart, input.PlannedEnd),
		tx.validateSeriesDates(*series),
		tx.requireActiveEmployees("employeeIds", addedEmployeeIDs...),
		tx.requireSite(input.SiteID),
	)
}

func (s scope) validateSeriesDates(series AssignmentSeries) error {
	earliestDate, latestDate := s.today.AddDays(-seriesLimitDays), s.getSeriesLimitDate()
	if series.FirstDate < earliestDate || series.FirstDate > latestDate {
		return apperror.Invalid("firstDate", "out_of_range", fmt.Sprintf("firstDate must lie from %s to %s", earliestDate, latestDate))
	}
	if series.endsBefore(series.FirstDate) {
		return apperror.Invalid("lastDate", "before_start", "lastDate is before firstDate")
	}
	return nil
}

// getNextStartDate returns the first date on which the series' start time is still ahead.
func (s scope) getNextStartDate(series AssignmentSeries) calendar.Date {
	if calendar.ToInstant(s.today, series.PlannedStart, s.company.Zone).After(s.now) {
		return s.today
	}
	return s.today.AddDays(1)
}

// saveSeries stores the series, and makes its occurrences from FirstDate on agree with it.
func (tx *transaction) saveSeries(series AssignmentSeries) error {
	series.MaterializedUntil = max(series.MaterializedUntil, series.FirstDate, tx.today.AddDays(horizonDays))
	series.HolidayHash = tx.getHolidayHash()
	return tx.materialize([]materialization{{series: series, from: series.FirstDate}})
}
