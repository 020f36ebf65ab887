package plan

import (
	"encoding/json"

	"github.com/google/uuid"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/collection"
	"klarzeit/server/internal/database"
)

// saveAssignments inserts or overwrites the assignments, in a fixed number of statements. Call it
// once per transaction: it locks the employees concerned, which must happen in id order.
func (tx *transaction) saveAssignments(assignments ...Assignment) error {
	if len(assignments) == 0 {
		return nil
	}
	assignmentsByID := collection.IndexBy(assignments, getAssignmentID)
	var storedRows []Assignment
	err := tx.db.Where("id = ANY(?)", collection.CollectIDs(assignments, getAssignmentID)).Find(&storedRows).Error
	if err != nil {
		return err
	}
	employeeIDs := append(collection.CollectIDs(assignments, getEmployeeID), collection.CollectIDs(storedRows, getEmployeeID)...)
	if err := tx.incrementPlanVersions(employeeIDs...); err != nil {
		return err
	}
	if err := tx.upsertAssignments(assignments); err != nil {
		return err
	}
	var reflaggedIDs database.UUIDArray
	for _, stored := range storedRows {
		if affectsEntries(stored, assignmentsByID[stored.ID]) {
			reflaggedIDs = append(reflaggedIDs, stored.ID)
		}
	}
	return tx.updateEntryFlags(reflaggedIDs)
}

// saveAndDescribe saves the assignment and returns it as the console sees it.
func (tx *transaction) saveAndDescribe(assignment Assignment) (api.Assignment, error) {
	if err := tx.saveAssignments(assignment); err != nil {
		return api.Assignment{}, err
	}
	return tx.describeAssignment(assignment)
}

func affectsEntries(before, after Assignment) bool {
	return before.EmployeeID != after.EmployeeID || before.SiteID != after.SiteID || before.isDeleted() != after.isDeleted()
}

// upsertAssignments binds all rows as one JSON parameter, as PostgreSQL limits the parameter count.
func (tx *transaction) upsertAssignments(assignments []Assignment) error {
	rows, err := json.Marshal(assignments)
	if err != nil {
		return err
	}
	return tx.db.Exec(`
		INSERT INTO assignments AS stored (
			id, company_id, employee_id, site_id, date, planned_start, planned_end, notes,
			series_id, series_date, series_employee_id, detached, substituted_employee_id,
			copied_from_id, deleted_at, plan_version, updated_at)
		SELECT a.id, a.company_id, a.employee_id, a.site_id, a.date, a.planned_start, a.planned_end, a.notes,
			a.series_id, a.series_date, a.series_employee_id, a.detached, a.substituted_employee_id,
			a.copied_from_id, a.deleted_at, (SELECT plan_version FROM employees WHERE id = a.employee_id), ?
		FROM jsonb_populate_recordset(NULL::assignments, ?) a
		ON CONFLICT (id) DO UPDATE SET
			previous_employee_ids = array_remove(stored.previous_employee_ids || stored.employee_id, excluded.employee_id),
			previous_site_ids = array_remove(stored.previous_site_ids || stored.site_id, excluded.site_id),
			employee_id = excluded.employee_id, site_id = excluded.site_id, date = excluded.date,
			planned_start = excluded.planned_start, planned_end = excluded.planned_end, notes = excluded.notes,
			series_id = excluded.series_id, series_date = excluded.series_date,
			series_employee_id = excluded.series_employee_id, detached = excluded.detached,
			substituted_employee_id = excluded.substituted_employee_id, deleted_at = excluded.deleted_at,
			plan_version = excluded.plan_version, updated_at = excluded.updated_at, version = stored.version + 1`,
		tx.now, string(rows)).Error
}

// updateEntryFlags sets assignment_deleted and assignment_changed on the entries of the
// assignments where they hold, and clears them where they no longer do. A new flag needs a new review.
func (tx *transaction) updateEntryFlags(assignmentIDs []uuid.UUID) error {
	result := tx.db.Exec(`
		UPDATE time_entries e SET
			flags = array_remove(array_remove(e.flags, 'assignment_deleted'), 'assignment_changed') || derived.flags,
			reviewed_at = CASE WHEN derived.flags <@ e.flags THEN e.reviewed_at END,
			updated_at = ?
		FROM (
			SELECT e.id, array_remove(ARRAY[
				CASE WHEN a.deleted_at IS NOT NULL THEN 'assignment_deleted' END,
				CASE WHEN (a.employee_id, a.site_id) <> (e.employee_id, e.site_id) THEN 'assignment_changed' END
			], NULL) AS flags
			FROM time_entries e JOIN assignments a ON a.id = e.assignment_id
			WHERE a.id = ANY(?) AND e.voided_at IS NULL
			ORDER BY e.id FOR NO KEY UPDATE OF e
		) derived
		WHERE e.id = derived.id`, tx.now, database.UUIDArray(assignmentIDs))
	tx.hasChangedEntries = result.RowsAffected > 0
	return result.Error
}
