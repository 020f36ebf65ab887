// Package ratelimit counts attempts in PostgreSQL, so limits hold across instances and restarts.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/binary"
	"fmt"
	"math"
	"net/http"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/jobs"
)

// Rule allows Limit attempts per key in any span of Window.
type Rule struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Attempt is one counted attempt. Its key, such as an IP address, is stored only as a keyed hash.
type Attempt struct {
	ID        uuid.UUID
	KeyHash   []byte
	ExpiresAt time.Time
}

// TableName implements GORM's Tabler.
func (Attempt) TableName() string { return "rate_limit_attempts" }

// Limiter enforces rules.
type Limiter struct {
	db      *gorm.DB
	now     func() time.Time
	hashKey []byte
}

// NewLimiter returns a limiter that hashes keys with hashKey.
func NewLimiter(db *gorm.DB, now func() time.Time, hashKey []byte) *Limiter {
	return &Limiter{db: db, now: now, hashKey: hashKey}
}

// Reserve counts an attempt for key, or refuses with rate_limited. Call it before the guarded
// work, so that concurrent requests can't exceed the limit.
func (l *Limiter) Reserve(ctx context.Context, rule Rule, key string) (Attempt, error) {
	mac := hmac.New(sha256.New, l.hashKey)
	mac.Write([]byte(rule.Name + "\n" + key))
	now := l.now()
	attempt := Attempt{ID: database.NewID(), KeyHash: mac.Sum(nil), ExpiresAt: now.Add(rule.Window)}

	return attempt, l.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		lockID := int64(binary.BigEndian.Uint64(attempt.KeyHash))
		if err := tx.Exec("SELECT pg_advisory_xact_lock(?)", lockID).Error; err != nil {
			return err
		}
		var expiries []time.Time
		err := tx.Model(&Attempt{}).Where("key_hash = ? AND expires_at > ?", attempt.KeyHash, now).
			Order("expires_at").Pluck("expires_at", &expiries).Error
		if err != nil {
			return err
		}
		if len(expiries) >= rule.Limit {
			message := fmt.Sprintf("more than %d attempts in %s", rule.Limit, rule.Window)
			return apperror.New(http.StatusTooManyRequests, "rate_limited", message).
				WithDetail("retryAfterSeconds", int(math.Ceil(expiries[0].Sub(now).Seconds())))
		}
		return tx.Create(&attempt).Error
	})
}

// Release takes attempts back, for a rule that counts failures only.
func (l *Limiter) Release(ctx context.Context, attempts ...Attempt) error {
	return l.db.WithContext(ctx).Delete(&attempts).Error
}

// ListJobs returns the job that deletes expired attempts.
func (l *Limiter) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "delete_expired_attempts", Schedule: "17 * * * *", Run: func(ctx context.Context) error {
		return l.db.WithContext(ctx).Where("expires_at <= ?", l.now()).Delete(&Attempt{}).Error
	}}}
}
