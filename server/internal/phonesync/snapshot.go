package phonesync

import (
	"database/sql"
	"errors"
	"slices"
	"time"

	jsonv1 "github.com/go-json-experiment/json/v1"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/timeentry"
)

// snapshot is everything stored that the merge of one batch depends on. Entries, Pauses, GpsFixes
// and Requests are found by id, so they can hold another employee's rows.
type snapshot struct {
	PlanVersion   int64      `json:"plan_version"`
	RevokedAt     *time.Time `json:"revoked_at"`
	LastContactAt *time.Time `json:"last_contact_at"`
	TimeZone      string     `json:"time_zone"`

	Assignments []assignment `json:"assignments"`
	// Entries also holds the overlap candidates.
	Entries []*timeentry.TimeEntry `json:"entries"`
	// EntrySites are the sites of the stored entries that the batch names.
	EntrySites []site                        `json:"entry_sites"`
	Pauses     []timeentry.Pause             `json:"pauses"`
	GpsFixes   []timeentry.GpsFix            `json:"gps_fixes"`
	History    []timeentry.HistoryEvent      `json:"history"`
	Requests   []timeentry.CorrectionRequest `json:"requests"`
	// RejectedEntryIDs are the entries of the batch for which an op was rejected earlier.
	RejectedEntryIDs []uuid.UUID `json:"rejected_entry_ids"`

	zone *time.Location
}

// assignment is one that is or was the employee's.
type assignment struct {
	ID           uuid.UUID `json:"id"`
	SiteID       uuid.UUID `json:"site_id"`
	IsReassigned bool      `json:"is_reassigned"`
	IsDeleted    bool      `json:"is_deleted"`
	// Sites holds the current site and all previous ones.
	Sites []site `json:"sites"`
}

type site struct {
	ID       uuid.UUID `json:"id"`
	ClientID uuid.UUID `json:"client_id"`
	Lat      *float64  `json:"lat"`
	Lng      *float64  `json:"lng"`
	RadiusM  int       `json:"radius_m"`
}

var (
	// newEntriesSnapshotSQL leaves out the records that can only belong to a stored entry.
	newEntriesSnapshotSQL = buildSnapshotSQL("")
	fullSnapshotSQL       = buildSnapshotSQL(`,
		` + buildSitesSQL("ARRAY(SELECT site_id FROM "+database.BuildLookup("time_entries", "id", "entry_ids")+")") + ` AS entry_sites,
		ARRAY(SELECT found FROM ` + database.BuildLookup("pauses", "id", "pause_ids") + ` UNION ALL
			SELECT found FROM ` + database.BuildLookup("pauses", "time_entry_id", "entry_ids") + `) AS pauses,
		ARRAY(SELECT found FROM ` + database.BuildLookup("gps_fixes", "id", "fix_ids") + `) AS gps_fixes,
		ARRAY(SELECT found FROM ` + database.BuildLookup("history_events", "time_entry_id", "entry_ids") + ` ORDER BY sequence) AS history,
		ARRAY(SELECT found FROM ` + database.BuildLookup("correction_requests", "id", "request_ids") + `) AS requests,
		ARRAY(SELECT record_id FROM rejected_ops
			WHERE employee_id = input.employee_id AND record_id = ANY(entry_ids) AND sync_table = 'time_entries') AS rejected_entry_ids`)
)

// buildSnapshotSQL returns one statement, so its parts are consistent without a lock. Its only
// parameter is snapshotKeys as JSON, which the planner can't look into and so has no reason to plan
// again for. Its cost is mostly the start-up of its plan nodes, so it uses no CTE. Entries
// bypass BuildLookup, because their UNION needs the row type time_entries.
func buildSnapshotSQL(extraColumnsSQL string) string {
	return `SELECT row_to_json(snapshot) FROM (
	SELECT plan_version, least(revoked_at, employees.deleted_at) AS revoked_at, last_contact_at, time_zone,
		ARRAY(SELECT assignment FROM (
			SELECT id, site_id, employee_id <> input.employee_id AS is_reassigned, deleted_at IS NOT NULL AS is_deleted,
				` + buildSitesSQL("previous_site_ids || site_id") + ` AS sites
			FROM ` + database.BuildLookup("assignments", "id", "assignment_ids") + `
			WHERE input.employee_id = ANY(previous_employee_ids || employee_id)) assignment) AS assignments,
		ARRAY(SELECT entry FROM unnest(entry_ids) key, LATERAL (SELECT entry FROM time_entries entry WHERE id = key OFFSET 0) found
			UNION ALL ` + timeentry.OverlapCandidatesSQL + `) AS entries` + extraColumnsSQL + `
	FROM json_to_record(?) AS input (code_id uuid, employee_id uuid, span_start timestamptz, span_end timestamptz,
		assignment_ids uuid[], entry_ids uuid[], pause_ids uuid[], fix_ids uuid[], request_ids uuid[])
	JOIN sign_in_codes ON sign_in_codes.id = code_id
	JOIN employees ON employees.id = input.employee_id
	JOIN companies ON companies.id = employees.company_id) snapshot`
}

// buildSitesSQL returns an SQL array of the sites whose id is in the SQL array keys.
func buildSitesSQL(keys string) string {
	return "ARRAY(SELECT site FROM (SELECT id, client_id, lat, lng, radius_m FROM " + database.BuildLookup("sites", "id", keys) + ") site)"
}

// readSnapshot tries the cheaper statement for a batch that only starts entries. If the id of one
// of its pauses or fixes is taken after all, the write fails with ErrStaleRead; the next attempt
// then sets isRetry.
func readSnapshot(db *gorm.DB, received batch, isRetry bool) (*snapshot, error) {
	keys := collectKeys(received.phone, received.ops)
	if !isRetry && startsAllItsEntries(received.ops, keys) {
		stored, err := querySnapshot(db, newEntriesSnapshotSQL, keys)
		isReplayed := func(entry *timeentry.TimeEntry) bool { return slices.Contains(keys.EntryIDs, entry.ID) }
		if err != nil || !slices.ContainsFunc(stored.Entries, isReplayed) {
			return stored, err
		}
	}
	return querySnapshot(db, fullSnapshotSQL, keys)
}

func querySnapshot(db *gorm.DB, statement string, keys snapshotKeys) (*snapshot, error) {
	var encoded []byte
	err := db.Raw(statement, formatJSON(keys)).Row().Scan(&encoded)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, apperror.Unauthenticated()
	}
	if err != nil {
		return nil, err
	}
	var stored snapshot
	if err := jsonv1.Unmarshal(encoded, &stored); err != nil {
		return nil, err
	}
	stored.zone, err = calendar.LoadZone(stored.TimeZone)
	return &stored, err
}

// listSites returns every site that an entry of the batch can have.
func (s *snapshot) listSites() []site {
	sites := slices.Clone(s.EntrySites)
	for _, planned := range s.Assignments {
		sites = append(sites, planned.Sites...)
	}
	return sites
}
