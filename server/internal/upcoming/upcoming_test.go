package upcoming_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

// fixture has one assignment that was due at 07:30 today, and two upcoming ones. The clock shows 08:00.
type fixture struct {
	*apitest.Manager
	employeeID, siteID, pastID, laterTodayID uuid.UUID
}

func createFixture(t *testing.T) fixture {
	f := fixture{Manager: apitest.NewServer(t).RegisterCompany()}
	f.employeeID, f.siteID = f.CreateEmployee("Anna").ID, f.CreateSite("Büro").ID
	f.pastID = f.CreateAssignment(f.employeeID, f.siteID, apitest.Object{"plannedStart": "07:30"}).ID
	f.laterTodayID = f.CreateAssignment(f.employeeID, f.siteID, apitest.Object{"plannedStart": "08:30"}).ID
	f.CreateAssignment(f.employeeID, f.siteID, apitest.Object{"date": "2027-01-13", "plannedStart": "05:00"})
	return f
}

func (f fixture) listAssignmentIDs() (ids []uuid.UUID) {
	require.NoError(f.Server.T, f.Server.DB.Table("assignments").Where("deleted_at IS NULL").Pluck("id", &ids).Error)
	return ids
}

func TestThePreviewCountsAssignmentsThatLieAhead(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	for _, path := range []string{"/employees/" + f.employeeID.String(), "/sites/" + f.siteID.String()} {
		assert.Equal(t, 2, apitest.Decode[api.DeletionPreview](f.Get(path+"/deletion-preview")).UpcomingAssignmentCount, path)
	}
}

func TestDeletingASiteDeletesOnlyItsUpcomingAssignments(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	otherID := f.CreateAssignment(f.employeeID, f.CreateSite("Praxis").ID, apitest.Object{"date": "2027-01-14"}).ID

	f.Delete("/sites/" + f.siteID.String()).RequireSuccess()

	assert.ElementsMatch(t, []uuid.UUID{f.pastID, otherID}, f.listAssignmentIDs())
}

func TestDeletingASiteKeepsAnAssignmentThatWasStartedEarly(t *testing.T) {
	t.Parallel()
	f := createFixture(t)
	now := f.Server.Clock.Now()
	f.SignInPhone(f.employeeID).Post("/sync", apitest.Object{"deviceTime": now, "ops": []apitest.Object{{
		"id": uuid.New(), "table": "time_entries", "recordId": uuid.New(), "createdAt": now,
		"payload": apitest.Object{"assignmentId": f.laterTodayID, "startedAt": now},
	}}}).RequireSuccess()

	f.Delete("/sites/" + f.siteID.String()).RequireSuccess()

	assert.ElementsMatch(t, []uuid.UUID{f.pastID, f.laterTodayID}, f.listAssignmentIDs())
}

func TestDeletingAnEmployeeKeepsTheirAssignments(t *testing.T) {
	t.Parallel()
	f := createFixture(t)

	f.Delete("/employees/" + f.employeeID.String()).RequireSuccess()

	assert.Len(t, f.listAssignmentIDs(), 3)
}
