package timeentry_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func listEntries(manager *apitest.Manager, query string) api.TimeEntryPage {
	return apitest.Decode[api.TimeEntryPage](manager.Get("/time-entries?" + query))
}

func listEntryIDs(manager *apitest.Manager, query string) (ids []uuid.UUID) {
	for _, entry := range listEntries(manager, query).Items {
		ids = append(ids, entry.ID)
	}
	return ids
}

func TestARowHasNamesAndPlannedBesideWorkedTime(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.Record(day.NewShiftOps()...)

	row := listEntries(day.Manager, "from=2027-01-12&to=2027-01-12").Items[0]

	assert.Equal(t, "Ayşe Demir", row.EmployeeName)
	assert.Equal(t, "Praxis am Park", row.SiteName)
	assert.Equal(t, &api.PlannedInterval{StartsAt: parseTime("08:00"), EndsAt: parseTime("10:00")}, row.Planned)
	assert.Equal(t, 6300, row.WorkedSeconds)
	assert.Equal(t, 900, row.PauseSeconds)
}

func TestEachFilterNarrowsTheList(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	colleague := day.Manager.AddWorkday("Marek Nowak")
	yesterday := parseTime("08:00").AddDate(0, 0, -1)
	yesterdayID := day.Phone.RecordShift(day.AssignmentID, yesterday, yesterday.Add(time.Hour))
	ownID, flaggedID := day.RecordSpan("08:00", "10:00").ID, colleague.RecordSpan("01:00", "19:00").ID

	for query, expectedIDs := range map[string][]uuid.UUID{
		"":                                      {ownID, flaggedID, yesterdayID},
		"from=2027-01-12":                       {ownID, flaggedID},
		"from=2027-01-04&to=2027-01-11":         {yesterdayID},
		"employeeId=" + day.EmployeeID.String(): {ownID, yesterdayID},
		"siteId=" + colleague.SiteID.String():   {flaggedID},
		"needsReview=true":                      {flaggedID},
		"needsReview=false":                     {ownID, flaggedID, yesterdayID},
		"invoiceId=" + uuid.NewString():         nil,
	} {
		assert.Equal(t, expectedIDs, listEntryIDs(day.Manager, query), query)
	}
}

func TestAnotherCompanySeesNoEntriesAndNoTotals(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.RecordSpan("08:00", "10:00")

	page := listEntries(day.Server.RegisterCompany(), "from=2027-01-12&to=2027-01-12&employeeId="+day.EmployeeID.String())

	assert.Equal(t, api.TimeEntryPage{Items: []api.TimeEntrySummary{}, Totals: &api.TimeEntryTotals{}}, page)
}

func TestPagesHoldEveryEntryOnceEvenWithEqualStarts(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	for _, start := range []string{"08:00", "08:00", "08:00", "00:30", "09:00"} {
		day.RecordSpan(start, "10:00")
	}

	var pagedIDs []uuid.UUID
	for query := "limit=2"; ; {
		page := listEntries(day.Manager, query)
		for _, entry := range page.Items {
			pagedIDs = append(pagedIDs, entry.ID)
		}
		if page.NextCursor == nil {
			break
		}
		query = "limit=2&cursor=" + *page.NextCursor
	}

	assert.Equal(t, listEntryIDs(day.Manager, ""), pagedIDs)
}

func TestTotalsCoverAllPagesAndNoVoidedEntry(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.RecordSpan("06:00", "07:00")
	day.RecordSpan("08:00", "10:00")
	day.Manager.VoidTimeEntry(day.RecordSpan("11:00", "15:00").ID)

	page := listEntries(day.Manager, "from=2027-01-11&to=2027-01-17&limit=1")

	assert.Equal(t, &api.TimeEntryTotals{EntryCount: 2, WorkedSeconds: 3 * 3600}, page.Totals)
}

func TestAListNamesAnInvalidParameter(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	manager.Get("/time-entries?from=2027-01-12&to=2027-01-11").RequireInvalid("to", "before_start")
	for _, path := range []string{"/time-entries", "/correction-requests", "/rejected-ops"} {
		manager.Get(path+"?cursor=0000-01-01_1_"+uuid.NewString()).RequireInvalid("cursor", "invalid")
	}
}

func TestListStatementsDoNotDependOnRows(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	addRows := func() {
		colleague := day.Manager.AddWorkday("Marek Nowak")
		ops := colleague.NewShiftOps()
		colleague.Phone.Push(append(ops, apitest.NewRequestOp(object{"timeEntryId": ops[0].RecordID}, "08:00", "11:00"), day.NewStartOp("08:00"))...)
	}
	countStatements := func() int {
		return day.Server.CountStatements(func() {
			for _, path := range []string{"/time-entries?from=2027-01-11&to=2027-01-17", "/correction-requests", "/rejected-ops"} {
				day.Manager.Get(path).RequireSuccess()
			}
		})
	}
	addRows()
	expectedCount := countStatements()

	for range 4 {
		addRows()
	}

	require.Equal(t, expectedCount, countStatements())
}
