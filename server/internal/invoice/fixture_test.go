package invoice_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/calendar"
)

var january = api.InvoicePeriod{PeriodFrom: "2027-01-01", PeriodTo: "2027-01-31"}

// fixture is a company on 2027-03-01 with one employee and one site at 25.00 an hour.
type fixture struct {
	*apitest.Manager
	t     *testing.T
	phone *apitest.Phone
	site  api.Site
}

func createFixtureWithoutDetails(t *testing.T) *fixture {
	server := apitest.NewServer(t, apitest.WithMail)
	server.Clock.Set(apitest.ParseInstant("2027-03-01T09:00:00+01:00"))
	manager := server.RegisterCompany()
	phone := manager.SignInPhone(manager.CreateEmployee("Ayşe Demir").ID)
	return &fixture{Manager: manager, t: t, phone: phone, site: manager.CreateSite("Büro Nord")}
}

// createFixture adds the billing details of the company and of the site's client.
func createFixture(t *testing.T) *fixture {
	f := createFixtureWithoutDetails(t)
	f.SetBillingDetails(f.site.ClientID)
	return f
}

func (f *fixture) updateCompany(fields apitest.Object) {
	f.Patch("/company", fields).RequireSuccess()
}

func (f *fixture) updateClient(fields apitest.Object) {
	f.Patch("/clients/"+f.site.ClientID.String(), fields).RequireSuccess()
}

func (f *fixture) updateSite(fields apitest.Object) {
	f.Patch("/sites/"+f.site.ID.String(), fields).RequireSuccess()
}

// parseWinterTime reads "2027-01-05 08:00" as Berlin's time before 28 March.
func parseWinterTime(literal string) time.Time {
	return apitest.ParseInstant(literal[:10] + "T" + literal[11:] + ":00+01:00")
}

// syncEntry sends an entry from the phone. A zero duration leaves it running.
func (f *fixture) syncEntry(site api.Site, start string, duration time.Duration) uuid.UUID {
	f.t.Helper()
	assignment := f.CreateAssignment(f.phone.EmployeeID, site.ID, apitest.Object{"date": start[:10]})
	startedAt := parseWinterTime(start)
	if duration > 0 {
		return f.phone.RecordShift(assignment.ID, startedAt, startedAt.Add(duration))
	}
	op := apitest.NewStartOp(assignment.ID, startedAt)
	f.phone.PushAccepted(op)
	return op.RecordID
}

func (f *fixture) recordEntry(start string, duration time.Duration) uuid.UUID {
	return f.syncEntry(f.site, start, duration)
}

func (f *fixture) correctEntry(id uuid.UUID, start string, duration time.Duration) {
	startedAt := parseWinterTime(start)
	f.CorrectTimeEntry(id, startedAt, startedAt.Add(duration))
}

func (f *fixture) postDraft(from, to calendar.Date) apitest.Response {
	return f.Post("/invoices", api.NewInvoice{ClientID: f.site.ClientID, PeriodFrom: from, PeriodTo: to})
}

func (f *fixture) createJanuaryDraft() api.Invoice {
	f.t.Helper()
	return apitest.Decode[api.Invoice](f.postDraft(january.PeriodFrom, january.PeriodTo))
}

// createDraftOfDay bills two hours on that day of January: 50.00 net.
func (f *fixture) createDraftOfDay(day int) api.Invoice {
	f.t.Helper()
	date := january.PeriodFrom.AddDays(day - 1)
	f.recordEntry(string(date)+" 08:00", 2*time.Hour)
	return apitest.Decode[api.Invoice](f.postDraft(date, date))
}

func getPath(invoice api.Invoice, suffix string) string {
	return "/invoices/" + invoice.ID.String() + suffix
}

func (f *fixture) postIssue(draft api.Invoice) apitest.Response {
	return f.Post(getPath(draft, "/issue"), nil)
}

func (f *fixture) issueDraft(draft api.Invoice) api.Invoice {
	f.t.Helper()
	return apitest.Decode[api.Invoice](f.postIssue(draft))
}

func (f *fixture) issueInvoiceOfDay(day int) api.Invoice {
	f.t.Helper()
	return f.issueDraft(f.createDraftOfDay(day))
}

func (f *fixture) cancelInvoice(invoice api.Invoice) api.Invoice {
	f.t.Helper()
	return apitest.Decode[api.Invoice](f.Post(getPath(invoice, "/cancel"), nil))
}

func (f *fixture) markPaid(invoice api.Invoice) api.Invoice {
	f.t.Helper()
	return apitest.Decode[api.Invoice](f.Put(getPath(invoice, "/payment"), api.InvoicePayment{PaidOn: "2027-03-01"}))
}

func (f *fixture) reloadInvoice(invoice api.Invoice) api.Invoice {
	f.t.Helper()
	return apitest.Decode[api.Invoice](f.Get(getPath(invoice, "")))
}

func (f *fixture) getReview(invoice api.Invoice) api.InvoiceReview {
	f.t.Helper()
	return apitest.Decode[api.InvoiceReview](f.Get(getPath(invoice, "/review")))
}

func (f *fixture) listInvoices(query string) api.InvoiceList {
	f.t.Helper()
	return apitest.Decode[api.InvoiceList](f.Get("/invoices" + query))
}

func (f *fixture) downloadFile(invoice api.Invoice, suffix string) []byte {
	f.t.Helper()
	return f.Get(getPath(invoice, suffix)).RequireSuccess().Body
}
