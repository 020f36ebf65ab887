package phonetoken_test

import (
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/config"
	"klarzeit/server/internal/phonetoken"
)

var (
	signer   = phonetoken.NewSigner(config.Config{AppSecret: "first secret"})
	identity = phonetoken.Identity{CodeID: uuid.New(), EmployeeID: uuid.New(), CompanyID: uuid.New()}
)

func TestTokenCarriesItsIdentity(t *testing.T) {
	token, err := signer.Sign(identity)
	require.NoError(t, err)

	verified, err := signer.Verify(token)

	require.NoError(t, err)
	assert.Equal(t, identity, verified)
}

func TestTokenOfAnotherSecretIsRefused(t *testing.T) {
	token, err := phonetoken.NewSigner(config.Config{AppSecret: "second secret"}).Sign(identity)
	require.NoError(t, err)

	_, err = signer.Verify(token)

	assert.ErrorContains(t, err, "unauthenticated")
}

func TestUnsignedTokenIsRefused(t *testing.T) {
	token, err := jwt.New(jwt.SigningMethodNone).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)

	_, err = signer.Verify(token)

	assert.ErrorContains(t, err, "unauthenticated")
}
