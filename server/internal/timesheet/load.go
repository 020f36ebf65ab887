package timesheet

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/plan"
	"klarzeit/server/internal/textkey"
	"klarzeit/server/internal/timeentry"
)

// Entries around the month matter for overlaps and rest periods.
const (
	precedingDayCount = 7
	followingDayCount = 1
)

// report is one month of a company.
type report struct {
	period
	timesheets []api.Timesheet
}

// period is what all timesheets of a month share.
type period struct {
	company    company.Company
	month      string
	from, to   calendar.Date
	now        time.Time
	holidays   map[calendar.Date]string
	surcharges surchargeIntervals
	siteNames  map[uuid.UUID]string
}

// employeeRecords holds one employee's entries, in order of their start, and absences.
type employeeRecords struct {
	entries  []timeentry.TimeEntry
	absences []plan.Absence
}

// loadReport reads one snapshot. A nil employeeID selects all employees.
func (s *Service) loadReport(ctx context.Context, companyID uuid.UUID, month string, employeeID *uuid.UUID) (loaded report, err error) {
	err = database.ReadSnapshot(s.DB.WithContext(ctx), func(tx *gorm.DB) error {
		if loaded.period, err = loadPeriod(tx, companyID, month, s.Now()); err != nil {
			return err
		}
		employees, err := listEmployees(tx, companyID, employeeID)
		if err != nil {
			return err
		}
		recordsByEmployeeID, err := loaded.loadRecords(tx, employeeID)
		if err != nil {
			return err
		}
		for _, employee := range employees {
			timesheet := loaded.buildTimesheet(employee, recordsByEmployeeID[employee.ID])
			if employeeID != nil || !employee.Former || len(timesheet.Days) > 0 {
				loaded.timesheets = append(loaded.timesheets, timesheet)
			}
		}
		return nil
	})
	return loaded, err
}

func loadPeriod(tx *gorm.DB, companyID uuid.UUID, month string, now time.Time) (period, error) {
	owner, err := company.Get(tx, companyID)
	if err != nil {
		return period{}, err
	}
	var sites []struct {
		ID   uuid.UUID
		Name string
	}
	if err := tx.Table("sites").Select("id, name").Find(&sites, "company_id = ?", companyID).Error; err != nil {
		return period{}, err
	}
	loaded := newPeriod(owner, month, now)
	for _, site := range sites {
		loaded.siteNames[site.ID] = site.Name
	}
	return loaded, nil
}

func newPeriod(owner company.Company, month string, now time.Time) period {
	from := calendar.Date(month + "-01")
	// An entry of the last day runs into the next month.
	firstClassifiedDate, lastClassifiedDate := from.AddDays(-1), from.MonthEnd().AddDays(1).MonthEnd()
	holidays := owner.ListHolidays(firstClassifiedDate, lastClassifiedDate)
	return period{
		company:    owner,
		month:      month,
		from:       from,
		to:         from.MonthEnd(),
		now:        now,
		holidays:   holidays,
		surcharges: listSurchargeIntervals(owner, holidays, firstClassifiedDate, lastClassifiedDate),
		siteNames:  map[uuid.UUID]string{},
	}
}

func listEmployees(tx *gorm.DB, companyID uuid.UUID, employeeID *uuid.UUID) ([]api.TimesheetEmployee, error) {
	query := tx.Table("employees").Select("id, name, personnel_number, NOT active OR deleted_at IS NOT NULL AS former").
		Where("company_id = ?", companyID).Order("id")
	if employeeID != nil {
		query = query.Where("id = ?", *employeeID)
	}
	var employees []api.TimesheetEmployee
	err := query.Scan(&employees).Error
	textkey.SortByName(employees, func(employee api.TimesheetEmployee) string { return employee.Name })
	return employees, err
}

func (p period) loadRecords(tx *gorm.DB, employeeID *uuid.UUID) (map[uuid.UUID]employeeRecords, error) {
	query := tx.Select("id, employee_id, site_id, date, started_at, stopped_at, correction_reason, flags, reviewed_at").
		Where("company_id = ? AND voided_at IS NULL", p.company.ID).
		Where("date BETWEEN ? AND ?", p.from.AddDays(-precedingDayCount), p.to.AddDays(followingDayCount))
	if employeeID != nil {
		query = query.Where("employee_id = ?", *employeeID)
	}
	var entries []timeentry.TimeEntry
	if err := query.Order("started_at, id").Find(&entries).Error; err != nil {
		return nil, err
	}
	if err := timeentry.LoadPauses(tx, entries); err != nil {
		return nil, err
	}
	absences, err := plan.ListAbsences(tx, p.company.ID, p.from, p.to)

	recordsByEmployeeID := map[uuid.UUID]employeeRecords{}
	for _, entry := range entries {
		records := recordsByEmployeeID[entry.EmployeeID]
		records.entries = append(records.entries, entry)
		recordsByEmployeeID[entry.EmployeeID] = records
	}
	for _, absence := range absences {
		records := recordsByEmployeeID[absence.EmployeeID]
		records.absences = append(records.absences, absence)
		recordsByEmployeeID[absence.EmployeeID] = records
	}
	return recordsByEmployeeID, err
}
