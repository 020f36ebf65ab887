package timeentry

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/database"
)

// Author is the manager who changes an entry.
type Author struct {
	CompanyID, ManagerID uuid.UUID
}

// edit is a manager's transaction on one employee's times. It holds the employee's row, which
// excludes sync and every other edit.
type edit struct {
	tx      *gorm.DB
	author  Author
	zone    *time.Location
	now     time.Time
	changes ChangeSet
}

// runEdit commits what apply does to one entry of the employee, and returns that entry.
func (s *Service) runEdit(ctx context.Context, author Author, employeeID uuid.UUID, apply func(*edit) (entryID uuid.UUID, err error)) (api.TimeEntry, error) {
	var entryID uuid.UUID
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		planVersion, err := LockEmployee(tx, author.CompanyID, employeeID)
		if err != nil {
			return err
		}
		employer, err := company.Get(tx, author.CompanyID)
		if err != nil {
			return err
		}
		changes := ChangeSet{EmployeeID: employeeID, PlanVersion: planVersion, Entries: map[uuid.UUID]*TimeEntry{}}
		entryID, err = apply(&edit{tx: tx, author: author, zone: employer.Zone, now: s.Now(), changes: changes})
		return err
	})
	if errors.Is(err, ErrStaleRead) { // an invoice or a review came in between
		err = refuseStaleVersion()
	}
	if err != nil {
		return api.TimeEntry{}, err
	}
	s.Events.NotifyManagers(author.CompanyID, api.LiveEventTypeTimeEntriesChanged)
	s.Events.NotifyPhones(employeeID)
	return s.GetTimeEntry(ctx, author.CompanyID, entryID)
}

// findEntry returns an entry of the company, without its pauses.
func findEntry(db *gorm.DB, companyID, id uuid.UUID, expectedVersion *int) (TimeEntry, error) {
	var entry TimeEntry
	err := db.Take(&entry, "company_id = ? AND id = ?", companyID, id).Error
	if err == nil && expectedVersion != nil && *expectedVersion != entry.Version {
		return entry, refuseStaleVersion()
	}
	return entry, database.MapNotFound(err, "time entry")
}

func refuseStaleVersion() error {
	return apperror.Conflict("stale_version", "the time entry has changed since it was read")
}

// loadEntry returns an entry that can still be edited, with its pauses.
func (e *edit) loadEntry(id uuid.UUID, expectedVersion *int) (*TimeEntry, error) {
	entry, err := findEntry(e.tx, e.author.CompanyID, id, expectedVersion)
	if err != nil {
		return nil, err
	}
	if entry.VoidedAt != nil {
		return nil, apperror.Conflict("entry_voided", "a voided time entry cannot be changed")
	}
	entries := []TimeEntry{entry}
	return &entries[0], LoadPauses(e.tx, entries)
}

// setTimes replaces the start, stop and pauses of entry.
func (e *edit) setTimes(entry *TimeEntry, times enteredTimes) error {
	if !entry.StartedAt.Equal(times.span.Start) { // the date survives a change of the company's zone
		entry.SetStart(times.span.Start, e.zone)
	}
	entry.StoppedAt, entry.Pauses = &times.span.End, nil
	for _, pause := range times.pauses {
		entry.Pauses = append(entry.Pauses, Pause{ID: database.NewID(), TimeEntryID: entry.ID, StartedAt: pause.Start, EndedAt: &pause.End})
	}
	e.changes.NewPauses = entry.Pauses
	return e.tx.Delete(&Pause{}, "time_entry_id = ?", entry.ID).Error
}

// save stores entry with its history event. before is nil for a new entry.
func (e *edit) save(entry *TimeEntry, kind api.HistoryEventKind, reason string, before *api.TimeEntryTimes) error {
	reason = strings.TrimSpace(reason)
	entry.Corrected, entry.CorrectionReason = true, &reason
	entry.Recalculate(e.now)
	if entry.InvoicedAt != nil {
		entry.RenewFlag(api.TimeEntryFlagChangedAfterInvoice)
	}
	if err := e.updateOverlaps(entry); err != nil {
		return err
	}
	if entry.Flags.Contains(api.TimeEntryFlagOverlap) { // a review covered the previous times only
		entry.RenewFlag(api.TimeEntryFlagOverlap)
	}
	e.changes.Entries[entry.ID] = entry
	e.changes.History = []HistoryEvent{{
		ID:          database.NewID(),
		TimeEntryID: entry.ID,
		Kind:        kind,
		ManagerID:   &e.author.ManagerID,
		Reason:      &reason,
		TimesBefore: before,
		TimesAfter:  new(entry.GetTimes()),
		CreatedAt:   e.now,
	}}
	return e.changes.Save(e.tx)
}

func (e *edit) updateOverlaps(entry *TimeEntry) error {
	var neighbours []*TimeEntry
	err := e.tx.Raw(`
		WITH input (employee_id, span_start, span_end) AS (VALUES (?::uuid, ?::timestamptz, ?::timestamptz))
		SELECT (entry).* FROM input, LATERAL (`+OverlapCandidatesSQL+`) neighbour WHERE (entry).id <> ?`,
		entry.EmployeeID, entry.StartedAt, entry.StoppedAt, entry.ID).Scan(&neighbours).Error
	for _, changed := range UpdateOverlapFlags(append(neighbours, entry), e.now) {
		e.changes.Entries[changed.ID] = changed
	}
	return err
}
