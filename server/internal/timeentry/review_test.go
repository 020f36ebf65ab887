package timeentry_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func getReviewCounts(manager *apitest.Manager) api.ReviewCounts {
	return apitest.Decode[api.ReviewCounts](manager.Get("/review-counts"))
}

func TestAReviewKeepsTheFlagsAndEntersTheHistoryOnce(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := day.RecordSpan("01:00", "19:00").ID
	day.Manager.ReviewTimeEntry(entryID)

	entry := day.Manager.ReviewTimeEntry(entryID)

	assert.False(t, entry.NeedsReview)
	assert.Equal(t, flags{"max_duration_exceeded"}, entry.Flags)
	require.Len(t, entry.History, 1)
	assert.Equal(t, api.HistoryEventKindReviewed, entry.History[0].Kind)
}

func TestAnOpenEntryNeedsReviewAfter14HoursWithoutAnyWrite(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	start := day.NewStartOp("06:00")
	day.Record(start, apitest.NewFixOp(start.RecordID, "start", parseTime("06:00")).With(object{"mocked": true}))
	day.Manager.ReviewTimeEntry(start.RecordID)
	require.Zero(t, getReviewCounts(day.Manager).TimeEntries)

	day.Server.Clock.Advance(time.Second)

	entry := listEntries(day.Manager, "needsReview=true").Items[0]
	assert.Equal(t, flags{"max_duration_exceeded", "mock_location"}, entry.Flags)
	assert.Equal(t, api.TimeEntryStatusRunning, entry.Status)
	assert.True(t, entry.NeedsReview)
}

func TestAnOverdueOpenEntryStaysReviewed(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := day.Record(day.NewStartOp("08:00")).ID
	day.Server.Clock.Advance(3 * time.Hour)

	assert.False(t, day.Manager.ReviewTimeEntry(entryID).NeedsReview)
	assert.Zero(t, getReviewCounts(day.Manager).TimeEntries)
}

func TestReviewCountsCoverOnlyTheCompany(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.RecordSpan("01:00", "19:00")
	request := func() apitest.Op {
		return apitest.NewRequestOp(object{"assignmentId": day.AssignmentID}, "08:00", "10:00")
	}
	rejected := func() apitest.Op { return apitest.NewStartOp(uuid.New(), parseTime("08:00")) }
	day.Phone.Push(request(), request(), rejected(), rejected(), rejected())

	assert.Equal(t, api.ReviewCounts{TimeEntries: 1, CorrectionRequests: 2, RejectedOps: 3}, getReviewCounts(day.Manager))
	assert.Zero(t, getReviewCounts(day.Server.RegisterCompany()))
}

func TestRejectedOpsOfOneBatchArePaged(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.Phone.Push(apitest.NewShiftOps(uuid.New(), parseTime("08:00"), parseTime("10:00"))...)
	listPage := func(query string) api.RejectedOpPage {
		return apitest.Decode[api.RejectedOpPage](day.Manager.Get("/rejected-ops?" + query))
	}

	first := listPage("limit=3")
	second := listPage("limit=3&cursor=" + *first.NextCursor)

	assert.Equal(t, listPage("").Items, append(first.Items, second.Items...))
	assert.Nil(t, second.NextCursor)
}

func TestAnotherCompanyCannotSeeOrDismissARejectedOp(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.Phone.Push(apitest.NewStartOp(uuid.New(), parseTime("08:00")))
	opID := apitest.Decode[api.RejectedOpPage](day.Manager.Get("/rejected-ops")).Items[0].ID
	stranger := day.Server.RegisterCompany()

	stranger.Post("/rejected-ops/"+opID.String()+"/dismiss", nil).RequireError(http.StatusNotFound, "not_found")

	assert.Empty(t, apitest.Decode[api.RejectedOpPage](stranger.Get("/rejected-ops")).Items)
	assert.Equal(t, 1, getReviewCounts(day.Manager).RejectedOps)
}

func TestACorrectionThatLeavesAnOverlapNeedsANewReview(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	day.RecordSpan("08:00", "10:00")
	entryID := day.RecordSpan("09:59", "12:00").ID
	day.Manager.ReviewTimeEntry(entryID)

	corrected := day.Manager.CorrectTimeEntry(entryID, apitest.ParseWallTime("08:00"), apitest.ParseWallTime("12:00"))

	assert.True(t, corrected.NeedsReview)
}
