// Package server embeds the API contract, which drives authentication and request validation.
package server

import _ "embed" // for go:embed

// OpenAPI is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPI []byte
