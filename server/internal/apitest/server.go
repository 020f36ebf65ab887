// Package apitest runs the whole server in a test, on real PostgreSQL and Redis, and calls it over
// HTTP as the console and the phone do.
package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net/http/httptest"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"klarzeit/server/internal/app"
	"klarzeit/server/internal/config"
	"klarzeit/server/internal/jobs"
	"klarzeit/server/internal/testdb"
)

// PublicURL is the PUBLIC_URL of every test server.
const PublicURL = "http://console.klarzeit.test"

// WaitTimeout bounds every wait for an asynchronous effect.
const WaitTimeout = 30 * time.Second

// Server is one instance with a schema of its own.
type Server struct {
	T     testing.TB
	App   *app.App
	DB    *gorm.DB
	URL   string
	Clock *Clock
	Logs  *LogBuffer

	statements      *statementCounter
	startEventsOnce sync.Once
}

// NewServer starts a server whose clock stands at 2027-01-12 08:00 in Berlin, a Tuesday. Each
// option changes the configuration. Jobs run only through RunJob.
func NewServer(t testing.TB, options ...func(*config.Config)) *Server {
	t.Helper()
	settings := config.Config{
		DatabaseURL: testdb.CreateSchema(t),
		RedisURL:    testdb.GetRedisURL(),
		PublicURL:   PublicURL,
		AppSecret:   rand.Text() + rand.Text(),
		DataDir:     t.TempDir(),
		ConsoleDir:  t.TempDir(),
	}
	for _, option := range options {
		option(&settings)
	}
	return startServer(t, settings, &Clock{now: InitialTime})
}

// StartSecondInstance starts another server with the same database, configuration and clock.
func (s *Server) StartSecondInstance() *Server {
	return startServer(s.T, s.App.Dependencies.Config, s.Clock)
}

func startServer(t testing.TB, settings config.Config, clock *Clock) *Server {
	t.Helper()
	logs := &LogBuffer{}
	instance, err := app.New(t.Context(), app.Options{
		Config:     settings,
		Logger:     slog.New(slog.NewTextHandler(logs, nil)),
		Now:        clock.Now,
		BcryptCost: bcrypt.MinCost,
	})
	require.NoError(t, err)
	db := instance.Dependencies.DB
	statements := &statementCounter{Interface: db.Logger}
	db.Logger = statements
	httpServer := httptest.NewServer(instance.Handler)
	t.Cleanup(func() {
		httpServer.Close()
		require.NoError(t, instance.Close())
		if t.Failed() {
			t.Log(logs.FilterLines("level=ERROR"))
		}
	})
	return &Server{T: t, App: instance, DB: db, URL: httpServer.URL, Clock: clock, Logs: logs, statements: statements}
}

// RunJob runs the background job called name once, and returns its error.
func (s *Server) RunJob(name string) error {
	s.T.Helper()
	index := slices.IndexFunc(s.App.Jobs, func(job jobs.Job) bool { return job.Name == name })
	require.NotEqual(s.T, -1, index, "no job is called %s", name)
	return s.App.Jobs[index].Run(s.T.Context())
}

// CountRows returns the number of rows in table, soft-deleted ones included.
func (s *Server) CountRows(table string) int {
	s.T.Helper()
	var rowCount int64
	require.NoError(s.T, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}

// StartEvents starts the live broker, which OpenSocket also does.
func (s *Server) StartEvents() {
	s.startEventsOnce.Do(func() {
		broker := s.App.Dependencies.Events
		ctx, cancel := context.WithCancel(context.Background())
		var group sync.WaitGroup
		group.Go(func() { broker.Run(ctx) })
		s.T.Cleanup(func() {
			cancel()
			group.Wait()
		})
		require.Eventually(s.T, func() bool { return s.Logs.FilterLines("subscribed to live events") != "" },
			WaitTimeout, 5*time.Millisecond)
	})
}
