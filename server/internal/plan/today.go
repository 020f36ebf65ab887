package plan

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/collection"
)

// coverLookaheadDays is how many days after today the Today page shows cover for.
const coverLookaheadDays = 6

// GetTodaySchedule returns what a manager has to watch today.
func (s *Service) GetTodaySchedule(ctx context.Context, companyID uuid.UUID) (api.TodaySchedule, error) {
	plan, err := s.openRefreshedScope(ctx, companyID, "")
	if err != nil {
		return api.TodaySchedule{}, err
	}
	openEntries, err := plan.listEntries("stopped_at IS NULL")
	if err != nil {
		return api.TodaySchedule{}, err
	}
	from, to := plan.today.AddDays(-1), plan.today.AddDays(coverLookaheadDays)
	query := plan.filterByCompany().Where("deleted_at IS NULL").
		Where("date BETWEEN ? AND ? OR id = ANY(?)", from, to, collection.CollectIDs(openEntries, getEntryAssignmentID))
	assignments, err := plan.describeAssignments(query, from, to)
	if err != nil {
		return api.TodaySchedule{}, err
	}
	assignments = slices.DeleteFunc(assignments, func(assignment api.Assignment) bool { return !plan.concernsToday(assignment) })
	unplannedEntries := excludeShownEntries(openEntries, assignments)
	schedule, err := plan.buildSchedule(assignments, unplannedEntries, from, to)
	return api.TodaySchedule{Date: plan.today, Schedule: schedule, UnplannedEntries: unplannedEntries}, err
}

func (s scope) concernsToday(assignment api.Assignment) bool {
	entry := assignment.TimeEntry
	switch {
	case assignment.Date == s.today, entry != nil && entry.StoppedAt == nil:
		return true
	case assignment.Date > s.today:
		return assignment.NeedsCover || assignment.SubstitutedEmployeeID != nil
	case entry != nil:
		return !entry.StoppedAt.Before(calendar.ToInstant(s.today, "00:00", s.company.Zone))
	default:
		return assignment.Date == s.today.AddDays(-1)
	}
}

func excludeShownEntries(entries []recordedEntry, assignments []api.Assignment) []api.ScheduleEntry {
	isShown := map[uuid.UUID]bool{}
	for _, assignment := range assignments {
		if assignment.TimeEntry != nil {
			isShown[assignment.TimeEntry.ID] = true
		}
	}
	remaining := []api.ScheduleEntry{}
	for _, entry := range entries {
		if !isShown[entry.ID] {
			remaining = append(remaining, entry.ScheduleEntry)
		}
	}
	return remaining
}
