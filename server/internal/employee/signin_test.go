package employee_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

// unknownCode holds characters that no issued code has.
const unknownCode = "00001111"

func submitFromDevice(server *apitest.Server, code string) apitest.Response {
	return server.NewClient().Post("/auth/code", api.CodeCredentials{Code: code, DeviceID: "device"})
}

func TestSignInReturnsTheEmployeeAndTheCompany(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	created := manager.CreateEmployee("Ayşe Demir", apitest.Object{"language": "tr"})

	session := apitest.Decode[api.PhoneSession](manager.Server.SubmitCode(manager.IssueCode(created.ID)))

	assert.Equal(t, api.PhoneEmployee{ID: created.ID, Name: "Ayşe Demir", Language: api.LanguageTr}, session.Employee)
	assert.Equal(t, "Rheinglanz GmbH", session.Company.Name)
	assert.Equal(t, "Europe/Berlin", session.Company.TimeZone)
}

func TestSignInAcceptsLowerCaseAndASpace(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	code := manager.IssueCode(manager.CreateEmployee("Ayşe Demir").ID)

	manager.Server.SubmitCode(strings.ToLower(code[:4] + " " + code[4:])).RequireSuccess()
}

func TestSignInRecordsTheLastContact(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	created := manager.CreateEmployee("Ayşe Demir")

	manager.SignInPhone(created.ID)

	assert.WithinDuration(t, manager.Server.Clock.Now(), *getEmployee(manager, created.ID).LastContactAt, 0)
}

func TestSignInRefusesAnUnknownCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, code := range []string{unknownCode, "", "demo", strings.Repeat("😀", 64), "\x00"} {
		server.SubmitCode(code).RequireError(http.StatusUnauthorized, "not_recognised")
	}
}

func TestTheEleventhAttemptOfADeviceIsRefusedOnEveryInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	code := manager.IssueCode(manager.CreateEmployee("Ayşe Demir").ID)
	for range 10 {
		submitFromDevice(server, unknownCode).RequireError(http.StatusUnauthorized, "not_recognised")
	}

	submitFromDevice(server.StartSecondInstance(), code).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestADeviceMayTryAgainAfter15Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 10 {
		submitFromDevice(server, unknownCode)
	}

	server.Clock.Advance(15 * time.Minute)

	submitFromDevice(server, unknownCode).RequireError(http.StatusUnauthorized, "not_recognised")
}

func TestFailuresAreLimitedPerIPAcrossDevices(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 100 {
		server.SubmitCode(unknownCode).RequireError(http.StatusUnauthorized, "not_recognised")
	}

	server.SubmitCode(unknownCode).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestSuccessfulSignInsDoNotCountForTheIP(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	code := manager.IssueCode(manager.CreateEmployee("Ayşe Demir").ID)

	for range 101 {
		manager.Server.SubmitCode(code).RequireSuccess()
	}
}

func TestABlockedDeviceDoesNotBlockItsIP(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 100 {
		submitFromDevice(server, unknownCode)
	}

	server.SubmitCode(unknownCode).RequireError(http.StatusUnauthorized, "not_recognised")
}
