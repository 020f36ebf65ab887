package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/ratelimit"
)

func TestConcurrentAttemptsCannotExceedTheLimit(t *testing.T) {
	t.Parallel()
	limiter := apitest.NewServer(t).App.Dependencies.Limiter
	rule := ratelimit.Rule{Name: "test", Limit: 3, Window: time.Minute}

	var grantedCount atomic.Int32
	var attempts sync.WaitGroup
	for range 10 {
		attempts.Go(func() {
			if _, err := limiter.Reserve(t.Context(), rule, "key"); err == nil {
				grantedCount.Add(1)
			}
		})
	}
	attempts.Wait()

	assert.EqualValues(t, 3, grantedCount.Load())
}
