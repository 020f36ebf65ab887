// Package phonetoken signs and verifies the bearer token of a phone.
package phonetoken

import (
	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/config"
)

// Identity is what a token proves. It has no expiry: a token lives as long as its sign-in code,
// so each phone operation checks sign_in_codes.revoked_at within its own first query.
type Identity struct {
	CodeID     uuid.UUID `json:"cid"`
	EmployeeID uuid.UUID `json:"eid"`
	CompanyID  uuid.UUID `json:"coid"`
}

type claims struct {
	Identity
	jwt.RegisteredClaims
}

// Signer issues and verifies tokens.
type Signer struct {
	key    []byte
	parser *jwt.Parser
}

// NewSigner derives its key from APP_SECRET.
func NewSigner(settings config.Config) *Signer {
	return &Signer{
		key:    settings.DeriveKey("phone token"),
		parser: jwt.NewParser(jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()})),
	}
}

// Sign returns the token for identity.
func (s *Signer) Sign(identity Identity) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, claims{Identity: identity}).SignedString(s.key)
}

// Verify returns the identity in token.
func (s *Signer) Verify(token string) (Identity, error) {
	var parsed claims
	getKey := func(*jwt.Token) (any, error) { return s.key, nil }
	if _, err := s.parser.ParseWithClaims(token, &parsed, getKey); err != nil {
		return Identity{}, apperror.Unauthenticated()
	}
	return parsed.Identity, nil
}
