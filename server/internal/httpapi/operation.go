package httpapi

import (
	"context"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"klarzeit/server"
)

const (
	defaultMaxBodyBytes   = 1 << 20
	defaultTimeoutSeconds = 30
	operationKey          = "operation"
)

// The names of the contract's security schemes.
const (
	managerScheme = "managerSession"
	phoneScheme   = "phoneToken"
)

// operation is what the middleware knows of a route from the contract.
type operation struct {
	route routers.Route
	// securityScheme is empty for a public operation.
	securityScheme string
	maxBodyBytes   int64
	timeout        time.Duration
	checksOrigin   bool
	validatesBody  bool
}

// loadOperations indexes the contract by method and Gin path, such as "GET /api/sites/:id".
var loadOperations = sync.OnceValues(func() (map[string]*operation, error) {
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, err
	}
	defineStringFormats()
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := map[string]*operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			route := routers.Route{Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: definition}
			operations[method+" "+basePath+toGinPath.Replace(path)] = newOperation(route)
		}
	}
	return operations, nil
})

func newOperation(route routers.Route) *operation {
	extensions := route.Operation.Extensions
	getNumber := func(name string, fallback int64) int64 {
		if value, ok := extensions[name].(float64); ok {
			return int64(value)
		}
		return fallback
	}
	scheme := getSecurityScheme(route)
	body := route.Operation.RequestBody
	hasJSONBody := body != nil && body.Value.Content.Get("application/json") != nil
	return &operation{
		route:          route,
		securityScheme: scheme,
		maxBodyBytes:   getNumber("x-max-body-bytes", defaultMaxBodyBytes),
		timeout:        time.Duration(getNumber("x-timeout-seconds", defaultTimeoutSeconds)) * time.Second,
		checksOrigin:   scheme != phoneScheme && extensions["x-skip-origin-check"] != true,
		validatesBody:  hasJSONBody && extensions["x-skip-body-validation"] != true,
	}
}

func getSecurityScheme(route routers.Route) string {
	requirements := route.Spec.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	for _, requirement := range requirements {
		for scheme := range requirement {
			return scheme
		}
	}
	return ""
}

// selectOperation looks the route up and applies its body limit and timeout.
func selectOperation(operations map[string]*operation) gin.HandlerFunc {
	return func(c *gin.Context) {
		selected := operations[c.Request.Method+" "+c.FullPath()]
		c.Set(operationKey, selected)
		c.Header("Cache-Control", "no-store")
		if c.Request.ContentLength > selected.maxBodyBytes {
			abortWithError(c, &http.MaxBytesError{Limit: selected.maxBodyBytes})
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, selected.maxBodyBytes)
		ctx, cancel := context.WithTimeout(c.Request.Context(), selected.timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Next()
	}
}

func getOperation(c *gin.Context) *operation {
	return c.MustGet(operationKey).(*operation)
}
