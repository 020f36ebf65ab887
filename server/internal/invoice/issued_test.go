package invoice_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestIssuedInvoiceAndItsFilesIgnoreLaterChanges(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	issued := f.issueInvoiceOfDay(5)
	pdfFile, xmlFile := f.downloadFile(issued, "/pdf"), f.downloadFile(issued, "/xrechnung")

	f.updateSite(apitest.Object{"name": "Anders", "hourlyRateCents": 9900, "rateValidFrom": "2027-01-01"})
	f.updateClient(apitest.Object{"name": "Anders"})
	f.updateCompany(apitest.Object{"name": "Anders", "smallBusiness": true})
	f.Server.Clock.Advance(time.Hour)

	assert.Equal(t, issued, f.reloadInvoice(issued))
	assert.Equal(t, pdfFile, f.downloadFile(issued, "/pdf"))
	assert.Equal(t, xmlFile, f.downloadFile(issued, "/xrechnung"))
}

func TestDatabaseRefusesToChangeAnIssuedInvoice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.cancelInvoice(f.issueInvoiceOfDay(5))

	for _, statement := range []string{
		"UPDATE invoices SET total_cents = 1",
		"UPDATE invoices SET lines = '[]'",
		"UPDATE invoices SET status = 'issued'",
		"DELETE FROM invoices",
		"UPDATE invoice_files SET pdf = ''",
		"DELETE FROM invoice_files",
	} {
		assert.ErrorContains(t, f.Server.DB.Exec(statement).Error, "an issued invoice is immutable", statement)
	}
}

func TestCorrectionAfterIssueIsVisibleBesideTheBilledTime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entryID := f.recordEntry("2027-01-05 08:00", 2*time.Hour)
	issued := f.issueDraft(f.createJanuaryDraft())

	f.correctEntry(entryID, "2027-01-05 08:00", time.Hour)

	entry := f.getReview(issued).Entries[0]
	assert.Equal(t, []int{7200, 3600}, []int{entry.WorkedSeconds, *entry.CurrentWorkedSeconds})
	assert.True(t, f.reloadInvoice(issued).HasChangedEntries)
}

func TestCancellationTakesTheNextNumber(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	invoices := []api.Invoice{f.issueInvoiceOfDay(1), f.issueInvoiceOfDay(2), f.issueInvoiceOfDay(3)}

	cancellation := f.cancelInvoice(invoices[1])

	assert.Equal(t, []string{"4", "5"}, []string{*cancellation.Number, *f.issueInvoiceOfDay(4).Number})
}

func TestCancellationNegatesTheInvoiceExactly(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordEntry("2027-01-05 08:00", 3*time.Hour+30*time.Minute)
	issued := f.issueDraft(f.createJanuaryDraft())
	f.updateCompany(apitest.Object{"smallBusiness": true})

	cancellation := f.cancelInvoice(issued)

	assert.Equal(t, -3.5, cancellation.Lines[0].Hours)
	assert.Equal(t, []int{-8750, -1663, -10413}, []int{cancellation.TotalCents, cancellation.VatCents, cancellation.GrossCents})
}

func TestCancellationAndInvoiceReferToEachOther(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	issued := f.markPaid(f.issueInvoiceOfDay(5))

	cancellation := f.cancelInvoice(issued)

	cancelled := f.reloadInvoice(issued)
	assert.Equal(t, api.InvoiceStatusCancelled, cancelled.Status)
	assert.Equal(t, &api.InvoiceReference{ID: cancellation.ID, Number: "2"}, cancelled.CancelledBy)
	assert.Equal(t, &api.InvoiceReference{ID: issued.ID, Number: "1"}, cancellation.Cancels)
}

func TestCancellingLetsACorrectedEntryBeBilledAgain(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entryID := f.recordEntry("2027-01-05 08:00", 2*time.Hour)
	issued := f.issueDraft(f.createJanuaryDraft())
	f.correctEntry(entryID, "2027-01-05 08:00", time.Hour)

	f.cancelInvoice(issued)

	replacement := f.issueDraft(f.createJanuaryDraft())
	assert.Equal(t, 2500, replacement.TotalCents)
	assert.False(t, replacement.HasChangedEntries)
}

func TestPaymentCanBeUndone(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	issued := f.issueInvoiceOfDay(5)
	require.Equal(t, api.InvoiceStatusPaid, f.markPaid(issued).Status)

	assert.Equal(t, issued, apitest.Decode[api.Invoice](f.Delete(getPath(issued, "/payment"))))
}

func TestPaymentRefusesAFutureDate(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	response := f.Put(getPath(f.issueInvoiceOfDay(5), "/payment"), api.InvoicePayment{PaidOn: "2027-03-02"})

	response.RequireInvalid("paidOn", "in_future")
}

type operation struct{ method, suffix string }

var (
	draftOperations      = []operation{{"PATCH", ""}, {"DELETE", ""}, {"POST", "/issue"}, {"GET", "/preview"}}
	receivableOperations = []operation{{"POST", "/cancel"}, {"PUT", "/payment"}, {"DELETE", "/payment"}}
	fileOperations       = []operation{{"GET", "/pdf"}, {"GET", "/xrechnung"}}
	sendOperation        = []operation{{"POST", "/send"}}
)

func (o operation) callAs(client *apitest.Client, invoice api.Invoice) apitest.Response {
	bodies := map[string]any{"PATCH": apitest.Object{}, "PUT": api.InvoicePayment{PaidOn: "2027-03-01"}}
	return client.Send(o.method, getPath(invoice, o.suffix), bodies[o.method])
}

func TestEachStatusRefusesTheOperationsOfTheOthers(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	draft, issued, cancelled := f.createDraftOfDay(1), f.issueInvoiceOfDay(2), f.issueInvoiceOfDay(3)
	cancellation := f.cancelInvoice(cancelled)
	expectedList := f.listInvoices("")

	for _, testCase := range []struct {
		invoice      api.Invoice
		operations   []operation
		expectedCode string
	}{
		{draft, slices.Concat(receivableOperations, fileOperations, sendOperation), "invoice_not_issued"},
		{issued, draftOperations, "invoice_not_draft"},
		{cancelled, slices.Concat(receivableOperations, sendOperation), "invoice_cancelled"},
		{cancellation, receivableOperations, "invoice_is_cancellation"},
	} {
		for _, operation := range testCase.operations {
			operation.callAs(f.Client, testCase.invoice).RequireError(http.StatusConflict, testCase.expectedCode)
		}
	}
	assert.Equal(t, expectedList, f.listInvoices(""))
}

func TestAnotherCompanyCannotReachAnInvoice(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	invoices := []api.Invoice{f.createDraftOfDay(1), f.issueInvoiceOfDay(2)}
	expectedList := f.listInvoices("")
	other := f.Server.RegisterCompany()
	readOperations := []operation{{"GET", ""}, {"GET", "/review"}}

	for _, invoice := range invoices {
		for _, operation := range slices.Concat(readOperations, draftOperations, receivableOperations, fileOperations, sendOperation) {
			operation.callAs(other.Client, invoice).RequireError(http.StatusNotFound, "not_found")
		}
	}
	assert.Equal(t, api.InvoiceList{Items: []api.Invoice{}}, apitest.Decode[api.InvoiceList](other.Get("/invoices")))
	assert.Equal(t, expectedList, f.listInvoices(""))
}

func TestAnotherCompanyCannotBillAClient(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordEntry("2027-01-05 08:00", time.Hour)
	other := f.Server.RegisterCompany()

	other.Post("/invoices", api.NewInvoice{ClientID: f.site.ClientID, PeriodFrom: "2027-01-01", PeriodTo: "2027-01-31"}).
		RequireError(http.StatusNotFound, "not_found")
	other.Post("/invoice-drafts", january).RequireSuccess()

	assert.Zero(t, f.Server.CountRows("invoices"))
}
