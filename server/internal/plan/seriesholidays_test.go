package plan_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

var skippingHolidays = object{"skipHolidays": true}

func (f fixture) setCustomHolidays(dates ...string) {
	holidays := []object{}
	for _, date := range dates {
		holidays = append(holidays, object{"date": date, "name": "Betriebsfeier", "yearly": false})
	}
	f.Patch("/company", object{"customHolidays": holidays}).RequireSuccess()
}

func TestSeriesSkipsHolidaysOnlyOnRequest(t *testing.T) {
	f := newFixture(t)

	f.createSeries(object{"weekdays": []int{5}, "skipHolidays": true})
	f.createSeries(object{"weekdays": []int{5}, "employeeIds": []uuid.UUID{f.marekID}})

	assert.Equal(t, []string{"03-26 08:00 Marek Nowak"}, f.summarizeSchedule("2027-03-22", "2027-03-28"))
}

func TestSeriesFollowsAChangeOfTheCompanysHolidays(t *testing.T) {
	f := newFixture(t)
	f.createSeries(object{"weekdays": []int{1}, "skipHolidays": true})

	f.Patch("/company", object{"federalState": "BE"}).RequireSuccess()
	assert.Empty(t, f.listAssignments("2027-03-08"))

	f.Patch("/company", object{"federalState": "HH"}).RequireSuccess()
	assert.Len(t, f.listAssignments("2027-03-08"), 1)
}

func TestNewHolidayReachesThePhoneBeforeAManagerOpensThePlan(t *testing.T) {
	f := newFixture(t)
	f.createSeries(skippingHolidays)

	f.setCustomHolidays("2027-01-13")

	assert.Empty(t, f.SignInPhone(f.ayseID).PullPlan().Assignments)
}

func TestNewHolidayRemovesAnOccurrenceBeforeAFutureEdit(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries(skippingHolidays)
	f.updateSeries(series.ID, object{"firstDate": "2027-01-27", "plannedStart": "09:00", "skipHolidays": false})

	f.setCustomHolidays("2027-01-20", "2027-01-27")

	assert.Equal(t, []string{"01-13 08:00 Ayşe Demir", "01-27 09:00 Ayşe Demir"}, f.summarizeJanuary())
}

func TestNewHolidayKeepsAnOccurrenceBeforeTheEditThatSkipsHolidays(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries()
	f.updateSeries(series.ID, object{"firstDate": "2027-01-27", "skipHolidays": true})

	f.setCustomHolidays("2027-01-20", "2027-01-27")

	assert.Equal(t, []string{"01-13 08:00 Ayşe Demir", "01-20 08:00 Ayşe Demir"}, f.summarizeJanuary())
}

func TestRemovedHolidaysRestoreOccurrencesWithTheValuesOfTheirDates(t *testing.T) {
	f := newFixture(t)
	f.setCustomHolidays("2027-01-13", "2027-01-20", "2027-01-27")
	series := f.createSeries(skippingHolidays)
	f.updateSeries(series.ID, object{"firstDate": "2027-01-20", "employeeIds": []uuid.UUID{f.marekID}})
	f.updateSeries(series.ID, object{"firstDate": "2027-01-27", "plannedStart": "09:00"})

	f.setCustomHolidays()

	assert.Equal(t, []string{"01-13 08:00 Ayşe Demir", "01-20 08:00 Marek Nowak", "01-27 09:00 Ayşe Demir"}, f.summarizeJanuary())
}

func TestHolidayChangeIgnoresAnEditThatAnEarlierDatedOneReplaced(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries(skippingHolidays)
	f.updateSeries(series.ID, object{"firstDate": "2027-01-27", "plannedStart": "09:00"})
	f.updateSeries(series.ID, object{"firstDate": "2027-01-20", "plannedStart": "07:00"})
	f.updateSeries(series.ID, object{"firstDate": "2027-02-03"})

	f.setCustomHolidays("2027-01-13")

	assert.Equal(t, []string{"01-20 07:00 Ayşe Demir", "01-27 07:00 Ayşe Demir"}, f.summarizeJanuary())
}

func TestHolidayChangeRestoresNothingAfterTheSeriesEnd(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries(skippingHolidays)
	f.updateSeries(series.ID, object{"firstDate": "2027-02-03"})
	f.Delete(getSeriesPath(series.ID) + "?from=2027-01-27").RequireSuccess()

	f.setCustomHolidays("2027-01-13")

	assert.Equal(t, []string{"01-20 08:00 Ayşe Demir"}, f.summarizeJanuary())
}

func TestHolidayChangeRestoresNothingAtADeletedSite(t *testing.T) {
	f := newFixture(t)
	series := f.createSeries(skippingHolidays)
	f.updateSeries(series.ID, object{"firstDate": "2027-01-27", "siteId": f.CreateSite("Neubau").ID})
	f.Delete("/sites/" + f.siteID.String()).RequireSuccess()

	f.setCustomHolidays("2027-01-13")

	assert.Equal(t, []string{"01-27 08:00 Ayşe Demir"}, f.summarizeJanuary())
}

func TestNewHolidayRemovesAnOccurrenceBeforeAMoveToADeletedSite(t *testing.T) {
	f := newFixture(t)
	series, nextSiteID := f.createSeries(skippingHolidays), f.CreateSite("Neubau").ID
	f.updateSeries(series.ID, object{"firstDate": "2027-01-27", "siteId": nextSiteID})
	f.Delete("/sites/" + nextSiteID.String()).RequireSuccess()

	f.setCustomHolidays("2027-01-13")

	assert.Equal(t, []string{"01-20 08:00 Ayşe Demir"}, f.summarizeJanuary())
}
