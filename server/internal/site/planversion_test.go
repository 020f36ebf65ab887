package site_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestAnEditReachesThePhonesThatShowTheSite(t *testing.T) {
	t.Parallel()
	const planPath = "/plan?from=2027-01-11&to=2027-01-17"
	manager := apitest.NewServer(t).RegisterCompany()
	siteID, employeeID := manager.CreateSite("Büro").ID, manager.CreateEmployee("Anna").ID
	manager.CreateAssignment(employeeID, siteID)
	phone := manager.SignInPhone(employeeID)
	cachingPhone := phone.WithHeader("If-None-Match", phone.Get(planPath).RequireSuccess().Header.Get("ETag"))

	updateSite(manager, siteID, apitest.Object{"notes": "Neuer Türcode"})

	assert.Equal(t, "Neuer Türcode", apitest.Decode[api.Plan](cachingPhone.Get(planPath)).Sites[0].Notes)
}

func TestRenamingASiteChangesTheETagOfAnOldWeekThatShowsIt(t *testing.T) {
	t.Parallel()
	const path = "/plan?from=2026-06-01&to=2026-06-07"
	day := apitest.NewWorkday(t)
	siteID := day.Manager.CreateSite("Büro").ID
	day.Manager.CreateAssignment(day.EmployeeID, siteID, apitest.Object{"date": "2026-06-01"})
	etag := day.Phone.Get(path).Header.Get("ETag")

	updateSite(day.Manager, siteID, apitest.Object{"name": "Lager"})

	assert.Equal(t, http.StatusOK, day.Phone.WithHeader("If-None-Match", etag).Get(path).Status)
}

func TestAnEditReachesAPhoneThatShowsTheSiteOnlyInAnOldManualEntry(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	siteID := day.Manager.CreateSite("Büro").ID
	startedAt := apitest.ParseInstant("2026-06-01T06:00:00Z")
	day.Manager.CreateTimeEntry(day.EmployeeID, siteID, startedAt, startedAt.Add(time.Hour))
	cachingPhone := day.Phone.WithHeader("If-None-Match", day.Phone.Get(apitest.PlanPath).Header.Get("ETag"))

	updateSite(day.Manager, siteID, apitest.Object{"name": "Lager"})

	assert.Contains(t, string(cachingPhone.Get(apitest.PlanPath).RequireSuccess().Body), "Lager")
}

func TestAnEditReachesAPhoneWhoseFirstEntryAtTheSiteIsCreatedDuringTheEdit(t *testing.T) {
	t.Parallel()
	day := apitest.NewWorkday(t)
	siteID := day.Manager.CreateSite("Büro").ID
	// The edit writes the rate after the plan versions, so this lock holds it just before its commit.
	rateLock := day.Server.HoldLocks("LOCK TABLE site_rates IN SHARE MODE")
	var requests sync.WaitGroup
	requests.Go(func() { updateSite(day.Manager, siteID, apitest.Object{"name": "Lager", "hourlyRateCents": 2700}) })
	day.Server.WaitUntilBlockedBy(rateLock)

	var firstPull apitest.Response
	pulled := make(chan struct{})
	requests.Go(func() {
		defer close(pulled)
		day.Manager.CreateTimeEntry(day.EmployeeID, siteID, apitest.ParseWallTime("06:00"), apitest.ParseWallTime("07:00"))
		firstPull = day.Phone.Get(apitest.PlanPath)
	})
	select {
	case <-pulled:
	case <-time.After(time.Second): // the entry waits for the edit
	}
	require.NoError(t, rateLock.Commit().Error)
	requests.Wait()

	secondPull := day.Phone.WithHeader("If-None-Match", firstPull.Header.Get("ETag")).Get(apitest.PlanPath)
	assert.Contains(t, string(firstPull.Body)+string(secondPull.Body), "Lager")
}
