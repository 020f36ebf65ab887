// Package testdb gives each test its own schema in a real PostgreSQL.
package testdb

import (
	"cmp"
	"crypto/rand"
	"database/sql"
	"errors"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	_ "github.com/jackc/pgx/v5/stdlib" // registers the driver
	"github.com/stretchr/testify/require"
)

const databaseName = "klarzeit_test"

// GetRedisURL returns REDIS_URL, or the local default.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://localhost:6379")
}

// CreateSchema creates an empty schema that is dropped after the test, and returns a URL whose
// connections see only that schema.
func CreateSchema(t testing.TB) string {
	t.Helper()
	databaseURL, err := createDatabaseOnce()
	require.NoError(t, err, "tests need PostgreSQL at DATABASE_URL (default: localhost)")

	schemaName := "test_" + strings.ToLower(rand.Text())
	require.NoError(t, execute(databaseURL, "CREATE SCHEMA "+schemaName))
	t.Cleanup(func() { require.NoError(t, execute(databaseURL, "DROP SCHEMA "+schemaName+" CASCADE")) })

	query := databaseURL.Query()
	query.Set("search_path", schemaName)
	databaseURL.RawQuery = query.Encode()
	return databaseURL.String()
}

// createDatabaseOnce uses the server of DATABASE_URL, but never the database that it names.
var createDatabaseOnce = sync.OnceValues(func() (url.URL, error) {
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432"))
	if err != nil {
		return url.URL{}, err
	}
	serverURL.Path = "/postgres"
	err = execute(*serverURL, "CREATE DATABASE "+databaseName)
	serverURL.Path = "/" + databaseName
	if isDuplicateDatabase(err) {
		err = nil
	}
	return *serverURL, err
})

// isDuplicateDatabase covers duplicate_database, and the unique_violation of a concurrent creation.
func isDuplicateDatabase(err error) bool {
	failure, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (failure.Code == "42P04" || failure.Code == "23505")
}

func execute(databaseURL url.URL, statement string) error {
	db, err := sql.Open("pgx", databaseURL.String())
	if err != nil {
		return err
	}
	defer db.Close()
	_, err = db.Exec(statement)
	return err
}
