package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"klarzeit/server/internal/jobs"
)

// A mail is tried after 1, 2, 4 … minutes, for about 8.5 hours in all.
const (
	maxAttempts     = 10
	firstRetryDelay = time.Minute
)

// ListJobs returns the job that sends pending mail.
func (o *Outbox) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: SendJobName, Schedule: "* * * * *", Run: o.sendPending}}
}

func (o *Outbox) sendPending(ctx context.Context) error {
	var deliveryErrors []error
	for {
		err := o.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
			row, err := o.lockNextPending(tx)
			if err != nil {
				return err
			}
			deliveryErr := deliver(ctx, o.settings, row.Message)
			if deliveryErr != nil {
				deliveryErrors = append(deliveryErrors, fmt.Errorf("mail %s: %w", row.ID, deliveryErr))
			}
			o.recordAttempt(&row, deliveryErr)
			return tx.Select("*").Updates(&row).Error
		})
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return errors.Join(deliveryErrors...)
		}
		if err != nil {
			return err
		}
	}
}

// lockNextPending skips the rows that another worker is sending.
func (o *Outbox) lockNextPending(tx *gorm.DB) (OutgoingMail, error) {
	var row OutgoingMail
	err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate, Options: clause.LockingOptionsSkipLocked}).
		Where("status = ? AND next_attempt_at <= ?", StatusPending, o.now()).
		Order("next_attempt_at").Take(&row).Error
	return row, err
}

func (o *Outbox) recordAttempt(row *OutgoingMail, deliveryErr error) {
	now := o.now()
	row.AttemptCount++
	switch {
	case deliveryErr == nil:
		row.Status, row.SentAt = StatusSent, &now
	case errors.Is(deliveryErr, errRefused) || row.AttemptCount >= maxAttempts:
		row.Status = StatusFailed
	default:
		row.NextAttemptAt = now.Add(firstRetryDelay << (row.AttemptCount - 1))
		return
	}
	row.Body, row.Attachments = "", nil
}
