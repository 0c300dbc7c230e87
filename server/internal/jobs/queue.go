package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"math"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	queueName = "foyer"
	taskType  = "mail"
	// workerCount stays within the connection limits of common SMTP providers.
	workerCount       = 3
	taskTimeout       = 5 * time.Minute
	pollInterval      = 500 * time.Millisecond
	retryPollInterval = 2 * time.Second
	maxRetryDelay     = time.Minute
)

// RedisQueue implements mail.Queue with asynq.
type RedisQueue struct {
	connections *redis.Client
	client      *asynq.Client
	logger      *slog.Logger
}

// NewRedisQueue returns the queue for the setting REDIS_URL. It does not connect.
func NewRedisQueue(redisURL string, logger *slog.Logger) (*RedisQueue, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The text of err holds the URL, which may hold a password.
		return nil, errors.New("REDIS_URL is not of the form redis://user:password@host:6379/0")
	}
	connections := redis.NewClient(options)
	return &RedisQueue{connections: connections, client: asynq.NewClientFromRedisClient(connections), logger: logger}, nil
}

// Close closes the connections to Redis.
func (q *RedisQueue) Close() error {
	return q.connections.Close()
}

// Enqueue implements mail.Queue.
func (q *RedisQueue) Enqueue(ctx context.Context, key string) error {
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(taskType, []byte(key)),
		asynq.Queue(queueName),
		asynq.TaskID(key),
		asynq.Timeout(taskTimeout),
		// A task that runs out of retries is archived, and its ID then blocks new tasks.
		asynq.MaxRetry(math.MaxInt32),
	)
	if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
		return fmt.Errorf("enqueue task at REDIS_URL: %w", err)
	}
	return nil
}

// RunWorker implements mail.Queue. It keeps running while Redis is unreachable.
func (q *RedisQueue) RunWorker(ctx context.Context, handleTask func(ctx context.Context, key string) error) error {
	server := asynq.NewServerFromRedisClient(q.connections, asynq.Config{
		Queues:                   map[string]int{queueName: 1},
		Concurrency:              workerCount,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: retryPollInterval,
		RetryDelayFunc:           getRetryDelay,
		Logger:                   queueLogger{q.logger},
		LogLevel:                 asynq.WarnLevel,
	})
	err := server.Start(asynq.HandlerFunc(func(taskCtx context.Context, task *asynq.Task) error {
		// Shutdown waits for the handler only if asynq's own context stays open, so ctx cancels a child of it.
		taskCtx, cancel := context.WithCancel(taskCtx)
		defer cancel()
		stopCancellation := context.AfterFunc(ctx, cancel)
		defer stopCancellation()
		return handleTask(taskCtx, string(task.Payload()))
	}))
	if err != nil {
		return fmt.Errorf("start queue worker: %w", err)
	}
	<-ctx.Done()
	server.Shutdown()
	return nil
}

// getRetryDelay returns 1, 2, 4, ... seconds, up to maxRetryDelay.
func getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return time.Duration(min(math.Exp2(float64(retryCount)), maxRetryDelay.Seconds())) * time.Second
}

// queueLogger implements asynq.Logger.
type queueLogger struct{ logger *slog.Logger }

func (l queueLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l queueLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l queueLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l queueLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l queueLogger) Fatal(args ...any) { panic(fmt.Sprint(args...)) }
