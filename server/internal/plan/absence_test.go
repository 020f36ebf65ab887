package plan_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func (f fixture) newAbsenceBody(overrides ...object) object {
	return apitest.MergeObjects(object{"employeeId": f.ayseID, "kind": "sick", "firstDate": "2027-01-12", "lastDate": "2027-01-13"}, overrides...)
}

func (f fixture) createAbsence(overrides ...object) api.Absence {
	return apitest.Decode[api.Absence](f.Post("/absences", f.newAbsenceBody(overrides...)))
}

func TestOnlyStartableAssignmentsOfTheAbsenceNeedCover(t *testing.T) {
	f := newFixture(t)
	f.recordShift(f.createAssignment(object{"plannedStart": "06:00", "plannedEnd": "07:00"}).ID)
	for _, date := range []string{"2027-01-11", "2027-01-12", "2027-01-13", "2027-01-14"} {
		f.createAssignment(object{"date": date})
	}

	f.createAbsence(object{"firstDate": "2027-01-11"})

	var needsCover []bool
	for _, assignment := range f.getSchedule("2027-01-11", "2027-01-17").Assignments {
		needsCover = append(needsCover, assignment.NeedsCover)
	}
	assert.Equal(t, []bool{false, false, true, true, false}, needsCover)
}

func TestAbsenceCanBeExtended(t *testing.T) {
	f := newFixture(t)
	absence := f.createAbsence()

	updated := apitest.Decode[api.Absence](f.Put("/absences/"+absence.ID.String(), f.newAbsenceBody(object{"lastDate": "2027-01-19"})))

	assert.Equal(t, []api.Absence{updated}, f.getSchedule("2027-01-18", "2027-01-24").Absences)
}

func TestDeletedAbsenceNeedsNoCover(t *testing.T) {
	f := newFixture(t)
	f.createAssignment()

	f.Delete("/absences/" + f.createAbsence().ID.String()).RequireSuccess()

	assert.False(t, f.getOnlyAssignment("2027-01-12").NeedsCover)
}

func TestAbsenceRefusals(t *testing.T) {
	f := newFixture(t)
	other := addFixture(f.Server)
	absence := f.createAbsence()
	path := "/absences/" + absence.ID.String()
	post := func(overrides object) apitest.Response { return f.Post("/absences", f.newAbsenceBody(overrides)) }

	post(object{"firstDate": "2027-01-13"}).RequireError(http.StatusConflict, "absence_overlap")
	post(object{"lastDate": "2027-01-11"}).RequireInvalid("lastDate", "before_start")
	post(object{"lastDate": "2028-01-13"}).RequireInvalid("lastDate", "range_too_long")
	post(object{"employeeId": other.ayseID}).RequireError(http.StatusNotFound, "not_found")
	post(object{"employeeId": uuid.Nil}).RequireError(http.StatusNotFound, "not_found")
	f.Put(path, f.newAbsenceBody(object{"version": 2})).RequireError(http.StatusConflict, "stale_version")
	other.Put(path, other.newAbsenceBody()).RequireError(http.StatusNotFound, "not_found")
	other.Delete(path).RequireError(http.StatusNotFound, "not_found")
	assert.Equal(t, []api.Absence{absence}, f.getSchedule("2027-01-11", "2027-01-17").Absences)
}

func TestAbsenceIsFoundByItsID(t *testing.T) {
	f := newFixture(t)
	f.CreateAbsence(f.marekID, api.AbsenceKindSick, "2027-01-12", "2027-01-13")
	expected := f.CreateAbsence(f.ayseID, api.AbsenceKindHoliday, "2027-08-02", "2027-08-20")

	assert.Equal(t, expected, apitest.Decode[api.Absence](f.Get("/absences/"+expected.ID.String())))
}

func TestDeletedAbsenceIsNotFound(t *testing.T) {
	f := newFixture(t)
	path := "/absences/" + f.CreateAbsence(f.ayseID, api.AbsenceKindSick, "2027-01-12", "2027-01-13").ID.String()

	f.Delete(path).RequireSuccess()

	f.Get(path).RequireError(http.StatusNotFound, "not_found")
}
