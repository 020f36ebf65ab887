package timeentry

import (
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/idempotency"
	"klarzeit/server/internal/site"
)

// CreateTimeEntry adds an entry that was never started. Its employee and site may be deleted ones.
func (s *Service) CreateTimeEntry(ctx context.Context, author Author, idempotencyKey *string, input api.NewTimeEntry) (api.TimeEntry, error) {
	times, err := parseTimes(input.StartedAt, input.StoppedAt, input.Pauses)
	if err != nil {
		return api.TimeEntry{}, err
	}
	return s.runEdit(ctx, author, input.EmployeeID, func(e *edit) (uuid.UUID, error) {
		request := idempotency.Request{CompanyID: author.CompanyID, Key: idempotencyKey, Input: input, Records: e.tx.Model(&TimeEntry{}).Where("voided_at IS NULL")}
		return idempotency.CreateOnce(e.tx, request, func() (uuid.UUID, error) {
			return e.createEntry(input.SiteID, input.AssignmentID, times, input.Reason)
		})
	})
}

func (e *edit) createEntry(siteID uuid.UUID, assignmentID *uuid.UUID, times enteredTimes, reason string) (uuid.UUID, error) {
	workSite, err := site.Find(e.tx, e.author.CompanyID, siteID)
	if err != nil {
		return uuid.Nil, err
	}
	if assignmentID != nil {
		found := e.tx.Exec("SELECT FROM assignments WHERE id = ? AND ? = ANY(previous_employee_ids || employee_id)",
			assignmentID, e.changes.EmployeeID)
		if err := database.RequireRow(found, "assignment"); err != nil {
			return uuid.Nil, err
		}
	}
	entry := &TimeEntry{
		ID:           database.NewID(),
		CompanyID:    e.author.CompanyID,
		EmployeeID:   e.changes.EmployeeID,
		AssignmentID: assignmentID,
		SiteID:       siteID,
		ClientID:     workSite.ClientID,
		Flags:        Flags{},
	}
	if err := e.setTimes(entry, times); err != nil {
		return uuid.Nil, err
	}
	return entry.ID, e.save(entry, api.HistoryEventKindCreated, reason, nil)
}
