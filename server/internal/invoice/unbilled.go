package invoice

import (
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
)

// ListUnbilledTime returns what CreateDraftsForAllClients would bill.
func (s *Service) ListUnbilledTime(ctx context.Context, companyID uuid.UUID, from, to calendar.Date) ([]api.UnbilledTime, error) {
	if err := calendar.ValidateRange(from, to, maxPeriodDays, "to"); err != nil {
		return nil, err
	}
	db := s.DB.WithContext(ctx)
	seller, err := company.Get(db, companyID)
	if err != nil {
		return nil, err
	}
	scope := entryScope{companyID: companyID, from: from, to: to}
	entries, err := listBillableEntries(db, scope)
	if err != nil {
		return nil, err
	}
	drafts, err := buildDrafts(db, seller, scope, entries)
	if err != nil {
		return nil, err
	}

	items := make([]api.UnbilledTime, len(drafts))
	for index, draft := range drafts {
		hourHundredths := 0
		for _, line := range draft.Lines {
			hourHundredths += line.HourHundredths
		}
		items[index] = api.UnbilledTime{
			ClientID: draft.ClientID, ClientName: draft.ClientName, Hours: toHours(hourHundredths), TotalCents: draft.TotalCents,
		}
	}
	return items, nil
}
