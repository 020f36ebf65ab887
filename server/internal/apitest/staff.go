package apitest

import (
	"github.com/google/uuid"

	"klarzeit/server/internal/api"
)

// The coordinates of a site from CreateSite.
const (
	SiteLat = 50.9375
	SiteLng = 6.9603
)

// Phone is an employee's signed-in phone.
type Phone struct {
	*Client
	EmployeeID uuid.UUID
	Code       string
	Token      string
}

// CreateEmployee adds a German-speaking employee. overrides replace fields of the request.
func (m *Manager) CreateEmployee(name string, overrides ...Object) api.Employee {
	m.Server.T.Helper()
	return Decode[api.Employee](m.Post("/employees", MergeObjects(Object{"name": name, "language": "de"}, overrides...)))
}

// CreateSite adds a site of the client "Kanzlei Weber" at SiteLat and SiteLng, with a radius of
// 200 m and a rate of 25.00. overrides replace fields of the request.
func (m *Manager) CreateSite(name string, overrides ...Object) api.Site {
	m.Server.T.Helper()
	return Decode[api.Site](m.Post("/sites", MergeObjects(Object{
		"name":            name,
		"clientName":      "Kanzlei Weber",
		"address":         "Hohe Straße 12, 50667 Köln",
		"lat":             SiteLat,
		"lng":             SiteLng,
		"hourlyRateCents": 2500,
	}, overrides...)))
}

// IssueCode returns a new sign-in code of the employee, which revokes the previous one.
func (m *Manager) IssueCode(employeeID uuid.UUID) string {
	m.Server.T.Helper()
	return Decode[api.IssuedSignInCode](m.Post("/employees/"+employeeID.String()+"/code", nil)).Code
}

// SignInPhone issues a new code for the employee and signs a phone in with it.
func (m *Manager) SignInPhone(employeeID uuid.UUID) *Phone {
	m.Server.T.Helper()
	code := m.IssueCode(employeeID)
	token := Decode[api.PhoneSession](m.Server.SubmitCode(code)).Token
	return &Phone{Client: m.Server.NewPhoneClient(token), EmployeeID: employeeID, Code: code, Token: token}
}

// SubmitCode tries to sign in from a new device.
func (s *Server) SubmitCode(code string) Response {
	s.T.Helper()
	return s.NewClient().Post("/auth/code", api.CodeCredentials{Code: code, DeviceID: uuid.NewString()})
}
