// Package patch applies the optional fields of a PATCH request.
package patch

import (
	"strings"

	"klarzeit/server/internal/api"
)

// SetValue overwrites target unless value is absent.
func SetValue[T any](target *T, value *T) {
	if value != nil {
		*target = *value
	}
}

// SetText overwrites target with the trimmed value, unless value is absent.
func SetText(target *string, value *string) {
	if value != nil {
		*target = strings.TrimSpace(*value)
	}
}

// SetAddress overwrites target with the trimmed value, unless value is absent.
func SetAddress(target *api.PostalAddress, value *api.PostalAddress) {
	if value != nil {
		SetText(&target.Street, &value.Street)
		SetText(&target.PostalCode, &value.PostalCode)
		SetText(&target.City, &value.City)
		target.CountryCode = value.CountryCode
	}
}
