package company_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/company"
)

func TestHolidaysFollowTheFederalState(t *testing.T) {
	for _, testCase := range []struct {
		state        api.FederalState
		date         calendar.Date
		expectedName string
	}{
		{"MV", "2027-03-08", "Frauentag"},
		{"BE", "2027-03-08", "Frauentag"},
		{"HH", "2027-03-08", ""},
		{"BB", "2027-03-28", "Ostersonntag"},
		{"BB", "2027-05-16", "Pfingstsonntag"},
		{"NW", "2027-05-27", "Fronleichnam"},
		{"DE", "2027-05-27", ""},
	} {
		holidays := company.Company{FederalState: testCase.state}.ListHolidays("2027-01-01", "2027-12-31")

		assert.Equal(t, testCase.expectedName, holidays[testCase.date], "%s on %s", testCase.state, testCase.date)
	}
}

func TestCustomHolidayRepeatsOnlyWhenYearly(t *testing.T) {
	bavarian := company.Company{FederalState: "BY", CustomHolidays: []api.CustomHoliday{
		{Date: "2026-08-15", Name: "Mariä Himmelfahrt", Yearly: true},
		{Date: "2026-08-20", Name: "Jubiläum"},
	}}

	holidays := bavarian.ListHolidays("2027-08-01", "2027-08-31")

	assert.Equal(t, map[calendar.Date]string{"2027-08-15": "Mariä Himmelfahrt"}, holidays)
}
