package employee

import (
	"context"
	"runtime"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"klarzeit/server/internal/api"
	"klarzeit/server/internal/apperror"
	"klarzeit/server/internal/database"
)

// IssueCodes replaces the code of every employee in employeeIDs, or of none. The result has the
// order of employeeIDs.
func (s *Service) IssueCodes(ctx context.Context, companyID uuid.UUID, employeeIDs ...uuid.UUID) ([]api.IssuedSignInCode, error) {
	db := s.DB.WithContext(ctx)
	// Hashing is slow, so it follows a first check and precedes the locks.
	if err := requireActive(db, companyID, employeeIDs); err != nil {
		return nil, err
	}
	issued, rows, err := s.generateCodes(ctx, employeeIDs)
	if err != nil {
		return nil, err
	}
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := requireActive(database.LockRows(tx), companyID, employeeIDs); err != nil {
			return err
		}
		if err := revokeCodes(tx, s.Now(), employeeIDs...); err != nil {
			return err
		}
		return tx.Create(&rows).Error
	})
	if err != nil {
		return nil, err
	}
	s.notifyRevoked(companyID, employeeIDs...)
	return issued, nil
}

func requireActive(db *gorm.DB, companyID uuid.UUID, employeeIDs []uuid.UUID) error {
	var employees []Employee
	err := db.Where("company_id = ? AND id = ANY(?) AND deleted_at IS NULL", companyID, database.UUIDArray(employeeIDs)).
		Order("id").Find(&employees).Error
	if err != nil {
		return err
	}
	if len(employees) != len(employeeIDs) {
		return apperror.NotFound("employee")
	}
	for _, selected := range employees {
		if !selected.Active {
			return apperror.Conflict("employee_inactive", "an inactive employee cannot get a code").WithDetail("name", selected.Name)
		}
	}
	return nil
}

func (s *Service) generateCodes(ctx context.Context, employeeIDs []uuid.UUID) ([]api.IssuedSignInCode, []signInCode, error) {
	issued := make([]api.IssuedSignInCode, len(employeeIDs))
	rows := make([]signInCode, len(employeeIDs))
	var group errgroup.Group
	group.SetLimit(max(1, runtime.GOMAXPROCS(0)/2)) // leaves CPU time for other requests
	for index, employeeID := range employeeIDs {
		group.Go(func() error {
			if err := ctx.Err(); err != nil {
				return err
			}
			code, err := generateCode()
			if err != nil {
				return err
			}
			hash, err := bcrypt.GenerateFromPassword([]byte(code), s.BcryptCost)
			issued[index] = api.IssuedSignInCode{EmployeeID: employeeID, Code: code}
			rows[index] = signInCode{
				ID:          database.NewID(),
				EmployeeID:  employeeID,
				LookupIndex: s.calculateLookupIndex(code),
				CodeHash:    string(hash),
				IssuedAt:    s.Now(),
			}
			return err
		})
	}
	return issued, rows, group.Wait()
}
