package timeentry

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
)

// GetTimeEntry returns an entry with its site, GPS fixes and history.
func (s *Service) GetTimeEntry(ctx context.Context, companyID, id uuid.UUID) (api.TimeEntry, error) {
	db := s.DB.WithContext(ctx)
	summaries, err := loadSummaries(db, companyID, db.Where("id = ?", id), s.Now())
	if err != nil {
		return api.TimeEntry{}, err
	}
	if len(summaries) == 0 {
		return api.TimeEntry{}, apperror.NotFound("time entry")
	}
	detail := toDetail(summaries[0])
	if err := db.Table("sites").Take(&detail.Site, "id = ?", detail.SiteID).Error; err != nil {
		return detail, err
	}
	if err := db.Model(&GpsFix{}).Order(GpsFixOrder).Find(&detail.GpsFixes, "time_entry_id = ?", id).Error; err != nil {
		return detail, err
	}
	detail.History, err = listHistory(db, id)
	return detail, err
}

func listHistory(db *gorm.DB, entryID uuid.UUID) ([]api.HistoryEvent, error) {
	var rows []struct {
		HistoryEvent
		ManagerName *string
	}
	err := db.Table("history_events").Select("history_events.*, managers.display_name AS manager_name").
		Joins("LEFT JOIN managers ON managers.id = manager_id").Order("sequence").Find(&rows, "time_entry_id = ?", entryID).Error
	events := make([]api.HistoryEvent, len(rows))
	for index, row := range rows {
		events[index] = api.HistoryEvent{
			ID:           row.ID,
			Kind:         row.Kind,
			CreatedAt:    row.CreatedAt,
			ManagerName:  row.ManagerName,
			Reason:       row.Reason,
			Before:       row.TimesBefore,
			After:        row.TimesAfter,
			DeviceRecord: row.DeviceRecord,
		}
	}
	return events, err
}

// toDetail copies field by field because the generator flattens the contract's allOf.
func toDetail(summary api.TimeEntrySummary) api.TimeEntry {
	return api.TimeEntry{
		ID:               summary.ID,
		Version:          summary.Version,
		AssignmentID:     summary.AssignmentID,
		EmployeeID:       summary.EmployeeID,
		EmployeeName:     summary.EmployeeName,
		SiteID:           summary.SiteID,
		SiteName:         summary.SiteName,
		Date:             summary.Date,
		Planned:          summary.Planned,
		Status:           summary.Status,
		StartedAt:        summary.StartedAt,
		StoppedAt:        summary.StoppedAt,
		WorkedSeconds:    summary.WorkedSeconds,
		PauseSeconds:     summary.PauseSeconds,
		Pauses:           summary.Pauses,
		Note:             summary.Note,
		Corrected:        summary.Corrected,
		CorrectionReason: summary.CorrectionReason,
		Voided:           summary.Voided,
		Flags:            summary.Flags,
		NeedsReview:      summary.NeedsReview,
		ReviewedAt:       summary.ReviewedAt,
		InvoiceID:        summary.InvoiceID,
		Invoiced:         summary.Invoiced,
		UpdatedAt:        summary.UpdatedAt,
	}
}
