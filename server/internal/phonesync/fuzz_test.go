package phonesync_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

var fuzzedTables = []api.SyncTable{"time_entries", "pauses", "gps_fixes", "correction_requests", "other"}

// FuzzPayload sends a payload as a new record and over stored ones, for a new employee each time.
// In the payload, $assignment and $entry stand for valid ids.
func FuzzPayload(f *testing.F) {
	for tableIndex, payloads := range [][]string{
		{
			`{"assignmentId":"$assignment","siteId":null,"startedAt":"2027-01-12T07:00:00Z","stoppedAt":"2027-01-12T09:00:00.5+01:00","note":"a"}`,
			`{"assignmentId":"$assignment","startedAt":"1970-01-01T00:00:00Z","stoppedAt":"2099-12-31T23:59:59Z","note":"\u0000\ud800"}`,
			`{"assignmentId":"$assignment","startedAt":"0000-01-01T00:00:00+23:59","stoppedAt":"9999-12-31T23:59:59-23:59"}`,
		},
		{`{"timeEntryId":"$entry","startedAt":"2027-01-12T08:00:00Z","endedAt":"2027-01-12T07:00:00Z"}`},
		{
			`{"timeEntryId":"$entry","event":"start","capturedAt":"2027-01-12T07:00:00Z","lat":-90,"lng":5e-324,"accuracyM":1.7e308,"mocked":true}`,
			`{"timeEntryId":"$entry","event":"stop","capturedAt":"2027-01-12T07:00:00Z","lat":1e999,"LNG":"\u0000"}`,
		},
		{`{"timeEntryId":"$entry","assignmentId":"$assignment","reason":"forgot_stop","startedAt":"2027-01-12T07:00:00Z","stoppedAt":"2027-01-12T09:00:00Z"}`},
		{`null`, `[{"lat":1}]`, "\"\xff\""},
	} {
		for _, payload := range payloads {
			f.Add(uint8(tableIndex), payload)
		}
	}
	server := apitest.NewServer(f)

	f.Fuzz(func(t *testing.T, tableIndex uint8, payload string) {
		if !json.Valid([]byte(payload)) {
			t.Skip("a body that is not JSON is refused whole")
		}
		server.T = t
		server.Clock.Advance(time.Minute) // stays under the hourly limit on registrations
		day := server.RegisterCompany().AddWorkday("Ayşe Demir")
		ops := day.NewShiftOps()[:3]
		entryID, table := day.Record(ops...).ID, fuzzedTables[int(tableIndex)%len(fuzzedTables)]
		payload = strings.NewReplacer("$assignment", day.AssignmentID.String(), "$entry", entryID.String()).Replace(payload)
		var encodedOps []string
		for _, recordID := range []uuid.UUID{uuid.New(), ops[0].RecordID, ops[1].RecordID, ops[2].RecordID} {
			encodedOps = append(encodedOps, fmt.Sprintf(`{"id":%q,"table":%q,"recordId":%q,"payload":%s}`, uuid.New(), table, recordID, payload))
		}
		body := []byte(`{"deviceTime":"2027-01-12T07:00:00Z","ops":[` + strings.Join(encodedOps, ",") + `]}`)

		response := apitest.Decode[api.SyncResponse](day.Phone.Post("/sync", body))

		require.Len(t, response.Results, len(encodedOps))
		require.Equal(t, response, apitest.Decode[api.SyncResponse](day.Phone.Post("/sync", body)), "the replay's results differ")
		day.Phone.PullPlan()
		for _, path := range []string{"/time-entries", "/time-entries/" + entryID.String(), "/rejected-ops", "/correction-requests"} {
			day.Manager.Get(path).RequireSuccess()
		}
	})
}
