package timeentry

import (
	"cmp"
	"context"
	"encoding/json"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/paging"
)

// RejectedOp is a row of rejected_ops: a sync op that can never be applied.
type RejectedOp struct {
	ID         uuid.UUID         `json:"id"`
	CompanyID  uuid.UUID         `json:"company_id"`
	EmployeeID uuid.UUID         `json:"employee_id"`
	SyncTable  *api.SyncTable    `json:"sync_table"`
	RecordID   *uuid.UUID        `json:"record_id"`
	Code       api.RejectionCode `json:"code"`
	// Payload is JSON text. Coordinates holds the members lat and lng that were taken out of it.
	Payload     string     `json:"payload"`
	Coordinates *string    `json:"coordinates"`
	ReceivedAt  time.Time  `json:"received_at"`
	DismissedAt *time.Time `json:"dismissed_at"`
}

type rejectedOpRow struct {
	RejectedOp
	EmployeeName string
}

// ListRejectedOps returns one page of the company's rejected ops that are not dismissed.
func (s *Service) ListRejectedOps(ctx context.Context, companyID uuid.UUID, params api.ListRejectedOpsParams) (page api.RejectedOpPage, err error) {
	pageSize := paging.GetSize(params.Limit, defaultPageSize)
	query := s.DB.WithContext(ctx).Table("rejected_ops op").Select("op.*, employees.name AS employee_name").
		Joins("JOIN employees ON employees.id = employee_id").Where("op.company_id = ? AND dismissed_at IS NULL", companyID)
	var rows []rejectedOpRow
	err = findNewestFirst(query, "received_at", "op.id", params.Cursor, pageSize, &rows)
	rows, page.NextCursor = paging.TruncateRows(rows, pageSize, func(row rejectedOpRow) string { return newCursor(row.ReceivedAt, row.ID).format() })
	page.Items = make([]api.RejectedOp, len(rows))
	for index, row := range rows {
		page.Items[index] = row.toAPI()
	}
	return page, err
}

func (r rejectedOpRow) toAPI() api.RejectedOp {
	var members struct{ StartedAt, CapturedAt, StoppedAt, EndedAt string }
	_ = json.Unmarshal([]byte(r.Payload), &members) // a malformed member stays empty, and the others are read
	return api.RejectedOp{
		ID:           r.ID,
		EmployeeID:   r.EmployeeID,
		EmployeeName: r.EmployeeName,
		Table:        r.SyncTable,
		RecordID:     r.RecordID,
		Code:         r.Code,
		Payload:      r.Payload,
		StartedAt:    parseOptionalInstant(cmp.Or(members.StartedAt, members.CapturedAt)),
		EndedAt:      parseOptionalInstant(cmp.Or(members.StoppedAt, members.EndedAt)),
		ReceivedAt:   r.ReceivedAt,
	}
}

// parseOptionalInstant returns nil for what JSON couldn't carry as an instant in UTC.
func parseOptionalInstant(text string) *time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	if instant = instant.UTC(); err != nil || instant.Year() < 1 || instant.Year() > 9999 {
		return nil
	}
	return &instant
}

// DismissRejectedOp takes a rejected op off the list. Its row stays.
func (s *Service) DismissRejectedOp(ctx context.Context, companyID, id uuid.UUID) error {
	result := s.DB.WithContext(ctx).Model(&RejectedOp{}).Where("company_id = ? AND id = ?", companyID, id).
		Update("dismissed_at", gorm.Expr("coalesce(dismissed_at, ?)", s.Now()))
	if err := database.RequireRow(result, "rejected op"); err != nil {
		return err
	}
	s.Events.NotifyManagers(companyID, api.LiveEventTypeTimeEntriesChanged)
	return nil
}
