package postgres

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"foyer/server/internal/events"
)

const (
	eventChannel   = "foyer_events"
	reconnectDelay = 500 * time.Millisecond
)

// publishEvent notifies every server instance when tx commits.
func publishEvent(tx *gorm.DB, topic events.Topic, id string) error {
	payload, err := json.Marshal(events.Event{Topic: topic, ID: id})
	if err != nil {
		return err
	}
	return tx.Exec("SELECT pg_notify(?, ?)", eventChannel, string(payload)).Error
}

// ForwardEvents starts passing the events of every server instance to broker, until ctx ends.
// It returns once it is listening.
func (d *Database) ForwardEvents(ctx context.Context, broker *events.Broker, logger *slog.Logger) error {
	connection, err := d.connectListener(ctx)
	if err != nil {
		return err
	}
	go func() {
		for connection != nil {
			err := receiveEvents(ctx, connection, broker)
			if ctx.Err() == nil {
				logger.Warn("event listener disconnected", "error", err)
			}
			connection = d.reconnectListener(ctx)
			// Events published during the outage are lost, so every client must refetch.
			broker.DisconnectSubscribers()
		}
	}()
	return nil
}

func (d *Database) connectListener(ctx context.Context) (*pgx.Conn, error) {
	connection, err := pgx.ConnectConfig(ctx, d.ownerConfig)
	if err != nil {
		return nil, fmt.Errorf("connect event listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+eventChannel); err != nil {
		_ = connection.Close(ctx)
		return nil, fmt.Errorf("listen on %s: %w", eventChannel, err)
	}
	return connection, nil
}

// reconnectListener retries until it succeeds, and returns nil once ctx has ended.
func (d *Database) reconnectListener(ctx context.Context) *pgx.Conn {
	for {
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(reconnectDelay):
			if connection, err := d.connectListener(ctx); err == nil {
				return connection
			}
		}
	}
}

// receiveEvents publishes notifications until the connection fails, then closes it.
func receiveEvents(ctx context.Context, connection *pgx.Conn, broker *events.Broker) error {
	defer connection.Close(ctx)
	for {
		notification, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var event events.Event
		if err := json.Unmarshal([]byte(notification.Payload), &event); err != nil {
			return fmt.Errorf("decode event: %w", err)
		}
		broker.Publish(event)
	}
}
