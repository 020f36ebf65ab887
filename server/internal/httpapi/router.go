package httpapi

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"klarzeit/server/internal/platform"
)

const basePath = "/api"

// NewRouter serves the API under /api and the console's files everywhere else.
func NewRouter(dependencies platform.Dependencies, services Services) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	settings := dependencies.Config

	gin.SetMode(gin.ReleaseMode)
	router := gin.New()
	router.RedirectTrailingSlash = false
	if err := router.SetTrustedProxies(settings.TrustedProxies); err != nil {
		return nil, err
	}
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	router.Use(logRequests(dependencies.Logger), renderErrors(dependencies.Logger), setSecurityHeaders(settings))
	router.NoRoute(serveConsole(settings.ConsoleDir))

	apiHandler := &handler{Services: services, dependencies: dependencies}
	apiRoutes := router.Group(basePath,
		selectOperation(operations),
		checkOrigin(settings.PublicURL),
		attachCookieSession(settings),
		apiHandler.authenticate,
		validateRequest,
	)
	strictHandler := NewStrictHandlerWithOptions(apiHandler, nil, StrictGinServerOptions{
		RequestErrorHandlerFunc:  refuseMalformedRequest,
		HandlerErrorFunc:         abortWithError,
		ResponseErrorHandlerFunc: abortWithError,
	})
	RegisterHandlersWithOptions(apiRoutes, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) { refuseMalformedRequest(c, err) },
	})
	return router, nil
}
