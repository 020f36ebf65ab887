package contract_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/apitest"
)

var fixedLengthFormats = []string{"uuid", "date", "date-time"}

// listUnlimited returns the paths below schema whose size or range the contract doesn't limit.
func listUnlimited(path string, schema *openapi3.Schema) []string {
	var unlimited []string
	switch {
	case len(schema.Enum) > 0 || slices.Contains(fixedLengthFormats, schema.Format):
	case schema.Type.Is(openapi3.TypeString) && schema.MaxLength == nil,
		schema.Type.Is(openapi3.TypeArray) && schema.MaxItems == nil,
		schema.Type.Is(openapi3.TypeInteger) && (schema.Min == nil || schema.Max == nil):
		unlimited = append(unlimited, path)
	}
	for name, property := range schema.Properties {
		unlimited = append(unlimited, listUnlimited(path+"."+name, property.Value)...)
	}
	for _, nested := range slices.Concat(schema.AnyOf, schema.AllOf, schema.OneOf, openapi3.SchemaRefs{schema.Items}) {
		if nested != nil {
			unlimited = append(unlimited, listUnlimited(path, nested.Value)...)
		}
	}
	return unlimited
}

func TestEveryInputHasAStatedLimit(t *testing.T) {
	for _, operation := range listOperations(t) {
		schemasByName, _ := operation.listInputs()
		for name, schema := range schemasByName {
			assert.Empty(t, listUnlimited(operation.OperationID+" "+name, schema))
		}
	}
}

// listExtremeValues returns values of the wrong type, and values at the edges of schema.
func listExtremeValues(schema *openapi3.Schema, sample any) []any {
	values := []any{nil, "", "a\x00b", "\xff", "%_\\'\"?@x", -1, 1e300, []any{nil}, map[string]any{}}
	switch {
	case schema.Format == "date":
		values = append(values, "2000-01-01", "2099-12-31", "0000-00-00")
	case schema.Format == "date-time":
		values = append(values, "2000-01-01T00:00:00+23:59", "2099-12-31T23:59:59.999999999-23:59", "0001-01-01T00:00:00Z")
	case schema.Max != nil && schema.Min != nil:
		values = append(values, *schema.Min, *schema.Max)
	case schema.MaxLength != nil:
		values = append(values, strings.Repeat("👍", int(*schema.MaxLength)))
	case schema.Items != nil:
		if items, _ := sample.([]any); len(items) > 0 {
			values = append(values, []any{}, []any{items[0], items[0]})
		}
	}
	return values
}

func TestNoInputCausesAServerError(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithMail)
	own := createTenant(server, "own")

	for _, operation := range listOperations(t) {
		schemasByName, _ := operation.listInputs()
		// A client of its own keeps a sign-in from replacing the manager's cookie.
		client := map[string]*apitest.Client{"": server.NewClient(), managerScheme: own.Client, phoneScheme: own.phone.Client}[operation.securityScheme]
		for name, schema := range schemasByName {
			require.NoError(t, server.DB.Exec("DELETE FROM rate_limit_attempts").Error)
			for _, value := range listExtremeValues(schema, operation.createSample(name, schema, own)) {
				response := operation.createRequest(own).with(name, value).send(client)

				assert.Less(t, response.Status, http.StatusInternalServerError, "%s with %s = %.40q", operation.OperationID, name, value)
			}
		}
	}
}
