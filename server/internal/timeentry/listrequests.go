package timeentry

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/paging"
)

type requestRow struct {
	CorrectionRequest
	EmployeeName string
	SiteName     string
}

// ListCorrectionRequests returns one page of the company's requests with one status, newest first.
func (s *Service) ListCorrectionRequests(ctx context.Context, companyID uuid.UUID, params api.ListCorrectionRequestsParams) (page api.CorrectionRequestPage, err error) {
	db, pageSize := s.DB.WithContext(ctx), paging.GetSize(params.Limit, defaultPageSize)
	query := db.Table("correction_requests request").
		Select("request.*, employees.name AS employee_name, sites.name AS site_name").
		Joins("JOIN employees ON employees.id = employee_id JOIN sites ON sites.id = site_id").
		Where("request.company_id = ? AND status = ?", companyID, cmp.Or(params.Status, new(api.CorrectionRequestStatusPending)))
	var rows []requestRow
	if err := findNewestFirst(query, "request.created_at", "request.id", params.Cursor, pageSize, &rows); err != nil {
		return page, err
	}
	rows, page.NextCursor = paging.TruncateRows(rows, pageSize, func(row requestRow) string { return newCursor(row.CreatedAt, row.ID).format() })

	var entryIDs database.UUIDArray
	for _, row := range rows {
		if row.TimeEntryID != nil {
			entryIDs = append(entryIDs, *row.TimeEntryID)
		}
	}
	summaries, err := loadSummaries(db, companyID, db.Where("id = ANY(?)", entryIDs), s.Now())
	summariesByID := map[uuid.UUID]*api.TimeEntrySummary{}
	for _, summary := range summaries {
		summariesByID[summary.ID] = &summary
	}
	page.Items = make([]api.CorrectionRequest, len(rows))
	for index, row := range rows {
		page.Items[index] = row.toAPI(summariesByID[*cmp.Or(row.TimeEntryID, &uuid.Nil)])
	}
	return page, err
}

// toAPI takes a nil entry for a request that names none.
func (r requestRow) toAPI(entry *api.TimeEntrySummary) api.CorrectionRequest {
	var pauses []api.Pause
	if entry != nil {
		pauses = entry.Pauses
	}
	proposed := r.proposeTimes(pauses)
	return api.CorrectionRequest{
		ID:                    r.ID,
		EmployeeID:            r.EmployeeID,
		EmployeeName:          r.EmployeeName,
		SiteID:                r.SiteID,
		SiteName:              r.SiteName,
		AssignmentID:          r.AssignmentID,
		TimeEntry:             entry,
		Reason:                r.Reason,
		StartedAt:             r.StartedAt,
		StoppedAt:             r.StoppedAt,
		Note:                  r.Note,
		ProposedWorkedSeconds: proposed.span.CountSeconds() - SumSeconds(proposed.pauses),
		Status:                r.Status,
		DeclineReason:         r.DeclineReason,
		CreatedAt:             r.CreatedAt,
	}
}
