package httpapi

import (
	"net/http"

	"github.com/gin-contrib/sessions"
	"github.com/gin-contrib/sessions/cookie"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"klarzeit/server/internal/account"
	"klarzeit/server/internal/config"
)

const (
	cookieName   = "klarzeit_session"
	sessionIDKey = "id"
)

func getCookieOptions(settings config.Config) sessions.Options {
	return sessions.Options{
		Path:     "/",
		MaxAge:   int(account.SessionLifetime.Seconds()),
		Secure:   settings.UsesHTTPS(),
		HttpOnly: true,
		SameSite: http.SameSiteLaxMode,
	}
}

func attachCookieSession(settings config.Config) gin.HandlerFunc {
	store := cookie.NewStore(settings.DeriveKey("cookie signature"), settings.DeriveKey("cookie encryption"))
	store.Options(getCookieOptions(settings))
	return sessions.Sessions(cookieName, store)
}

// readSessionID returns uuid.Nil, which names no session, for a missing or forged cookie.
func readSessionID(c *gin.Context) uuid.UUID {
	value, _ := sessions.Default(c).Get(sessionIDKey).(string)
	sessionID, err := uuid.Parse(value)
	if err != nil {
		return uuid.Nil
	}
	return sessionID
}

func writeSessionCookie(c *gin.Context, sessionID uuid.UUID) error {
	session := sessions.Default(c)
	session.Set(sessionIDKey, sessionID.String())
	return session.Save()
}

func deleteSessionCookie(c *gin.Context, settings config.Config) error {
	options := getCookieOptions(settings)
	options.MaxAge = -1
	session := sessions.Default(c)
	session.Clear()
	session.Options(options)
	return session.Save()
}
