package httpapi

import (
	"context"
	"net/netip"
	"strings"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"klarzeit/server/internal/account"
	"klarzeit/server/internal/live"
	"klarzeit/server/internal/phonetoken"
)

const (
	principalKey = "principal"
	// ipv6SubscriberBits is the prefix within which one subscriber can choose any address.
	ipv6SubscriberBits = 64
)

// authenticate checks the credential that the contract names for the operation.
func (h *handler) authenticate(c *gin.Context) {
	var principal any
	var err error
	switch getOperation(c).securityScheme {
	case managerScheme:
		principal, err = h.Accounts.Authenticate(c.Request.Context(), readSessionID(c))
	case phoneScheme:
		principal, err = h.dependencies.PhoneTokens.Verify(readBearerToken(c))
	}
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Set(principalKey, principal)
}

// readBearerToken also reads the subprotocols, the only header that every WebSocket client can set.
func readBearerToken(c *gin.Context) string {
	if protocols := websocket.Subprotocols(c.Request); len(protocols) == 2 && protocols[0] == live.BearerProtocol {
		return protocols[1]
	}
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}

// A strict handler's ctx is Gin's pooled *gin.Context, which must not reach GORM or a goroutine.
// Each handler therefore starts with one of the scope functions, which return the request's own.

func getManagerScope(ctx context.Context) (context.Context, account.Principal) {
	c := getGinContext(ctx)
	return c.Request.Context(), c.MustGet(principalKey).(account.Principal)
}

func getPhoneScope(ctx context.Context) (context.Context, phonetoken.Identity) {
	c := getGinContext(ctx)
	return c.Request.Context(), c.MustGet(principalKey).(phonetoken.Identity)
}

// getPublicScope also returns the client's IP address, as a key for rate limits.
func getPublicScope(ctx context.Context) (context.Context, string) {
	c := getGinContext(ctx)
	clientIP := c.ClientIP()
	if address, err := netip.ParseAddr(clientIP); err == nil && address.Unmap().Is6() {
		clientIP = netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
	}
	return c.Request.Context(), clientIP
}

func getGinContext(ctx context.Context) *gin.Context {
	return ctx.(*gin.Context)
}
