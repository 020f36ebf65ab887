package company_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestUpdateKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	address := api.PostalAddress{Street: "Hohe Straße 1", PostalCode: "01067", City: "Dresden", CountryCode: "DE"}
	manager.Patch("/company", apitest.Object{"billingAddress": address, "smallBusiness": true}).RequireSuccess()

	manager.Patch("/company", apitest.Object{"smallBusiness": false}).RequireSuccess()

	stored := apitest.Decode[api.Company](manager.Get("/company"))
	assert.Equal(t, address, stored.BillingAddress)
	assert.False(t, stored.SmallBusiness)
}

func TestIdentifiersAreAcceptedAsPeopleTypeThem(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	updated := apitest.Decode[api.Company](manager.Patch("/company",
		apitest.Object{"iban": "de89 3704 0044 0532 0130 00", "vatId": "de 123.456.789"}))

	assert.Equal(t, "DE89370400440532013000", updated.Iban)
	assert.Equal(t, "DE123456789", updated.VatID)
}

func TestInvalidFieldChangesNothing(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	expected := apitest.Decode[api.Company](manager.Get("/company"))

	for field, value := range map[string]string{
		"iban":     "DE89370400440532013001",
		"vatId":    "DE12345",
		"email":    "Sabine <sabine@example.org>",
		"timeZone": "Europe/Köln",
		"nightEnd": "22:00",
	} {
		manager.Patch("/company", apitest.Object{"name": "Changed", field: value}).RequireInvalid(field, "invalid")
	}

	assert.Equal(t, expected, apitest.Decode[api.Company](manager.Get("/company")))
}

func TestInvoiceNumberStartIsFixedAfterTheFirstInvoice(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	require.NoError(t, server.DB.Exec("UPDATE companies SET last_invoice_number = 1").Error)

	manager.Patch("/company", apitest.Object{"invoiceNumberStart": 100}).RequireInvalid("invoiceNumberStart", "numbering_started")
}
