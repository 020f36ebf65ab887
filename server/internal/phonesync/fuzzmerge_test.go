package phonesync

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/timeentry"
)

// FuzzMerge needs no database, so it explores far more inputs than FuzzPayload. Every op gets a
// result, a rejected op is kept, and every entry is one that its table accepts.
func FuzzMerge(f *testing.F) {
	const id = `"00000000-0000-4000-8000-000000000001"`
	const envelope = `{"id":` + id + `,"recordId":` + id + `,"table":`
	f.Add([]byte(`[` +
		envelope + `"time_entries","payload":{"assignmentId":` + id + `,"startedAt":"2027-01-12T07:00:00Z","stoppedAt":"2027-01-12T09:00:00Z","note":"a\u0000"}},` +
		envelope + `"pauses","payload":{"timeEntryId":` + id + `,"startedAt":"2027-01-12T08:00:00Z","endedAt":"2027-01-12T08:15:00+01:00"}},` +
		envelope + `"gps_fixes","payload":{"timeEntryId":` + id + `,"event":"stop","capturedAt":"2027-01-12T09:00:00Z","lat":50.9,"lng":6.9,"accuracyM":1e2}},` +
		envelope + `"correction_requests","payload":{"assignmentId":` + id + `,"reason":"forgot_stop","startedAt":"2027-01-12T07:00:00Z","stoppedAt":"2027-01-12T10:00:00Z"}}]`))
	knownID := uuid.MustParse(id)
	now := time.Date(2027, time.January, 12, 19, 0, 0, 0, time.UTC)

	f.Fuzz(func(t *testing.T, encodedOps []byte) {
		var rawOps []json.RawMessage
		if json.Unmarshal(encodedOps, &rawOps) != nil {
			t.Skip("a body that is not JSON is refused whole")
		}
		received := batch{deviceTime: now}
		for _, raw := range rawOps {
			received.ops = append(received.ops, parseOp(raw))
		}
		stored := &snapshot{
			Assignments: []assignment{{ID: knownID, SiteID: knownID, Sites: []site{{ID: knownID, Lat: new(50.9), Lng: new(6.9), RadiusM: 200}}}},
			zone:        time.UTC,
		}

		results, changes := mergeBatch(received, stored, now)

		rejectedCount := 0
		for _, result := range results {
			require.True(t, result.Status.Valid())
			if result.Status == api.SyncStatusRejected {
				rejectedCount++
				require.True(t, api.RejectionCode(*result.Code).Valid())
			}
		}
		require.Len(t, changes.RejectedOps, rejectedCount)
		for _, entry := range changes.Entries {
			require.GreaterOrEqual(t, entry.WorkedSeconds, 0)
			require.WithinRange(t, entry.StartedAt, time.Unix(0, 0), timeentry.EndOfTime)
			require.Equal(t, entry.StoppedAt != nil, entry.Status == api.TimeEntryStatusDone)
			if entry.Note != nil {
				require.NotContains(t, *entry.Note, "\x00")
			}
		}
		_, err := json.Marshal(changes)
		require.NoError(t, err)
	})
}
