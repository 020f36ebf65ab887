package timeentry

import (
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
)

// CorrectionRequest is a row of correction_requests: the times that an employee proposes.
type CorrectionRequest struct {
	ID            uuid.UUID                   `json:"id"`
	CompanyID     uuid.UUID                   `json:"company_id"`
	EmployeeID    uuid.UUID                   `json:"employee_id"`
	AssignmentID  *uuid.UUID                  `json:"assignment_id"`
	TimeEntryID   *uuid.UUID                  `json:"time_entry_id"`
	SiteID        uuid.UUID                   `json:"site_id"`
	Reason        api.CorrectionRequestReason `json:"reason"`
	StartedAt     time.Time                   `json:"started_at"`
	StoppedAt     time.Time                   `json:"stopped_at"`
	Note          *string                     `json:"note"`
	Status        api.CorrectionRequestStatus `json:"status"`
	DeclineReason *string                     `json:"decline_reason"`
	DecidedBy     *uuid.UUID                  `json:"decided_by"`
	DecidedAt     *time.Time                  `json:"decided_at"`
	CreatedAt     time.Time                   `json:"created_at"`
}

// proposeTimes returns what accepting the request sets. The entry's pauses stay, cut to the new
// start and stop.
func (r CorrectionRequest) proposeTimes(recordedPauses []api.Pause) enteredTimes {
	pauses := make([]Pause, len(recordedPauses))
	for index, pause := range recordedPauses {
		pauses[index] = Pause{StartedAt: pause.StartedAt, EndedAt: pause.EndedAt}
	}
	return enteredTimes{
		span:   Interval{Start: r.StartedAt, End: r.StoppedAt},
		pauses: ListPauseIntervals(r.StartedAt, r.StoppedAt, pauses),
	}
}
