package phonesync

import (
	"slices"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/timeentry"
)

func (m *merger) mergePause(id uuid.UUID, payload api.PausePayload) outcome {
	entry, answer := m.findParent(payload.TimeEntryID)
	if entry == nil {
		return answer
	}
	pause, exists := m.pauses[id]
	if exists && pause.TimeEntryID != entry.ID {
		return reject(api.RejectionCodeIDConflict)
	}

	if !entry.Corrected && (!exists || pause.EndedAt == nil && payload.EndedAt != nil) {
		if !exists {
			pause = timeentry.Pause{ID: id, TimeEntryID: entry.ID, StartedAt: payload.StartedAt}
		}
		pause.EndedAt = payload.EndedAt
		m.pauses[id] = pause
		m.markChanged(entry, &pause.StartedAt, pause.EndedAt)
	}
	if !m.isPauseKnown(entry, id, payload) {
		m.recordConflict(entry, nil, api.DeviceRecord{
			Table:     api.SyncTablePauses,
			RecordID:  id,
			StartedAt: payload.StartedAt,
			EndedAt:   payload.EndedAt,
		})
	}
	return accepted
}

// isPauseKnown reports whether payload says nothing that the server doesn't hold.
func (m *merger) isPauseKnown(entry *timeentry.TimeEntry, id uuid.UUID, payload api.PausePayload) bool {
	matches := func(known api.Pause) bool {
		return known.ID == id && known.StartedAt.Equal(payload.StartedAt) && isInstantKnown(payload.EndedAt, known.EndedAt)
	}
	current, original := m.pauses[id], m.findOriginalTimes(entry)
	return matches(api.Pause{ID: current.ID, StartedAt: current.StartedAt, EndedAt: current.EndedAt}) ||
		original != nil && slices.ContainsFunc(original.Pauses, matches)
}

// collectPauses gives each changed entry its pauses, and queues those that differ from the stored.
func (m *merger) collectPauses() {
	storedPauses := collection.IndexBy(m.stored.Pauses, func(row timeentry.Pause) uuid.UUID { return row.ID })
	for id, pause := range m.pauses {
		entry := m.changes.Entries[pause.TimeEntryID]
		if entry == nil {
			continue
		}
		entry.Pauses = append(entry.Pauses, pause)
		switch stored, isStored := storedPauses[id]; {
		case !isStored:
			m.changes.NewPauses = append(m.changes.NewPauses, pause)
		case stored.EndedAt == nil && pause.EndedAt != nil:
			m.changes.EndedPauses = append(m.changes.EndedPauses, pause)
		}
	}
}
