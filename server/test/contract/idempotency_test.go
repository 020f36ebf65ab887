package contract_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/idempotency"
)

const keyHeader = "Idempotency-Key"

func listKeyedOperations(t *testing.T) (keyed []operation) {
	for _, operation := range listOperations(t) {
		if operation.parameters.GetByInAndName("header", keyHeader) != nil {
			keyed = append(keyed, operation)
		}
	}
	return keyed
}

// runForKeyedOperations runs test once per operation, with a company of its own.
func runForKeyedOperations(t *testing.T, test func(t *testing.T, create operation, own tenant)) {
	t.Parallel()
	for _, operation := range listKeyedOperations(t) {
		t.Run(operation.OperationID, func(t *testing.T) {
			t.Parallel()
			test(t, operation, createTenant(apitest.NewServer(t, apitest.WithMail), "own"))
		})
	}
}

func sendWithKey(create operation, sender tenant) apitest.Response {
	return create.createRequest(sender).send(sender.WithHeader(keyHeader, "key"))
}

func decodeID(response apitest.Response) uuid.UUID {
	return apitest.Decode[struct{ ID uuid.UUID }](response).ID
}

func TestTheseOperationsTakeAnIdempotencyKey(t *testing.T) {
	var operationIDs []string
	for _, operation := range listKeyedOperations(t) {
		operationIDs = append(operationIDs, operation.OperationID)
	}

	assert.Equal(t, []string{
		"createAbsence", "createAssignment", "createAssignmentSeries", "createClient", "createEmployee", "createSite", "createTimeEntry",
	}, operationIDs)
}

func TestRetryReturnsTheFirstRecordAndWritesNothing(t *testing.T) {
	runForKeyedOperations(t, func(t *testing.T, create operation, own tenant) {
		first := sendWithKey(create, own).RequireSuccess()
		expectedRows := own.Server.HashRows()

		retry := sendWithKey(create, own)

		assert.Equal(t, http.StatusCreated, retry.Status)
		assert.JSONEq(t, string(first.Body), string(retry.Body))
		assert.Equal(t, expectedRows, own.Server.HashRows())
	})
}

func TestConcurrentRequestsWithOneKeyCreateOneRecord(t *testing.T) {
	runForKeyedOperations(t, func(t *testing.T, create operation, own tenant) {
		responses := make([]apitest.Response, 4)
		var requests sync.WaitGroup
		for index := range responses {
			requests.Go(func() { responses[index] = sendWithKey(create, own) })
		}
		requests.Wait()

		for _, response := range responses[1:] {
			assert.Equal(t, decodeID(responses[0]), decodeID(response))
		}
	})
}

func TestRetryAfterTheRecordWasRemovedIsRefused(t *testing.T) {
	runForKeyedOperations(t, func(_ *testing.T, create operation, own tenant) {
		id := decodeID(sendWithKey(create, own))
		switch path := create.path + "/" + id.String(); create.OperationID {
		case "createTimeEntry":
			own.VoidTimeEntry(id)
		case "createAssignmentSeries":
			own.Delete(path + "?from=2027-01-12").RequireSuccess()
		default:
			own.Delete(path).RequireSuccess()
		}

		sendWithKey(create, own).RequireError(http.StatusConflict, "idempotency_key_used")
	})
}

func TestRecordIsNotStoredWithoutItsKey(t *testing.T) {
	runForKeyedOperations(t, func(t *testing.T, create operation, own tenant) {
		require.NoError(t, own.Server.DB.Exec("ALTER TABLE idempotency_keys ADD CHECK (false)").Error)
		expectedRows := own.Server.HashRows()

		sendWithKey(create, own).RequireError(http.StatusInternalServerError, "internal_error")

		assert.Equal(t, expectedRows, own.Server.HashRows())
	})
}

func postEmployee(manager *apitest.Manager, key string, overrides ...apitest.Object) apitest.Response {
	body := apitest.MergeObjects(apitest.Object{"name": "Ayşe Demir", "language": "tr"}, overrides...)
	return manager.WithHeader(keyHeader, key).Post("/employees", body)
}

func TestEqualRequestsWithTwoKeysCreateTwoRecords(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	assert.NotEqual(t, decodeID(postEmployee(manager, "first")), decodeID(postEmployee(manager, "second")))
}

func TestUsedKeyWithAnotherBodyIsRefused(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	postEmployee(manager, "key").RequireSuccess()

	postEmployee(manager, "key", apitest.Object{"language": "de"}).RequireError(http.StatusConflict, "idempotency_key_used")

	assert.Equal(t, 1, manager.Server.CountRows("employees"))
}

func TestRefusedRequestLeavesItsKeyUnused(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	manager.CreateEmployee("Marek Nowak", apitest.Object{"personnelNumber": "007"})
	postEmployee(manager, "key", apitest.Object{"personnelNumber": "007"}).RequireInvalid("personnelNumber", "taken")

	postEmployee(manager, "key", apitest.Object{"personnelNumber": "008"}).RequireSuccess()
}

func TestAnotherCompanysKeyActsAsAnUnusedKey(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	foreignID, ownID := decodeID(postEmployee(server.RegisterCompany(), "key")), decodeID(postEmployee(server.RegisterCompany(), "key"))

	assert.NotEqual(t, foreignID, ownID)
}

func TestKeyIsDeletedAfterSevenDays(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	expiredID := decodeID(postEmployee(manager, "expired"))
	server.Clock.Advance(time.Second)
	keptID := decodeID(postEmployee(manager, "kept"))
	server.Clock.Advance(7*24*time.Hour - time.Second)

	require.NoError(t, server.RunJob(idempotency.DeleteExpiredKeysJob))

	assert.NotEqual(t, expiredID, decodeID(postEmployee(manager, "expired")))
	assert.Equal(t, keptID, decodeID(postEmployee(manager, "kept")))
}
