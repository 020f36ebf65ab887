// Package live tells open consoles and phones that their data has changed. An event carries no
// data: its receiver refetches.
package live

import (
	"context"
	"encoding/json"
	"log/slog"
	"maps"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"klarzeit/server/internal/api"
)

const (
	// publishInterval merges the repeats of an event under load.
	publishInterval   = 100 * time.Millisecond
	publishRetryDelay = time.Second
	// accessChanged stays inside the server: it makes a socket check its credential again.
	accessChanged api.LiveEventType = "access_changed"
)

// event goes to the sockets of one topic: a company id for managers, an employee id for phones.
type event struct {
	Topic uuid.UUID         `json:"topic"`
	Type  api.LiveEventType `json:"type"`
}

// Broker carries events between instances over Redis. Its Notify methods never block; call them
// after the commit.
type Broker struct {
	redis       *redis.Client
	channelName string
	logger      *slog.Logger
	subscribers subscribers

	mutex      sync.Mutex
	pending    map[event]struct{}
	hasPending chan struct{}
}

// NewBroker returns a broker on the Redis channel channelName.
func NewBroker(redisClient *redis.Client, channelName string, logger *slog.Logger) *Broker {
	return &Broker{
		redis:       redisClient,
		channelName: channelName,
		logger:      logger,
		pending:     map[event]struct{}{},
		hasPending:  make(chan struct{}, 1),
	}
}

// NotifyManagers sends eventType to the open consoles of the company.
func (b *Broker) NotifyManagers(companyID uuid.UUID, eventType api.LiveEventType) {
	b.enqueue(event{Topic: companyID, Type: eventType})
}

// NotifyPhones sends plan_changed to the open phones of the employees.
func (b *Broker) NotifyPhones(employeeIDs ...uuid.UUID) {
	for _, employeeID := range employeeIDs {
		b.enqueue(event{Topic: employeeID, Type: api.LiveEventTypePlanChanged})
	}
}

// NotifyAccessChanged closes those sockets of a company or employee whose credential has ended.
func (b *Broker) NotifyAccessChanged(companyOrEmployeeID uuid.UUID) {
	b.enqueue(event{Topic: companyOrEmployeeID, Type: accessChanged})
}

// Run publishes and receives events until ctx ends, and then closes every socket.
func (b *Broker) Run(ctx context.Context) {
	var group sync.WaitGroup
	group.Go(func() { b.publishEvents(ctx) })
	group.Go(func() { b.receiveEvents(ctx) })
	group.Wait()
	b.subscribers.disconnectAll()
}

func (b *Broker) enqueue(events ...event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, pendingEvent := range events {
		b.pending[pendingEvent] = struct{}{}
	}
	select {
	case b.hasPending <- struct{}{}:
	default:
	}
}

func (b *Broker) takePending() []event {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	events := slices.Collect(maps.Keys(b.pending))
	clear(b.pending)
	return events
}

func (b *Broker) publishEvents(ctx context.Context) {
	for waitFor(ctx, b.hasPending) {
		delay := publishInterval
		events := b.takePending()
		payload, _ := json.Marshal(events) // ids and strings always encode
		if err := b.redis.Publish(ctx, b.channelName, payload).Err(); err != nil {
			b.enqueue(events...)
			delay = publishRetryDelay
		}
		waitFor(ctx, time.After(delay))
	}
}

// receiveEvents relies on go-redis to reconnect and subscribe again.
func (b *Broker) receiveEvents(ctx context.Context) {
	subscription := b.redis.Subscribe(ctx, b.channelName)
	defer subscription.Close()
	messages := subscription.ChannelWithSubscriptions()
	for {
		select {
		case <-ctx.Done():
			return
		case message := <-messages:
			b.handleMessage(message)
		}
	}
}

func (b *Broker) handleMessage(message any) {
	switch message := message.(type) {
	case *redis.Subscription:
		// Events may have been missed until now. A client refetches when it reconnects.
		b.subscribers.disconnectAll()
		b.logger.Info("subscribed to live events")
	case *redis.Message:
		var events []event
		if err := json.Unmarshal([]byte(message.Payload), &events); err != nil {
			b.logger.Error("undecodable live event", "error", err)
		}
		for _, received := range events {
			b.subscribers.deliver(received)
		}
	}
}

// waitFor reports whether channel delivered before ctx ended.
func waitFor[T any](ctx context.Context, channel <-chan T) bool {
	select {
	case <-channel:
		return true
	case <-ctx.Done():
		return false
	}
}
