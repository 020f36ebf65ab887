package apitest

import (
	"testing"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
)

// Workday is a company with one employee, who has a signed-in phone and an assignment from 08:00
// to 10:00 on the server's initial date.
type Workday struct {
	Server       *Server
	Manager      *Manager
	Phone        *Phone
	EmployeeID   uuid.UUID
	SiteID       uuid.UUID
	AssignmentID uuid.UUID
}

// NewWorkday starts a server with a Workday, and sets its clock to 20:00 of that day.
func NewWorkday(t testing.TB) *Workday {
	t.Helper()
	server := NewServer(t)
	server.Clock.Set(ParseWallTime("20:00"))
	return server.RegisterCompany().AddWorkday("Ayşe Demir")
}

// AddWorkday adds an employee, a site and an assignment to the manager's company.
func (m *Manager) AddWorkday(employeeName string) *Workday {
	m.Server.T.Helper()
	employeeID, siteID := m.CreateEmployee(employeeName).ID, m.CreateSite("Praxis am Park").ID
	return &Workday{
		Server:       m.Server,
		Manager:      m,
		Phone:        m.SignInPhone(employeeID),
		EmployeeID:   employeeID,
		SiteID:       siteID,
		AssignmentID: m.CreateAssignment(employeeID, siteID).ID,
	}
}

// NewStartOp starts an entry for the assignment at HH:mm.
func (w *Workday) NewStartOp(wallTime string) Op {
	return NewStartOp(w.AssignmentID, ParseWallTime(wallTime))
}

// NewShiftOps returns the 8 ops of a shift from 08:00 to 10:00 with a pause from 09:00 to 09:15.
func (w *Workday) NewShiftOps() []Op {
	return NewShiftOps(w.AssignmentID, ParseWallTime("08:00"), ParseWallTime("10:00"), ParseWallTime("09:00"), ParseWallTime("09:15"))
}

// Record pushes ops, which must all be accepted, and returns the entry of the first.
func (w *Workday) Record(ops ...Op) api.TimeEntry {
	w.Server.T.Helper()
	w.Phone.PushAccepted(ops...)
	return w.Manager.GetTimeEntry(ops[0].RecordID)
}

// RecordSpan records a shift without pauses between two HH:mm, and returns its entry.
func (w *Workday) RecordSpan(start, stop string) api.TimeEntry {
	w.Server.T.Helper()
	return w.Record(NewShiftOps(w.AssignmentID, ParseWallTime(start), ParseWallTime(stop))...)
}

// NewRequestOp proposes times between two HH:mm. target holds timeEntryId or assignmentId.
func NewRequestOp(target Object, start, stop string) Op {
	payload := Object{"reason": "forgot_stop", "startedAt": ParseWallTime(start), "stoppedAt": ParseWallTime(stop)}
	return NewOp(api.SyncTableCorrectionRequests, uuid.New(), payload).With(target)
}

// PullPlan returns the plan of the week around the server's initial date.
func (p *Phone) PullPlan() api.Plan {
	p.Server.T.Helper()
	return Decode[api.Plan](p.Get(PlanPath))
}

// PlanPath pulls the week around the server's initial date.
const PlanPath = "/plan?from=2027-01-11&to=2027-01-17"
