package importer

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/company"
	"klarzeit/server/internal/employee"
)

// Import adds all new rows of the file, or none if a row is faulty. It never changes a record.
func (s *Service) Import(ctx context.Context, companyID uuid.UUID, kind api.ImportKind, content []byte) (api.ImportReport, error) {
	report, err := parseFile(ctx, kind, content)
	if err != nil {
		return report, err
	}
	// The lock makes a concurrent import of the same file find its rows present.
	err = company.RunLocked(s.DB.WithContext(ctx), companyID, func(tx *gorm.DB, owner company.Company) error {
		if err := markExistingRows(tx, companyID, kind, report.Rows); err != nil {
			return err
		}
		for _, current := range report.Rows {
			if current.Status == api.ImportRowStatusFaulty {
				message := fmt.Sprintf("row %d is faulty: %s", current.RowNumber, current.Faults[0].Cause)
				return refuseFile("faulty_rows", message).WithDetail("rowNumber", current.RowNumber)
			}
		}
		return s.insertRows(tx, owner, kind, slices.Collect(iterateNewRows(report.Rows)))
	})
	if err != nil {
		return report, err
	}
	if kind == api.ImportKindEmployees {
		s.Events.NotifyManagers(companyID, api.LiveEventTypeEmployeesChanged)
	} else {
		s.Events.NotifyManagers(companyID, api.LiveEventTypeSitesChanged)
		s.sites.StartGeocoding()
	}
	return report, nil
}

func (s *Service) insertRows(tx *gorm.DB, owner company.Company, kind api.ImportKind, rows []*api.ImportRow) (err error) {
	if len(rows) == 0 {
		return nil
	}
	var ids []uuid.UUID
	if kind == api.ImportKindEmployees {
		inputs := make([]api.NewEmployee, len(rows))
		for index, current := range rows {
			inputs[index] = *current.Employee
		}
		ids, err = employee.Insert(tx, owner.ID, inputs)
	} else {
		inputs := make([]api.NewSite, len(rows))
		for index, current := range rows {
			inputs[index] = *current.Site
		}
		ids, err = s.sites.Insert(tx, owner, inputs)
	}
	for index, id := range ids {
		rows[index].CreatedID = &id
	}
	return err
}
