// Package failure_test runs the built server as a process, and stops it, PostgreSQL or Redis under
// it. The PostgreSQL and Redis that it stops are its own.
package failure_test

import (
	"crypto/rand"
	"fmt"
	"log"
	"net"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/apitest"
)

// waitTimeout covers the minute between two scheduled runs of a job.
const waitTimeout = 3 * time.Minute

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "klarzeit-binary-")
	if err != nil {
		log.Fatal(err)
	}
	defer os.RemoveAll(directory)
	binaryPath = filepath.Join(directory, "server")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "klarzeit/server/cmd/server").CombinedOutput(); err != nil {
		log.Fatalf("go build: %v\n%s", err, output)
	}
	m.Run()
}

func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	require.Eventually(t, condition, waitTimeout, 20*time.Millisecond, description)
}

func findFreePort(t *testing.T) string {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	return fmt.Sprint(listener.Addr().(*net.TCPAddr).Port)
}

// startProcess starts command, and returns a function that kills it, as the end of the test does.
func startProcess(t *testing.T, command *exec.Cmd) (kill func()) {
	require.NoError(t, command.Start())
	kill = func() {
		_ = command.Process.Kill()
		_ = command.Wait()
	}
	t.Cleanup(kill)
	return kill
}

// serverProcess is the binary with fixed settings, so that it can be started again.
type serverProcess struct {
	*apitest.Server
	t       *testing.T
	environ []string
	command *exec.Cmd
	kill    func()
}

func startServerProcess(t *testing.T, databaseURL, redisURL string, extraEnviron ...string) *serverProcess {
	address := "127.0.0.1:" + findFreePort(t)
	clock := &apitest.Clock{}
	clock.Set(time.Now())
	process := &serverProcess{
		Server: &apitest.Server{T: t, URL: "http://" + address, Clock: clock, Logs: &apitest.LogBuffer{}},
		t:      t,
		environ: slices.Concat(os.Environ(), extraEnviron, []string{
			"DATABASE_URL=" + databaseURL, "REDIS_URL=" + redisURL, "HTTP_ADDR=" + address, "PUBLIC_URL=http://" + address,
			"APP_SECRET=" + rand.Text() + rand.Text(), "DATA_DIR=" + t.TempDir(),
		}),
	}
	process.start()
	return process
}

func (p *serverProcess) start() {
	p.command = exec.Command(binaryPath)
	p.command.Env, p.command.Stderr = p.environ, p.Logs
	p.kill = startProcess(p.t, p.command)
	waitUntil(p.t, "the server is healthy", func() bool {
		response, err := http.Get(p.URL + "/api/health")
		if err != nil {
			return false
		}
		defer response.Body.Close()
		return response.StatusCode == http.StatusOK
	})
}
