package privacy

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/database"
	"klarzeit/server/internal/download"
	"klarzeit/server/internal/employee"
)

const ownEntryCondition = "time_entry_id IN (SELECT id FROM time_entries WHERE employee_id = @id)"

// exportQueries selects each table's rows about the employee @id, as JSON. Whole rows are taken, so
// a new column is exported by default. Left out are code hashes and what concerns colleagues.
var exportQueries = []struct{ tableName, query string }{
	{"employees", `SELECT to_jsonb(r) FROM employees AS r WHERE id = @id`},
	{"sign_in_codes", `SELECT to_jsonb(r) - 'code_hash' - 'lookup_index' FROM sign_in_codes AS r
		WHERE employee_id = @id ORDER BY issued_at`},
	{"assignment_series", `SELECT rule - 'employee_ids' || jsonb_build_object('id', id)
		FROM assignment_series AS r, jsonb_array_elements(earlier_rules || (to_jsonb(r) - 'earlier_rules')) AS rule
		WHERE company_id = @companyID AND jsonb_exists(rule -> 'employee_ids', @idText) ORDER BY rule ->> 'first_date'`},
	{"assignments", `SELECT to_jsonb(r) - 'employee_id' - 'previous_employee_ids' - 'series_employee_id' - 'substituted_employee_id'
			|| jsonb_build_object('reassigned', employee_id <> @id) FROM assignments AS r
		WHERE company_id = @companyID AND (employee_id = @id OR CAST(@id AS uuid) = ANY(previous_employee_ids))
		ORDER BY date, planned_start`},
	{"absences", `SELECT to_jsonb(r) FROM absences AS r WHERE employee_id = @id ORDER BY first_date`},
	{"time_entries", `SELECT to_jsonb(r) FROM time_entries AS r WHERE employee_id = @id ORDER BY started_at`},
	{"pauses", `SELECT to_jsonb(r) FROM pauses AS r WHERE ` + ownEntryCondition + ` ORDER BY started_at`},
	{"gps_fixes", `SELECT to_jsonb(r) FROM gps_fixes AS r WHERE ` + ownEntryCondition + ` ORDER BY captured_at`},
	{"history_events", `SELECT to_jsonb(r) FROM history_events AS r WHERE ` + ownEntryCondition + ` ORDER BY sequence`},
	{"correction_requests", `SELECT to_jsonb(r) FROM correction_requests AS r WHERE employee_id = @id ORDER BY created_at`},
	{"rejected_ops", `SELECT to_jsonb(r) FROM rejected_ops AS r WHERE employee_id = @id ORDER BY received_at`},
	{"sites", `SELECT jsonb_build_object('id', id, 'name', name, 'address', address) FROM sites
		WHERE id IN (SELECT site_id FROM time_entries WHERE employee_id = @id
			UNION SELECT site_id FROM assignments WHERE employee_id = @id) ORDER BY name`},
}

// ExportEmployeeData returns everything stored about a current or former employee (GDPR Art. 15).
func (s *Service) ExportEmployeeData(ctx context.Context, companyID, employeeID uuid.UUID) (download.File, error) {
	db := s.DB.WithContext(ctx)
	subject, err := employee.Find(db, companyID, employeeID)
	if err != nil {
		return download.File{}, err
	}
	parameters := map[string]any{"id": employeeID, "idText": employeeID.String(), "companyID": companyID}
	name := "Datenauskunft-" + download.ToNamePart(subject.Name) + ".zip"
	return download.NewArchive(name, s.Now(), func(archive download.Archive) error {
		return database.ReadSnapshot(db, func(tx *gorm.DB) error {
			for _, export := range exportQueries {
				err := archive.AddFile(download.File{Name: export.tableName + ".json", Write: func(output io.Writer) error {
					return writeJSONArray(output, tx.Raw(export.query, parameters))
				}})
				if err != nil {
					return err
				}
			}
			return nil
		})
	}), nil
}

func writeJSONArray(output io.Writer, query *gorm.DB) error {
	var rows []string
	if err := query.Scan(&rows).Error; err != nil {
		return err
	}
	var indented bytes.Buffer
	if err := json.Indent(&indented, []byte("["+strings.Join(rows, ",")+"]"), "", "  "); err != nil {
		return err
	}
	_, err := indented.WriteTo(output)
	return err
}
