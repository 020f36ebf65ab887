package contract_test

import (
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

// samplesByName holds the valid values that a schema alone doesn't suggest.
var samplesByName = map[string]any{
	"month":        "2027-01",
	"timeZone":     "Europe/Berlin",
	"plannedStart": "13:00",
	"plannedEnd":   "14:00",
	"startedAt":    "2027-01-11T06:00:00Z",
	"stoppedAt":    "2027-01-11T07:00:00Z",
	"pauses":       []any{},
	"ops":          []any{},
	"countryCode":  "DE",
}

var samplesByFormat = map[string]any{
	"date":          "2027-01-12",
	"date-time":     "2027-01-12T07:00:00Z",
	"email-address": "sample@example.org",
}

func holdsID(schema *openapi3.Schema) bool {
	return schema.Format == "uuid" || (schema.Items != nil && holdsID(schema.Items.Value))
}

func (o operation) createSample(name string, schema *openapi3.Schema, owner tenant) any {
	switch {
	case samplesByName[name] != nil:
		return samplesByName[name]
	case samplesByFormat[schema.Format] != nil:
		return samplesByFormat[schema.Format]
	case schema.Format == "uuid" && name == "id":
		return owner.getID(strings.Split(o.path, "/")[1])
	case schema.Format == "uuid":
		return owner.getID(resourcesByField[name])
	case len(schema.Enum) > 0:
		return schema.Enum[0]
	case schema.Type.Is(openapi3.TypeArray):
		return []any{o.createSample(name, schema.Items.Value, owner)}
	case schema.Type.Is(openapi3.TypeObject):
		sample := map[string]any{}
		for _, propertyName := range schema.Required {
			sample[propertyName] = o.createSample(propertyName, schema.Properties[propertyName].Value, owner)
		}
		return sample
	case schema.Type.Is(openapi3.TypeString):
		return "sample text"
	default:
		return 1
	}
}
