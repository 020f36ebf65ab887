package employee_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func getPath(id uuid.UUID) string {
	return "/employees/" + id.String()
}

func getEmployee(manager *apitest.Manager, id uuid.UUID) api.Employee {
	return apitest.Decode[api.Employee](manager.Get(getPath(id)))
}

func listNames(manager *apitest.Manager, query string) (names []string) {
	for _, item := range apitest.Decode[api.EmployeeList](manager.Get("/employees" + query)).Items {
		names = append(names, item.Name)
	}
	return names
}

func TestANewEmployeeIsActiveAndHasNoCode(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	created := manager.CreateEmployee(" Ayşe Demir ", apitest.Object{"personnelNumber": "007", "phone": "0171 234567"})

	assert.Equal(t, api.Employee{
		ID: created.ID, Name: "Ayşe Demir", Language: api.LanguageDe, PersonnelNumber: "007", Phone: "0171 234567",
		Active: true, CodeState: api.SignInCodeStateNone,
	}, created)
}

func TestTheListHoldsTheCompanysEmployeesInDictionaryOrder(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	manager.Server.RegisterCompany().CreateEmployee("Other Company")
	for _, name := range []string{"Zofia", "Şükrü", "ömer", "Anna"} {
		manager.CreateEmployee(name)
	}

	assert.Equal(t, []string{"Anna", "ömer", "Şükrü", "Zofia"}, listNames(manager, "?includeDeleted=true"))
}

func TestTheListHoldsADeletedEmployeeOnlyOnRequest(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	manager.Delete(getPath(manager.CreateEmployee("Anna").ID)).RequireSuccess()

	assert.Empty(t, listNames(manager, ""))
	assert.Equal(t, []string{"Anna"}, listNames(manager, "?includeDeleted=true"))
}

func TestAnUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	expected := manager.CreateEmployee("Anna", apitest.Object{"personnelNumber": "007", "phone": "0171 234567"})
	expected.Phone = ""

	updated := apitest.Decode[api.Employee](manager.Patch(getPath(expected.ID), apitest.Object{"phone": ""}))

	assert.Equal(t, expected, updated)
}

func TestANewNameReachesThePhone(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	created := manager.CreateEmployee("Anna Nowak")
	socket := manager.SignInPhone(created.ID).OpenSocket("/plan/live")

	manager.Patch(getPath(created.ID), apitest.Object{"name": "Anna Weber"}).RequireSuccess()

	socket.WaitForEvent(api.LiveEventTypePlanChanged)
}

func TestATakenPersonnelNumberIsRefused(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	manager.CreateEmployee("Anna", apitest.Object{"personnelNumber": "007"})
	other := manager.CreateEmployee("Marek")
	request := apitest.Object{"name": "Olena", "language": "uk", "personnelNumber": " 007"}

	manager.Post("/employees", request).RequireInvalid("personnelNumber", "taken")
	manager.Patch(getPath(other.ID), request).RequireInvalid("personnelNumber", "taken")

	assert.Equal(t, []string{"Anna", "Marek"}, listNames(manager, ""))
}

func TestADeletedEmployeeCannotBeReactivated(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	created := manager.CreateEmployee("Anna")
	manager.Delete(getPath(created.ID)).RequireSuccess()

	manager.Patch(getPath(created.ID), apitest.Object{"active": true}).RequireError(http.StatusNotFound, "not_found")

	assert.False(t, getEmployee(manager, created.ID).Active)
}

func TestAnotherCompanysEmployeeIsNotFound(t *testing.T) {
	t.Parallel()
	owner := apitest.NewServer(t).RegisterCompany()
	id := owner.CreateEmployee("Anna").ID
	code := owner.IssueCode(id)
	expected := getEmployee(owner, id)
	other := owner.Server.RegisterCompany()

	for _, response := range []apitest.Response{
		other.Get(getPath(id)),
		other.Patch(getPath(id), apitest.Object{"name": "Changed"}),
		other.Delete(getPath(id)),
		other.Get(getPath(id) + "/deletion-preview"),
		other.Post(getPath(id)+"/code", nil),
		other.Delete(getPath(id) + "/code"),
		other.Post("/sign-in-codes", apitest.Object{"employeeIds": []uuid.UUID{id}}),
	} {
		response.RequireError(http.StatusNotFound, "not_found")
	}

	assert.Equal(t, expected, getEmployee(owner, id))
	owner.Server.SubmitCode(code).RequireSuccess()
}
