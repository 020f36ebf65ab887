package document_test

import (
	"encoding/xml"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/invoice/document"
)

type parsedXRechnung struct {
	TypeCode        string `xml:"InvoiceTypeCode"`
	BuyerReference  string `xml:"BuyerReference"`
	CancelledNumber string `xml:"BillingReference>InvoiceDocumentReference>ID"`
	SellerID        string `xml:"AccountingSupplierParty>Party>PartyIdentification>ID"`
	BuyerName       string `xml:"AccountingCustomerParty>Party>PartyLegalEntity>RegistrationName"`
	PaymentMeans    string `xml:"PaymentMeans>PaymentMeansCode"`
	VAT             string `xml:"TaxTotal>TaxAmount"`
	TaxCategory     string `xml:"TaxTotal>TaxSubtotal>TaxCategory>ID"`
	ExemptionReason string `xml:"TaxTotal>TaxSubtotal>TaxCategory>TaxExemptionReason"`
	Payable         string `xml:"LegalMonetaryTotal>PayableAmount"`
	Quantity        string `xml:"InvoiceLine>InvoicedQuantity"`
	Price           string `xml:"InvoiceLine>Price>PriceAmount"`
}

func parseXRechnung(t *testing.T, source document.Document) parsedXRechnung {
	file, err := source.RenderXRechnung()
	require.NoError(t, err)
	var parsed parsedXRechnung
	require.NoError(t, xml.Unmarshal(file, &parsed))
	return parsed
}

func TestXRechnungHoldsTheInvoicesFigures(t *testing.T) {
	t.Parallel()
	assert.Equal(t, parsedXRechnung{
		TypeCode: "380", BuyerReference: "-", SellerID: "214/5678/9012", BuyerName: "Şükrü Yıldız", PaymentMeans: "58",
		VAT: "16.63", TaxCategory: "S", Payable: "104.13", Quantity: "3.50", Price: "25.00",
	}, parseXRechnung(t, createInvoice()))
}

func TestXRechnungWithoutVATHasItsCategoryAndReason(t *testing.T) {
	t.Parallel()
	for mode, expectedCategory := range map[api.VatMode]string{api.VatModeSmallBusiness: "E", api.VatModeReverseCharge: "AE"} {
		parsed := parseXRechnung(t, createInvoiceWithoutVAT(mode))

		assert.Equal(t, []string{expectedCategory, "0.00"}, []string{parsed.TaxCategory, parsed.VAT})
		assert.Contains(t, parsed.ExemptionReason, "UStG")
	}
}

func TestCancellationIsACorrectedInvoiceWithNegativeQuantities(t *testing.T) {
	t.Parallel()
	parsed := parseXRechnung(t, createCancellation())

	assert.Equal(t, []string{"384", "RE-3"}, []string{parsed.TypeCode, parsed.CancelledNumber})
	assert.Equal(t, []string{"-3.50", "25.00", "-104.13"}, []string{parsed.Quantity, parsed.Price, parsed.Payable})
}

func TestXRechnungWithoutIBANNamesNoTransfer(t *testing.T) {
	t.Parallel()
	invoice := createInvoice()
	invoice.Seller.IBAN = ""

	assert.Equal(t, "1", parseXRechnung(t, invoice).PaymentMeans)
}

func TestMarkupInANameStaysTextInXML(t *testing.T) {
	t.Parallel()
	invoice := createInvoice()
	invoice.Buyer.Name = `<b>x</b> & "Söhne" ]]> 👍`

	assert.Equal(t, invoice.Buyer.Name, parseXRechnung(t, invoice).BuyerName)
}

func TestControlCharacterKeepsTheXMLWellFormed(t *testing.T) {
	t.Parallel()
	invoice := createInvoice()
	invoice.Buyer.Name = "Weber\x0b"

	assert.Equal(t, "Weber\uFFFD", parseXRechnung(t, invoice).BuyerName)
}
