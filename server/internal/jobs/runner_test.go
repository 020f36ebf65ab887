package jobs

import (
	"context"
	"crypto/rand"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/testdb"
)

func connectRedis(t *testing.T) (client *redis.Client, queueName string) {
	options, err := redis.ParseURL(testdb.GetRedisURL())
	require.NoError(t, err)
	client, queueName = redis.NewClient(options), "klarzeit-test-"+rand.Text()
	t.Cleanup(func() {
		_ = asynq.NewInspectorFromRedisClient(client).DeleteQueue(queueName, true)
		assert.NoError(t, client.Close())
	})
	return client, queueName
}

func TestTriggerRunsTheJob(t *testing.T) {
	client, queueName := connectRedis(t)
	runner := NewRunner(client, queueName, slog.New(slog.DiscardHandler))
	ctx, stop := context.WithTimeout(t.Context(), time.Minute)
	var hasRun atomic.Bool
	job := Job{Name: "count", Schedule: "0 0 1 1 *", Run: func(context.Context) error {
		hasRun.Store(true)
		stop()
		return nil
	}}

	runner.Trigger(job.Name)

	require.NoError(t, runner.Run(ctx, []Job{job}))
	assert.True(t, hasRun.Load())
}

func TestInstancesEnqueueAScheduledRunOnce(t *testing.T) {
	client, queueName := connectRedis(t)
	scheduledAt := time.Date(2027, time.January, 12, 3, 0, 0, 0, time.UTC)

	for _, clockSkew := range []time.Duration{0, 2 * time.Second, -2 * time.Second} {
		instance := NewRunner(client, queueName, slog.New(slog.DiscardHandler))
		instance.enqueueScheduled(t.Context(), "count", scheduledAt.Add(clockSkew))
	}

	tasks, err := asynq.NewInspectorFromRedisClient(client).ListPendingTasks(queueName)
	require.NoError(t, err)
	assert.Len(t, tasks, 1)
}
