package database

import "github.com/google/uuid"

// NewID returns a time-ordered UUID, which keeps index inserts local.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
