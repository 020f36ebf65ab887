package failure_test

import (
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// postgresCluster is a PostgreSQL server in a temporary directory.
type postgresCluster struct {
	t                 *testing.T
	directory, binDir string
	url               string
}

// findPostgresBinDir also looks where Debian keeps the server's programs, which is not on PATH.
func findPostgresBinDir(t *testing.T) string {
	if path, err := exec.LookPath("pg_ctl"); err == nil {
		return filepath.Dir(path)
	}
	directories, _ := filepath.Glob("/usr/lib/postgresql/*/bin/pg_ctl")
	require.NotEmpty(t, directories, "this test needs PostgreSQL's pg_ctl on PATH")
	return filepath.Dir(directories[len(directories)-1])
}

func startPostgresCluster(t *testing.T) *postgresCluster {
	directory, err := os.MkdirTemp("", "klarzeit-postgresql-")
	require.NoError(t, err)
	t.Cleanup(func() { _ = os.RemoveAll(directory) })
	if os.Geteuid() == 0 {
		require.NoError(t, exec.Command("chown", "nobody", directory).Run())
	}
	port := findFreePort(t)
	cluster := &postgresCluster{t: t, directory: directory, binDir: findPostgresBinDir(t), url: "postgres://klarzeit@127.0.0.1:" + port + "/postgres"}
	cluster.runPgCtl("initdb", "--options", "--auth=trust --username=klarzeit --encoding=UTF8 --no-locale --no-sync")
	cluster.runPgCtl("start", "--log=log", "--options", "-h 127.0.0.1 -k '' -p "+port)
	t.Cleanup(func() { cluster.runPgCtl("stop", "--mode=immediate") })
	return cluster
}

// crashAndRestart stops without a checkpoint, so the start replays the write-ahead log.
func (c *postgresCluster) crashAndRestart() {
	c.runPgCtl("restart", "--mode=immediate", "--log=log")
}

func (c *postgresCluster) runPgCtl(arguments ...string) {
	arguments = append([]string{filepath.Join(c.binDir, "pg_ctl"), "--pgdata=data"}, arguments...)
	if os.Geteuid() == 0 { // PostgreSQL refuses to run as root
		arguments = append([]string{"runuser", "-u", "nobody", "--"}, arguments...)
	}
	command := exec.Command(arguments[0], arguments[1:]...)
	command.Dir = c.directory
	output, err := command.CombinedOutput()
	require.NoError(c.t, err, string(output))
}
