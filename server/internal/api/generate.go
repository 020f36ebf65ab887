// Package api holds the request and response types of openapi.yaml.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
