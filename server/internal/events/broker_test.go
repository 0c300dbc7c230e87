package events_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foyer/server/internal/events"
)

var roomEvent = events.Event{Topic: events.Rooms, ID: "1"}

// drainEvents returns the buffered events without blocking.
func drainEvents(subscription <-chan events.Event) (received []events.Event, isClosed bool) {
	for {
		select {
		case event, isOpen := <-subscription:
			if !isOpen {
				return received, true
			}
			received = append(received, event)
		default:
			return received, false
		}
	}
}

func isSubscriptionClosed(subscription <-chan events.Event) bool {
	_, isClosed := drainEvents(subscription)
	return isClosed
}

func TestPublish_DeliversInOrderToEverySubscriber(t *testing.T) {
	broker := events.NewBroker()
	first, _ := broker.Subscribe()
	second, _ := broker.Subscribe()
	expected := []events.Event{roomEvent, {Topic: events.Visits}}

	for _, event := range expected {
		broker.Publish(event)
	}

	for _, subscription := range []<-chan events.Event{first, second} {
		actual, _ := drainEvents(subscription)
		assert.Equal(t, expected, actual)
	}
}

func TestPublish_DisconnectsOnlySlowSubscriber(t *testing.T) {
	broker := events.NewBroker()
	slow, _ := broker.Subscribe()
	fast, _ := broker.Subscribe()

	for range cap(slow) + 1 {
		broker.Publish(roomEvent)
		require.False(t, isSubscriptionClosed(fast))
	}

	assert.True(t, isSubscriptionClosed(slow))
}

func TestUnsubscribe_IsIdempotent(t *testing.T) {
	subscription, unsubscribe := events.NewBroker().Subscribe()

	unsubscribe()
	unsubscribe()

	assert.True(t, isSubscriptionClosed(subscription))
}

func TestDisconnectSubscribers_ClosesOnlyCurrentSubscriptions(t *testing.T) {
	broker := events.NewBroker()
	earlier, _ := broker.Subscribe()

	broker.DisconnectSubscribers()

	later, _ := broker.Subscribe()
	assert.True(t, isSubscriptionClosed(earlier))
	assert.False(t, isSubscriptionClosed(later))
}

func TestClose_ClosesCurrentAndFutureSubscriptions(t *testing.T) {
	broker := events.NewBroker()
	earlier, _ := broker.Subscribe()

	broker.Close()

	later, _ := broker.Subscribe()
	assert.True(t, isSubscriptionClosed(earlier))
	assert.True(t, isSubscriptionClosed(later))
}
