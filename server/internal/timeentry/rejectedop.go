package timeentry

import (
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
)

// RejectedOp is a row of rejected_ops: a sync op that can never be applied.
type RejectedOp struct {
	ID         uuid.UUID         `json:"id"`
	CompanyID  uuid.UUID         `json:"company_id"`
	EmployeeID uuid.UUID         `json:"employee_id"`
	SyncTable  *api.SyncTable    `json:"sync_table"`
	RecordID   *uuid.UUID        `json:"record_id"`
	Code       api.RejectionCode `json:"code"`
	// Payload is JSON text. Coordinates holds the members lat and lng that were taken out of it.
	Payload     string     `json:"payload"`
	Coordinates *string    `json:"coordinates"`
	ReceivedAt  time.Time  `json:"received_at"`
	DismissedAt *time.Time `json:"dismissed_at"`
}
