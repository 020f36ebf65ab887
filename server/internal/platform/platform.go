// Package platform bundles the infrastructure that every feature service is built on.
package platform

import (
	"log/slog"
	"time"

	"gorm.io/gorm"

	"klarzeit/server/internal/config"
	"klarzeit/server/internal/jobs"
	"klarzeit/server/internal/live"
	"klarzeit/server/internal/mail"
	"klarzeit/server/internal/phonetoken"
	"klarzeit/server/internal/ratelimit"
)

// Dependencies is embedded in each feature's Service.
type Dependencies struct {
	Config config.Config
	DB     *gorm.DB
	// Now returns the current instant in UTC.
	Now         func() time.Time
	Logger      *slog.Logger
	BcryptCost  int
	Events      *live.Broker
	Jobs        *jobs.Runner
	Outbox      *mail.Outbox
	Limiter     *ratelimit.Limiter
	PhoneTokens *phonetoken.Signer
}
