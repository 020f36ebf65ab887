package timeentry

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"

	"klarzeit/server/internal/database"
)

// ErrStaleRead means that another writer changed the data that a ChangeSet was derived from.
var ErrStaleRead = errors.New("the employee's records changed after they were read")

// ChangeSet holds writes to one employee's records. Every writer of an employee's times increments
// the plan version, so an unchanged version proves that the reads behind the writes still hold.
type ChangeSet struct {
	EmployeeID uuid.UUID
	// PlanVersion is the employee's version at the time of the reads.
	PlanVersion int64
	// ContactAt, if set, becomes the employee's last contact.
	ContactAt *time.Time

	// Entries holds new and changed entries, without their pauses.
	Entries     map[uuid.UUID]*TimeEntry
	NewPauses   []Pause
	EndedPauses []Pause
	GpsFixes    []GpsFix
	History     []HistoryEvent
	Requests    []CorrectionRequest
	RejectedOps []RejectedOp
}

// Each write runs only if the guard matched, and reads its rows from one JSON parameter. Stored rows
// are updated through ON CONFLICT, which always uses the primary key and keeps the rows' order,
// whereas a join with the parameter may be planned as a table scan. New rows get a plain INSERT, so
// that an id which another employee has just taken fails the statement.
const (
	guardSQL = `WITH guard AS (
		UPDATE employees SET plan_version = plan_version + ?, last_contact_at = coalesce(?, last_contact_at)
		WHERE id = ? AND plan_version = ? RETURNING id)`
	insertEntriesSQL = `INSERT INTO time_entries
		SELECT input.* FROM guard, json_populate_recordset(NULL::time_entries, ?) input`
	updateEntriesSQL = insertEntriesSQL + ` ON CONFLICT (id) DO UPDATE SET
		version = excluded.version, date = excluded.date, status = excluded.status, started_at = excluded.started_at,
		stopped_at = excluded.stopped_at, worked_seconds = excluded.worked_seconds, note = excluded.note,
		corrected = excluded.corrected, correction_reason = excluded.correction_reason, voided_at = excluded.voided_at,
		flags = excluded.flags, reviewed_at = excluded.reviewed_at, updated_at = excluded.updated_at`
	insertPausesSQL   = `INSERT INTO pauses SELECT input.* FROM guard, json_populate_recordset(NULL::pauses, ?) input`
	endPausesSQL      = insertPausesSQL + ` ON CONFLICT (id) DO UPDATE SET ended_at = excluded.ended_at`
	insertGpsFixesSQL = `INSERT INTO gps_fixes SELECT input.* FROM guard, json_populate_recordset(NULL::gps_fixes, ?) input`
	insertHistorySQL  = `INSERT INTO history_events
			(id, time_entry_id, kind, manager_id, reason, times_before, times_after, device_record, coordinates, created_at)
		SELECT input.id, time_entry_id, kind, manager_id, reason, times_before, times_after, device_record, coordinates, created_at
		FROM guard, json_populate_recordset(NULL::history_events, ?) input`
	insertRequestsSQL = `INSERT INTO correction_requests
		SELECT input.* FROM guard, json_populate_recordset(NULL::correction_requests, ?) input`
	insertRejectedOpsSQL = `INSERT INTO rejected_ops
		SELECT input.* FROM guard, json_populate_recordset(NULL::rejected_ops, ?) input ON CONFLICT DO NOTHING`
)

// HasRecords reports whether the change set writes more than the last contact.
func (c *ChangeSet) HasRecords() bool {
	return c.changesPlan() || len(c.RejectedOps) > 0
}

// changesPlan needn't look at pauses, fixes and history: each comes with its entry.
func (c *ChangeSet) changesPlan() bool {
	return len(c.Entries) > 0 || len(c.Requests) > 0
}

// Save writes everything in one atomic statement, or nothing with ErrStaleRead.
func (c *ChangeSet) Save(db *gorm.DB) error {
	versionIncrement := 0
	if c.changesPlan() {
		versionIncrement = 1
	}
	var statement strings.Builder
	statement.WriteString(guardSQL)
	parameters := []any{versionIncrement, c.ContactAt, c.EmployeeID, c.PlanVersion}
	newEntries, changedEntries := c.splitEntries()
	for index, write := range []struct {
		sql      string
		rows     any
		rowCount int
	}{
		{insertEntriesSQL, newEntries, len(newEntries)},
		{updateEntriesSQL, changedEntries, len(changedEntries)},
		{insertPausesSQL, c.NewPauses, len(c.NewPauses)},
		{endPausesSQL, c.EndedPauses, len(c.EndedPauses)},
		{insertGpsFixesSQL, c.GpsFixes, len(c.GpsFixes)},
		{insertHistorySQL, c.History, len(c.History)},
		{insertRequestsSQL, c.Requests, len(c.Requests)},
		{insertRejectedOpsSQL, c.RejectedOps, len(c.RejectedOps)},
	} {
		if write.rowCount == 0 {
			continue
		}
		rows, err := json.Marshal(write.rows)
		if err != nil {
			return err
		}
		fmt.Fprintf(&statement, ", write_%d AS (%s)", index, write.sql)
		parameters = append(parameters, string(rows))
	}
	statement.WriteString(" SELECT FROM guard")

	result := db.Exec(statement.String(), parameters...)
	if isWriteConflict(result.Error) || result.Error == nil && result.RowsAffected == 0 {
		return ErrStaleRead
	}
	return result.Error
}

// splitEntries orders the changed entries by id, the order in which every writer locks them.
func (c *ChangeSet) splitEntries() (newEntries, changedEntries []TimeEntry) {
	for _, entry := range c.Entries {
		if row := *entry; row.Version == 0 {
			row.Version = 1
			newEntries = append(newEntries, row)
		} else {
			changedEntries = append(changedEntries, row)
		}
	}
	slices.SortFunc(changedEntries, func(a, b TimeEntry) int { return bytes.Compare(a.ID[:], b.ID[:]) })
	return newEntries, changedEntries
}

// isWriteConflict covers an entry's stale version (serialization_failure), an id that another
// employee's phone has just taken (unique_violation), and deadlock_detected.
func isWriteConflict(err error) bool {
	failure, ok := errors.AsType[*pgconn.PgError](err)
	return ok && slices.Contains([]string{"40001", "23505", "40P01"}, failure.Code)
}

// LockEmployee holds the employee's row until tx ends, and returns its plan version. A deleted
// employee is found too.
func LockEmployee(tx *gorm.DB, companyID, employeeID uuid.UUID) (planVersion int64, err error) {
	result := tx.Raw("SELECT plan_version FROM employees WHERE company_id = ? AND id = ? FOR NO KEY UPDATE",
		companyID, employeeID).Scan(&planVersion)
	return planVersion, database.RequireRow(result, "employee")
}
