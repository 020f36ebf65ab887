package employee

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/database"
	"klarzeit/server/internal/textkey"
)

// ListEmployees returns the company's employees by name.
func (s *Service) ListEmployees(ctx context.Context, companyID uuid.UUID, includeDeleted bool) (api.EmployeeList, error) {
	items := []api.Employee{}
	err := selectWithCodeState(s.DB.WithContext(ctx), companyID).
		Where("? OR deleted_at IS NULL", includeDeleted).Order("id").Find(&items).Error
	textkey.SortByName(items, func(item api.Employee) string { return item.Name })
	return api.EmployeeList{Items: items}, err
}

// GetEmployee returns one employee, even a deleted one.
func (s *Service) GetEmployee(ctx context.Context, companyID, id uuid.UUID) (api.Employee, error) {
	var found api.Employee
	err := selectWithCodeState(s.DB.WithContext(ctx), companyID).Take(&found, "id = ?", id).Error
	return found, database.MapNotFound(err, "employee")
}

// selectWithCodeState selects the fields of api.Employee.
func selectWithCodeState(db *gorm.DB, companyID uuid.UUID) *gorm.DB {
	return db.Table("employees").
		Select(`id, name, language, personnel_number, phone, active, last_contact_at,
			deleted_at IS NOT NULL AS deleted,
			code.issued_at AS code_issued_at,
			CASE WHEN code.issued_at IS NULL THEN 'none' WHEN code.revoked_at IS NULL THEN 'active' ELSE 'revoked' END AS code_state`).
		Joins(`LEFT JOIN LATERAL (
			SELECT issued_at, revoked_at FROM sign_in_codes WHERE employee_id = employees.id
			ORDER BY revoked_at DESC NULLS FIRST, issued_at DESC LIMIT 1
		) code ON true`).
		Where("company_id = ?", companyID)
}
