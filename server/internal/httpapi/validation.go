package httpapi

import (
	"cmp"
	"errors"
	"maps"
	"net/http"
	"net/mail"
	"slices"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
)

const maxReportedFields = 30

// causesByKeyword maps a JSON Schema keyword to the cause that clients translate.
var causesByKeyword = map[string]string{
	"required":  "required",
	"minLength": "too_short",
	"minItems":  "too_short",
	"maxLength": "too_long",
	"maxItems":  "too_long",
	"minimum":   "too_small",
	"maximum":   "too_large",
}

func defineStringFormats() {
	for name, validate := range map[string]func(string) error{
		"uuid":          uuid.Validate,
		"date":          func(value string) error { _, err := calendar.ParseDate(value); return err },
		"time-zone":     func(value string) error { _, err := calendar.LoadZone(value); return err },
		"date-time":     validateInstant,
		"email-address": validateEmailAddress,
	} {
		openapi3.DefineStringFormatValidator(name, openapi3.NewCallbackValidator(validate))
	}
}

func validateInstant(value string) error {
	if instant, err := time.Parse(time.RFC3339, value); err != nil || !calendar.IsSupportedYear(instant) {
		return errors.New("instant must be RFC 3339, from 2000 to 2099")
	}
	return nil
}

// validateEmailAddress leaves the empty string to the schema's minLength.
func validateEmailAddress(value string) error {
	trimmed := strings.TrimSpace(value)
	if parsed, err := mail.ParseAddress(trimmed); value != "" && (err != nil || parsed.Address != trimmed) {
		return errors.New("e-mail address must have the form name@example.org")
	}
	return nil
}

// validateRequest checks parameters and a JSON body against the contract.
func validateRequest(c *gin.Context) {
	selected := getOperation(c)
	pathParams := make(map[string]string, len(c.Params))
	for _, param := range c.Params {
		pathParams[param.Key] = param.Value
	}
	err := openapi3filter.ValidateRequest(c.Request.Context(), &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		PathParams: pathParams,
		Route:      &selected.route,
		Options: &openapi3filter.Options{
			ExcludeRequestBody: !selected.validatesBody,
			MultiError:         true,
			KeepValidatedValue: true,
			AuthenticationFunc: openapi3filter.NoopAuthenticationFunc,
		},
	})
	if err != nil {
		refuseMalformedRequest(c, err)
	}
}

// refuseMalformedRequest names the faulty fields without echoing their values.
func refuseMalformedRequest(c *gin.Context, err error) {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		abortWithError(c, err)
		return
	}
	refusal := apperror.New(http.StatusBadRequest, "invalid_request", "the request is malformed")
	causesByField := map[string]string{}
	collectFieldCauses(err, "", causesByField)
	if len(causesByField) > 0 {
		refusal.Fields = causesByField
		refusal.Message = "invalid fields: " + strings.Join(slices.Sorted(maps.Keys(causesByField)), ", ")
	}
	abortWithError(c, refusal)
}

func collectFieldCauses(err error, parameterName string, causesByField map[string]string) {
	addCause := func(field, cause string) {
		if field != "" && causesByField[field] == "" && len(causesByField) < maxReportedFields {
			causesByField[field] = cause
		}
	}
	switch err := err.(type) { //nolint:errorlint // walks kin-openapi's error tree level by level
	case openapi3.MultiError:
		for _, nested := range err {
			collectFieldCauses(nested, parameterName, causesByField)
		}
	case *openapi3filter.RequestError:
		if err.Parameter != nil {
			parameterName = err.Parameter.Name
		}
		collectFieldCauses(err.Err, parameterName, causesByField)
	case *openapi3.SchemaError:
		addCause(cmp.Or(parameterName, strings.Join(err.JSONPointer(), ".")), cmp.Or(causesByKeyword[err.SchemaField], "invalid"))
	default:
		if errors.Is(err, openapi3filter.ErrInvalidRequired) {
			addCause(parameterName, "required")
		}
		addCause(parameterName, "invalid")
	}
}
