package plan_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestDeletedAssignmentLeavesThePlanAndThePhone(t *testing.T) {
	f := newFixture(t)

	f.Delete(getAssignmentPath(f.createAssignment().ID)).RequireSuccess()

	assert.Empty(t, f.listAssignments("2027-01-12"))
	assert.Empty(t, f.SignInPhone(f.ayseID).PullPlan().Assignments)
}

func TestDeletingKeepsAndFlagsARunningEntry(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment()
	start := apitest.NewStartOp(created.ID, apitest.InitialTime)
	f.SignInPhone(f.ayseID).PushAccepted(start)

	f.Delete(getAssignmentPath(created.ID)).RequireSuccess()

	entry := f.GetTimeEntry(start.RecordID)
	assert.Equal(t, api.TimeEntryStatusRunning, entry.Status)
	assert.Equal(t, []api.TimeEntryFlag{api.TimeEntryFlagAssignmentDeleted}, entry.Flags)
}

func TestRestoringUndoesTheDeletionAndItsFlag(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment()
	entryID := f.recordShift(created.ID)
	f.Delete(getAssignmentPath(created.ID)).RequireSuccess()

	f.Post(getAssignmentPath(created.ID)+"/restore", nil).RequireSuccess()

	assert.Equal(t, created.ID, f.getOnlyAssignment("2027-01-12").ID)
	assert.Empty(t, f.GetTimeEntry(entryID).Flags)
}

func TestRestoringIsRefusedAtADeletedSite(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment(object{"date": "2027-01-13"})
	f.Delete("/sites/" + f.siteID.String()).RequireSuccess()

	f.Post(getAssignmentPath(created.ID)+"/restore", nil).RequireError(http.StatusNotFound, "not_found")

	assert.Empty(t, f.listAssignments("2027-01-13"))
}

func TestDeletedAssignmentCannotBeEdited(t *testing.T) {
	f := newFixture(t)
	path := getAssignmentPath(f.createAssignment().ID)
	f.Delete(path).RequireSuccess()

	f.Patch(path, object{"notes": "Changed"}).RequireError(http.StatusNotFound, "not_found")
}
