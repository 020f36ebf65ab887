package timeentry

import (
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
)

// summaryRow is an entry with the names and planned times that the console shows beside it.
type summaryRow struct {
	TimeEntry
	EmployeeName string
	SiteName     string
	PlannedDate  *calendar.Date
	PlannedStart *calendar.WallTime
	PlannedEnd   *calendar.WallTime
}

// loadSummaries returns the company's entries that selection, a query on time_entries, matches:
// newest first, with a fixed number of statements.
func loadSummaries(db *gorm.DB, companyID uuid.UUID, selection *gorm.DB, now time.Time) ([]api.TimeEntrySummary, error) {
	employer, err := company.Get(db, companyID)
	if err != nil {
		return nil, err
	}
	var rows []summaryRow
	err = db.Raw(`
		SELECT entry.*, employees.name AS employee_name, sites.name AS site_name,
			assignments.date AS planned_date, planned_start, planned_end
		FROM (?) entry
		JOIN employees ON employees.id = entry.employee_id
		JOIN sites ON sites.id = entry.site_id
		LEFT JOIN assignments ON assignments.id = entry.assignment_id
		ORDER BY entry.date DESC, entry.started_at DESC, entry.id DESC`,
		selection.Table("time_entries").Where("company_id = ?", companyID)).Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	entries := make([]TimeEntry, len(rows))
	for index, row := range rows {
		entries[index] = row.TimeEntry
	}
	if err := LoadPauses(db, entries); err != nil {
		return nil, err
	}
	summaries := make([]api.TimeEntrySummary, len(rows))
	for index, row := range rows {
		row.Pauses = entries[index].Pauses
		summaries[index] = row.toAPI(employer.Zone, now)
	}
	return summaries, nil
}

func (r summaryRow) toAPI(zone *time.Location, now time.Time) api.TimeEntrySummary {
	r.FlagOverdue(now)
	var planned *api.PlannedInterval
	if r.PlannedDate != nil {
		planned = &api.PlannedInterval{}
		planned.StartsAt, planned.EndsAt = calendar.ToInterval(*r.PlannedDate, *r.PlannedStart, *r.PlannedEnd, zone)
	}
	return api.TimeEntrySummary{
		ID:               r.ID,
		Version:          r.Version,
		AssignmentID:     r.AssignmentID,
		EmployeeID:       r.EmployeeID,
		EmployeeName:     r.EmployeeName,
		SiteID:           r.SiteID,
		SiteName:         r.SiteName,
		Date:             r.Date,
		Planned:          planned,
		Status:           r.Status,
		StartedAt:        r.StartedAt,
		StoppedAt:        r.StoppedAt,
		WorkedSeconds:    r.WorkedSeconds,
		PauseSeconds:     SumSeconds(ListPauseIntervals(r.StartedAt, r.getEnd(now), r.Pauses)),
		Pauses:           r.ListPauses(),
		Note:             r.Note,
		Corrected:        r.Corrected,
		CorrectionReason: r.CorrectionReason,
		Voided:           r.VoidedAt != nil,
		Flags:            r.Flags,
		NeedsReview:      r.NeedsReview(),
		ReviewedAt:       r.ReviewedAt,
		InvoiceID:        r.InvoiceID,
		Invoiced:         r.InvoicedAt != nil,
		UpdatedAt:        r.UpdatedAt,
	}
}
