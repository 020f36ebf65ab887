package contract_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"io/fs"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func createTwoTenants(t *testing.T) (server *apitest.Server, own, foreign tenant) {
	server = apitest.NewServer(t, apitest.WithMail)
	return server, createTenant(server, "own"), createTenant(server, "foreign")
}

func TestOnlyTheseOperationsArePublic(t *testing.T) {
	var publicIDs []string
	for _, operation := range listOperations(t) {
		if operation.securityScheme == "" {
			publicIDs = append(publicIDs, operation.OperationID)
		}
	}

	assert.Equal(t, []string{
		"acceptInvitation", "getHealth", "registerCompany", "requestPasswordReset", "resetPassword", "signInManager", "signInWithCode",
	}, publicIDs)
}

func TestEveryOperationRefusesAMissingOrWrongCredential(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithMail)
	own := createTenant(server, "own")
	wrongClientsByScheme := map[string][]*apitest.Client{
		managerScheme: {server.NewClient(), own.phone.Client},
		phoneScheme:   {server.NewClient(), own.Client},
	}
	expectedRows := server.HashRows()

	for _, operation := range listOperations(t) {
		for _, client := range wrongClientsByScheme[operation.securityScheme] {
			assert.Equal(t, http.StatusUnauthorized, operation.createRequest(own).send(client).Status, operation.OperationID)
		}
	}

	assert.Equal(t, expectedRows, server.HashRows())
}

func TestEveryConsoleOperationRefusesAnotherOrigin(t *testing.T) {
	t.Parallel()
	own := createTenant(apitest.NewServer(t, apitest.WithMail), "own")
	client := own.WithHeader("Origin", "http://other.klarzeit.test")

	for _, operation := range listOperations(t) {
		if operation.securityScheme == managerScheme {
			assert.Equal(t, http.StatusForbidden, operation.createRequest(own).send(client).Status, operation.OperationID)
		}
	}
}

func TestAnotherCompanysIDAnswersAsAnUnknownID(t *testing.T) {
	t.Parallel()
	server, own, foreign := createTwoTenants(t)
	unknown := foreign.withUnknownIDs()
	expectedRows := server.HashRows()

	for _, operation := range listOperations(t) {
		schemasByName, _ := operation.listInputs()
		for name, schema := range schemasByName {
			if operation.securityScheme != managerScheme || !holdsID(schema) {
				continue
			}
			sendWithIDOf := func(other tenant) apitest.Response {
				return operation.createRequest(own).with(name, operation.createSample(name, schema, other)).send(own.Client)
			}
			foreignResponse, unknownResponse := sendWithIDOf(foreign), sendWithIDOf(unknown)

			label := operation.OperationID + " " + name
			assert.Equal(t, unknownResponse.Status, foreignResponse.Status, label)
			assert.Equal(t, string(unknownResponse.Body), string(foreignResponse.Body), label)
			assert.True(t, isAboutID(foreignResponse, name), "%s: %s", label, foreignResponse.Body)
		}
	}

	assert.Equal(t, expectedRows, server.HashRows())
}

// isAboutID guards against a sample request that is refused before its id is looked at.
func isAboutID(response apitest.Response, name string) bool {
	body := string(response.Body)
	return response.Status == http.StatusNotFound || strings.Contains(body, `"`+name) || strings.Contains(body, `"items":[]`)
}

func TestNoReplyOrDownloadHoldsAnotherCompanysData(t *testing.T) {
	t.Parallel()
	_, own, foreign := createTwoTenants(t)
	clientsByScheme := map[string]*apitest.Client{managerScheme: own.Client, phoneScheme: own.phone.Client}
	var allContent strings.Builder

	for _, operation := range listOperations(t) {
		if operation.method != http.MethodGet || operation.securityScheme == "" {
			continue
		}
		content := readContent(t, operation.createRequest(own).send(clientsByScheme[operation.securityScheme]))

		assert.NotContains(t, content, foreign.marker, operation.OperationID)
		for _, id := range foreign.idsByResource {
			assert.NotContains(t, content, id.String(), operation.OperationID)
		}
		allContent.WriteString(content)
	}

	for resource, id := range own.idsByResource {
		assert.True(t, strings.Contains(allContent.String(), id.String()), "no reply held the own %s", resource)
	}
}

// readContent unpacks an archive.
func readContent(t *testing.T, response apitest.Response) string {
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	if err != nil {
		return string(response.Body)
	}
	var content strings.Builder
	for _, file := range archive.File {
		fileContent, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		content.Write(fileContent)
	}
	return content.String()
}

func TestPhoneCannotWriteToAnotherEmployeesRecords(t *testing.T) {
	t.Parallel()
	_, own, foreign := createTwoTenants(t)
	colleaguePhone := own.SignInPhone(own.CreateEmployee("colleague").ID)
	assignmentID, entryID := own.getID("assignments"), own.getID("time-entries")
	expectedEntry := own.GetTimeEntry(entryID)
	now := apitest.InitialTime
	proposal := apitest.Object{"reason": "forgot_stop", "startedAt": now.Add(-time.Hour), "stoppedAt": now}

	for _, phone := range []*apitest.Phone{colleaguePhone, foreign.phone} {
		for _, op := range []apitest.Op{
			apitest.NewStartOp(assignmentID, now),
			apitest.NewOp(api.SyncTableTimeEntries, entryID, apitest.Object{"assignmentId": assignmentID, "startedAt": now, "note": "x"}),
			apitest.NewPauseOp(entryID, now.Add(-time.Minute)),
			apitest.NewFixOp(entryID, api.TimerEventPause, now),
			apitest.NewOp(api.SyncTableCorrectionRequests, uuid.New(), proposal).With(apitest.Object{"timeEntryId": entryID}),
			apitest.NewOp(api.SyncTableCorrectionRequests, uuid.New(), proposal).With(apitest.Object{"assignmentId": assignmentID}),
		} {
			assert.NotEqual(t, api.SyncStatusAccepted, phone.Push(op).Results[0].Status, op.Table)
		}
	}

	assert.Equal(t, expectedEntry, own.GetTimeEntry(entryID))
}

func TestPhoneReceivesNeitherAColleaguesRecordsNorARate(t *testing.T) {
	t.Parallel()
	own := createTenant(apitest.NewServer(t, apitest.WithMail), "marked")
	colleaguePhone := own.SignInPhone(own.CreateEmployee("colleague").ID)
	const planPath = "/plan?from=2027-01-01&to=2027-01-31"

	assert.NotContains(t, string(colleaguePhone.Get(planPath).RequireSuccess().Body), own.marker)
	assert.NotRegexp(t, `(?i)rate|cents`, string(own.phone.Get(planPath).RequireSuccess().Body))
}

func TestLogHoldsNoCredentialNameOrCoordinate(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithMail)
	own := createTenant(server, "marked")
	own.SignIn()

	require.NoError(t, server.DB.Exec("ALTER TABLE gps_fixes ADD CHECK (lat < 0) NOT VALID").Error)
	fix := apitest.NewFixOp(own.getID("time-entries"), api.TimerEventPause, apitest.InitialTime)
	own.phone.Post("/sync", apitest.Object{"deviceTime": apitest.InitialTime, "ops": []apitest.Op{fix}})

	require.NotEmpty(t, server.Logs.FilterLines("level=ERROR"))
	for _, secret := range []string{
		own.Password, own.Email, own.Header.Get("Cookie"), own.phone.Code, own.phone.Token, own.marker, fmt.Sprint(apitest.SiteLat), "127.0.0.1",
	} {
		assert.NotContains(t, server.Logs.String(), secret)
	}
}
