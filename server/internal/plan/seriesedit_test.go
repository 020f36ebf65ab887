package plan_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/apitest"
)

func (f fixture) summarizeJanuary() []string {
	return f.summarizeSchedule("2027-01-01", "2027-01-31")
}

func TestEditAppliesFromItsFirstDateOn(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()

	f.updateSeries(series.ID, object{"firstDate": "2027-01-20", "plannedStart": "09:00", "weekdays": []int{4}})

	assert.Equal(t, []string{"01-13 08:00 Ayşe Demir", "01-21 09:00 Ayşe Demir", "01-28 09:00 Ayşe Demir"}, f.summarizeJanuary())
}

func TestEditFarAheadKeepsTheValuesBeforeIt(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()

	f.updateSeries(series.ID, object{"firstDate": "2027-11-10", "plannedStart": "09:00"})

	assert.Equal(t, []string{"11-03 08:00 Ayşe Demir", "11-10 09:00 Ayşe Demir"}, f.summarizeSchedule("2027-11-01", "2027-11-14"))
}

func TestEditKeepsTheIdsThatOfflinePhonesHold(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()
	before := f.getOnlyAssignment("2027-01-20")

	f.updateSeries(series.ID, object{"employeeIds": []uuid.UUID{f.marekID}})

	after := f.getOnlyAssignment("2027-01-20")
	assert.Equal(t, before.ID, after.ID)
	assert.Equal(t, f.marekID, after.EmployeeID)
}

func TestEditKeepsTheAlternatingWeeks(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries(object{"intervalWeeks": 2})

	f.updateSeries(series.ID, object{"firstDate": "2027-01-20", "intervalWeeks": 2, "plannedStart": "09:00"})

	assert.Equal(t, []string{"01-13 08:00 Ayşe Demir", "01-27 09:00 Ayşe Demir"}, f.summarizeJanuary())
}

func TestEditLeavesThePastAlone(t *testing.T) {
	f := newFixture(t)
	pattern := object{"firstDate": "2027-01-05", "lastDate": "2027-01-19", "weekdays": []int{2}}
	series := f.createSeries(pattern)

	f.updateSeries(series.ID, apitest.MergeObjects(pattern, object{"plannedStart": "09:00", "weekdays": []int{1, 2}}))

	assert.Equal(t,
		[]string{"01-05 08:00 Ayşe Demir", "01-12 08:00 Ayşe Demir", "01-18 09:00 Ayşe Demir", "01-19 09:00 Ayşe Demir"},
		f.summarizeJanuary())
}

func TestOccurrenceThatWasStartedEarlyNeverChanges(t *testing.T) {
	f := newFixture(t)
	pattern := object{"firstDate": "2027-01-12", "weekdays": []int{2}, "plannedStart": "08:30"}
	series := f.createSeries(pattern)
	f.SignInPhone(f.ayseID).PushAccepted(apitest.NewStartOp(f.getOnlyAssignment("2027-01-12").ID, apitest.InitialTime))

	f.updateSeries(series.ID, apitest.MergeObjects(pattern, object{"employeeIds": []uuid.UUID{f.marekID}}))
	f.Delete(getSeriesPath(series.ID) + "?from=2027-01-12").RequireSuccess()

	assert.Equal(t, []string{"01-12 08:30 Ayşe Demir"}, f.summarizeJanuary())
}

func TestDeletedOccurrenceNeverComesBack(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()
	f.Delete(getAssignmentPath(f.getOnlyAssignment("2027-01-20").ID)).RequireSuccess()

	f.updateSeries(series.ID, object{"weekdays": []int{4}})
	f.updateSeries(series.ID, object{"employeeIds": []uuid.UUID{f.marekID}})

	assert.Equal(t, []string{"01-13 08:00 Marek Nowak", "01-27 08:00 Marek Nowak"}, f.summarizeJanuary())
}

func TestMovedOccurrenceStaysAndIsNotCreatedAgain(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()
	f.updateAssignment(f.getOnlyAssignment("2027-01-20").ID, object{"date": "2027-01-22"})

	f.updateSeries(series.ID, object{"plannedStart": "09:00"})

	assert.Equal(t, []string{"01-13 09:00 Ayşe Demir", "01-22 08:00 Ayşe Demir", "01-27 09:00 Ayşe Demir"}, f.summarizeJanuary())
}

func TestSubstituteStaysAndFollowsTheSeriesTimes(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries(object{"lastDate": "2027-01-20"})
	f.updateAssignment(f.getOnlyAssignment("2027-01-20").ID, object{"employeeId": f.marekID})

	f.updateSeries(series.ID, object{"lastDate": "2027-01-20", "plannedStart": "09:00"})

	assert.Equal(t, []string{"01-13 09:00 Ayşe Demir", "01-20 09:00 Marek Nowak"}, f.summarizeJanuary())
}

func TestCrewMemberWhoLeavesLosesOnlyTheirOccurrences(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries(object{"employeeIds": []uuid.UUID{f.ayseID, f.marekID}})

	f.updateSeries(series.ID, object{"employeeIds": []uuid.UUID{f.marekID}})

	remaining := f.getOnlyAssignment("2027-01-20")
	assert.Equal(t, f.marekID, remaining.EmployeeID)
	assert.Equal(t, 1, remaining.Version)
}

func TestEndingDeletesFollowingOccurrencesEvenEditedOnes(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()
	f.updateAssignment(f.getOnlyAssignment("2027-01-27").ID, object{"notes": "Windows"})

	f.Delete(getSeriesPath(series.ID) + "?from=2027-01-20").RequireSuccess()

	assert.Equal(t, []string{"01-13 08:00 Ayşe Demir"}, f.summarizeJanuary())
	assert.Empty(t, f.listDates("2027-11-01", "2027-11-30"))
}

func TestEndedSeriesCanBeResumed(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()
	f.Delete(getSeriesPath(series.ID) + "?from=2027-01-20").RequireSuccess()

	f.updateSeries(series.ID, object{})

	assert.Len(t, f.summarizeJanuary(), 3)
}

func TestStaleSeriesEditIsRefused(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()
	f.updateSeries(series.ID, object{"version": series.Version, "plannedStart": "09:00"})

	f.Put(getSeriesPath(series.ID), f.newSeriesBody(object{"version": series.Version})).
		RequireError(http.StatusConflict, "stale_version")

	assert.EqualValues(t, "09:00", f.getOnlyAssignment("2027-01-20").PlannedStart)
}

func TestASeriesWhoseSiteWasDeletedContinuesAtAnotherSite(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()
	f.Delete("/sites/" + f.siteID.String()).RequireSuccess()

	f.updateSeries(series.ID, object{"siteId": f.CreateSite("Neubau").ID})

	assert.Equal(t, []string{"2027-01-13", "2027-01-20"}, f.listDates("2027-01-11", "2027-01-24"))
}
