package site_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/site"
)

var firstRate = api.SiteRate{ValidFrom: "2000-01-01", RateCents: 2500}

func TestARateChangeAppliesFromItsDate(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	id := manager.CreateSite("Büro").ID

	updateSite(manager, id, apitest.Object{"hourlyRateCents": 2700, "rateValidFrom": "2027-02-01"})

	rates, err := site.LoadRates(manager.Server.DB, []uuid.UUID{id})
	require.NoError(t, err)
	for date, expectedCents := range map[calendar.Date]int{"2020-06-01": 2500, "2027-01-31": 2500, "2027-02-01": 2700} {
		assert.Equal(t, expectedCents, rates.GetRateCents(id, date), date)
	}
}

func TestARateChangeWithoutADateAppliesFromTheCompanysToday(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	manager.Server.Clock.Set(apitest.ParseInstant("2027-01-12T23:30:00Z"))

	updated := updateSite(manager, manager.CreateSite("Büro").ID, apitest.Object{"hourlyRateCents": 2700})

	assert.Equal(t, []api.SiteRate{firstRate, {ValidFrom: "2027-01-13", RateCents: 2700}}, updated.Rates)
}

func TestTheFirstRateOfASiteThatHadNoneCoversEarlierDates(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	created := apitest.Decode[api.Site](manager.Post("/sites", apitest.Object{"name": "Büro", "clientName": "Weber", "address": "Ring 1"}))

	updated := updateSite(manager, created.ID, apitest.Object{"hourlyRateCents": 2500})

	assert.Equal(t, []api.SiteRate{firstRate}, updated.Rates)
}

func TestAnUnchangedRateAddsNoChange(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	updated := updateSite(manager, manager.CreateSite("Büro").ID, apitest.Object{"hourlyRateCents": 2500})

	assert.Equal(t, []api.SiteRate{firstRate}, updated.Rates)
}

func TestTheEarliestDateReplacesTheFirstRate(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	updated := updateSite(manager, manager.CreateSite("Büro").ID, apitest.Object{"hourlyRateCents": 2700, "rateValidFrom": "2000-01-01"})

	assert.Equal(t, []api.SiteRate{{ValidFrom: "2000-01-01", RateCents: 2700}}, updated.Rates)
}

func TestARateChangeCanBeTakenBack(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	id := updateSite(manager, manager.CreateSite("Büro").ID, apitest.Object{"hourlyRateCents": 2700}).ID

	manager.Delete(getPath(id) + "/rates/2027-01-12").RequireSuccess()

	assert.Equal(t, []api.SiteRate{firstRate}, getSite(manager, id).Rates)
}

func TestTheFirstRateCannotBeDeleted(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()

	manager.Delete(getPath(manager.CreateSite("Büro").ID)+"/rates/2000-01-01").RequireInvalid("validFrom", "invalid")

	assert.Equal(t, 1, manager.Server.CountRows("site_rates"))
}

func TestADeletedSiteAcceptsOnlyARate(t *testing.T) {
	t.Parallel()
	manager := apitest.NewServer(t).RegisterCompany()
	id := manager.CreateSite("Büro").ID
	manager.Delete(getPath(id)).RequireSuccess()

	manager.Patch(getPath(id), apitest.Object{"name": "Praxis"}).RequireError(http.StatusNotFound, "not_found")

	assert.Equal(t, 2700, updateSite(manager, id, apitest.Object{"hourlyRateCents": 2700}).HourlyRateCents)
}
