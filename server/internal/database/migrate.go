package database

import (
	"context"
	"fmt"
	"io/fs"

	"github.com/go-gormigrate/gormigrate/v2"
	"gorm.io/gorm"

	"klarzeit/server/migrations"
)

// Migrate applies the pending migrations in one transaction. An advisory lock serialises
// instances that start together. A schema from a later release is refused.
func Migrate(ctx context.Context, db *gorm.DB) error {
	steps, err := loadMigrations()
	if err != nil {
		return err
	}
	return db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT pg_advisory_xact_lock(hashtext('migrations of ' || current_schema()))").Error; err != nil {
			return err
		}
		return gormigrate.New(tx, &gormigrate.Options{ValidateUnknownMigrations: true}, steps).Migrate()
	})
}

func loadMigrations() ([]*gormigrate.Migration, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, err
	}
	steps := make([]*gormigrate.Migration, len(fileNames))
	for index, fileName := range fileNames {
		statements, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return nil, err
		}
		steps[index] = &gormigrate.Migration{ID: fileName, Migrate: func(tx *gorm.DB) error {
			if err := tx.Exec(string(statements)).Error; err != nil {
				return fmt.Errorf("migration %s: %w", fileName, err)
			}
			return nil
		}}
	}
	return steps, nil
}
