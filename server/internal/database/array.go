package database

import (
	"database/sql/driver"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// UUIDArray binds as one uuid[] parameter. `id = ANY(?)` with it has no limit on the number of
// ids and keeps one statement text, whereas GORM expands a plain slice to a parameter per id.
type UUIDArray []uuid.UUID

// Value implements driver.Valuer.
func (ids UUIDArray) Value() (driver.Value, error) {
	return "{" + strings.Join(uuid.UUIDs(ids).Strings(), ",") + "}", nil
}

// Dimensions implements pgtype.ArrayGetter, without which pgx parses Value's text to send the ids.
func (ids UUIDArray) Dimensions() []pgtype.ArrayDimension {
	return []pgtype.ArrayDimension{{Length: int32(len(ids)), LowerBound: 1}}
}

// Index implements pgtype.ArrayGetter.
func (ids UUIDArray) Index(index int) any {
	return pgtype.UUID{Bytes: ids[index], Valid: true}
}

// IndexType implements pgtype.ArrayGetter.
func (UUIDArray) IndexType() any {
	return pgtype.UUID{}
}
