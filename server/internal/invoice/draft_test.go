package invoice_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestDraftHoldsOnlyTheClientsDoneEntriesOfThePeriod(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	first, last := f.recordEntry("2027-01-01 00:00", time.Hour), f.recordEntry("2027-01-31 23:30", time.Hour)
	f.recordEntry("2026-12-31 22:00", time.Hour)
	f.recordEntry("2027-02-01 00:45", time.Hour)
	f.VoidTimeEntry(f.recordEntry("2027-01-10 08:00", time.Hour))
	f.syncEntry(f.CreateSite("Hotel", apitest.Object{"clientName": "Domblick"}), "2027-01-11 08:00", time.Hour)
	f.recordEntry("2027-01-12 08:00", 0)

	entries := f.getReview(f.createJanuaryDraft()).Entries

	require.Len(t, entries, 2)
	assert.Equal(t, []uuid.UUID{first, last}, []uuid.UUID{entries[0].ID, entries[1].ID})
	assert.Equal(t, "Ayşe Demir", entries[0].EmployeeName)
}

func TestEntriesOfADeletedEmployeeAndSiteStayBillable(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordEntry("2027-01-05 08:00", time.Hour)
	f.Delete("/employees/" + f.phone.EmployeeID.String()).RequireSuccess()
	f.Delete("/sites/" + f.site.ID.String()).RequireSuccess()

	assert.Equal(t, 2500, f.issueDraft(f.createJanuaryDraft()).TotalCents)
}

func TestDraftReservesItsEntries(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.createDraftOfDay(5)

	f.postDraft(january.PeriodFrom, january.PeriodTo).RequireError(http.StatusConflict, "nothing_to_bill")

	assert.Equal(t, 1, f.Server.CountRows("invoices"))
}

func TestDeletingADraftReleasesItsEntries(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Delete(getPath(f.createDraftOfDay(5), "")).RequireSuccess()

	assert.Equal(t, 5000, f.createJanuaryDraft().TotalCents)
}

func TestDraftRefusesAnInvalidPeriod(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.postDraft("2027-01-31", "2027-01-01").RequireInvalid("periodTo", "before_start")
	f.postDraft("2025-01-01", "2027-01-31").RequireInvalid("periodTo", "range_too_long")
}

func TestOneActionCreatesADraftForEachClientWithUnbilledTime(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordEntry("2027-01-05 08:00", time.Hour)
	f.syncEntry(f.CreateSite("Hotel", apitest.Object{"clientName": "Domblick"}), "2027-01-06 08:00", 2*time.Hour)
	f.CreateSite("Praxis", apitest.Object{"clientName": "Dr. Hoffmann"})

	drafts := apitest.Decode[api.InvoiceDraftList](f.Post("/invoice-drafts", january)).Items

	require.Len(t, drafts, 2)
	assert.Equal(t, []string{"Domblick", "Kanzlei Weber"}, []string{drafts[0].ClientName, drafts[1].ClientName})
	assert.Equal(t, drafts, f.listInvoices("").Items)
	assert.Empty(t, apitest.Decode[api.InvoiceDraftList](f.Post("/invoice-drafts", january)).Items)
}

func TestUnbilledTimeLeavesOutReservedEntries(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.createDraftOfDay(5)
	f.recordEntry("2027-01-06 08:00", 90*time.Minute)

	unbilled := apitest.Decode[api.UnbilledTimeList](f.Get("/unbilled-time?from=2027-01-01&to=2027-01-31"))

	expected := api.UnbilledTime{ClientID: f.site.ClientID, ClientName: "Kanzlei Weber", Hours: 1.5, TotalCents: 3750}
	assert.Equal(t, []api.UnbilledTime{expected}, unbilled.Items)
}

func TestStatementCountsDoNotDependOnTheNumberOfEntriesAndClients(t *testing.T) {
	t.Parallel()
	countStatements := func(clientCount int) []int {
		f := createFixture(t)
		for index := range clientCount {
			site := f.CreateSite("Büro", apitest.Object{"clientName": fmt.Sprint("Kunde ", index)})
			f.syncEntry(site, fmt.Sprintf("2027-01-1%d 08:00", index), time.Hour)
			f.recordEntry(fmt.Sprintf("2027-01-1%d 10:00", index), time.Hour)
		}
		var drafts []api.Invoice
		return []int{
			f.Server.CountStatements(func() { drafts = apitest.Decode[api.InvoiceDraftList](f.Post("/invoice-drafts", january)).Items }),
			f.Server.CountStatements(func() { f.listInvoices("") }),
			f.Server.CountStatements(func() { f.getReview(drafts[0]) }),
			f.Server.CountStatements(func() { f.issueDraft(drafts[0]) }),
		}
	}

	assert.Equal(t, countStatements(1), countStatements(6))
}

func TestDraftWarnsOfOpenEntries(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordEntry("2027-01-05 08:00", time.Hour)
	openID := f.recordEntry("2027-01-06 08:00", 0)

	assert.Equal(t, []uuid.UUID{openID}, f.getReview(f.createJanuaryDraft()).DraftCheck.OpenEntryIds)
}

func TestDraftWarnsOfFlaggedEntries(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordEntry("2027-01-05 08:00", time.Hour)
	f.recordEntry("2027-01-06 06:00", 15*time.Hour)

	entries := f.getReview(f.createJanuaryDraft()).Entries

	assert.Equal(t, []bool{false, true}, []bool{entries[0].NeedsReview, entries[1].NeedsReview})
}

func TestDraftWarnsOfACorrectionRequestInItsPeriod(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	entryID := f.recordEntry("2027-01-12 08:00", time.Hour)
	f.phone.PushAccepted(apitest.NewRequestOp(apitest.Object{"timeEntryId": entryID}, "08:00", "10:00"))

	assert.Zero(t, f.getReview(f.createDraftOfDay(13)).DraftCheck.PendingRequestCount)
	assert.Equal(t, 1, f.getReview(f.createJanuaryDraft()).DraftCheck.PendingRequestCount)
}

func TestDraftWarnsOfOlderUnbilledEntries(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordEntry("2026-12-20 08:00", time.Hour)
	f.recordEntry("2026-12-30 08:00", time.Hour)

	check := f.getReview(f.createDraftOfDay(5)).DraftCheck

	assert.Equal(t, 2, check.OlderEntryCount)
	assert.EqualValues(t, "2026-12-20", *check.OldestEntryDate)
}

func TestExtendingThePeriodAddsOlderEntries(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	f.recordEntry("2026-12-30 08:00", time.Hour)
	draft := f.createDraftOfDay(5)

	extended := apitest.Decode[api.Invoice](f.Patch(getPath(draft, ""), apitest.Object{"periodFrom": "2026-12-30"}))

	assert.Equal(t, 7500, extended.TotalCents)
	assert.Zero(t, f.getReview(extended).DraftCheck.OlderEntryCount)
}

func TestRefreshLocksAnEntryOutsideThePeriodInIDOrder(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	ids := []uuid.UUID{f.recordEntry("2027-01-05 08:00", time.Hour), f.recordEntry("2027-01-06 08:00", time.Hour)}
	slices.SortFunc(ids, func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	draft := f.createJanuaryDraft()
	f.correctEntry(ids[0], "2027-02-01 08:00", time.Hour)
	const lockSQL = "SELECT FROM time_entries WHERE id = '%s' FOR NO KEY UPDATE NOWAIT"
	correction := f.Server.HoldLocks(fmt.Sprintf(lockSQL, ids[0]))
	refreshed := make(chan apitest.Response, 1)
	go func() { refreshed <- f.Patch(getPath(draft, ""), apitest.Object{}) }()
	f.Server.WaitUntilBlockedBy(correction)

	require.NoError(t, correction.Exec(fmt.Sprintf(lockSQL, ids[1])).Error)

	require.NoError(t, correction.Commit().Error)
	assert.Equal(t, 2500, apitest.Decode[api.Invoice](<-refreshed).TotalCents)
}

func TestOutdatedDraftReportsItsCurrentTotal(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	draft := f.createDraftOfDay(5)
	require.Nil(t, f.getReview(draft).DraftCheck.CurrentGrossCents)

	f.recordEntry("2027-01-05 12:00", 2*time.Hour)

	assert.Equal(t, new(11900), f.getReview(draft).DraftCheck.CurrentGrossCents)
}
