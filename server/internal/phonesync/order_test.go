package phonesync_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

const seedCount = 12

// generateQueue returns what one phone queues for a few shifts. Its clock sometimes jumps back,
// and the last shift may stay open.
func generateQueue(random *rand.Rand, assignmentID uuid.UUID) (queue []apitest.Op) {
	instant := parseTime("00:00").AddDate(0, 0, -3)
	advance := func() time.Time {
		instant = instant.Add(time.Duration(random.IntN(240)-30) * time.Minute)
		return instant
	}
	for range 1 + random.IntN(3) {
		startedAt := advance()
		pauseBounds := make([]time.Time, 2*random.IntN(3))
		for index := range pauseBounds {
			pauseBounds[index] = advance()
		}
		queue = append(queue, apitest.NewShiftOps(assignmentID, startedAt, advance(), pauseBounds...)...)
	}
	for index, op := range queue {
		if op.Table == api.SyncTableGpsFixes && random.IntN(5) == 0 {
			queue[index] = op.With(object{"lat": lat500MNorth})
		}
	}
	return queue[:len(queue)-random.IntN(3)]
}

// pushShuffled sends every op up to three times, in random order and batches, until none is left.
func pushShuffled(random *rand.Rand, phone *apitest.Phone, ops []apitest.Op) {
	var pending []apitest.Op
	for _, op := range ops {
		pending = append(pending, slices.Repeat([]apitest.Op{op}, 1+random.IntN(3))...)
	}
	random.Shuffle(len(pending), func(i, j int) { pending[i], pending[j] = pending[j], pending[i] })
	for len(pending) > 0 {
		batchSize := min(len(pending), 1+random.IntN(8))
		batch := pending[:batchSize]
		pending = pending[batchSize:]
		for index, result := range phone.Push(batch...).Results {
			if result.Status == api.SyncStatusRetry {
				pending = append(pending, batch[index])
			}
		}
	}
}

// takeEntries returns all entries without what counts their writes, and then deletes them.
func takeEntries(t *testing.T, day *apitest.Workday) (entries []api.TimeEntry) {
	for _, summary := range apitest.Decode[api.TimeEntryPage](day.Manager.Get("/time-entries")).Items {
		entry := day.Manager.GetTimeEntry(summary.ID)
		entry.Version = 0
		entries = append(entries, entry)
	}
	for _, table := range []string{"pauses", "gps_fixes", "time_entries"} {
		require.NoError(t, day.Server.DB.Exec("DELETE FROM "+table).Error)
	}
	return entries
}

func TestAnyOrderAndDuplicationOfOpsGivesTheSameEntries(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	for seed := range uint64(seedCount) {
		random := rand.New(rand.NewPCG(seed, 0))
		queue := generateQueue(random, day.AssignmentID)
		day.Phone.PushAccepted(queue...)
		expectedEntries := takeEntries(t, day)
		require.NotEmpty(t, expectedEntries)

		pushShuffled(random, day.Phone, queue)

		require.Equal(t, expectedEntries, takeEntries(t, day), "seed %d", seed)
	}
}
