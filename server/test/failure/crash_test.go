package failure_test

import (
	"os/exec"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/testdb"
)

const crashCount = 3

func TestKilledServerLosesNoAcknowledgedOp(t *testing.T) {
	databaseURL := testdb.CreateSchema(t)
	server := startServerProcess(t, databaseURL, testdb.GetRedisURL())
	load := startSyncLoad(t, server.Server)

	for range crashCount {
		load.waitForProgress()
		server.kill()
		server.start()
	}

	load.waitForProgress()
	load.assertNothingLost(databaseURL)
}

func TestCrashedPostgreSQLLosesNoAcknowledgedOp(t *testing.T) {
	cluster := startPostgresCluster(t)
	load := startSyncLoad(t, startServerProcess(t, cluster.url, testdb.GetRedisURL()).Server)

	for range crashCount {
		load.waitForProgress()
		cluster.crashAndRestart()
	}

	load.waitForProgress()
	load.assertNothingLost(cluster.url)
}

func TestTerminatedServerExitsCleanlyUnderLoad(t *testing.T) {
	databaseURL := testdb.CreateSchema(t)
	server := startServerProcess(t, databaseURL, testdb.GetRedisURL())
	load := startSyncLoad(t, server.Server)
	load.waitForProgress()

	require.NoError(t, server.command.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, server.command.Wait())
	assert.Empty(t, server.Logs.FilterLines(`"level":"ERROR"`))
	load.assertNothingLost(databaseURL)
}

func TestMissingSettingStopsTheServerWithItsName(t *testing.T) {
	command := exec.Command(binaryPath)
	command.Env = []string{}

	output, err := command.CombinedOutput()

	assert.Error(t, err)
	assert.Contains(t, string(output), "APP_SECRET")
}
