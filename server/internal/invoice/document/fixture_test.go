package document_test

import (
	"time"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/invoice/document"
)

// createInvoice returns invoice RE-7 over 3.5 hours at 25.00, with 19 % VAT.
func createInvoice() document.Document {
	startedAt := time.Date(2027, 1, 5, 21, 0, 0, 0, time.UTC)
	return document.Document{
		Number: "RE-7", IssueDate: "2027-02-01", DueDate: new(calendar.Date("2027-02-15")),
		Content: document.Content{
			PeriodFrom: "2027-01-01", PeriodTo: "2027-01-31", VATMode: api.VatModeStandard, TotalCents: 8750, VATCents: 1663,
			Lines: []document.Line{{
				SiteName: "Büro Nord", SiteAddress: "Hohe Straße 12, 50667 Köln", FirstDate: "2027-01-05", LastDate: "2027-01-05",
				HourHundredths: 350, RateCents: 2500, AmountCents: 8750,
			}},
			Entries: []document.Entry{{
				Date: "2027-01-05", StartedAt: startedAt, StoppedAt: startedAt.Add(4 * time.Hour), WorkedSeconds: 12600,
			}},
		},
		Parties: document.Parties{
			Seller: document.Seller{
				Party: document.Party{
					Name: "Rheinglanz GmbH", Email: "buero@rheinglanz.example",
					Address: api.PostalAddress{Street: "Rheinufer 5", PostalCode: "50678", City: "Köln", CountryCode: "DE"},
				},
				TaxNumber: "214/5678/9012", IBAN: "DE02120300000000202051", Phone: "0221 123456",
			},
			Buyer: document.Party{
				Name: "Şükrü Yıldız", Email: "rechnung@yildiz.example",
				Address: api.PostalAddress{Street: "Ring 7", PostalCode: "01067", City: "Dresden", CountryCode: "DE"},
			},
		},
	}
}

func createInvoiceWithoutVAT(mode api.VatMode) document.Document {
	invoice := createInvoice()
	invoice.VATMode, invoice.VATCents, invoice.Buyer.VATID = mode, 0, "DE123456789"
	return invoice
}

func createCancellation() document.Document {
	cancellation := createInvoice()
	cancellation.Cancels = &document.Reference{Number: "RE-3", IssueDate: "2027-01-31"}
	cancellation.DueDate, cancellation.Entries = nil, nil
	cancellation.Lines[0].HourHundredths, cancellation.Lines[0].AmountCents = -350, -8750
	cancellation.TotalCents, cancellation.VATCents = -8750, -1663
	return cancellation
}
