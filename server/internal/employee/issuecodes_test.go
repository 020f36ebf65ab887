package employee_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestEachWayOfRevokingEndsTheCodeTheTokenAndTheSocket(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	for _, revoke := range []func(path string) apitest.Response{
		func(path string) apitest.Response { return manager.Delete(path + "/code") },
		func(path string) apitest.Response { return manager.Post(path+"/code", nil) },
		func(path string) apitest.Response { return manager.Patch(path, apitest.Object{"active": false}) },
		manager.Delete,
	} {
		phone := manager.SignInPhone(manager.CreateEmployee("Anna").ID)
		socket := phone.OpenSocket("/plan/live")

		revoke(getPath(phone.EmployeeID)).RequireSuccess()

		socket.WaitForClose()
		manager.Server.SubmitCode(phone.Code).RequireError(http.StatusForbidden, "revoked")
		phone.Get("/plan?from=2027-01-11&to=2027-01-17").RequireError(http.StatusForbidden, "revoked")
	}
}

func TestReactivatingLeavesTheCodeRevoked(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	id := manager.CreateEmployee("Anna").ID
	manager.IssueCode(id)
	manager.Patch(getPath(id), apitest.Object{"active": false}).RequireSuccess()

	reactivated := apitest.Decode[api.Employee](manager.Patch(getPath(id), apitest.Object{"active": true}))

	assert.Equal(t, api.SignInCodeStateRevoked, reactivated.CodeState)
}

func TestTheEmployeeShowsTheStateOfTheLatestCode(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	id := manager.CreateEmployee("Anna").ID
	manager.IssueCode(id)

	manager.IssueCode(id)

	found := getEmployee(manager, id)
	assert.Equal(t, api.SignInCodeStateActive, found.CodeState)
	assert.WithinDuration(t, manager.Server.Clock.Now(), *found.CodeIssuedAt, 0)
}

func TestACodeIsNeitherStoredNorLoggedNorListed(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	code := manager.SignInPhone(manager.CreateEmployee("Anna").ID).Code

	var storedRow string
	require.NoError(t, manager.Server.DB.Raw("SELECT sign_in_codes::text FROM sign_in_codes").Scan(&storedRow).Error)
	assert.NotContains(t, storedRow+manager.Server.Logs.String()+string(manager.Get("/employees").Body), code)
}

func TestEachCodeOfASelectionSignsInItsEmployee(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	ids := []uuid.UUID{manager.CreateEmployee("Anna").ID, manager.CreateEmployee("Marek").ID}

	issued := apitest.Decode[api.IssuedSignInCodeList](manager.Post("/sign-in-codes", apitest.Object{"employeeIds": ids})).Items

	for index, id := range ids {
		assert.Equal(t, id, apitest.Decode[api.PhoneSession](manager.Server.SubmitCode(issued[index].Code)).Employee.ID)
	}
}

func TestASelectionWithAnInactiveEmployeeIssuesNoCode(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	ids := []uuid.UUID{manager.CreateEmployee("Anna").ID, manager.CreateEmployee("Marek").ID}
	manager.Patch(getPath(ids[1]), apitest.Object{"active": false}).RequireSuccess()

	manager.Post("/sign-in-codes", apitest.Object{"employeeIds": ids}).RequireError(http.StatusConflict, "employee_inactive")

	assert.Zero(t, manager.Server.CountRows("sign_in_codes"))
}

func TestConcurrentIssuesLeaveOneValidCode(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	id := manager.CreateEmployee("Anna").ID
	responses := make([]apitest.Response, 4)

	var group sync.WaitGroup
	for index := range responses {
		group.Go(func() { responses[index] = manager.Post(getPath(id)+"/code", nil) })
	}
	group.Wait()

	var statuses []int
	for _, response := range responses {
		statuses = append(statuses, manager.Server.SubmitCode(apitest.Decode[api.IssuedSignInCode](response).Code).Status)
	}
	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusForbidden, http.StatusForbidden, http.StatusForbidden}, statuses)
}
