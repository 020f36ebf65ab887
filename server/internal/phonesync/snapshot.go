package phonesync

import (
	"database/sql"
	"encoding/json"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/calendar"
	"klarzeit/server/internal/phonetoken"
	"klarzeit/server/internal/timeentry"
)

// snapshot is everything stored that the merge of one batch depends on. Entries, Pauses, GpsFixes
// and Requests are found by id, so they can hold another employee's rows.
type snapshot struct {
	PlanVersion   int64      `json:"plan_version"`
	RevokedAt     *time.Time `json:"revoked_at"`
	LastContactAt *time.Time `json:"last_contact_at"`
	TimeZone      string     `json:"time_zone"`

	Assignments []assignment                  `json:"assignments"`
	Sites       []site                        `json:"sites"`
	Entries     []*timeentry.TimeEntry        `json:"entries"`
	Pauses      []timeentry.Pause             `json:"pauses"`
	GpsFixes    []timeentry.GpsFix            `json:"gps_fixes"`
	History     []timeentry.HistoryEvent      `json:"history"`
	Requests    []timeentry.CorrectionRequest `json:"requests"`
	// RejectedEntryIDs are the entries of the batch for which an op was rejected earlier.
	RejectedEntryIDs []uuid.UUID `json:"rejected_entry_ids"`

	zone *time.Location
}

// assignment is one that is or was the employee's.
type assignment struct {
	ID              uuid.UUID   `json:"id"`
	SiteID          uuid.UUID   `json:"site_id"`
	PreviousSiteIDs []uuid.UUID `json:"previous_site_ids"`
	IsReassigned    bool        `json:"is_reassigned"`
	IsDeleted       bool        `json:"is_deleted"`
}

type site struct {
	ID       uuid.UUID `json:"id"`
	ClientID uuid.UUID `json:"client_id"`
	Lat      *float64  `json:"lat"`
	Lng      *float64  `json:"lng"`
	RadiusM  int       `json:"radius_m"`
}

// snapshotSQL is one statement, so its parts are consistent without a lock. Materializing input
// hides the parameters from the planner, which then reuses one plan instead of planning each call.
const snapshotSQL = `
	WITH input (code_id, employee_id, assignment_ids, entry_ids, pause_ids, fix_ids, request_ids, span_start, span_end)
		AS MATERIALIZED (VALUES (?::uuid, ?::uuid, ?::uuid[], ?::uuid[], ?::uuid[], ?::uuid[], ?::uuid[], ?::timestamptz, ?::timestamptz)),
	assignment AS (
		SELECT id, site_id, previous_site_ids,
			assignments.employee_id <> input.employee_id AS is_reassigned, deleted_at IS NOT NULL AS is_deleted
		FROM input JOIN assignments ON id = ANY(assignment_ids)
		WHERE input.employee_id = ANY(previous_employee_ids || assignments.employee_id)),
	entry AS (
		SELECT time_entries.* FROM input JOIN time_entries ON id = ANY(entry_ids)
		UNION ALL ` + timeentry.OverlapCandidatesSQL + `),
	site AS (
		SELECT id, client_id, lat, lng, radius_m FROM sites WHERE id = ANY(ARRAY(
			SELECT unnest(previous_site_ids || site_id) FROM assignment UNION ALL SELECT site_id FROM entry)))
	SELECT row_to_json(snapshot) FROM (
		SELECT plan_version, least(revoked_at, employees.deleted_at) AS revoked_at, last_contact_at, time_zone,
			(SELECT json_agg(assignment) FROM assignment) AS assignments,
			(SELECT json_agg(site) FROM site) AS sites,
			(SELECT json_agg(entry) FROM entry) AS entries,
			(SELECT json_agg(pauses) FROM pauses WHERE id = ANY(pause_ids) OR time_entry_id = ANY(entry_ids)) AS pauses,
			(SELECT json_agg(gps_fixes) FROM gps_fixes WHERE id = ANY(fix_ids)) AS gps_fixes,
			(SELECT json_agg(history_events ORDER BY sequence) FROM history_events WHERE time_entry_id = ANY(entry_ids)) AS history,
			(SELECT json_agg(correction_requests) FROM correction_requests WHERE id = ANY(request_ids)) AS requests,
			(SELECT json_agg(record_id) FROM rejected_ops
				WHERE employee_id = input.employee_id AND record_id = ANY(entry_ids) AND sync_table = 'time_entries') AS rejected_entry_ids
		FROM input
		JOIN sign_in_codes ON sign_in_codes.id = code_id
		JOIN employees ON employees.id = input.employee_id
		JOIN companies ON companies.id = employees.company_id) snapshot`

func readSnapshot(db *gorm.DB, phone phonetoken.Identity, ops []op) (*snapshot, error) {
	references := collectReferences(ops)
	span := findEntrySpan(ops)
	var encoded []byte
	err := db.Raw(snapshotSQL, phone.CodeID, phone.EmployeeID, references.assignmentIDs, references.entryIDs,
		references.pauseIDs, references.fixIDs, references.requestIDs, span.Start, span.End).Row().Scan(&encoded)
	if errors.Is(err, sql.ErrNoRows) {
		return nil, apperror.Unauthenticated()
	}
	if err != nil {
		return nil, err
	}
	var stored snapshot
	if err := json.Unmarshal(encoded, &stored); err != nil {
		return nil, err
	}
	stored.zone, err = calendar.LoadZone(stored.TimeZone)
	return &stored, err
}
