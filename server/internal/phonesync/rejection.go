package phonesync

import (
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/timeentry"
)

// keepRejectedOp stores an op that can never be applied, for the manager to see.
func (m *merger) keepRejectedOp(rejected op, code api.RejectionCode) {
	content := rejected.envelope.Payload
	if len(content) == 0 {
		content = rejected.raw
	}
	payload, coordinates := splitCoordinates(content)
	row := timeentry.RejectedOp{
		ID:          uuid.NewSHA1(m.phone.EmployeeID, fmt.Appendf(nil, "%q %q %s", rejected.envelope.Table, rejected.envelope.RecordID, payload)),
		CompanyID:   m.phone.CompanyID,
		EmployeeID:  m.phone.EmployeeID,
		Code:        code,
		Payload:     payload,
		Coordinates: coordinates,
		ReceivedAt:  m.now,
	}
	if rejected.envelope.Table.Valid() {
		row.SyncTable = &rejected.envelope.Table
	}
	if rejected.recordID != uuid.Nil {
		row.RecordID = &rejected.recordID
	}
	if rejected.envelope.Table == api.SyncTableTimeEntries {
		m.rejectedEntryIDs[rejected.recordID] = true
	}
	m.changes.RejectedOps = append(m.changes.RejectedOps, row)
}

// splitCoordinates moves the members lat and lng of a JSON object into an object of their own,
// which can be erased by itself.
func splitCoordinates(content json.RawMessage) (remainder string, coordinates *string) {
	var members map[string]json.RawMessage
	if json.Unmarshal(content, &members) != nil {
		return string(content), nil
	}
	position := map[string]json.RawMessage{}
	for name, value := range members {
		if (strings.EqualFold(name, "lat") || strings.EqualFold(name, "lng")) && string(value) != "null" {
			position[name] = value
			delete(members, name)
		}
	}
	if len(position) == 0 {
		return string(content), nil
	}
	return formatJSON(members), new(formatJSON(position))
}

// formatJSON takes only ids and values that were decoded from JSON, so encoding them can't fail.
func formatJSON(value any) string {
	encoded, _ := json.Marshal(value)
	return string(encoded)
}
