package plan_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestCreateAssignmentReturnsItsInstantsAndTrimmedNotes(t *testing.T) {
	f := newFixture(t)

	created := f.createAssignment(object{"notes": " Key at the desk "})

	assert.Equal(t, apitest.ParseWallTime("08:00"), created.StartsAt)
	assert.Equal(t, apitest.ParseWallTime("10:00"), created.EndsAt)
	assert.Equal(t, "Key at the desk", created.Notes)
	assert.Equal(t, created, f.getOnlyAssignment("2027-01-12"))
}

func TestCreateAssignmentAcceptsAPastDate(t *testing.T) {
	f := newFixture(t)

	created := f.createAssignment(object{"date": "2025-06-02"})

	assert.Equal(t, api.AssignmentStatusMissed, created.Status)
}

func TestOvernightAssignmentFollowsDaylightSaving(t *testing.T) {
	f := newFixture(t)
	for date, expectedHours := range map[string]float64{"2027-01-12": 8, "2027-03-27": 7, "2027-10-30": 9} {
		created := f.createAssignment(object{"date": date, "plannedStart": "22:00", "plannedEnd": "06:00"})

		assert.Equal(t, expectedHours, created.EndsAt.Sub(created.StartsAt).Hours(), date)
	}
}

func TestCreateAssignmentRefusals(t *testing.T) {
	f := newFixture(t)
	other := addFixture(f.Server)
	deletedSiteID := f.CreateSite("Closed").ID
	f.Delete("/sites/" + deletedSiteID.String()).RequireSuccess()
	f.deactivateEmployee(f.marekID)
	post := func(overrides object) apitest.Response {
		body := object{"employeeId": f.ayseID, "siteId": f.siteID, "date": "2027-01-12", "plannedStart": "08:00", "plannedEnd": "10:00"}
		return f.Post("/assignments", apitest.MergeObjects(body, overrides))
	}

	post(object{"plannedEnd": "08:00"}).RequireInvalid("plannedEnd", "equals_start")
	post(object{"plannedEnd": "24:00"}).RequireInvalid("plannedEnd", "invalid")
	post(object{"date": "2027-02-30"}).RequireInvalid("date", "invalid")
	post(object{"employeeId": f.marekID}).RequireInvalid("employeeId", "inactive")
	post(object{"employeeId": other.ayseID}).RequireError(http.StatusNotFound, "not_found")
	post(object{"siteId": other.siteID}).RequireError(http.StatusNotFound, "not_found")
	post(object{"siteId": deletedSiteID}).RequireError(http.StatusNotFound, "not_found")
	post(object{"notes": "a\x00b"}).RequireError(http.StatusBadRequest, "invalid_request")
	assert.Zero(t, f.Server.CountRows("assignments"))
}

func TestCreateAssignmentNotifiesThePhoneAndTheConsole(t *testing.T) {
	f := newFixture(t)
	phoneSocket, consoleSocket := f.SignInPhone(f.ayseID).OpenSocket("/plan/live"), f.OpenSocket("/live")

	f.createAssignment()

	phoneSocket.WaitForEvent(api.LiveEventTypePlanChanged)
	consoleSocket.WaitForEvent(api.LiveEventTypePlanChanged)
}
