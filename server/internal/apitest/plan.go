package apitest

import (
	"github.com/google/uuid"

	"klarzeit/server/internal/api"
)

// CreateAssignment plans 08:00 to 10:00 on the server's initial date. overrides replace fields of
// the request.
func (m *Manager) CreateAssignment(employeeID, siteID uuid.UUID, overrides ...Object) api.Assignment {
	m.Server.T.Helper()
	body := Object{"employeeId": employeeID, "siteId": siteID, "date": "2027-01-12", "plannedStart": "08:00", "plannedEnd": "10:00"}
	return Decode[api.Assignment](m.Post("/assignments", MergeObjects(body, overrides...)))
}

// CreateAbsence records an absence from firstDate to lastDate.
func (m *Manager) CreateAbsence(employeeID uuid.UUID, kind api.AbsenceKind, firstDate, lastDate string) api.Absence {
	m.Server.T.Helper()
	return Decode[api.Absence](m.Post("/absences", Object{"employeeId": employeeID, "kind": kind, "firstDate": firstDate, "lastDate": lastDate}))
}
