package database

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
)

// UUIDArray binds as one uuid[] parameter. `id = ANY(?)` with it has no limit on the number of
// ids and keeps one statement text, whereas GORM expands a plain slice to a parameter per id.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (ids UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}
