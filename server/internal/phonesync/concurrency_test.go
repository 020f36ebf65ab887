package phonesync_test

import (
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

const roundCount = 8

func runConcurrently(actions ...func()) {
	var group sync.WaitGroup
	for _, action := range actions {
		group.Go(action)
	}
	group.Wait()
}

// pushDuringUpdate lets a batch read, and holds its write until update has committed.
func pushDuringUpdate(t *testing.T, day *apitest.Workday, update string, ops ...apitest.Op) {
	tx := day.Server.HoldLocks(update)
	var push sync.WaitGroup
	push.Go(func() { day.Phone.PushAccepted(ops...) })
	day.Server.WaitUntilBlockedBy(tx)
	require.NoError(t, tx.Commit().Error)
	push.Wait()
}

func TestTheSameBatchAtOnceIsStoredOnce(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()

	runConcurrently(slices.Repeat([]func(){func() { day.Phone.PushAccepted(ops...) }}, roundCount)...)

	entry := day.Manager.GetTimeEntry(ops[0].RecordID)
	assert.Equal(t, 1, entry.Version)
	assert.Len(t, entry.GpsFixes, 4)
}

func TestOverlappingEntriesAtOnceAreBothFlagged(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	for round := range roundCount {
		startedAt := parseTime("08:00").AddDate(0, 0, -round)
		record := func() { day.Phone.RecordShift(day.AssignmentID, startedAt, startedAt.Add(time.Hour)) }

		runConcurrently(record, record)
	}

	assert.Equal(t, 2*roundCount, apitest.Decode[api.ReviewCounts](day.Manager.Get("/review-counts")).TimeEntries)
}

func TestACorrectionBesideASyncWinsAndKeepsTheDevicesStop(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	for round := range roundCount {
		startedAt := parseTime("08:00").AddDate(0, 0, -round)
		stoppedAt := startedAt.Add(2 * time.Hour)
		start := apitest.NewStartOp(day.AssignmentID, startedAt)
		day.Phone.PushAccepted(start)

		runConcurrently(
			func() { day.Phone.PushAccepted(start.With(object{"stoppedAt": stoppedAt})) },
			func() { day.Manager.CorrectTimeEntry(start.RecordID, startedAt, startedAt.Add(time.Hour)) },
		)

		entry := day.Manager.GetTimeEntry(start.RecordID)
		assert.Equal(t, 3600, entry.WorkedSeconds)
		keptStop := entry.History[0].Before.StoppedAt
		if keptStop == nil {
			keptStop = entry.History[1].DeviceRecord.EndedAt
		}
		assert.Equal(t, stoppedAt, *keptStop)
	}
}

func TestABatchSeesAPlanChangeBetweenItsReadAndItsWrite(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	start := day.NewStartOp("08:00")

	pushDuringUpdate(t, day, `WITH deleted AS (UPDATE assignments SET deleted_at = now())
		UPDATE employees SET plan_version = plan_version + 1`, start)

	assert.Equal(t, flags{"assignment_deleted"}, day.Manager.GetTimeEntry(start.RecordID).Flags)
}

func TestABatchSeesAnInvoiceBetweenItsReadAndItsWrite(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	entryID := day.RecordSpan("08:00", "10:00").ID

	pushDuringUpdate(t, day, "UPDATE time_entries SET invoiced_at = now()", apitest.NewPauseOp(entryID, parseTime("09:30")))

	assert.Equal(t, flags{"changed_after_invoice"}, day.Manager.GetTimeEntry(entryID).Flags)
}

func TestAnIDThatTwoEmployeesSendAtOnceGoesToOne(t *testing.T) {
	t.Parallel()
	first := apitest.NewWorkday(t)
	second := first.Manager.AddWorkday("Marek Nowak")
	for range roundCount {
		start := first.NewStartOp("08:00")
		statuses := make([]api.SyncStatus, 2)

		runConcurrently(
			func() { statuses[0] = first.Phone.Push(start).Results[0].Status },
			func() {
				statuses[1] = second.Phone.Push(start.With(object{"assignmentId": second.AssignmentID})).Results[0].Status
			},
		)

		assert.ElementsMatch(t, []api.SyncStatus{"accepted", "rejected"}, statuses)
	}
}
