package phoneplan_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestAnAssignmentNamesTheAbsenceOfItsDate(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)

	day.Manager.CreateAbsence(day.EmployeeID, api.AbsenceKindSick, "2027-01-04", "2027-01-12")

	assert.Equal(t, new(api.AbsenceKindSick), day.Phone.PullPlan().Assignments[0].Absence)
}

func TestAnAbsenceOfAnotherDateOrEmployeeIsNotNamed(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	colleague := day.Manager.AddWorkday("Marek Nowak")

	day.Manager.CreateAbsence(day.EmployeeID, api.AbsenceKindHoliday, "2027-01-13", "2027-01-15")
	day.Manager.CreateAbsence(colleague.EmployeeID, api.AbsenceKindSick, "2027-01-12", "2027-01-12")

	assert.Nil(t, day.Phone.PullPlan().Assignments[0].Absence)
}

func TestANewAbsenceNotifiesThePhone(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	client := createCachingClient(day)
	socket := day.Phone.OpenSocket("/plan/live")

	day.Manager.CreateAbsence(day.EmployeeID, api.AbsenceKindSick, "2027-01-12", "2027-01-12")

	socket.WaitForEvent(api.LiveEventTypePlanChanged)
	assert.Equal(t, http.StatusOK, client.Get(apitest.PlanPath).Status)
}

func TestAnAbsenceMovedToAColleagueChangesBothETags(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	colleague := day.Manager.AddWorkday("Marek Nowak")
	absence := day.Manager.CreateAbsence(day.EmployeeID, api.AbsenceKindSick, "2027-01-12", "2027-01-12")
	client, colleagueClient := createCachingClient(day), createCachingClient(colleague)

	body := object{"employeeId": colleague.EmployeeID, "kind": "sick", "firstDate": "2027-01-12", "lastDate": "2027-01-12"}
	day.Manager.Put("/absences/"+absence.ID.String(), body).RequireSuccess()

	assert.Equal(t, http.StatusOK, client.Get(apitest.PlanPath).Status)
	assert.Equal(t, http.StatusOK, colleagueClient.Get(apitest.PlanPath).Status)
}

func TestADeletedAbsenceChangesTheETag(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	absence := day.Manager.CreateAbsence(day.EmployeeID, api.AbsenceKindSick, "2027-01-12", "2027-01-12")
	client := createCachingClient(day)

	day.Manager.Delete("/absences/" + absence.ID.String()).RequireSuccess()

	assert.Equal(t, http.StatusOK, client.Get(apitest.PlanPath).Status)
}
