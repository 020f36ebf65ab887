package plan

import (
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
)

// lateThreshold is the time after the planned start from which an assignment without an entry is late.
const lateThreshold = 10 * time.Minute

// deriveStatus reads the assignment's TimeEntry, Date, StartsAt and EndsAt.
func (s scope) deriveStatus(assignment api.Assignment) api.AssignmentStatus {
	switch {
	case assignment.TimeEntry != nil:
		return api.AssignmentStatus(assignment.TimeEntry.Status)
	case assignment.Date < s.today && !s.now.Before(assignment.EndsAt):
		return api.AssignmentStatusMissed
	case !s.now.Before(assignment.StartsAt.Add(lateThreshold)):
		return api.AssignmentStatusLate
	default:
		return api.AssignmentStatusPlanned
	}
}

func isStartable(status api.AssignmentStatus) bool {
	return status == api.AssignmentStatusPlanned || status == api.AssignmentStatusLate
}

func isAbsent(absences []Absence, date calendar.Date) bool {
	return FindAbsenceKind(absences, date) != nil
}

func isOverlapping(firstStart, firstEnd, secondStart, secondEnd time.Time) bool {
	return firstStart.Before(secondEnd) && secondStart.Before(firstEnd)
}

// markOverlaps sets Overlapping. assignments must be ordered by StartsAt.
func markOverlaps(assignments []api.Assignment) {
	latestEndingByEmployee := map[uuid.UUID]*api.Assignment{}
	for index := range assignments {
		current := &assignments[index]
		previous := latestEndingByEmployee[current.EmployeeID]
		if previous != nil && isOverlapping(previous.StartsAt, previous.EndsAt, current.StartsAt, current.EndsAt) {
			previous.Overlapping, current.Overlapping = true, true
		}
		if previous == nil || current.EndsAt.After(previous.EndsAt) {
			latestEndingByEmployee[current.EmployeeID] = current
		}
	}
}
