package privacy_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

// The latitudes of a stored fix, of a conflicting one in the history, and of a rejected one.
var latitudes = []string{"50.9411", "50.9422", "50.9433"}

const day = 24 * time.Hour

type fixture struct {
	server     *apitest.Server
	manager    *apitest.Manager
	employeeID uuid.UUID
	assignment api.Assignment
	entryID    uuid.UUID
}

func recordPositions(t *testing.T) fixture {
	server := apitest.NewServer(t)
	manager := server.RegisterCompany()
	employee := manager.CreateEmployee("Ayşe Demir")
	assignment := manager.CreateAssignment(employee.ID, manager.CreateSite("Praxis am Park").ID)
	start := apitest.NewStartOp(assignment.ID, apitest.InitialTime)
	fix := apitest.NewFixOp(start.RecordID, api.TimerEventStart, apitest.InitialTime)

	phone := manager.SignInPhone(employee.ID)
	phone.PushAccepted(start, fix.With(apitest.Object{"lat": 50.9411}))
	phone.Push(fix.With(apitest.Object{"lat": 50.9422}))
	phone.Push(apitest.NewFixOp(start.RecordID, "unknown", apitest.InitialTime).With(apitest.Object{"lat": 50.9433}))
	return fixture{server: server, manager: manager, employeeID: employee.ID, assignment: assignment, entryID: start.RecordID}
}

func (f fixture) export(t *testing.T, employeeID uuid.UUID) (contentsByName map[string]string, allContent string) {
	content := f.manager.Get("/employees/" + employeeID.String() + "/export").RequireSuccess().Body
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	require.NoError(t, err)
	contentsByName = map[string]string{}
	for _, file := range archive.File {
		fileContent, err := fs.ReadFile(archive, file.Name)
		require.NoError(t, err)
		contentsByName[strings.TrimSuffix(file.Name, ".json")] = string(fileContent)
		allContent += string(fileContent)
	}
	return contentsByName, allContent
}

func (f fixture) eraseAfter(t *testing.T, age time.Duration) (exportedContent string) {
	f.server.Clock.Advance(age)
	require.NoError(t, f.server.RunJob("erase_coordinates"))
	f.manager.SignIn()
	_, exportedContent = f.export(t, f.employeeID)
	return exportedContent
}

func TestExportCoversEveryTableThatRefersToAnEmployee(t *testing.T) {
	t.Parallel()
	f := recordPositions(t)
	var tableNames []string
	require.NoError(t, f.server.DB.Raw(`
		SELECT DISTINCT table_name FROM information_schema.columns
		WHERE table_schema = current_schema() AND (column_name LIKE '%employee_id%' OR column_name = 'time_entry_id')`,
	).Scan(&tableNames).Error)

	contentsByName, _ := f.export(t, f.employeeID)

	require.NotEmpty(t, tableNames)
	for _, tableName := range tableNames {
		assert.Contains(t, contentsByName, tableName)
	}
}

func TestExportOfADeletedEmployeeHoldsTheirRecords(t *testing.T) {
	t.Parallel()
	f := recordPositions(t)
	f.manager.Delete("/employees/" + f.employeeID.String()).RequireSuccess()

	contentsByName, _ := f.export(t, f.employeeID)

	assert.Contains(t, contentsByName["employees"], "Ayşe Demir")
	assert.Contains(t, contentsByName["time_entries"], f.entryID.String())
	assert.Contains(t, contentsByName["sites"], "Praxis am Park")
}

func TestExportHoldsNeitherCodeHashesNorAColleague(t *testing.T) {
	t.Parallel()
	f := recordPositions(t)
	colleague := f.manager.CreateEmployee("Marek Nowak")
	reassigned := f.manager.CreateAssignment(f.employeeID, f.assignment.SiteID, apitest.Object{"date": "2027-01-13"})
	f.manager.Patch("/assignments/"+reassigned.ID.String(), apitest.Object{"employeeId": colleague.ID}).RequireSuccess()

	_, content := f.export(t, f.employeeID)

	assert.Contains(t, content, reassigned.ID.String())
	assert.NotContains(t, content, colleague.ID.String())
	assert.NotContains(t, content, "code_hash")
}

// handOverSeries creates a series for firstEmployeeID, which secondEmployeeID takes two weeks later.
func (f fixture) handOverSeries(firstEmployeeID, secondEmployeeID uuid.UUID) (seriesID uuid.UUID) {
	body := apitest.Object{
		"employeeIds": []uuid.UUID{firstEmployeeID}, "siteId": f.assignment.SiteID, "firstDate": "2027-01-13",
		"weekdays": []int{3}, "intervalWeeks": 1, "plannedStart": "08:00", "plannedEnd": "10:00",
	}
	seriesID = apitest.Decode[api.AssignmentSeries](f.manager.Post("/assignment-series", body)).ID
	body["employeeIds"], body["firstDate"] = []uuid.UUID{secondEmployeeID}, "2027-01-27"
	f.manager.Put("/assignment-series/"+seriesID.String(), body).RequireSuccess()
	return seriesID
}

func TestExportOfASeriesHoldsNoEarlierCrewMember(t *testing.T) {
	t.Parallel()
	f := recordPositions(t)
	colleagueID := f.manager.CreateEmployee("Marek Nowak").ID
	seriesID := f.handOverSeries(colleagueID, f.employeeID)

	contentsByName, content := f.export(t, f.employeeID)

	assert.Contains(t, contentsByName["assignment_series"], seriesID.String())
	assert.NotContains(t, content, colleagueID.String())
}

func TestExportHoldsASeriesThatTheEmployeeHasLeft(t *testing.T) {
	t.Parallel()
	f := recordPositions(t)
	colleagueID := f.manager.CreateEmployee("Marek Nowak").ID
	seriesID := f.handOverSeries(f.employeeID, colleagueID)

	contentsByName, content := f.export(t, f.employeeID)

	assert.Contains(t, contentsByName["assignment_series"], seriesID.String())
	assert.NotContains(t, content, colleagueID.String())
}

func TestCoordinatesStayWithinTheRetentionPeriod(t *testing.T) {
	t.Parallel()

	content := recordPositions(t).eraseAfter(t, 90*day-time.Second)

	for _, latitude := range latitudes {
		assert.Contains(t, content, latitude)
	}
}

func TestCoordinatesAreErasedEverywhereAfterTheRetentionPeriod(t *testing.T) {
	t.Parallel()

	content := recordPositions(t).eraseAfter(t, 90*day)

	for _, latitude := range latitudes {
		assert.NotContains(t, content, latitude)
	}
}

func TestErasureFollowsTheCompanySettingAndKeepsDistanceAndFlag(t *testing.T) {
	t.Parallel()
	f := recordPositions(t)
	f.manager.Patch("/company", apitest.Object{"coordinateRetentionDays": 7}).RequireSuccess()
	expectedFix := f.manager.GetTimeEntry(f.entryID).GpsFixes[0]
	expectedFix.Lat, expectedFix.Lng = nil, nil

	f.eraseAfter(t, 7*day)

	assert.Equal(t, expectedFix, f.manager.GetTimeEntry(f.entryID).GpsFixes[0])
	assert.Equal(t, api.GpsFlagFar, expectedFix.Flag)
}
