package phonesync

import (
	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/timeentry"
)

func (m *merger) mergeRequest(id uuid.UUID, payload api.CorrectionRequestPayload) outcome {
	if stored, exists := m.requests[id]; exists {
		if stored.EmployeeID != m.phone.EmployeeID || !isRequestKnown(payload, stored) {
			return reject(api.RejectionCodeIDConflict)
		}
		return accepted
	}
	request := timeentry.CorrectionRequest{
		ID:         id,
		CompanyID:  m.phone.CompanyID,
		EmployeeID: m.phone.EmployeeID,
		Reason:     payload.Reason,
		StartedAt:  payload.StartedAt,
		StoppedAt:  payload.StoppedAt,
		Note:       payload.Note,
		Status:     api.CorrectionRequestStatusPending,
		CreatedAt:  m.now,
	}
	if payload.TimeEntryID != nil {
		entry, answer := m.findParent(*payload.TimeEntryID)
		if entry == nil {
			return answer
		}
		request.TimeEntryID, request.AssignmentID, request.SiteID = &entry.ID, entry.AssignmentID, entry.SiteID
	} else {
		planned, isAssigned := m.assignments[*payload.AssignmentID]
		if !isAssigned {
			return reject(api.RejectionCodeUnknownAssignment)
		}
		request.AssignmentID, request.SiteID = &planned.ID, planned.SiteID
	}
	m.requests[id] = request
	m.changes.Requests = append(m.changes.Requests, request)
	return accepted
}

func isRequestKnown(sent api.CorrectionRequestPayload, stored timeentry.CorrectionRequest) bool {
	return sent.Reason == stored.Reason && sent.StartedAt.Equal(stored.StartedAt) && sent.StoppedAt.Equal(stored.StoppedAt) &&
		isValueKnown(sent.Note, stored.Note) && isValueKnown(sent.TimeEntryID, stored.TimeEntryID)
}
