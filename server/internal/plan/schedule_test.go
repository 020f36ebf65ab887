package plan_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestStatusWithoutAnEntryFollowsTheClock(t *testing.T) {
	f := newFixture(t)
	f.createAssignment()
	for instant, expectedStatus := range map[string]api.AssignmentStatus{
		"2027-01-12T08:09:59+01:00": api.AssignmentStatusPlanned,
		"2027-01-12T08:10:00+01:00": api.AssignmentStatusLate,
		"2027-01-12T23:59:59+01:00": api.AssignmentStatusLate,
		"2027-01-13T00:00:00+01:00": api.AssignmentStatusMissed,
	} {
		f.Server.Clock.Set(apitest.ParseInstant(instant))

		assert.Equal(t, expectedStatus, f.getOnlyAssignment("2027-01-12").Status, instant)
	}
}

func TestOvernightAssignmentIsMissedOnlyAfterItsEnd(t *testing.T) {
	f := newFixture(t)

	ongoing := f.createAssignment(object{"date": "2027-01-11", "plannedStart": "22:00", "plannedEnd": "08:01"})
	ended := f.createAssignment(object{"date": "2027-01-11", "plannedStart": "22:00", "plannedEnd": "08:00"})

	assert.Equal(t, api.AssignmentStatusLate, ongoing.Status)
	assert.Equal(t, api.AssignmentStatusMissed, ended.Status)
}

func TestStatusFollowsTheEntry(t *testing.T) {
	f := newFixture(t)
	phone := f.SignInPhone(f.ayseID)
	start := apitest.NewStartOp(f.createAssignment().ID, apitest.ParseWallTime("07:00"))

	phone.PushAccepted(start)
	assert.Equal(t, api.AssignmentStatusRunning, f.getOnlyAssignment("2027-01-12").Status)
	phone.PushAccepted(apitest.NewPauseOp(start.RecordID, apitest.ParseWallTime("07:30")))
	assert.Equal(t, api.AssignmentStatusPaused, f.getOnlyAssignment("2027-01-12").Status)
	phone.PushAccepted(start.With(object{"stoppedAt": apitest.ParseWallTime("07:45")}))
	assert.Equal(t, api.AssignmentStatusDone, f.getOnlyAssignment("2027-01-12").Status)
}

func TestVoidedEntryDoesNotCount(t *testing.T) {
	f := newFixture(t)

	f.VoidTimeEntry(f.recordShift(f.createAssignment().ID))

	assert.Equal(t, api.AssignmentStatusPlanned, f.getOnlyAssignment("2027-01-12").Status)
}

func TestPreviousEmployeesEntryDoesNotCount(t *testing.T) {
	f := newFixture(t)
	created := f.createAssignment()
	f.recordShift(created.ID)

	reassigned := f.updateAssignment(created.ID, object{"employeeId": f.marekID})

	assert.Equal(t, api.AssignmentStatusPlanned, reassigned.Status)
}

func TestOverlapsAreMarkedPerEmployee(t *testing.T) {
	f := newFixture(t)
	f.createAssignment(object{"plannedStart": "06:00", "plannedEnd": "12:00"})
	f.createAssignment(object{"plannedStart": "07:00", "plannedEnd": "08:00"})
	f.createAssignment(object{"plannedStart": "09:00", "plannedEnd": "10:00", "employeeId": f.marekID})
	f.createAssignment(object{"plannedStart": "11:00", "plannedEnd": "13:00"})
	f.createAssignment(object{"plannedStart": "13:00", "plannedEnd": "14:00"})

	var overlaps []bool
	for _, assignment := range f.listAssignments("2027-01-12") {
		overlaps = append(overlaps, assignment.Overlapping)
	}

	assert.Equal(t, []bool{true, true, false, true, false}, overlaps)
}

func TestOverlapIsFoundAcrossTheWeeksBoundary(t *testing.T) {
	f := newFixture(t)
	f.createAssignment(object{"date": "2027-01-17", "plannedStart": "22:00", "plannedEnd": "09:00"})

	created := f.createAssignment(object{"date": "2027-01-18"})

	assert.True(t, created.Overlapping)
	assert.True(t, f.getOnlyAssignment("2027-01-18").Overlapping)
}

func TestScheduleListsAnInactiveEmployeeOnlyWhereReferredTo(t *testing.T) {
	f := newFixture(t)
	f.createAssignment()

	f.deactivateEmployee(f.ayseID)

	assert.Len(t, f.getSchedule("2027-01-11", "2027-01-17").Employees, 2)
	assert.Len(t, f.getSchedule("2027-01-18", "2027-01-24").Employees, 1)
}

func TestScheduleListsHolidays(t *testing.T) {
	f := newFixture(t)

	holidays := f.getSchedule("2027-03-22", "2027-03-28").Holidays

	assert.Equal(t, []api.ScheduleHoliday{{Date: "2027-03-26", Name: "Karfreitag"}}, holidays)
}

func TestEmptyScheduleHasEmptyLists(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	body := manager.Get("/schedule/today").RequireSuccess().Body

	assert.NotContains(t, string(body), "null")
}

func TestScheduleRefusesALongRange(t *testing.T) {
	f := newFixture(t)

	f.Get("/schedule?from=2027-01-01&to=2027-02-12").RequireInvalid("to", "range_too_long")
}

func TestStatementCountsDoNotDependOnRows(t *testing.T) {
	small := newFixture(t)
	large := addFixture(small.Server)
	countStatements := func(f fixture, employeeCount int) int {
		var crew []uuid.UUID
		var assignment api.Assignment
		for index := range employeeCount {
			crew = append(crew, f.CreateEmployee(fmt.Sprint("Cleaner ", index)).ID)
			assignment = f.CreateAssignment(crew[index], f.CreateSite(fmt.Sprint("Site ", index)).ID)
		}
		return f.Server.CountStatements(func() {
			series := f.createSeries(object{"employeeIds": crew})
			f.updateSeries(series.ID, object{"employeeIds": crew, "plannedEnd": "11:00"})
			f.getSchedule("2027-01-11", "2027-01-17")
			f.getSchedule("2027-11-01", "2027-11-07")
			f.Get("/schedule/today").RequireSuccess()
			f.Get(getAssignmentPath(assignment.ID) + "/substitutes").RequireSuccess()
			f.copyIntoWeek("2027-01-18")
		})
	}

	assert.Equal(t, countStatements(small, 1), countStatements(large, 12))
}
