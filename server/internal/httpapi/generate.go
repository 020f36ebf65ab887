// Package httpapi serves openapi.yaml on Gin: middleware, and one thin handler file per resource.
package httpapi

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml
