package apitest

import (
	"crypto/rand"
	"strings"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
)

// Manager is a signed-in console client. The fixture builders of each feature are its methods.
type Manager struct {
	*Client
	ID        uuid.UUID
	CompanyID uuid.UUID
	Email     string
	Password  string
}

// RegisterCompany creates a company in Europe/Berlin and returns its first manager.
func (s *Server) RegisterCompany() *Manager {
	s.T.Helper()
	manager := &Manager{Client: s.NewClient(), Email: strings.ToLower(rand.Text()) + "@example.org", Password: rand.Text()}
	session := Decode[api.Session](manager.Post("/auth/register", api.Registration{
		Email:       manager.Email,
		Password:    manager.Password,
		DisplayName: "Sabine Brandt",
		Company:     api.NewCompany{Name: "Rheinglanz GmbH", TimeZone: "Europe/Berlin"},
	}))
	manager.ID, manager.CompanyID = session.Manager.ID, session.Company.ID
	return manager
}

// SignIn starts a new session, as a test must after it has moved the clock by 30 days.
func (m *Manager) SignIn() {
	m.Server.T.Helper()
	m.Post("/auth/login", api.ManagerCredentials{Email: m.Email, Password: m.Password}).RequireSuccess()
}

// SetBillingDetails gives the company and the client everything that an invoice needs.
func (m *Manager) SetBillingDetails(clientID uuid.UUID) {
	m.Server.T.Helper()
	m.Patch("/company", Object{
		"billingAddress": api.PostalAddress{Street: "Rheinufer 5", PostalCode: "50678", City: "Köln", CountryCode: "DE"},
		"taxNumber":      "214/5678/9012",
		"iban":           "DE02120300000000202051",
		"email":          "buero@rheinglanz.example",
		"phone":          "0221 123456",
	}).RequireSuccess()
	m.Patch("/clients/"+clientID.String(), Object{
		"billingAddress": api.PostalAddress{Street: "Hohe Straße 41", PostalCode: "50667", City: "Köln", CountryCode: "DE"},
		"email":          "rechnung@weber.example",
	}).RequireSuccess()
}
