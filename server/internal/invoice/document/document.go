// Package document renders an invoice as a PDF, as an XRechnung and as a mail. It calculates no
// amount, so all three show the same figures.
package document

import (
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
)

const standardVATPercent = 19

// Document is an invoice, a cancellation invoice or the preview of a draft.
type Document struct {
	Content
	Parties
	// Number is empty in a preview.
	Number    string
	IssueDate calendar.Date
	// A cancellation invoice has Cancels, and every other document has DueDate.
	DueDate *calendar.Date
	Cancels *Reference
}

// Reference identifies an issued invoice.
type Reference struct {
	Number    string
	IssueDate calendar.Date
}

// Content is what an invoice charges. Its fields are columns of invoices.
type Content struct {
	PeriodFrom calendar.Date
	PeriodTo   calendar.Date
	Lines      []Line      `gorm:"serializer:json"`
	Entries    []Entry     `gorm:"serializer:json"`
	VATMode    api.VatMode `gorm:"column:vat_mode"`
	// TotalCents is the net sum.
	TotalCents int
	VATCents   int `gorm:"column:vat_cents"`
}

// Line is one site at one rate.
type Line struct {
	SiteID         uuid.UUID     `json:"siteId"`
	SiteName       string        `json:"siteName"`
	SiteAddress    string        `json:"siteAddress"`
	FirstDate      calendar.Date `json:"firstDate"`
	LastDate       calendar.Date `json:"lastDate"`
	HourHundredths int           `json:"hourHundredths"`
	RateCents      int           `json:"rateCents"`
	AmountCents    int           `json:"amountCents"`
}

// Entry is a time entry as it is billed. It names no employee.
type Entry struct {
	ID            uuid.UUID     `json:"id"`
	LineIndex     int           `json:"lineIndex"`
	Date          calendar.Date `json:"date"`
	StartedAt     time.Time     `json:"startedAt"`
	StoppedAt     time.Time     `json:"stoppedAt"`
	WorkedSeconds int           `json:"workedSeconds"`
}

// Parties holds the names and addresses on an invoice.
type Parties struct {
	Seller         Seller `json:"seller"`
	Buyer          Party  `json:"buyer"`
	BuyerReference string `json:"buyerReference"`
}

// Party is the company or the client.
type Party struct {
	Name    string            `json:"name"`
	Address api.PostalAddress `json:"address"`
	VATID   string            `json:"vatId"`
	Email   string            `json:"email"`
}

// Seller is the company.
type Seller struct {
	Party
	TaxNumber string `json:"taxNumber"`
	IBAN      string `json:"iban"`
	Phone     string `json:"phone"`
	// LegalNotice is free text, such as the register entry and the managing directors.
	LegalNotice string `json:"legalNotice"`
}

// GetGrossCents returns the amount to pay.
func (c Content) GetGrossCents() int {
	return c.TotalCents + c.VATCents
}

// GetVATPercent returns the rate that VATMode charges.
func (c Content) GetVATPercent() int {
	if c.VATMode == api.VatModeStandard {
		return standardVATPercent
	}
	return 0
}

// HasTimes reports whether the entry is billed with these times.
func (e Entry) HasTimes(startedAt, stoppedAt time.Time, workedSeconds int) bool {
	return e.StartedAt.Equal(startedAt) && e.StoppedAt.Equal(stoppedAt) && e.WorkedSeconds == workedSeconds
}
