package timeentry

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/entryreview"
)

// ReviewTimeEntry marks the flags that an entry has as reviewed. Phones don't see the mark.
func (s *Service) ReviewTimeEntry(ctx context.Context, author Author, id uuid.UUID, input api.TimeEntryReview) (api.TimeEntry, error) {
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		entry, err := findEntry(database.LockRows(tx), author.CompanyID, id, input.Version)
		if err != nil {
			return err
		}
		now := s.Now()
		entry.FlagOverdue(now)
		if !entry.NeedsReview() {
			return nil
		}
		if err := tx.Model(&entry).Updates(map[string]any{"flags": entry.Flags, "reviewed_at": now}).Error; err != nil {
			return err
		}
		return tx.Create(&HistoryEvent{
			ID:          database.NewID(),
			TimeEntryID: id,
			Kind:        api.HistoryEventKindReviewed,
			ManagerID:   &author.ManagerID,
		}).Error
	})
	if err != nil {
		return api.TimeEntry{}, err
	}
	s.Events.NotifyManagers(author.CompanyID, api.LiveEventTypeTimeEntriesChanged)
	return s.GetTimeEntry(ctx, author.CompanyID, id)
}

// GetReviewCounts counts what waits for a manager. Each count reads a partial or leading index.
func (s *Service) GetReviewCounts(ctx context.Context, companyID uuid.UUID) (counts api.ReviewCounts, err error) {
	err = s.DB.WithContext(ctx).Raw(`SELECT
		(SELECT count(*) FROM time_entries WHERE company_id = ? AND ?) AS time_entries,
		(SELECT count(*) FROM correction_requests WHERE company_id = ? AND status = 'pending') AS correction_requests,
		(SELECT count(*) FROM rejected_ops WHERE company_id = ? AND dismissed_at IS NULL) AS rejected_ops`,
		companyID, entryreview.BuildCondition(s.Now()), companyID, companyID).Scan(&counts).Error
	return counts, err
}
