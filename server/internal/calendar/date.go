// Package calendar converts between a company's dates and wall times, and UTC instants.
package calendar

import (
	"database/sql/driver"
	"fmt"
	"time"
)

const (
	minYear = 2000
	maxYear = 2099
)

// Date is a calendar day as YYYY-MM-DD, so the string operators compare dates.
type Date string

// ParseDate accepts a date from 2000 to 2099.
func ParseDate(value string) (Date, error) {
	parsed, err := time.Parse(time.DateOnly, value)
	if err != nil || !IsSupportedYear(parsed) {
		return "", fmt.Errorf("date must be YYYY-MM-DD from %d to %d", minYear, maxYear)
	}
	return Date(value), nil
}

// IsSupportedYear reports whether instant lies in the years that the API accepts.
func IsSupportedYear(instant time.Time) bool {
	return instant.Year() >= minYear && instant.Year() <= maxYear
}

// GetLocalDate returns the date of instant in zone.
func GetLocalDate(instant time.Time, zone *time.Location) Date {
	return Date(instant.In(zone).Format(time.DateOnly))
}

// ToUTCMidnight returns 00:00 UTC of d, for arithmetic and formatting.
func (d Date) ToUTCMidnight() time.Time {
	midnight, _ := time.Parse(time.DateOnly, string(d)) // every Date is validated where it enters
	return midnight
}

// AddDays returns the date dayCount days after d.
func (d Date) AddDays(dayCount int) Date {
	return GetLocalDate(d.ToUTCMidnight().AddDate(0, 0, dayCount), time.UTC)
}

// CountDaysUntil returns the number of days from d to other, negative if other is earlier.
func (d Date) CountDaysUntil(other Date) int {
	return int(other.ToUTCMidnight().Sub(d.ToUTCMidnight()) / (24 * time.Hour))
}

// ISOWeekday returns 1 for Monday to 7 for Sunday.
func (d Date) ISOWeekday() int {
	return (int(d.ToUTCMidnight().Weekday())+6)%7 + 1
}

// WeekStart returns the Monday of d's week.
func (d Date) WeekStart() Date {
	return d.AddDays(1 - d.ISOWeekday())
}

// MonthStart returns the first day of d's month.
func (d Date) MonthStart() Date {
	return d.AddDays(1 - d.ToUTCMidnight().Day())
}

// MonthEnd returns the last day of d's month.
func (d Date) MonthEnd() Date {
	return GetLocalDate(d.MonthStart().ToUTCMidnight().AddDate(0, 1, -1), time.UTC)
}

// Scan implements sql.Scanner for a date column.
func (d *Date) Scan(source any) error {
	midnight, ok := source.(time.Time)
	if !ok {
		return fmt.Errorf("cannot scan %T into a Date", source)
	}
	*d = GetLocalDate(midnight, time.UTC)
	return nil
}

// Value implements driver.Valuer.
func (d Date) Value() (driver.Value, error) {
	return string(d), nil
}
