package phoneplan

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/employee"
	"klarzeit/server/internal/phonetoken"
	"klarzeit/server/internal/plan"
	"klarzeit/server/internal/site"
	"klarzeit/server/internal/timeentry"
)

// readPlan must run in a transaction with one snapshot, so that the version matches the records.
func readPlan(tx *gorm.DB, phone phonetoken.Identity, from, to calendar.Date) (*api.Plan, error) {
	employer, err := company.Get(tx, phone.CompanyID)
	if err != nil {
		return nil, err
	}
	owner, err := employee.Find(tx, phone.CompanyID, phone.EmployeeID)
	if err != nil {
		return nil, err
	}
	pulled := &api.Plan{Version: owner.PlanVersion, Company: employer.ToPhoneAPI(), Employee: owner.ToPhoneAPI()}
	monthStartsAt := calendar.ToInstant(from.MonthStart(), "00:00", employer.Zone)
	if pulled.Assignments, err = listAssignments(tx, phone, from, to, employer.Zone); err != nil {
		return nil, err
	}
	if pulled.TimeEntries, err = listEntries(tx, phone, from.MonthStart()); err != nil {
		return nil, err
	}
	if pulled.CorrectionRequests, err = listRequests(tx, phone.EmployeeID, monthStartsAt); err != nil {
		return nil, err
	}
	if pulled.Sites, err = listSites(tx, pulled); err != nil {
		return nil, err
	}
	oldestInstant := monthStartsAt
	if len(pulled.TimeEntries) > 0 && pulled.TimeEntries[0].StartedAt.Before(oldestInstant) {
		oldestInstant = pulled.TimeEntries[0].StartedAt
	}
	pulled.UtcOffsets = listUTCOffsets(employer.Zone, oldestInstant, to.AddDays(1).ToUTCMidnight().AddDate(1, 0, 0))
	return pulled, nil
}

func listAssignments(tx *gorm.DB, phone phonetoken.Identity, from, to calendar.Date, zone *time.Location) ([]api.PlanAssignment, error) {
	absences, err := plan.ListAbsences(tx.Where("employee_id = ?", phone.EmployeeID), phone.CompanyID, from, to)
	if err != nil {
		return nil, err
	}
	var rows []plan.Assignment
	err = tx.Select("id", "site_id", "date", "planned_start", "planned_end", "notes").Order("date, planned_start, id").
		Find(&rows, "employee_id = ? AND date BETWEEN ? AND ? AND deleted_at IS NULL", phone.EmployeeID, from, to).Error
	assignments := make([]api.PlanAssignment, len(rows))
	for index, row := range rows {
		startsAt, endsAt := row.GetInterval(zone)
		assignments[index] = api.PlanAssignment{
			ID:           row.ID,
			SiteID:       row.SiteID,
			Date:         row.Date,
			PlannedStart: row.PlannedStart,
			PlannedEnd:   row.PlannedEnd,
			StartsAt:     startsAt,
			EndsAt:       endsAt,
			Notes:        row.Notes,
			Absence:      plan.FindAbsenceKind(absences, row.Date),
		}
	}
	return assignments, err
}

// listRequests also returns an older request while it is pending, or if it was decided since.
func listRequests(tx *gorm.DB, employeeID uuid.UUID, since time.Time) ([]api.PlanCorrectionRequest, error) {
	requests := []api.PlanCorrectionRequest{}
	err := tx.Model(&timeentry.CorrectionRequest{}).Order("created_at, id").
		Find(&requests, "employee_id = ? AND (started_at >= ? OR decided_at IS NULL OR decided_at >= ?)", employeeID, since, since).Error
	return requests, err
}

// listSites includes deleted sites.
func listSites(tx *gorm.DB, pulled *api.Plan) ([]api.PlanSite, error) {
	var siteIDs database.UUIDArray
	for _, assignment := range pulled.Assignments {
		siteIDs = append(siteIDs, assignment.SiteID)
	}
	for _, entry := range pulled.TimeEntries {
		siteIDs = append(siteIDs, entry.SiteID)
	}
	for _, request := range pulled.CorrectionRequests {
		siteIDs = append(siteIDs, request.SiteID)
	}
	var rows []site.Site
	err := tx.Order("id").Find(&rows, "id = ANY(?)", siteIDs).Error
	sites := make([]api.PlanSite, len(rows))
	for index, row := range rows {
		sites[index] = row.ToPhoneAPI()
	}
	return sites, err
}
