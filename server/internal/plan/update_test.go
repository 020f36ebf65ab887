package plan_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestUpdateAssignmentKeepsOmittedFields(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment(object{"notes": "Windows"})

	updated := f.updateAssignment(created.ID, object{"date": "2027-01-13"})

	assert.Equal(t, "Windows", updated.Notes)
	assert.Equal(t, []string{"01-13 08:00 Ayşe Demir"}, f.summarizeSchedule("2027-01-11", "2027-01-17"))
}

func TestAcceptanceCheck8MovedAssignmentReachesThePhone(t *testing.T) {
	f := newFixture(t)
	phone := f.SignInPhone(f.ayseID)
	created := f.createAssignment(object{"date": "2027-01-13"})
	cachingPhone := phone.WithHeader("If-None-Match", phone.Get(apitest.PlanPath).Header.Get("ETag"))

	f.updateAssignment(created.ID, object{"plannedStart": "14:00", "plannedEnd": "16:00"})

	pulled := apitest.Decode[api.Plan](cachingPhone.Get(apitest.PlanPath))
	assert.EqualValues(t, "14:00", pulled.Assignments[0].PlannedStart)
}

func TestReassigningRaisesThePreviousEmployeesPlanVersion(t *testing.T) {
	f := newFixture(t)
	phone := f.SignInPhone(f.ayseID)
	created := f.createAssignment()
	versionBefore := phone.PullPlan().Version

	f.updateAssignment(created.ID, object{"employeeId": f.marekID})

	assert.Greater(t, phone.PullPlan().Version, versionBefore)
}

func TestStaleEditIsRefused(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment()
	saved := f.updateAssignment(created.ID, object{"notes": "First", "version": created.Version})

	f.Patch(getAssignmentPath(created.ID), object{"notes": "Second", "version": created.Version}).
		RequireError(http.StatusConflict, "stale_version")
	f.Delete(getAssignmentPath(created.ID)+"?version=1").RequireError(http.StatusConflict, "stale_version")

	assert.Equal(t, saved, f.getOnlyAssignment("2027-01-12"))
}

func TestUpdateAssignmentRefusals(t *testing.T) {
	f := newFixture(t)
	other := addFixture(f.Server)
	created := f.createAssignment()
	path := getAssignmentPath(created.ID)

	f.Patch(path, object{"plannedStart": "10:00"}).RequireInvalid("plannedEnd", "equals_start")
	f.Patch(path, object{"employeeId": other.ayseID}).RequireError(http.StatusNotFound, "not_found")
	f.Patch(path, object{"siteId": other.siteID}).RequireError(http.StatusNotFound, "not_found")
	assert.Equal(t, created, f.getOnlyAssignment("2027-01-12"))
}

func TestAnotherCompanysAssignmentIsNotFound(t *testing.T) {
	f := newFixture(t)
	other := addFixture(f.Server)
	created := f.createAssignment()
	path := getAssignmentPath(created.ID)

	other.Patch(path, object{"notes": "Changed"}).RequireError(http.StatusNotFound, "not_found")
	other.Delete(path).RequireError(http.StatusNotFound, "not_found")
	other.Post(path+"/restore", nil).RequireError(http.StatusNotFound, "not_found")
	other.Get(path+"/substitutes").RequireError(http.StatusNotFound, "not_found")
	assert.Empty(t, other.listAssignments("2027-01-12"))
	assert.Equal(t, created, f.getOnlyAssignment("2027-01-12"))
}

func TestOfflinePhoneCanRecordAgainstAnEarlierEmployeeAndSite(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment()
	f.updateAssignment(created.ID, object{"employeeId": f.marekID, "siteId": f.CreateSite("Hotel").ID})
	f.updateAssignment(created.ID, object{"employeeId": f.CreateEmployee("Olena Koval").ID, "siteId": f.CreateSite("Kita").ID})
	start := apitest.NewStartOp(created.ID, apitest.InitialTime).With(object{"siteId": f.siteID})

	f.SignInPhone(f.ayseID).PushAccepted(start)

	assert.Equal(t, f.siteID, f.GetTimeEntry(start.RecordID).SiteID)
}

func TestReassigningFlagsARecordedEntryAndClearsItsReview(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment()
	entryID := f.recordShift(created.ID)
	f.ReviewTimeEntry(entryID)

	f.updateAssignment(created.ID, object{"employeeId": f.marekID})

	entry := f.GetTimeEntry(entryID)
	assert.Equal(t, []api.TimeEntryFlag{api.TimeEntryFlagAssignmentChanged}, entry.Flags)
	assert.Nil(t, entry.ReviewedAt)
	assert.Equal(t, f.ayseID, entry.EmployeeID)
}

func TestReviewStaysWhenAChangeAddsNoFlag(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment()
	entryID := f.recordShift(created.ID)
	f.updateAssignment(created.ID, object{"employeeId": f.marekID})
	f.ReviewTimeEntry(entryID)

	f.updateAssignment(created.ID, object{"siteId": f.CreateSite("Hotel").ID})

	assert.NotNil(t, f.GetTimeEntry(entryID).ReviewedAt)
}

func TestChangingTimesFlagsNoEntry(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment()
	entryID := f.recordShift(created.ID)

	f.updateAssignment(created.ID, object{"plannedEnd": "11:00"})

	assert.Empty(t, f.GetTimeEntry(entryID).Flags)
}
