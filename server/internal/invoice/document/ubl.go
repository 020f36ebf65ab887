package document

import (
	"encoding/xml"

	"klarzeit/server/internal/calendar"
)

// The elements of UBL 2.1 that an XRechnung needs. The schema fixes the order of the fields.

type ublInvoice struct {
	XMLName            xml.Name        `xml:"urn:oasis:names:specification:ubl:schema:xsd:Invoice-2 Invoice"`
	AggregateNamespace string          `xml:"xmlns:cac,attr"`
	BasicNamespace     string          `xml:"xmlns:cbc,attr"`
	CustomizationID    string          `xml:"cbc:CustomizationID"`
	ProfileID          string          `xml:"cbc:ProfileID"`
	ID                 string          `xml:"cbc:ID"`
	IssueDate          calendar.Date   `xml:"cbc:IssueDate"`
	DueDate            *calendar.Date  `xml:"cbc:DueDate"`
	TypeCode           string          `xml:"cbc:InvoiceTypeCode"`
	Note               string          `xml:"cbc:Note,omitempty"`
	CurrencyCode       string          `xml:"cbc:DocumentCurrencyCode"`
	BuyerReference     string          `xml:"cbc:BuyerReference"`
	Period             ublPeriod       `xml:"cac:InvoicePeriod"`
	BillingReference   *ublReference   `xml:"cac:BillingReference"`
	Seller             ublParty        `xml:"cac:AccountingSupplierParty>cac:Party"`
	Buyer              ublParty        `xml:"cac:AccountingCustomerParty>cac:Party"`
	PaymentMeans       ublPaymentMeans `xml:"cac:PaymentMeans"`
	PaymentTerms       string          `xml:"cac:PaymentTerms>cbc:Note"`
	TaxTotal           ublTaxTotal     `xml:"cac:TaxTotal"`
	Totals             ublTotals       `xml:"cac:LegalMonetaryTotal"`
	Lines              []ublLine       `xml:"cac:InvoiceLine"`
}

type ublPeriod struct {
	StartDate calendar.Date `xml:"cbc:StartDate"`
	EndDate   calendar.Date `xml:"cbc:EndDate"`
}

type ublReference struct {
	Number    string        `xml:"cac:InvoiceDocumentReference>cbc:ID"`
	IssueDate calendar.Date `xml:"cac:InvoiceDocumentReference>cbc:IssueDate"`
}

type ublParty struct {
	Endpoint       ublEndpoint    `xml:"cbc:EndpointID"`
	Identification *ublIdentifier `xml:"cac:PartyIdentification"`
	Street         string         `xml:"cac:PostalAddress>cbc:StreetName"`
	City           string         `xml:"cac:PostalAddress>cbc:CityName"`
	PostalCode     string         `xml:"cac:PostalAddress>cbc:PostalZone"`
	CountryCode    string         `xml:"cac:PostalAddress>cac:Country>cbc:IdentificationCode"`
	TaxSchemes     []ublTaxScheme `xml:"cac:PartyTaxScheme"`
	Name           string         `xml:"cac:PartyLegalEntity>cbc:RegistrationName"`
	LegalNotice    string         `xml:"cac:PartyLegalEntity>cbc:CompanyLegalForm,omitempty"`
	Contact        *ublContact    `xml:"cac:Contact"`
}

type ublEndpoint struct {
	SchemeID string `xml:"schemeID,attr"`
	Address  string `xml:",chardata"`
}

type ublIdentifier struct {
	ID string `xml:"cbc:ID"`
}

type ublTaxScheme struct {
	CompanyID string `xml:"cbc:CompanyID"`
	SchemeID  string `xml:"cac:TaxScheme>cbc:ID"`
}

type ublContact struct {
	Name  string `xml:"cbc:Name"`
	Phone string `xml:"cbc:Telephone"`
	Email string `xml:"cbc:ElectronicMail"`
}

type ublPaymentMeans struct {
	Code      string      `xml:"cbc:PaymentMeansCode"`
	PaymentID string      `xml:"cbc:PaymentID,omitempty"`
	Account   *ublAccount `xml:"cac:PayeeFinancialAccount"`
}

type ublAccount struct {
	IBAN string `xml:"cbc:ID"`
	Name string `xml:"cbc:Name"`
}

type ublTaxTotal struct {
	TaxAmount         ublAmount      `xml:"cbc:TaxAmount"`
	TaxableAmount     ublAmount      `xml:"cac:TaxSubtotal>cbc:TaxableAmount"`
	CategoryTaxAmount ublAmount      `xml:"cac:TaxSubtotal>cbc:TaxAmount"`
	Category          ublTaxCategory `xml:"cac:TaxSubtotal>cac:TaxCategory"`
}

type ublTaxCategory struct {
	ID                  string `xml:"cbc:ID"`
	Percent             int    `xml:"cbc:Percent"`
	ExemptionReasonCode string `xml:"cbc:TaxExemptionReasonCode,omitempty"`
	ExemptionReason     string `xml:"cbc:TaxExemptionReason,omitempty"`
	SchemeID            string `xml:"cac:TaxScheme>cbc:ID"`
}

type ublTotals struct {
	LineSum ublAmount `xml:"cbc:LineExtensionAmount"`
	Net     ublAmount `xml:"cbc:TaxExclusiveAmount"`
	Gross   ublAmount `xml:"cbc:TaxInclusiveAmount"`
	Payable ublAmount `xml:"cbc:PayableAmount"`
}

type ublLine struct {
	ID          int            `xml:"cbc:ID"`
	Quantity    ublQuantity    `xml:"cbc:InvoicedQuantity"`
	Amount      ublAmount      `xml:"cbc:LineExtensionAmount"`
	Period      ublPeriod      `xml:"cac:InvoicePeriod"`
	Description string         `xml:"cac:Item>cbc:Description,omitempty"`
	Name        string         `xml:"cac:Item>cbc:Name"`
	TaxCategory ublTaxCategory `xml:"cac:Item>cac:ClassifiedTaxCategory"`
	Price       ublAmount      `xml:"cac:Price>cbc:PriceAmount"`
}

type ublQuantity struct {
	UnitCode string `xml:"unitCode,attr"`
	Value    string `xml:",chardata"`
}

type ublAmount struct {
	CurrencyID string `xml:"currencyID,attr"`
	Value      string `xml:",chardata"`
}
