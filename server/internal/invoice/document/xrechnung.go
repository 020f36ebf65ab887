package document

import (
	"cmp"
	"encoding/xml"
	"fmt"

	"klarzeit/server/internal/api"
)

const (
	customizationID = "urn:cen.eu:en16931:2017#compliant#urn:xeinkauf.de:kosit:xrechnung_3.0"
	profileID       = "urn:fdc:peppol.eu:2017:poacc:billing:01:1.0"

	typeCodeInvoice          = "380"
	typeCodeCorrectedInvoice = "384"
	paymentMeansUndefined    = "1"
	paymentMeansSEPATransfer = "58"
	currencyCode             = "EUR"
	unitCodeHour             = "HUR"
	endpointSchemeEmail      = "EM"
	taxSchemeVAT             = "VAT"
	taxSchemeTaxNumber       = "FC"
	// noBuyerReference fills the mandatory BT-10 (BR-DE-15) for a client that has given none.
	noBuyerReference = "-"
)

var (
	taxCategoryCodes = map[api.VatMode]string{
		api.VatModeStandard: "S", api.VatModeSmallBusiness: "E", api.VatModeReverseCharge: "AE",
	}
	exemptionReasonCodes = map[api.VatMode]string{api.VatModeReverseCharge: "VATEX-EU-AE"}
)

// RenderXRechnung returns an XRechnung 3.0 file in UBL syntax. A cancellation is a corrected
// invoice with negative quantities that refers to the original.
func (d Document) RenderXRechnung() ([]byte, error) {
	net, gross := toAmount(d.TotalCents), toAmount(d.GetGrossCents())
	invoice := ublInvoice{
		AggregateNamespace: "urn:oasis:names:specification:ubl:schema:xsd:CommonAggregateComponents-2",
		BasicNamespace:     "urn:oasis:names:specification:ubl:schema:xsd:CommonBasicComponents-2",
		CustomizationID:    customizationID,
		ProfileID:          profileID,
		ID:                 d.Number,
		IssueDate:          d.IssueDate,
		DueDate:            d.DueDate,
		TypeCode:           typeCodeInvoice,
		CurrencyCode:       currencyCode,
		BuyerReference:     cmp.Or(d.BuyerReference, noBuyerReference),
		Period:             ublPeriod{StartDate: d.PeriodFrom, EndDate: d.PeriodTo},
		Seller:             d.Seller.toUBL(),
		Buyer:              d.Buyer.toUBL(),
		PaymentMeans:       d.getPaymentMeans(),
		PaymentTerms:       d.getPaymentTerms(),
		TaxTotal:           d.getTaxTotal(),
		Totals:             ublTotals{LineSum: net, Net: net, Gross: gross, Payable: gross},
	}
	if d.Cancels != nil {
		invoice.TypeCode = typeCodeCorrectedInvoice
		invoice.BillingReference = &ublReference{Number: d.Cancels.Number, IssueDate: d.Cancels.IssueDate}
		invoice.Note = d.getIntroduction()
	}
	for index, line := range d.Lines {
		invoice.Lines = append(invoice.Lines, ublLine{
			ID:          index + 1,
			Quantity:    ublQuantity{UnitCode: unitCodeHour, Value: formatDecimal(line.HourHundredths)},
			Amount:      toAmount(line.AmountCents),
			Period:      ublPeriod{StartDate: line.FirstDate, EndDate: line.LastDate},
			Description: toSingleLine(line.SiteAddress),
			Name:        line.getItemName(),
			TaxCategory: d.getTaxCategory(),
			Price:       toAmount(line.RateCents),
		})
	}
	content, err := xml.MarshalIndent(invoice, "", "  ")
	return fmt.Appendf(nil, "%s%s\n", xml.Header, content), err
}

func (p Party) toUBL() ublParty {
	party := ublParty{
		Endpoint: ublEndpoint{SchemeID: endpointSchemeEmail, Address: p.Email},
		Street:   p.Address.Street, City: p.Address.City, PostalCode: p.Address.PostalCode, CountryCode: p.Address.CountryCode,
		Name: p.Name,
	}
	if p.VATID != "" {
		party.TaxSchemes = []ublTaxScheme{{CompanyID: p.VATID, SchemeID: taxSchemeVAT}}
	}
	return party
}

func (s Seller) toUBL() ublParty {
	party := s.Party.toUBL()
	party.LegalNotice = toSingleLine(s.LegalNotice)
	party.Contact = &ublContact{Name: s.Name, Phone: s.Phone, Email: s.Email}
	if s.TaxNumber != "" {
		party.TaxSchemes = append(party.TaxSchemes, ublTaxScheme{CompanyID: s.TaxNumber, SchemeID: taxSchemeTaxNumber})
	}
	if s.VATID == "" { // BR-CO-26 then needs another identifier of the seller
		party.Identification = &ublIdentifier{ID: s.TaxNumber}
	}
	return party
}

func (d Document) getPaymentMeans() ublPaymentMeans {
	if d.Cancels != nil || d.Seller.IBAN == "" {
		return ublPaymentMeans{Code: paymentMeansUndefined}
	}
	return ublPaymentMeans{
		Code: paymentMeansSEPATransfer, PaymentID: d.getTitle(), Account: &ublAccount{IBAN: d.Seller.IBAN, Name: d.Seller.Name},
	}
}

func (d Document) getTaxCategory() ublTaxCategory {
	return ublTaxCategory{ID: taxCategoryCodes[d.VATMode], Percent: d.GetVATPercent(), SchemeID: taxSchemeVAT}
}

func (d Document) getTaxTotal() ublTaxTotal {
	category := d.getTaxCategory()
	category.ExemptionReasonCode, category.ExemptionReason = exemptionReasonCodes[d.VATMode], vatNotes[d.VATMode]
	vat := toAmount(d.VATCents)
	return ublTaxTotal{TaxAmount: vat, TaxableAmount: toAmount(d.TotalCents), CategoryTaxAmount: vat, Category: category}
}

func toAmount(cents int) ublAmount {
	return ublAmount{CurrencyID: currencyCode, Value: formatDecimal(cents)}
}

func formatDecimal(hundredths int) string {
	if hundredths < 0 {
		return "-" + formatDecimal(-hundredths)
	}
	return fmt.Sprintf("%d.%02d", hundredths/100, hundredths%100)
}
