package plan_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func (f fixture) findSubstitutes(assignmentID uuid.UUID) []api.Substitute {
	return apitest.Decode[api.SubstituteList](f.Get(getAssignmentPath(assignmentID) + "/substitutes")).Items
}

func listNames(substitutes []api.Substitute) (names []string) {
	for _, substitute := range substitutes {
		names = append(names, substitute.Employee.Name)
	}
	return names
}

func TestSubstitutesAreActivePresentAndFree(t *testing.T) {
	f := newFixture(t)
	f.deactivateEmployee(f.CreateEmployee("Inactive").ID)
	f.CreateAbsence(f.CreateEmployee("On holiday").ID, api.AbsenceKindHoliday, "2027-01-04", "2027-01-12")
	f.CreateAssignment(f.CreateEmployee("Busy").ID, f.siteID, object{"plannedStart": "09:59"})
	f.CreateAssignment(f.CreateEmployee("On nights").ID, f.siteID, object{"date": "2027-01-11", "plannedStart": "23:00"})
	f.CreateAssignment(f.marekID, f.siteID, object{"plannedStart": "10:00", "plannedEnd": "12:00"})

	assert.Equal(t, []string{"Marek Nowak"}, listNames(f.findSubstitutes(f.createAssignment().ID)))
}

func TestSubstitutesWhoKnowTheSiteComeFirstThenTheLeastPlanned(t *testing.T) {
	f := newFixture(t)
	f.CreateEmployee("Zofia Free")
	f.CreateAssignment(f.CreateEmployee("Anna Busy").ID, f.CreateSite("Hotel").ID, object{"date": "2027-01-14"})
	f.CreateAssignment(f.marekID, f.siteID, object{"date": "2027-01-11", "plannedEnd": "16:00"})

	names := listNames(f.findSubstitutes(f.createAssignment().ID))

	assert.Equal(t, []string{"Marek Nowak", "Zofia Free", "Anna Busy"}, names)
}

func TestSubstitutesWhoWouldRestLessThan11HoursComeLast(t *testing.T) {
	f := newFixture(t)
	f.CreateAssignment(f.marekID, f.siteID, object{"date": "2027-01-11", "plannedStart": "20:00", "plannedEnd": "21:01"})
	hotelID := f.CreateSite("Hotel").ID
	f.CreateAssignment(f.CreateEmployee("Rested").ID, hotelID, object{"date": "2027-01-11", "plannedStart": "18:00", "plannedEnd": "21:00"})
	f.CreateAssignment(f.CreateEmployee("Split shift").ID, hotelID, object{"plannedStart": "16:00", "plannedEnd": "20:00"})

	names := listNames(f.findSubstitutes(f.createAssignment().ID))

	assert.Equal(t, []string{"Rested", "Split shift", "Marek Nowak"}, names)
}

func TestSubstitutesWhoStartEarlyOnTheNextDayComeLast(t *testing.T) {
	f := newFixture(t)
	f.CreateAssignment(f.marekID, f.siteID, object{"date": "2027-01-13"})
	f.CreateAssignment(f.CreateEmployee("Rested").ID, f.siteID, object{"date": "2027-01-13", "plannedStart": "09:00", "plannedEnd": "15:00"})

	names := listNames(f.findSubstitutes(f.createAssignment(object{"plannedStart": "20:00", "plannedEnd": "22:00"}).ID))

	assert.Equal(t, []string{"Rested", "Marek Nowak"}, names)
}

func TestSubstitutesHoursCoverMondayToSunday(t *testing.T) {
	f := newFixture(t)
	for _, date := range []string{"2027-01-10", "2027-01-11", "2027-01-17", "2027-01-18"} {
		f.CreateAssignment(f.marekID, f.siteID, object{"date": date})
	}

	substitutes := f.findSubstitutes(f.createAssignment().ID)

	assert.Equal(t, 4*3600, substitutes[0].WeekPlannedSeconds)
}

func TestReassigningAnAbsentEmployeesAssignmentIsASubstitution(t *testing.T) {
	f := newFixture(t)
	f.createAbsence()

	covered := f.updateAssignment(f.createAssignment().ID, object{"employeeId": f.marekID})

	assert.False(t, covered.NeedsCover)
	assert.Equal(t, &f.ayseID, covered.SubstitutedEmployeeID)
}

func TestReassigningAPresentEmployeesAssignmentIsNoSubstitution(t *testing.T) {
	f := newFixture(t)

	reassigned := f.updateAssignment(f.createAssignment().ID, object{"employeeId": f.marekID})

	assert.Nil(t, reassigned.SubstitutedEmployeeID)
}

func TestSubstitutionForAnInactiveEmployeeCanBeUndone(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment()
	f.deactivateEmployee(f.ayseID)
	f.updateAssignment(created.ID, object{"employeeId": f.marekID})

	undone := f.updateAssignment(created.ID, object{"employeeId": f.ayseID})

	assert.True(t, undone.NeedsCover)
	assert.Nil(t, undone.SubstitutedEmployeeID)
}

func TestChangeIsDeliveredOnceThePhonePullsIt(t *testing.T) {
	f := newFixture(t)
	phone := f.SignInPhone(f.marekID)
	phone.PullPlan()

	reassigned := f.updateAssignment(f.createAssignment().ID, object{"employeeId": f.marekID})
	assert.False(t, reassigned.Delivered)

	phone.PullPlan()
	assert.True(t, f.getOnlyAssignment("2027-01-12").Delivered)
}

func TestAssignmentBeyondThePhonesRangeIsNotDelivered(t *testing.T) {
	f := newFixture(t)
	f.createAssignment(object{"date": "2027-02-15"})

	f.SignInPhone(f.ayseID).PullPlan()

	assert.False(t, f.getOnlyAssignment("2027-02-15").Delivered)
}
