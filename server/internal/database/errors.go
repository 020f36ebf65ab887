package database

import (
	"errors"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"klarzeit/server/internal/apperror"
)

// PostgreSQL's SQLSTATE codes.
const (
	uniqueViolation          = "23505"
	characterNotInRepertoire = "22021"
	untranslatableCharacter  = "22P05"
)

// MapNotFound turns GORM's missing-record error into the refusal for resource.
func MapNotFound(err error, resource string) error {
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return apperror.NotFound(resource)
	}
	return err
}

// RequireRow returns the refusal for resource when the statement in result matched no row.
func RequireRow(result *gorm.DB, resource string) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return apperror.NotFound(resource)
	}
	return result.Error
}

// IsUniqueViolation reports whether err violates the unique constraint or index constraintName.
func IsUniqueViolation(err error, constraintName string) bool {
	failure, ok := errors.AsType[*pgconn.PgError](err)
	return ok && failure.Code == uniqueViolation && failure.ConstraintName == constraintName
}

// IsUnstorableText reports whether PostgreSQL refused a NUL character or invalid UTF-8.
func IsUnstorableText(err error) bool {
	failure, ok := errors.AsType[*pgconn.PgError](err)
	return ok && (failure.Code == characterNotInRepertoire || failure.Code == untranslatableCharacter)
}
