package calendar

import (
	"fmt"

	"klarzeit/server/internal/apperror"
)

// ValidateRange refuses a range that is reversed or has more than maxDays days, both ends
// included. toField names the request's field for the end of the range.
func ValidateRange(from, to Date, maxDays int, toField string) error {
	if to < from {
		return apperror.Invalid(toField, "before_start", fmt.Sprintf("%s %s is before %s", toField, to, from))
	}
	if from.CountDaysUntil(to) >= maxDays {
		message := fmt.Sprintf("the range %s to %s has more than %d days", from, to, maxDays)
		return apperror.Invalid(toField, "range_too_long", message).WithDetail("maxDays", maxDays)
	}
	return nil
}
