package privacy

import (
	"context"
	"database/sql"
	"errors"
)

// erasures holds a statement for each table that stores a position. Age counts from the time of
// receipt, since a phone's clock may be wrong. Distance and flag stay.
var erasures = []string{
	`UPDATE gps_fixes AS f SET lat = NULL, lng = NULL
	FROM time_entries AS e JOIN companies AS c ON c.id = e.company_id
	WHERE e.id = f.time_entry_id AND f.lat IS NOT NULL
		AND f.received_at + make_interval(days => c.coordinate_retention_days) <= @now`,

	`UPDATE history_events AS h SET coordinates = NULL
	FROM time_entries AS e JOIN companies AS c ON c.id = e.company_id
	WHERE e.id = h.time_entry_id AND h.coordinates IS NOT NULL
		AND h.created_at + make_interval(days => c.coordinate_retention_days) <= @now`,

	`UPDATE rejected_ops AS r SET coordinates = NULL
	FROM companies AS c
	WHERE c.id = r.company_id AND r.coordinates IS NOT NULL
		AND r.received_at + make_interval(days => c.coordinate_retention_days) <= @now`,
}

func (s *Service) eraseCoordinates(ctx context.Context) error {
	var failures []error
	for _, statement := range erasures {
		failures = append(failures, s.DB.WithContext(ctx).Exec(statement, sql.Named("now", s.Now())).Error)
	}
	return errors.Join(failures...)
}
