// Package german formats dates and numbers for documents, which are German whatever the language
// of the console.
package german

import (
	"fmt"
	"strconv"

	"klarzeit/server/internal/calendar"
)

var (
	weekdayNames = [...]string{"Mo", "Di", "Mi", "Do", "Fr", "Sa", "So"}
	monthNames   = [...]string{
		"Januar", "Februar", "März", "April", "Mai", "Juni",
		"Juli", "August", "September", "Oktober", "November", "Dezember",
	}
)

// FormatDate returns "05.01.2027".
func FormatDate(date calendar.Date) string {
	return date.ToUTCMidnight().Format("02.01.2006")
}

// FormatDateRange returns "01.01.2027 – 31.01.2027", or one date if from equals to.
func FormatDateRange(from, to calendar.Date) string {
	if from == to {
		return FormatDate(from)
	}
	return FormatDate(from) + " – " + FormatDate(to)
}

// FormatWeekday returns "Di".
func FormatWeekday(date calendar.Date) string {
	return weekdayNames[date.ISOWeekday()-1]
}

// FormatMonth returns "Januar 2027".
func FormatMonth(date calendar.Date) string {
	midnight := date.ToUTCMidnight()
	return fmt.Sprintf("%s %d", monthNames[midnight.Month()-1], midnight.Year())
}

// FormatHundredths returns "1.234,50" for 123450.
func FormatHundredths(hundredths int) string {
	if hundredths < 0 {
		return "-" + FormatHundredths(-hundredths)
	}
	whole := strconv.Itoa(hundredths / 100)
	for index := len(whole) - 3; index > 0; index -= 3 {
		whole = whole[:index] + "." + whole[index:]
	}
	return fmt.Sprintf("%s,%02d", whole, hundredths%100)
}

// FormatMoney returns "1.234,50 €" for 123450.
func FormatMoney(cents int) string {
	return FormatHundredths(cents) + " €"
}

// FormatHours returns "0,83" for 3000 seconds.
func FormatHours(seconds int) string {
	return FormatHundredths(RoundToHundredthsOfHour(seconds))
}

// FormatDuration returns "1:45" for 6300 seconds. It drops an incomplete minute.
func FormatDuration(seconds int) string {
	return fmt.Sprintf("%d:%02d", seconds/3600, seconds%3600/60)
}

// RoundToHundredthsOfHour rounds non-negative seconds half up: 3000 gives 83.
func RoundToHundredthsOfHour(seconds int) int {
	const secondsPerHundredth = 36
	return (seconds + secondsPerHundredth/2) / secondsPerHundredth
}
