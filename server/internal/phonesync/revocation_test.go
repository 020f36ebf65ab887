package phonesync_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/employee"
)

func revokeCode(day *apitest.Workday) {
	day.Manager.Delete("/employees/" + day.EmployeeID.String() + "/code").RequireSuccess()
}

func TestAcceptanceCheck12ARevokedPhoneStillPushesItsQueue(t *testing.T) {
	t.Parallel()
	for name, revoke := range map[string]func(*apitest.Workday){
		"revoked code": revokeCode,
		"new code":     func(day *apitest.Workday) { day.Manager.IssueCode(day.EmployeeID) },
		"deactivated employee": func(day *apitest.Workday) {
			day.Manager.Patch("/employees/"+day.EmployeeID.String(), object{"active": false}).RequireSuccess()
		},
		"deleted employee": func(day *apitest.Workday) {
			day.Manager.Delete("/employees/" + day.EmployeeID.String()).RequireSuccess()
		},
	} {
		day := apitest.NewWorkday(t)
		start := day.NewStartOp("08:00")
		require.False(t, day.Phone.Push(start).AccessRevoked)
		revoke(day)

		response := day.Phone.Push(start.With(object{"stoppedAt": parseTime("10:00")}))

		assert.True(t, response.AccessRevoked, name)
		assert.Equal(t, []api.SyncStatus{"accepted"}, listStatuses(response), name)
		assert.Equal(t, flags{"after_revocation"}, day.Manager.GetTimeEntry(start.RecordID).Flags, name)
	}
}

func TestAReplayAfterRevocationAddsNoFlag(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	ops := day.NewShiftOps()
	day.Record(ops...)
	revokeCode(day)

	assert.Empty(t, day.Record(ops...).Flags)
}

func TestARevokedTokenEndsAfter30Days(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	revokeCode(day)
	day.Server.Clock.Advance(30 * 24 * time.Hour)
	require.True(t, day.Phone.Push().AccessRevoked)
	day.Server.Clock.Advance(time.Second)

	response := day.Phone.Post("/sync", object{"deviceTime": day.Server.Clock.Now(), "ops": day.NewShiftOps()})

	response.RequireError(http.StatusUnauthorized, "unauthenticated")
	assert.Zero(t, day.Server.CountRows("time_entries"))
}

func TestAnEmptyBatchCountsAsContactAndLeavesThePlanVersion(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	expectedVersion := day.Phone.PullPlan().Version
	day.Server.Clock.Advance(time.Hour)

	day.Phone.Push()

	found, err := employee.Find(day.Server.DB, day.Manager.CompanyID, day.EmployeeID)
	require.NoError(t, err)
	assert.Equal(t, day.Server.Clock.Now(), *found.LastContactAt)
	assert.Equal(t, expectedVersion, day.Phone.PullPlan().Version)
}
