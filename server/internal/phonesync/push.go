package phonesync

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/phonetoken"
	"klarzeit/server/internal/timeentry"
)

const (
	maxOpCount = 500
	// revocationGracePeriod is how long a revoked token may still push its queue.
	revocationGracePeriod = 30 * 24 * time.Hour
)

type batch struct {
	phone      phonetoken.Identity
	deviceTime time.Time
	ops        []op
}

// PushOps applies a batch atomically and returns one result per op, in the order of the ops.
func (s *Service) PushOps(ctx context.Context, phone phonetoken.Identity, request api.SyncRequest) (api.SyncResponse, error) {
	if err := validateRequest(request); err != nil {
		return api.SyncResponse{}, err
	}
	received := batch{phone: phone, deviceTime: request.DeviceTime, ops: make([]op, len(request.Ops))}
	for index, raw := range request.Ops {
		received.ops[index] = parseOp(raw)
	}

	// The first attempt takes no lock and needs two round trips. Only after a concurrent write does
	// the batch lock the employee's row. ctx's timeout ends the loop.
	db := s.DB.WithContext(ctx)
	response, hasRecords, err := s.applyBatch(db, received, false)
	for errors.Is(err, timeentry.ErrStaleRead) {
		err = db.Transaction(func(tx *gorm.DB) (err error) {
			if _, err = timeentry.LockEmployee(tx, phone.CompanyID, phone.EmployeeID); err == nil {
				response, hasRecords, err = s.applyBatch(tx, received, true)
			}
			return err
		})
	}
	if err == nil && hasRecords {
		s.Events.NotifyManagers(phone.CompanyID, api.LiveEventTypeTimeEntriesChanged)
	}
	return response, err
}

func validateRequest(request api.SyncRequest) error {
	switch {
	case request.DeviceTime.IsZero():
		return apperror.Invalid("deviceTime", "required", "deviceTime is required")
	case request.Ops == nil:
		return apperror.Invalid("ops", "required", "ops is required")
	case len(request.Ops) > maxOpCount:
		return apperror.Invalid("ops", "too_long", fmt.Sprintf("ops has %d elements, more than %d", len(request.Ops), maxOpCount))
	}
	return nil
}

func (s *Service) applyBatch(db *gorm.DB, received batch, isRetry bool) (response api.SyncResponse, hasRecords bool, err error) {
	stored, err := readSnapshot(db, received, isRetry)
	if err != nil {
		return response, false, err
	}
	now := s.Now()
	if stored.RevokedAt != nil && now.Sub(*stored.RevokedAt) > revocationGracePeriod {
		return response, false, apperror.Unauthenticated()
	}
	results, changes := mergeBatch(received, stored, now)
	if changes.HasRecords() || timeentry.IsContactStale(stored.LastContactAt, now) {
		changes.ContactAt = &now
		err = changes.Save(db)
	}
	return api.SyncResponse{Results: results, AccessRevoked: stored.RevokedAt != nil}, changes.HasRecords(), err
}
