package timeentry

import (
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/planversion"
)

// AcceptCorrectionRequest makes the correction that a request proposes, or creates its entry.
func (s *Service) AcceptCorrectionRequest(ctx context.Context, author Author, id uuid.UUID, input api.TimeEntryDecision) (api.TimeEntry, error) {
	request, err := findRequest(s.DB.WithContext(ctx), author.CompanyID, id)
	if err != nil {
		return api.TimeEntry{}, err
	}
	return s.runEdit(ctx, author, request.EmployeeID, func(e *edit) (uuid.UUID, error) {
		decision := CorrectionRequest{Status: api.CorrectionRequestStatusAccepted, DecidedBy: &author.ManagerID, DecidedAt: &e.now}
		if err := storeDecision(e.tx, id, decision); err != nil {
			return uuid.Nil, err
		}
		if request.TimeEntryID == nil {
			return e.createRequestedEntry(request, input.Reason)
		}
		entry, err := e.loadEntry(*request.TimeEntryID, input.Version)
		if err != nil {
			return uuid.Nil, err
		}
		return entry.ID, e.correctEntry(entry, request.proposeTimes(entry.ListPauses()), input.Reason)
	})
}

func (e *edit) createRequestedEntry(request CorrectionRequest, reason string) (uuid.UUID, error) {
	entryID, err := e.createEntry(request.SiteID, request.AssignmentID, request.proposeTimes(nil), reason)
	if err != nil {
		return uuid.Nil, err
	}
	return entryID, e.tx.Model(&request).Update("time_entry_id", entryID).Error
}

// DeclineCorrectionRequest refuses a request with a reason that the employee sees.
func (s *Service) DeclineCorrectionRequest(ctx context.Context, author Author, id uuid.UUID, reason string) error {
	db := s.DB.WithContext(ctx)
	request, err := findRequest(db, author.CompanyID, id)
	if err != nil {
		return err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if _, err := planversion.Increment(tx, author.CompanyID, request.EmployeeID); err != nil {
			return err
		}
		return storeDecision(tx, id, CorrectionRequest{
			Status:        api.CorrectionRequestStatusDeclined,
			DeclineReason: new(strings.TrimSpace(reason)),
			DecidedBy:     &author.ManagerID,
			DecidedAt:     new(s.Now()),
		})
	})
	if err == nil {
		s.Events.NotifyManagers(author.CompanyID, api.LiveEventTypeTimeEntriesChanged)
		s.Events.NotifyPhones(request.EmployeeID)
	}
	return err
}

func findRequest(db *gorm.DB, companyID, id uuid.UUID) (request CorrectionRequest, err error) {
	err = db.Take(&request, "company_id = ? AND id = ?", companyID, id).Error
	return request, database.MapNotFound(err, "correction request")
}

// storeDecision writes the non-zero fields of decision to a request that is still pending.
func storeDecision(tx *gorm.DB, id uuid.UUID, decision CorrectionRequest) error {
	result := tx.Where("id = ? AND status = ?", id, api.CorrectionRequestStatusPending).Updates(&decision)
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.Conflict("request_decided", "the correction request has already been accepted or declined")
	}
	return result.Error
}
