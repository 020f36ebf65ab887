package german_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"klarzeit/server/internal/german"
)

func TestFormatMoneyGroupsThousands(t *testing.T) {
	for cents, expected := range map[int]string{
		0: "0,00 €", 5: "0,05 €", -5: "-0,05 €", 99999: "999,99 €", 123450: "1.234,50 €", -123456789: "-1.234.567,89 €",
	} {
		assert.Equal(t, expected, german.FormatMoney(cents))
	}
}

func TestFormatHoursRoundsHalfUp(t *testing.T) {
	for seconds, expected := range map[int]string{17: "0,00", 18: "0,01", 3000: "0,83", 12600: "3,50"} {
		assert.Equal(t, expected, german.FormatHours(seconds))
	}
}

func TestFormatDurationDropsAnIncompleteMinute(t *testing.T) {
	assert.Equal(t, "1:45", german.FormatDuration(6359))
}

func TestDatesAreFormattedInGerman(t *testing.T) {
	assert.Equal(t, "So", german.FormatWeekday("2027-03-07"))
	assert.Equal(t, "März 2027", german.FormatMonth("2027-03-07"))
	assert.Equal(t, "07.03.2027", german.FormatDateRange("2027-03-07", "2027-03-07"))
	assert.Equal(t, "01.03.2027 – 07.03.2027", german.FormatDateRange("2027-03-01", "2027-03-07"))
}
