// Package events fans change notifications out to the event streams of one server instance.
package events

import "sync"

// subscriptionBufferSize is the number of undelivered events at which a subscriber is disconnected.
const subscriptionBufferSize = 256

// Topic names a kind of record.
type Topic string

// Topics. All but Sessions are the Topic enum of the API contract.
const (
	Visits   Topic = "visits"
	Visitors Topic = "visitors"
	Purposes Topic = "purposes"
	Notice   Topic = "notice"
	Bookings Topic = "bookings"
	Rooms    Topic = "rooms"
	Users    Topic = "users"
	// Sessions carries the ID of a user whose sessions were revoked. It is never sent to clients.
	Sessions Topic = "sessions"
)

// Event reports that a record changed. ID is empty when several did.
type Event struct {
	Topic Topic  `json:"topic"`
	ID    string `json:"id,omitempty"`
}

// Broker delivers each published event to every subscriber.
type Broker struct {
	mutex         sync.Mutex
	subscriptions map[chan Event]struct{}
	closed        bool
}

// NewBroker returns a Broker without subscribers.
func NewBroker() *Broker {
	return &Broker{subscriptions: map[chan Event]struct{}{}}
}

// Subscribe returns a channel of events, which is closed if the subscriber may have missed one.
func (b *Broker) Subscribe() (subscription <-chan Event, unsubscribe func()) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	channel := make(chan Event, subscriptionBufferSize)
	b.subscriptions[channel] = struct{}{}
	if b.closed {
		b.removeSubscription(channel)
	}
	return channel, func() {
		b.mutex.Lock()
		defer b.mutex.Unlock()
		b.removeSubscription(channel)
	}
}

// Publish never blocks: it disconnects a subscriber whose buffer is full.
func (b *Broker) Publish(event Event) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for channel := range b.subscriptions {
		select {
		case channel <- event:
		default:
			b.removeSubscription(channel)
		}
	}
}

// DisconnectSubscribers closes every current subscription, which makes its client reconnect and refetch.
func (b *Broker) DisconnectSubscribers() {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for channel := range b.subscriptions {
		b.removeSubscription(channel)
	}
}

// Close closes every current and future subscription.
func (b *Broker) Close() {
	b.mutex.Lock()
	b.closed = true
	b.mutex.Unlock()
	b.DisconnectSubscribers()
}

func (b *Broker) removeSubscription(channel chan Event) {
	if _, ok := b.subscriptions[channel]; ok {
		delete(b.subscriptions, channel)
		close(channel)
	}
}
