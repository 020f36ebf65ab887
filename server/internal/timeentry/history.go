package timeentry

import (
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
)

// HistoryEvent is a row of history_events. The database refuses to change or delete one.
type HistoryEvent struct {
	ID           uuid.UUID            `json:"id"`
	TimeEntryID  uuid.UUID            `json:"time_entry_id"`
	Kind         api.HistoryEventKind `json:"kind"`
	ManagerID    *uuid.UUID           `json:"manager_id,omitempty"`
	Reason       *string              `json:"reason,omitempty"`
	TimesBefore  *api.TimeEntryTimes  `json:"times_before,omitempty" gorm:"serializer:json"`
	TimesAfter   *api.TimeEntryTimes  `json:"times_after,omitempty" gorm:"serializer:json"`
	DeviceRecord *api.DeviceRecord    `json:"device_record,omitempty" gorm:"serializer:json"`
	// Coordinates is the position of a conflicting GPS fix, as JSON text.
	Coordinates *string   `json:"coordinates,omitempty"`
	CreatedAt   time.Time `json:"created_at"`
}
