package database_test

import (
	"io/fs"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"klarzeit/server/internal/database"
	"klarzeit/server/internal/testdb"
	"klarzeit/server/migrations"
)

func openEmptyDatabase(t *testing.T) *gorm.DB {
	db, err := database.Open(testdb.CreateSchema(t), time.Now)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

func TestConcurrentStartsApplyEachMigrationOnce(t *testing.T) {
	t.Parallel()
	db := openEmptyDatabase(t)

	var starts errgroup.Group
	for range 4 {
		starts.Go(func() error { return database.Migrate(t.Context(), db) })
	}

	require.NoError(t, starts.Wait())
	expectedIDs, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	var appliedIDs []string
	require.NoError(t, db.Table("migrations").Pluck("id", &appliedIDs).Error)
	assert.ElementsMatch(t, expectedIDs, appliedIDs)
}

func TestSchemaOfALaterReleaseIsRefused(t *testing.T) {
	t.Parallel()
	db := openEmptyDatabase(t)
	require.NoError(t, database.Migrate(t.Context(), db))
	require.NoError(t, db.Exec("INSERT INTO migrations (id) VALUES ('9999_later.sql')").Error)

	assert.ErrorContains(t, database.Migrate(t.Context(), db), "does not exist in code")
}
