package httpapi

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"

	"github.com/gin-gonic/gin"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/database"
)

// statusClientClosedRequest is the customary log status of a request whose client has gone.
const statusClientClosedRequest = 499

func abortWithError(c *gin.Context, err error) {
	_ = c.Error(err)
	c.Abort()
}

// renderErrors writes the reply for every error and panic. It logs and masks unexpected ones.
func renderErrors(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		clientContext := c.Request.Context()
		callNextRecovering(c)
		if len(c.Errors) == 0 {
			return
		}
		err := c.Errors.Last().Err
		refusal := toRefusal(err)
		if refusal.Status >= http.StatusInternalServerError {
			if clientContext.Err() != nil {
				c.Status(statusClientClosedRequest)
				return
			}
			logger.Error("request failed", "route", c.FullPath(), "error", err)
		}
		if c.Writer.Written() {
			panic(http.ErrAbortHandler) // resets the connection, so a partial download can't pass as whole
		}
		writeRefusal(c, refusal)
	}
}

func callNextRecovering(c *gin.Context) {
	defer func() {
		if recovered := recover(); recovered != nil {
			abortWithError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
		}
	}()
	c.Next()
}

func toRefusal(err error) *apperror.Error {
	if refusal, ok := errors.AsType[*apperror.Error](err); ok {
		return refusal
	}
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		message := fmt.Sprintf("the request body has more than %d bytes", tooLarge.Limit)
		return apperror.New(http.StatusRequestEntityTooLarge, "body_too_large", message)
	}
	if database.IsUnstorableText(err) {
		return apperror.New(http.StatusBadRequest, "invalid_request", "text must be UTF-8 without NUL characters")
	}
	if errors.Is(err, context.DeadlineExceeded) {
		return apperror.New(http.StatusServiceUnavailable, "timeout", "the request timed out")
	}
	return apperror.New(http.StatusInternalServerError, "internal_error", "the server failed")
}

func writeRefusal(c *gin.Context, refusal *apperror.Error) {
	for _, name := range []string{"Content-Type", "Content-Length", "Content-Disposition"} {
		c.Writer.Header().Del(name) // a failed download may have set them
	}
	if seconds, ok := refusal.Details["retryAfterSeconds"]; ok {
		c.Header("Retry-After", fmt.Sprint(seconds))
	}
	body := api.Error{Code: refusal.Code, Message: refusal.Message}
	if refusal.Fields != nil {
		body.Fields = &refusal.Fields
	}
	if refusal.Details != nil {
		body.Details = &refusal.Details
	}
	c.JSON(refusal.Status, body)
}
