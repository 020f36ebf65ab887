// Package jobs runs background work on asynq. A job carries no payload: it processes whatever is
// pending in PostgreSQL, so a task that Redis loses is made up for by the next scheduled run.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
	"github.com/robfig/cron/v3"
)

const (
	workerCount      = 4
	triggerQueueSize = 64
	// taskRetention keeps a scheduled task's id reserved while slower instances try to enqueue it.
	taskRetention = 5 * time.Minute
)

// Job is idempotent work that may run on several instances at once.
type Job struct {
	Name string
	// Schedule is a five-field cron expression in UTC.
	Schedule string
	Run      func(ctx context.Context) error
}

// Runner enqueues and executes jobs.
type Runner struct {
	redis     *redis.Client
	client    *asynq.Client
	queueName string
	logger    *slog.Logger
	triggers  chan string
}

// NewRunner returns a runner on the asynq queue queueName.
func NewRunner(redisClient *redis.Client, queueName string, logger *slog.Logger) *Runner {
	return &Runner{
		redis:     redisClient,
		client:    asynq.NewClientFromRedisClient(redisClient),
		queueName: queueName,
		logger:    logger,
		triggers:  make(chan string, triggerQueueSize),
	}
}

// Trigger asks for a run ahead of the schedule. It never blocks; call it after the commit.
func (r *Runner) Trigger(jobName string) {
	select {
	case r.triggers <- jobName:
	default: // the scheduled run does the work
	}
}

// Run schedules and executes jobs until ctx ends.
func (r *Runner) Run(ctx context.Context, jobs []Job) error {
	handlers := asynq.NewServeMux()
	scheduler := cron.New(cron.WithLocation(time.UTC))
	for _, job := range jobs {
		handlers.HandleFunc(job.Name, r.createHandler(job))
		if _, err := scheduler.AddFunc(job.Schedule, func() { r.enqueueScheduled(ctx, job.Name, time.Now()) }); err != nil {
			return fmt.Errorf("schedule %q of job %s: %w", job.Schedule, job.Name, err)
		}
	}

	worker := asynq.NewServerFromRedisClient(r.redis, asynq.Config{
		Concurrency: workerCount,
		Queues:      map[string]int{r.queueName: 1},
		BaseContext: func() context.Context { return ctx },
		LogLevel:    asynq.FatalLevel, // enqueue reports an unreachable Redis
	})
	if err := worker.Start(handlers); err != nil {
		return err
	}
	defer worker.Shutdown()
	scheduler.Start()
	defer scheduler.Stop()

	for {
		select {
		case jobName := <-r.triggers:
			r.enqueue(ctx, jobName)
		case <-ctx.Done():
			return nil
		}
	}
}

func (r *Runner) createHandler(job Job) asynq.HandlerFunc {
	return func(ctx context.Context, _ *asynq.Task) error {
		if err := job.Run(ctx); err != nil && ctx.Err() == nil {
			r.logger.Error("job failed", "job", job.Name, "error", err)
		}
		return nil // the schedule is the retry
	}
}

// enqueueScheduled names the task after the minute, so that only one instance's task is accepted.
func (r *Runner) enqueueScheduled(ctx context.Context, jobName string, now time.Time) {
	taskID := jobName + ":" + now.UTC().Round(time.Minute).Format(time.RFC3339)
	r.enqueue(ctx, jobName, asynq.TaskID(taskID), asynq.Retention(taskRetention))
}

func (r *Runner) enqueue(ctx context.Context, jobName string, options ...asynq.Option) {
	task := asynq.NewTask(jobName, nil, asynq.Queue(r.queueName), asynq.MaxRetry(0))
	_, err := r.client.EnqueueContext(ctx, task, options...)
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) && ctx.Err() == nil {
		r.logger.Warn("enqueue failed", "job", jobName, "error", err)
	}
}
