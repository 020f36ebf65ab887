// Package app wires the infrastructure, the feature services and the router together.
package app

import (
	"context"
	"encoding/hex"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"os"
	"slices"
	"time"

	"github.com/redis/go-redis/v9"

	"klarzeit/server/internal/account"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/config"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/employee"
	"klarzeit/server/internal/httpapi"
	"klarzeit/server/internal/idempotency"
	"klarzeit/server/internal/importer"
	"klarzeit/server/internal/invoice"
	"klarzeit/server/internal/jobs"
	"klarzeit/server/internal/live"
	"klarzeit/server/internal/mail"
	"klarzeit/server/internal/phoneplan"
	"klarzeit/server/internal/phonesync"
	"klarzeit/server/internal/phonetoken"
	"klarzeit/server/internal/plan"
	"klarzeit/server/internal/platform"
	"klarzeit/server/internal/privacy"
	"klarzeit/server/internal/ratelimit"
	"klarzeit/server/internal/site"
	"klarzeit/server/internal/timeentry"
	"klarzeit/server/internal/timesheet"
)

// Options holds what the process hands in.
type Options struct {
	Config     config.Config
	Logger     *slog.Logger
	Now        func() time.Time
	BcryptCost int
}

// App is one server instance.
type App struct {
	Dependencies platform.Dependencies
	Handler      http.Handler
	Jobs         []jobs.Job
	redis        *redis.Client
}

// New connects to PostgreSQL and applies pending migrations. Redis need not be reachable.
func New(ctx context.Context, options Options) (*App, error) {
	settings := options.Config
	if err := os.MkdirAll(settings.DataDir, 0o700); err != nil {
		return nil, fmt.Errorf("DATA_DIR: %w", err)
	}
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("REDIS_URL: %w", err)
	}
	db, err := database.Open(settings.DatabaseURL, options.Now)
	if err != nil {
		return nil, fmt.Errorf("DATABASE_URL: %w", err)
	}
	if err := database.Migrate(ctx, db); err != nil {
		return nil, errors.Join(err, database.Close(db))
	}

	redisClient := redis.NewClient(redisOptions)
	// The namespace keeps installations apart that share one Redis.
	namespace := "klarzeit-" + hex.EncodeToString(settings.DeriveKey("redis namespace")[:8])
	dependencies := platform.Dependencies{
		Config:      settings,
		DB:          db,
		Now:         options.Now,
		Logger:      options.Logger,
		BcryptCost:  options.BcryptCost,
		Events:      live.NewBroker(redisClient, namespace, options.Logger),
		Jobs:        jobs.NewRunner(redisClient, namespace, options.Logger),
		Outbox:      mail.NewOutbox(db, options.Now, settings.SMTP),
		Limiter:     ratelimit.NewLimiter(db, options.Now, settings.DeriveKey("rate limit")),
		PhoneTokens: phonetoken.NewSigner(settings),
	}
	services := createServices(dependencies)
	app := &App{Dependencies: dependencies, Jobs: listJobs(dependencies, services), redis: redisClient}
	if app.Handler, err = httpapi.NewRouter(dependencies, services); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

func createServices(dependencies platform.Dependencies) httpapi.Services {
	return httpapi.Services{
		Accounts:    account.NewService(dependencies),
		Companies:   company.NewService(dependencies),
		Employees:   employee.NewService(dependencies),
		Sites:       site.NewService(dependencies),
		Imports:     importer.NewService(dependencies),
		Plans:       plan.NewService(dependencies),
		TimeEntries: timeentry.NewService(dependencies),
		PhoneSync:   phonesync.NewService(dependencies),
		PhonePlans:  phoneplan.NewService(dependencies),
		Invoices:    invoice.NewService(dependencies),
		Timesheets:  timesheet.NewService(dependencies),
		Privacy:     privacy.NewService(dependencies),
	}
}

func listJobs(dependencies platform.Dependencies, services httpapi.Services) []jobs.Job {
	return slices.Concat(
		dependencies.Outbox.ListJobs(),
		dependencies.Limiter.ListJobs(),
		idempotency.ListJobs(dependencies),
		services.Accounts.ListJobs(),
		services.Sites.ListJobs(),
		services.Plans.ListJobs(),
		services.Privacy.ListJobs(),
	)
}

// Close releases the connections to PostgreSQL and Redis.
func (a *App) Close() error {
	return errors.Join(a.redis.Close(), database.Close(a.Dependencies.DB))
}
