package site_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
	"klarzeit/server/internal/config"
)

const (
	house          = `{"lat":"50.94","lon":"6.95","place_rank":30,"display_name":"12, Hohe Straße, Köln"}`
	shopInHouse    = `{"lat":"50.9401","lon":"6.9501","place_rank":30,"display_name":"Bäckerei, 12, Hohe Straße, Köln"}`
	houseElsewhere = `{"lat":"50.73","lon":"7.09","place_rank":30,"display_name":"12, Hohe Straße, Bonn"}`
	street         = `{"lat":"50.93","lon":"6.95","place_rank":26,"display_name":"Hohe Straße, Köln"}`
)

func registerWithGeocoder(t *testing.T, handler http.HandlerFunc) *apitest.Manager {
	geocoder := httptest.NewServer(handler)
	t.Cleanup(geocoder.Close)
	return apitest.NewServer(t, func(settings *config.Config) { settings.GeocoderURL = geocoder.URL }).RegisterCompany()
}

func replyWith(body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, body) }
}

func dropConnection(http.ResponseWriter, *http.Request) {
	panic(http.ErrAbortHandler)
}

func searchAddress(manager *apitest.Manager) apitest.Response {
	return manager.Post("/geocoding/search", api.AddressQuery{Address: "Hohe Straße 12 & 14"})
}

func runGeocoding(manager *apitest.Manager) {
	require.NoError(manager.Server.T, manager.Server.RunJob("geocode_sites"))
}

func TestASearchReturnsTheMatchesToPickFrom(t *testing.T) {
	t.Parallel()
	manager := registerWithGeocoder(t, replyWith("["+house+","+street+"]"))

	assert.Equal(t, []api.AddressMatch{
		{Label: "12, Hohe Straße, Köln", Lat: 50.94, Lng: 6.95, Exact: true},
		{Label: "Hohe Straße, Köln", Lat: 50.93, Lng: 6.95},
	}, apitest.Decode[api.AddressMatchList](searchAddress(manager)).Items)
}

func TestASearchSendsNominatimsParametersAndAUserAgent(t *testing.T) {
	t.Parallel()
	requests := make(chan *http.Request, 1)
	manager := registerWithGeocoder(t, func(_ http.ResponseWriter, request *http.Request) { requests <- request })

	searchAddress(manager)

	request := <-requests
	assert.Equal(t, "/search", request.URL.Path)
	assert.Equal(t, url.Values{"q": {"Hohe Straße 12 & 14"}, "format": {"jsonv2"}, "limit": {"5"}}, request.URL.Query())
	assert.Equal(t, "Klarzeit ("+apitest.PublicURL+")", request.UserAgent())
}

func TestASearchWithoutAGeocoderIsRefused(t *testing.T) {
	t.Parallel()

	searchAddress(apitest.NewServer(t).RegisterCompany()).RequireError(http.StatusConflict, "geocoder_not_configured")
}

func TestAFailedSearchIsReportedWithoutLoggingTheAddress(t *testing.T) {
	t.Parallel()
	manager := registerWithGeocoder(t, dropConnection)

	searchAddress(manager).RequireError(http.StatusFailedDependency, "geocoder_unavailable")

	assert.NotContains(t, manager.Server.Logs.String(), "Hohe")
}

func TestSearchesOfTwoInstancesAreASecondApart(t *testing.T) {
	t.Parallel()
	manager := registerWithGeocoder(t, replyWith("[]"))
	secondManager := *manager
	secondManager.Client = manager.WithServer(manager.Server.StartSecondInstance())
	startedAt := time.Now()

	searchAddress(manager).RequireSuccess()
	searchAddress(&secondManager).RequireSuccess()

	assert.GreaterOrEqual(t, time.Since(startedAt), time.Second)
}

func TestASearchIsRefusedWhenTooManyWait(t *testing.T) {
	t.Parallel()
	manager := registerWithGeocoder(t, replyWith("[]"))
	require.NoError(t, manager.Server.DB.Exec("UPDATE geocoder_throttle SET next_request_at = now() + interval '1 hour'").Error)

	searchAddress(manager).RequireError(http.StatusTooManyRequests, "geocoder_busy")
}

func TestTheJobAdoptsOnlyOneCertainBuilding(t *testing.T) {
	t.Parallel()
	for matches, expectedStatus := range map[string]api.SiteLocationStatus{
		house:                        api.SiteLocationStatusLocated,
		house + "," + shopInHouse:    api.SiteLocationStatusLocated,
		house + "," + houseElsewhere: api.SiteLocationStatusAmbiguous,
		street:                       api.SiteLocationStatusAmbiguous,
		"":                           api.SiteLocationStatusNotFound,
	} {
		manager := registerWithGeocoder(t, replyWith("["+matches+"]"))
		id := manager.CreateSite("Büro", noCoordinates).ID

		runGeocoding(manager)

		assert.Equal(t, expectedStatus, getSite(manager, id).LocationStatus, matches)
	}
}

func TestANewAddressIsGeocodedAgain(t *testing.T) {
	t.Parallel()
	manager := registerWithGeocoder(t, replyWith("["+houseElsewhere+"]"))
	id := updateSite(manager, manager.CreateSite("Büro").ID, apitest.Object{"address": "Hohe Straße 12, Bonn"}).ID

	runGeocoding(manager)

	assert.Equal(t, new(50.73), getSite(manager, id).Lat)
}

func TestTheJobGivesUpAfterThreeFailures(t *testing.T) {
	t.Parallel()
	manager := registerWithGeocoder(t, dropConnection)
	id := manager.CreateSite("Büro", noCoordinates).ID

	var statuses []api.SiteLocationStatus
	for range 3 {
		runGeocoding(manager)
		statuses = append(statuses, getSite(manager, id).LocationStatus)
		manager.Server.Clock.Advance(time.Hour)
	}

	assert.Equal(t, []api.SiteLocationStatus{"pending", "pending", "missing"}, statuses)
}

func TestCoordinatesSavedDuringTheLookupWin(t *testing.T) {
	t.Parallel()
	duringLookup := make(chan func(), 1)
	manager := registerWithGeocoder(t, func(writer http.ResponseWriter, request *http.Request) {
		(<-duringLookup)()
		replyWith("["+house+"]")(writer, request)
	})
	id := manager.CreateSite("Büro", noCoordinates).ID
	duringLookup <- func() { manager.Patch(getPath(id), apitest.Object{"lat": 51, "lng": 7}) }

	runGeocoding(manager)

	assert.Equal(t, new(51.0), getSite(manager, id).Lat)
}
