package phonesync

import (
	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/timeentry"
)

var entryFlagsByGpsFlag = map[api.GpsFlag]api.TimeEntryFlag{
	api.GpsFlagFar:         api.TimeEntryFlagFar,
	api.GpsFlagLowAccuracy: api.TimeEntryFlagLowAccuracy,
	api.GpsFlagNoLocation:  api.TimeEntryFlagNoLocation,
}

// mergeFix also stores a fix on a corrected entry: it is evidence, and changes no time.
func (m *merger) mergeFix(id uuid.UUID, payload api.GpsFixPayload) outcome {
	entry, answer := m.findParent(payload.TimeEntryID)
	if entry == nil {
		return answer
	}
	sent := m.buildFix(id, payload, m.sites[entry.SiteID])
	stored, exists := m.fixes[id]
	switch {
	case !exists:
		m.addFix(entry, sent)
	case stored.TimeEntryID != entry.ID:
		return reject(api.RejectionCodeIDConflict)
	case !isFixKnown(sent, stored):
		var coordinates *string
		if sent.Lat != nil {
			coordinates = new(formatJSON(map[string]float64{"lat": *sent.Lat, "lng": *sent.Lng}))
		}
		m.recordConflict(entry, coordinates, api.DeviceRecord{
			Table:     api.SyncTableGpsFixes,
			RecordID:  id,
			StartedAt: payload.CapturedAt,
			Event:     &payload.Event,
		})
	}
	return accepted
}

func (m *merger) buildFix(id uuid.UUID, payload api.GpsFixPayload, entrySite site) timeentry.GpsFix {
	fix := timeentry.GpsFix{
		ID:          id,
		TimeEntryID: payload.TimeEntryID,
		Event:       payload.Event,
		CapturedAt:  payload.CapturedAt,
		Lat:         payload.Lat,
		Lng:         payload.Lng,
		AccuracyM:   payload.AccuracyM,
		Mocked:      payload.Mocked != nil && *payload.Mocked,
		ReceivedAt:  m.now,
	}
	if fix.Lat != nil && entrySite.Lat != nil {
		fix.DistanceM = new(timeentry.CalculateDistanceM(*fix.Lat, *fix.Lng, *entrySite.Lat, *entrySite.Lng))
	}
	fix.Flag = timeentry.ClassifyGpsFix(fix.Lat != nil, fix.DistanceM, fix.AccuracyM, entrySite.RadiusM)
	return fix
}

func (m *merger) addFix(entry *timeentry.TimeEntry, fix timeentry.GpsFix) {
	m.fixes[fix.ID] = fix
	m.changes.GpsFixes = append(m.changes.GpsFixes, fix)
	if flag, isFlagged := entryFlagsByGpsFlag[fix.Flag]; isFlagged {
		entry.AddFlag(flag)
	}
	if fix.Mocked {
		entry.AddFlag(api.TimeEntryFlagMockLocation)
	}
	m.markChanged(entry, &fix.CapturedAt)
}

// isFixKnown allows for coordinates that the phone or the retention job has erased.
func isFixKnown(sent, stored timeentry.GpsFix) bool {
	isErased := stored.Lat == nil && stored.Flag != api.GpsFlagNoLocation
	isPositionKnown := isErased ||
		isValueKnown(sent.Lat, stored.Lat) && isValueKnown(sent.Lng, stored.Lng) && isValueKnown(sent.AccuracyM, stored.AccuracyM)
	return isPositionKnown && sent.Event == stored.Event && sent.CapturedAt.Equal(stored.CapturedAt) && (stored.Mocked || !sent.Mocked)
}
