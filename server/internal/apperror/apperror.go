// Package apperror defines the refusals that reach a client. Any other error is logged and masked.
package apperror

import (
	"maps"
	"net/http"
)

// Error is a refusal with a stable code that clients translate, and a message that is safe to show.
type Error struct {
	Status  int
	Code    string
	Message string
	Fields  map[string]string
	Details map[string]any
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// New returns a refusal with an HTTP status.
func New(status int, code, message string) *Error {
	return &Error{Status: status, Code: code, Message: message}
}

// Invalid refuses one field. cause is a snake_case key, such as "required" or "too_long".
func Invalid(field, cause, message string) *Error {
	refusal := New(http.StatusBadRequest, "invalid_request", message)
	refusal.Fields = map[string]string{field: cause}
	return refusal
}

// NotFound refuses an id that is unknown or belongs to another company.
func NotFound(resource string) *Error {
	return New(http.StatusNotFound, "not_found", resource+" not found")
}

// Conflict refuses a request that the current state doesn't allow.
func Conflict(code, message string) *Error {
	return New(http.StatusConflict, code, message)
}

// Unauthenticated refuses a missing, invalid or expired credential.
func Unauthenticated() *Error {
	return New(http.StatusUnauthorized, "unauthenticated", "the credential is missing, invalid or expired")
}

// Revoked refuses a sign-in code that has been revoked, or its token.
func Revoked() *Error {
	return New(http.StatusForbidden, "revoked", "the sign-in code has been revoked")
}

// WithDetail returns a copy of e with a value that the translation of its code needs.
func (e *Error) WithDetail(key string, value any) *Error {
	refusal := *e
	refusal.Details = map[string]any{key: value}
	maps.Copy(refusal.Details, e.Details)
	return &refusal
}
