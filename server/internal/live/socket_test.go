package live_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestEventReachesAConsoleOnAnotherInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.StartEvents()
	manager := server.RegisterCompany()
	socket := manager.WithServer(server.StartSecondInstance()).OpenSocket("/live")

	manager.Patch("/company", apitest.Object{"name": "Rheinglanz KG"}).RequireSuccess()

	socket.WaitForEvent(api.LiveEventTypeCompanyChanged)
}

func TestEventStaysInsideItsCompany(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager, otherManager := server.RegisterCompany(), server.RegisterCompany()
	socket, otherSocket := manager.OpenSocket("/live"), otherManager.OpenSocket("/live")

	otherManager.Patch("/company", apitest.Object{"name": "Blitzblank KG"}).RequireSuccess()
	otherSocket.WaitForEvent(api.LiveEventTypeCompanyChanged)

	server.App.Dependencies.Events.NotifyManagers(manager.CompanyID, api.LiveEventTypeSitesChanged)
	assert.Empty(t, socket.WaitForEvent(api.LiveEventTypeSitesChanged))
}

func TestSignOutClosesTheSocket(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	socket := manager.OpenSocket("/live")

	manager.Post("/auth/logout", nil).RequireSuccess()

	socket.WaitForClose()
}

func TestRequestWithoutAHandshakeIsRefused(t *testing.T) {
	t.Parallel()

	apitest.NewServer(t).RegisterCompany().Get("/live").RequireError(http.StatusBadRequest, "invalid_request")
}

func TestPhoneReceivesOnlyItsOwnPlanChanges(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	employee, colleague := manager.CreateEmployee("Ayşe Demir"), manager.CreateEmployee("Marek Nowak")
	socket := manager.SignInPhone(employee.ID).OpenSocket("/plan/live")
	colleagueSocket := manager.SignInPhone(colleague.ID).OpenSocket("/plan/live")

	manager.CreateAssignment(colleague.ID, manager.CreateSite("Praxis am Park").ID)

	assert.Empty(t, colleagueSocket.WaitForEvent(api.LiveEventTypePlanChanged))
	manager.Delete("/employees/" + employee.ID.String() + "/code").RequireSuccess()
	assert.Empty(t, socket.WaitForClose())
}
