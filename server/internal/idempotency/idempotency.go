// Package idempotency lets a client repeat a create whose reply it didn't receive.
package idempotency

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/jobs"
	"klarzeit/server/internal/platform"
)

const (
	// DeleteExpiredKeysJob names the job that deletes keys older than keyLifetime.
	DeleteExpiredKeysJob = "delete_expired_idempotency_keys"
	keyLifetime          = 7 * 24 * time.Hour
)

var errKeyUsed = apperror.Conflict("idempotency_key_used",
	"Idempotency-Key has created a record from another body, or one that has been removed since")

// Request is a create that may be a retry.
type Request struct {
	CompanyID uuid.UUID
	// Key is the Idempotency-Key header, or nil.
	Key   *string
	Input any
	// Records is a query on the table of the created record, without deleted and voided rows.
	Records *gorm.DB
}

// idempotencyKey is a row of idempotency_keys.
type idempotencyKey struct {
	CompanyID uuid.UUID
	Key       string
	InputHash []byte
	RecordID  uuid.UUID
	CreatedAt time.Time
}

// CreateOnce returns the id of the record that request.Key has created. For an unused key it calls
// create, and stores the key in the same transaction tx as the record.
func CreateOnce(tx *gorm.DB, request Request, create func() (uuid.UUID, error)) (uuid.UUID, error) {
	if request.Key == nil {
		return create()
	}
	input, err := json.Marshal(request.Input)
	if err != nil {
		return uuid.Nil, err
	}
	inputHash := sha256.Sum256(input)
	// A retry can overtake its first attempt, so it waits for that transaction to end.
	err = tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", request.CompanyID.String()+*request.Key).Error
	if err != nil {
		return uuid.Nil, err
	}
	var stored idempotencyKey
	err = tx.Take(&stored, "company_id = ? AND key = ?", request.CompanyID, *request.Key).Error
	if err == nil {
		return stored.RecordID, stored.checkRetry(inputHash[:], request.Records)
	}
	if !errors.Is(err, gorm.ErrRecordNotFound) {
		return uuid.Nil, err
	}
	recordID, err := create()
	if err != nil {
		return uuid.Nil, err
	}
	return recordID, tx.Create(&idempotencyKey{CompanyID: request.CompanyID, Key: *request.Key, InputHash: inputHash[:], RecordID: recordID}).Error
}

// checkRetry refuses where a success would tell the client that something is stored that isn't.
func (k idempotencyKey) checkRetry(inputHash []byte, records *gorm.DB) error {
	var recordCount int64
	if err := records.Where("id = ?", k.RecordID).Count(&recordCount).Error; err != nil {
		return err
	}
	if recordCount == 0 || !bytes.Equal(inputHash, k.InputHash) {
		return errKeyUsed
	}
	return nil
}

// ListJobs returns the job that deletes expired keys.
func ListJobs(dependencies platform.Dependencies) []jobs.Job {
	return []jobs.Job{{Name: DeleteExpiredKeysJob, Schedule: "29 2 * * *", Run: func(ctx context.Context) error {
		return dependencies.DB.WithContext(ctx).Delete(&idempotencyKey{}, "created_at <= ?", dependencies.Now().Add(-keyLifetime)).Error
	}}}
}
