package geocoder

import (
	"context"
	"time"

	"gorm.io/gorm"
)

const (
	// requestInterval keeps Nominatim's limit of one request a second, with a margin for jitter.
	requestInterval = 1100 * time.Millisecond
	maxSlotDelay    = 5 * time.Second
)

// waitForSlot reserves the next free instant for a request and sleeps until then. It uses the
// database's clock, which all instances share.
func waitForSlot(ctx context.Context, db *gorm.DB) error {
	var delaysInSeconds []float64
	err := db.WithContext(ctx).Raw(`
		UPDATE geocoder_throttle
		SET next_request_at = greatest(next_request_at, clock_timestamp()) + make_interval(secs => @interval)
		WHERE next_request_at <= clock_timestamp() + make_interval(secs => @maxDelay)
		RETURNING extract(epoch FROM next_request_at - clock_timestamp())::float8 - @interval`,
		map[string]any{"interval": requestInterval.Seconds(), "maxDelay": maxSlotDelay.Seconds()},
	).Scan(&delaysInSeconds).Error
	if err != nil {
		return err
	}
	if len(delaysInSeconds) == 0 {
		return ErrBusy
	}
	select {
	case <-time.After(time.Duration(delaysInSeconds[0] * float64(time.Second))):
		return nil
	case <-ctx.Done():
		return ctx.Err()
	}
}
