package document_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/invoice/document"
	"klarzeit/server/internal/pdf/pdftest"
)

func renderPDF(t *testing.T, source document.Document) []byte {
	zone, err := calendar.LoadZone("Europe/Berlin")
	require.NoError(t, err)
	file, err := source.RenderPDF(document.PDFOptions{Zone: zone})
	require.NoError(t, err)
	return file
}

func TestPDFHoldsTheMandatoryDetails(t *testing.T) {
	t.Parallel()
	text := pdftest.ReadText(t, renderPDF(t, createInvoice()))

	for _, expected := range []string{
		"Rheinglanz GmbH Rheinufer 5 50678 Köln", "Şükrü Yıldız Ring 7 01067 Dresden", "Steuernummer 214/5678/9012",
		"Rechnungsnummer RE-7", "Rechnungsdatum 01.02.2027", "Leistungszeitraum 01.01.2027 – 31.01.2027",
		"Gebäudereinigung: Büro Nord", "3,50 25,00 € 87,50 €",
		"Nettobetrag 87,50 € Umsatzsteuer 19 % 16,63 € Gesamtbetrag 104,13 €", "zwei Jahre aufbewahren",
	} {
		assert.Contains(t, text, expected)
	}
}

func TestPDFWithoutVATStatesTheReason(t *testing.T) {
	t.Parallel()
	for mode, expectedNote := range map[api.VatMode]string{
		api.VatModeSmallBusiness: "Steuerbefreiung für Kleinunternehmer (§ 19 UStG)",
		api.VatModeReverseCharge: "Steuerschuldnerschaft des Leistungsempfängers",
	} {
		text := pdftest.ReadText(t, renderPDF(t, createInvoiceWithoutVAT(mode)))

		assert.Contains(t, text, expectedNote)
		assert.NotContains(t, text, "Umsatzsteuer")
	}
}

func TestServiceRecordShowsLocalTimesAndAnOvernightEnd(t *testing.T) {
	t.Parallel()
	text := pdftest.ReadText(t, renderPDF(t, createInvoice()))

	assert.Contains(t, text, "Di, 05.01.2027 22:00 02:00 (06.01.2027) 0:30 3,50")
}

func TestLongServiceRecordContinuesOnAThirdPage(t *testing.T) {
	t.Parallel()
	invoice := createInvoice()
	invoice.Entries = slices.Repeat(invoice.Entries, 40)

	pages := pdftest.ReadPages(t, renderPDF(t, invoice))

	require.Len(t, pages, 3)
	assert.Contains(t, pages[2], "Pos. 1: Büro Nord (Fortsetzung)")
}

func TestPreviewIsMarkedOnEveryPage(t *testing.T) {
	t.Parallel()
	preview := createInvoice()
	preview.Number = ""

	pages := pdftest.ReadPages(t, renderPDF(t, preview))

	require.Len(t, pages, 2)
	for _, page := range pages {
		assert.Contains(t, page, "ENTWURF")
	}
}

func TestCancellationPDFNamesTheCancelledInvoice(t *testing.T) {
	t.Parallel()
	text := pdftest.ReadText(t, renderPDF(t, createCancellation()))

	assert.Contains(t, text, "Stornorechnung RE-7 Hiermit stornieren wir unsere Rechnung RE-3 vom 31.01.2027")
	assert.Contains(t, text, "Gesamtbetrag -104,13 €")
}

func TestForeignAddressNamesItsCountry(t *testing.T) {
	t.Parallel()
	invoice := createInvoice()
	invoice.Buyer.Address.CountryCode = "AT"

	assert.Contains(t, pdftest.ReadText(t, renderPDF(t, invoice)), "01067 Dresden Österreich")
}
