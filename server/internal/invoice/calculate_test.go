package invoice_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apitest"
)

func TestAcceptanceCheck11InvoiceTotal(t *testing.T) {
	t.Parallel()
	f := createFixtureWithoutDetails(t)
	f.recordEntry("2027-01-05 08:00", 3*time.Hour+30*time.Minute)

	draft := f.createJanuaryDraft()

	assert.Equal(t, []api.InvoiceLine{{
		SiteID: f.site.ID, SiteName: "Büro Nord", FirstDate: "2027-01-05", LastDate: "2027-01-05",
		Hours: 3.5, RateCents: 2500, AmountCents: 8750,
	}}, draft.Lines)
	assert.Equal(t, []int{8750, 1663, 10413}, []int{draft.TotalCents, draft.VatCents, draft.GrossCents})
}

func TestLineIsSummedAndThenRoundedHalfUp(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		entryCount, minutes, rateCents int
		expectedHours                  float64
		expectedCents                  int
	}{
		"50 minutes at 100.00": {1, 50, 10000, 0.83, 8300},
		"3 times 20 minutes":   {3, 20, 2500, 1, 2500},
		"0.50 hours at 32.25":  {1, 30, 3225, 0.5, 1613},
	} {
		t.Run(name, func(t *testing.T) {
			f := createFixtureWithoutDetails(t)
			f.updateSite(apitest.Object{"hourlyRateCents": testCase.rateCents, "rateValidFrom": "2027-01-01"})
			for index := range testCase.entryCount {
				f.recordEntry(fmt.Sprintf("2027-01-05 1%d:00", index), time.Duration(testCase.minutes)*time.Minute)
			}

			lines := f.createJanuaryDraft().Lines

			require.Len(t, lines, 1)
			assert.Equal(t, testCase.expectedHours, lines[0].Hours)
			assert.Equal(t, testCase.expectedCents, lines[0].AmountCents)
		})
	}
}

func TestLaterRateLeavesJanuaryUnchanged(t *testing.T) {
	t.Parallel()
	f := createFixtureWithoutDetails(t)
	f.recordEntry("2027-01-05 08:00", 10*time.Hour)

	f.updateSite(apitest.Object{"hourlyRateCents": 2700, "rateValidFrom": "2027-02-01"})

	assert.Equal(t, 25000, f.createJanuaryDraft().TotalCents)
}

func TestEachRateOfASiteGetsItsOwnLine(t *testing.T) {
	t.Parallel()
	f := createFixtureWithoutDetails(t)
	f.recordEntry("2027-01-14 23:00", 2*time.Hour)
	f.recordEntry("2027-01-15 08:00", time.Hour)
	f.updateSite(apitest.Object{"hourlyRateCents": 2700, "rateValidFrom": "2027-01-15"})

	lines := f.createJanuaryDraft().Lines

	require.Len(t, lines, 2)
	assert.Equal(t, []int{5000, 2700}, []int{lines[0].AmountCents, lines[1].AmountCents})
}

func TestVATIsRoundedOnceOnTheNetSum(t *testing.T) {
	t.Parallel()
	f := createFixtureWithoutDetails(t)
	f.recordEntry("2027-01-05 08:00", 30*time.Minute)
	f.syncEntry(f.CreateSite("Büro Süd"), "2027-01-06 08:00", 30*time.Minute)

	// Rounded per line it would be 2 × 2.38.
	assert.Equal(t, 475, f.createJanuaryDraft().VatCents)
}

func TestVATModeFollowsCompanyAndClient(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		smallBusiness, reverseCharge bool
		expectedMode                 api.VatMode
	}{
		{true, false, api.VatModeSmallBusiness},
		{false, true, api.VatModeReverseCharge},
		{true, true, api.VatModeSmallBusiness},
	} {
		f := createFixtureWithoutDetails(t)
		f.updateCompany(apitest.Object{"smallBusiness": testCase.smallBusiness})
		f.updateClient(apitest.Object{"reverseCharge": testCase.reverseCharge, "vatId": "DE123456789"})

		draft := f.createDraftOfDay(5)

		assert.Equal(t, testCase.expectedMode, draft.VatMode)
		assert.Equal(t, 5000, draft.GrossCents)
	}
}
