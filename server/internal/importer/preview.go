package importer

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/employee"
	"klarzeit/server/internal/site"
)

// Preview reports what Import would do with each row of the file, and writes nothing.
func (s *Service) Preview(ctx context.Context, companyID uuid.UUID, kind api.ImportKind, content []byte) (api.ImportReport, error) {
	report, err := parseFile(ctx, kind, content)
	if err != nil {
		return report, err
	}
	return report, markExistingRows(s.DB.WithContext(ctx), companyID, kind, report.Rows)
}

func parseFile(ctx context.Context, kind api.ImportKind, content []byte) (api.ImportReport, error) {
	source, err := readTable(ctx, content, layouts[kind])
	if err != nil {
		return api.ImportReport{}, err
	}
	report := api.ImportReport{Rows: parseRows(source, kind), IgnoredHeaders: source.ignoredHeaders}
	if source.sheetName != "" {
		report.SheetName = &source.sheetName
	}
	return report, nil
}

func markExistingRows(db *gorm.DB, companyID uuid.UUID, kind api.ImportKind, rows []api.ImportRow) error {
	if kind == api.ImportKindEmployees {
		var employees []employee.Employee
		err := db.Find(&employees, "company_id = ? AND deleted_at IS NULL", companyID).Error
		matchEmployees(rows, employees)
		return err
	}
	sites, err := site.ListWithClients(db, companyID, "sites.deleted_at IS NULL")
	matchSites(rows, sites)
	return err
}
