package plan

import (
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/database"
)

// materialization asks for a series' occurrences, from from to its MaterializedUntil.
type materialization struct {
	series AssignmentSeries
	from   calendar.Date
}

// occurrence is an assignment of a series.
type occurrence struct {
	Assignment
	HasEntry bool
}

// materialize stores the series and creates, updates and deletes occurrences to agree with them.
func (tx *transaction) materialize(materializations []materialization) error {
	var allSeries []AssignmentSeries
	from, until := materializations[0].from, tx.today
	for _, item := range materializations {
		allSeries = append(allSeries, item.series)
		from, until = min(from, item.from), max(until, item.series.MaterializedUntil)
	}
	if err := tx.db.Clauses(clause.OnConflict{UpdateAll: true}).Create(allSeries).Error; err != nil {
		return err
	}
	var occurrences []occurrence
	err := tx.db.Table("assignments a").
		Select("a.*, EXISTS (SELECT 1 FROM time_entries e WHERE e.assignment_id = a.id AND e.voided_at IS NULL) AS has_entry").
		Where("series_id = ANY(?) AND series_date >= ?", collection.CollectIDs(allSeries, func(series AssignmentSeries) uuid.UUID { return series.ID }), from).
		Order("id").Find(&occurrences).Error
	if err != nil {
		return err
	}
	occurrencesBySeries := collection.GroupBy(occurrences, func(item occurrence) uuid.UUID { return *item.SeriesID })
	var siteIDs []uuid.UUID
	if err := tx.filterByCompany().Table("sites").Where("deleted_at IS NULL").Pluck("id", &siteIDs).Error; err != nil {
		return err
	}
	holidays := tx.company.ListHolidays(from, until)

	var changed []Assignment
	for _, item := range materializations {
		series := item.series
		occurrencesByDate := collection.GroupBy(occurrencesBySeries[series.ID], func(item occurrence) calendar.Date { return *item.SeriesDate })
		for date := item.from; date <= series.MaterializedUntil; date = date.AddDays(1) {
			rule := series.findRule(date)
			_, isHoliday := holidays[date]
			var crew []uuid.UUID
			if rule.matchesDate(date) && (!isHoliday || !rule.SkipHolidays) && slices.Contains(siteIDs, rule.SiteID) {
				crew = rule.EmployeeIDs
			}
			changed = append(changed, tx.reconcileDate(series.ID, rule, date, crew, occurrencesByDate[date])...)
		}
	}
	return tx.saveAssignments(changed...)
}

// reconcileDate returns the assignments to save so that date has one occurrence per member of crew.
// A member who joins takes over the occurrence of one who leaves. So a deleted, moved or started
// occurrence still stands for its member, and is not created a second time.
func (s scope) reconcileDate(seriesID uuid.UUID, rule SeriesRule, date calendar.Date, crew []uuid.UUID, occurrences []occurrence) (changed []Assignment) {
	joiningIDs := slices.DeleteFunc(slices.Clone(crew), func(employeeID uuid.UUID) bool {
		return slices.ContainsFunc(occurrences, func(item occurrence) bool { return *item.SeriesEmployeeID == employeeID })
	})
	for _, stored := range occurrences {
		memberID := *stored.SeriesEmployeeID
		if !slices.Contains(crew, memberID) && len(joiningIDs) > 0 {
			memberID, joiningIDs = joiningIDs[0], joiningIDs[1:]
		}
		updated := stored.Assignment
		switch {
		case s.isFinal(stored), stored.Detached && !rule.endsBefore(date):
			continue
		case slices.Contains(crew, memberID):
			updated.applyRule(rule, memberID)
		default: // it leaves the series, so that a later edit can bring the date back
			updated.DeletedAt, updated.SeriesID, updated.SeriesDate, updated.SeriesEmployeeID = &s.now, nil, nil, nil
		}
		if updated != stored.Assignment {
			changed = append(changed, updated)
		}
	}
	for _, employeeID := range joiningIDs {
		created := Assignment{
			ID: database.NewID(), CompanyID: s.company.ID, EmployeeID: employeeID, Date: date,
			SeriesID: &seriesID, SeriesDate: &date, SeriesEmployeeID: &employeeID,
		}
		created.applyRule(rule, employeeID)
		changed = append(changed, created)
	}
	return changed
}

// isFinal reports whether the occurrence is deleted, started or past, so that no series changes it.
func (s scope) isFinal(item occurrence) bool {
	startsAt, _ := item.GetInterval(s.company.Zone)
	return item.isDeleted() || item.HasEntry || !startsAt.After(s.now)
}

// applyRule copies the rule's values. An employee who was put in singly, such as a substitute, stays.
func (a *Assignment) applyRule(rule SeriesRule, memberID uuid.UUID) {
	a.SiteID, a.PlannedStart, a.PlannedEnd, a.Notes = rule.SiteID, rule.PlannedStart, rule.PlannedEnd, rule.Notes
	if memberID == *a.SeriesEmployeeID {
		return
	}
	if a.EmployeeID == *a.SeriesEmployeeID || a.EmployeeID == memberID {
		a.EmployeeID, a.SubstitutedEmployeeID = memberID, nil
	}
	a.SeriesEmployeeID = &memberID
}
