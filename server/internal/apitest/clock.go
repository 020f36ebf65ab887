package apitest

import (
	"sync"
	"time"
)

// Clock is a server clock that moves only when a test moves it.
type Clock struct {
	mutex sync.Mutex
	now   time.Time
}

// Now returns the current instant.
func (c *Clock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.now
}

// Set moves the clock to instant. A manager's session expires 30 days after its sign-in.
func (c *Clock) Set(instant time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.now = instant.UTC()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.Set(c.Now().Add(duration))
}

// ParseInstant returns an RFC 3339 literal as a UTC instant.
func ParseInstant(literal string) time.Time {
	instant, err := time.Parse(time.RFC3339, literal)
	if err != nil {
		panic(err)
	}
	return instant.UTC()
}
