package timeentry

import "time"

// contactResolution is the precision of employees.last_contact_at.
const contactResolution = time.Minute

// IsContactStale reports whether a request that writes nothing else should record the contact.
func IsContactStale(lastContactAt *time.Time, now time.Time) bool {
	return lastContactAt == nil || now.Sub(*lastContactAt) >= contactResolution
}
