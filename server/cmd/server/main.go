// Command server runs Klarzeit's API, console and background jobs.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/redis/go-redis/v9/logging"
	"golang.org/x/crypto/bcrypt"

	"klarzeit/server/internal/app"
	"klarzeit/server/internal/config"
)

func main() {
	logging.Disable() // go-redis would print a line for every refused connection
	var logLevel slog.LevelVar
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: &logLevel}))
	slog.SetDefault(logger)
	if err := runServer(logger, &logLevel); err != nil {
		logger.Error("server stopped", "error", err)
		os.Exit(1)
	}
}

func runServer(logger *slog.Logger, logLevel *slog.LevelVar) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	level, err := settings.GetLogLevel()
	if err != nil {
		return err
	}
	logLevel.Set(level)
	instance, err := app.New(ctx, app.Options{
		Config:     settings,
		Logger:     logger,
		Now:        func() time.Time { return time.Now().UTC() },
		BcryptCost: bcrypt.DefaultCost,
	})
	if err != nil {
		return err
	}
	defer instance.Close()

	listener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return fmt.Errorf("HTTP_ADDR: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())
	return instance.Serve(ctx, listener)
}
