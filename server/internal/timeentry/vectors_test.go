package timeentry_test

import (
	"encoding/json"
	"math/rand/v2"
	"os"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/timeentry"
)

// readVectors returns one list of the test vectors that the phone's tests read too.
func readVectors[T any](t *testing.T, listName string) []T {
	content, err := os.ReadFile("../../../common/test-vectors/timeEntries.json")
	require.NoError(t, err)
	var lists map[string]json.RawMessage
	require.NoError(t, json.Unmarshal(content, &lists))
	var vectors []T
	require.NoError(t, json.Unmarshal(lists[listName], &vectors))
	require.NotEmpty(t, vectors)
	return vectors
}

func TestWorkedTimeVectors(t *testing.T) {
	for _, vector := range readVectors[struct {
		Name                 string
		StartedAt, StoppedAt time.Time
		Pauses               []api.Pause
		ExpectedSeconds      int
	}](t, "workedTime") {
		var pauses []timeentry.Pause
		for _, pause := range vector.Pauses {
			pauses = append(pauses, timeentry.Pause{StartedAt: pause.StartedAt, EndedAt: pause.EndedAt})
		}

		assert.Equal(t, vector.ExpectedSeconds, timeentry.CalculateWorkedSeconds(vector.StartedAt, vector.StoppedAt, pauses), vector.Name)
	}
}

func TestDistanceVectors(t *testing.T) {
	for _, vector := range readVectors[struct {
		Name      string
		From, To  struct{ Lat, Lng float64 }
		ExpectedM float64
	}](t, "distance") {
		distanceM := timeentry.CalculateDistanceM(vector.From.Lat, vector.From.Lng, vector.To.Lat, vector.To.Lng)

		assert.InDelta(t, vector.ExpectedM, distanceM, 0.1, vector.Name)
	}
}

func TestGpsFlagVectors(t *testing.T) {
	for _, vector := range readVectors[struct {
		Name                 string
		HasCoordinates       bool
		DistanceM, AccuracyM *float64
		RadiusM              int
		ExpectedFlag         api.GpsFlag
	}](t, "gpsFlag") {
		flag := timeentry.ClassifyGpsFix(vector.HasCoordinates, vector.DistanceM, vector.AccuracyM, vector.RadiusM)

		assert.Equal(t, vector.ExpectedFlag, flag, vector.Name)
	}
}

func TestWorkedSecondsEqualACountOfUnpausedSeconds(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 0))
	generateInstant := func() time.Time { return time.Unix(random.Int64N(60), 0) }
	for range 2000 {
		startedAt, stoppedAt := generateInstant(), generateInstant()
		pauses := make([]timeentry.Pause, random.IntN(5))
		for index := range pauses {
			pauses[index].StartedAt = generateInstant()
			if random.IntN(5) > 0 {
				pauses[index].EndedAt = new(generateInstant())
			}
		}
		expectedSeconds := 0
		for second := startedAt; second.Before(stoppedAt); second = second.Add(time.Second) {
			if !slices.ContainsFunc(pauses, func(pause timeentry.Pause) bool {
				return !second.Before(pause.StartedAt) && (pause.EndedAt == nil || second.Before(*pause.EndedAt))
			}) {
				expectedSeconds++
			}
		}

		require.Equal(t, expectedSeconds, timeentry.CalculateWorkedSeconds(startedAt, stoppedAt, pauses))
	}
}
