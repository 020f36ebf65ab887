package plan_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func (f fixture) copyIntoWeek(date string) api.WeekCopyResult {
	return apitest.Decode[api.WeekCopyResult](f.Post("/schedule/copy-previous-week", object{"date": date}))
}

func TestCopyKeepsWeekdaysAndWallTimesAcrossDaylightSaving(t *testing.T) {
	f := newFixture(t)
	f.createAssignment(object{"date": "2027-03-22"})
	f.createAssignment(object{"date": "2027-03-28", "employeeId": f.marekID})

	result := f.copyIntoWeek("2027-03-31")

	assert.Equal(t, api.WeekCopyResult{CreatedCount: 2}, result)
	assert.Equal(t, []string{"03-29 08:00 Ayşe Demir", "04-04 08:00 Marek Nowak"}, f.summarizeSchedule("2027-03-29", "2027-04-04"))
}

func TestConcurrentCopiesAddOneWeek(t *testing.T) {
	f := newFixture(t)
	f.createAssignment()

	var group sync.WaitGroup
	for range 8 {
		group.Go(func() {
			assert.Equal(t, http.StatusOK, f.Post("/schedule/copy-previous-week", object{"date": "2027-01-18"}).Status)
		})
	}
	group.Wait()

	assert.Len(t, f.listAssignments("2027-01-19"), 1)
}

func TestSecondCopyLeavesAMovedCopyAlone(t *testing.T) {
	f := newFixture(t)
	f.createAssignment()
	f.copyIntoWeek("2027-01-18")
	f.updateAssignment(f.getOnlyAssignment("2027-01-19").ID, object{"date": "2027-01-20"})

	assert.Zero(t, f.copyIntoWeek("2027-01-18").CreatedCount)
}

func TestCopySkipsWhatWasPlannedByHand(t *testing.T) {
	f := newFixture(t)
	f.createAssignment()
	f.createAssignment(object{"date": "2027-01-19"})

	assert.Zero(t, f.copyIntoWeek("2027-01-18").CreatedCount)
}

func TestCopySkipsInactiveEmployeesAndDeletedSites(t *testing.T) {
	f := newFixture(t)
	f.createAssignment(object{"date": "2027-01-11"})
	f.CreateAssignment(f.marekID, f.CreateSite("Hotel").ID)
	f.deactivateEmployee(f.marekID)
	f.Delete("/sites/" + f.siteID.String()).RequireSuccess()

	assert.Equal(t, api.WeekCopyResult{SkippedCount: 2}, f.copyIntoWeek("2027-01-18"))
}

func TestCopySkipsASeries(t *testing.T) {
	f := newFixture(t)
	f.createSeries(object{"intervalWeeks": 2})

	assert.Equal(t, api.WeekCopyResult{}, f.copyIntoWeek("2027-01-18"))
}

func TestCopyGivesACoveredAssignmentToItsUsualEmployee(t *testing.T) {
	f := newFixture(t)
	f.CreateAbsence(f.ayseID, api.AbsenceKindSick, "2027-01-12", "2027-01-12")
	f.updateAssignment(f.createAssignment().ID, object{"employeeId": f.marekID})

	f.copyIntoWeek("2027-01-18")

	assert.Equal(t, []string{"01-19 08:00 Ayşe Demir"}, f.summarizeSchedule("2027-01-18", "2027-01-24"))
}
