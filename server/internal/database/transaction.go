package database

import (
	"database/sql"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// LockRows makes the next query hold its rows until tx ends. Rows that reference them can still be
// inserted.
func LockRows(tx *gorm.DB) *gorm.DB {
	return tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"})
}

// ReadSnapshot runs read in a read-only transaction whose statements all see the same data.
func ReadSnapshot(db *gorm.DB, read func(tx *gorm.DB) error) error {
	return db.Transaction(read, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
}
