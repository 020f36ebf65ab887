package phonesync

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/timeentry"
)

// createEntry adds the open entry that payload starts, if its id is free and its assignment and
// site are valid. mergeEntry applies the rest and answers the op.
func (m *merger) createEntry(id uuid.UUID, payload api.TimeEntryPayload) {
	planned, isAssigned := m.assignments[payload.AssignmentID]
	if m.entries[id] != nil || !isAssigned {
		return
	}
	siteID := planned.SiteID
	if payload.SiteID != nil {
		siteID = *payload.SiteID
	}
	if !slices.ContainsFunc(planned.Sites, func(candidate site) bool { return candidate.ID == siteID }) {
		return
	}
	entry := &timeentry.TimeEntry{
		ID:           id,
		CompanyID:    m.phone.CompanyID,
		EmployeeID:   m.phone.EmployeeID,
		AssignmentID: &payload.AssignmentID,
		SiteID:       siteID,
		ClientID:     m.sites[siteID].ClientID,
		Flags:        timeentry.Flags{},
	}
	entry.SetStart(payload.StartedAt, m.stored.zone)
	if planned.IsDeleted {
		entry.AddFlag(api.TimeEntryFlagAssignmentDeleted)
	}
	if planned.IsReassigned || siteID != planned.SiteID {
		entry.AddFlag(api.TimeEntryFlagAssignmentChanged)
	}
	m.entries[id] = entry
	m.markChanged(entry, &payload.StartedAt)
}

func (m *merger) mergeEntry(id uuid.UUID, payload api.TimeEntryPayload) outcome {
	entry := m.entries[id]
	_, isAssigned := m.assignments[payload.AssignmentID]
	switch {
	case entry == nil && !isAssigned:
		return reject(api.RejectionCodeUnknownAssignment)
	case entry == nil:
		return reject(api.RejectionCodeUnknownSite)
	case entry.EmployeeID != m.phone.EmployeeID:
		return reject(api.RejectionCodeIDConflict)
	}

	if entry.StoppedAt == nil && payload.StoppedAt != nil {
		entry.StoppedAt = payload.StoppedAt
		m.markChanged(entry, payload.StoppedAt)
	}
	if entry.Note == nil && payload.Note != nil {
		entry.Note = payload.Note
		m.markChanged(entry)
	}
	if !m.isEntryKnown(entry, payload) {
		m.recordConflict(entry, nil, api.DeviceRecord{
			Table:        api.SyncTableTimeEntries,
			RecordID:     id,
			StartedAt:    payload.StartedAt,
			EndedAt:      payload.StoppedAt,
			Note:         payload.Note,
			AssignmentID: &payload.AssignmentID,
			SiteID:       payload.SiteID,
		})
	}
	return accepted
}

// isEntryKnown reports whether payload says nothing that the server doesn't hold. A corrected entry
// is always done, so a later Stop can't change it and fails this test.
func (m *merger) isEntryKnown(entry *timeentry.TimeEntry, payload api.TimeEntryPayload) bool {
	matches := func(startedAt time.Time, stoppedAt *time.Time) bool {
		return startedAt.Equal(payload.StartedAt) && isInstantKnown(payload.StoppedAt, stoppedAt)
	}
	original := m.findOriginalTimes(entry)
	return (matches(entry.StartedAt, entry.StoppedAt) || original != nil && matches(original.StartedAt, original.StoppedAt)) &&
		isValueKnown(payload.Note, entry.Note) &&
		isValueKnown(&payload.AssignmentID, entry.AssignmentID) &&
		isValueKnown(payload.SiteID, &entry.SiteID)
}

// findOriginalTimes returns what phones had recorded before the entry's first correction, so that
// a replay of it is no conflict. It returns nil for an entry without a correction.
func (m *merger) findOriginalTimes(entry *timeentry.TimeEntry) *api.TimeEntryTimes {
	for _, event := range m.stored.History {
		if event.TimeEntryID == entry.ID && event.TimesBefore != nil {
			return event.TimesBefore
		}
	}
	return nil
}

// recordConflict puts device data that can't be applied into the history. The event's id derives
// from the data, so a replay adds nothing and leaves a review mark alone.
func (m *merger) recordConflict(entry *timeentry.TimeEntry, coordinates *string, record api.DeviceRecord) {
	eventID := uuid.NewSHA1(entry.ID, []byte(formatJSON(record)))
	if _, isReplay := m.history[eventID]; isReplay {
		return
	}
	m.history[eventID] = timeentry.HistoryEvent{
		ID:           eventID,
		TimeEntryID:  entry.ID,
		Kind:         api.HistoryEventKindDeviceConflict,
		DeviceRecord: &record,
		Coordinates:  coordinates,
		CreatedAt:    m.now,
	}
	m.changes.History = append(m.changes.History, m.history[eventID])
	entry.RenewFlag(api.TimeEntryFlagSyncConflict)
	m.markChanged(entry)
}

// markChanged queues entry for saving, with the flags that depend on how its new data arrived.
// eventTimes are the instants of that data.
func (m *merger) markChanged(entry *timeentry.TimeEntry, eventTimes ...*time.Time) {
	m.changes.Entries[entry.ID] = entry
	if m.stored.RevokedAt != nil {
		entry.AddFlag(api.TimeEntryFlagAfterRevocation)
	}
	if isClockSkewed(m.deviceTime, m.now, eventTimes) {
		entry.AddFlag(api.TimeEntryFlagClockSkew)
	}
}

// isValueKnown reports whether the write-once field stored already covers the value sent.
func isValueKnown[T comparable](sent, stored *T) bool {
	return sent == nil || stored != nil && *sent == *stored
}

func isInstantKnown(sent, stored *time.Time) bool {
	return sent == nil || stored != nil && sent.Equal(*stored)
}
