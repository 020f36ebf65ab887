package live

import (
	"sync"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
)

const subscriberBufferSize = 32

// subscriber receives the events of one topic. A closed channel tells its socket to disconnect.
type subscriber chan api.LiveEventType

// subscribers holds this instance's sockets by topic.
type subscribers struct {
	mutex   sync.Mutex
	byTopic map[uuid.UUID]map[subscriber]struct{}
}

func (s *subscribers) add(topic uuid.UUID) subscriber {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if s.byTopic == nil {
		s.byTopic = map[uuid.UUID]map[subscriber]struct{}{}
	}
	if s.byTopic[topic] == nil {
		s.byTopic[topic] = map[subscriber]struct{}{}
	}
	added := make(subscriber, subscriberBufferSize)
	s.byTopic[topic][added] = struct{}{}
	return added
}

func (s *subscribers) remove(topic uuid.UUID, removed subscriber) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	delete(s.byTopic[topic], removed)
	if len(s.byTopic[topic]) == 0 {
		delete(s.byTopic, topic)
	}
}

// deliver disconnects a subscriber whose buffer is full rather than drop its event silently.
func (s *subscribers) deliver(delivered event) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for receiver := range s.byTopic[delivered.Topic] {
		select {
		case receiver <- delivered.Type:
		default:
			close(receiver)
			delete(s.byTopic[delivered.Topic], receiver)
		}
	}
}

func (s *subscribers) disconnectAll() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, receivers := range s.byTopic {
		for receiver := range receivers {
			close(receiver)
		}
	}
	clear(s.byTopic)
}
