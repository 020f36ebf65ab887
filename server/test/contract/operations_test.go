// Package contract_test walks every operation of openapi.yaml, so that a new route is checked
// without being added here.
package contract_test

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"klarzeit/server"
	"klarzeit/server/internal/apitest"
)

const (
	managerScheme = "managerSession"
	phoneScheme   = "phoneToken"
)

type operation struct {
	*openapi3.Operation
	method, path string
	// securityScheme is empty for a public operation.
	securityScheme string
	parameters     openapi3.Parameters
	// bodySchema is nil unless the operation takes JSON.
	bodySchema *openapi3.Schema
}

func listOperations(t *testing.T) []operation {
	contract, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			listed := operation{Operation: definition, method: method, path: path, securityScheme: managerScheme}
			listed.parameters = slices.Concat(pathItem.Parameters, definition.Parameters)
			if definition.Security != nil {
				listed.securityScheme = ""
				for _, requirement := range *definition.Security {
					listed.securityScheme = slices.Collect(maps.Keys(requirement))[0]
				}
			}
			if body := definition.RequestBody; body != nil && body.Value.Content.Get("application/json") != nil {
				listed.bodySchema = body.Value.Content.Get("application/json").Schema.Value
			}
			operations = append(operations, listed)
		}
	}
	slices.SortFunc(operations, func(a, b operation) int { return strings.Compare(a.OperationID, b.OperationID) })
	return operations
}

// request holds an operation's parameters and top-level body fields by name.
type request struct {
	operation
	values map[string]any
}

// listInputs returns the schemas of the path parameters, query parameters and top-level body fields.
func (o operation) listInputs() (schemasByName map[string]*openapi3.Schema, requiredNames []string) {
	schemasByName = map[string]*openapi3.Schema{}
	for _, parameter := range o.parameters {
		if parameter.Value.In != openapi3.ParameterInHeader {
			schemasByName[parameter.Value.Name] = parameter.Value.Schema.Value
		}
		if parameter.Value.Required {
			requiredNames = append(requiredNames, parameter.Value.Name)
		}
	}
	if o.bodySchema != nil {
		for name, property := range o.bodySchema.Properties {
			schemasByName[name] = property.Value
		}
		requiredNames = append(requiredNames, o.bodySchema.Required...)
	}
	return schemasByName, requiredNames
}

// createRequest returns a valid request with the required inputs, which refer to owner's records.
func (o operation) createRequest(owner tenant) request {
	schemasByName, requiredNames := o.listInputs()
	created := request{operation: o, values: map[string]any{}}
	for _, name := range requiredNames {
		created.values[name] = o.createSample(name, schemasByName[name], owner)
	}
	return created
}

func (r request) with(name string, value any) request {
	r.values = maps.Clone(r.values)
	r.values[name] = value
	return r
}

func (r request) send(client *apitest.Client) apitest.Response {
	path, query, fields := r.path, url.Values{}, maps.Clone(r.values)
	for _, parameter := range r.parameters {
		name := parameter.Value.Name
		value, isSet := fields[name]
		delete(fields, name)
		if parameter.Value.In == openapi3.ParameterInPath {
			path = strings.Replace(path, "{"+name+"}", url.PathEscape(fmt.Sprint(value)), 1)
		} else if isSet {
			query.Set(name, fmt.Sprint(value))
		}
	}
	if r.bodySchema == nil {
		return client.Send(r.method, path+"?"+query.Encode(), nil)
	}
	return client.Send(r.method, path+"?"+query.Encode(), fields)
}
