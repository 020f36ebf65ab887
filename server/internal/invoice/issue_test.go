package invoice_test

import (
	"fmt"
	"maps"
	"net/http"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/calendar"
)

func TestIssuingAssignsNumberAndDates(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.updateCompany(apitest.Object{"invoiceNumberPrefix": "RE-", "invoiceNumberStart": 1042, "paymentTermDays": 10})
	f.Server.Clock.Set(apitest.ParseInstant("2027-03-01T23:30:00Z"))

	issued := f.issueInvoiceOfDay(5)

	assert.Equal(t, api.InvoiceStatusIssued, issued.Status)
	assert.Equal(t, "RE-1042", *issued.Number)
	assert.Equal(t, []calendar.Date{"2027-03-02", "2027-03-12"}, []calendar.Date{*issued.IssueDate, *issued.DueDate})
}

func TestIssuingNamesEachMissingDetail(t *testing.T) {
	t.Parallel()
	f := createFixtureWithoutDetails(t)
	draft := f.createDraftOfDay(5)

	refusal := f.postIssue(draft).RequireError(http.StatusConflict, "missing_details")

	assert.ElementsMatch(t, []string{
		"company.billingAddress.street", "company.billingAddress.postalCode", "company.billingAddress.city",
		"company.taxNumber", "company.email", "company.phone",
		"client.billingAddress.street", "client.billingAddress.postalCode", "client.billingAddress.city", "client.email",
	}, slices.Collect(maps.Keys(*refusal.Fields)))
	assert.Equal(t, draft, f.reloadInvoice(draft))
}

func TestVATIDReplacesTheTaxNumberAndIBANIsOptional(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.updateCompany(apitest.Object{"taxNumber": "", "vatId": "DE123456789", "iban": ""})

	assert.Equal(t, api.InvoiceStatusIssued, f.issueInvoiceOfDay(5).Status)
}

func TestReverseChargeRequiresTheClientsVATID(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.updateClient(apitest.Object{"reverseCharge": true})

	refusal := f.postIssue(f.createDraftOfDay(5)).RequireError(http.StatusConflict, "missing_details")

	assert.Equal(t, map[string]string{"client.vatId": "required"}, *refusal.Fields)
}

func TestIssuingAChangedDraftFailsOnceWithTheNewTotal(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		change        func(f *fixture, entryID uuid.UUID)
		expectedCents int
	}{
		"corrected entry": {func(f *fixture, id uuid.UUID) { f.correctEntry(id, "2027-01-05 08:00", 3*time.Hour) }, 10000},
		"moved entry":     {func(f *fixture, id uuid.UUID) { f.correctEntry(id, "2027-02-01 08:00", time.Hour) }, 2500},
		"voided entry":    {func(f *fixture, id uuid.UUID) { f.VoidTimeEntry(id) }, 2500},
		"late entry":      {func(f *fixture, _ uuid.UUID) { f.recordEntry("2027-01-07 08:00", time.Hour) }, 7500},
		"new rate": {func(f *fixture, _ uuid.UUID) {
			f.updateSite(apitest.Object{"hourlyRateCents": 3000, "rateValidFrom": "2027-01-01"})
		}, 6000},
		"new VAT mode": {func(f *fixture, _ uuid.UUID) { f.updateCompany(apitest.Object{"smallBusiness": true}) }, 5000},
	} {
		t.Run(name, func(t *testing.T) {
			f := createFixture(t)
			entryID := f.recordEntry("2027-01-05 08:00", time.Hour)
			f.recordEntry("2027-01-06 08:00", time.Hour)
			draft := f.createJanuaryDraft()
			testCase.change(f, entryID)

			refusal := f.postIssue(draft).RequireError(http.StatusConflict, "draft_changed")

			assert.EqualValues(t, testCase.expectedCents, (*refusal.Details)["totalCents"])
			issued := f.issueDraft(draft)
			assert.Equal(t, testCase.expectedCents, issued.TotalCents)
			assert.Equal(t, "1", *issued.Number)
		})
	}
}

func TestIssuingRefusesAVersionThatAnotherManagerReplaced(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	draft := f.createDraftOfDay(5)
	f.recordEntry("2027-01-05 12:00", time.Hour)
	f.Patch(getPath(draft, ""), apitest.Object{}).RequireSuccess()

	response := f.Post(getPath(draft, fmt.Sprint("/issue?version=", draft.Version)), nil)

	response.RequireError(http.StatusConflict, "draft_changed")
}

func TestIssuingRefusesAPeriodThatAnotherManagerChanged(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	draft := f.createDraftOfDay(5)
	f.Patch(getPath(draft, ""), apitest.Object{"periodFrom": "2026-11-01"}).RequireSuccess()

	response := f.Post(getPath(draft, fmt.Sprint("/issue?version=", draft.Version)), nil)

	response.RequireError(http.StatusConflict, "draft_changed")
}

func TestIssuingTakesTheCurrentNames(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	draft := f.createDraftOfDay(5)
	f.updateSite(apitest.Object{"name": "Büro West"})
	f.updateClient(apitest.Object{"name": "Weber & Partner"})

	issued := f.issueDraft(draft)

	assert.Equal(t, []string{"Weber & Partner", "Büro West"}, []string{issued.ClientName, issued.Lines[0].SiteName})
}

func TestIssuingRefusesADraftThatLostAllEntries(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entryID := f.recordEntry("2027-01-05 08:00", time.Hour)
	draft := f.createJanuaryDraft()
	f.VoidTimeEntry(entryID)
	f.postIssue(draft).RequireError(http.StatusConflict, "draft_changed")

	f.postIssue(draft).RequireError(http.StatusConflict, "nothing_to_bill")
}

func TestIssuingWaitsUntilOverlapsAreReviewed(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entryIDs := []uuid.UUID{f.recordEntry("2027-01-05 08:00", 2*time.Hour), f.recordEntry("2027-01-05 09:00", 2*time.Hour)}
	draft := f.createJanuaryDraft()

	f.postIssue(draft).RequireError(http.StatusConflict, "unreviewed_overlap")

	for _, id := range entryIDs {
		f.ReviewTimeEntry(id)
	}
	assert.Equal(t, "1", *f.issueDraft(draft).Number)
}

func TestIssuingRefusesANumberThatAnEarlierPrefixProduced(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.updateCompany(apitest.Object{"invoiceNumberPrefix": "R1"})
	issued := f.issueInvoiceOfDay(1)
	f.updateCompany(apitest.Object{"invoiceNumberPrefix": "R"})
	for day := 2; day <= 10; day++ {
		f.issueInvoiceOfDay(day)
	}

	refusal := f.postIssue(f.createDraftOfDay(11)).RequireError(http.StatusConflict, "invoice_number_taken")

	assert.Equal(t, *issued.Number, (*refusal.Details)["number"])
}

func TestConcurrentIssuesGetConsecutiveNumbers(t *testing.T) {
	t.Parallel()
	const draftCount = 20
	for _, instanceCount := range []int{1, 2} {
		t.Run(fmt.Sprint(instanceCount, " instances"), func(t *testing.T) {
			f := createFixture(t)
			servers := []*apitest.Server{f.Server, f.Server.StartSecondInstance()}[:instanceCount]
			drafts, expectedNumbers := make([]api.Invoice, draftCount), make([]string, draftCount)
			for index := range drafts {
				drafts[index], expectedNumbers[index] = f.createDraftOfDay(index+1), strconv.Itoa(index+1)
			}

			responses := make([]apitest.Response, draftCount)
			var group sync.WaitGroup
			for index, draft := range drafts {
				client := f.WithServer(servers[index%instanceCount])
				group.Go(func() { responses[index] = client.Post(getPath(draft, "/issue"), nil) })
			}
			group.Wait()

			var numbers []string
			for _, response := range responses {
				numbers = append(numbers, *apitest.Decode[api.Invoice](response).Number)
			}
			assert.ElementsMatch(t, expectedNumbers, numbers)
		})
	}
}
