package timeentry

import (
	"context"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
)

// CorrectTimeEntry sets an entry's start, stop and pauses, which closes it if it is open.
func (s *Service) CorrectTimeEntry(ctx context.Context, author Author, id uuid.UUID, input api.Correction) (api.TimeEntry, error) {
	times, err := parseTimes(input.StartedAt, input.StoppedAt, input.Pauses)
	if err != nil {
		return api.TimeEntry{}, err
	}
	return s.editEntry(ctx, author, id, input.Version, func(e *edit, entry *TimeEntry) error {
		return e.correctEntry(entry, times, input.Reason)
	})
}

// VoidTimeEntry takes an entry out of every total. An open entry is closed with a length of zero.
func (s *Service) VoidTimeEntry(ctx context.Context, author Author, id uuid.UUID, input api.TimeEntryDecision) (api.TimeEntry, error) {
	return s.editEntry(ctx, author, id, input.Version, func(e *edit, entry *TimeEntry) error {
		before := entry.GetTimes()
		entry.StoppedAt = new(entry.getEnd(entry.StartedAt))
		entry.VoidedAt, entry.ReviewedAt = &e.now, &e.now
		return e.save(entry, api.HistoryEventKindVoided, input.Reason, &before)
	})
}

// editEntry is runEdit for a stored entry. It reads the entry twice: first to learn whose row to
// lock, and again under that lock.
func (s *Service) editEntry(ctx context.Context, author Author, id uuid.UUID, expectedVersion *int, apply func(*edit, *TimeEntry) error) (api.TimeEntry, error) {
	unlocked, err := findEntry(s.DB.WithContext(ctx), author.CompanyID, id, nil)
	if err != nil {
		return api.TimeEntry{}, err
	}
	return s.runEdit(ctx, author, unlocked.EmployeeID, func(e *edit) (uuid.UUID, error) {
		entry, err := e.loadEntry(id, expectedVersion)
		if err != nil {
			return uuid.Nil, err
		}
		return entry.ID, apply(e, entry)
	})
}

func (e *edit) correctEntry(entry *TimeEntry, times enteredTimes, reason string) error {
	before := entry.GetTimes()
	if err := e.setTimes(entry, times); err != nil {
		return err
	}
	return e.save(entry, api.HistoryEventKindCorrected, reason, &before)
}
