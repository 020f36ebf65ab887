// Package upgrade_test starts the server on a database that an earlier release has written.
package upgrade_test

import (
	"io/fs"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/config"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/plan"
	"klarzeit/server/internal/testdb"
	"klarzeit/server/migrations"
)

// createSchema0006 applies the migrations up to 0006 and inserts testdata/schema_0006.sql.
func createSchema0006(t *testing.T) (db *gorm.DB, databaseURL string) {
	databaseURL = testdb.CreateSchema(t)
	db, err := database.Open(databaseURL, time.Now)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	require.NoError(t, db.Exec("CREATE TABLE migrations (id varchar(255) PRIMARY KEY)").Error)
	fileNames, err := fs.Glob(migrations.Files, "000[1-6]_*.sql")
	require.NoError(t, err)
	for _, fileName := range fileNames {
		executeFile(t, db, migrations.Files, fileName)
		require.NoError(t, db.Exec("INSERT INTO migrations VALUES (?)", fileName).Error)
	}
	executeFile(t, db, os.DirFS("testdata"), "schema_0006.sql")
	return db, databaseURL
}

func executeFile(t *testing.T, db *gorm.DB, files fs.FS, fileName string) {
	statements, err := fs.ReadFile(files, fileName)
	require.NoError(t, err)
	require.NoError(t, db.Exec(string(statements)).Error, fileName)
}

func startServer(t *testing.T, databaseURL string) *apitest.Server {
	return apitest.NewServer(t, func(settings *config.Config) { settings.DatabaseURL = databaseURL })
}

// listRows returns the table's rows as JSON, without the columns that schema 0006 lacks.
func listRows(t *testing.T, db *gorm.DB, tableName string) (rows []string) {
	require.NoError(t, db.Raw("SELECT to_jsonb(r) - 'earlier_rules' FROM "+tableName+" r ORDER BY 1").Scan(&rows).Error)
	require.NotEmpty(t, rows, tableName)
	return rows
}

func TestUpgradeKeepsEveryRow(t *testing.T) {
	t.Parallel()
	db, databaseURL := createSchema0006(t)
	expectedRowsByTable := map[string][]string{}
	for _, tableName := range []string{"companies", "employees", "clients", "sites", "assignment_series", "assignments", "time_entries"} {
		expectedRowsByTable[tableName] = listRows(t, db, tableName)
	}

	startServer(t, databaseURL)

	for tableName, expectedRows := range expectedRowsByTable {
		assert.Equal(t, expectedRows, listRows(t, db, tableName))
	}
}

func TestRefreshKeepsTheOccurrencesOfASeriesWithoutEarlierRules(t *testing.T) {
	t.Parallel()
	db, databaseURL := createSchema0006(t)
	expectedRows := listRows(t, db, "assignments")

	require.NoError(t, startServer(t, databaseURL).RunJob(plan.RefreshSeriesJob))

	assert.Equal(t, expectedRows, listRows(t, db, "assignments"))
}
