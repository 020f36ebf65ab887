package failure_test

import (
	"net"
	"os/exec"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/testdb"
)

func startRedis(t *testing.T, port string) (kill func()) {
	return startProcess(t, exec.Command("redis-server", "--bind", "127.0.0.1", "--port", port, "--save", "", "--dir", t.TempDir()))
}

func waitForSubscription(server *serverProcess, expectedCount int) {
	waitUntil(server.t, "the server has subscribed to Redis", func() bool {
		return strings.Count(server.Logs.String(), "subscribed to live events") >= expectedCount
	})
}

func TestSignInPlanSyncAndInvoicesWorkWithoutRedis(t *testing.T) {
	t.Parallel()
	server := startServerProcess(t, testdb.CreateSchema(t), "redis://127.0.0.1:"+findFreePort(t))
	manager := server.RegisterCompany()
	manager.SignIn()
	employee, site := manager.CreateEmployee("Ayşe Demir"), manager.CreateSite("Praxis am Park")
	manager.SetBillingDetails(site.ClientID)
	manager.CreateAssignment(employee.ID, site.ID, apitest.Object{"date": "2026-12-01"})
	phone := manager.SignInPhone(employee.ID)

	plan := apitest.Decode[api.Plan](phone.Get("/plan?from=2026-12-01&to=2026-12-31"))
	phone.RecordShift(plan.Assignments[0].ID, plan.Assignments[0].StartsAt, plan.Assignments[0].EndsAt)
	draft := apitest.Decode[api.Invoice](manager.Post("/invoices",
		apitest.Object{"clientId": site.ClientID, "periodFrom": "2026-12-01", "periodTo": "2026-12-31"}))
	issued := apitest.Decode[api.Invoice](manager.Post("/invoices/"+draft.ID.String()+"/issue", nil))

	assert.EqualValues(t, 5000, issued.TotalCents)
}

func TestLiveEventsRecoverAfterARedisRestart(t *testing.T) {
	t.Parallel()
	port := findFreePort(t)
	killRedis := startRedis(t, port)
	server := startServerProcess(t, testdb.CreateSchema(t), "redis://127.0.0.1:"+port)
	manager := server.RegisterCompany()
	waitForSubscription(server, 1)
	staleSocket := manager.ConnectSocket("/live")

	killRedis()
	startRedis(t, port)

	waitForSubscription(server, 2)
	staleSocket.WaitForClose() // makes its client refetch what it may have missed
	socket := manager.ConnectSocket("/live")
	manager.CreateEmployee("Ayşe Demir")
	socket.WaitForEvent(api.LiveEventTypeEmployeesChanged)
}

func TestMailQueuedWithoutRedisIsSentOnceRedisRuns(t *testing.T) {
	t.Parallel()
	smtpListener, err := net.ListenTCP("tcp", &net.TCPAddr{IP: net.IPv4(127, 0, 0, 1)})
	require.NoError(t, err)
	defer smtpListener.Close()
	smtpHost, smtpPort, _ := net.SplitHostPort(smtpListener.Addr().String())
	redisPort := findFreePort(t)
	server := startServerProcess(t, testdb.CreateSchema(t), "redis://127.0.0.1:"+redisPort,
		"SMTP_HOST="+smtpHost, "SMTP_PORT="+smtpPort, "SMTP_FROM=klarzeit@example.org", "SMTP_TLS=none")
	server.RegisterCompany().Post("/invitations", api.MailRequest{Email: "jonas@example.org"}).RequireSuccess()
	waitUntil(t, "the job's trigger is lost", func() bool { return server.Logs.FilterLines("enqueue failed") != "" })

	startRedis(t, redisPort)

	require.NoError(t, smtpListener.SetDeadline(time.Now().Add(waitTimeout)))
	connection, err := smtpListener.Accept()
	require.NoError(t, err, "the server never connected to the SMTP port")
	assert.NoError(t, connection.Close())
}
