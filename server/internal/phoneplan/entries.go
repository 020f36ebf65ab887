package phoneplan

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/phonetoken"
	"klarzeit/server/internal/timeentry"
)

// listEntries returns the entries from firstDate on, oldest first. An older entry is included while
// it is open, and after a correction since firstDate: a phone that holds it open must learn of that.
func listEntries(tx *gorm.DB, phone phonetoken.Identity, firstDate calendar.Date) ([]api.PlanTimeEntry, error) {
	var rows []timeentry.TimeEntry
	err := tx.Order("started_at, id").Find(&rows,
		"employee_id = ? AND (date >= ? OR stopped_at IS NULL OR corrected AND updated_at >= ?)",
		phone.EmployeeID, firstDate, firstDate.ToUTCMidnight()).Error
	if err != nil {
		return nil, err
	}
	if err := timeentry.LoadPauses(tx, rows); err != nil {
		return nil, err
	}
	entryIDs := timeentry.ListIDs(rows)
	fixesByEntryID, err := groupFixes(tx, entryIDs)
	if err != nil {
		return nil, err
	}
	correctionsByEntryID, err := groupCorrections(tx, entryIDs)
	entries := make([]api.PlanTimeEntry, len(rows))
	for index, row := range rows {
		entries[index] = api.PlanTimeEntry{
			ID:               row.ID,
			AssignmentID:     row.AssignmentID,
			SiteID:           row.SiteID,
			Date:             row.Date,
			Status:           row.Status,
			StartedAt:        row.StartedAt,
			StoppedAt:        row.StoppedAt,
			WorkedSeconds:    row.WorkedSeconds,
			Note:             row.Note,
			Corrected:        row.Corrected,
			CorrectionReason: row.CorrectionReason,
			Voided:           row.VoidedAt != nil,
			Pauses:           row.ListPauses(),
			GpsFixes:         append([]api.PlanGpsFix{}, fixesByEntryID[row.ID]...),
			Corrections:      append([]api.PlanCorrection{}, correctionsByEntryID[row.ID]...),
		}
	}
	return entries, err
}

// groupFixes leaves the coordinates on the server.
func groupFixes(tx *gorm.DB, entryIDs database.UUIDArray) (map[uuid.UUID][]api.PlanGpsFix, error) {
	var rows []timeentry.GpsFix
	err := tx.Select("id", "time_entry_id", "event", "captured_at", "distance_m", "flag").
		Order(timeentry.GpsFixOrder).Find(&rows, "time_entry_id = ANY(?)", entryIDs).Error
	fixesByEntryID := map[uuid.UUID][]api.PlanGpsFix{}
	for _, row := range rows {
		fix := api.PlanGpsFix{ID: row.ID, Event: row.Event, CapturedAt: row.CapturedAt, DistanceM: row.DistanceM, Flag: row.Flag}
		fixesByEntryID[row.TimeEntryID] = append(fixesByEntryID[row.TimeEntryID], fix)
	}
	return fixesByEntryID, err
}

func groupCorrections(tx *gorm.DB, entryIDs database.UUIDArray) (map[uuid.UUID][]api.PlanCorrection, error) {
	var events []timeentry.HistoryEvent
	err := tx.Order("sequence").Find(&events, "time_entry_id = ANY(?) AND reason IS NOT NULL", entryIDs).Error
	correctionsByEntryID := map[uuid.UUID][]api.PlanCorrection{}
	for _, event := range events {
		correction := api.PlanCorrection{CreatedAt: event.CreatedAt, Reason: *event.Reason, WorkedSeconds: event.TimesAfter.WorkedSeconds}
		if before := event.TimesBefore; before != nil && before.StoppedAt != nil {
			correction.PreviousWorkedSeconds = &before.WorkedSeconds
		}
		correctionsByEntryID[event.TimeEntryID] = append(correctionsByEntryID[event.TimeEntryID], correction)
	}
	return correctionsByEntryID, err
}
