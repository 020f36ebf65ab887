package plan

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"

	"github.com/google/uuid"

	"klarzeit/server/internal/calendar"
)

const (
	// horizonDays is how far ahead of today occurrences are created. Phones need 5 weeks; the rest
	// is the reserve for a long time in which no job runs and no manager opens the plan.
	horizonDays = 26 * 7
	// minHorizonDays is the reserve below which a series is extended. The gap to horizonDays keeps
	// phones from pulling a new plan version every day.
	minHorizonDays = 22 * 7
	// seriesLimitDays bounds the occurrences that looking ahead, or a past first date, creates.
	seriesLimitDays = 53 * 7
	// refreshBatchSize bounds the series of one transaction, and so its memory and its time under the lock.
	refreshBatchSize = 50
)

// getSeriesLimitDate returns the last date for which occurrences are created on request, a Sunday.
func (s scope) getSeriesLimitDate() calendar.Date {
	return s.today.AddDays(seriesLimitDays).WeekStart().AddDays(6)
}

// getHolidayHash changes when the company's holidays do.
func (s scope) getHolidayHash() string {
	return fmt.Sprintf("%x", sha256.Sum256(fmt.Append(nil, s.company.FederalState, s.company.CustomHolidays)))
}

// refreshAllSeries is RefreshSeriesJob. One company's failure doesn't stop the others.
func (s *Service) refreshAllSeries(ctx context.Context) error {
	var companyIDs []uuid.UUID
	failures := s.DB.WithContext(ctx).Model(&AssignmentSeries{}).Distinct().Pluck("company_id", &companyIDs).Error
	for _, companyID := range companyIDs {
		failures = errors.Join(failures, s.RefreshSeries(ctx, companyID))
	}
	return failures
}

// RefreshSeries extends the company's series, and applies its current holidays to them.
func (s *Service) RefreshSeries(ctx context.Context, companyID uuid.UUID) error {
	_, err := s.openRefreshedScope(ctx, companyID, "")
	return err
}

// openRefreshedScope opens a scope in which every series has its occurrences up to minHorizonDays
// and up to requiredDate, which may be empty. It writes only when a series is outdated.
func (s *Service) openRefreshedScope(ctx context.Context, companyID uuid.UUID, requiredDate calendar.Date) (scope, error) {
	plan, err := s.openScope(ctx, companyID)
	if err != nil {
		return plan, err
	}
	requiredDate = min(max(requiredDate, plan.today.AddDays(minHorizonDays)), plan.getSeriesLimitDate())
	for {
		if outdated, err := plan.listOutdatedSeries(requiredDate); err != nil || len(outdated) == 0 {
			return plan, err
		}
		err := s.changePlan(ctx, companyID, func(tx *transaction) error {
			plan.company = tx.company // the holiday settings may have changed since the scope was opened
			return tx.refreshOutdatedSeries(requiredDate)
		})
		if err != nil {
			return plan, err
		}
	}
}

func (s scope) listOutdatedSeries(requiredDate calendar.Date) ([]AssignmentSeries, error) {
	var outdated []AssignmentSeries
	err := s.filterByCompany().
		Where(`(materialized_until < ? AND (last_date IS NULL OR last_date > materialized_until))
			OR ((skip_holidays OR earlier_rules @> '[{"skip_holidays": true}]')
				AND holiday_hash <> ? AND (last_date IS NULL OR last_date >= ?))`,
			requiredDate, s.getHolidayHash(), s.today).
		Limit(refreshBatchSize).Find(&outdated).Error
	return outdated, err
}

func (tx *transaction) refreshOutdatedSeries(requiredDate calendar.Date) error {
	outdated, err := tx.listOutdatedSeries(requiredDate)
	if err != nil || len(outdated) == 0 {
		return err
	}
	holidayHash := tx.getHolidayHash()
	materializations := make([]materialization, len(outdated))
	for index, series := range outdated {
		from := series.MaterializedUntil.AddDays(1)
		if series.HolidayHash != holidayHash {
			currentRule := series.findRule(tx.today)
			from = min(from, max(currentRule.FirstDate, tx.getNextStartDate(currentRule)))
		}
		series.MaterializedUntil = max(series.MaterializedUntil, requiredDate, tx.today.AddDays(horizonDays))
		series.HolidayHash = holidayHash
		materializations[index] = materialization{series: series, from: from}
	}
	return tx.materialize(materializations)
}
