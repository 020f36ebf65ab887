package invoice_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
)

func listNumbers(list api.InvoiceList) []string {
	numbers := []string{}
	for _, invoice := range list.Items {
		if invoice.Number == nil {
			numbers = append(numbers, "draft")
		} else {
			numbers = append(numbers, *invoice.Number)
		}
	}
	return numbers
}

// createInvoiceOfEachStatus leaves 1 overdue, 2 due today, 3 paid, 4 cancelled by 5, and a draft.
func createInvoiceOfEachStatus(t *testing.T) *fixture {
	f := createFixture(t)
	f.createDraftOfDay(9)
	f.issueInvoiceOfDay(1)
	f.Server.Clock.Advance(24 * time.Hour)
	f.issueInvoiceOfDay(2)
	f.markPaid(f.issueInvoiceOfDay(3))
	f.cancelInvoice(f.issueInvoiceOfDay(4))
	f.Server.Clock.Advance(14 * 24 * time.Hour)
	return f
}

func TestListSumsDraftOpenAndOverdueInvoices(t *testing.T) {
	t.Parallel()
	f := createInvoiceOfEachStatus(t)

	assert.Equal(t, api.InvoiceTotals{
		DraftCount: 1, DraftCents: 5950, OpenCount: 2, OpenCents: 11900, OverdueCount: 1, OverdueCents: 5950,
	}, f.listInvoices("?filter=paid").Totals)
}

func TestListFiltersAndSearches(t *testing.T) {
	t.Parallel()
	f := createInvoiceOfEachStatus(t)

	for query, expectedNumbers := range map[string][]string{
		"filter=draft":              {"draft"},
		"filter=open":               {"2", "1"},
		"filter=overdue":            {"1"},
		"filter=paid":               {"3"},
		"filter=cancelled":          {"5", "4"},
		"filter=cancelled&search=5": {"5"},
		"filter=open&search=WEBER":  {"2", "1"},
		"search=%25":                {},
	} {
		assert.Equal(t, expectedNumbers, listNumbers(f.listInvoices("?"+query)), query)
	}
}

func TestPagesCoverEachInvoiceOnce(t *testing.T) {
	t.Parallel()
	f := createInvoiceOfEachStatus(t)

	first := f.listInvoices("?limit=3")
	second := f.listInvoices("?limit=3&cursor=" + *first.NextCursor)

	assert.Equal(t, []string{"draft", "5", "4"}, listNumbers(first))
	assert.Equal(t, []string{"3", "2", "1"}, listNumbers(second))
	assert.Nil(t, second.NextCursor)
}

func TestListRefusesAMalformedCursor(t *testing.T) {
	t.Parallel()
	createFixtureWithoutDetails(t).Get("/invoices?cursor=99999999999_x").RequireInvalid("cursor", "invalid")
}
